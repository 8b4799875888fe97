import { problem } from '../../contract/problem.ts';
import { forecast, forecastQuery, positionQuery, typicalWeather } from '../../contract/weather.ts';
import type { Database } from '../database/Tables.ts';
import type { Api } from '../http/Api.ts';
import type { Settings } from '../settings.ts';
import { forecastSource, toForecast } from './forecastSource.ts';
import { typicalSource } from './typicalSource.ts';
import { WeatherCache } from './WeatherCache.ts';

export function serveWeather(app: Api, database: Database, { openMeteo, requestsPerMinute }: Settings): void {
  const forecasts = new WeatherCache(app, database, forecastSource(app, openMeteo));
  const typicalYears = new WeatherCache(app, database, typicalSource(app, openMeteo));

  app.get(
    '/weather/forecast',
    {
      schema: {
        summary: 'The daily forecast, from today at the destination',
        querystring: forecastQuery,
        response: { 200: forecast, default: problem },
      },
    },
    async ({ query }) => toForecast(await forecasts.get(query), query.days),
  );

  app.get(
    '/weather/typical',
    {
      // A new place costs as much of Open-Meteo's quota as 78 forecasts.
      config: { rateLimit: { max: Math.ceil(requestsPerMinute / 10) } },
      schema: {
        summary: 'Typical weather for each day of the year',
        querystring: positionQuery,
        response: { 200: typicalWeather, default: problem },
      },
    },
    async ({ query }) => (await typicalYears.get(query)).value,
  );
}
