import { randomUUID } from 'node:crypto';

import { expect, test, vi } from 'vitest';

import { alarms } from '../../src/features/alarms/tables';
import { createIntake } from '../../src/features/feed/intake';
import { parseBatch } from '../../src/features/feed/screening';
import { eventOf, newRailway } from '../support/railway';

const callOf = (events) => ({
  ...parseBatch(events),
  isHeartbeat: true,
});

/** Hands in batches so that none has been started before the last is in. */
function postAtOnce(scope, batches) {
  const [take, keyId] = [createIntake(60_000), randomUUID()];
  return Promise.all(
    batches.map((events) => take(scope, keyId, callOf(events))),
  );
}

test('batches that share a transaction each get their own answer', async () => {
  const { scope } = await newRailway();
  const first = eventOf('raise', { severity: 'minor' });
  const results = await postAtOnce(scope, [
    [first],
    [first],
    [{ ...first, assetId: 'S1', eventId: 'other' }, 'junk'],
  ]);

  expect(results).toMatchObject([
    { accepted: 1, duplicates: 0, rejected: [] },
    { accepted: 0, duplicates: 1, rejected: [] },
    { accepted: 1, duplicates: 0, rejected: [{ index: 1 }] },
  ]);
  const [one, other] = await scope.select(alarms).orderBy(alarms.assetId);
  expect([one.assetId, other.assetId]).toEqual(['P1', 'S1']);
  expect(one.raisedAt).toBe(first.at);
  expect(one.events[0].recordedAt).toBe(other.events[0].recordedAt);
});

test('a transaction that could not begin does not fail the next batch', async () => {
  const { scope } = await newRailway();
  const take = createIntake(60_000);
  vi.spyOn(scope, 'write').mockRejectedValueOnce(new Error('Away'));
  const post = () => take(scope, scope.orgId, callOf([]));
  await expect(post()).rejects.toThrow('Away');
  expect(await post()).toMatchObject({ accepted: 0 });
});
