import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { button, expect, openTab, text } from '../support';
import { previewImport, signInAs, test } from './support';

const FILE = path.join(
  import.meta.dirname,
  '../../../shared/data/db-level-crossings.csv',
);

test.skip(
  !existsSync(FILE),
  'The published file of level crossings is not beside this checkout',
);

test('a published register imports by mapping its columns, and is found in the app', async ({
  page,
  adminEmail,
}) => {
  await previewImport(page, FILE, {
    Name: 'BEZEICHNUNG',
    Type: 'The same for every row',
    'Type for every row': 'Level crossing',
    Line: 'STRECKE_NR',
    Latitude: 'GEOGR_BREITE',
    Longitude: 'GEOGR_LAENGE',
    'Kilometre post': 'KM_L',
  });
  await button(page, /^Import 13,\d{3} assets$/).click();
  await expect(text(page, 'The import is finished')).toBeVisible({
    timeout: 60_000,
  });
  await expect(text(page, 'Refused rows')).toBeHidden();

  const name = readFileSync(FILE, 'utf8').split('\n')[1].split(';')[4];
  await page.goto('/');
  await signInAs(page, adminEmail);
  await expect(page.getByText(/^Synced /)).toBeVisible();
  await openTab(page, 'Assets');
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByRole('button', { name })).toBeVisible();
});
