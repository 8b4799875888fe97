import type { ReactElement } from 'react';
import { Linking, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from '../../ui/Text';
import { TARGET } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface Props {
  title: string;
  address: string;
  style?: StyleProp<ViewStyle>;
}

/** Small print that leads to a source of data. Its padding is for the thumb, and may overlap what cannot be tapped. */
export function CreditLink({ title, address, style }: Props): ReactElement {
  return (
    <Touchable role="link" style={[styles.link, style]} onPress={() => Linking.openURL(address)}>
      <Text variant="caption" size={11} tone="muted" style={styles.text}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TARGET, paddingTop: 12, paddingBottom: 12, justifyContent: 'center', flexShrink: 1 },
  text: { textDecorationLine: 'underline' },
});
