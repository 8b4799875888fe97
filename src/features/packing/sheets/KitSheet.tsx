import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { KitItem } from '../../../domain/model';
import { extrasOf } from '../../../domain/packing/editList';
import { quantityOf } from '../../../domain/packing/packItem';
import { lineText } from '../../../domain/packing/parseLines';
import { thingFinder, thingName } from '../../../domain/packing/things';
import { useText } from '../../../i18n/locale';
import { commonText } from '../../../i18n/texts/common';
import { kitsText } from '../../../i18n/texts/kits';
import { packingText } from '../../../i18n/texts/packing';
import { packingToolsText } from '../../../i18n/texts/packingTools';
import { presetNames } from '../../../i18n/texts/presets';
import { Button } from '../../../ui/Button';
import { Row } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { GUTTER } from '../../../ui/theme';
import { Tick } from '../../../ui/Tick';

import { addToList } from '../addToList';
import type { SheetProps } from './SheetProps';
import { useKits } from './useKits';
import { useToggled } from './useToggled';

const LONG_KIT = 20;

/** A kit's things, to add all or some. */
export function KitSheet({ kitKey, plan, onShow }: SheetProps & { kitKey: string }): ReactElement | null {
  const text = useText(kitsText);
  const common = useText(commonText);
  const { alreadyListed, oneADay } = useText(packingText);
  const { addCount } = useText(packingToolsText);
  const names = useText(presetNames);
  const kit = useKits().find(each => each.id === kitKey);
  const [skipped, toggle] = useToggled<number>();
  if (!kit) return null;

  const onList = thingFinder(extrasOf(plan), names);
  const chosen = kit.items.filter((thing, index) => !skipped.has(index) && !onList(thing));
  function add() {
    onShow(null);
    void addToList(plan.id, chosen, kit?.isOwn ? undefined : kitKey);
  }

  function row(thing: KitItem, index: number) {
    const isThere = onList(thing) !== undefined;
    const on = isThere || !skipped.has(index);
    return (
      <Row
        key={index}
        role="checkbox"
        aria-checked={on}
        disabled={isThere}
        title={lineText(thingName(thing, names), quantityOf(thing, plan))}
        detail={isThere ? alreadyListed : thing.perDay && thing.quantity === null ? oneADay : null}
        end={<Tick on={on} />}
        onPress={() => toggle(index)}
      />
    );
  }

  const isLong = kit.items.length > LONG_KIT;
  const footer = (
    <>
      <Button
        title={chosen.length > 0 ? addCount(chosen.length) : common.add}
        disabled={chosen.length === 0}
        onPress={add}
      />
      {kit.isOwn && (
        <Button kind="link" title={text.edit} onPress={() => onShow({ kind: 'kitEditor', kitId: kitKey })} />
      )}
    </>
  );
  return (
    <Sheet tall={isLong} title={kit.name} onClose={() => onShow(null)} footer={footer}>
      {isLong ? (
        <FlatList
          data={kit.items}
          renderItem={({ item, index }) => row(item, index)}
          contentContainerStyle={{ paddingHorizontal: GUTTER }}
        />
      ) : (
        <View>{kit.items.map(row)}</View>
      )}
    </Sheet>
  );
}
