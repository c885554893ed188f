import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';

import { OperatorError } from '../errors';
import { MIGRATIONS_DIR } from '../shipped-files';
import type { Connection } from './database';

export const MIGRATIONS_TABLE = 'schema_migrations';
const MIGRATION_LOCK = 7_301_001;

/** This version's migrations, oldest first. */
export const knownMigrations = () =>
  readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR });

export async function appliedMigrations(
  connection: Connection,
): Promise<string[]> {
  const rows = await connection.query<{ hash: string }>(
    `select hash from ${MIGRATIONS_TABLE}`,
  );
  return rows.map(({ hash }) => hash);
}

/** Ours among `hashes`; it refuses data of a version that has others too. */
export function migrationsOf(hashes: string[], what: string): MigrationMeta[] {
  const known = knownMigrations().filter(({ hash }) => hashes.includes(hash));
  if (known.length === hashes.length) return known;
  throw new OperatorError(
    `${what} was written by a newer version of fault-tracker. Upgrade this one to open it.`,
  );
}

/**
 * Applies what is missing, in the caller's transaction. Unlike Drizzle's own
 * migrator it can stop at the schema of an old backup.
 */
export async function migrate(tx: Connection, migrations = knownMigrations()) {
  await tx.query(`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
  await tx.query(
    `create table if not exists ${MIGRATIONS_TABLE} (hash text primary key)`,
  );
  const applied = await appliedMigrations(tx);
  migrationsOf(applied, 'This database');

  for (const { hash, sql } of migrations) {
    if (applied.includes(hash)) continue;
    for (const statement of sql) await tx.query(statement);
    await tx.query(`insert into ${MIGRATIONS_TABLE} values ($1)`, [hash]);
  }
}
