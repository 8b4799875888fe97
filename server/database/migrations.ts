import type { Migration } from 'kysely/migration';
import { createBillingTables } from '../billing/billingTables.ts';
import { createWeatherTable } from '../weather/createWeatherTable.ts';

/** Applied in the order of their names. A released migration is never edited. */
export const migrations: Record<string, Migration> = {
  '001-weather': { up: createWeatherTable },
  '002-billing': { up: createBillingTables },
};
