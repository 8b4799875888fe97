import type { DayWeather } from '../domain/weather/dayWeather';
import { currentFormat, currentText } from './locale';
import { weatherText } from './texts/weather';

/** A temperature that says where it comes from: "21°", "≈21° typical" or "Mild, your guess". */
export function temperatureWords(weather: DayWeather, celsius: number | null = weather.high): string {
  const text = currentText(weatherText);
  if (weather.feel) return `${text.feel[weather.feel]}, ${text.yours}`;
  const figure = currentFormat().temperature(celsius);
  return weather.source === 'typical' ? `≈${figure} ${text.typical}` : figure;
}
