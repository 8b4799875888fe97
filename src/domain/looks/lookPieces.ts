import type { Library, Piece, Plan } from '../model';

type Wardrobe = Pick<Library, 'pieces' | 'looks'>;

export function piecesById(pieces: Library['pieces'], ids: readonly string[]): Piece[] {
  return ids.flatMap(id => pieces.get(id) ?? []);
}

/** Empty for a slot with no look, and for a look whose pieces were all deleted. */
export function lookPieces({ pieces, looks }: Wardrobe, lookId: string | null): Piece[] {
  return piecesById(pieces, (lookId !== null && looks.get(lookId)?.pieceIds) || []);
}

/** Each piece worn in a plan, once, in the order it is first worn. */
export function planPieces(wardrobe: Wardrobe, plan: Pick<Plan, 'slots'>): Piece[] {
  return [...new Set(plan.slots.flatMap(slot => lookPieces(wardrobe, slot.lookId)))];
}
