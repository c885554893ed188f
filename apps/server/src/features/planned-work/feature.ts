import { randomUUID } from 'node:crypto';

import {
  hasEnded,
  MAX_PLANNED_WORK_HOURS,
  plannedWorkApi,
} from '@fault-tracker/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq } from 'drizzle-orm';

import type { Feature } from '../../core/feature';
import { route } from '../../core/http/route';
import { invalidField } from '../../core/problem';
import { checkTimersAt } from '../alerts/timer-job';
import { assets } from '../assets/tables';
import { readPlannedWork } from './store';
import { plannedWork } from './tables';

function requireValidPeriod(from: string, until: string, now: string) {
  const length = Date.parse(until) - Date.parse(from);
  if (length <= 0 || Date.parse(until) <= Date.parse(now)) {
    throw invalidField('until', 'Must be in the future, and after the start');
  }
  if (length > MAX_PLANNED_WORK_HOURS * millisecondsInHour) {
    const limit = `${MAX_PLANNED_WORK_HOURS} hours`;
    throw invalidField('until', `Must be at most ${limit} after the start`);
  }
}

export const plannedWorkFeature: Feature = {
  routes: [
    route(plannedWorkApi.create, ({ commit, user, body }) =>
      commit(async (tx) => {
        const { id = randomUUID(), nodeId, from = tx.now, until } = body;
        const earlier = await tx.find(plannedWork, eq(plannedWork.id, id));
        if (earlier) return earlier;

        const inService = and(eq(assets.id, nodeId), eq(assets.retired, false));
        await tx.get(assets, inService, 'Node');
        requireValidPeriod(from, until, tx.now);
        checkTimersAt(tx, until);
        return tx.insert(plannedWork, {
          ...body,
          id,
          from,
          createdBy: user.id,
        });
      }),
    ),

    route(plannedWorkApi.end, ({ commit, params }) =>
      commit(async (tx) => {
        const where = eq(plannedWork.id, params.id);
        const work = await tx.get(plannedWork, where, 'Planned work');
        if (hasEnded(work, Date.parse(tx.now))) return work;

        const hasBegun = work.from <= tx.now;
        const ended = {
          from: hasBegun ? work.from : tx.now,
          until: tx.now,
          // Work that never began has silenced nothing.
          concluded: !hasBegun,
        };
        await tx.update(plannedWork, where, ended);
        checkTimersAt(tx, tx.now);
        return { ...work, ...ended };
      }),
    ),
  ],
  syncSources: [
    {
      audience: 'organisation',
      tables: [plannedWork],
      read: async (scope) => ({ plannedWork: await readPlannedWork(scope) }),
    },
  ],
};
