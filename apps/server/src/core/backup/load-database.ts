import pg from 'pg';

import type { Connection } from '../database/database';
import { migrate, migrationsOf } from '../database/migrations';
import { OperatorError } from '../errors';
import type { Manifest } from './manifest';
import { listTables, loadTable } from './table-files';

// Without foreign keys, tables can be filled in any order. An index is built
// far sooner at once than row by row.
const ADDED_AFTER_LOADING = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
         format('alter table %s add constraint %I %s', conrelid::regclass, conname,
                pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
  union all
  select format('drop index %s', oid::regclass), pg_get_indexdef(oid)
  from pg_class where relkind = 'i' and relnamespace = 'public'::regnamespace
    and oid not in (select conindid from pg_constraint)`;

/** Puts them where 0.1.0 kept them, for a migration to carry over. */
async function loadFormat1Jobs(tx: Connection, jobs: object[]) {
  await tx.query(`create schema pgboss;
    create table pgboss.job (id uuid, name text, data jsonb, start_after timestamptz, state text default 'created')`);
  await tx.query(
    `insert into pgboss.job select id, name, data, start_after
     from json_populate_recordset(null::pgboss.job, $1::json)`,
    [JSON.stringify(jobs)],
  );
}

/** Rebuilds the backup's schema, fills it, and brings it up to date. */
export async function loadDatabase(
  tx: Connection,
  manifest: Manifest,
  folder: string,
) {
  const migrations = migrationsOf(manifest.migrations, 'This backup');
  for (const table of await listTables(tx)) {
    await tx.query(`drop table ${pg.escapeIdentifier(table)} cascade`);
  }
  await tx.query('drop schema if exists pgboss cascade');
  await migrate(tx, migrations);

  const parts = await tx.query<{ drop: string; add: string }>(
    ADDED_AFTER_LOADING,
  );
  for (const part of parts) await tx.query(part.drop);
  for (const [table, rows] of Object.entries(manifest.tables)) {
    if ((await loadTable(tx, table, folder)) !== rows) {
      throw new OperatorError(
        `The backup is damaged: rows of ${table} are missing.`,
      );
    }
  }
  for (const part of parts) await tx.query(part.add);

  if (manifest.jobs) await loadFormat1Jobs(tx, manifest.jobs);
  await migrate(tx);
  await tx.query('update installation set epoch = default');
  await tx.query('analyze');
}
