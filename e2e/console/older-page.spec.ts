import {
  assetAdminApi,
  assetImportApi,
  mmsApi,
  settingsApi,
  userAdminApi,
} from '@fault-tracker/contract/admin';

import { formOf } from '../../apps/server/test/support/client';
import { button, expect, expectAccessible } from '../support';
import { apiAs, field, link, test } from './support';

test("a save from an older page keeps a colleague's changes", async ({
  page,
  baseURL,
  adminEmail,
}) => {
  const colleague = await apiAs(baseURL, adminEmail);
  const settings = () => colleague.call(settingsApi.get);

  await link(page, 'Settings').click();
  await button(page, 'Add a number').click();
  await colleague.call(settingsApi.update, { body: { supportPhone: '111' } });
  await field(page, 'Name').fill('Signaller');
  await field(page, 'Phone').fill('020 7946 0018 ext. 12');
  await expectAccessible(page);
  // The code is still being typed when Save is clicked.
  await page.getByPlaceholder('Add a code').fill('A_CODE_LONG_ENOUGH_TO_WRAP');
  await button(page, 'Save settings').click();
  await expect.poll(settings).toMatchObject({
    supportPhone: '111',
    contacts: [{ label: 'Signaller', phone: '020 7946 0018 ext. 12' }],
    resolutionCodes: expect.arrayContaining(['A_CODE_LONG_ENOUGH_TO_WRAP']),
  });

  await expect(field(page, 'Support phone')).toHaveValue('111');
  await colleague.call(settingsApi.update, { body: { supportPhone: '222' } });
  await field(page, 'Support phone').fill('333');
  await button(page, 'Save settings').click();
  await expect(page.getByText('is now "222"')).toBeVisible();
  await button(page, 'Replace it with mine').click();
  await expect.poll(settings).toMatchObject({ supportPhone: '333' });

  const profile = {
    displayName: 'Second',
    role: 'manager',
    admin: true,
    language: 'en',
    areaIds: [],
  };
  const { user } = await colleague.call(userAdminApi.invite, {
    body: { ...profile, email: `second-${adminEmail}` },
  });
  await link(page, 'Users').click();
  await button(page.getByRole('row', { name: 'Second' }), 'Edit').click();
  await colleague.call(userAdminApi.update, {
    params: { id: user.id },
    body: { admin: false },
  });
  await field(page, 'Name').fill('Renamed');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await colleague.call(userAdminApi.list)).items)
    .toContainEqual(
      expect.objectContaining({ displayName: 'Renamed', admin: false }),
    );
});

test('saving an asset keeps what an import has corrected meanwhile', async ({
  page,
  baseURL,
  adminEmail,
}) => {
  const colleague = await apiAs(baseURL, adminEmail);
  const importAt = (lat) =>
    colleague.call(assetImportApi.run, {
      form: formOf(Buffer.from(`id,name,lat,lng\nP1,Points 1,${lat},1`)),
    });
  await importAt(52);
  await link(page, 'Assets').click();
  await button(page, 'Edit').click();
  await importAt(53);
  await field(page, 'Name').fill('Renamed');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await colleague.call(assetAdminApi.search)).items)
    .toMatchObject([{ name: 'Renamed', lat: 53 }]);
});

test("the maintenance system's form warns of a colleague's change", async ({
  page,
  baseURL,
  adminEmail,
}) => {
  const colleague = await apiAs(baseURL, adminEmail);
  const stored = () => colleague.call(mmsApi.get);
  await link(page, 'Maintenance system').click();
  await field(page, 'System').selectOption('IBM Maximo');
  await field(page, 'Address').fill('https://maximo.test/maximo');
  for (const siteId of ['NORTH', 'SOUTH']) {
    await field(page, 'API key').fill('key');
    await field(page, 'Site ID').fill(siteId);
    await button(page, 'Save').click();
    await expect(field(page, 'API key')).toBeEmpty();
    expect(await stored()).toMatchObject({ siteId });
  }

  const body = { ...(await stored()), workType: 'EM' };
  await colleague.call(mmsApi.set, { body });
  await field(page, 'Site ID').fill('WEST');
  await button(page, 'Save').click();
  await expect(page.getByText('workType is now "EM"')).toBeVisible();
  await button(page, 'Replace it with mine').click();
  await expect.poll(stored).toMatchObject({ siteId: 'WEST', workType: 'CM' });
});
