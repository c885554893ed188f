import { logbookApi, syncApi } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';

import { users } from '../../src/features/accounts/tables';
import { sendMessage } from '../../src/features/alerts/send-message';
import { ConnectedPhones } from '../../src/features/sync/connected-phones';
import { newOrganisation } from '../support';
import { addAlarms, addAssets, replicaOf } from './support';

test('of many phones, each is told after the last change, and no more than needed', async () => {
  const phones = new ConnectedPhones();
  const sockets = Array.from({ length: 250 }, () => ({ send: vi.fn() }));
  for (const socket of sockets) phones.sockets.set(socket, 'session');

  phones.signal();
  const toldOfFirst = sockets.map(({ send }) => send.mock.calls.length);
  phones.signal();
  expect(toldOfFirst).toContain(0);
  await expect
    .poll(() => sockets.map(({ send }) => send.mock.calls.length))
    .toEqual(toldOfFirst.map((count) => count + 1));
});

/** Two users who sync at once from one cursor, after a change. */
async function pagesAfter(change) {
  const organisation = await newOrganisation();
  const { scope, maintainer, colleague } = organisation;
  await addAssets(scope);
  const { cursor } = await replicaOf(maintainer).sync();
  await change(organisation);
  const pages = await Promise.all(
    [maintainer, colleague].map((user) =>
      user.call(syncApi.changes, { query: { cursor } }),
    ),
  );
  return { ...organisation, pages };
}

test('phones that sync at once all get what is common', async () => {
  const { pages } = await pagesAfter(({ scope }) =>
    addAlarms(scope, Array(20).fill({})),
  );
  expect(pages.map(({ alarms }) => alarms.length)).toEqual([20, 20]);
});

test.each(['br', 'gzip', 'identity'])(
  'a large page that phones share comes whole as %s',
  async (encoding) => {
    const { scope, maintainer } = await newOrganisation();
    await addAssets(scope);
    const { cursor } = await replicaOf(maintainer).sync();
    await addAlarms(scope, Array(400).fill({}));

    const ask = (accepted) =>
      maintainer.send(syncApi.changes, {
        query: { cursor },
        headers: { 'accept-encoding': accepted },
      });
    const [, { headers, body }] = await Promise.all([ask('br'), ask(encoding)]);
    expect(headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(body.alarms).toHaveLength(400);
  },
);

test("they do not get each other's entries", async () => {
  const { pages } = await pagesAfter(({ maintainer }) =>
    maintainer.call(logbookApi.create, {
      body: { assetId: 'A0', text: 'My own' },
    }),
  );
  expect(pages.map(({ logbook }) => logbook.length)).toEqual([1, 0]);
});

test("nor each other's profile", async () => {
  const { pages, maintainer, colleague } = await pagesAfter(
    ({ scope, maintainer }) =>
      scope.write((tx) =>
        tx.update(users, eq(users.id, maintainer.id), { language: 'de' }),
      ),
  );
  expect(pages.map(({ user }) => user.id)).toEqual([
    maintainer.id,
    colleague.id,
  ]);
});

test("nor each other's messages", async () => {
  const { pages } = await pagesAfter(({ scope, maintainer }) =>
    scope.write((tx) =>
      sendMessage(
        tx,
        { userIds: [maintainer.id] },
        { kind: 'feed_silent', keyName: 'North', since: tx.now },
      ),
    ),
  );
  expect(pages.map(({ messages }) => messages.length)).toEqual([1, 0]);
});
