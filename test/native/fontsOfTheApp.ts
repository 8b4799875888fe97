import { globSync, readFileSync } from 'node:fs';

export function fontsOfTheApp(): string[] {
  const source = globSync('src/**/*.{ts,tsx}').map(file => readFileSync(file, 'utf8'));
  const fonts = new Set(source.join().match(/InstrumentS\w+-\w+/g));
  if (fonts.size === 0) throw new Error('The app names no font that this pattern knows.');
  return [...fonts];
}
