import type { Library, PackItem, Plan } from '../model';
import { isListed, quantityOf } from './packItem';
import { regenerate } from './regenerate';

type Wardrobe = Pick<Library, 'pieces' | 'looks'>;

/** The weight of one, or null where nobody has said. */
export function itemGrams(wardrobe: Pick<Library, 'pieces'>, item: PackItem): number | null {
  return item.pieceId === null ? item.grams : (wardrobe.pieces.get(item.pieceId)?.grams ?? null);
}

/** What travels according to the outfits as they are now, whether or not the list has caught up. */
export function bagItems(wardrobe: Wardrobe, plan: Plan): PackItem[] {
  return regenerate(plan, wardrobe, { newId: () => '', now: plan.updatedAt }).items.filter(isListed);
}

/** Grams in the bag, the bag included. */
export function bagWeight(wardrobe: Wardrobe, plan: Plan): number {
  // Of five pairs of socks, only one is worn on the way.
  const inBag = (item: PackItem) => quantityOf(item, plan) - (item.worn ? 1 : 0);
  return bagItems(wardrobe, plan).reduce(
    (grams, item) => grams + inBag(item) * (itemGrams(wardrobe, item) ?? 0),
    plan.emptyBagGrams ?? 0,
  );
}
