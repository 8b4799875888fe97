import { expect, test } from 'vitest';
import { aPiece, stamp } from '../../../test/data/build';
import { basicPieces, countBasics, toggleBasic } from './basics';
import { addsToWardrobe, guessedPiece, savePiece } from './editPieces';
import { GARMENTS } from './garments';
import { createNamer } from './namer';
import { BLANK_FORM, followsType, formOf, restyle, withPhoto } from './pieceForm';
import { shownFrame } from './shownFrame';

const english = (type, colour) => `${colour ?? 'plain'} ${type}`;
const french = (type, colour) => `${type} ${colour ?? 'uni'}`;
const namer = (others = []) => createNamer(others, english, [english, french]);
const photo = { name: 'a', fingerprint: 'f', aspect: 0.75, cutout: null };

test('traits follow the type until they are edited, each on its own', () => {
  const coat = restyle(BLANK_FORM, { type: 'coat' }, namer());
  expect(coat).toMatchObject({ ...GARMENTS.coat, isLayer: true, name: 'plain coat' });
  expect(followsType(coat)).toBe(true);

  const blazer = restyle({ ...coat, grams: 1234, isLayer: false }, { type: 'blazer' }, namer());
  expect(blazer).toMatchObject({ ...GARMENTS.blazer, grams: 1234, isLayer: false });
  expect(followsType(blazer)).toBe(false);
});

test('a name that the app gave follows type and colour, in whichever language it was given', () => {
  const renamed = name => restyle(aPiece('shirt', { name, colour: 'red' }), { colour: 'pink' }, namer()).name;
  expect(['red shirt', 'shirt red', 'red shirt 12', ' '].map(renamed)).toEqual(Array(4).fill('pink shirt'));
  expect(renamed('Grandpa’s shirt')).toBe('Grandpa’s shirt');
});

test('pieces that look alike are numbered, and samples take no number', () => {
  const names = namer([aPiece('hat', { name: 'red hat 2' }), aPiece('hat', { name: 'red hat', isSample: true })]);
  expect([1, 2, 3].map(() => names.name('hat', 'red'))).toEqual(['red hat', 'red hat 3', 'red hat 4']);
});

test('a guess never overrules what the owner chose or typed', () => {
  const form = { ...restyle(BLANK_FORM, { type: 'blouse' }, namer()), name: 'Silk' };
  const guess = { type: 'dress', colour: 'green', confidence: 0.9 };
  expect(withPhoto(form, photo, guess, { type: 'blouse' }, namer())).toMatchObject({
    name: 'Silk',
    type: 'blouse',
    colour: 'green',
    photo,
  });
  expect(withPhoto(BLANK_FORM, photo, guess, {}, namer())).toMatchObject({ name: 'green dress', category: 'dress' });
});

test('with no guess a photo still becomes a piece, and the most doubtful one', () => {
  expect(guessedPiece(photo, null, namer(), stamp)).toMatchObject({
    category: 'other',
    colour: null,
    confidence: 0,
    photo,
  });
});

test('saving tidies the name and settles the guess', () => {
  const piece = aPiece('jeans', { confidence: 0.4 });
  const { put } = savePiece(piece, { ...formOf(piece), name: ' Jean de\u0301lave\u0301 ' }, stamp);
  expect(put.pieces).toEqual([{ ...piece, name: 'Jean délavé', confidence: null }]);
});

test('a sample stays one until it gets a photo', () => {
  const sample = aPiece('jeans', { isSample: true });
  const outcome = form => [addsToWardrobe(sample, form), savePiece(sample, form, stamp).put.pieces[0].isSample];
  expect(outcome({ ...formOf(sample), name: 'Mine' })).toEqual([false, true]);
  expect(outcome({ ...formOf(sample), photo })).toEqual([true, false]);
});

test('basics are one drawn piece for each ticked colour', () => {
  const ticks = [
    ['jeans', 'blue'],
    ['tshirt', 'white'],
    ['tshirt', 'black'],
    ['hat', 'red'],
    ['hat', 'red'],
  ];
  const basics = ticks.reduce((before, [type, colour]) => toggleBasic(before, type, colour), {});
  expect(countBasics(basics)).toBe(3);
  expect(basicPieces(basics, namer(), stamp).map(piece => piece.name)).toEqual([
    'white tshirt',
    'black tshirt',
    'blue jeans',
  ]);
});

test('the square slides along the long edge', () => {
  expect(shownFrame({ aspect: 0.5 })).toEqual({ x: 0, y: 0.25, width: 1, height: 0.5 });
  expect(shownFrame({ aspect: 2, crop: 1 })).toEqual({ x: 0.5, y: 0, width: 0.5, height: 1 });
  expect(shownFrame({ aspect: 2, crop: 'whole' })).toEqual({ x: 0, y: 0, width: 1, height: 1 });
});
