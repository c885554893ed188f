import { eq, sql } from 'drizzle-orm';

import type { Runtime } from '../runtime';
import type { Scope } from '../scope/scope';
import type { Writer } from '../scope/writer';
import type { Lease } from './leases';
import { jobLeases, jobs } from './tables';
import type { RecurringWorker, RunContext, Worker } from './worker';

const RENEW_MS = 1500;

/** One second after the first failure, doubling up to about four minutes. */
const RETRY_DELAY = sql`interval '1 second' * (1 << least(${jobs.failures}, 8))`;

/** Runs leased jobs, and stores how that ended. Aborting `stop` frees them. */
export async function runLease(
  runtime: Runtime,
  scope: Scope,
  worker: Worker,
  lease: Lease,
  stop: AbortController,
) {
  const thisLease = eq(jobLeases.id, lease.id);
  const leased = eq(jobs.leaseId, lease.id);
  const renew = async (tx: Writer) =>
    (await tx.update(jobLeases, thisLease, { renewedAt: tx.now })).length > 0;
  const write: RunContext<unknown>['write'] = (work) =>
    scope.write(async (tx) => {
      const isHeld = await renew(tx);
      if (isHeld) await work(tx);
      return isHeld;
    });

  let hasEnded = false;
  async function end(work?: (tx: Writer) => Promise<unknown>) {
    if (hasEnded) return false;
    const wasHeld = await write(async (tx) => {
      await work?.(tx);
      await tx.delete(jobLeases, thisLease);
    });
    hasEnded = true;
    return wasHeld;
  }
  const finish: RunContext<unknown>['finish'] = (work) =>
    end(async (tx) => {
      const rows = await tx.selectFields({ key: jobs.key }, jobs, leased);
      const keys = new Set(rows.map(({ key }) => key));
      await tx.delete(jobs, leased);
      const current = lease.jobs.filter(({ key }) => keys.has(key));
      await work(
        tx,
        current.map(({ data }) => data),
      );
    });

  // Behind a backlog of writes it would come too late, and the jobs run twice.
  const renewal = setInterval(() => {
    scope.write(renew, 'urgent').then(
      (isHeld) => isHeld || hasEnded || stop.abort(),
      () => stop.abort(),
    );
  }, RENEW_MS);
  const { signal } = stop;
  const dueAt = lease.jobs[0]?.dueAt ?? scope.now;
  const context = { ...runtime.services, scope, signal, dueAt, write, finish };
  try {
    if ('nextAfter' in worker) {
      await runRecurring(runtime, worker, context);
    } else {
      await worker.run(
        context,
        lease.jobs.map(({ data }) => data),
      );
    }
    await (signal.aborted ? end() : finish(() => undefined));
  } catch (err) {
    if (signal.aborted) return void (await end());
    context.log.error({ err, job: worker.job.name }, 'Job failed');
    await end((tx) =>
      tx.update(jobs, leased, {
        failures: sql`${jobs.failures} + 1`,
        dueAt: sql`${tx.now}::timestamptz + ${RETRY_DELAY}`,
        delayedAt: tx.now,
      }),
    );
  } finally {
    clearInterval(renewal);
  }
}

/** A failure in one organisation holds up neither the others nor the next run. */
async function runRecurring(
  { services, scopeOf, organisationIds }: Runtime,
  { job, run, nextAfter }: RecurringWorker,
  { signal, dueAt, finish }: RunContext<unknown>,
) {
  for (const orgId of await organisationIds()) {
    signal.throwIfAborted();
    await run({ ...services, scope: scopeOf(orgId), signal }, dueAt).catch(
      (err: unknown) =>
        services.log.error({ err, job: job.name, orgId }, 'Job failed'),
    );
  }
  signal.throwIfAborted();
  await finish((tx) => {
    const now = Date.parse(tx.now);
    tx.enqueue(job, null, { key: job.name, delayMs: nextAfter(now) - now });
  });
}
