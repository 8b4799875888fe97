import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../i18n/locale';
import { commonText } from '../i18n/texts/common';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useColours } from './theme';

interface LabelledProps {
  label: string;
  optional?: boolean;
  error?: string | null;
  children: ReactNode;
}

/** A form's caption above any control, and its error below. */
export function Labelled({ label, optional, error, children }: LabelledProps): ReactElement {
  const common = useText(commonText);
  return (
    <View style={styles.field}>
      <Text variant="small" font="semibold">
        {label}
        {optional && <Text variant="small" tone="muted">{`  ${common.optional}`}</Text>}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

export function Field({
  optional,
  error,
  style,
  ...input
}: InputProps & Omit<LabelledProps, 'children'>): ReactElement {
  const colours = useColours();
  return (
    <Labelled label={input.label} optional={optional} error={error}>
      <Input
        style={[input.multiline && styles.tall, !!error && { borderWidth: 1.5, borderColor: colours.danger }, style]}
        {...input}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 }, tall: { minHeight: 96, textAlignVertical: 'top' } });
