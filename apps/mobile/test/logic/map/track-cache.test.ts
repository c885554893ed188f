import { ok } from 'neverthrow';
import { expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';

import { fail } from '@/core/failures';
import { createTrackRepository } from '@/features/map/data/track-repository';

import { memoryPorts } from '../../support/memory-ports';

const coordinates = [
  [
    [8, 50],
    [9, 51],
  ],
];

function storeFirstVersion(hasAllData = true) {
  const { storage, disk } = memoryPorts();
  const geometry = { type: 'MultiLineString', coordinates };
  const call = vi.fn(async () => fail('offline'));
  call.mockResolvedValueOnce(ok({ version: 'v1', geometry }));
  const view = createStore(() => ({}));
  const store = createStore(() => ({ session: { status: 'signedIn' } }));
  const tracks = createTrackRepository({
    storage,
    api: { call },
    sync: { view },
    session: { store },
  });
  const stop = tracks.keepCurrent();
  view.setState({ connection: 'online', tracksVersion: 'v1', hasAllData });
  return { tracks, stop, call, disk, store };
}

test('without signal the stored lines are shown, even outdated ones', async () => {
  const { tracks, call } = storeFirstVersion();
  expect(await tracks.load('v1')).toEqual(ok(coordinates));
  expect(call).toHaveBeenCalledTimes(1);
  expect(await tracks.load('v2')).toEqual(ok(coordinates));
});

test('the lines wait until the first sync is over', async () => {
  const { tracks, call } = storeFirstVersion(false);
  await tracks.load('');
  expect(call).not.toHaveBeenCalled();
});

test.each([
  ['signedIn', 1],
  ['signedOut', 0],
])('stopping while %s leaves %d stored', async (status, count) => {
  const { tracks, stop, disk, store } = storeFirstVersion();
  store.setState({ session: { status } });
  stop();
  await tracks.load('');
  expect(disk.values.size).toBe(count);
});
