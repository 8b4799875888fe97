import { Minus, Plus } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useColours } from './theme';

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => unknown;
  /** In place of the bare number. */
  shown?: string;
}

export function Stepper({ label, value, min, max, onChange, shown = String(value) }: Props): ReactElement {
  const common = useText(commonText);
  return (
    <View role="group" aria-label={label} style={[styles.stepper, { backgroundColor: useColours().cloth }]}>
      <IconButton
        icon={Minus}
        size={18}
        label={common.decrease(label)}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text font="semibold" tabular centre aria-live="polite" style={styles.value}>
        {shown}
      </Text>
      <IconButton
        icon={Plus}
        size={18}
        label={common.increase(label)}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-start', borderRadius: 24, maxWidth: '100%' },
  value: { minWidth: 28, flexShrink: 1 },
});
