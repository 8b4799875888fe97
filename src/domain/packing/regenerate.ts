import type { Library, PackItem, Plan, Stamp } from '../model';
import { newItem } from './packItem';
import { pieceUses } from './pieceUses';

/** A piece that no look needs any more leaves the list, but what the user said about it is kept for its return. */
function retired(item: PackItem): PackItem[] {
  if (item.packed) return [withState(item, 'unpack')];
  return item.quantity !== null || item.worn ? [withState(item, 'dropped')] : [];
}

const withState = (item: PackItem, state: PackItem['state']) => (item.state === state ? item : { ...item, state });

/** Brings the list in line with the outfits. Ticks, numbers and the user's own items stay; so does a plan that needs nothing. */
export function regenerate(plan: Plan, library: Pick<Library, 'looks'>, stamp: Stamp): Plan {
  const missing = pieceUses(library, plan);
  const listBuilt = plan.listBuilt || missing.size > 0;
  const kept = plan.items.flatMap(item => {
    if (item.pieceId === null) return item;
    return missing.delete(item.pieceId) || item.manual ? withState(item, 'listed') : retired(item);
  });
  const items = [...kept, ...[...missing.keys()].map(pieceId => newItem({ pieceId, manual: false }, stamp))];
  const isSame = items.length === plan.items.length && items.every((item, index) => item === plan.items[index]);
  return isSame && listBuilt === plan.listBuilt ? plan : { ...plan, items, listBuilt };
}
