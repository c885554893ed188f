import { workOrdersApi } from '@fault-tracker/contract';
import { mmsApi } from '@fault-tracker/contract/admin';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';

import { AdjustableClock } from '../../src/core/adjustable-clock';
import { messages } from '../../src/features/alerts/tables';
import { markOrdersAsPossiblySent } from '../../src/features/work-orders/after-restore';
import { startTestServer } from '../support';
import { act } from '../support/railway';
import { SYSTEMS } from '../support/work-order-systems';
import {
  connectedRailway,
  firstCreate,
  MINUTE,
  NOT_SENT,
  SENT,
} from './support';

const clock = new AdjustableClock();
let server;
beforeAll(async () => {
  server = await startTestServer({ WORK_ORDER_BACKOFF_MS: '' }, { clock });
});
afterAll(() => server.close());

const CHECKING = {
  workOrderRetryAt: expect.any(String),
  workOrderError: expect.stringMatching(/^checking/),
};

async function setUp(start?) {
  const railway = await connectedRailway(start, server);
  return {
    ...railway,
    creates: () => railway.calls.filter(({ call }) => call === 'create'),
    /** Closes an alarm as the maintainer. */
    async close(faultCode = 'A') {
      const { maintainer, raise } = railway;
      const raised = await raise({ faultCode, severity: 'minor' });
      const taken = await act(maintainer, 'acknowledge', raised);
      return (await act(maintainer, 'close', taken.body)).body;
    },
    async after(minutes, alarm) {
      await clock.advance(minutes * MINUTE);
      return railway.read(alarm);
    },
    told: async () =>
      (await railway.scope.select(messages))
        .filter(({ alarmId }) => alarmId)
        .flatMap(({ userIds }) => userIds),
    decide: (user, { id }, workOrderId?) =>
      user.send(workOrdersApi.decide, {
        params: { id },
        body: { workOrderId },
      }),
  };
}

describe.each(SYSTEMS)('$name', ({ start }) => {
  test.each(['drop_reply', 'commit_and_fail', 'proxy_timeout'])(
    'a create that ends in %s is found, not repeated',
    async (behaviour) => {
      const { close, after, behave, creates, system } = await setUp(start);
      system.controls.lateCommitMs = 5 * MINUTE;
      behave(firstCreate(behaviour));
      const { workOrderId } = await after(6, await close());
      expect(system.orders).toMatchObject([{ number: workOrderId }]);
      expect(creates()).toHaveLength(1);
    },
  );

  test("a search that ignores its filter gives no other order's number", async () => {
    const { close, after, behave, system, decide, manager } =
      await setUp(start);
    system.orders.push({ number: '7', reference: 'OTHER', fields: {} });
    system.controls.ignoresFilter = true;
    const { workOrderId, reference } = await after(0, await close());
    expect(system.orders[1]).toMatchObject({ number: workOrderId, reference });

    behave(firstCreate('drop_reply'));
    const lost = await after(1, await close('B'));
    expect(lost.workOrderError).toMatch(/^search_ignored/);
    const { number } = system.orders[2];
    expect((await decide(manager, lost, number)).body).toMatchObject({
      ...SENT,
      workOrderId: number,
    });
    expect(system.orders).toHaveLength(3);
  });
});

test('after a create with no answer it checks for ten minutes, at no cost in retries', async () => {
  const { close, after, behave, creates, system, told } = await setUp();
  system.controls.lateCommitMs = Infinity;
  behave(firstCreate('proxy_timeout'));
  const alarm = await close();
  expect(await after(0, alarm)).toMatchObject(CHECKING);
  behave(() => 'fail');
  expect(await after(9, alarm)).toMatchObject({
    ...CHECKING,
    workOrderAttempts: 1,
  });
  behave(() => 'ok');
  expect(await after(2, alarm)).toMatchObject(SENT);
  const [first, second] = creates();
  expect(second.at - first.at).toBeGreaterThanOrEqual(10 * MINUTE);
  expect(await told()).toEqual([]);
});

test('the last attempt is checked too, and then the person who closed is told', async () => {
  const { close, after, behave, calls, system, told, maintainer } =
    await setUp();
  system.controls.lateCommitMs = Infinity;
  behave((call) =>
    calls.length <= 3 ? 'fail' : call === 'create' ? 'proxy_timeout' : 'ok',
  );
  const alarm = await close();
  expect(await after(5, alarm)).toMatchObject(CHECKING);
  expect(await after(7, alarm)).toMatchObject({
    ...NOT_SENT,
    workOrderAttempts: 4,
    workOrderError: 'no_answer',
  });
  expect(await told()).toEqual([maintainer.id]);
});

test("not even a manual retry creates soon after the system's own error", async () => {
  const { close, after, retry, behave, calls, creates } = await setUp();
  // Three searches fail, and then the last attempt's create.
  behave((call) => (calls.length <= 3 || call === 'create' ? 'fail' : 'ok'));
  const alarm = await close();
  expect(await after(0.7, alarm)).toMatchObject(NOT_SENT);

  behave(() => 'ok');
  await Promise.all([retry(alarm), retry(alarm)]);
  expect(await after(1, alarm)).toMatchObject({
    ...SENT,
    workOrderAttempts: 1,
  });
  const [first, second, ...more] = creates();
  expect(second.at - first.at).toBeGreaterThanOrEqual(30_000);
  expect(more).toEqual([]);
});

test('after a change of system, only a manager can send a lost order again', async () => {
  const {
    close,
    after,
    behave,
    system,
    told,
    decide,
    admin,
    manager,
    maintainer,
  } = await setUp();
  system.controls.lateCommitMs = Infinity;
  behave(firstCreate('proxy_timeout'));
  const alarm = await after(0, await close());
  const next = await SYSTEMS[1].start();
  onTestFinished(next.close);
  await admin.call(mmsApi.set, { body: next.settings });
  const undecided = {
    ...NOT_SENT,
    workOrderError: expect.stringMatching(/^system_changed/),
  };
  expect(await after(11, alarm)).toMatchObject(undecided);
  expect((await told()).sort()).toEqual(
    [admin.id, manager.id, maintainer.id].sort(),
  );

  await manager.call(workOrdersApi.retryAll);
  expect((await decide(maintainer, alarm)).status).toBe(403);
  expect(await after(1, alarm)).toMatchObject(undecided);
  expect(next.orders).toEqual([]);

  await decide(manager, alarm);
  expect(await after(0, alarm)).toMatchObject({ workOrderId: '10000001' });
  expect((await decide(admin, alarm, 'WO-1')).body).toMatchObject({
    code: 'impossible_transition',
  });
});

test('a hold that a fast clock dated ends in the usual time', async () => {
  const { close, after, behave, system } = await setUp();
  system.controls.lateCommitMs = Infinity;
  behave(firstCreate('proxy_timeout'));
  const alarm = await close();
  await clock.jump(-24 * 60 * MINUTE);
  expect(await after(9, alarm)).toMatchObject(CHECKING);
  expect(await after(2, alarm)).toMatchObject(SENT);
});

test('an order that the system has, as after a restore, is adopted', async () => {
  const { close, after, retry, behave, system } = await setUp();
  behave(() => 'fail');
  const alarm = await after(1, await close());
  system.orders.push({ number: 'WO-7', reference: alarm.reference });

  behave(() => 'ok');
  await retry(alarm);
  expect(await after(0, alarm)).toMatchObject({ ...SENT, workOrderId: 'WO-7' });
  expect(system.orders).toHaveLength(1);
});

test('a clock that jumps forward does not shorten a hold', async () => {
  const { close, after, behave, system } = await setUp();
  system.controls.lateCommitMs = Infinity;
  behave(firstCreate('proxy_timeout'));
  const alarm = await after(0, await close());
  await clock.jump(60 * MINUTE);
  expect(await after(9, alarm)).toMatchObject(CHECKING);
  expect(await after(2, alarm)).toMatchObject(SENT);
});

test('after a restore, an order that a search rules out is sent once the hold is over', async () => {
  const { raise, manager, scope, after, system } = await setUp();
  const alarm = await raise({ severity: 'minor' });
  const { config } = server.runtime.services;
  await scope.write((tx) => markOrdersAsPossiblySent(tx, config));

  await act(manager, 'close', alarm);
  expect(await after(9, alarm)).toMatchObject(CHECKING);
  expect(await after(2, alarm)).toMatchObject(SENT);
  expect(system.orders).toHaveLength(1);
});

test('a decision that waited on a phone while the order was sent again is refused', async () => {
  const { close, after, behave, system, decide, manager, scope } =
    await setUp();
  system.orders.push({ number: '7', reference: 'OTHER', fields: {} });
  system.controls.ignoresFilter = true;
  behave((call) => (call === 'create' ? 'drop_reply' : 'ok'));
  const alarm = await after(1, await close());
  const [{ texts }] = await scope.select(messages);
  expect(texts.en.body).toMatch(/A manager has to check and decide/);

  const occurredAt = scope.now;
  await decide(manager, alarm);
  await after(11, alarm);
  const late = await manager.send(workOrdersApi.decide, {
    params: { id: alarm.id },
    body: { occurredAt, sentAt: scope.now },
  });
  expect(late.body).toMatchObject({ code: 'impossible_transition' });
});
