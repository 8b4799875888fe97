import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceGroup } from './ChoiceGroup';
import { Icon } from './Icon';
import { box } from './layout';
import { Text } from './Text';
import { TARGET, useColours } from './theme';
import { Touchable } from './Touchable';

export interface Choice<T> {
  value: T;
  title: string;
  icon?: LucideIcon;
  /** In place of the icon, such as a small picture. */
  start?: ReactNode;
}

interface ChipProps extends Omit<Choice<unknown>, 'value'> {
  selected?: boolean;
  role?: 'radio' | 'checkbox' | 'button';
  label?: string;
  onPress: () => unknown;
}

export function Chip({ title, icon, start, selected = false, role = 'button', ...rest }: ChipProps): ReactElement {
  const colours = useColours();
  const tone = selected ? 'page' : 'ink';
  return (
    <Touchable role={role} aria-checked={role === 'button' ? undefined : selected} style={styles.target} {...rest}>
      <View style={[styles.chip, { backgroundColor: selected ? colours.ink : colours.cloth }]}>
        {start ?? (icon && <Icon of={icon} size={16} tone={tone} />)}
        <Text variant="small" font="medium" tone={tone} style={box.shrink}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

interface Props<T> {
  label: string;
  choices: readonly Choice<T>[];
  value: T;
  onChange: (value: T) => unknown;
  /** Scrolls on one line from edge to edge, with this padding, instead of wrapping. */
  scrollInset?: number;
}

/** One choice among several. */
export function Chips<T>({ label, choices, value, onChange, scrollInset }: Props<T>): ReactElement {
  return (
    <ChoiceGroup label={label} scrollInset={scrollInset}>
      {choices.map(choice => (
        <Chip
          key={String(choice.value)}
          role="radio"
          title={choice.title}
          icon={choice.icon}
          start={choice.start}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: 24,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: 24,
  },
});
