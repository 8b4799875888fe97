import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { device } from '../../test/data/deviceLocale';
import { cutText, textProblem } from '../domain/text';
import { applyLocale, currentFormat, currentText } from './locale';
import { commonText } from './texts/common';

function on(languages, country, settings = {}) {
  Object.assign(device, { languages, country, hour12: undefined });
  applyLocale({ language: 'system', unit: 'C', weightUnit: 'kg', ...settings });
  return currentFormat();
}

beforeAll(() => vi.setSystemTime('2027-01-06T12:00:00Z'));
afterAll(() => vi.useRealTimers());

test.each([
  ['en', 'GB', '12–15 May'],
  ['en', 'US', 'May 12–15'],
  ['de', 'DE', '12.–15. Mai'],
  ['fr', 'FR', '12–15 mai'],
  ['it', 'IT', '12–15 maggio'],
])('a range in %s-%s', (language, country, range) =>
  expect(on([language], country).range('2027-05-12', '2027-05-15')).toBe(range),
);

test('a range names the year when it leaves this one', () => {
  expect(on(['en'], 'GB').range('2027-12-30', '2028-01-02')).toBe('30 December 2027 – 2 January 2028');
  expect(on(['en'], 'US').range('2028-05-02', '2028-05-05')).toBe('May 2–5, 2028');
});

test('temperatures round without a minus zero, and unknown is a dash', () => {
  expect([-0.4, -3, 11.6, null].map(on(['en'], 'GB').temperature)).toEqual(['0°', '−3°', '12°', '–']);
  expect(on(['en'], 'US', { unit: 'F' }).temperature(12)).toBe('54°');
});

test('an unsupported language gives way to the next one wanted, then to English; the region stays', () => {
  expect(on(['es', 'de'], 'CH').locale).toBe('de-CH');
  expect(on(['ja'], 'JP').locale).toBe('en-JP');
  expect(on(['de'], 'DE', { language: 'it' }).locale).toBe('it-DE');
});

test('plurals follow each language', () => {
  const zero = ['en', 'fr'].map(language => (on([language], null), currentText(commonText).pieces(0)));
  expect(zero).toEqual(['0 pieces', '0 pièce']);
});

test('lengths count what a person sees', () => {
  const family = '👩‍👩‍👧';
  expect([family.repeat(60), family.repeat(61), ' \n '].map(text => textProblem(text, 60, true))).toEqual([
    null,
    'tooLong',
    'empty',
  ]);
  expect(cutText(family.repeat(3), 2)).toBe(family.repeat(2));
});
