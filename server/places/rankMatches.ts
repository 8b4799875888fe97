import type { PlaceLanguage } from '../../contract/places.ts';
import { NAME_KIND } from './indexFormat.ts';
import type { Match } from './PlaceIndex.ts';

const WHOLE_NAME_BONUS = 3;
/** Up to three letters are more often the start of a name than a whole one. */
const SHORT_NAME_BONUS = 2;
const HOME_BONUS = 0.4;
const OTHER_LANGUAGE_PENALTY = 1.5;

const HOME_COUNTRIES: Record<PlaceLanguage, string[]> = {
  en: ['US', 'GB', 'CA', 'AU', 'IE', 'NZ'],
  de: ['DE', 'AT', 'CH'],
  fr: ['FR', 'BE', 'CH'],
  it: ['IT', 'CH'],
};

/** Place ids, with the one that a traveller who typed `key` most likely means first. */
export function rankMatches(matches: Match[], key: string, language: PlaceLanguage, count: number): number[] {
  const scoreOf = (match: Match) =>
    match.score +
    (match.key !== key ? 0 : key.length > 3 ? WHOLE_NAME_BONUS : SHORT_NAME_BONUS) +
    (HOME_COUNTRIES[language].includes(match.area.slice(0, 2)) ? HOME_BONUS : 0) -
    (match.languages && !match.languages.includes(language) ? OTHER_LANGUAGE_PENALTY : 0);
  const sorted = matches.toSorted((a, b) => scoreOf(b) - scoreOf(a));

  // These look nothing like what was typed ("Sylt" is an alternate of Sylhet), so they must beat all the others.
  const isPuzzling = (match: Match) =>
    match.kind === NAME_KIND.alternate || (match.kind === NAME_KIND.area && match.key !== key);
  const firstPlain = sorted.findIndex(match => !isPuzzling(match));
  const plausible = sorted.filter((match, at) => !isPuzzling(match) || firstPlain < 0 || at < firstPlain);
  const places = [...new Set(plausible.map(({ place }) => place))].slice(0, count);

  // A village typed in full is listed even when larger places begin with its name.
  const typedInFull = sorted.find(match => match.key === key && match.kind === NAME_KIND.own)?.place;
  return typedInFull === undefined || places.includes(typedInFull) || count === 1
    ? places
    : places.with(-1, typedInFull);
}
