import { between } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { iso } from '../clock';
import type { OrgTable } from '../scope/reader';
import { scheduled } from './worker';

const DAY_MS = 24 * 60 * 60_000;
const WINDOW_DAYS = 30;

/**
 * Deletes, each night, the rows whose `time` is more than `keptDays` ago. A
 * wrong clock must not make rows look old. So ages are counted up to when the
 * job was due, and a row that seems far older than any should be is kept.
 */
export const purge = (
  name: string,
  table: OrgTable,
  time: PgColumn,
  keptDays: number,
) =>
  scheduled(name, '40 3 * * *', ({ scope }, dueAt) => {
    const daysAgo = (days: number) => iso(Date.parse(dueAt) - days * DAY_MS);
    const isOld = between(
      time,
      daysAgo(keptDays + WINDOW_DAYS),
      daysAgo(keptDays),
    );
    return scope.write((tx) => tx.delete(table, isOld), 'background');
  });
