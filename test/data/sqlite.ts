import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

/** Where databases live (null: in memory), and a hook that runs before each statement and may throw. */
export const sqliteControl = { folder: null, beforeStatement: null };

export async function openSqlite(name) {
  const db = new DatabaseSync(sqliteControl.folder ? join(sqliteControl.folder, name) : ':memory:', {
    enableForeignKeyConstraints: false,
  });
  return {
    async execute(sql, parameters = []) {
      sqliteControl.beforeStatement?.(sql);
      return db.prepare(sql).all(...parameters);
    },
    close: async () => db.close(),
  };
}
