import PgBoss from 'pg-boss';

import type { Change } from '../changes';
import type { Connection, Database } from '../database/database';
import type { Logger } from '../log';
import type { Job, QueuedJob } from './job';

/** A scheduled job has no organisation: it is for all of them. */
export interface StoredJob {
  orgId?: string;
  data?: unknown;
}

const SETUP_LOCK = 7_301_002;

// Statements sent together are one transaction anyway, and an explicit one
// that failed would stay open on the embedded database's only connection.
const OWN_TRANSACTION = /^\s*BEGIN;|COMMIT;\s*$/g;

const adapterOf = (connection: Connection): PgBoss.Db => ({
  executeSql: async (text, values) => ({
    rows: await connection.query(text.replace(OWN_TRANSACTION, ''), values),
  }),
});

const retryOptionsOf = (job: Job) => ({
  retryLimit: job.retries,
  retryDelay: job.retryDelaySeconds,
  retryBackoff: true,
  expireInSeconds: job.timeoutSeconds,
});

/** The jobs in the database, kept by pg-boss. */
export class JobQueue {
  readonly #boss: PgBoss;
  readonly #database: Database;
  readonly #names = new Set<string>();

  constructor(database: Database, log: Logger) {
    this.#database = database;
    this.#boss = new PgBoss({
      db: adapterOf(database),
      maintenanceIntervalSeconds: 10,
    });
    this.#boss.on('error', (err) => log.error({ err }, 'Job queue failed'));
  }

  async open(names: Iterable<string>): Promise<void> {
    if (this.#database.embedded) {
      await this.#setUp(names);
      // With no other instance, what was running died with the last process.
      await this.#database.query(
        `update pgboss.job set state = 'retry' where state = 'active'`,
      );
    } else {
      // pg-boss fails when two instances create its schema at once.
      await this.#database.transaction(async (tx) => {
        await tx.query(`select pg_advisory_xact_lock(${SETUP_LOCK})`);
        await this.#setUp(names);
      });
    }
  }

  async #setUp(names: Iterable<string>) {
    await this.#boss.start();
    for (const name of names) {
      await this.#boss.createQueue(name);
      this.#names.add(name);
    }
  }

  /** Stores jobs in a transaction; resolves to when each kind is first due. */
  async add(
    connection: Connection,
    jobs: QueuedJob[],
  ): Promise<Change['jobs']> {
    if (jobs.length === 0) return [];
    const due = new Map<string, number>();
    const inserts = jobs.map(({ job, orgId, data, delayMs }) => {
      if (!this.#names.has(job.name)) {
        throw new Error(`No feature has a worker for the job ${job.name}`);
      }
      due.set(job.name, Math.min(delayMs, due.get(job.name) ?? Infinity));
      return {
        name: job.name,
        data: { orgId, data } satisfies StoredJob,
        // pg-boss takes only jobs whose start is in the past.
        startAfter:
          delayMs > 0
            ? new Date(Date.now() + delayMs).toISOString()
            : '-1 second',
        ...retryOptionsOf(job),
      };
    });
    await this.#boss.insert(inserts, { db: adapterOf(connection) });
    return [...due];
  }

  schedule(job: Job, cron: string): Promise<void> {
    return this.#boss.schedule(job.name, cron, {}, retryOptionsOf(job));
  }

  take(job: Job, batchSize: number) {
    return this.#boss.fetch<StoredJob | null>(job.name, { batchSize });
  }

  finish(job: Job, ids: string[]): Promise<void> {
    return this.#boss.deleteJob(job.name, ids);
  }

  fail(job: Job, ids: string[]): Promise<void> {
    return this.#boss.fail(job.name, ids);
  }

  close(): Promise<void> {
    return this.#boss.stop({ graceful: false });
  }
}
