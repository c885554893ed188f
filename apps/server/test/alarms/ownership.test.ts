import { holdOf } from '@fault-tracker/contract';
import { userAdminApi } from '@fault-tracker/contract/admin';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../../src/features/accounts/tables';
import { alarmsFeature } from '../../src/features/alarms/feature';
import { organisations } from '../../src/features/organisations/tables';
import { operations } from '../../src/operations/operations';
import { sharedServer } from '../support';
import { act, minutesAgo, newRailway, queuedFor } from '../support/railway';

const DAY = 24 * 60;

test('an alarm is taken over, held and released', async () => {
  const { raise, maintainer, colleague } = await newRailway();
  const { body: mine } = await act(maintainer, 'start', await raise());
  const { body: taken } = await act(colleague, 'take', mine);
  expect(taken.assigneeId).toBe(colleague.id);

  const hold = { reason: 'Motor ordered', until: minutesAgo(-DAY) };
  const { body: held } = await act(colleague, 'hold', taken, hold);
  expect(holdOf(held, Date.now())).toMatchObject(hold);

  expect(await act(maintainer, 'release', mine)).toMatchObject({
    status: 409,
    body: { changedBy: { kind: 'taken', userId: colleague.id } },
  });
  expect(await act(maintainer, 'release', held)).toMatchObject({
    status: 403,
    body: { reason: 'not_assignee' },
  });
  const { body } = await act(colleague, 'release', held, { note: 'Day shift' });
  expect(body).toMatchObject({ state: 'raised', assigneeId: null });
  expect(holdOf(body, Date.now())).toBeNull();
});

test('a hold ends after it was made, and within 7 days', async () => {
  const { raise, maintainer } = await newRailway();
  const alarm = await raise();
  const statusOf = async (minutes, times = {}) => {
    const hold = { reason: 'Spare', until: minutesAgo(-minutes), ...times };
    return (await act(maintainer, 'hold', alarm, hold)).status;
  };
  expect(await statusOf(-10)).toBe(400);
  expect(await statusOf(7 * DAY + 5)).toBe(400);
  expect(await statusOf(-10, queuedFor(30))).toBe(200);
  expect(await statusOf(7 * DAY)).toBe(200);
});

test("deactivating a user releases their open alarms, and nobody else's", async () => {
  const { raise, alarms, maintainer, colleague, admin } = await newRailway();
  const take = async (user, faultCode) =>
    (await act(user, 'take', await raise({ faultCode }))).body;
  await take(maintainer, 'OPEN');
  await act(maintainer, 'close', await take(maintainer, 'CLOSED'));
  await take(colleague, 'OTHER');
  const { items } = await admin.call(userAdminApi.list, { query: {} });
  expect(items.find(({ id }) => id === maintainer.id).openAlarmCount).toBe(1);

  await admin.call(userAdminApi.update, {
    params: { id: maintainer.id },
    body: { active: false },
  });
  const after = (await alarms()).map((alarm) => [alarm.faultCode, alarm]);
  expect(Object.fromEntries(after)).toMatchObject({
    OPEN: { state: 'raised', assigneeId: null },
    CLOSED: { state: 'closed', assigneeId: maintainer.id },
    OTHER: { state: 'acknowledged', assigneeId: colleague.id },
  });
});

test("the end of a user's licence releases their alarms", async () => {
  const { raise, alarms, maintainer, scope } = await newRailway();
  await act(maintainer, 'take', await raise());
  const { name: org } = await scope.find(organisations, undefined);
  const { email } = await scope.find(users, eq(users.id, maintainer.id));
  const { runtime } = await sharedServer();
  await operations.licence(runtime, { org, user: email, active: false });
  expect(await alarms()).toMatchObject([{ state: 'raised', assigneeId: null }]);
});

test('a start releases the alarms that a deactivated user had kept', async () => {
  const { raise, alarms, maintainer, scope } = await newRailway();
  await act(maintainer, 'take', await raise());
  await scope.write((tx) =>
    tx.update(users, eq(users.id, maintainer.id), { active: false }),
  );
  await alarmsFeature.prepare(scope);
  expect(await alarms()).toMatchObject([{ state: 'raised', assigneeId: null }]);
});
