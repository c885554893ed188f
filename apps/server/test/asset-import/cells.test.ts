import { expect, test } from 'vitest';

import {
  readDecimal,
  readKmPost,
} from '../../src/features/asset-import/file/cells';
import {
  readCoordinate,
  readPosition,
} from '../../src/features/asset-import/file/coordinates';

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

test.each([
  ['48°08\'24.0"N', 'lat', 48.14],
  ['48° 8′ 24″ s', 'lat', -48.14],
  ['N48 08.400', 'lat', 48.14],
  ['48,14 N', 'lat', 48.14],
  ['48.14°', 'lat', 48.14],
  ["-0°30'", 'lng', -0.5],
  ['W3 15.000', 'lng', -3.25],
  ['3.25 w', 'lng', -3.25],
  ['3.25 W', 'lat', undefined],
  ['-3.25 W', 'lng', undefined],
  ['3.25 O', 'lng', undefined],
  ["48°61'", 'lat', undefined],
  ["48.5°30'", 'lat', undefined],
  ['48.14 3.25', 'lat', undefined],
  ["90°01'N", 'lat', undefined],
])('%s as %s is %s', (cell, axis, degrees) => {
  expect(readCoordinate(cell, axis)).toBe(degrees);
});

test.each([
  '48.14, -3.25',
  '(48.14,-3.25)',
  '48.14 -3.25',
  '48,14; -3,25',
  '48,14, -3,25',
  'N48 08.400 W3 15.000',
  '48°08\'24"N 3°15\'0"W',
])('%s is one position', (cell) => {
  expect(readPosition(cell)).toEqual({ lat: 48.14, lng: -3.25 });
});

test.each(['48,14', '48,14,3', '3.25 W, 48.14 N', 'POINT(3.25 48.14)'])(
  '%s is no clear position',
  (cell) => {
    expect(readPosition(cell)).toBeUndefined();
  },
);

test('a very long run of digits is refused without searching it twice over', () => {
  expect(readKmPost(`${'1'.repeat(1_000_000)}x`)).toBeUndefined();
});
