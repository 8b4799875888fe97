import { expect, test } from 'vitest';
import { lineText, MAX_THINGS, parseLines } from './parseLines';

const read = text => parseLines(text).lines.map(line => [line.text, line.quantity]);

test.each([
  '3x Socks',
  '3 x Socks',
  '3X Socks',
  '3× Socks',
  '3 × Socks',
  'Socks x3',
  'Socks x 3',
  'Socks ×3',
  'Socks 3x',
  'Socks (3)',
  'Socks (x3)',
  'Socks, x3',
  'Socks: 3',
  'Socks;3',
  '- **Socks** (3)',
  'Socks - 3x',
  'Socks\t3',
  '3\tSocks',
  '- [ ] 3x\u00a0Socks',
  '2. Socks x3',
])('%j is three of Socks', line => {
  expect(read(line)).toEqual([['Socks', 3]]);
});

test.each([
  'Xbox 360',
  'Insta360 X3',
  '2XL shirt',
  '4x4 permit',
  'Photos 10 x 15',
  '1.5 l bottle',
  '100 ml bottles',
  'Tickets (2027)',
  'Box 2',
  'Bottle 1,5',
  'Taxi 10:30',
  '0x Socks',
  '🎁',
  'Note:',
  '<b>Tie</b>',
])('%j stays as typed', line => {
  expect(read(line)).toEqual([[line, null]]);
});

test.each(['- ', '-', '* ', '• ', '\uf0b7\t', '1. ', '12) ', '[x] ', '- [ ] ', '☐ ', '✔️ ', '  ◦ ', '> - '])(
  'the bullet %j is left out',
  bullet => {
    expect(read(`${bullet}Charger`)).toEqual([['Charger', null]]);
  },
);

test('a list from another app loses its headings, rules, blank lines and repeats', () => {
  const pasted =
    '\ufeff```text\n# Lisbon\n**Day one**\r\n\r\nClothes:\r\n- Socks\r\n- \r\n-----\r\n- 3x SOCKS\rCre\u0300me  solaire,\u2028crème solaire\n';
  expect(read(pasted)).toEqual([
    ['Socks', 3],
    ['Crème solaire', null],
  ]);
});

test('reads back what it writes', () => {
  expect(read([lineText('Socks', 5), lineText('2 in 1 shampoo', 2), lineText('Hat', 1)].join('\n'))).toEqual([
    ['Socks', 5],
    ['2 in 1 shampoo', 2],
    ['Hat', null],
  ]);
});

test('names the line that is too long, and refuses too many', () => {
  expect(read('👨‍👩‍👧'.repeat(80))).toHaveLength(1);
  expect(parseLines(`Hat\n${'a'.repeat(81)}`)).toEqual({ problem: 'tooLong', text: 'a'.repeat(81) });
  expect(parseLines('x '.repeat(500_000)).problem).toBe('tooLong');
  const things = Array.from({ length: MAX_THINGS + 1 }, (_, index) => `Thing ${index}`);
  expect(parseLines(things.join('\n'))).toEqual({ problem: 'tooMany' });
  expect(read(things.slice(1).join('\n'))).toHaveLength(MAX_THINGS);
});
