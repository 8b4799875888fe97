import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Kysely, type Dialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import { SettingsError } from '../SettingsError.ts';
import { EmbeddedDialect } from './EmbeddedDialect.ts';
import { migrations } from './migrations.ts';
import type { Database, Tables } from './Tables.ts';

interface Location {
  dataDir: string;
  databaseUrl: string | undefined;
}

/** Opens and migrates. Replicas may start together: on PostgreSQL the migrator holds an advisory lock. */
export async function openDatabase(location: Location): Promise<Database> {
  let database: Database | undefined;
  try {
    database = new Kysely<Tables>({ dialect: await dialectFor(location) });
    const provider = { getMigrations: async () => migrations };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error;
    return database;
  } catch (cause) {
    await database?.destroy();
    const where = location.databaseUrl ? 'at DATABASE_URL' : `in DATA_DIR (${location.dataDir})`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new SettingsError(`Cannot use the database ${where}: ${message || code}`, { cause });
  }
}

async function dialectFor({ dataDir, databaseUrl }: Location): Promise<Dialect> {
  if (databaseUrl) return (await import('./postgresDialect.ts')).postgresDialect(databaseUrl);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return new EmbeddedDialect(join(dataDir, 'server.sqlite'));
}
