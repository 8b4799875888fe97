import type { Library, PackItem, Plan } from '../model';
import { isListed, quantityOf } from './packItem';
import { regenerate } from './regenerate';

type Wardrobe = Pick<Library, 'pieces' | 'looks'>;

/** The weight of one, or null where nobody has said. */
export function itemGrams(wardrobe: Pick<Library, 'pieces'>, item: PackItem): number | null {
  return item.pieceId === null ? item.grams : (wardrobe.pieces.get(item.pieceId)?.grams ?? null);
}

/** Grams in the bag, the bag included. It follows the outfits as they are now, whether or not the list has caught up. */
export function bagWeight(wardrobe: Wardrobe, plan: Plan): number {
  const { items } = regenerate(plan, wardrobe, { newId: () => '', now: plan.updatedAt });
  // Of five pairs of socks, only one is worn on the way.
  const inBag = (item: PackItem) => quantityOf(item, plan) - (item.worn ? 1 : 0);
  return items
    .filter(isListed)
    .reduce((grams, item) => grams + inBag(item) * (itemGrams(wardrobe, item) ?? 0), plan.emptyBagGrams ?? 0);
}
