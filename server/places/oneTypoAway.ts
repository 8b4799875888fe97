const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Shorter names are one letter from too many others. */
const LENGTHS = { min: 5, max: 20 };

/** The keys that differ by one missing, surplus, wrong or swapped letter after the first. */
export function oneTypoAway(key: string): string[] {
  if (key.length < LENGTHS.min || key.length > LENGTHS.max) return [];
  return Array.from(key, (_letter, at) => [key.slice(0, at + 1), key.slice(at + 1)] as const).flatMap(
    ([head, tail]) => [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...LETTERS.flatMap(letter => [head + letter + tail, head + letter + tail.slice(1)]),
    ],
  );
}
