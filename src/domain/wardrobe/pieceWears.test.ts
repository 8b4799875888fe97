import { expect, test } from 'vitest';
import { aLibrary, aLook, aPiece, aPlan } from '../../../test/data/build';
import { countLooksUsing, lastWornDates, plannedWears } from './pieceWears';

const [jeans, shirt, hat] = [aPiece('jeans'), aPiece('shirt'), aPiece('hat')];
const [casual, smart, unassigned] = [aLook([jeans]), aLook([jeans, shirt]), aLook([jeans], { name: 'Spare' })];
const june = aPlan({}, [smart, casual, casual]);
const july = aPlan({ startDate: '2027-07-01', endDate: '2027-07-01', items: [{ pieceId: hat.id, manual: true }] });
const sample = aPlan({ startDate: '2027-05-01', endDate: '2027-05-01', isSample: true }, [smart]);
const library = aLibrary({
  pieces: [jeans, shirt, hat],
  looks: [casual, smart, unassigned],
  plans: [july, june, sample],
});

test('a look counts once however often it is worn, and also when no plan uses it', () => {
  expect(
    [[jeans], [shirt], [hat], [jeans, shirt]].map(some =>
      countLooksUsing(
        library.looks,
        some.map(piece => piece.id),
      ),
    ),
  ).toEqual([3, 1, 0, 3]);
});

test('days before today were worn, and the rest are planned', () => {
  expect(lastWornDates(library, '2027-06-12')).toEqual(
    new Map([
      [jeans.id, '2027-06-11'],
      [shirt.id, '2027-06-10'],
    ]),
  );
  expect(plannedWears(library, jeans.id, '2027-06-11')).toEqual([{ plan: june, dates: ['2027-06-11', '2027-06-12'] }]);
  expect(plannedWears(library, shirt.id, '2027-06-11')).toEqual([]);
});

test('nobody wore the sample trip, and a spare is planned without a day', () => {
  expect(lastWornDates(library, '2027-06-01').size).toBe(0);
  expect(plannedWears(library, hat.id, '2027-06-01')).toEqual([{ plan: july, dates: [] }]);
});
