import type { Change } from '../change';
import { compare } from '../compare';
import { withoutStrayLooks } from '../looks/saveLook';
import type { Library, Plan, Slot, Stamp } from '../model';

/** The sort is stable, so moments keep the user's order within their day. */
export function sortSlots(slots: readonly Slot[]): Slot[] {
  const key = (slot: Slot) => slot.date + (slot.kind === 'day' ? 0 : 1);
  return [...slots].sort((a, b) => compare(key(a), key(b)));
}

export function putSlot(plan: Plan, slot: Slot): Plan {
  const stays = plan.slots.some(each => each.id === slot.id && each.date === slot.date);
  const slots = stays
    ? plan.slots.map(each => (each.id === slot.id ? slot : each))
    : [...plan.slots.filter(each => each.id !== slot.id), slot];
  return { ...plan, slots: sortSlots(slots) };
}

function changeSlots(planId: string, edit: (slots: readonly Slot[]) => Slot[]) {
  return (library: Library, stamp: Stamp): Change => {
    const plan = library.plans.get(planId);
    return plan ? withoutStrayLooks(library, plan, { ...plan, slots: edit(plan.slots), updatedAt: stamp.now }) : {};
  };
}

export const deleteSlot = (planId: string, slotId: string) =>
  changeSlots(planId, slots => slots.filter(slot => slot.id !== slotId));

export const clearSlot = (planId: string, slotId: string) =>
  changeSlots(planId, slots => slots.map(slot => (slot.id === slotId ? { ...slot, lookId: null } : slot)));

export function deletePlan(planId: string) {
  return (library: Library): Change => {
    const plan = library.plans.get(planId);
    return plan ? withoutStrayLooks(library, plan, null) : {};
  };
}

/** The slots that one can change places with: all days, or the moments of its date. */
export function siblingsOf(plan: Plan, slot: Slot): Slot[] {
  return plan.slots.filter(each => each.kind === slot.kind && (slot.kind === 'day' || each.date === slot.date));
}

/** Moves a moment among its siblings. Days stay in order, so for a day it is the look that moves. */
export function moveSlot(plan: Plan, slotId: string, toIndex: number): Plan {
  const slot = plan.slots.find(each => each.id === slotId);
  if (!slot) return plan;
  const siblings = siblingsOf(plan, slot);
  if (!siblings[toIndex] || siblings[toIndex] === slot) return plan;
  const order = siblings.filter(each => each !== slot);
  order.splice(toIndex, 0, slot);
  const slots = plan.slots.map(each => {
    const arriving = order[siblings.indexOf(each)];
    if (!arriving) return each;
    return slot.kind === 'day' ? { ...each, lookId: arriving.lookId } : arriving;
  });
  return { ...plan, slots };
}
