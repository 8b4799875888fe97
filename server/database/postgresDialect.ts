import { PostgresDialect } from 'kysely';
import pg from 'pg';

export function postgresDialect(connectionString: string): PostgresDialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 10, connectionTimeoutMillis: 3_000, keepAlive: true });
  // When the database restarts, queries under way fail by themselves and the pool reconnects.
  // An `error` event that nobody listens to would end the process instead.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
