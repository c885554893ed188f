import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { alarmsApi } from '@fault-tracker/contract';

import { button, expect, expectAccessible, text } from '../support';
import {
  apiAs,
  field,
  link,
  PASSWORD,
  previewImport,
  signInAs,
  test,
} from './support';

const MAINTAINER = 'night-shift@example.test';

const ASSETS = {
  name: 'register.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(
    [
      'Nummer;Anlage;Bezirk;Nord;Ost',
      "King's $1;Points 12;Harbour;54,1;9,1",
      'W13;Points 13;Harbour;95;9,2',
    ].join('\n'),
  ),
};

async function importAssets(page) {
  await previewImport(page, ASSETS, {
    ID: 'Nummer',
    Name: 'Anlage',
    Region: 'Bezirk',
    Latitude: 'Nord',
    Longitude: 'Ost',
  });
  await expect(page.getByRole('row', { name: /^3 .*95/ })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 1 asset').click();
  await link(page, 'Show the assets').click();
  await expect(text(page, 'Points 12')).toBeVisible();
}

async function inviteMaintainer(page) {
  await link(page, 'Users').click();
  await button(page, 'Invite a user').click();
  await field(page, 'Name').fill('Night shift');
  await field(page, 'E-mail').fill(MAINTAINER);
  await page.getByRole('combobox', { name: 'Areas' }).click();
  await page.getByRole('option', { name: 'Harbour', exact: true }).click();
  await button(page, 'Make invite link').click();
  const address = await field(page, 'One-time link').inputValue();
  await expectAccessible(page);
  await button(page, 'Done').click();
  return address;
}

async function acceptInvite(phone, address) {
  await phone.goto(address);
  await field(phone, 'New password').fill(PASSWORD);
  await field(phone, 'Repeat the new password').fill(PASSWORD);
  await expectAccessible(phone);
  await button(phone, 'Set password').click();
  await expect(link(phone, 'Open the phone app')).toHaveAttribute(
    'href',
    /^faulttracker:\/\/sign-in\?server=http%3A%2F%2F127.+&email=.+%40/,
  );
  await link(phone, 'Open the app in this browser').click();
  await signInAs(phone, MAINTAINER);
  await expect(phone.getByText(/^Synced /)).toBeVisible();
}

async function writeGuide(page) {
  await link(page, 'Knowledge base').click();
  await link(page, 'New guide').click();
  await field(page, 'Fault code').fill('NO-DETECTION');
  await field(page, 'Question').fill('Has the signaller agreed?');
  await field(page, 'Leads to').selectOption('A new action');
  await field(page, 'Title').fill('Clear the blades');
  await field(page, 'Instructions').fill(
    'Remove the obstruction\nThrow both ways',
  );
  await field(page, 'Resolution code').selectOption('CLEANED');
  await button(page, 'Save guide').click();
  await expect(page.getByRole('row', { name: 'NO-DETECTION' })).toBeVisible();
}

async function nameSupport(page) {
  await link(page, 'Settings').click();
  await field(page, 'Support phone').fill('+44 20 7946 0000');
  await button(page, 'Save settings').click();
  await expect(text(page, 'The settings are saved.')).toBeVisible();
}

async function raiseAlarmWithNewKey(page) {
  await link(page, 'Monitoring feed').click();
  await button(page, 'New feed key').click();
  await field(page, 'Name').fill('Control centre');
  await button(page, 'Make the key').click();
  const command = field(page, 'Raise a test alarm');
  await expect(command).toHaveValue(/King.*NO-DETECTION/);
  await expectAccessible(page);
  const { stdout } = await promisify(exec)(await command.inputValue(), {
    env: { PATH: process.env.PATH },
  });
  expect(JSON.parse(stdout)).toMatchObject({ accepted: 1 });
}

test('an empty server is set up, and a maintainer closes its first alarm', async ({
  page,
  browser,
  baseURL,
}) => {
  test.slow();
  const phone = await browser.newPage({
    viewport: { width: 390, height: 844 },
  });
  // Without system notifications, the alert shows in the page.
  await phone.addInitScript(() => delete globalThis.Notification);
  await expect(page.getByText('0 of 6 steps')).toBeVisible();

  await importAssets(page);
  await acceptInvite(phone, await inviteMaintainer(page));
  await writeGuide(page);
  await nameSupport(page);
  await raiseAlarmWithNewKey(page);

  await button(phone, 'Open alarm').click();
  await button(phone, 'Start guided fix').click();
  await button(phone, 'Confirmed').click();
  await expect(text(phone, 'Remove the obstruction')).toBeVisible();
  await button(phone, 'Fixed and tested').click();
  await button(phone.getByRole('dialog'), 'Close alarm').click();
  await expect(text(phone, /^Cleaned, closed in/)).toBeVisible();

  const maintainer = await apiAs(baseURL, MAINTAINER);
  await expect
    .poll(async () => (await maintainer.call(alarmsApi.list)).items)
    .toMatchObject([
      { assetId: "King's $1", state: 'closed', resolutionCode: 'CLEANED' },
    ]);
  await button(page, 'Done').click();
  await link(page, 'Get started').click();
  await expect(page.getByText('6 of 6 steps')).toBeVisible();
  await expectAccessible(page);
  await phone.close();
});
