import { describe, expect, test } from 'vitest';
import { aLibrary, aLook, aPiece, aPlan, stamp } from '../../../test/data/build';
import { applyChange } from '../change';
import { lookHints } from './hints';
import { lookPieces } from './lookPieces';
import { saveLook } from './saveLook';

const [shirt, blouse, jeans, sandals, sweater, jacket] = [
  'shirt',
  'blouse',
  'jeans',
  'sandals',
  'sweater',
  'jacket',
].map(type => aPiece(type));

describe('a look worn on Monday, Wednesday and a past trip', () => {
  const look = aLook([shirt, jeans]);
  const [plan, past] = [aPlan({}, [look, null, look]), aPlan({}, [look])];
  const library = aLibrary({ pieces: [shirt, blouse, jeans], looks: [look], plans: [plan, past] });
  const swap = { name: null, pieceIds: [blouse.id, jeans.id], sourceId: look.id };
  const save = (form, everywhere, on = library) =>
    applyChange(on, saveLook(plan.id, plan.slots[2].id, form, everywhere)(on, stamp));
  const tops = after =>
    [plan, past].flatMap(({ id }) =>
      after.plans.get(id).slots.flatMap(slot => lookPieces(after, slot.lookId)[0]?.name ?? []),
    );

  test('changes for one day only', () => expect(tops(save(swap))).toEqual(['shirt', 'blouse', 'shirt']));
  test('or everywhere, when asked', () => expect(tops(save(swap, true))).toEqual(['blouse', 'blouse', 'blouse']));
  test('is not copied when saved unchanged', () =>
    expect(save({ ...swap, pieceIds: [jeans.id, shirt.id] }).looks.size).toBe(1));
  test('cannot be saved empty', () => expect(save({ ...swap, pieceIds: [] })).toEqual(library));
  test('leaves no unnamed copy behind when the day goes back to it', () => {
    expect(save({ ...swap, pieceIds: look.pieceIds }, false, save(swap)).looks.size).toBe(1);
  });
});

describe('hints', () => {
  const plan = aPlan();
  const hints = (pieces, weather, slot = {}) =>
    lookHints(pieces, plan, { ...plan.slots[0], ...slot }, { high: null, low: null, rainChance: null, ...weather }).map(
      hint => hint.kind,
    );

  test('a layer is suggested below 12 °C, unless the look has one', () => {
    expect([12, 11.9, null].map(high => hints([shirt], { high }))).toEqual([[], ['layer'], []]);
    expect(hints([shirt, jacket], { high: 8 })).toEqual([]);
  });
  test('from 18:00 the low counts', () => {
    expect(['17:59', '18:00'].map(time => hints([shirt], { high: 22, low: 6 }, { time }))).toEqual([[], ['layer']]);
  });
  test('an umbrella from 60 %, and a word on unfit shoes', () => {
    expect([59, 60].map(rainChance => hints([sandals], { rainChance }))).toEqual([[], ['rainShoes', 'umbrella']]);
  });
  test('heat and dress code', () => {
    expect(hints([sweater], { high: 30 })).toEqual(['tooWarm']);
    expect(['smart', 'formal'].map(dressCode => hints([shirt, jeans], {}, { dressCode }))).toEqual([
      [],
      ['underdressed'],
    ]);
  });
});
