import { once } from 'node:events';

import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../../src/features/accounts/tables';
import { newOrganisation } from '../support';
import { addAssets, listen } from './support';

test("a change is signalled to its own organisation's phones only", async () => {
  const [ours, theirs] = [await newOrganisation(), await newOrganisation()];
  const near = await listen(ours.server.url, ours.maintainer.token);
  const far = await listen(ours.server.url, theirs.maintainer.token);

  await addAssets(ours.scope);
  await expect.poll(() => near.signals).toBe(2);
  far.socket.ping();
  await once(far.socket, 'pong');
  expect(far.signals).toBe(1);
});

test('a socket without a valid access token hears nothing', async () => {
  const { server, feed } = await newOrganisation();
  expect(await listen(server.url, feed.token)).toMatchObject({
    signals: 0,
    closedWith: 1008,
  });
});

test.each([{ active: false }, { contractActive: false }])(
  '%o closes the socket',
  async (change) => {
    const { server, scope, maintainer, colleague } = await newOrganisation();
    const refused = await listen(server.url, maintainer.token);
    const other = await listen(server.url, colleague.token);

    await scope.write((tx) =>
      tx.update(users, eq(users.id, maintainer.id), change),
    );
    await expect.poll(() => refused.closedWith).toBe(1008);
    expect(other.closedWith).toBeUndefined();
  },
);
