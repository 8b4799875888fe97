import type { FoundPlace, PlaceQuery } from '../../contract/places.ts';
import { NAME_KIND } from './indexFormat.ts';
import { oneTypoAway } from './oneTypoAway.ts';
import type { Areas, PlaceIndex } from './PlaceIndex.ts';
import { rankMatches } from './rankMatches.ts';
import { searchKey, searchWords } from './searchKey.ts';

const SEPARATOR = /[,，;(]/;
const LONGEST_AREA_NAME_WORDS = 4;

/** Finds "Lisb", "Lisbon", "Lisbon, Portugal", "Lisbon Portugal" and "Portugal". */
export function searchPlaces(index: PlaceIndex, query: PlaceQuery): FoundPlace[] {
  for (const { key, areas } of readings(index, query.name)) {
    const matches = [...index.named([key], areas), ...index.startingWith(key, areas, query.count)];
    if (matches.length > 0) return describe(index, rankMatches(matches, key, query.language, query.count), query);
  }
  return [];
}

/** The last resort: the name without what follows its comma, or with one slip of the finger. */
export function guessPlaces(index: PlaceIndex, query: PlaceQuery): FoundPlace[] {
  const [name = ''] = query.name.split(SEPARATOR);
  const anywhere = name === query.name ? [] : searchPlaces(index, { ...query, name });
  if (anywhere.length > 0) return anywhere;
  const key = searchKey(name);
  const matches = index.named(oneTypoAway(key), null).filter(({ kind }) => kind !== NAME_KIND.alternate);
  return describe(index, rankMatches(matches, key, query.language, query.count), query);
}

/** The ways to split a text into a name and where it lies, likeliest first. */
function* readings(index: PlaceIndex, text: string): Generator<{ key: string; areas: Areas }> {
  const [key, ...qualifiers] = text.split(SEPARATOR).map(searchKey).filter(Boolean);
  if (!key) return;
  // "Portland, Maine, USA" is narrowed by the first part that is known. The last one may be half typed.
  for (const qualifier of qualifiers.slice(0, 2)) {
    for (const orLonger of [false, true]) {
      const areas = index.areasNamed(qualifier, { orLonger });
      if (areas.length > 0) yield { key, areas };
    }
  }
  const words = searchWords(text);
  yield { key: words.join(''), areas: null };
  for (let length = 1; length <= LONGEST_AREA_NAME_WORDS && length < words.length; length++) {
    const qualifier = words.slice(-length).join('');
    const areas = index.areasNamed(qualifier, { orLonger: qualifier.length > 2 });
    if (areas.length > 0) yield { key: words.slice(0, -length).join(''), areas };
  }
}

/** Of places that would look alike in a list, only the first is kept. */
function describe(index: PlaceIndex, ids: number[], { language }: PlaceQuery): FoundPlace[] {
  const places = ids.map(id => index.place(id, language));
  return [...Map.groupBy(places, ({ name, admin1, country }) => [name, admin1, country].join()).values()].map(
    ([first]) => first!,
  );
}
