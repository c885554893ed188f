import { alarmsApi } from '@fault-tracker/contract';
import { assetImportApi, userAdminApi } from '@fault-tracker/contract/admin';

import { formOf } from '../../apps/server/test/support/client';
import { button, expect } from '../support';
import { apiAs, link, test } from './support';

test('deactivating a user warns of their alarms, and releases them', async ({
  page,
  baseURL,
  adminEmail,
}) => {
  const admin = await apiAs(baseURL, adminEmail);
  const register = `id,name,region,line,section,lat,lng
P1,Points 1,North,Coast line,Harbour,52.7,0.1`;
  await admin.call(assetImportApi.run, { form: formOf(register) });
  const { user } = await admin.call(userAdminApi.invite, {
    body: {
      email: `second-${adminEmail}`,
      displayName: 'Second',
      role: 'maintainer',
      admin: false,
      language: 'en',
      areaIds: [],
    },
  });
  const { id, updatedAt } = await admin.call(alarmsApi.report, {
    body: { assetId: 'P1', severity: 'critical', description: 'Rod bent' },
  });
  const params = { id };
  await admin.call(alarmsApi.assign, {
    params,
    body: { updatedAt, assigneeId: user.id },
  });

  await link(page, 'Users').click();
  await button(page.getByRole('row', { name: 'Second' }), 'Deactivate').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Second has 1 open alarm.');
  await button(dialog, 'Deactivate').click();
  await expect
    .poll(() => admin.call(alarmsApi.get, { params }))
    .toMatchObject({ state: 'raised', assigneeId: null });
});
