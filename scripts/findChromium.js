import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_APPS = ['Chromium', 'Google Chrome'].map(name => `/Applications/${name}.app/Contents/MacOS/${name}`);

/** `CHROMIUM`, or the first installed browser. Undefined leaves Playwright to use its own download. */
export function findChromium(...preferred) {
  const folders = process.env.PATH.split(delimiter);
  const onPath = [...preferred, ...NAMES].flatMap(name => folders.map(folder => join(folder, name)));
  return process.env.CHROMIUM ?? [...onPath, ...MAC_APPS].find(path => existsSync(path));
}
