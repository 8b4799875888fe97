import { addDays } from '../dates';
import type { PackItem, Plan, Slot } from '../model';
import { shiftBetween } from '../plans/revisePlan';
import { sortSlots } from '../plans/slots';
import { foldText } from '../text';

const namesOf = ({ id, pieceId, preset, text }: PackItem) =>
  [id, pieceId, preset && `preset/${preset}`, text && `text/${foldText(text)}`].filter(Boolean);

function mergeItems(newer: Plan, older: Plan): PackItem[] {
  const listed = new Set(newer.items.flatMap(namesOf));
  return [...newer.items, ...older.items.filter(item => item.manual && !namesOf(item).some(name => listed.has(name)))];
}

function mergeSlots(newer: Plan, older: Plan): Slot[] {
  // A look that is worn on another day has only been moved.
  const worn = new Set(newer.slots.map(slot => slot.lookId));
  const olderLooks = new Map(older.slots.filter(slot => !worn.has(slot.lookId)).map(slot => [slot.id, slot.lookId]));
  const ids = new Set(newer.slots.map(slot => slot.id));
  const shift = shiftBetween(older, newer);
  const moments = older.slots
    .filter(slot => slot.kind === 'moment' && !ids.has(slot.id) && (slot.label ?? slot.lookId) !== null)
    .map(slot => ({ ...slot, date: addDays(slot.date, shift) }))
    .filter(({ date }) => date >= newer.startDate && date <= newer.endDate);
  const dressed = newer.slots.map(slot => ({ ...slot, lookId: slot.lookId ?? olderLooks.get(slot.id) ?? null }));
  return sortSlots([...dressed, ...moments]);
}

/** The version that was changed last, with the note, added items, moments and looks that only the other has. */
export function mergePlans(ours: Plan, theirs: Plan): Plan {
  const [newer, older] = theirs.updatedAt > ours.updatedAt ? [theirs, ours] : [ours, theirs];
  return { ...newer, note: newer.note || older.note, items: mergeItems(newer, older), slots: mergeSlots(newer, older) };
}
