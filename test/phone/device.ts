import { mkdirSync, mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A phone's settings and everything on it that outlives the app's process. */
export function newDevice() {
  const root = mkdtempSync(join(tmpdir(), 'phone-'));
  const folders = Object.fromEntries(
    ['documents', 'caches', 'temporary', 'databases', 'photoLibrary', 'downloads'].map(name => [
      name,
      join(root, name),
    ]),
  );
  for (const folder of Object.values(folders)) mkdirSync(folder);
  return {
    root,
    folders,
    locale: 'en-GB',
    isOnline: true,
    /** What the camera sees, as SVG. Null means that its permission is denied. */
    viewfinder: null,
    keychain: new Map(),
    purchases: [],
    toasts: [],
    connections: [],
  };
}

/** On the global object, because each launch loads every module anew. */
export const device = () => globalThis.device;
