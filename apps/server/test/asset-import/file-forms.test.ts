import { encode } from 'iconv-lite';
import { expect, test } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';

import { newImporter } from './import-file';

const header = ['id', 'name', 'type', 'lat', 'lng', 'kmPost'];
const rows = [
  ['W1', 'Weiche Süd; à côté', 'points', 52.5, -0.25, 12.48],
  ['T2', 'Track, "east"', 'track_circuit', 52.75, 0.125, 243.71],
];

const quote = (cell) =>
  typeof cell === 'string' ? `"${cell.replaceAll('"', '""')}"` : cell;
const csv = (table, separator = ',', end = '\n') =>
  table.map((cells) => cells.map(quote).join(separator)).join(end);
const clean = csv([header, ...rows]);
const german = csv([header, ...rows], ';', '\r\n').replaceAll('.', ',');
const titled = [['Assets, north, 2026'], [], header, rows[0], [], rows[1]];

const forms = {
  clean: () => clean,
  'byte-order mark': () => `\uFEFF${clean}`,
  'semicolons and decimal commas': () => german,
  'Windows-1252': () => Buffer.from(german, 'latin1'),
  'UTF-16 with tabs': () =>
    Buffer.from(`\uFEFF${csv([header, ...rows], '\t')}`, 'utf16le'),
  'separator hint': () => `sep=;\n${german}`,
  'title and empty rows': () => `${csv(titled)}\n,,,,,\n`,
  'other case and order': () =>
    csv(
      [['ID', 'Name', 'TYPE', 'Latitude', 'Lon', 'Km post'], ...rows].map(
        (cells) => cells.toReversed(),
      ),
    ).replace('track_circuit', 'Track Circuit'),
  'repeated header': () => csv([header, rows[0], header, rows[1]]),
  'xlsx with a cover sheet': () =>
    writeXlsxFile([
      { sheet: 'Cover', data: [['Asset register', 'Draft']] },
      { sheet: 'Assets', data: titled },
    ]).toBuffer(),
};

const encodings = {
  'Windows-1252': { encoding: 'windows-1252' },
  'UTF-16 with tabs': { encoding: 'utf-16' },
};

test.each(Object.keys(forms))('%s gives the same assets', async (form) => {
  const { run, asset } = await newImporter();

  expect(await run(await forms[form](), encodings[form])).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    rejected: [],
  });
  for (const [id, name, type, lat, lng, kmPost] of rows) {
    expect(await asset(id)).toMatchObject({ name, type, lat, lng, kmPost });
  }
});

test('a file in another encoding is refused row by row until that is chosen', async () => {
  const { run, asset } = await newImporter();
  const file = encode(
    'id,name,lat,lng\nK,Bü Grünstraße,50,8\nL,Plain,50,9',
    'cp850',
  );

  for (const encoding of ['utf-8', 'windows-1252']) {
    expect(await run(file, { dryRun: 'true', encoding })).toMatchObject({
      created: 1,
      rejected: [
        {
          row: 2,
          detail: expect.stringContaining(
            `read as ${encoding}. Choose the encoding`,
          ),
        },
      ],
      preview: {
        decoding: { encoding, samples: [expect.stringMatching(/^B. Gr/)] },
      },
    });
  }
  expect(await run(file, { encoding: 'cp850' })).toMatchObject({ created: 2 });
  expect((await asset('K')).name).toBe('Bü Grünstraße');
});

test('one column can hold both coordinates', async () => {
  const { run, asset } = await newImporter();
  const columns = JSON.stringify({ lat: 'Where', lng: 'where' });

  expect(
    await run('id;name;Where\nA;One;(48.14, -3.25)\nB;Two;48.14', { columns }),
  ).toMatchObject({
    created: 1,
    rejected: [
      { row: 3, detail: expect.stringContaining('is not a position') },
    ],
  });
  expect(await asset('A')).toMatchObject({ lat: 48.14, lng: -3.25 });
});
