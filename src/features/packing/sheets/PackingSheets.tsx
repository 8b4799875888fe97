import type { ReactElement } from 'react';
import { BagSheet } from './BagSheet';
import { ItemSheet } from './ItemSheet';
import { KitEditorSheet } from './KitEditorSheet';
import { KitSheet } from './KitSheet';
import { KitsSheet } from './KitsSheet';
import type { OpenSheet, SheetProps } from './SheetProps';
import { SparesSheet } from './SparesSheet';
import { ToolsSheet } from './ToolsSheet';
import { WashDaysSheet } from './WashDaysSheet';

interface Props extends SheetProps {
  sheet: OpenSheet;
  onEditItems: () => void;
}

export function PackingSheets({ sheet, onEditItems, ...props }: Props): ReactElement | null {
  switch (sheet.kind) {
    case 'tools':
      return <ToolsSheet onEditItems={onEditItems} {...props} />;
    case 'bag':
      return <BagSheet {...props} />;
    case 'wash':
      return <WashDaysSheet {...props} />;
    case 'spares':
      return <SparesSheet {...props} />;
    case 'kits':
      return <KitsSheet {...props} />;
    case 'kit':
      return <KitSheet kitKey={sheet.key} {...props} />;
    case 'kitEditor':
      return <KitEditorSheet kitId={sheet.kitId} {...props} />;
    case 'item': {
      const item = props.plan.items.find(each => each.id === sheet.itemId);
      return item ? <ItemSheet item={item} {...props} /> : null;
    }
  }
}
