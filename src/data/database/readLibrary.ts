import type { Kit, Library, PackItem, Photo, Plan, Stop } from '../../domain/model';
import type { Database } from './database';
import type { Member, Tables } from './tables';

function byId<T extends { id: string }>(entities: T[]): Map<string, T> {
  return new Map(entities.map(entity => [entity.id, entity]));
}

function byOwner<Row extends Member, T>(rows: Row[], read: (row: Omit<Row, keyof Member>) => T): (id: string) => T[] {
  const lists = new Map<string, T[]>();
  for (const { ownerId, position, ...row } of rows) {
    const list = lists.get(ownerId) ?? [];
    list[position] = read(row);
    lists.set(ownerId, list);
  }
  return id => lists.get(id) ?? [];
}

function readStop({ latitude, longitude, timezone, ...stop }: Omit<Tables['stops'], keyof Member>): Stop {
  const found = latitude !== null && longitude !== null && timezone !== null;
  return { ...stop, position: found ? { latitude, longitude, timezone } : null };
}

function readItem(row: Omit<Tables['packItems'], keyof Member>): PackItem {
  return { ...row, manual: !!row.manual, packed: !!row.packed, perDay: !!row.perDay, worn: !!row.worn };
}

export async function readLibrary(db: Database): Promise<Library> {
  const all = <Table extends keyof Tables>(table: Table) =>
    db
      .selectFrom(table as keyof Tables)
      .selectAll()
      .execute() as unknown as Promise<Tables[Table][]>;

  const pieceIdsOf = byOwner(await all('lookPieces'), row => row.pieceId);
  const stopsOf = byOwner(await all('stops'), readStop);
  const slotsOf = byOwner(await all('slots'), row => row);
  const pinsOf = byOwner(await all('pins'), row => row);
  const itemsOf = byOwner(await all('packItems'), readItem);

  return {
    pieces: byId(
      (await all('pieces')).map(row => ({
        ...row,
        photo: row.photo === null ? null : (JSON.parse(row.photo) as Photo),
        isLayer: !!row.isLayer,
        isSample: !!row.isSample,
      })),
    ),
    looks: byId((await all('looks')).map(row => ({ ...row, isSample: !!row.isSample, pieceIds: pieceIdsOf(row.id) }))),
    plans: byId(
      (await all('plans')).map(row => ({
        ...row,
        stops: stopsOf(row.id),
        slots: slotsOf(row.id),
        pins: pinsOf(row.id),
        items: itemsOf(row.id),
        expectations: JSON.parse(row.expectations) as Plan['expectations'],
        washDates: JSON.parse(row.washDates) as Plan['washDates'],
        declined: JSON.parse(row.declined) as Plan['declined'],
        listBuilt: !!row.listBuilt,
        remind: !!row.remind,
        isSample: !!row.isSample,
      })),
    ),
    kits: byId((await all('kits')).map(row => ({ ...row, items: JSON.parse(row.items) as Kit['items'] }))),
  };
}
