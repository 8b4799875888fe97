import { de, en, fr, it } from 'make-plural/cardinals';
import type { Language } from '../domain/settings';
import { currentFormat } from './locale';

type Plural = (count: number, one: string, other: string) => string;

const by =
  (rule: (count: number) => string): Plural =>
  (count, one, other) =>
    (rule(count) === 'one' ? one : other).replace('#', () => currentFormat().number(count));

/** `plural.de(3, '# Look', '# Looks')`: picks the form and puts the number at the `#`. */
export const plural: Record<Language, Plural> = { en: by(en), de: by(de), fr: by(fr), it: by(it) };
