import {
  Cloud,
  CloudDrizzle,
  CloudFog,
  CloudHail,
  CloudLightning,
  CloudRain,
  CloudSnow,
  CloudSun,
  CloudSunRain,
  type LucideIcon,
  Sun,
  Thermometer,
} from 'lucide-react-native';
import type { DayWeather } from '../domain/weather/dayWeather';
import { type Sky, skyOf } from '../domain/weather/sky';

const ICONS: Record<Sky, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  freezingRain: CloudHail,
  rain: CloudRain,
  showers: CloudSunRain,
  snow: CloudSnow,
  thunder: CloudLightning,
  unknown: Thermometer,
};

export const weatherIcon = (weather: DayWeather): LucideIcon => ICONS[skyOf(weather)];
