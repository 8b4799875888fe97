import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Settings for an empty database that goes when the test ends: PostgreSQL if TEST_DATABASE_URL is set, else SQLite. */
export async function freshStorage(): Promise<{ DATA_DIR: string; DATABASE_URL?: string }> {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'outfit-server-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true, force: true }));
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return { DATA_DIR };

  // A database, not a schema: Kysely's migrator looks for its own table in every schema.
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await execute(serverUrl, `create database ${name}`);
  onTestFinished(() => execute(serverUrl, `drop database ${name} with (force)`));
  const url = new URL(serverUrl);
  url.pathname = name;
  return { DATA_DIR, DATABASE_URL: url.href };
}

async function execute(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}
