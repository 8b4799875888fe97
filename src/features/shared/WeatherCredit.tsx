import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { useText } from '../../i18n/locale';
import { weatherText } from '../../i18n/texts/weather';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

/** Open-Meteo's licence asks for this link wherever its data shows. */
export function WeatherCredit(): ReactElement {
  return (
    <Touchable role="link" hitSlop={12} style={styles.link} onPress={() => Linking.openURL('https://open-meteo.com/')}>
      <Text variant="caption" size={11} tone="muted" style={styles.text}>
        {useText(weatherText).credit}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: 24, justifyContent: 'center', flexShrink: 1 },
  text: { textDecorationLine: 'underline' },
});
