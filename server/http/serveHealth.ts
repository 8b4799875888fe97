import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import { health } from '../../contract/health.ts';
import type { Database } from '../database/Tables.ts';
import type { Api } from './Api.ts';

/** Always 200: replicas share one database, so taking them out of service when it fails would help nobody. */
export function serveHealth(app: Api, database: Database): void {
  const schema = { summary: 'Whether the server and its database answer', response: { 200: health } };
  app.get('/health', { schema, logLevel: 'warn', config: { rateLimit: false } }, async (_request, reply) => {
    const status = await pTimeout(sql`select 1`.execute(database), { milliseconds: 1_000 }).then(
      () => 'ok' as const,
      () => 'degraded' as const,
    );
    return reply.header('cache-control', 'no-store').send({ status });
  });
}
