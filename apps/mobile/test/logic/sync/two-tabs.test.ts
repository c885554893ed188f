import { expect, test } from 'vitest';

import { fates } from './support/network';
import { createPhone, newPhone, newRailway } from './support/phone';
import { actionsOn, textsOn } from './support/server';
import { createSerialQueue } from '@/core/storage/serial-queue';

/** Locks and a broadcast channel, as a browser shares them between its tabs. */
function browser() {
  const locks = {};
  const listeners = new Map();
  return () => {
    const self = {};
    return {
      tabs: {
        exclusive: (name, work) => (locks[name] ??= createSerialQueue())(work),
        announce(news) {
          for (const [listener, tab] of listeners) {
            if (tab !== self) setImmediate(listener, news);
          }
        },
        onNews(listener) {
          listeners.set(listener, self);
          return () => listeners.delete(listener);
        },
      },
    };
  };
}

async function setUp() {
  const railway = await newRailway();
  const alarm = await railway.raise();
  const adjust = browser();
  const first = await newPhone(railway, railway.maintainer, { adjust });
  await first.cached();
  const second = createPhone(railway.server.url, { adjust, disk: first.disk });
  await second.start();
  return { railway, alarm, first, second };
}

test('two tabs share one queue, and each write lands once', async () => {
  const { railway, alarm, first, second } = await setUp();
  for (const tab of [first, second]) tab.goOffline();
  await first.act('start', alarm);
  const id = await first.log('From the first');
  await expect.poll(() => second.waiting.length).toBe(2);
  await second.edit(id, 'From the second');

  for (const tab of [first, second]) tab.goOnline();
  await Promise.all([first.settle(), second.settle()]);

  expect([...first.refused, ...second.refused]).toEqual([]);
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'started']);
  expect(await textsOn(railway)).toEqual(['From the second']);

  await second.cached();
  second.goOffline();
  const third = createPhone(railway.server.url, {
    disk: { ...first.disk, values: new Map(first.disk.values) },
  });
  third.network.otherwise = fates.drop;
  await third.start();
  expect(third.view.alarms.get(alarm.id).state).toBe('in_progress');
});

test('a change of user in one tab changes the other', async () => {
  const { railway, first, second } = await setUp();

  await first.core.session.signOut();
  await expect.poll(() => second.session.status).toBe('signedOut');
  await first.signIn(railway.colleague);

  await expect.poll(() => second.view.user?.id).toBe(railway.colleague.id);
});
