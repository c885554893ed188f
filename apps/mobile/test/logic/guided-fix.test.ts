import { positionOf, refusalOf } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { createFixRepository } from '@/features/guides/data/fix-repository';
import { GuidedFixes } from '@/features/guides/domain/guided-fixes';

import { eventOf, minutesAgo } from '../../../server/test/support/railway';
import { aGuide } from '../screens/support/sample-guide';
import { newPhone, newRailway } from './sync/support/phone';
import { alarmOn, entriesOn } from './sync/support/server';

const MINUTE = 60_000;

async function fixesOn({ core }) {
  const repository = createFixRepository(core.userStore);
  const fixes = new GuidedFixes({ ...core, repository });
  const stop = fixes.run();
  await expect.poll(() => fixes.store.getState().status).toBe('ready');
  return { fixes, stop };
}

/** A fix whose protection is confirmed, at "Does the motor run?". */
async function setUp() {
  const railway = await newRailway();
  const alarm = await railway.raise({ at: minutesAgo(120) });
  const phone = await newPhone(railway);
  const { fixes, stop } = await fixesOn(phone);
  const answer = (nodeId, answerIndex = 0) =>
    fixes.advance(alarm.id, { kind: 'answer', nodeId, answerIndex });
  const position = () => {
    const { guide, moves } = fixes.store.getState().fixes.get(alarm.id);
    const { kind, node, action } = positionOf(guide, moves);
    return `${kind} ${(node ?? action).id}`;
  };
  await fixes.begin(alarm, aGuide());
  await answer('protection');
  await phone.settle();
  return { railway, alarm, phone, fixes, stop, answer, position };
}

test.each([
  [14, 'step voltage'],
  [16, 'confirm protection'],
])('an answer after %i minutes on screen leads to %s', async (wait, next) => {
  const { phone, answer, position } = await setUp();
  phone.wait(wait * MINUTE);
  await answer('motor', 1);
  expect(position()).toBe(next);
});

test('stepping back does not hide a break', async () => {
  const { alarm, phone, fixes, answer, position } = await setUp();
  await answer('motor', 1);
  phone.wait(16 * MINUTE);
  await fixes.back(alarm.id);
  expect(position()).toBe('confirm protection');
});

test('a fault that comes back during the fix can still be closed', async () => {
  const { railway, alarm, phone, answer } = await setUp();
  await railway.post(eventOf('clear', { at: minutesAgo(5) }), eventOf('raise'));
  await phone.settle();
  const refusal = () =>
    refusalOf(phone.view.alarms.get(alarm.id), 'close', phone.view.user);
  expect(refusal()).toBe('not_acknowledged');

  await answer('motor');
  expect(refusal()).toBeNull();
  await phone.act('close', alarm);
  await phone.settle();
  expect((await alarmOn(railway, alarm)).state).toBe('closed');
});

test('an entry that is only missing from the cache is not written twice', async () => {
  const { railway, alarm, phone, fixes, stop, answer } = await setUp();
  await fixes.show(alarm.id)();
  await answer('motor');
  await phone.settle();
  await phone.cached();
  await expect
    .poll(() => [...phone.disk.values.keys()].join())
    .not.toContain('queue/');
  stop();
  phone.goOffline();
  phone.kill();
  phone.disk.values.delete('cache/manifest');
  await phone.start();

  const restarted = (await fixesOn(phone)).fixes;
  await restarted.end(alarm.id);
  expect(phone.view.writes).toEqual([]);

  phone.goOnline();
  await phone.settle();
  await restarted.end(alarm.id);
  await phone.settle();
  expect((await entriesOn(railway)).map((one) => one.guidedPath)).toEqual([
    ['Is protection in place? · Confirmed', 'Does the motor run? · Yes'],
  ]);
  expect(restarted.store.getState().fixes.size).toBe(0);
});

test('a path whose entry was deleted goes into a new one', async () => {
  const { railway, alarm, phone, fixes, answer } = await setUp();
  await fixes.show(alarm.id)();
  await phone.settle();
  phone.goOffline();
  const [first] = await entriesOn(railway);
  await phone.remove(first.id);

  await answer('motor');
  await fixes.end(alarm.id);
  phone.goOnline();
  await phone.settle();
  const entries = await entriesOn(railway);
  expect(entries.map(({ guidedPath }) => guidedPath.length)).toEqual([2]);
});
