import { randomUUID } from 'node:crypto';
import { setMaxListeners } from 'node:events';

import { and, eq, gt, isNotNull, lte, type SQL } from 'drizzle-orm';
import { type PgColumn, uuid } from 'drizzle-orm/pg-core';

import { anyOf, orgIdColumn, timeColumn } from '../database/columns';
import type { OrgTable, Reader, RowOf } from '../scope/reader';
import type { Writer } from '../scope/writer';
import { defineJob, type Job } from './job';
import { type JobContext, scheduled, type Worker, worker } from './worker';

/** How soon the work of a killed server is taken up again. */
const LEASE_MS = 5000;
const RENEW_MS = 1500;
/** Over all organisations; each is held to its own `lanes`. */
const MAX_RUNS = 1000;

export const outboxColumns = () => ({
  orgId: orgIdColumn(),
  id: uuid().notNull().defaultRandom(),
  /** When it is next taken up, which under a lease is when that ends. */
  dueAt: timeColumn(),
  leaseId: uuid(),
});

type OutboxTable = OrgTable & Record<'id' | 'dueAt' | 'leaseId', PgColumn>;

export interface Lease {
  /** Aborts when the lease is lost or the server stops. */
  signal: AbortSignal;
  /** Runs `work` only while the lease is held, and says whether it was. */
  write(work: (tx: Writer) => Promise<unknown>): Promise<boolean>;
}

/** It deletes each row, or gives it {@link Outbox.dueIn}'s values. */
type Handler<Table extends OutboxTable> = (
  context: JobContext,
  rows: RowOf<Table>[],
  lease: Lease,
) => Promise<void>;

const iso = (ms: number) => new Date(ms).toISOString();

/**
 * A table of things to send to another system. The rows are the work and jobs
 * only say when to look, so a repeated job doubles nothing. An organisation
 * has at most `lanes` leases at once, over all servers.
 */
export class Outbox<Table extends OutboxTable> {
  readonly #wake: Job<{ dueAt: string }>;
  readonly #table: OutboxTable;

  constructor(
    name: string,
    table: Table,
    private readonly limits: { lanes: number; rowsPerLease: number },
  ) {
    this.#wake = defineJob(name);
    this.#table = table;
  }

  /** The values that make `rows` rows due after a delay. */
  dueIn(tx: Writer, delayMs: number, rows = 1) {
    const dueAt = iso(Date.parse(tx.now) + delayMs);
    for (let lane = 0; lane < Math.min(rows, this.limits.lanes); lane += 1) {
      tx.enqueue(this.#wake, { dueAt }, { delayMs });
    }
    return { dueAt, leaseId: null };
  }

  workers(handle: Handler<Table>): Worker[] {
    return [
      worker(
        this.#wake,
        (context, [wake]) => this.#drain(context, wake?.dueAt ?? '', handle),
        { concurrency: MAX_RUNS },
      ),
      // For rows that lost their job, as in a long outage of the database.
      scheduled(`${this.#wake.name}-sweep`, '* * * * *', async ({ scope }) => {
        const due = lte(this.#table.dueAt, scope.now);
        const rows = await scope.count(this.#table, due);
        if (rows > 0) await scope.write(async (tx) => this.dueIn(tx, 0, rows));
      }),
    ];
  }

  async #drain(context: JobContext, dueAt: string, handle: Handler<Table>) {
    const { scope, signal } = context;
    // The database's clock, which started this job, may be ahead of ours.
    const now = () => [dueAt, scope.now].sort()[1] as string;
    while (!signal.aborted && (await this.#free(scope, now())).length > 0) {
      const leaseId = randomUUID();
      const rows = await scope.write(async (tx) => {
        const ids = await this.#free(tx, now());
        if (ids.length === 0) return [];
        const { dueAt } = this.dueIn(tx, LEASE_MS);
        const where = anyOf(this.#table.id, ids);
        return tx.update(this.#table, where, { dueAt, leaseId });
      });
      if (rows.length === 0) return;
      await this.#underLease(
        context,
        eq(this.#table.leaseId, leaseId),
        (lease) => handle(context, rows as RowOf<Table>[], lease),
      );
    }
  }

  /** The rows that a new lease may take. */
  async #free(scope: Reader, now: string): Promise<string[]> {
    const table = this.#table;
    const due = await scope
      .selectFields({ id: table.id }, table, lte(table.dueAt, now))
      .orderBy(table.dueAt)
      .limit(this.limits.rowsPerLease);
    if (due.length === 0) return [];
    const held = and(isNotNull(table.leaseId), gt(table.dueAt, now));
    const leases = await scope
      .selectFields({ id: table.leaseId }, table, held)
      .groupBy(table.leaseId);
    if (leases.length >= this.limits.lanes) return [];
    return due.map(({ id }) => id as string);
  }

  async #underLease(
    { scope, signal, log }: JobContext,
    leased: SQL,
    run: (lease: Lease) => Promise<void>,
  ) {
    const ended = new AbortController();
    const end = () => ended.abort();
    const ifHeld =
      (work: (tx: Writer) => Promise<unknown>) => async (tx: Writer) => {
        if ((await tx.count(this.#table, leased)) === 0) return false;
        await work(tx);
        return true;
      };
    const write: Lease['write'] = (work) => scope.write(ifHeld(work));
    const renew = ifHeld((tx) =>
      tx.update(this.#table, leased, { dueAt: this.dueIn(tx, LEASE_MS).dueAt }),
    );
    // Behind a backlog it would come too late, and the rows would be sent twice.
    const renewal = setInterval(() => {
      scope.write(renew, 'urgent').then((isHeld) => isHeld || end(), end);
    }, RENEW_MS);
    setMaxListeners(MAX_RUNS, signal);
    signal.addEventListener('abort', end);
    if (signal.aborted) end();
    try {
      await run({ signal: ended.signal, write });
    } catch (err) {
      // The lease runs out, and the rows are taken up again.
      log.error({ err, job: this.#wake.name }, 'Sending failed');
    } finally {
      clearInterval(renewal);
      signal.removeEventListener('abort', end);
    }
  }
}
