import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { GUTTER } from './theme';
import { Title } from './Title';

interface Props {
  title: string;
  hint?: string;
  picture?: ReactNode;
  /** 1 on a screen that has no other title. */
  level?: 1 | 2;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, hint, picture, level = 2, children }: Props): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {picture && (
        <View aria-hidden style={styles.picture}>
          {picture}
        </View>
      )}
      <Title variant="title" level={level} centre>
        {title}
      </Title>
      {!!hint && (
        <Text tone="muted" centre style={styles.narrow}>
          {hint}
        </Text>
      )}
      <View style={[styles.narrow, styles.actions]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: GUTTER },
  picture: { marginBottom: 16 },
  narrow: { width: '100%', maxWidth: 320 },
  actions: { gap: 8, marginTop: 12 },
});
