import { expect, test } from 'vitest';
import { LANGUAGES } from '../../domain/settings';
import { MAX_LENGTH } from '../../domain/text';
import { COLOURS, GARMENT_TYPES } from '../../domain/wardrobe/garments';
import { garmentText } from './garments';

test.each([
  ['tshirt', 'navy', 'Navy T-shirt', 'Dunkelblaues T-Shirt', 'T-shirt bleu marine', 'T-shirt blu'],
  ['shirt', 'white', 'White shirt', 'Weißes Hemd', 'Chemise blanche', 'Camicia bianca'],
  ['skirt', 'grey', 'Grey skirt', 'Grauer Rock', 'Jupe grise', 'Gonna grigia'],
  ['loafers', 'grey', 'Grey loafers', 'Graue Loafer', 'Mocassins gris', 'Mocassini grigi'],
  ['sneakers', 'white', 'White sneakers', 'Weiße Sneaker', 'Baskets blanches', 'Sneakers bianche'],
  ['boots', 'brown', 'Brown boots', 'Braune Stiefel', 'Bottes marron', 'Stivali marroni'],
  ['dress', 'purple', 'Purple dress', 'Lila Kleid', 'Robe violette', 'Vestito viola'],
  ['scarf', null, 'Scarf', 'Schal', 'Écharpe', 'Sciarpa'],
])('the colour agrees with the garment: %s, %s', (type, colour, ...names) => {
  expect(LANGUAGES.map(language => garmentText[language].name(type, colour))).toEqual(names);
});

test.each(LANGUAGES)('every name in %s is its own and fits the name field', language => {
  const names = GARMENT_TYPES.flatMap(type => COLOURS.map(colour => garmentText[language].name(type, colour)));
  expect(new Set(names).size).toBe(names.length);
  expect(names.filter(name => name.length > MAX_LENGTH.pieceName)).toEqual([]);
});
