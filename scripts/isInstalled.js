import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const packagesIn = file => JSON.parse(readFileSync(file, 'utf8')).packages;

/** Whether `node_modules` holds what the lockfile names, going by npm's own record of the last install. */
export function isInstalled(root) {
  const record = join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesIn(record);
  return Object.entries(packagesIn(join(root, 'package-lock.json'))).every(
    ([path, { version, optional }]) =>
      path === '' || (installed[path] ? installed[path].version === version : optional),
  );
}
