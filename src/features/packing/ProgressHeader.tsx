import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Occasion } from '../../domain/model';
import type { PackingProgress } from '../../domain/packing/packingProgress';
import { useText } from '../../i18n/locale';
import { commonText } from '../../i18n/texts/common';
import { packingText } from '../../i18n/texts/packing';
import { box, useLayout } from '../../ui/layout';
import { Stitches } from '../../ui/Stitches';
import { Text } from '../../ui/Text';
import { FinishedTag } from './FinishedTag';

export function ProgressHeader({
  progress,
  occasion,
}: {
  progress: PackingProgress;
  occasion: Occasion;
}): ReactElement {
  const { packed, total, complete } = progress;
  const text = useText(packingText);
  const label = useText(commonText).packed(packed, total);
  const { width, largeText } = useLayout();
  const [wasUnfinished, setWasUnfinished] = useState(!complete);
  if (!complete && !wasUnfinished) setWasUnfinished(true);

  // The count keeps to one line whatever is ticked, so that the rows below never move.
  const scale = total > 99 || width < 320 ? 0.8 : 1;
  const status = (
    <Text
      variant="small"
      tone={complete ? 'thread' : 'muted'}
      font={complete ? 'semibold' : 'regular'}
      tabular
      numberOfLines={1}
      aria-live="polite"
      style={box.shrink}
    >
      {complete ? text.allPacked : packed < total ? text.toGo(total - packed) : '\u00a0'}
    </Text>
  );
  return (
    <View style={styles.header}>
      <View style={[box.spread, styles.line]}>
        <Text variant="display" size={72 * scale} numberOfLines={1}>
          {packed}
          <Text variant="display" size={44 * scale} tone="muted">{`/${total}`}</Text>
          <Text variant="title" size={32 * scale} font="italic">{`\u00a0\u00a0${text.packed}`}</Text>
        </Text>
        {!largeText && status}
      </View>
      <Stitches done={packed} total={total} label={label} />
      {largeText && status}
      {complete && (
        <View style={[styles.tag, { top: largeText ? 16 : -2 }]}>
          <FinishedTag occasion={occasion} isNew={wasUnfinished} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 8 },
  line: { alignItems: 'baseline' },
  tag: { position: 'absolute', right: 14, pointerEvents: 'none' },
});
