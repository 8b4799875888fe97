import type { Kit, Library, Look, PackItem, Photo, Piece, Plan, Stop } from '../../domain/model';
import type { Database } from './database';
import { COLUMNS, type Member, type Tables } from './tables';

type Json = Partial<Record<keyof Tables, string>>;
const TABLES = Object.keys(COLUMNS) as (keyof Tables)[];

// One row with a JSON array for each table: crossing from SQLite to JavaScript costs by the cell, and by the query.
async function readJson(db: Database, tables: (keyof Tables)[]): Promise<Json> {
  const arrays = tables.map(table => {
    const row = COLUMNS[table].map(column => `'${column}', ${column}`).join(', ');
    return `(SELECT json_group_array(json_object(${row})) FROM "${table}") AS ${table}`;
  });
  return (await db.run<Json>(`SELECT ${arrays.join(', ')}`))[0]!;
}

function byId<Row extends { id: string }, T>(rows: Row[], read: (row: Row) => T): Map<string, T> {
  const entities = new Map<string, T>();
  for (const row of rows) entities.set(row.id, read(row));
  return entities;
}

function byOwner<Row extends Member, T>(rows: Row[], read: (row: Row) => T): (id: string) => T[] {
  const lists = new Map<string, T[]>();
  for (const row of rows) {
    const list = lists.get(row.ownerId) ?? [];
    list[row.position] = read(row);
    lists.set(row.ownerId, list);
  }
  return id => lists.get(id) ?? [];
}

function readPiece(row: Tables['pieces']): Piece {
  const photo = row.photo === null ? null : (JSON.parse(row.photo) as Photo);
  return { ...row, photo, isLayer: !!row.isLayer, isSample: !!row.isSample };
}

function readStop({ id, name, region, country, startDate, latitude, longitude, timezone }: Tables['stops']): Stop {
  const found = latitude !== null && longitude !== null && timezone !== null;
  return { id, name, region, country, startDate, position: found ? { latitude, longitude, timezone } : null };
}

function readItem({
  id,
  pieceId,
  text,
  preset,
  state,
  quantity,
  grams,
  manual,
  packed,
  perDay,
  worn,
}: Tables['packItems']): PackItem {
  return {
    id,
    pieceId,
    text,
    preset,
    state,
    quantity,
    grams,
    manual: !!manual,
    packed: !!packed,
    perDay: !!perDay,
    worn: !!worn,
  };
}

function libraryOf(json: Json): Library {
  const rows = <Table extends keyof Tables>(table: Table) => JSON.parse(json[table] ?? '[]') as Tables[Table][];

  const pieceIdsOf = byOwner(rows('lookPieces'), row => row.pieceId);
  const stopsOf = byOwner(rows('stops'), readStop);
  const slotsOf = byOwner(rows('slots'), ({ id, kind, label, date, time, dressCode, lookId }) => ({
    id,
    kind,
    label,
    date,
    time,
    dressCode,
    lookId,
  }));
  const pinsOf = byOwner(rows('pins'), ({ pieceId, rule }) => ({ pieceId, rule }));
  const itemsOf = byOwner(rows('packItems'), readItem);

  return {
    pieces: byId(rows('pieces'), readPiece),
    looks: byId(rows('looks'), (row): Look => ({ ...row, isSample: !!row.isSample, pieceIds: pieceIdsOf(row.id) })),
    plans: byId(rows('plans'), (row): Plan => ({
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
    kits: byId(rows('kits'), (row): Kit => ({ ...row, items: JSON.parse(row.items) as Kit['items'] })),
  };
}

export const readLibrary = async (db: Database): Promise<Library> => libraryOf(await readJson(db, TABLES));

/** For a damaged database: a table that cannot be read counts as empty. */
export async function readSoundTables(db: Database): Promise<Library> {
  const sound: Json = {};
  for (const table of TABLES) {
    try {
      const json = await readJson(db, [table]);
      libraryOf(json);
      Object.assign(sound, json);
    } catch {
      // The others may still be whole.
    }
  }
  return libraryOf(sound);
}
