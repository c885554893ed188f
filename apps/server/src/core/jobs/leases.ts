import { randomUUID } from 'node:crypto';

import { and, eq, gt, isNull, lte, max, notBetween, sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';

import { iso } from '../clock';
import type { Connection } from '../database/database';
import type { RowOf } from '../scope/reader';
import type { Writer } from '../scope/writer';
import { jobLeases, jobs } from './tables';
import type { Worker } from './worker';

/** How soon the work of a killed server is taken up again. */
const LEASE_MS = 5000;
/** A delay that began further in the future was dated by a wrong clock. */
const CLOCK_TOLERANCE_MS = 1000;

export interface Lease {
  id: string;
  jobs: RowOf<typeof jobs>[];
}

/** For each organisation and worker, when {@link takeLeases} next has work. */
export async function readDueTimes(
  { orm }: Connection,
  workers: Map<string, Worker>,
  now: number,
) {
  const queues = await orm
    .select({
      orgId: jobs.orgId,
      name: jobs.name,
      dueAt: sql<string | null>`min(${jobs.dueAt})
        filter (where ${isNull(jobs.leaseId)})`.mapWith(jobs.dueAt),
      delayedAt: max(jobs.delayedAt),
    })
    .from(jobs)
    .groupBy(jobs.orgId, jobs.name);
  const leases = await orm.select().from(jobLeases);

  return queues.flatMap(({ orgId, name, dueAt, delayedAt }) => {
    const worker = workers.get(name);
    if (!worker) return [];
    const times = leases
      .filter((lease) => lease.orgId === orgId && lease.name === name)
      .map(({ renewedAt }) => Date.parse(renewedAt))
      .map((time) => (time > now + LEASE_MS ? now : time + LEASE_MS + 1));
    if (dueAt && times.length < worker.concurrency) {
      times.push(Date.parse(dueAt));
    }
    if (delayedAt && Date.parse(delayedAt) > now + CLOCK_TOLERANCE_MS) {
      times.push(now);
    }
    return { orgId, worker, dueAt: Math.min(...times) };
  });
}

/** Leases as many due jobs as the worker's limits allow. */
export async function takeLeases(
  tx: Writer,
  { job: { name }, batchSize, concurrency }: Worker,
): Promise<Lease[]> {
  await correctTimes(tx, name);
  const free =
    concurrency - (await tx.count(jobLeases, eq(jobLeases.name, name)));
  if (free <= 0) return [];
  const due = await tx
    .select(
      jobs,
      and(eq(jobs.name, name), isNull(jobs.leaseId), lte(jobs.dueAt, tx.now)),
    )
    .orderBy(jobs.dueAt)
    .limit(free * batchSize);

  // Batches halve with each failure, so one bad job cannot hold others for ever.
  const size = Math.max(
    1,
    Math.floor(batchSize / 2 ** (due[0]?.failures ?? 0)),
  );
  const leases = chunk(due, size)
    .slice(0, free)
    .map((batch) => ({ id: randomUUID(), jobs: batch }));
  await tx.insertMany(
    jobLeases,
    leases.map(({ id }) => ({ id, name, renewedAt: tx.now })),
  );
  await tx.updateMany(
    jobs,
    ['name', 'key'],
    leases.flatMap(({ id, jobs }) =>
      jobs.map(({ key }) => ({ name, key, leaseId: id })),
    ),
  );
  return leases;
}

/** Ends the leases that ran out, and restarts delays that began in the future. */
async function correctTimes(tx: Writer, name: string) {
  const fromNow = (ms: number) => iso(Date.parse(tx.now) + ms);
  const hasRunOut = notBetween(
    jobLeases.renewedAt,
    fromNow(-LEASE_MS),
    fromNow(LEASE_MS),
  );
  await tx.delete(jobLeases, and(eq(jobLeases.name, name), hasRunOut));
  await tx.update(
    jobs,
    and(eq(jobs.name, name), gt(jobs.delayedAt, fromNow(CLOCK_TOLERANCE_MS))),
    {
      dueAt: sql`${tx.now}::timestamptz + (${jobs.dueAt} - ${jobs.delayedAt})`,
      delayedAt: tx.now,
    },
  );
}
