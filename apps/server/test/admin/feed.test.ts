import { feedApi } from '@fault-tracker/contract';
import { feedAdminApi } from '@fault-tracker/contract/admin';
import { expect, test } from 'vitest';

import { clientOf, newOrganisation } from '../support';
import { eventOf } from '../support/railway';

test('a feed key is shown once and works until it is revoked', async () => {
  const { admin, server } = await newOrganisation();
  const { id, secret } = await admin.call(feedAdminApi.createKey, {
    body: { name: 'Control centre' },
  });
  const heartbeat = async () =>
    (
      await clientOf(server.url, secret).send(feedApi.events, {
        body: { events: [] },
      })
    ).status;
  expect((await admin.call(feedAdminApi.health)).lastContactAt).toBeNull();

  expect(await heartbeat()).toBe(200);
  const { lastContactAt, silent } = await admin.call(feedAdminApi.health);
  const { items } = await admin.call(feedAdminApi.keys);
  expect(silent).toBe(false);
  expect(items).toMatchObject([{ id, lastContactAt }, { lastContactAt: null }]);
  expect(JSON.stringify(items)).not.toContain(secret);

  const stranger = (await newOrganisation()).admin;
  expect(
    (await stranger.send(feedAdminApi.revokeKey, { params: { id } })).status,
  ).toBe(404);
  await admin.call(feedAdminApi.revokeKey, { params: { id } });
  expect(await heartbeat()).toBe(401);
});

test('rejected events are listed newest first, each once', async () => {
  const { admin, feed } = await newOrganisation();
  for (const ids of [['A', 'B'], ['C']]) {
    const events = ids.map((assetId) =>
      eventOf('status', { assetId, status: 'ok' }),
    );
    await feed.call(feedApi.events, { body: { events } });
  }
  const first = await admin.call(feedAdminApi.rejected, {
    query: { limit: 2 },
  });
  const rest = await admin.call(feedAdminApi.rejected, {
    query: { cursor: first.nextCursor },
  });
  const listed = [...first.items, ...rest.items].map(({ assetId }) => assetId);
  expect(listed[0]).toBe('C');
  expect(listed.sort()).toEqual(['A', 'B', 'C']);
});
