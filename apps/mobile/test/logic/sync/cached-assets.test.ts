import { expect, onTestFinished, test, vi } from 'vitest';

import { ReplicaCache } from '@/core/sync/replica/cache';

import { memoryPorts } from '../../support/memory-ports';
import { assetRow, syncWith } from './support/network-pages';
import { newPhone, newRailway } from './support/phone';

const holdsAssets = (text) => text.startsWith('[["');

/** A stopped phone with several chunks of cached assets. */
async function stoppedPhone() {
  const railway = await newRailway();
  const phone = await newPhone(railway);
  await syncWith(phone, {
    assets: Array.from({ length: 1000 }, (_, n) => assetRow(n, 'degraded')),
  });
  await phone.cached();
  const counts = phone.view.assets.counts();
  const { user } = phone.view;
  const cache = new ReplicaCache(
    phone.core.session.account(),
    memoryPorts(phone.disk),
  );
  phone.goOffline();
  phone.kill();
  return { phone, counts, cache, load: () => cache.load(user) };
}

test('a start without signal has every asset', async () => {
  const { phone, counts } = await stoppedPhone();

  await phone.start();

  const { assets } = phone.view;
  expect(assets.counts()).toEqual(counts);
  expect(assets.get('A700').name).toBe('Weiche 700 – Süd');
  expect(assets.get('A999').status).toBe('degraded');
});

test('a start parses only the chunk of an asset that is asked for', async () => {
  const { counts, load } = await stoppedPhone();
  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());
  const { assets } = await load();

  expect(assets.counts()).toEqual(counts);
  expect(assets.get('A700').name).toBe('Weiche 700 – Süd');
  expect(assets.get('A70000')).toBeUndefined();

  const texts = parse.mock.calls.map(([text]) => text);
  expect(texts.filter(holdsAssets)).toHaveLength(1);
});

test('changes that arrive before the assets are read lose none of them', async () => {
  const { counts, cache, load } = await stoppedPhone();
  const replica = await load();

  replica.assets.put(assetRow(700, 'failed'));
  await cache.save(replica);
  const second = await load();
  second.assets.put(assetRow(1000, 'failed'));
  await cache.save(second);

  const { assets } = await load();
  expect(assets.get('A1000').status).toBe('failed');
  expect(assets.counts()).toEqual({
    ...counts,
    degraded: counts.degraded - 1,
    failed: counts.failed + 2,
  });
  expect(assets.idsOfStatus('degraded')).toHaveLength(counts.degraded - 1);
  expect(assets.idsOfStatus('failed')).toHaveLength(counts.failed + 2);
});

test('assets that turn out to be garbled are fetched again', async () => {
  const { phone } = await stoppedPhone();
  for (const [key, text] of phone.disk.values) {
    if (holdsAssets(text))
      phone.disk.values.set(key, text.replace('"S1"', '?'));
  }

  await phone.start();
  await expect.poll(() => phone.view.assets.rows.isDamaged).toBe(true);
  expect(phone.view.assets.get('S1')).toBeUndefined();
  phone.goOnline();
  await phone.settle();

  expect(phone.view.assets.get('S1')).toBeDefined();
});
