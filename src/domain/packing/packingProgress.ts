import type { Library, Plan } from '../model';
import { isListed } from './packItem';
import { pieceUses } from './pieceUses';

export interface PackingProgress {
  packed: number;
  total: number;
  /** What Regenerate would add to the list and take off it. */
  added: number;
  removed: number;
  /** Never true of an empty list, or of one that lags behind the outfits. */
  complete: boolean;
}

export function packingProgress(wardrobe: Pick<Library, 'pieces' | 'looks'>, plan: Plan): PackingProgress {
  const missing = pieceUses(wardrobe, plan);
  const listed = plan.items.filter(isListed);
  let removed = 0;
  for (const { pieceId, manual } of listed) if (pieceId !== null && !missing.delete(pieceId) && !manual) removed++;

  const packed = listed.filter(item => item.packed).length;
  const added = plan.listBuilt ? missing.size : 0;
  const total = listed.length + missing.size - added;
  return { packed, total, added, removed, complete: total > 0 && packed === total && added + removed === 0 };
}
