import { expect, test } from 'vitest';

import { heldReply } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { actionsOn, textsOn } from './support/server';

async function setUp(options) {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway, railway.maintainer, options);
  return { railway, alarm, phone };
}

test('killed before a send, the app starts offline with its data and work', async () => {
  const { railway, alarm, phone } = await setUp();
  await phone.cached();
  phone.goOffline();
  await phone.act('start', alarm);
  await phone.log('Before');

  await phone.restart();
  expect(phone.session.status).toBe('signedIn');
  expect(phone.view.lastSyncAt).not.toBeNull();
  expect(phone.view.assets.get('P1').status).toBe('failed');
  expect(phone.view.alarms.get(alarm.id).state).toBe('in_progress');
  expect(phone.view.logbook.all()).toMatchObject([{ text: 'Before' }]);

  phone.goOnline();
  await phone.settle();
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'started']);
  expect(await textsOn(railway)).toEqual(['Before']);
});

test('killed during a send, the write lands once', async () => {
  const { railway, alarm, phone } = await setUp();
  const held = heldReply();
  phone.network.on(/start/, held.fate, 1);
  await phone.act('start', alarm);
  await held.committed;

  await phone.restart();
  await phone.settle();

  expect(phone.refused).toEqual([]);
  expect(phone.network.count(/start/)).toBe(2);
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'started']);
});

test('killed after a send but before the cache has it, the work still shows', async () => {
  const { railway, alarm, phone } = await setUp({
    timing: { cacheSave: 600_000 },
  });
  phone.ports.foreground.emit(false);
  await phone.cached();
  await phone.act('start', alarm);
  await phone.settle();

  phone.goOffline();
  await phone.restart();
  expect(phone.view.alarms.get(alarm.id).state).toBe('in_progress');

  phone.goOnline();
  await phone.settle();
  expect(phone.refused).toEqual([]);
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'started']);
});
