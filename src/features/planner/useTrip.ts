import { useMemo } from 'react';
import { useWardrobe } from '../../data/library';
import { usePlanWeather, useWeatherRefresh } from '../../data/weather/usePlanWeather';
import type { Plan } from '../../domain/model';
import { type Trip, tripOf } from '../../domain/planner/Trip';
import type { WeatherByDate } from '../../domain/weather/dayWeather';

/** The plan as the planner sees it. It keeps its identity until something that it holds has changed. */
export function useTrip(plan: Plan): { trip: Trip; weather: WeatherByDate } {
  const wardrobe = useWardrobe();
  const planWeather = usePlanWeather(plan);
  useWeatherRefresh(planWeather);
  const figures = JSON.stringify([...planWeather.byDate]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the clock renews the map without changing its figures
  const weather = useMemo(() => planWeather.byDate, [figures]);
  return { trip: useMemo(() => tripOf(wardrobe, plan, weather), [wardrobe, plan, weather]), weather };
}
