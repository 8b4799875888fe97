import type { Plan } from '../model';
import { quantityOf } from './packItem';

/** A tick was given for a number. Where a longer trip or a wash less now asks for more, the item is open again. */
export function untickShort(before: Plan, after: Plan): Plan {
  const packed = new Map(before.items.filter(item => item.packed).map(item => [item.id, quantityOf(item, before)]));
  const short = after.items.filter(item => item.packed && quantityOf(item, after) > (packed.get(item.id) ?? Infinity));
  if (short.length === 0) return after;
  return { ...after, items: after.items.map(item => (short.includes(item) ? { ...item, packed: false } : item)) };
}
