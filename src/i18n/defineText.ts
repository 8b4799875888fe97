import type { Language } from '../domain/settings';

export type Texts<T> = Record<Language, T>;

/** The other languages must have the same keys and parameters as English. */
export function defineText<T>(texts: { en: T } & Texts<NoInfer<T>>): Texts<T> {
  return texts;
}
