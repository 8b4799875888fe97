const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
};

/** The words of a name in lower case, without accents or punctuation. */
export function searchWords(name: string): string[] {
  return (
    name
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\p{Mark}\p{Format}ʻʼ]/gu, '')
      .replace(/[ßæœøłđðþıħ]/g, letter => PLAIN_LETTERS[letter] ?? letter)
      .match(/[\p{Letter}\p{Number}]+/gu) ?? []
  );
}

/** The same for all the ways to type one name, whatever the case, accents, hyphens or spaces. */
export function searchKey(name: string): string {
  return searchWords(name).join('');
}
