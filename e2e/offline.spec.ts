import { logbookApi } from '@fault-tracker/contract';
import { settingsApi } from '@fault-tracker/contract/admin';
import sharp from 'sharp';

import {
  button,
  expect,
  expectAccessible,
  signIn,
  test,
  text,
} from './support';
import { readyForOffline } from './support/offline';

test.use({ serviceWorkers: 'allow' });

const OFFLINE_BAR = /^Offline – data as of \d\d:\d\d$/;

async function entriesOf(server, query) {
  const manager = await server.as('manager');
  return (await manager.call(logbookApi.list, { query })).items;
}

async function addPhotos(page, colours) {
  const files = colours.map(async (background) => ({
    name: `${background}.png`,
    mimeType: 'image/png',
    buffer: await sharp({
      create: { width: 3000, height: 1500, channels: 3, background },
    })
      .png()
      .toBuffer(),
  }));
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Library').click();
  await (await chooser).setFiles(await Promise.all(files));
  await expect(text(page, `${colours.length} of 5 photos`)).toBeVisible();
}

test('check 8: an entry written offline is shown as queued, and syncs within 10 s', async ({
  page,
  context,
  server,
}) => {
  const { id: assetId } = await server.takeAsset();
  await signIn(page, 'maintainer', `/logbook?assetId=${assetId}`);
  await button(page, 'Add entry').click();
  await context.setOffline(true);

  await page.getByLabel('Note', { exact: true }).fill('Slide chairs greased');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Queued')).toBeVisible();
  await expect(text(page, OFFLINE_BAR)).toBeVisible();
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(text(page, 'Queued')).toBeHidden({ timeout: 10_000 });
  await expect(text(page, OFFLINE_BAR)).toBeHidden();
  const entries = await entriesOf(server, { assetId });
  expect(
    entries.filter((entry) => entry.text === 'Slide chairs greased'),
  ).toHaveLength(1);
});

test('a whole repair, from a cold start without a connection', async ({
  page,
  context,
  server,
}) => {
  const { alarm, path, clear, read } = await server.raiseFault();
  await signIn(page);
  await readyForOffline(page);
  await context.setOffline(true);

  await page.goto(path);
  await expect(text(page, OFFLINE_BAR)).toBeVisible();
  await button(page, 'Acknowledge').click();
  await button(page, 'Add entry').click();
  await page.getByLabel('Note', { exact: true }).fill('Door latch refitted');
  await addPhotos(page, ['teal', 'orange']);

  await page.reload();
  await expect(text(page, '2 of 5 photos')).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, '2 queued')).toBeVisible();
  await page.goto(path);
  await clear();
  await button(page, /^Close( alarm)?$/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'Repaired', exact: true }).click();
  await button(sheet, 'Close alarm').click();
  await text(page, '3 queued').click();
  await expect(text(page, 'Close of alarm')).toBeVisible();
  await expectAccessible(page);

  const reconnectedAt = new Date().toISOString();
  await context.setOffline(false);
  await expect(text(page, 'Everything is sent')).toBeVisible();
  const closed = await read();
  const [entry] = await entriesOf(server, { alarmId: alarm.id });
  const times = [closed.acknowledgedAt, entry.createdAt, closed.closedAt];
  expect(closed.state).toBe('closed');
  expect(times).toEqual([...new Set(times)].sort());
  expect(closed.acknowledgedAt < reconnectedAt).toBe(true);

  const manager = await server.as('manager');
  const photo = await (await manager.request(entry.photoUrls[1])).arrayBuffer();
  expect(await sharp(photo).metadata()).toMatchObject({
    format: 'jpeg',
    width: 2048,
  });
});

test('the service worker leaves the API and the console to the server', async ({
  page,
}) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  for (const path of ['/api/health', '/console', '/console/users']) {
    expect((await page.goto(path)).fromServiceWorker()).toBe(false);
  }
  expect((await page.goto('/alarms')).fromServiceWorker()).toBe(true);
});

test('a close whose code was removed meanwhile fills the form again', async ({
  page,
  context,
  server,
}) => {
  const admin = await server.as('admin');
  const { resolutionCodes } = await admin.call(settingsApi.get, {});
  const setCodes = (codes) =>
    admin.call(settingsApi.update, { body: { resolutionCodes: codes } });
  await setCodes([...resolutionCodes, 'PATCHED']);
  const { path, clear, read } = await server.raiseFault();
  await clear();
  await signIn(page, 'maintainer', path);
  const sheet = page.getByRole('dialog');
  const note = sheet.getByRole('textbox');
  async function closeAs(code) {
    await sheet.getByRole('radio', { name: code }).click();
    await button(sheet, 'Close alarm').click();
  }

  await button(page, 'Close alarm').click();
  await context.setOffline(true);
  await note.fill('Cable spliced');
  await closeAs(/^patched$/i);
  await setCodes(resolutionCodes);
  await context.setOffline(false);

  await text(page, '1 refused').click();
  await expect(text(page, /^This resolution code is no longer/)).toBeVisible();
  await expect(button(page, 'Retry')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Open alarm').click();
  await button(page, 'Close alarm').click();
  await expect(note).toHaveValue('Cable spliced');
  const correctedAt = new Date().toISOString();
  await closeAs(/^Repaired$/);

  await expect.poll(read).toMatchObject({ resolutionNote: 'Cable spliced' });
  expect((await read()).closedAt < correctedAt).toBe(true);
  await expect(text(page, '1 refused')).toBeHidden();
});
