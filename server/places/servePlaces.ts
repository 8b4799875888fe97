import { placeQuery, placeResults } from '../../contract/places.ts';
import { problem } from '../../contract/problem.ts';
import type { Api } from '../http/Api.ts';
import type { Settings } from '../settings.ts';
import { createGeocoder } from './createGeocoder.ts';
import { PlaceIndex } from './PlaceIndex.ts';
import { searchKey } from './searchKey.ts';
import { guessPlaces, searchPlaces } from './searchPlaces.ts';

export function servePlaces(app: Api, { openMeteo }: Settings): void {
  const index = new PlaceIndex();
  app.addHook('onClose', async () => index.close());
  const geocode = createGeocoder(app, openMeteo);

  const schema = {
    summary: 'Towns, islands and holiday regions by name, best match first',
    querystring: placeQuery,
    response: { 200: placeResults, default: problem },
  };
  app.get('/geo/search', { schema }, async ({ query }) => {
    let results = searchPlaces(index, query);
    if (results.length === 0 && searchKey(query.name).length > 1) results = await geocode(query);
    return { results: results.length > 0 ? results : guessPlaces(index, query) };
  });
}
