import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlanWeather, useWeatherRefresh } from '../../../data/weather/usePlanWeather';
import type { IsoDate } from '../../../domain/dates';
import type { Plan } from '../../../domain/model';
import { dayWeatherWords } from '../../../i18n/weatherWords';
import { Icon } from '../../../ui/Icon';
import { box } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { ON_TAG } from '../../../ui/theme';
import { weatherIcon } from '../../../ui/weatherIcons';
import { WeatherFootnote } from '../WeatherFootnote';

export function TodayWeather({ plan, today }: { plan: Plan; today: IsoDate }): ReactElement | null {
  const planWeather = usePlanWeather(plan);
  useWeatherRefresh(planWeather);
  const weather = planWeather.byDate.get(today);
  if (!weather) return null;
  return (
    <View style={styles.weather}>
      <View style={box.row}>
        <Icon of={weatherIcon(weather)} size={22} />
        <Text variant="small" font="medium" style={box.shrink}>
          {dayWeatherWords(weather)}
        </Text>
      </View>
      {weather.source === 'forecast' && <WeatherFootnote fetchedAt={planWeather.fetchedAt} />}
    </View>
  );
}

const styles = StyleSheet.create({
  weather: {
    marginHorizontal: 22,
    marginTop: 14,
    marginBottom: -8,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: ON_TAG.line,
  },
});
