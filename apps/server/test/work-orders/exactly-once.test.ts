import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer } from '../support';
import { SYSTEMS } from '../support/work-order-systems';
import { connectedRailway, firstCreate, NOT_SENT, SENT } from './support';

const LONGEST_BACKOFF_MS = 600;

let server;
beforeAll(async () => {
  server = await startTestServer({
    MMS_TIMEOUT_MS: '400',
    WORK_ORDER_BACKOFF_MS: `10,10,${LONGEST_BACKOFF_MS}`,
  });
});
afterAll(() => server.close());

const creates = (calls) => calls.filter(({ call }) => call === 'create');

describe.each(SYSTEMS)('$name', ({ start }) => {
  test.each(['drop_reply', 'commit_and_fail', 'commit_late'])(
    'a create that ends in %s is found, not repeated',
    async (behaviour) => {
      const { close, until, behave, calls, system } = await connectedRailway(
        start,
        server,
      );
      system.controls.lateCommitMs = 500;
      behave(firstCreate(behaviour));
      const { workOrderId } = await until(await close(), SENT);
      expect(system.orders).toMatchObject([{ number: workOrderId }]);
      expect(creates(calls)).toHaveLength(1);
    },
  );
});

test('not even a manual retry creates during the hold', async () => {
  const { close, until, retry, behave, calls } = await connectedRailway(
    undefined,
    server,
  );
  // Three searches fail, and then the last attempt's create.
  behave((call) => (calls.length <= 3 || call === 'create' ? 'fail' : 'ok'));
  const alarm = await until(await close(), NOT_SENT);

  behave(() => 'ok');
  await Promise.all([retry(alarm), retry(alarm)]);
  await until(alarm, { ...SENT, workOrderAttempts: 1 });
  const [first, second, ...more] = creates(calls);
  expect(second.at - first.at).toBeGreaterThanOrEqual(LONGEST_BACKOFF_MS);
  expect(more).toEqual([]);
});

test('an order that the system has, as after a restore, is adopted', async () => {
  const { close, until, retry, behave, system } = await connectedRailway(
    undefined,
    server,
  );
  behave(() => 'fail');
  const alarm = await until(await close(), NOT_SENT);
  system.orders.push({ number: 'WO-7', reference: alarm.reference });

  behave(() => 'ok');
  await retry(alarm);
  await until(alarm, { ...SENT, workOrderId: 'WO-7' });
  expect(system.orders).toHaveLength(1);
});
