import { calendarDayIndex } from '../../contract/calendarDayIndex.ts';
import { CALENDAR_DAYS } from '../../contract/weather.ts';

/** Each day is averaged with ten on either side: 210 samples in ten years, and still true to the season. */
const REACH_DAYS = 10;
const FEWEST_SAMPLES = 60;

/** For each day of a leap year, the mean of the figures near it in all years, or null where too few are known. */
export function typicalYear(dates: string[], figures: (number | null)[], decimals: number): (number | null)[] {
  const days = Array.from({ length: CALENDAR_DAYS }, () => ({ sum: 0, count: 0 }));
  dates.forEach((date, index) => {
    const figure = figures[index];
    if (figure === null || figure === undefined) return;
    const centre = calendarDayIndex(date) + CALENDAR_DAYS;
    for (let near = centre - REACH_DAYS; near <= centre + REACH_DAYS; near++) {
      const day = days[near % CALENDAR_DAYS]!;
      day.sum += figure;
      day.count++;
    }
  });
  return days.map(({ sum, count }) => (count < FEWEST_SAMPLES ? null : Number((sum / count).toFixed(decimals))));
}
