import { Kysely, sql } from 'kysely';
import { openSqlite } from '../../platform/sqlite';
import { MIGRATIONS } from './migrations';
import { sqliteDialect } from './sqliteDialect';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

/** The data was written by a later release. */
export class NewerFormatError extends Error {}

async function migrate(db: Database): Promise<void> {
  const { rows } = await sql<{ user_version: number }>`PRAGMA user_version`.execute(db);
  const version = rows[0]?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerFormatError(`Format ${version} is newer than this release`);
  if (version === MIGRATIONS.length) return;
  await db.transaction().execute(async transaction => {
    for (const statement of MIGRATIONS.slice(version).flat()) await sql.raw(statement).execute(transaction);
    await sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`).execute(transaction);
  });
}

let opened: Database | null = null;

export async function openDatabase(name: string): Promise<Database> {
  await closeDatabase();
  const sqlite = await openSqlite(name);
  const db = new Kysely<Tables>({ dialect: sqliteDialect(sqlite) });
  try {
    await Promise.all(
      ['foreign_keys = ON', 'synchronous = FULL', 'secure_delete = ON'].map(each => sqlite.execute(`PRAGMA ${each}`)),
    );
    await migrate(db);
  } catch (error) {
    await sqlite.close();
    throw error;
  }
  return (opened = db);
}

export async function closeDatabase(): Promise<void> {
  const db = opened;
  opened = null;
  await db?.destroy();
}

export function database(): Database {
  if (!opened) throw new Error('The database is not open');
  return opened;
}
