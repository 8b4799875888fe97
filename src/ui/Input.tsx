import type { ComponentRef, ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { scaledSize } from './Text';
import { FONTS, useColours } from './theme';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  /** For screen readers. */
  label: string;
  ref?: Ref<InputHandle>;
}

/** A text box with no caption of its own; `Field` adds one. */
export function Input({ label, style, ...rest }: InputProps): ReactElement {
  const colours = useColours();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colours.muted}
      maxFontSizeMultiplier={2}
      style={[styles.input, { backgroundColor: colours.cloth, color: colours.ink }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 52,
    minWidth: 0,
    borderRadius: 16,
    paddingHorizontal: 16,
    paddingVertical: 14,
    fontFamily: FONTS.regular,
    fontSize: scaledSize(16),
  },
});
