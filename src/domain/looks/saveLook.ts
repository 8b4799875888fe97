import type { Change } from '../change';
import type { Library, Look, Plan, Stamp } from '../model';

/** In how many slots each look is worn. */
export function timesPlanned(plans: Iterable<Plan>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const plan of plans) {
    for (const { lookId } of plan.slots) if (lookId !== null) counts.set(lookId, (counts.get(lookId) ?? 0) + 1);
  }
  return counts;
}

export const slotsWearing = (plans: Iterable<Plan>, lookId: string): number => timesPlanned(plans).get(lookId) ?? 0;

/** A plan's new state, or its removal, together with the unnamed looks that nothing wears any more. Named looks stay saved. */
export function withoutStrayLooks(library: Library, before: Plan, after: Plan | null, looks: Look[] = []): Change {
  const loose = new Set(before.slots.map(slot => slot.lookId));
  for (const plan of library.plans.values()) {
    for (const slot of (plan.id === before.id ? after : plan)?.slots ?? []) loose.delete(slot.lookId);
  }
  const strays = [...loose].filter((id): id is string => id !== null && library.looks.get(id)?.name === null);
  return after
    ? { put: { plans: [after], looks }, remove: { looks: strays } }
    : { remove: { plans: [before.id], looks: strays } };
}

export interface LookForm {
  name: string | null;
  pieceIds: readonly string[];
  /** The saved look that the form began from. */
  sourceId: string | null;
}

export function isSameLook(look: Look, form: LookForm): boolean {
  return (
    look.name === form.name &&
    look.pieceIds.length === form.pieceIds.length &&
    look.pieceIds.every(id => form.pieceIds.includes(id))
  );
}

/** Dresses a slot. A look that is worn elsewhere too is copied, unless it is to change everywhere. */
export function saveLook(planId: string, slotId: string, form: LookForm, everywhere = false) {
  return (library: Library, stamp: Stamp): Change => {
    const plan = library.plans.get(planId);
    const slot = plan?.slots.find(each => each.id === slotId);
    if (!plan || !slot || form.pieceIds.length === 0) return {};

    const source = form.sourceId === null ? undefined : library.looks.get(form.sourceId);
    const isOwn = source?.id === slot.lookId && slotsWearing(library.plans.values(), source.id) === 1;
    const content = { name: form.name, pieceIds: form.pieceIds };
    let look: Look = { ...content, id: stamp.newId(), isSample: plan.isSample, createdAt: stamp.now };
    if (source && isSameLook(source, form)) look = source;
    else if (source && (isOwn || everywhere)) look = { ...source, ...content };

    const slots = plan.slots.map(each => (each === slot ? { ...slot, lookId: look.id } : each));
    return withoutStrayLooks(library, plan, { ...plan, slots, updatedAt: stamp.now }, [look]);
  };
}
