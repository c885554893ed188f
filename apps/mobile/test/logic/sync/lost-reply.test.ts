import { expect, test } from 'vitest';

import { fates, heldReply } from './support/network';
import { newPhone, newRailway } from './support/phone';
import { actionsOn, alarmOn, textsOn } from './support/server';

test('a write whose reply is lost lands once, with no false conflict', async () => {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway);
  for (const call of [
    /acknowledge/,
    /start/,
    /close/,
    /POST \/(logbook|media)/,
  ]) {
    phone.network.on(call, fates.loseReply, 2);
  }

  await phone.act('acknowledge', alarm);
  await phone.act('start', alarm);
  await phone.log('Rod adjusted', {
    alarmId: alarm.id,
    photos: [await phone.takePhoto()],
  });
  await phone.act('close', alarm);
  await phone.settle();

  expect(phone.refused).toEqual([]);
  expect(phone.network.count(/close/)).toBe(3);
  expect((await actionsOn(railway, alarm)).sort()).toEqual([
    'acknowledged',
    'closed',
    'logged',
    'started',
  ]);
  expect(await textsOn(railway)).toEqual(['Rod adjusted']);
  expect(phone.view.alarms.get(alarm.id)).toEqual(
    await alarmOn(railway, alarm),
  );
});

test('the timeline shows a write once while its reply is missing', async () => {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway);
  const held = heldReply();
  phone.network.on(/start/, held.fate);

  await phone.act('start', alarm);
  await held.committed;
  await phone.core.sync.syncNow();

  const { events } = phone.view.alarms.get(alarm.id);
  expect(phone.waiting).toHaveLength(1);
  expect(events.filter(({ kind }) => kind === 'started')).toHaveLength(1);
});

test('a repeated answer does not bring back an entry deleted since', async () => {
  const railway = await newRailway();
  const [phone, tablet] = [await newPhone(railway), await newPhone(railway)];
  const held = heldReply();
  phone.network.on(/POST \/logbook/, held.fate);

  const id = await phone.log('Soon gone');
  await held.committed;
  await tablet.settle();
  await tablet.remove(id);
  await tablet.settle();
  await phone.core.sync.syncNow();
  held.release();
  await phone.settle();

  expect(phone.view.logbook.all()).toEqual([]);
});

test('a write given the same id again is not doubled', async () => {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const phone = await newPhone(railway);
  const command = {
    kind: 'contact_support',
    alarmId: alarm.id,
    channel: 'call',
  };
  const id = phone.core.newId();

  await Promise.all([1, 2].map(() => phone.enqueue(command, { id })));
  await phone.settle();
  await expect
    .poll(() => [...phone.disk.values.keys()].join())
    .not.toContain('queue/');
  await phone.restart();
  await phone.enqueue(command, { id });
  await phone.settle();

  expect(phone.refused).toEqual([]);
  expect(await actionsOn(railway, alarm)).toEqual(['support_contacted']);
});
