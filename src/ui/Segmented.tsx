import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Choice } from './Chips';
import { useLayout } from './layout';
import { Text } from './Text';
import { TARGET, useColours } from './theme';
import { Touchable } from './Touchable';

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => unknown;
}

export function Segmented<T>({ label, choices, value, onChange }: Props<T>): ReactElement {
  const colours = useColours();
  const stacked = useLayout().largeText && choices.length > 2;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, !stacked && styles.row, { backgroundColor: colours.cloth }]}
    >
      {choices.map(choice => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={String(choice.value)}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(choice.value)}
            style={[styles.target, !stacked && (choices.length > 2 ? styles.fitted : styles.equal)]}
          >
            <View style={[styles.thumb, selected && { backgroundColor: colours.raised }]}>
              <Text variant="small" font={selected ? 'semibold' : 'medium'} tone={selected ? 'ink' : 'muted'} centre>
                {choice.title}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: 24 },
  row: { flexDirection: 'row' },
  equal: { flex: 1 },
  // Among three, a long word needs more than its third.
  fitted: { flexGrow: 1, flexShrink: 1 },
  target: { minHeight: TARGET, padding: 3, borderRadius: 24 },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: 21, paddingHorizontal: 6 },
});
