import { join } from 'node:path';
import { device } from '../device';

const { DatabaseSync } = process.getBuiltinModule('node:sqlite');

function open({ name }) {
  const db = new DatabaseSync(join(device().folders.databases, name), { enableForeignKeyConstraints: false });
  const close = () => db.isOpen && db.close();
  device().connections.push({ close });
  return {
    close,
    async execute(sql, parameters = []) {
      // The app was ended, so nothing that it had in flight goes on.
      if (!db.isOpen) return new Promise(() => {});
      return { rows: Array.from(db.prepare(sql).all(...parameters), row => ({ ...row })) };
    },
  };
}

export const OPSQLite = {
  install: () => Boolean((globalThis.__OPSQLiteProxy = { open })),
  getConstants: () => ({
    IOS_LIBRARY_PATH: device().folders.databases,
    ANDROID_DATABASE_PATH: device().folders.databases,
  }),
};
