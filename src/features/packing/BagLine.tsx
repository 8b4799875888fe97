import { ChevronRight, Weight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { currentFormat, currentText, useText } from '../../i18n/locale';
import { bagText } from '../../i18n/texts/bag';
import { Icon } from '../../ui/Icon';
import { box } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** "≈7.2 kg of 8 kg" */
export function weightWords(grams: number, limit: number | null): string {
  const { weight } = currentFormat();
  return `≈${weight(grams)}${limit === null ? '' : ` ${currentText(bagText).ofLimit(weight(limit))}`}`;
}

/** "0.8 kg to spare" or "0.3 kg over" */
export function marginWords(grams: number, limit: number): string {
  const text = currentText(bagText);
  const { weight } = currentFormat();
  return grams > limit ? text.over(weight(Math.max(grams - limit, 10))) : text.left(weight(limit - grams));
}

/** The bag against its limit, in view for those who have set one. */
export function BagLine({
  grams,
  limit,
  onPress,
}: {
  grams: number;
  limit: number;
  onPress: () => void;
}): ReactElement {
  const text = useText(bagText);
  const tone = grams > limit ? 'warning' : 'muted';
  const words = `${weightWords(grams, limit)} · ${marginWords(grams, limit)}`;
  return (
    <Touchable label={`${text.title}: ${words}`} onPress={onPress} style={[box.row, styles.line]}>
      <Icon of={Weight} size={16} tone={tone} />
      <Text variant="small" tone={tone} font={grams > limit ? 'semibold' : 'regular'} style={box.fill}>
        {words}
      </Text>
      <Icon of={ChevronRight} size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TARGET, marginBottom: -8, borderRadius: 8 } });
