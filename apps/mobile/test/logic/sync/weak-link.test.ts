import { expect, onTestFinished, test } from 'vitest';

import { BACKFILL_ROWS } from '../../../../server/src/features/sync/backfill';
import { addAssets } from '../../../../server/test/sync/support';
import { fates, heldReply } from './support/network';
import { createPhone, newPhone, newRailway } from './support/phone';
import { entriesOn } from './support/server';

const DAY = 24 * 3_600_000;

/** Lists each call from now on, as it goes out. */
function recordCalls({ network }) {
  const calls = [];
  network.otherwise = (config, forward) => {
    calls.push(config.url.split('/api')[1]);
    return forward();
  };
  return calls;
}

test('a first sync goes on after a cut and a restart, and repeats no page', async () => {
  const { assets } = BACKFILL_ROWS;
  BACKFILL_ROWS.assets = 10;
  onTestFinished(() => void (BACKFILL_ROWS.assets = assets));
  const railway = await newRailway();
  const alarm = await railway.raise();
  await addAssets(railway.scope, 50);
  const phone = createPhone(railway.server.url);
  const sent = [];
  const note = async (_config, forward) => {
    const reply = await forward();
    sent.push(...JSON.parse(reply.data).assets.map(([id]) => id));
    return reply;
  };
  phone.network.on(/sync/, note, 3);
  const mend = phone.network.on(/sync/, fates.drop);
  await phone.start();
  await phone.signIn(railway.maintainer);
  await expect.poll(() => phone.view.syncFailure).not.toBeNull();
  await phone.cached();

  await phone.restart();
  expect(phone.view.alarms.get(alarm.id)).toBeDefined();
  expect(phone.view.hasAllData).toBe(false);
  phone.network.on(/sync/, note);
  mend();
  await expect.poll(() => phone.view.hasAllData).toBe(true);
  expect(sent.filter((id) => /^A\d+$/.test(id))).toHaveLength(50);
});

test('a day later, the token is renewed unasked and a tapped alarm goes before the sync', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  await phone.cached();
  phone.kill();
  const { id } = await railway.raise();
  phone.wait(DAY);
  const [refresh, alarm] = [heldReply(), heldReply()];
  phone.network.on(/refresh/, refresh.fate, 1);
  phone.network.on(/GET \/alarms/, alarm.fate, 1);
  const others = recordCalls(phone);

  await phone.start();
  const fetched = phone.core.sync.fetchAlarm(id);
  await refresh.committed;
  refresh.release();
  await alarm.committed;
  expect(others).toEqual([]);

  alarm.release();
  expect((await fetched).value.id).toBe(id);
  await phone.settle();
  expect(phone.network.count(/refresh/)).toBe(1);
});

test.each([
  ['a page', /sync/, 'request'],
  ['a photo', /media/, 'upload'],
])(
  '%s that needs longer than the time limit gets it',
  async (_, call, limit) => {
    const timing = { request: 20_000, upload: 20_000 };
    const phone = await newPhone(await newRailway(), undefined, { timing });
    const limits = [];
    const slowly = (config, forward) => {
      const needed = 3 * timing[limit];
      limits.push(Math.round(config.timeout / timing[limit]));
      phone.wait(Math.min(needed, config.timeout));
      return config.timeout < needed ? fates.drop(config) : forward();
    };
    phone.network.on(call, slowly, 3);
    await phone.log('Slow', { photos: [await phone.takePhoto()] });
    await expect.poll(() => limits).toEqual([1, 2, 4]);
    await phone.settle();
  },
);

test('a second connection is opened before a photo fills the link', async () => {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  const calls = recordCalls(phone);
  await phone.log('With a photo', { photos: [await phone.takePhoto()] });
  await phone.settle();

  expect(calls.filter((call) => call !== '/sync')).toEqual([
    '/me',
    '/media',
    '/logbook',
  ]);
  expect(await entriesOn(railway)).toHaveLength(1);
});
