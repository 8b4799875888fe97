import { changeBetween } from '../../domain/change';
import type { Library } from '../../domain/model';
import type { Statement } from './database';
import { itemRow, kitRow, lookRow, pieceRow, planRow, stopRow } from './rows';
import { COLUMNS, type Member, type Tables } from './tables';

type OwnerTable = 'pieces' | 'looks' | 'plans' | 'kits';
type MemberTable = Exclude<keyof Tables, OwnerTable>;

/** Rows travel as one JSON parameter, so that one statement serves any number of them. */
const forEach = (rows: unknown[], sql: string): Statement[] => (rows.length > 0 ? [[sql, JSON.stringify(rows)]] : []);

function upsert<Table extends keyof Tables>(table: Table, rows: Tables[Table][]): Statement[] {
  const each = (write: (column: string) => string) => (COLUMNS[table] as readonly string[]).map(write).join(', ');
  return forEach(
    rows,
    `INSERT INTO "${table}" (${each(column => column)}) SELECT ${each(column => `value ->> '${column}'`)} FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET ${each(column => `${column} = excluded.${column}`)}`,
  );
}

/** Touches only the positions of each owner's list that differ, so a tick is one row. */
function lists<Owner extends { id: string }, Item, Table extends MemberTable>(
  table: Table,
  [owners, stored]: [Owner[], ReadonlyMap<string, Owner>],
  listOf: (owner: Owner) => readonly Item[],
  toRow: (item: Item) => Omit<Tables[Table], keyof Member>,
): Statement[] {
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
  return [
    ...upsert(table, rows),
    ...forEach(
      surplus,
      `DELETE FROM "${table}" WHERE (ownerId, position) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    ),
  ];
}

/** What brings the tables from one library to the other, in an order that satisfies the foreign keys. */
export function statementsBetween(before: Library, after: Library): Statement[] {
  const { put, remove } = changeBetween(before, after);
  const plans: [typeof put.plans, Library['plans']] = [put.plans, before.plans];
  const same = <T>(row: T) => row;
  return [
    ...upsert('pieces', put.pieces.map(pieceRow)),
    ...upsert('looks', put.looks.map(lookRow)),
    ...upsert('plans', put.plans.map(planRow)),
    ...upsert('kits', put.kits.map(kitRow)),
    ...lists(
      'lookPieces',
      [put.looks, before.looks],
      look => look.pieceIds,
      pieceId => ({ pieceId }),
    ),
    ...lists('stops', plans, plan => plan.stops, stopRow),
    ...lists('slots', plans, plan => plan.slots, same),
    ...lists('pins', plans, plan => plan.pins, same),
    ...lists('packItems', plans, plan => plan.items, itemRow),
    ...(['kits', 'plans', 'looks', 'pieces'] satisfies OwnerTable[]).flatMap(table =>
      forEach(remove[table], `DELETE FROM "${table}" WHERE id IN (SELECT value FROM json_each(?))`),
    ),
  ];
}
