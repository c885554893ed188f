import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { ProblemError } from '../../src/core/problem';
import {
  readDecimal,
  readKmPost,
} from '../../src/features/asset-import/file/cells';
import {
  readCoordinate,
  readPosition,
} from '../../src/features/asset-import/file/coordinates';
import { readAssetFile } from '../../src/features/asset-import/file/tasks';

const scale = Number(process.env.FUZZ_SCALE ?? 1);
const runs = (count) => ({ seed: 1, numRuns: count * scale });

const piece = fc.constantFrom(
  ...'0 1 5 52 180 999 . , + - − e E N S W km ° \' " ( ) ; : /'.split(' '),
  ' ',
);
const cell = fc.array(piece, { maxLength: 9 }).map((parts) => parts.join(''));

test('a cell gives a finite number in range, or nothing', () => {
  fc.assert(
    fc.property(cell, (text) => {
      const position = readPosition(text);
      for (const [value, limit] of [
        [readDecimal(text), Number.MAX_VALUE],
        [readKmPost(text), Number.MAX_VALUE],
        [readCoordinate(text, 'lat'), 90],
        [readCoordinate(text, 'lng'), 180],
        [position?.lat, 90],
        [position?.lng, 180],
      ]) {
        expect(Math.abs(value ?? 0)).toBeLessThanOrEqual(limit);
      }
    }),
    runs(3000),
  );
});

test('a km post reads the same in each way of writing it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999 }), (metres) => {
      const decimal = (metres / 1000).toFixed(3);
      for (const text of [
        decimal,
        `km ${decimal.replace('.', ',')}`,
        decimal.replace('.', '+'),
      ]) {
        expect(readKmPost(text), text).toBe(metres / 1000);
      }
    }),
    runs(500),
  );
});

const table = [
  ['id', 'name', 'type', 'lat', 'lng', 'kmPost'],
  ['W1', '"Weiche, Süd"', 'points', 52.5, -0.25, '243+710'],
  ['S2', 'Signal', 'signal', '52°31′N', 1, 12.48],
];

const edits = fc.array(
  fc.tuple(
    fc.nat(),
    fc.nat(6),
    fc.oneof(cell, fc.constantFrom('\n', '\r', '\0', '\t', '<', '"', '\ud800')),
  ),
  { maxLength: 4 },
);
const edited = (text, changes) =>
  changes.reduce((result, [place, removed, added]) => {
    const at = place % (result.length + 1);
    return result.slice(0, at) + added + result.slice(at + removed);
  }, text);

async function expectResultOrRefusal(file) {
  const result = await readAssetFile({
    file,
    encoding: 'utf-8',
    columns: {},
    values: {},
  }).catch((error) => {
    expect(error).toBeInstanceOf(ProblemError);
  });
  for (const { draft } of result?.packs.flatMap((pack) => JSON.parse(pack)) ??
    []) {
    expect(draft).toMatchObject({
      id: expect.stringMatching(/^\P{Cc}+$/u),
      name: expect.stringMatching(/^\P{Cc}+$/u),
      lat: expect.any(Number),
      lng: expect.any(Number),
    });
  }
}

test('a damaged CSV file ends in assets or a refusal', () =>
  fc.assert(
    fc.asyncProperty(edits, (changes) =>
      expectResultOrRefusal(Buffer.from(edited(table.join('\n'), changes))),
    ),
    runs(500),
  ));

test('a damaged workbook ends in assets or a refusal', async () => {
  const whole = await writeXlsxFile(table).toBuffer();
  const parts = unzipSync(whole);
  const names = fc.constantFrom(
    ...Object.keys(parts),
    'xl/worksheets/sheet1.xml',
  );
  await fc.assert(
    fc.asyncProperty(names, edits, async (name, changes) => {
      const part = strToU8(edited(strFromU8(parts[name]), changes));
      await expectResultOrRefusal(zipSync({ ...parts, [name]: part }));
      await expectResultOrRefusal(
        Buffer.from(edited(whole.toString('latin1'), changes), 'latin1'),
      );
    }),
    runs(60),
  );
});
