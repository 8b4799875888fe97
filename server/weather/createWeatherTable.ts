import type { Kysely } from 'kysely';

export async function createWeatherTable(database: Kysely<unknown>): Promise<void> {
  await database.schema
    .createTable('weather')
    .addColumn('kind', 'text', column => column.notNull())
    .addColumn('position', 'text', column => column.notNull())
    .addColumn('body', 'text')
    .addColumn('fetched_at', 'bigint', column => column.notNull())
    .addColumn('claimed_until', 'bigint', column => column.notNull())
    .addPrimaryKeyConstraint('weather_key', ['kind', 'position'])
    .execute();
}
