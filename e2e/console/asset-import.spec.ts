import { writeFile } from 'node:fs/promises';

import { assetAdminApi, userAdminApi } from '@fault-tracker/contract/admin';
import { encode } from 'iconv-lite';

import { button, expect } from '../support';
import { apiAs, field, link, pickFile, test } from './support';

test('an administrator chooses the encoding, imports once, and sees who a rename affects', async ({
  page,
  adminEmail,
  installation,
}, info) => {
  const file = info.outputPath('register.csv');
  const save = (section) =>
    writeFile(
      file,
      encode(
        `ID;Name;Type;section;lat;lng\n1;Bü Grün;Ks;${section};50,1;8,6`,
        'cp850',
      ),
    );
  const imports = [];
  page.on(
    'request',
    (request) =>
      request.url().endsWith('/assets/import') && imports.push(request),
  );

  await save('Altdorf');
  await link(page, 'Assets').click();
  await link(page, 'Import assets').click();
  await pickFile(page, 'Choose a file', file);
  await expect(page.getByText('Some letters are unreadable')).toBeVisible();
  await field(page, 'Encoding of a CSV file').selectOption('cp850');
  await expect(page.getByText(/Read as CP850.*Bü Grün/)).toBeVisible();
  await field(page, 'Type').selectOption({ label: 'Not in the file' });
  await button(page, 'Preview').click();
  await button(page, 'Import 1 asset').evaluate((element) => {
    element.click();
    element.click();
  });
  await expect(page.getByText('No maintainer covers 1 asset')).toBeVisible();
  // The preview and one import.
  expect(imports).toHaveLength(2);

  const admin = await apiAs(installation.url, adminEmail);
  const { items } = await admin.call(assetAdminApi.areas, {
    query: { search: 'altdorf' },
  });
  await admin.call(userAdminApi.invite, {
    body: {
      email: `m-${adminEmail}`,
      displayName: 'Night shift',
      role: 'maintainer',
      admin: false,
      language: 'en',
      areaIds: [items[0].id],
    },
  });
  await save('Neudorf');
  await button(page, 'Import another file').click();
  await pickFile(page, 'Choose a file', file);
  await button(page, 'Preview').click();
  await expect(
    page.getByRole('row', { name: /Night shift.*Altdorf.*Neudorf/ }),
  ).toBeVisible();
});
