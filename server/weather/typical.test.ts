import { afterEach, expect, test, vi } from 'vitest';
import { calendarDayIndex } from '../../contract/calendarDayIndex.ts';
import { startTestApp } from '../testing/startTestApp.ts';
import { typicalYear } from './typicalYear.ts';

const OSLO = '/weather/typical?latitude=59.91&longitude=10.75';
afterEach(() => void vi.useRealTimers());

test('a calendar day has the same index in every year', () => {
  const dates = ['2027-01-01', '2028-02-29', '2027-03-01', '2028-03-01', '2027-12-31'];
  expect(dates.map(calendarDayIndex)).toEqual([0, 59, 60, 60, 365]);
});

test('means skip nulls, reach across New Year, and are null where too little is known', () => {
  const dates = [...Array(60).fill('2020-12-31'), ...Array(60).fill('2021-01-15'), '2021-01-05'];
  const year = typicalYear(dates, [...Array(60).fill(2), ...Array(60).fill(5), null], 1);
  expect([year[355], year[0], year[4], year[10], year[180]]).toEqual([2, 2, 3.5, 5, null]);
});

test('comes from the last ten complete years, and a place is fetched once for good', async () => {
  vi.useFakeTimers({ toFake: ['Date'], now: new Date('2027-01-03') });
  const { app, env, openMeteo } = await startTestApp();
  const typical = (await app.inject(OSLO)).json();
  const [january, july] = [calendarDayIndex('2027-01-20'), calendarDayIndex('2027-07-20')];
  expect(typical.high[july] - typical.high[january]).toBeGreaterThan(15);
  expect(typical.low[july]).toBeLessThan(typical.high[july]);

  await app.close();
  vi.setSystemTime(new Date('2029-06-01'));
  const restarted = await startTestApp({ env });
  expect((await restarted.app.inject(OSLO)).json()).toEqual(typical);
  expect(await openMeteo.calls()).toMatchObject([{ query: { start_date: '2016-01-01', end_date: '2025-12-31' } }]);
});

test.each([
  [0.9, 0],
  [1, 100],
  [null, null],
])('%s mm every day is a wet chance of %s', async (rainMm, chance) => {
  const { app, openMeteo } = await startTestApp();
  await openMeteo.answer('everywhere', { everyDay: { rainMm } });
  expect(new Set((await app.inject(OSLO)).json().wetChance)).toEqual(new Set([chance]));
});

test('an empty archive is not stored, and a plan without the archive still gets forecasts', async () => {
  const { app, openMeteo } = await startTestApp();
  await openMeteo.answer('everywhere', { only: 'archive', everyDay: { high: null } });
  expect((await app.inject(OSLO)).statusCode).toBe(503);
  await openMeteo.answer('everywhere', { only: 'archive', status: 403 });
  expect((await app.inject(OSLO)).statusCode).toBe(503);
  expect(await openMeteo.calls()).toHaveLength(2);
  expect((await app.inject(OSLO.replace('typical', 'forecast'))).statusCode).toBe(200);
});
