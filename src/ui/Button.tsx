import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { box } from './layout';
import { Text } from './Text';
import { TARGET, type Tone, useColours } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  title: string;
  /** `link` and `danger` are bare text. */
  kind?: 'primary' | 'outline' | 'link' | 'danger' | 'destructive';
  icon?: LucideIcon;
  /** Quieter text after the title, such as a count. */
  detail?: string;
  small?: boolean;
  /** Ignores presses, but is not disabled: that would drop the keyboard's focus. */
  busy?: boolean;
}

const TONES = {
  primary: 'page',
  destructive: 'page',
  outline: 'ink',
  link: 'thread',
  danger: 'danger',
} satisfies Record<string, Tone>;

export function Button({
  title,
  kind = 'primary',
  icon,
  detail,
  small,
  busy,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const colours = useColours();
  const tone = TONES[kind];
  const isBare = kind === 'link' || kind === 'danger';
  const ground = {
    primary: { backgroundColor: colours.ink },
    destructive: { backgroundColor: colours.danger },
    outline: { borderWidth: 1, borderColor: colours.outline },
    link: null,
    danger: null,
  }[kind];
  const variant = small || isBare ? 'small' : 'body';
  return (
    <Touchable style={[styles.target, style]} aria-busy={busy} onPress={() => !busy && onPress()} {...rest}>
      <View style={[styles.content, !isBare && (small ? styles.small : styles.large), ground]}>
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={colours[tone]} />
        ) : (
          icon && <Icon of={icon} size={variant === 'small' ? 16 : 20} tone={tone} />
        )}
        <Text variant={variant} font="semibold" tone={tone} centre style={box.shrink}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant={variant} font="semibold" tone={tone} tabular style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: 26 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 7, borderRadius: 26 },
  large: { minHeight: 52, paddingHorizontal: 18, paddingVertical: 8 },
  small: { minHeight: 36, paddingHorizontal: 16, paddingVertical: 6 },
  detail: { opacity: 0.75 },
});
