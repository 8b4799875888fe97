import { PLACE_LANGUAGES } from '../../../contract/places.ts';
import { NAME_KIND, type NameKind } from '../indexFormat.ts';
import { searchKey } from '../searchKey.ts';
import type { AreaName } from './areaNamesByPlace.ts';
import { keysOf, partKeysOf } from './keysOf.ts';
import type { Place } from './readPlaces.ts';

/** From this score on, a place is also found by its last words and in other scripts. */
const WELL_KNOWN = 6;
const PENALTY = { part: 2, alternate: 2.5 };
const LATIN = /^[\0-\u036f\u1e00-\u1eff\u2018\u2019]+$/u;

export interface Name {
  kind: NameKind;
  languages: string;
  score: number;
}

/** Every key that finds a place. A key that it has in several ways counts in the best one. */
export function namesOf(place: Place, areaNames: AreaName[]): Map<string, Name> {
  const names = new Map<string, Name>();
  const add = (keys: string[], kind: NameKind, score: number, languages = '') => {
    for (const key of keys) if (key && !names.has(key)) names.set(key, { kind, languages, score });
  };
  const wellKnown = place.score >= WELL_KNOWN;
  const own = new Set([...place.also, ...Object.values(place.names)]);
  for (const name of own) {
    const forAll = place.isRegion || place.also.includes(name);
    const languages = forAll ? '' : PLACE_LANGUAGES.filter(language => place.names[language] === name).join();
    add(keysOf(name), NAME_KIND.own, place.score, languages);
  }
  for (const name of own) add(partKeysOf(name, wellKnown), NAME_KIND.part, place.score - PENALTY.part);
  for (const { keys, score } of areaNames) add(keys, NAME_KIND.area, score);
  add(
    place.alternates.filter(name => wellKnown || LATIN.test(name)).map(searchKey),
    NAME_KIND.alternate,
    place.score - PENALTY.alternate,
  );
  return names;
}
