import { startPostgres } from './startPostgres.ts';

export async function setup() {
  const postgres = await startPostgres();
  process.env.TEST_DATABASE_URL = postgres.url;
  return async () => void (await postgres.remove());
}
