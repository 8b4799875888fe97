import type { IsoDate } from '../dates';
import type { KitItem, Library, PackItem, Plan, Stamp } from '../model';
import { foldText } from '../text';
import { isListed, newItem } from './packItem';
import { pieceUses } from './pieceUses';
import { type PresetNames, thingFinder, thingName } from './things';
import { untickShort } from './untickShort';

/** For `editPlan`. */
export type ListEdit = (plan: Plan, library: Pick<Library, 'pieces' | 'looks'>, stamp: Stamp) => Plan;

function withItems(plan: Plan, edit: (item: PackItem) => PackItem | []): Plan {
  const items = plan.items.flatMap(edit);
  const isSame = items.length === plan.items.length && items.every((item, index) => item === plan.items[index]);
  return isSame ? plan : { ...plan, items };
}

export const extrasOf = (plan: Pick<Plan, 'items'>): PackItem[] => plan.items.filter(item => item.pieceId === null);

export const changeItem =
  (id: string, changed: Partial<PackItem>): ListEdit =>
  plan =>
    withItems(plan, item => (item.id === id ? { ...item, ...changed } : item));

export const toggleItem =
  (id: string): ListEdit =>
  plan =>
    withItems(plan, item => (item.id === id ? { ...item, packed: !item.packed } : item));

/** A piece that a look needs stays, as that look's. */
export const removeItem =
  (id: string): ListEdit =>
  (plan, library) =>
    withItems(plan, item => {
      if (item.id !== id) return item;
      return item.pieceId !== null && pieceUses(library, plan).has(item.pieceId) ? { ...item, manual: false } : [];
    });

export const takeOut = (id: string): ListEdit => changeItem(id, { state: 'dropped', packed: false });
export const keepAsSpare = (id: string): ListEdit => changeItem(id, { state: 'listed', manual: true });

/** What was never taken out has travelled, so it joins the list and comes home too. */
export const untickAll: ListEdit = plan =>
  withItems(plan, item => {
    if (item.state === 'unpack') return { ...item, state: 'listed', manual: true, packed: false };
    return item.packed ? { ...item, packed: false } : item;
  });

/** Nothing is listed twice: a thing that is there already only takes the number that comes with it. */
export const addThings =
  (things: readonly KitItem[], names: PresetNames): ListEdit =>
  (plan, { pieces }, stamp) => {
    const findExtra = thingFinder(extrasOf(plan), names);
    const listedPieces = new Map(
      plan.items.filter(isListed).map(item => [foldText(pieces.get(item.pieceId ?? '')?.name ?? ''), item]),
    );
    const numbers = new Map<PackItem, number>();
    const added: PackItem[] = [];
    for (const thing of things) {
      const there = findExtra(thing) ?? listedPieces.get(foldText(thingName(thing, names)));
      if (!there) added.push(newItem(thing, stamp));
      else if (thing.quantity !== null && thing.quantity !== there.quantity) numbers.set(there, thing.quantity);
    }
    const counted = withItems(plan, item =>
      numbers.has(item) ? { ...item, quantity: numbers.get(item) ?? null } : item,
    );
    return untickShort(plan, added.length > 0 ? { ...plan, items: [...counted.items, ...added] } : counted);
  };

function changePieces(plan: Plan, pieceIds: readonly string[], changed: Partial<PackItem>, stamp: Stamp): Plan {
  const missing = new Set<string | null>(pieceIds);
  const items = plan.items.map(item => (missing.delete(item.pieceId) ? { ...item, ...changed } : item));
  const added = [...missing].map(pieceId => newItem({ pieceId, manual: false, state: 'dropped', ...changed }, stamp));
  return { ...plan, items: [...items, ...added] };
}

export const addSpares =
  (pieceIds: readonly string[]): ListEdit =>
  (plan, _, stamp) =>
    changePieces(plan, pieceIds, { manual: true, state: 'listed' }, stamp);

/** Also for a piece that the list has yet to catch up with. */
export const setWorn =
  (pieceIds: readonly string[], worn: boolean): ListEdit =>
  (plan, _, stamp) =>
    changePieces(plan, pieceIds, { worn }, stamp);

export const toggleWashDay =
  (date: IsoDate): ListEdit =>
  plan =>
    untickShort(plan, {
      ...plan,
      washDates: plan.washDates.includes(date)
        ? plan.washDates.filter(each => each !== date)
        : [...plan.washDates, date].sort(),
    });

/** An offer that was answered, either way, is not made again. */
export function closeOffer(plan: Plan, key: string): Plan {
  return plan.declined.includes(key) ? plan : { ...plan, declined: [...plan.declined, key] };
}
