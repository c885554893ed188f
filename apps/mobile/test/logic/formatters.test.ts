import { expect, test } from 'vitest';

import { formattersFor } from '@/core/translations/formatters';

const en = formattersFor('en');
const de = formattersFor('de-CH');

test.each([
  [-5, '< 1 min', '< 1 min'],
  [59, '59 min', '59 min'],
  [60, '1 h', '1 h'],
  [80, '1 h 20 min', '1 h'],
  [24 * 60 + 5, '1 day', '1 day'],
  [51 * 60, '2 days 3 h', '2 days'],
])('%i minutes are "%s", or "%s" in a row', (minutes, elapsed, age) => {
  expect(en.elapsed(minutes * 60_000)).toBe(elapsed);
  expect(en.age(minutes * 60_000)).toBe(age);
});

test('a time has its date unless it is today, and its year unless it is this one', () => {
  const { when } = en.datesOn(new Date(2027, 0, 6));
  expect(when(new Date(2027, 0, 6, 0, 2))).toBe('00:02');
  expect(when(new Date(2027, 0, 5, 23, 59))).toBe('5 Jan, 23:59');
  expect(when(new Date(2026, 0, 6, 14, 2))).toBe('6 Jan 2026, 14:02');
});

test('numbers follow the language, and an unknown language is English', () => {
  expect(de.kmPost(12.48)).toBe('km\u00a012,480');
  expect(formattersFor('fi').kmPost(12.48)).toBe('km 12.480');
  expect([999.4, 999.6, 2149].map(de.distance)).toEqual([
    '999\u00a0m',
    '1,0\u00a0km',
    '2,1\u00a0km',
  ]);
});

test("an organisation's own resolution code is shown as it is", () => {
  expect(['RESET', 'common:RESET'].map(de.resolution)).toEqual([
    'Zurückgesetzt',
    'common:RESET',
  ]);
});
