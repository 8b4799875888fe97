import { expect, test } from 'vitest';
import { aLibrary, aLook, aPiece, aPlan, stamp } from '../../../test/data/build';
import { applyChange } from '../change';
import { newItem } from '../packing/packItem';
import { newSlot } from '../plans/createPlan';
import { newerInBackup, restoreChange } from './restoreChange';

const LATER = '2027-01-07T12:00:00.000Z';
const merge = (device, backup) => applyChange(device, restoreChange(device, backup, 'merge'));
const typed = (text, fields) => newItem({ text, ...fields }, stamp);

test('merging twice adds nothing more, though the first merge put the last sample to use', () => {
  const sample = aPiece('hat', { isSample: true });
  const look = aLook([sample], { name: 'Mine' });
  const backup = aLibrary({ pieces: [sample], looks: [look], plans: [aPlan({ isSample: true })] });

  const once = merge(aLibrary({ pieces: [sample] }), backup);
  expect([...once.looks.values()]).toEqual([look]);
  expect(merge(once, backup)).toEqual(once);
});

test('a plan changed on two devices keeps what was added on either, whichever is merged into which', () => {
  const dress = aPiece('dress');
  const look = aLook([dress]);
  const passport = typed('Passport');
  const plan = aPlan({ items: [passport] });
  const dinner = { ...newSlot('moment', '2027-06-10', stamp), label: 'Dinner' };
  const [first, second, third] = plan.slots;
  const added = {
    ...plan,
    note: 'Key under the mat',
    items: [passport, typed('Insulin'), typed('charger')],
    slots: [first, dinner, { ...second, lookId: look.id }, third],
  };
  const ticked = { ...plan, updatedAt: LATER, items: [{ ...passport, packed: true }, typed('Charger')] };
  const a = aLibrary({ pieces: [dress], looks: [look], plans: [added] });
  const b = aLibrary({ plans: [ticked] });
  expect([newerInBackup(a, b), newerInBackup(b, a)]).toEqual([[ticked], []]);

  for (const [device, backup] of [
    [a, b],
    [b, a],
  ]) {
    const merged = merge(device, backup);
    expect(merged.plans.get(plan.id)).toEqual({ ...added, updatedAt: LATER, items: [...ticked.items, added.items[1]] });
    expect(merge(merged, backup)).toEqual(merged);
  }
});

test('a moment follows its plan to new dates, and a look that was moved is not worn twice', () => {
  const dress = aPiece('dress');
  const look = aLook([dress]);
  const plan = aPlan({}, [look]);
  const dinner = { ...newSlot('moment', '2027-06-12', stamp), label: 'Dinner' };
  const moved = {
    ...plan,
    startDate: '2027-07-10',
    endDate: '2027-07-12',
    updatedAt: LATER,
    slots: plan.slots.map((slot, day) => ({ ...slot, date: `2027-07-1${day}`, lookId: day === 1 ? look.id : null })),
  };
  const holding = version => aLibrary({ pieces: [dress], looks: [look], plans: [version] });
  const merged = merge(holding({ ...plan, slots: [...plan.slots, dinner] }), holding(moved));
  expect(merged.plans.get(plan.id).slots).toEqual([...moved.slots, { ...dinner, date: '2027-07-12' }]);
});

test('a device with samples takes a backup’s sample trip only if the user has added to it', () => {
  const device = aLibrary({ plans: [aPlan({ isSample: true })] });
  const mine = aPiece('shirt');
  const look = aLook([mine]);
  const arrives = (fields, looks) => {
    const trip = aPlan({ isSample: true, ...fields }, looks);
    return merge(device, aLibrary({ pieces: [mine], looks: [look], plans: [trip] })).plans.has(trip.id);
  };
  expect(arrives({ updatedAt: LATER })).toBe(false);
  expect([arrives({ items: [typed('Rings')] }), arrives({ note: 'Hi' }), arrives({}, [look])]).toEqual([
    true,
    true,
    true,
  ]);
});
