import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { TARGET, type Tone, useColours } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  /** The ink disc of a screen's main action. */
  filled?: boolean;
  tone?: Tone;
  size?: number;
}

export function IconButton({
  icon,
  filled,
  tone = 'ink',
  size = filled ? 22 : 24,
  style,
  ...rest
}: Props): ReactElement {
  const colours = useColours();
  return (
    <Touchable style={[styles.disc, filled && { backgroundColor: colours.ink }, style]} {...rest}>
      <Icon of={icon} size={size} tone={filled ? 'page' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  disc: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, alignItems: 'center', justifyContent: 'center' },
});
