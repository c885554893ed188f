import type { Connection } from '../database/database';
import { listTables } from './table-files';

// Every released schema has all but one of these columns, so the data that is
// replaced need not be migrated first.
const COLUMNS = {
  clocks: 'org_id, revision',
  organisations: 'org_id, contract_active',
  users: `id, org_id, email, display_name, role, admin, active, contract_active,
    language, area_ids, notifications, password_hash, created_at, revision`,
  sessions: 'id, org_id, user_id, salt, generation, refreshed_at',
  push_tokens:
    'token, org_id, user_id, session_id, platform, allows_critical_alerts',
  password_links: 'user_id, org_id, token_hash, expires_at',
  feed_keys: 'id, org_id, name, key_hash, created_at',
};
/** Version 0.1.0 lacks this column of a push token. */
const ADD_CRITICAL_ALERTS =
  'alter table push_tokens add column if not exists allows_critical_alerts boolean not null default false';

const CREDENTIALS = [
  'sessions',
  'push_tokens',
  'password_links',
  'feed_keys',
] as const;

const IS_KEPT = 'org_id in (select org_id from replaced_clocks)';

const PUT_BACK = [
  // Data that is older than the backup knows nothing of what happened since.
  `delete from replaced_clocks replaced where not exists (
     select from clocks join organisations using (org_id)
     where org_id = replaced.org_id and clocks.revision <= replaced.revision)`,
  // So that this data still counts as newer than a later backup.
  `update clocks set revision = replaced.revision
   from replaced_clocks replaced where replaced.org_id = clocks.org_id`,
  `update organisations set contract_active = replaced.contract_active
   from replaced_organisations replaced join replaced_clocks using (org_id)
   where replaced.org_id = organisations.org_id`,
  // An address may have passed from one user to another.
  `update users set email = id where id in (select id from replaced_users where ${IS_KEPT})`,
  `insert into users (${COLUMNS.users}) select * from replaced_users where ${IS_KEPT}
   on conflict (id) do update set email = excluded.email, role = excluded.role,
     admin = excluded.admin, active = excluded.active,
     contract_active = excluded.contract_active, password_hash = excluded.password_hash`,
  ...CREDENTIALS.flatMap((table) => [
    `delete from ${table} where ${IS_KEPT}`,
    `insert into ${table} (${COLUMNS[table]})
     select * from replaced_${table} where ${IS_KEPT} on conflict do nothing`,
  ]),
];

/**
 * Runs `load`, which replaces all data, but leaves who may sign in or feed as
 * it is now. Resolves to the organisations for which that was known.
 */
export async function keepingAccess(
  tx: Connection,
  load: () => Promise<void>,
): Promise<string[]> {
  const tables = await listTables(tx);
  if (!Object.keys(COLUMNS).every((table) => tables.includes(table))) {
    await load();
    return [];
  }
  await tx.query(ADD_CRITICAL_ALERTS);
  for (const [table, columns] of Object.entries(COLUMNS)) {
    await tx.query(
      `create temp table replaced_${table} on commit drop as select ${columns} from ${table}`,
    );
  }
  await load();
  for (const statement of PUT_BACK) await tx.query(statement);
  const kept = await tx.query<{ id: string }>(
    'select org_id as id from replaced_clocks',
  );
  return kept.map(({ id }) => id);
}
