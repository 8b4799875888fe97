import { bagWeight } from '../packing/bagWeight';
import { type Looks, withLooks } from './acceptLooks';
import type { Trip } from './Trip';

/** What the bag would weigh once these looks were accepted. */
export function weighLooks({ wardrobe, plan: before }: Trip, proposed: Looks): number {
  let count = 0;
  const { plan, looks } = withLooks(wardrobe, before, proposed, {
    newId: () => `proposed-${count++}`,
    now: before.updatedAt,
  });
  const worn = before.slots.flatMap(slot => wardrobe.looks.get(slot.lookId ?? '') ?? []);
  return bagWeight({ pieces: wardrobe.pieces, looks: new Map([...worn, ...looks].map(look => [look.id, look])) }, plan);
}
