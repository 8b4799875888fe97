import type { Kit, Look, PackItem, Piece, Plan, Stop } from '../../domain/model';
import type { Member, Tables } from './tables';

export function pieceRow(piece: Piece): Tables['pieces'] {
  const photo = piece.photo && JSON.stringify(piece.photo);
  return { ...piece, photo, isLayer: +piece.isLayer, isSample: +piece.isSample };
}

export function lookRow({ id, name, isSample, createdAt }: Look): Tables['looks'] {
  return { id, name, isSample: +isSample, createdAt };
}

export function planRow({ stops, slots, pins, items, ...plan }: Plan): Tables['plans'] {
  return {
    ...plan,
    expectations: JSON.stringify(plan.expectations),
    washDates: JSON.stringify(plan.washDates),
    declined: JSON.stringify(plan.declined),
    listBuilt: +plan.listBuilt,
    remind: +plan.remind,
    isSample: +plan.isSample,
  };
}

export function stopRow({ position, ...stop }: Stop): Omit<Tables['stops'], keyof Member> {
  return { ...stop, ...(position ?? { latitude: null, longitude: null, timezone: null }) };
}

export function itemRow(item: PackItem): Omit<Tables['packItems'], keyof Member> {
  return { ...item, manual: +item.manual, packed: +item.packed, perDay: +item.perDay, worn: +item.worn };
}

export function kitRow(kit: Kit): Tables['kits'] {
  return { ...kit, items: JSON.stringify(kit.items) };
}
