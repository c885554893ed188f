import { feedAdminApi } from '@fault-tracker/contract/admin';
import { desc, eq } from 'drizzle-orm';

import { route } from '../../core/http/route';
import { readNewestFirst } from '../../core/paging';
import { notFound } from '../../core/problem';
import { readContacts, stateOf } from '../feed/contacts';
import { readFeedHealth } from '../feed/health';
import { feedContacts, rejectedEvents } from '../feed/tables';
import { createFeedKey } from '../organisations/organisations';
import { feedKeys } from '../organisations/tables';

export const feedRoutes = [
  route(feedAdminApi.health, ({ scope, config }) =>
    readFeedHealth(scope, scope.now, config.feedSilenceMs),
  ),

  route(feedAdminApi.rejected, ({ scope, query }) =>
    readNewestFirst(rejectedEvents, 'receivedAt', query, (afterCursor) =>
      scope.select(rejectedEvents, afterCursor),
    ),
  ),

  route(feedAdminApi.keys, async ({ scope, config }) => {
    const keys = await scope.select(feedKeys).orderBy(desc(feedKeys.createdAt));
    const contacts = await readContacts(scope);
    const items = keys.map((key) => {
      const contact = contacts.find(({ keyId }) => keyId === key.id);
      return {
        ...key,
        lastContactAt: contact?.lastContactAt ?? null,
        state: stateOf(contact, scope.now, config.feedSilenceMs),
      };
    });
    return { items, nextCursor: null };
  }),

  route(feedAdminApi.createKey, ({ commit, body }) =>
    commit(async (tx) => {
      const { key, ...stored } = await createFeedKey(tx, body.name);
      return { ...stored, secret: key };
    }),
  ),

  route(feedAdminApi.revokeKey, ({ commit, params }) =>
    commit(async (tx) => {
      const deleted = await tx.delete(feedKeys, eq(feedKeys.id, params.id));
      if (deleted === 0) throw notFound('Feed key');
      // A revoked key is no longer silent.
      tx.announce(feedContacts);
      return { ok: true };
    }),
  ),
];
