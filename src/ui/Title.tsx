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
