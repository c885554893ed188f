import { randomUUID } from 'node:crypto';

import { guidesApi } from '@fault-tracker/contract';
import { adminGuidesApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { saveAlarms } from '../../src/features/alarms/store';
import { newAlarm } from '../../src/features/alarms/stored-alarm';
import { organisationWithGuide } from './fuse-guide';

async function setUp() {
  const organisation = await organisationWithGuide();
  const { maintainer, scope, params } = organisation;
  const alarms = ['A', 'B'].map((assetId) =>
    newAlarm(
      { assetId, ...params, severity: 'major', description: 'Dark' },
      Date.now(),
    ),
  );
  await scope.write((tx) =>
    saveAlarms(
      tx,
      alarms.map((after) => ({ after })),
    ),
  );

  const outcome = (alarm, fixed) => ({
    id: randomUUID(),
    alarmId: alarms[alarm].id,
    actionId: 'fuse',
    fixed,
  });
  const record = (body) =>
    maintainer.call(guidesApi.recordOutcome, { params, body });
  const rate = async () => {
    const [action] = (await maintainer.call(guidesApi.get, { params })).actions;
    return [action.outcomeCount, action.successRate];
  };
  return { ...organisation, outcome, record, rate };
}

test('an outcome counts once, however often it is replayed', async () => {
  const { outcome, record, rate } = await setUp();
  const failed = outcome(0, false);
  await Promise.all([record(failed), record(failed), record(failed)]);
  expect(await rate()).toEqual([1, 4 / 6]);

  await record(outcome(1, true));
  expect(await rate()).toEqual([2, 5 / 7]);
});

test('a correction replaces the result, and a replay does not undo it', async () => {
  const { outcome, record, rate } = await setUp();
  const mistaken = outcome(0, false);
  await record(mistaken);
  await record(outcome(0, true));
  await record(mistaken);
  expect(await rate()).toEqual([1, 5 / 6]);
});

test('outcomes outlast an edit of their action', async () => {
  const { guide, save, outcome, record, rate } = await setUp();
  await record(outcome(0, true));
  guide.actions[0].successRate = 0.2;
  await save({ guide });
  expect(await rate()).toEqual([1, 2 / 6]);
});

test('an outcome for a deleted guide is accepted, and a new guide starts afresh', async () => {
  const { admin, guide, params, save, outcome, record, rate } = await setUp();
  await record(outcome(0, true));
  await admin.call(adminGuidesApi.remove, { params });
  expect(await record(outcome(1, true))).toEqual({ ok: true });

  await save({ guide });
  expect(await record({ ...outcome(1, true), actionId: 'gone' })).toEqual({
    ok: true,
  });
  expect(await rate()).toEqual([0, 0.8]);
  await record(outcome(0, false));
  expect(await rate()).toEqual([1, 4 / 6]);
});

test("an outcome on another organisation's alarm is not found", async () => {
  const [{ maintainer, params }, other] = [await setUp(), await setUp()];
  const body = other.outcome(0, true);
  expect(
    (await maintainer.send(guidesApi.recordOutcome, { params, body })).status,
  ).toBe(404);
});

test('a result that is taken back counts nowhere', async () => {
  const { outcome, record, rate } = await setUp();
  await record(outcome(0, true));
  await record(outcome(0, null));
  await record(outcome(0, null));
  expect(await rate()).toEqual([0, 0.8]);
});

test("taking a result back leaves an earlier fix's standing", async () => {
  const { outcome, record, rate } = await setUp();
  await record({ ...outcome(0, false), fixId: randomUUID() });
  const before = await rate();
  const fixId = randomUUID();
  await record({ ...outcome(0, true), fixId });
  await record({ ...outcome(0, null), fixId });
  expect(await rate()).toEqual(before);
});
