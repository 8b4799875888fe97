import { sql } from 'kysely';
import { changeBetween } from '../../domain/change';
import type { Library } from '../../domain/model';
import type { Database } from './database';
import { itemRow, kitRow, lookRow, pieceRow, planRow, stopRow } from './rows';
import type { Member, Tables } from './tables';

type OwnerTable = 'pieces' | 'looks' | 'plans' | 'kits';
type MemberTable = 'lookPieces' | 'stops' | 'slots' | 'pins' | 'packItems';

/** Rows travel as one JSON parameter, so that one statement serves any number of them. */
async function upsert<Table extends keyof Tables>(db: Database, table: Table, rows: Tables[Table][]): Promise<void> {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const columns = names.map(name => sql.id(name));
  await sql`INSERT INTO ${sql.table(table)} (${sql.join(columns)})
    SELECT ${sql.join(names.map(name => sql`value ->> ${sql.lit(name)}`))} FROM json_each(${JSON.stringify(rows)}) WHERE true
    ON CONFLICT DO UPDATE SET ${sql.join(columns.map(column => sql`${column} = excluded.${column}`))}`.execute(db);
}

async function remove(db: Database, table: OwnerTable, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await db
    .deleteFrom(table)
    .where('id', 'in', sql<string>`(SELECT value FROM json_each(${JSON.stringify(ids)}))`)
    .execute();
}

/** Writes only the positions of each owner's list that differ, so a tick is one row. */
async function writeLists<Owner extends { id: string }, Item, Table extends MemberTable>(
  db: Database,
  table: Table,
  [owners, stored]: [Owner[], ReadonlyMap<string, Owner>],
  listOf: (owner: Owner) => readonly Item[],
  toRow: (item: Item) => Omit<Tables[Table], keyof Member>,
): Promise<void> {
  const rows: Tables[Table][] = [];
  const surplus: [ownerId: string, position: number][] = [];
  for (const owner of owners) {
    const storedOwner = stored.get(owner.id);
    const before = storedOwner ? listOf(storedOwner) : [];
    const after = listOf(owner);
    after.forEach((item, position) => {
      if (item !== before[position]) rows.push({ ...toRow(item), ownerId: owner.id, position } as Tables[Table]);
    });
    for (let position = after.length; position < before.length; position++) surplus.push([owner.id, position]);
  }
  await upsert(db, table, rows);
  if (surplus.length === 0) return;
  await sql`DELETE FROM ${sql.table(table)} WHERE (ownerId, position) IN
    (SELECT value ->> 0, value ->> 1 FROM json_each(${JSON.stringify(surplus)}))`.execute(db);
}

/** Brings the tables from one library to the other. The order satisfies the foreign keys; the caller holds the transaction. */
export async function writeLibrary(db: Database, before: Library, after: Library): Promise<void> {
  const { put, remove: gone } = changeBetween(before, after);
  await upsert(db, 'pieces', put.pieces.map(pieceRow));
  await upsert(db, 'looks', put.looks.map(lookRow));
  await upsert(db, 'plans', put.plans.map(planRow));
  await upsert(db, 'kits', put.kits.map(kitRow));
  await writeLists(
    db,
    'lookPieces',
    [put.looks, before.looks],
    look => look.pieceIds,
    pieceId => ({ pieceId }),
  );
  await writeLists(db, 'stops', [put.plans, before.plans], plan => plan.stops, stopRow);
  await writeLists(
    db,
    'slots',
    [put.plans, before.plans],
    plan => plan.slots,
    slot => slot,
  );
  await writeLists(
    db,
    'pins',
    [put.plans, before.plans],
    plan => plan.pins,
    pin => pin,
  );
  await writeLists(db, 'packItems', [put.plans, before.plans], plan => plan.items, itemRow);
  for (const table of ['kits', 'plans', 'looks', 'pieces'] as const) await remove(db, table, gone[table]);
}
