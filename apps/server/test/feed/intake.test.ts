import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { alarms } from '../../src/features/alarms/tables';
import { createIntake } from '../../src/features/feed/intake';
import { parseBatch } from '../../src/features/feed/screening';
import { eventOf, newRailway } from '../support/railway';

/** Hands in batches so that none has been started before the last is in. */
function postAtOnce(scope, batches) {
  const [take, keyId] = [createIntake(60_000), randomUUID()];
  return Promise.all(
    batches.map((events) => take(scope, keyId, parseBatch(events))),
  );
}

test('batches that share a transaction each get their own answer', async () => {
  const { scope } = await newRailway();
  const first = eventOf('raise', { severity: 'minor' });
  const results = await postAtOnce(scope, [
    [first],
    [{ ...first, assetId: 'P2' }],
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

test('batches on one asset are applied in turn', async () => {
  const { scope } = await newRailway();
  await postAtOnce(scope, [
    [eventOf('status', { status: 'failed' })],
    [eventOf('raise')],
  ]);
  const stored = await scope.select(alarms).orderBy(alarms.faultCode);
  expect(stored.map(({ faultCode }) => faultCode)).toEqual([
    'EQUIPMENT_FAILED',
    'PTS-NO-DET',
  ]);
});

test('a transaction that could not begin does not fail the next batch', async () => {
  const { scope } = await newRailway();
  const take = createIntake(60_000);
  const away = {
    orgId: scope.orgId,
    write: () => Promise.reject(new Error('Away')),
  };
  const post = (to) => take(to, scope.orgId, parseBatch([]));
  await expect(post(away)).rejects.toThrow('Away');
  expect(await post(scope)).toMatchObject({ accepted: 0 });
});
