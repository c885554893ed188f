import { alarmsApi } from '@fault-tracker/contract';

import {
  button,
  expect,
  expectAccessible,
  openTab,
  signIn,
  test,
  text,
} from './support';

async function openAcknowledgedAlarm(page, server) {
  const fault = await server.raiseFault();
  const { id, updatedAt } = fault.alarm;
  const maintainer = await server.as('maintainer');
  await maintainer.call(alarmsApi.acknowledge, {
    params: { id },
    body: { updatedAt },
  });
  await signIn(page, 'maintainer', fault.path);
  return fault;
}

async function close(page, resolution) {
  await button(page, 'Close alarm').click();
  const sheet = page.getByRole('dialog');
  if (resolution) await sheet.getByRole('radio', { name: resolution }).click();
  await button(sheet, 'Close alarm').click();
}

async function expectWorkOrder(page, fault) {
  await expect
    .poll(fault.read)
    .toMatchObject({ state: 'closed', workOrderSync: 'sent' });
  const { workOrderId } = await fault.read();
  await expect(page.getByText(workOrderId)).toBeVisible();
  await expect(text(page, 'Sent')).toBeVisible();
}

async function expectUnderHistoric(page, { alarm, asset }) {
  await button(page, 'Back').click();
  await openTab(page, 'Alarms');
  await page.getByRole('searchbox').fill(alarm.reference);
  await expect(text(page, 'No alarms match')).toBeVisible();
  await page.getByRole('radio', { name: 'Historic' }).click();
  await expect(page.getByRole('button', { name: asset.name })).toContainText(
    'Closed',
  );
}

test('check 3: a close without a resolution code changes nothing', async ({
  page,
  server,
}) => {
  const fault = await openAcknowledgedAlarm(page, server);
  await close(page, null);
  await expect(text(page, 'Choose a resolution code.')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Cancel').click();
  await expect(button(page, 'Close alarm')).toBeVisible();
  expect(await fault.read()).toMatchObject({ state: 'acknowledged' });
});

test('check 4: a close gets its work order and moves to Historic', async ({
  page,
  server,
}) => {
  const fault = await openAcknowledgedAlarm(page, server);
  await close(page, 'Repaired');
  await expect(text(page, /^Repaired, closed in/)).toBeVisible();
  await expectWorkOrder(page, fault);
  await expectUnderHistoric(page, fault);
  await expectAccessible(page);
});

test('a posted fault appears by itself and is taken to its work order', async ({
  page,
  server,
}) => {
  await signIn(page);
  const fault = await server.raiseFault();
  const row = page.getByRole('button', { name: fault.asset.name });
  await expect(row).toContainText('Raised');
  await expectAccessible(page);

  await row.click();
  await button(page, 'Acknowledge').click();
  await expect(text(page, 'Assigned to you')).toBeVisible();
  await expectAccessible(page);
  await fault.clear();
  await expect(text(page, 'Cleared by monitoring')).toBeVisible();

  await close(page, 'Adjusted');
  await expectWorkOrder(page, fault);
  await expectUnderHistoric(page, fault);
});
