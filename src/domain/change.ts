import type { Kit, Library, Look, Piece, Plan } from './model';

interface Entities {
  pieces: Piece;
  looks: Look;
  plans: Plan;
  kits: Kit;
}
type Kind = keyof Entities;
const KINDS = ['pieces', 'looks', 'plans', 'kits'] as const;

/** What one user action does to the library. */
export interface Change {
  put?: { [K in Kind]?: readonly Entities[K][] };
  remove?: { [K in Kind]?: readonly string[] };
}

export const EMPTY_LIBRARY: Library = { pieces: new Map(), looks: new Map(), plans: new Map(), kits: new Map() };

function patch<T extends { id: string }>(
  map: ReadonlyMap<string, T>,
  put: readonly T[] = [],
  remove: readonly string[] = [],
) {
  if (put.every(entity => map.get(entity.id) === entity) && !remove.some(id => map.has(id))) return map;
  const next = new Map(map);
  for (const id of remove) next.delete(id);
  for (const entity of put) next.set(entity.id, entity);
  return next;
}

function keep<T>(list: readonly T[], wanted: (each: T) => boolean): readonly T[] {
  return list.every(wanted) ? list : list.filter(wanted);
}

function lookWithin(look: Look, pieces: Library['pieces']): Look {
  const pieceIds = keep(look.pieceIds, id => pieces.has(id));
  return pieceIds === look.pieceIds ? look : { ...look, pieceIds };
}

function planWithin(plan: Plan, pieces: Library['pieces'], looks: Library['looks']): Plan {
  const items = keep(plan.items, item => item.pieceId === null || pieces.has(item.pieceId));
  const pins = keep(plan.pins, pin => pieces.has(pin.pieceId));
  const isLost = (lookId: string | null) => lookId !== null && !looks.has(lookId);
  const slots = plan.slots.some(slot => isLost(slot.lookId))
    ? plan.slots.map(slot => (isLost(slot.lookId) ? { ...slot, lookId: null } : slot))
    : plan.slots;
  return items === plan.items && pins === plan.pins && slots === plan.slots ? plan : { ...plan, items, pins, slots };
}

/** Applies a change and drops every reference to what no longer exists. Whatever is untouched keeps its identity. */
export function applyChange(library: Library, { put = {}, remove = {} }: Change): Library {
  const pieces = patch(library.pieces, put.pieces, remove.pieces);
  const removes = Boolean(remove.pieces?.length || remove.looks?.length);

  const changedLooks = patch(library.looks, put.looks, remove.looks);
  const looksToCheck = removes ? [...changedLooks.values()] : (put.looks ?? []);
  const looks = patch(
    changedLooks,
    looksToCheck.map(look => lookWithin(look, pieces)),
  );

  const changedPlans = patch(library.plans, put.plans, remove.plans);
  const plansToCheck = removes ? [...changedPlans.values()] : (put.plans ?? []);
  const plans = patch(
    changedPlans,
    plansToCheck.map(plan => planWithin(plan, pieces, looks)),
  );

  return { pieces, looks, plans, kits: patch(library.kits, put.kits, remove.kits) };
}

export interface FullChange {
  put: { [K in Kind]: Entities[K][] };
  remove: { [K in Kind]: string[] };
}

/** The change that turns one library into the other. */
export function changeBetween(from: Library, to: Library): FullChange {
  const changed = <T extends { id: string }>(a: ReadonlyMap<string, T>, b: ReadonlyMap<string, T>) =>
    a === b ? [] : [...b.values()].filter(entity => a.get(entity.id) !== entity);
  const gone = (kind: Kind) => (from[kind] === to[kind] ? [] : [...from[kind].keys()].filter(id => !to[kind].has(id)));
  return {
    put: {
      pieces: changed(from.pieces, to.pieces),
      looks: changed(from.looks, to.looks),
      plans: changed(from.plans, to.plans),
      kits: changed(from.kits, to.kits),
    },
    remove: { pieces: gone('pieces'), looks: gone('looks'), plans: gone('plans'), kits: gone('kits') },
  };
}

/** Whether two libraries agree on every record that a change touches. */
export function agreeOn(change: FullChange, a: Library, b: Library): boolean {
  return KINDS.every(kind =>
    [...change.put[kind].map(entity => entity.id), ...change.remove[kind]].every(
      id => a[kind].get(id) === b[kind].get(id),
    ),
  );
}
