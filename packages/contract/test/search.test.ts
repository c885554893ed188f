import fc from 'fast-check';
import { expect, test } from 'vitest';

import { filterBySearch, searchTextsOf } from '../src';

const finds = (query, ...values) =>
  filterBySearch([values], query, (item) => item).length === 1;

test.each([
  ['Elbbrucken', 'Elbbrücken'],
  ['ELBBRUECKEN', 'Elbbrücken'],
  ['Elbbrücken', 'Elbbruecken'],
  ['Elbbru\u0308cken', 'Elbbrücken'],
  ['strasse', 'Köhlerstraße'],
  ['STRAẞE', 'Koehlerstrasse'],
  ['etienne saint', 'Saint-Étienne'],
  ['Hamburg-Altona', 'Hamburg Altona'],
  ["st mary's", 'St. Marys'],
  ['p214a', 'P 214/A'],
  ['east', 'Waterloo East'],
  ['lodz', 'Łódź'],
  ['москва', 'МОСКВА'],
])('"%s" finds "%s"', (query, value) => {
  expect(finds(query, value)).toBe(true);
});

test('every word must be found, and none across two values', () => {
  expect(finds('west points', 'Points 1', 'West Halt')).toBe(true);
  expect(finds('east points', 'Points 1', 'West Halt')).toBe(false);
  expect(finds('1west', 'Points 1', 'West Halt')).toBe(false);
});

test('any text finds itself, and is folded alike alone and among others', () => {
  const name = fc
    .string({ unit: 'grapheme' })
    .filter((text) => !text.includes('\0'));
  fc.assert(
    fc.property(name, name, (first, second) => {
      expect(finds(first, first)).toBe(true);
      expect(searchTextsOf([first, second])[1]).toBe(
        searchTextsOf([second])[0],
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
