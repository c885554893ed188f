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

test.each(Object.keys(forms))('%s gives the same assets', async (form) => {
  const { run, asset } = await newImporter();

  expect(await run(await forms[form]())).toEqual({
    created: 2,
    updated: 0,
    unchanged: 0,
    rejected: [],
  });
  for (const [id, name, type, lat, lng, kmPost] of rows) {
    expect(await asset(id)).toMatchObject({ name, type, lat, lng, kmPost });
  }
});
