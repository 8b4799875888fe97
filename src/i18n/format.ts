import { type IsoDate, localDate, toUtc } from '../domain/dates';
import type { Language, Settings } from '../domain/settings';
import { GRAMS_IN } from '../domain/weight';

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  initial: { weekday: 'narrow' },
  dayMonth: { day: 'numeric', month: 'long' },
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  withYear: { day: 'numeric', month: 'long', year: 'numeric' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

const SUNDAY_FIRST = ['US', 'CA', 'MX', 'BR', 'JP', 'KR', 'IN', 'IL', 'PH', 'ZA', 'TW', 'HK', 'SG'];
const AND: Record<Language, string> = { en: 'and', de: 'und', fr: 'et', it: 'e' };

interface Style extends Pick<Settings, 'unit' | 'weightUnit'> {
  language: Language;
  locale: string;
  country: string | null;
  hour12: boolean | undefined;
}

export interface Format extends Pick<Settings, 'unit' | 'weightUnit'> {
  locale: string;
  /** 0 is Sunday. */
  firstWeekday: number;
  date(date: IsoDate, style: keyof typeof DATE_STYLES): string;
  /** "Wed 12" */
  day(date: IsoDate): string;
  /** "12–15 May". The year shows when asked for, or when the range leaves this year. */
  range(first: IsoDate, last: IsoDate, withYear?: boolean): string;
  time(time: string): string;
  /** The time of a moment on this device, with its date unless that is today. */
  moment(instant: string): string;
  number: (value: number, decimals?: number) => string;
  percent(percent: number): string;
  /** "24°" in the chosen unit, or a dash when unknown. */
  temperature: (celsius: number | null) => string;
  weight(grams: number): string;
  list(words: readonly string[]): string;
}

/** Intl formatters are slow to make and to run on phones. */
function remember<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return key => {
    if (!made.has(key)) made.set(key, make(key));
    return made.get(key) as Value;
  };
}

// Our typefaces have no narrow spaces.
const drawable = (text: string) => text.replace(/[\u202f\u2009]/g, '\u00a0');

export function createFormat({ language, locale, country, hour12, unit, weightUnit }: Style): Format {
  const dates = remember((style: keyof typeof DATE_STYLES) => {
    const formatter = new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' });
    return remember((date: IsoDate) => drawable(formatter.format(toUtc(date))));
  });
  const numbers = remember((decimals: number) => new Intl.NumberFormat(locale, { maximumFractionDigits: decimals }));
  const hourCycle = hour12 === undefined ? undefined : hour12 ? 'h12' : 'h23';
  const time = remember((clock: string) =>
    drawable(
      new Date(`2000-01-01T${clock}:00Z`).toLocaleTimeString(locale, {
        hour: 'numeric',
        minute: '2-digit',
        hourCycle,
        timeZone: 'UTC',
      }),
    ),
  );
  const dayNumber = (date: IsoDate) => `${Number(date.slice(8))}${language === 'de' ? '.' : ''}`;
  const number = (value: number, decimals = 0) =>
    Number.isInteger(value) && value >= 0 && value < 1000 ? String(value) : drawable(numbers(decimals).format(value));

  return {
    locale,
    unit,
    weightUnit,
    firstWeekday: SUNDAY_FIRST.includes(country ?? '') ? 0 : 1,
    date: (date, style) => dates(style)(date),
    day: date => `${dates('weekday')(date)}\u00a0${dayNumber(date)}`,
    range(first, last, withYear) {
      const thisYear = String(new Date().getFullYear());
      const end = dates(withYear || !last.startsWith(thisYear) ? 'withYear' : 'dayMonth')(last);
      if (first === last) return end;
      if (first.slice(0, 7) === last.slice(0, 7))
        return end.replace(/\b\d{1,2}\b/, day => `${dayNumber(first)}–${day}`);
      return `${dates(first.slice(0, 4) === last.slice(0, 4) ? 'dayMonth' : 'withYear')(first)} – ${end}`;
    },
    time,
    moment(instant) {
      const moment = new Date(instant);
      const clock = time(moment.toTimeString().slice(0, 5));
      return localDate(moment) === localDate(new Date()) ? clock : `${dates('dayMonth')(localDate(moment))}, ${clock}`;
    },
    number,
    percent: percent => `${Math.round(percent)}${language === 'de' || language === 'fr' ? '\u00a0' : ''}%`,
    temperature(celsius) {
      if (celsius === null) return '–';
      const degrees = Math.round(unit === 'F' ? celsius * 1.8 + 32 : celsius);
      return `${degrees < 0 ? '−' : ''}${Math.abs(degrees)}°`;
    },
    weight: grams => `${number(grams / GRAMS_IN[weightUnit], 2)}\u00a0${weightUnit}`,
    list: words =>
      words.length < 2 ? words.join('') : `${words.slice(0, -1).join(', ')} ${AND[language]} ${words.at(-1)}`,
  };
}
