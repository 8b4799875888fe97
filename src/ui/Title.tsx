import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';
import { FONTS } from './theme';

interface Props extends TextProps {
  children: string;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

/** Serif text whose ampersands are italic. */
export function Title({ children, level, variant = 'heading', ...rest }: Props): ReactElement {
  return (
    <Text variant={variant} {...(level && { role: 'heading', 'aria-level': level })} {...rest}>
      {children.split(/(&)/).map((part, index) =>
        part === '&' ? (
          <NativeText key={index} style={styles.ampersand}>
            &
          </NativeText>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ ampersand: { fontFamily: FONTS.italic } });

/** The largest title size at which a plan's name takes about one line, or at the smallest, a few. */
export function titleSize(title: string, width: number): number {
  return [44, 36].find(size => title.length * size * 0.39 <= width) ?? 30;
}
