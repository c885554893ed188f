import { randomUUID } from 'node:crypto';

import { alarmsApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { readStoredAlarm } from '../../src/features/alarms/store';
import { act, newRailway } from '../support/railway';

test('an alarm goes from raised to closed, with its history', async () => {
  const { raise, alarms, maintainer } = await newRailway();
  const raised = await raise({ severity: 'minor' });
  const replies = [
    await act(maintainer, 'acknowledge', raised),
    await act(maintainer, 'start', raised),
    await act(maintainer, 'contact_support', raised, { channel: 'call' }),
    await act(maintainer, 'close', raised, {
      resolutionNote: 'New fuse',
      guidedPath: ['Fuse intact? No'],
    }),
  ].map(({ body }) => body);

  const versions = [raised, ...replies].map(({ updatedAt }) => updatedAt);
  expect(versions).toEqual([...new Set(versions)].sort());
  expect(await alarms({ state: 'historic' })).toEqual([replies[3]]);
  expect(replies[3]).toMatchObject({
    state: 'closed',
    assigneeId: maintainer.id,
    resolutionCode: 'REPAIRED',
    resolutionNote: 'New fuse',
    workOrderSync: 'none',
  });
  const { items } = await maintainer.call(alarmsApi.events, {
    params: { id: raised.id },
  });
  expect(items).toMatchObject([
    { kind: 'raised', actorId: null },
    { kind: 'acknowledged', actorId: maintainer.id },
    { kind: 'started' },
    { kind: 'support_contacted', channel: 'call' },
    { kind: 'closed', guidedPath: ['Fuse intact? No'] },
  ]);
});

test('only a manager closes a raised alarm, and closed is final', async () => {
  const { raise, maintainer, manager } = await newRailway();
  const alarm = await raise();
  expect((await act(maintainer, 'close', alarm)).body).toMatchObject({
    status: 409,
    code: 'impossible_transition',
    current: { state: 'raised' },
  });
  const { body: closed } = await act(manager, 'close', alarm);
  for (const action of ['acknowledge', 'start', 'assign', 'close']) {
    const { body } = await act(manager, action, closed, {
      assigneeId: manager.id,
    });
    expect(body.code).toBe('impossible_transition');
  }
});

test("a close needs one of the organisation's resolution codes", async () => {
  const { raise, alarms, manager } = await newRailway({
    resolutionCodes: ['GREASED'],
  });
  const alarm = await raise({ severity: 'minor' });
  for (const resolutionCode of [undefined, ' ', 'REPAIRED']) {
    const { body } = await act(manager, 'close', alarm, { resolutionCode });
    expect([body.status, body.detail]).toEqual([
      400,
      expect.stringContaining('resolutionCode'),
    ]);
  }
  expect(await alarms()).toEqual([alarm]);
  const closed = await act(manager, 'close', alarm, {
    resolutionCode: 'GREASED',
  });
  expect(closed.status).toBe(200);
});

test('an assignee is an active, licensed user of the organisation', async () => {
  const { raise, manager, addUser } = await newRailway();
  const alarm = await raise();
  const former = await addUser({ active: false });
  const unlicensed = await addUser({ contractActive: false });
  const stranger = (await newRailway()).maintainer;
  for (const assigneeId of [
    randomUUID(),
    former.id,
    unlicensed.id,
    stranger.id,
  ]) {
    const { body } = await act(manager, 'assign', alarm, { assigneeId });
    expect([body.status, body.detail]).toEqual([
      400,
      expect.stringContaining('assigneeId'),
    ]);
  }
});

test('assigning is news, unless to oneself', async () => {
  const { raise, manager, maintainer, scope } = await newRailway();
  const alarm = await raise();
  const notices = [];
  for (const { id } of [manager, maintainer]) {
    await act(manager, 'assign', alarm, { assigneeId: id });
    notices.push((await readStoredAlarm(scope, alarm.id)).notice);
  }
  expect(notices).toEqual([1, 2]);
});
