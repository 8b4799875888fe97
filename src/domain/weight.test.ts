import { expect, test } from 'vitest';
import { parseWeight } from './weight';

test.each([
  ['2,1', 'kg', 2100],
  ['2.1', 'kg', 2100],
  [' 2,1 KG ', 'kg', 2100],
  [',5', 'kg', 500],
  ['2,', 'kg', 2000],
  ['2,150', 'kg', 2150],
  ['900 g', 'kg', 900],
  ['22 lbs', 'kg', 9979],
  ['22', 'lb', 9979],
  ['5.3', 'oz', 150],
  ['1,400', 'g', 1400],
  ['1.400', 'g', 1400],
  ['1\u202f400', 'g', 1400],
  ['1’400', 'g', 1400],
])('%j in %s is %i g', (text, unit, grams) => {
  expect(parseWeight(text, unit)).toBe(grams);
});

test.each(['', '.', 'kg', '-2', '2,1,0', '2 1', '1e3', 'two'])('%j is no weight', text => {
  expect(parseWeight(text, 'kg')).toBeNull();
});
