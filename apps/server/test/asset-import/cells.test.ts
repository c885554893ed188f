import { expect, test } from 'vitest';

import { readDecimal, readKmPost } from '../../src/features/asset-import/cells';

test.each([
  ['12.48', 12.48],
  ['12,48', 12.48],
  ['12,480', 12.48],
  ['km 12.48', 12.48],
  ['243+710', 243.71],
  ['173,1 + 13', 173.113],
  ['-0,6 + -9', -0.609],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['12+', undefined],
  ['1+2+3', undefined],
  ['1.234.567', undefined],
  ['east', undefined],
])('the km post %s is %s', (cell, km) => {
  expect(readKmPost(cell)).toBe(km);
});

test.each([
  ['−0,25', -0.25],
  ['5.21E+01', 52.1],
  ['0x10', undefined],
  ['Infinity', undefined],
])('the number %s is %s', (cell, value) => {
  expect(readDecimal(cell)).toBe(value);
});

test('a very long run of digits is refused without searching it twice over', () => {
  expect(readKmPost(`${'1'.repeat(1_000_000)}x`)).toBeUndefined();
});
