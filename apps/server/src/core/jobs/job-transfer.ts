import type { Connection } from '../database/database';

const COLUMNS = `id, name, data, start_after, expire_in, keep_until,
  retry_limit, retry_delay, retry_backoff, policy`;

/** The jobs that have not finished; none before a server first ran. */
export async function exportJobs(tx: Connection): Promise<{ name: string }[]> {
  if (
    (await tx.query(`select from pg_namespace where nspname = 'pgboss'`))
      .length === 0
  )
    return [];
  const rows = await tx.query<{ job: { name: string } }>(`
    select to_json(job) as job
    from (select ${COLUMNS} from pgboss.job where state <= 'active') job`);
  return rows.map(({ job }) => job);
}

/** Replaces all jobs with exported ones, whose queues must exist. */
export async function importJobs(tx: Connection, jobs: object[]) {
  await tx.query('delete from pgboss.job');
  await tx.query(
    `insert into pgboss.job (${COLUMNS})
     select ${COLUMNS} from json_populate_recordset(null::pgboss.job, $1::json)`,
    [JSON.stringify(jobs)],
  );
  // However old the backup is, its jobs get their turn.
  await tx.query(
    `update pgboss.job set keep_until = greatest(keep_until, now() + interval '14 days')`,
  );
}
