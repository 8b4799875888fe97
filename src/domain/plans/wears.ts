import type { IsoDate } from '../dates';
import { lookPieces } from '../looks/lookPieces';
import type { Library, Piece, Plan, Slot } from '../model';
import { UNLIMITED_WEARS } from '../wardrobe/garments';

/** How many washes lie before a date. Wears are counted within one such period. */
export function washPeriod(plan: Pick<Plan, 'washDates'>, date: IsoDate): number {
  return plan.washDates.filter(washDate => washDate < date).length;
}

export interface Overworn {
  piece: Piece;
  /** The first slot in which it is worn once too often. */
  slot: Slot;
}

export function overwornPieces(wardrobe: Pick<Library, 'pieces' | 'looks'>, plan: Plan): Overworn[] {
  const wears = new Map<string, number>();
  const found = new Map<string, Overworn>();
  for (const slot of plan.slots) {
    for (const piece of lookPieces(wardrobe, slot.lookId)) {
      const key = `${washPeriod(plan, slot.date)}/${piece.id}`;
      const count = (wears.get(key) ?? 0) + 1;
      wears.set(key, count);
      if (piece.wears < UNLIMITED_WEARS && count > piece.wears && !found.has(piece.id))
        found.set(piece.id, { piece, slot });
    }
  }
  return [...found.values()];
}
