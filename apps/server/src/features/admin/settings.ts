import { settingsApi, type Setup } from '@fault-tracker/contract/admin';
import { and, eq, isNotNull, type SQL, sql } from 'drizzle-orm';

import { requireExpectedValues } from '../../core/expected-values';
import { route } from '../../core/http/route';
import type { OrgTable, Reader } from '../../core/scope/reader';
import { users } from '../accounts/tables';
import { alarms } from '../alarms/tables';
import { assets } from '../assets/tables';
import { guides } from '../guides/tables';
import { readOrgConfig } from '../organisations/organisations';
import { feedKeys, organisations } from '../organisations/tables';
import { canSignIn } from './users';

async function readSetup(scope: Reader): Promise<Setup> {
  const any = async (table: OrgTable, where?: SQL) =>
    Boolean(await scope.find(table, where));
  const { supportPhone, supportEmail } = await readOrgConfig(scope);
  return {
    assets: await any(assets),
    maintainerWithArea: await any(
      users,
      and(
        eq(users.role, 'maintainer'),
        sql`${users.areaIds} <> '{}'`,
        canSignIn,
      ),
    ),
    guide: await any(guides, isNotNull(guides.draft)),
    supportContact: Boolean(supportPhone || supportEmail),
    feedKey: await any(feedKeys),
    firstAlarm: await any(alarms, eq(alarms.source, 'feed')),
  };
}

export const settingsRoutes = [
  route(settingsApi.get, ({ scope }) => readOrgConfig(scope)),
  route(settingsApi.update, ({ commit, body: { expected, ...changes } }) =>
    commit(async (tx) => {
      requireExpectedValues(await readOrgConfig(tx), changes, expected);
      await tx.update(organisations, undefined, changes);
      return readOrgConfig(tx);
    }),
  ),
  route(settingsApi.setup, ({ scope }) => readSetup(scope)),
];
