import { expect, test } from 'vitest';

import { fates } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { alarmOn, entriesOn, textsOn } from './support/server';
import { eventOf, minutesAgo } from '../../../../server/test/support/railway';

const MINUTE = 60_000;

test('acknowledge, log with photos and close offline, while the feed clears', async () => {
  const railway = await newRailway();
  const alarm = await railway.raise({ at: minutesAgo(120) });
  const phone = await newPhone(railway);
  const minutesSince = (time) =>
    Math.round((Date.now() - Date.parse(time)) / (5 * MINUTE)) * 5;

  phone.goOffline();
  await phone.act('acknowledge', alarm);
  phone.wait(20 * MINUTE);
  const photos = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.log('Rod adjusted', { alarmId: alarm.id, photos });
  phone.wait(10 * MINUTE);
  await phone.act('close', alarm, { resolutionCode: 'ADJUSTED' });
  await railway.post(eventOf('clear', { at: minutesAgo(35) }));
  phone.wait(30 * MINUTE);
  expect(phone.view.alarms.get(alarm.id).state).toBe('closed');

  const mend = phone.network.on(/media/, fates.drop);
  phone.goOnline();
  await expect.poll(() => phone.waiting.length).toBe(1);
  mend();
  await phone.settle();

  const closed = await alarmOn(railway, alarm);
  const [entry] = await entriesOn(railway);
  expect(phone.refused).toEqual([]);
  expect(closed).toMatchObject({ state: 'closed', resolutionCode: 'ADJUSTED' });
  expect(entry.photoUrls).toHaveLength(2);
  expect(
    [
      closed.acknowledgedAt,
      entry.createdAt,
      closed.clearedAt,
      closed.closedAt,
    ].map(minutesSince),
  ).toEqual([60, 40, 35, 30]);
});

test('a fault is reported, worked on and closed without signal', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.goOffline();
  const id = await phone.enqueue({
    kind: 'report',
    assetId: 'P1',
    severity: 'major',
    description: 'Loose cover',
  });
  await phone.act('acknowledge', { id });
  await phone.log('Cover refitted', { alarmId: id });
  expect(phone.view.alarms.get(id).state).toBe('in_progress');
  await phone.act('close', { id });

  phone.goOnline();
  await phone.settle();

  expect(phone.refused).toEqual([]);
  expect((await alarmOn(railway, { id })).state).toBe('closed');
  expect(await textsOn(railway)).toEqual(['Cover refitted']);
});

test('settings and feedback wait for a signal too', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  phone.goOffline();
  await phone.enqueue({ kind: 'update_settings', language: 'fr' });
  await phone.enqueue({ kind: 'update_settings', language: 'de' });
  await phone.enqueue({
    kind: 'feedback',
    type: 'bug',
    text: 'The map is blank',
    appVersion: '1',
    device: 'Phone',
    screen: '/map',
    screenshot: await phone.takePhoto(),
  });
  expect(phone.view.user.language).toBe('de');

  phone.goOnline();
  await phone.settle();

  expect(phone.refused).toEqual([]);
  expect(phone.view.user.language).toBe('de');
  expect(phone.network.count(/media|feedback/)).toBe(2);
});
