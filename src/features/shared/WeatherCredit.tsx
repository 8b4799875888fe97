import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useText } from '../../i18n/locale';
import { weatherText } from '../../i18n/texts/weather';
import { CreditLink } from './CreditLink';

/** Open-Meteo's licence asks for this link wherever its data shows. */
export function WeatherCredit({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return <CreditLink title={useText(weatherText).credit} address="https://open-meteo.com/" style={style} />;
}
