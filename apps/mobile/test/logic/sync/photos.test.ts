import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { actionsOn, entriesOn, textsOn } from './support/server';

const DAY = 24 * 3_600_000;

async function setUp() {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway, railway.maintainer, {
    timing: { upload: 600_000 },
  });
  return { railway, alarm, phone };
}

test('the system purges the cache folder while a photo is queued', async () => {
  const { railway, phone } = await setUp();
  phone.goOffline();
  await phone.log('With a photo', { photos: [await phone.takePhoto()] });

  phone.disk.temporary.clear();
  await phone.restart();
  phone.goOnline();
  await phone.settle();

  const [{ photoUrls }] = await entriesOn(railway);
  const stored = await railway.manager.request(photoUrls[0]);
  expect(stored.headers.get('content-type')).toMatch(/^image\//);
});

test('a photo holds up neither an acknowledge nor a close', async () => {
  const { railway, alarm, phone } = await setUp();
  phone.network.on(/media/, fates.hang);
  await phone.log('Slow', {
    alarmId: alarm.id,
    photos: [await phone.takePhoto()],
  });
  await phone.act('acknowledge', alarm);
  await phone.act('close', alarm);
  await phone.log('Quick');

  await expect.poll(() => phone.waiting.length).toBe(1);
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'closed']);
  expect(await textsOn(railway)).toEqual(['Quick']);
});

test('a failed upload keeps its entry queued, and no photo is sent twice', async () => {
  const { railway, phone } = await setUp();
  const photos = [
    await phone.takePhoto(),
    await phone.takePhoto(),
    await phone.takePhoto(),
  ];
  phone.network.on(/media/, fates.pass, 2);
  const mend = phone.network.on(/media/, fates.drop);
  const id = await phone.log('Three photos', { photos });
  await expect.poll(() => phone.view.sendFailures.has(id)).toBe(true);
  expect(await textsOn(railway)).toEqual([]);
  expect(phone.view.connection).toBe('online');

  await phone.restart();
  mend();
  await phone.settle();

  expect(phone.network.count(/media/)).toBe(3);
  expect(new Set((await entriesOn(railway))[0].photoUrls).size).toBe(3);
});

test.each([
  ['invalidFile', (disk, name) => disk.photos.set(name, 'not a picture')],
  ['photoMissing', (disk, name) => disk.photos.delete(name)],
])('an entry with a bad photo (%s) can go without it', async (kind, spoil) => {
  const { railway, phone } = await setUp();
  const photos = [await phone.takePhoto(), await phone.takePhoto()];
  spoil(phone.disk, [...phone.disk.photos.keys()][0]);
  const id = await phone.log('Worth keeping', { photos });
  await phone.settle();
  expect(phone.refused[0].refusal.kind).toBe(kind);

  await phone.core.sync.retry(id);
  await phone.settle();
  expect(await entriesOn(railway)).toMatchObject([
    { text: 'Worth keeping', photoUrls: [expect.any(String)] },
  ]);
});

test('old photos are deleted, but never one that is still queued', async () => {
  const { phone } = await setUp();
  await phone.log('Sent', { photos: [await phone.takePhoto()] });
  await phone.settle();
  await expect
    .poll(() => [...phone.disk.values.keys()].join())
    .not.toContain('queue/');
  phone.goOffline();
  const queued = await phone.takePhoto();
  await phone.log('Queued', { photos: [queued] });

  phone.wait(30 * DAY);
  await phone.restart();

  await expect.poll(() => phone.disk.photos.size).toBe(1);
  expect((await phone.core.media.resolve(queued)).isOk()).toBe(true);
});
