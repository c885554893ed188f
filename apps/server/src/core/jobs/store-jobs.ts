import { and, eq } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { iso } from '../clock';
import { anyOf } from '../database/columns';
import type { Writer } from '../scope/writer';
import { jobs } from './tables';

/** Stores the jobs that a transaction has queued or cancelled. */
export async function storeJobs(tx: Writer) {
  const changes = [...tx.jobChanges.values()];
  const cancelled = changes.filter(({ options }) => !options);
  for (const [name, own] of Object.entries(
    groupBy(cancelled, (job) => job.name),
  )) {
    const keys = own.map(({ key }) => key);
    await tx.delete(jobs, and(eq(jobs.name, name), anyOf(jobs.key, keys)));
  }

  const now = Date.parse(tx.now);
  const queued = changes.flatMap(({ options, ...job }) =>
    options
      ? {
          ...job,
          dueAt: options.at ?? iso(now + (options.delayMs ?? 0)),
          delayedAt: options.at ? null : tx.now,
        }
      : [],
  );
  if (queued.length === 0) return;
  await tx.insertMany(jobs, queued, {
    onConflict: {
      key: ['orgId', 'name', 'key'],
      update: ['data', 'dueAt', 'delayedAt', 'failures', 'leaseId'],
    },
  });
  tx.announce(jobs);
}
