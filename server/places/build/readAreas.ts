import type { PlaceLanguage } from '../../../contract/places.ts';
import { namesFrom, readTranslations, type Translation } from './readTranslations.ts';

/** Their long names are of the kind "Hong Kong SAR China". */
const KNOWN_BY_SHORT_NAME = ['HK', 'MO', 'PS'];

/** Countries (`CH`) and their first-level regions (`CH.VS`). */
export function readAreas(): Map<string, Translation> {
  const areas = readTranslations('admin1');
  // Vietnam's provinces were merged and renumbered between the dump of towns and that of names.
  for (const code of areas.keys()) if (code.startsWith('VN.')) areas.delete(code);
  for (const area of areas.values()) area.names = namesFrom(language => area.names[language] || area.names.en);

  // Unicode's names are the ones that people use: "South Korea", not "Republic of Korea".
  const displayName = (language: PlaceLanguage, style: 'long' | 'short', code: string) =>
    new Intl.DisplayNames(language, { type: 'region', style }).of(code) ?? code;
  for (const [code, { names, also }] of readTranslations('country')) {
    const style = KNOWN_BY_SHORT_NAME.includes(code) ? 'short' : 'long';
    areas.set(code, {
      names: namesFrom(language => displayName(language, style, code)),
      also: [...Object.values(names), ...also].filter(Boolean),
    });
  }
  return areas;
}
