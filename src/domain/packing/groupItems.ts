import type { Library, PackItem, Plan } from '../model';
import { CATEGORIES, type Category } from '../wardrobe/garments';
import { isListed } from './packItem';

export interface Group {
  key: Category | 'extras';
  items: PackItem[];
}

/** The list by category, extras last, each in the order it was added: a tick moves nothing. */
export function groupItems(pieces: Library['pieces'], plan: Pick<Plan, 'items'>): Group[] {
  const groups = new Map<Group['key'], PackItem[]>([...CATEGORIES, 'extras' as const].map(key => [key, []]));
  for (const item of plan.items.filter(isListed))
    groups.get(pieces.get(item.pieceId ?? '')?.category ?? 'extras')?.push(item);
  return [...groups].filter(([, items]) => items.length > 0).map(([key, items]) => ({ key, items }));
}
