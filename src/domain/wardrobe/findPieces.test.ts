import { expect, test } from 'vitest';
import { aPiece } from '../../../test/data/build';
import { filterPieces, NO_FILTER, sortPieces, unreviewedPieces } from './findPieces';

const pieces = [
  aPiece('scarf', { name: 'Écharpe cœur', colour: 'red' }),
  aPiece('tshirt', { name: 'Weißes T-Shirt 10', colour: 'white', confidence: 0.9 }),
  aPiece('tshirt', { name: 'Weißes T-Shirt 9', colour: 'white', confidence: 0.2 }),
  aPiece('dress', { name: 'Robe d’été (50%)' }),
].map((piece, index) => ({ ...piece, id: String(index), createdAt: `2027-01-0${index + 1}` }));

const ids = list => list.map(piece => piece.id).join('');
const found = filter =>
  ids(filterPieces(pieces, { ...NO_FILTER, ...filter }, piece => `${piece.colour} ${piece.type}`));

test.each([
  ['ECHARPE', '0'],
  ['e\u0301charpe', '0'],
  ['coeur', '0'],
  ['weisses', '12'],
  [' 9  tshirt ', '2'],
  ["d'ete", '3'],
  ['(50%', '3'],
  ['red scarf', '0'],
  ['.*', ''],
  ['', '0123'],
])('searching for "%s"', (query, expected) => {
  expect(found({ query })).toBe(expected);
});

test('category, colour and words narrow together', () => {
  expect(found({ category: 'top', colour: 'white', query: '10' })).toBe('1');
  expect(found({ category: 'top', colour: 'red' })).toBe('');
});

test.each([
  ['newest', '3210'],
  ['name', '0321'],
  ['type', '2130'],
  ['colour', '2103'],
  ['unworn', '1023'],
])('sorting by %s', (order, expected) => {
  const lastWorn = new Map([
    ['2', '2026-05-01'],
    ['3', '2026-12-24'],
  ]);
  expect(ids(sortPieces(pieces, order, lastWorn))).toBe(expected);
});

test('the review holds only unseen guesses, doubtful ones first', () => {
  expect(ids(unreviewedPieces(pieces))).toBe('21');
});

test('samples come after the user’s own pieces, however new they are', () => {
  expect(ids(sortPieces([aPiece('hat', { id: 's', isSample: true }), ...pieces], 'newest'))).toBe('3210s');
});
