import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';
import type { Sqlite } from '../../platform/sqlite';

/** Lets Kysely speak to the device's SQLite. Its SQLite adapter lends the one connection to one caller at a time. */
export function sqliteDialect(sqlite: Sqlite): Dialect {
  const connection: DatabaseConnection = {
    executeQuery: async <Row>(query: CompiledQuery) => ({
      rows: (await sqlite.execute(query.sql, query.parameters)) as Row[],
    }),
    streamQuery() {
      throw new Error('Queries are not streamed');
    },
  };
  const run = async (sql: string) => void (await sqlite.execute(sql));
  const nothing = () => Promise.resolve();
  return {
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
    createDriver: () => ({
      init: nothing,
      acquireConnection: () => Promise.resolve(connection),
      releaseConnection: nothing,
      beginTransaction: () => run('BEGIN IMMEDIATE'),
      commitTransaction: () => run('COMMIT'),
      // On a full disk SQLite has rolled back already, and the first error is the one to report.
      rollbackTransaction: () => run('ROLLBACK').catch(nothing),
      destroy: () => sqlite.close(),
    }),
  };
}
