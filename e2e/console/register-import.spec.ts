import { writeFileSync } from 'node:fs';

import { button, expect, openTab, text } from '../support';
import { previewImport, signInAs, test } from './support';

const CROSSINGS = 1500;

const decimal = (value) => value.toFixed(6).replace('.', ',');
const nameOf = (index) => `BÜ ${index}.114 Mühlhausen - Weißenborn`;

/** As German railways publish it: a BOM, semicolons, decimal commas and no ids. */
const register = () =>
  [
    '\ufeffSTRECKE_NR;RICHTUNG;KM_L;BEZEICHNUNG;STRASSENART;GEOGR_BREITE;GEOGR_LAENGE',
    ...Array.from({ length: CROSSINGS }, (_, index) =>
      [
        1000 + (index % 40),
        0,
        `${index % 200},1 + ${index % 100}`,
        nameOf(index),
        'Strasse',
        decimal(50 + index / 1000),
        decimal(9 + (index % 40) / 10),
      ].join(';'),
    ),
  ].join('\r\n');

test('a foreign register imports by mapping its columns, and is found in the app', async ({
  page,
  adminEmail,
}, testInfo) => {
  const file = testInfo.outputPath('crossings.csv');
  writeFileSync(file, register());
  await previewImport(page, file, {
    Name: 'BEZEICHNUNG',
    Type: 'The same for every row',
    'Type for every row': 'Level crossing',
    Line: 'STRECKE_NR',
    Latitude: 'GEOGR_BREITE',
    Longitude: 'GEOGR_LAENGE',
    'Kilometre post': 'KM_L',
  });
  await button(page, 'Import 1,500 assets').click();
  await expect(text(page, 'The import is finished')).toBeVisible({
    timeout: 60_000,
  });
  await expect(text(page, 'Refused rows')).toBeHidden();

  const name = nameOf(1234);
  await page.goto('/');
  await signInAs(page, adminEmail);
  await expect(page.getByText(/^Synced /)).toBeVisible();
  await openTab(page, 'Assets');
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByRole('button', { name })).toBeVisible();
});
