import { ArrowRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Swap } from '../../domain/planner/lighterSwaps';
import { useFormat, useText } from '../../i18n/locale';
import { lightenText } from '../../i18n/texts/lighten';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { box, useLayout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useColours } from '../../ui/theme';
import { Thumbnail } from './Thumbnail';

export function SwapRow({
  swap,
  slotName,
  onSwap,
}: {
  swap: Swap;
  slotName: string;
  onSwap: () => unknown;
}): ReactElement {
  const text = useText(lightenText);
  const saving = useFormat().weight(swap.out.grams);
  const size = useLayout().width < 320 ? 62 : 76;
  return (
    <View style={[styles.row, { borderColor: useColours().line }]}>
      <View style={[box.spread, styles.wraps]}>
        <View style={box.row}>
          <Thumbnail piece={swap.out} size={size} />
          <Icon of={ArrowRight} size={18} tone="muted" />
          <Thumbnail piece={swap.in} size={size} />
        </View>
        <View style={styles.action}>
          <Text font="semibold" tone="thread" tabular>
            −{saving}
          </Text>
          <Button
            small
            kind="outline"
            title={text.swap}
            label={text.swapLabel(swap.out.name, swap.in.name, saving)}
            onPress={onSwap}
          />
        </View>
      </View>
      <View>
        <Text font="medium">{text.leave(swap.out.name)}</Text>
        <Text variant="small" tone="muted">
          {text.wear(slotName, swap.in.name)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 8, paddingVertical: 16, borderTopWidth: 1 },
  wraps: { flexWrap: 'wrap' },
  action: { alignItems: 'flex-end', marginLeft: 'auto' },
});
