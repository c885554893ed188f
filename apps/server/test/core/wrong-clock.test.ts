import { accountsApi, logbookApi } from '@fault-tracker/contract';
import { expect, test } from 'vitest';

import { idempotencyRecords } from '../../src/core/tables';
import { clientOf, PASSWORD, startTimedServer } from '../support';
import { act, newRailway } from '../support/railway';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

async function setUp() {
  const { server, clock } = await startTimedServer();
  return { ...(await newRailway({}, server)), clock };
}

test('after a fast clock is corrected, work has its true time and versions still rise', async () => {
  const { clock, raise, manager } = await setUp();
  const alarm = await raise({ severity: 'minor' });
  await clock.jump(DAY);
  const taken = (await act(manager, 'acknowledge', alarm)).body;
  const entry = await manager.call(logbookApi.create, {
    body: { assetId: 'P1', text: 'First' },
  });
  await clock.jump(-DAY);

  const closed = (await act(manager, 'close', taken)).body;
  expect(Date.parse(closed.closedAt)).toBeLessThanOrEqual(clock.now());
  expect(closed.updatedAt > taken.updatedAt).toBe(true);

  const edit = (text) =>
    manager.send(logbookApi.edit, {
      params: { id: entry.id },
      body: { text, updatedAt: entry.updatedAt },
    });
  expect((await edit('Second')).body.updatedAt > entry.updatedAt).toBe(true);
  expect((await edit('Stale')).status).toBe(409);
});

test('a fast clock leaves no lock-out and no long-lived token behind', async () => {
  const { server, clock, anonymous, manager } = await setUp();
  const signIn = (password) =>
    anonymous.send(accountsApi.signIn, {
      body: { email: manager.user.email, password },
    });
  await clock.jump(DAY);
  const { accessToken } = (await signIn(PASSWORD)).body;
  for (let tries = 0; tries < 10; tries += 1) await signIn('wrong-password');
  expect((await signIn(PASSWORD)).status).toBe(429);

  await clock.jump(-DAY);
  expect((await signIn(PASSWORD)).status).toBe(200);
  expect(
    (await clientOf(server.url, accessToken).send(accountsApi.me)).status,
  ).toBe(401);
});

test.each([100, 200, 3650, -3650])(
  'a clock that is wrong by %i days purges no session and no idempotency key',
  async (days) => {
    const { clock, scope, raise, manager, addUser } = await setUp();
    const alarm = await raise({ severity: 'minor' });
    await act(manager, 'acknowledge', alarm, {}, 'before-the-jump');
    await clock.jump(days * DAY);
    const newcomer = await addUser();
    await clock.jump(-days * DAY);
    await clock.jump(DAY);
    await clock.jump(DAY);

    expect(await scope.count(idempotencyRecords)).toBe(1);
    for (const user of [manager, newcomer]) await user.call(accountsApi.me);
  },
);

test('what grew old during a long outage is purged a month after it', async () => {
  const { clock, scope, raise, manager } = await setUp();
  const alarm = await raise({ severity: 'minor' });
  await act(manager, 'acknowledge', alarm, {}, 'before-the-outage');
  await clock.jump(400 * DAY);
  await clock.jump(DAY);
  expect(await scope.count(idempotencyRecords)).toBe(1);

  await clock.jump(31 * DAY);
  await clock.jump(DAY);
  expect(await scope.count(idempotencyRecords)).toBe(0);
});
