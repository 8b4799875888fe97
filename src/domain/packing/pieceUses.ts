import type { Library, Plan } from '../model';

export interface PieceUse {
  /** Distinct looks of this plan that hold the piece. */
  looks: number;
  /** Slots in which it is worn. */
  wears: number;
}

/** What the outfits need, by piece id, in the order first worn. */
export function pieceUses(wardrobe: Pick<Library, 'looks'>, plan: Pick<Plan, 'slots'>): Map<string, PieceUse> {
  const uses = new Map<string, PieceUse>();
  const seen = new Set<string>();
  for (const { lookId } of plan.slots) {
    if (lookId === null) continue;
    for (const pieceId of wardrobe.looks.get(lookId)?.pieceIds ?? []) {
      const { looks = 0, wears = 0 } = uses.get(pieceId) ?? {};
      uses.set(pieceId, { looks: seen.has(lookId) ? looks : looks + 1, wears: wears + 1 });
    }
    seen.add(lookId);
  }
  return uses;
}
