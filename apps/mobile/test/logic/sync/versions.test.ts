import {
  API_VERSION,
  API_VERSION_HEADER,
  OLDEST_APP_API_VERSION,
} from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { fates } from './support/network';
import { assetRow, syncWith } from './support/network-pages';
import { newPhone, newRailway } from './support/phone';
import { actionsOn } from './support/server';

async function setUp() {
  const railway = await newRailway();
  const alarm = await railway.raise();
  return { railway, alarm, phone: await newPhone(railway) };
}

test('what only a newer server knows fails no page and hides no alarm', async () => {
  const { alarm, phone } = await setUp();
  const [raised] = alarm.events;
  const newer = {
    ...alarm,
    id: 'newer',
    severity: 'catastrophic',
    state: 'snoozed',
    source: 'drone',
    workOrderSync: 'parked',
    colour: 'red',
    events: [
      { ...raised, kind: 'foreseen' },
      raised,
      { ...raised, kind: 'support_contacted', channel: 'chat' },
    ],
  };
  await syncWith(phone, {
    alarms: [newer],
    assets: [[...assetRow(1, 'melting').with(4, 'balise'), 'more']],
    documents: [{ id: 'model', kind: '3d' }],
    weather: [],
  });

  expect(phone.view.alarms.get('newer')).toEqual({
    ...alarm,
    id: 'newer',
    workOrderSync: 'pending',
    events: [raised],
  });
  expect(phone.view.assets.get('A1')).toMatchObject({
    type: 'other',
    status: 'unknown',
  });
  expect(phone.view.documents).toEqual([]);
});

const asOldApp = (config, forward) => {
  config.headers[API_VERSION_HEADER] = OLDEST_APP_API_VERSION - 1;
  return forward();
};
const fromFirstServer = async (_config, forward) => ({
  ...(await forward()),
  headers: {},
});

test.each([
  ['an app that is too old', asOldApp, 'appOutdated'],
  ['a server that is too old', fromFirstServer, 'serverOutdated'],
  [
    'an unreadable reply',
    fates.answer(200, {}, API_VERSION + 1),
    'appOutdated',
  ],
])('%s is named, and the queue waits for the update', async (_, fate, kind) => {
  const { railway, alarm, phone } = await setUp();
  const update = phone.network.on(/./, fate);
  const id = await phone.act('take', alarm);
  await expect.poll(() => phone.view.sendFailures.get(id)?.kind).toBe(kind);
  expect((await phone.core.sync.syncNow()).error.kind).toBe(kind);
  expect(phone.view.connection).toBe('online');
  expect(phone.session.status).toBe('signedIn');

  update();
  await phone.restart();
  await phone.settle();
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged', 'taken']);
});

test('a call that the server does not have yet holds up no other', async () => {
  const { railway, alarm, phone } = await setUp();
  phone.network.on(/take/, (config, forward) => {
    config.url += '-later';
    return forward();
  });
  await phone.act('take', alarm);
  await phone.act('acknowledge', alarm);
  await phone.settle();
  expect(phone.refused).toMatchObject([{ refusal: { kind: 'unknownCall' } }]);
  expect(await actionsOn(railway, alarm)).toEqual(['acknowledged']);
});

test('an updated app fetches what the last one skipped', async () => {
  const { railway, phone } = await setUp();
  const stop = phone.network.on(/sync/, async (_config, forward) => {
    const reply = await forward();
    return { ...reply, data: { ...JSON.parse(reply.data), alarms: [] } };
  });
  const skipped = await railway.raise({ assetId: 'P2' });
  await phone.settle();
  await phone.cached();
  phone.kill();
  stop();
  const manifest = JSON.parse(phone.disk.values.get('cache/manifest'));
  manifest.value.progress.apiVersion -= 1;
  phone.disk.values.set('cache/manifest', JSON.stringify(manifest));

  await phone.start();
  expect(phone.view.alarms.all()).toHaveLength(1);
  await phone.settle();
  expect(phone.view.alarms.get(skipped.id)).toBeDefined();
});
