import { millisecondsInDay } from 'date-fns/constants';
import { between, getTableColumns, notBetween } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { mapValues, pickBy } from 'es-toolkit';

import { iso } from '../clock';
import type { OrgTable } from '../scope/reader';
import { scheduled } from './worker';

const GRACE_DAYS = 30;

const daysBefore = (time: string, days: number) =>
  iso(Date.parse(time) - days * millisecondsInDay);

/**
 * Deletes, each night, the rows whose `time` is more than `keptDays` ago. A
 * wrong clock must not make rows look old, so ages are counted up to when the
 * job was due. A row with an implausible age may be the work of a wrong clock
 * or of a long outage: it is dated so that it goes after a month.
 */
export const purge = (
  name: string,
  table: OrgTable,
  time: PgColumn,
  keptDays: number,
) =>
  scheduled(name, '40 3 * * *', ({ scope }, dueAt) =>
    scope.write(async (tx) => {
      const oldest = daysBefore(dueAt, keptDays + GRACE_DAYS);
      const count = await tx.delete(
        table,
        between(time, oldest, daysBefore(dueAt, keptDays)),
      );
      if (count > 0) tx.announce(table);
      const dated = pickBy(getTableColumns(table), (column) => column === time);
      await tx.update(
        table,
        notBetween(time, oldest, daysBefore(tx.now, -GRACE_DAYS)),
        mapValues(dated, () => daysBefore(tx.now, keptDays - GRACE_DAYS)),
      );
    }, 'background'),
  );
