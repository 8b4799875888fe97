import pLimit from 'p-limit';
import { openSqlite, type Sqlite } from '../../platform/sqlite';
import { MIGRATIONS } from './migrations';

export type Statement = [sql: string, ...parameters: unknown[]];

/** The one connection, lent to one caller at a time so that nothing slips into another's transaction. */
export interface Database {
  run<Row>(...statement: Statement): Promise<Row[]>;
  /** All of the statements, or none. */
  transaction(statements: readonly Statement[]): Promise<void>;
  close(): Promise<void>;
}

/** The data was written by a later release. */
export class NewerFormatError extends Error {}

function lend(sqlite: Sqlite): Database {
  const inTurn = pLimit(1);
  return {
    run: <Row>(...[sql, ...parameters]: Statement) => inTurn(() => sqlite.execute(sql, parameters) as Promise<Row[]>),
    transaction: statements =>
      inTurn(async () => {
        await sqlite.execute('BEGIN IMMEDIATE');
        try {
          for (const [sql, ...parameters] of statements) await sqlite.execute(sql, parameters);
          await sqlite.execute('COMMIT');
        } catch (error) {
          // On a full disk SQLite has rolled back already, and the first error is the one to report.
          await sqlite.execute('ROLLBACK').catch(() => null);
          throw error;
        }
      }),
    close: () => inTurn(() => sqlite.close()),
  };
}

async function migrate(db: Database, version: number): Promise<void> {
  if (version > MIGRATIONS.length) throw new NewerFormatError(`Format ${version} is newer than this release`);
  if (version === MIGRATIONS.length) return;
  const statements = [...MIGRATIONS.slice(version).flat(), `PRAGMA user_version = ${MIGRATIONS.length}`];
  await db.transaction(statements.map(sql => [sql]));
}

const PRAGMAS = ['user_version', 'foreign_keys = ON', 'synchronous = FULL', 'secure_delete = ON'];

let opened: Database | null = null;

export async function openDatabase(name: string): Promise<Database> {
  await closeDatabase();
  const sqlite = await openSqlite(name);
  const db = lend(sqlite);
  try {
    const [versions] = await Promise.all(PRAGMAS.map(pragma => sqlite.execute(`PRAGMA ${pragma}`)));
    await migrate(db, (versions as [{ user_version: number }])[0].user_version);
  } catch (error) {
    await db.close();
    throw error;
  }
  return (opened = db);
}

export async function closeDatabase(): Promise<void> {
  const db = opened;
  opened = null;
  await db?.close();
}

export function database(): Database {
  if (!opened) throw new Error('The database is not open');
  return opened;
}
