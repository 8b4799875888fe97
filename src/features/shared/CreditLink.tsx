import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Small print that leads to a source of data. */
export function CreditLink({ title, address }: { title: string; address: string }): ReactElement {
  return (
    <Touchable role="link" style={styles.link} onPress={() => Linking.openURL(address)}>
      <Text variant="caption" size={11} tone="muted" style={styles.text}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: 24, justifyContent: 'center', flexShrink: 1 },
  text: { textDecorationLine: 'underline' },
});
