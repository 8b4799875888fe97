import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { sqliteControl } from './sqlite';

const pathOf = (...names) => join(sqliteControl.folder, ...names);

export const setAsideFiles = {
  has: async name => sqliteControl.folder !== null && existsSync(pathOf(name)),
  async replace(name, successor) {
    mkdirSync(pathOf('set-aside'), { recursive: true });
    for (const file of [`${name}-journal`, name]) {
      if (existsSync(pathOf(file))) renameSync(pathOf(file), pathOf('set-aside', `${Date.now()}-${file}`));
    }
    renameSync(pathOf(successor), pathOf(name));
  },
  discard: async name => [`${name}-journal`, name].forEach(file => rmSync(pathOf(file), { force: true })),
  forget: async () => rmSync(pathOf('set-aside'), { recursive: true, force: true }),
};
