import { expect, test } from 'vitest';
import { startTestApp } from '../testing/startTestApp.ts';

test('a known place needs no outside call', async () => {
  const { app, openMeteo } = await startTestApp();
  const { results } = (await app.inject('/geo/search?name=+Zermatt+&count=1&language=DE-ch')).json();
  expect(results).toMatchObject([{ name: 'Zermatt', admin1: 'Wallis', country: 'Schweiz', timezone: 'Europe/Zurich' }]);
  expect(await openMeteo.calls()).toEqual([]);
});

test('the geocoder is asked once for what the index lacks, and its missing fields do no harm', async () => {
  const { app, openMeteo } = await startTestApp();
  const hamlet = { name: 'Qwertzhofen', latitude: 47.1, timezone: 'Europe/London' };
  await openMeteo.answer('everywhere', {
    body: JSON.stringify({ results: [hamlet, { name: 'No zone', latitude: 1 }] }),
  });
  const answers = await Promise.all([1, 2, 3].map(() => app.inject('/geo/search?name=Qwertzhofen&language=fr')));
  for (const answer of answers) expect(answer.json()).toEqual({ results: [{ ...hamlet, longitude: 0 }] });
  expect(await openMeteo.calls()).toEqual([
    { service: 'search', query: { name: 'Qwertzhofen', count: '5', language: 'fr' } },
  ]);
});

test('when the geocoder finds nothing or fails, a slip is forgiven and nonsense has no results', async () => {
  const { app, openMeteo } = await startTestApp();
  expect((await app.inject('/geo/search?name=Xqzzy')).json()).toEqual({ results: [] });
  await openMeteo.answer('everywhere', { status: 503 });
  expect((await app.inject('/geo/search?name=Barcelonna')).json().results[0].name).toBe('Barcelona');
});
