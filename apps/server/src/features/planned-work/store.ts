import type { PlannedWork } from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import type { Reader } from '../../core/scope/reader';
import { plannedWork } from './tables';

const { id, nodeId, reason, from, until, createdBy } = plannedWork;

/** Work that is to come, is in force, or has only just ended. */
export const readPlannedWork = async (scope: Reader): Promise<PlannedWork[]> =>
  scope
    .selectFields(
      { id, nodeId, reason, from, until, createdBy },
      plannedWork,
      eq(plannedWork.concluded, false),
    )
    .orderBy(from, id);
