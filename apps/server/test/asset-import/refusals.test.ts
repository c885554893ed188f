import { IMPORT_LIMITS } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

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
  [good, { dryrun: 'true' }, 'dryrun'],
])('%j with %j is refused', async (file, fields, detail) => {
  const { send } = await newImporter();

  expect(await send(file, fields)).toMatchObject({
    status: 400,
    body: { detail: expect.stringContaining(detail) },
  });
});

test('a file with too many rows is refused whole', async () => {
  const { send } = await newImporter();
  const file = `name,lat,lng\n${'A,1,2\n'.repeat(IMPORT_LIMITS.rows + 1)}`;

  expect(await send(file)).toMatchObject({
    status: 413,
    body: { detail: expect.stringContaining('200000 rows') },
  });
});
