import { applyChange, type Change, changeBetween } from '../change';
import { saveLook } from '../looks/saveLook';
import type { Library, Piece, Slot, Stamp } from '../model';
import { alternativesFor } from './alternativesFor';
import { packedIds, type Trip, wearing } from './Trip';

export interface Swap {
  slot: Slot;
  /** Stays at home. */
  out: Piece;
  /** Is packed anyway. */
  in: Piece;
}

/** A swap may cost a look a little of its polish, but no more. */
const TOLERABLE_LOSS = 1000;

/** Swaps that each leave at home a piece worn only once, the heaviest first. They can be made singly or all together. */
export function lighterSwaps(original: Trip): Swap[] {
  const wornOnTheWay = new Set(original.plan.items.filter(item => item.worn).map(item => item.pieceId));
  const wearersOf = (trip: Trip, piece: Piece) => trip.outings.filter(outing => outing.pieces.includes(piece));
  const packed = packedIds(original);
  const choices = original.choices.filter(piece => packed.has(piece.id));
  const start = { ...original, choices };

  function substitutes(trip: Trip, out: Piece) {
    const [outing, ...more] = wearersOf(trip, out);
    if (!outing || more.length > 0) return [];
    return alternativesFor(trip, outing, out).filter(
      each => each.packed && each.bend === null && each.loss <= TOLERABLE_LOSS,
    );
  }

  const swaps: Swap[] = [];
  let trip: Trip = start;
  const removable = [...new Set(start.outings.flatMap(outing => outing.pieces))].filter(
    piece => piece.grams > 0 && !start.spares.has(piece.id) && !wornOnTheWay.has(piece.id),
  );
  for (const out of removable.sort((a, b) => b.grams - a.grams)) {
    const alone = substitutes(start, out).map(each => each.piece);
    const best = alone.length > 0 ? substitutes(trip, out).find(each => alone.includes(each.piece)) : undefined;
    if (!best) continue;
    const { slot } = wearersOf(trip, out)[0]!;
    swaps.push({ slot, out, in: best.piece });
    trip = wearing(trip, new Map([[slot.id, best.pieces]]));
  }
  return swaps;
}

/** Makes swaps in one change. A look that is worn elsewhere too changes only here. */
export function makeSwaps(planId: string, swaps: readonly Swap[]) {
  return (before: Library, stamp: Stamp): Change => {
    const after = swaps.reduce((library, swap) => {
      const slot = library.plans.get(planId)?.slots.find(each => each.id === swap.slot.id);
      const look = library.looks.get(slot?.lookId ?? '');
      if (!look?.pieceIds.includes(swap.out.id)) return library;
      const pieceIds = [...new Set(look.pieceIds.map(id => (id === swap.out.id ? swap.in.id : id)))];
      return applyChange(
        library,
        saveLook(planId, swap.slot.id, { name: look.name, pieceIds, sourceId: look.id })(library, stamp),
      );
    }, before);
    return changeBetween(before, after);
  };
}
