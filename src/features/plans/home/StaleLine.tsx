import type { ReactElement } from 'react';
import { useText } from '../../../i18n/locale';
import { packingStatusText } from '../../../i18n/texts/packingStatus';
import { Text } from '../../../ui/Text';

/** Says that the packing list has fallen behind the looks. */
export function StaleLine({ added, removed }: { added: number; removed: number }): ReactElement | null {
  const text = useText(packingStatusText);
  return added + removed > 0 ? (
    <Text variant="caption" font="semibold" tone="thread">
      {text.outfitsChanged(added, removed)}
    </Text>
  ) : null;
}
