import { IMPORT_LIMITS } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { withCellAt } from '../support/workbooks';
import { newImporter } from './import-file';

test('each bad row is named with its reason, and the rest import', async () => {
  const { run, asset } = await newImporter();

  const { created, rejected } = await run(
    [
      'Register',
      'id,name,lat,lng,type,kmPost,accessLat',
      'A,First,52,1',
      'A,Second,52,1',
      '',
      'B,Far,91,1',
      'C,,52,1',
      'D,Odd,52,1,tree',
      'E,Lost,52,1,,near the bridge',
      'F,Half,52,1,,,52',
      'G,Unquoted,52,5,1,25,,7',
      '4.00512E+11,Rounded,52,1',
      'H,Nowhere,0,0',
    ].join('\n'),
  );

  expect(created).toBe(1);
  expect((await asset('A')).name).toBe('First');
  expect(rejected).toEqual(
    [
      [4, 'Row 3 has the same id "A"'],
      [6, 'lat: "91" is not in degrees from -90 to 90'],
      [7, 'name: is empty'],
      [8, 'type: "tree" is not one of'],
      [9, 'kmPost: "near the bridge"'],
      [10, 'both accessLat and accessLng'],
      [11, 'More cells than the header'],
      [12, 'a spreadsheet has rounded it'],
      [13, '0, 0 is no position'],
    ].map(([row, text]) => ({ row, detail: expect.stringContaining(text) })),
  );
});

const good = 'name,lat,lng\nA,1,2';

test.each([
  ['', {}, 'No header row'],
  ['name,lat\nA,1', {}, 'No column for lng'],
  ['name,lat,lng,lat\nA,1,2,3', {}, 'Two columns are called "lat"'],
  ['name,lat,lng\n"A,1,2', {}, 'not valid CSV'],
  ['name,lat,lng\n"A,1,2\nB,1,2\n"C",1,2', {}, 'Row 2 opens a quote'],
  ['PK\x03\x04 cut off', {}, 'not an xlsx workbook'],
  [good, { columns: '{' }, 'columns: Not valid JSON'],
  [good, { columns: '{"id":"Nr"}' }, 'columns.id: no column is called "Nr"'],
  [good, { encoding: 'latin-99' }, 'encoding: Not an encoding'],
  [good, { columns: '{"lat":null}' }, 'No column for lat'],
  [good, { dryrun: 'true' }, 'dryrun'],
])('%j with %j is refused', async (file, fields, detail) => {
  const { send } = await newImporter();

  expect(await send(file, fields)).toMatchObject({
    status: 400,
    body: { detail: expect.stringContaining(detail) },
  });
});

/** Changes the size that the archive's directory gives for its last part. */
function declaring(bytes, archive) {
  archive.writeUInt32LE(bytes, archive.lastIndexOf('PK\x01\x02') + 24);
  return archive;
}

const tooLarge = {
  '200000 rows': () =>
    `name,lat,lng\n${'A,1,2\n'.repeat(IMPORT_LIMITS.rows + 1)}`,
  'Line 3 has more than 100000 characters': () =>
    `${good}\n${','.repeat(200_000)}`,
  'Row 3 has more than 1000 columns': () => `${good}\n${','.repeat(1000)}`,
  '10000000 cells': () => `${good}\n${`${','.repeat(999)}\n`.repeat(10_020)}`,
  'cell XFD1048576, the workbook has more than 1000 columns': () =>
    withCellAt('XFD', 1_048_576),
  'cell Z900000, the workbook has more than 10000000 cells': () =>
    withCellAt('Z', 900_000),
  'once it is unpacked': async () =>
    declaring(300 * 2 ** 20, await withCellAt('A', 3)),
};

test.each(Object.keys(tooLarge))(
  'a file is refused whole with "%s"',
  async (detail) => {
    const { send } = await newImporter();

    expect(await send(await tooLarge[detail]())).toMatchObject({
      status: 413,
      body: { detail: expect.stringContaining(detail) },
    });
  },
);

test('a workbook that unpacks to more than it declares is refused', async () => {
  const { send } = await newImporter();

  expect(await send(declaring(10, await withCellAt('A', 3)))).toMatchObject({
    status: 400,
    body: { detail: expect.stringContaining('damaged') },
  });
});
