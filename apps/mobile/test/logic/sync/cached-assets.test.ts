import { expect, onTestFinished, test, vi } from 'vitest';

import { assetRow, copiesOf, syncWith } from './support/network-pages';
import { newPhone, newRailway } from './support/phone';

const holdsAssets = (text) => text.startsWith('[["');

/** A stopped phone with 10,000 cached assets, and an alarm on one of them. */
async function stoppedPhone() {
  const railway = await newRailway();
  const alarm = await railway.raise({ severity: 'minor' });
  const phone = await newPhone(railway);
  await syncWith(phone, {
    assets: Array.from({ length: 10_000 }, (_, n) => assetRow(n, 'degraded')),
    alarms: copiesOf(alarm, 1, () => ({ assetId: 'A7000' })),
  });
  await phone.cached();
  const counts = phone.view.assets.counts();
  phone.goOffline();
  phone.kill();
  return { phone, counts };
}

test('a start parses only the assets that its alarms name, and finds any other', async () => {
  const { phone, counts } = await stoppedPhone();
  const parse = vi.spyOn(JSON, 'parse');
  onTestFinished(() => parse.mockRestore());

  await phone.start();
  const { assets } = phone.view;
  const named = assets.get('A7000');

  expect(named.name).toBe('Weiche 7000 – Süd');
  expect(assets.counts()).toEqual(counts);
  expect(
    parse.mock.calls.map(([text]) => text).filter(holdsAssets),
  ).toHaveLength(1);
  expect(assets.get('A9999').status).toBe('degraded');
  expect(assets.get('A7000')).toBe(named);
});

test('assets that turn out to be garbled are fetched again', async () => {
  const { phone } = await stoppedPhone();
  for (const [key, text] of phone.disk.values) {
    if (holdsAssets(text))
      phone.disk.values.set(key, text.replace('"S1"', '?'));
  }

  await phone.start();
  await expect.poll(() => phone.view.lastSyncAt).toBeNull();
  phone.goOnline();
  await phone.settle();

  expect(phone.view.assets.get('S1')).toBeDefined();
});
