import { PLACE_LANGUAGES, type PlaceLanguage } from '../../../contract/places.ts';
import { readTable } from './readTable.ts';

export type Names = Record<PlaceLanguage, string>;

export interface Translation {
  /** An empty name means the base name. */
  names: Names;
  /** Found by these too, but never shown. */
  also: string[];
}

export const namesFrom = (nameIn: (language: PlaceLanguage) => string) =>
  Object.fromEntries(PLACE_LANGUAGES.map(language => [language, nameIn(language)])) as Names;

/** "Naples (Florida)" and "Kanton Wallis" say more than a row that also shows region and country needs. */
const SURPLUS = /\s*[(,].*|^(Kanton|Canton( d[eu]s?)?|Cantone( dei)?|Regione?|Région( de)?|State of|Stato di) (d’)?/g;

/** GeoNames' translations with our corrections on top, by GeoNames id or area code. */
export function readTranslations(kind: 'city' | 'admin1' | 'country'): Map<string, Translation> {
  const translations = new Map<string, Translation>();
  for (const file of ['localised-names.tsv', 'corrections.tsv']) {
    for (const row of readTable<'kind' | 'key' | 'also' | PlaceLanguage>(file)) {
      if (row.kind !== kind) continue;
      const earlier = translations.get(row.key);
      translations.set(row.key, {
        names: namesFrom(language => row[language].replace(SURPLUS, '') || (earlier?.names[language] ?? '')),
        also: row.also ? row.also.split('|') : [],
      });
    }
  }
  return translations;
}
