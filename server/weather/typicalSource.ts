import * as z from 'zod/mini';
import type { TypicalWeather } from '../../contract/weather.ts';
import type { Api } from '../http/Api.ts';
import { OpenMeteoService } from '../openMeteo/OpenMeteoService.ts';
import type { OpenMeteoSettings } from '../openMeteo/readOpenMeteoSettings.ts';
import { figuresBetween, temperatures } from './figuresBetween.ts';
import { typicalYear } from './typicalYear.ts';
import type { WeatherSource } from './WeatherCache.ts';

const YEARS = 10;
const WET_DAY_MM = 1;
/** The archive runs five days behind, so in early January last year is not complete yet. */
const ARCHIVE_LAG_MS = 7 * 86_400_000;
const LIMITS = { timeoutMs: 45_000, concurrency: 3 };

const variables = {
  temperature_2m_max: temperatures,
  temperature_2m_min: temperatures,
  precipitation_sum: figuresBetween(0, 3_000),
};

const averagedArchive = z
  .pipe(
    z.object({ daily: z.object({ time: z.array(z.iso.date()), ...variables }) }),
    z.transform(({ daily }) => {
      const wetDays = daily.precipitation_sum.map(mm => (mm === null ? null : Number(mm >= WET_DAY_MM) * 100));
      return {
        high: typicalYear(daily.time, daily.temperature_2m_max, 1),
        low: typicalYear(daily.time, daily.temperature_2m_min, 1),
        wetChance: typicalYear(daily.time, wetDays, 0),
      };
    }),
  )
  // The result is kept for good, so an answer that was cut short must not pass.
  .check(z.refine(({ high, low }) => !high.includes(null) && !low.includes(null)));

export function typicalSource(app: Api, settings: OpenMeteoSettings): WeatherSource<TypicalWeather> {
  const service = new OpenMeteoService(app, 'archive', settings, LIMITS);
  return {
    kind: 'typical',
    placesInMemory: 1_000,
    timeoutMs: LIMITS.timeoutMs,
    keepMs: Infinity,
    isFresh: () => true,
    async fetch(position) {
      const lastYear = new Date(Date.now() - ARCHIVE_LAG_MS).getUTCFullYear() - 1;
      const firstYear = lastYear - YEARS + 1;
      const range = { start_date: `${firstYear}-01-01`, end_date: `${lastYear}-12-31`, timezone: 'auto' };
      const year = await service.get({ ...position, ...range, daily: Object.keys(variables).join() }, averagedArchive);
      return { firstYear, lastYear, ...year };
    },
  };
}
