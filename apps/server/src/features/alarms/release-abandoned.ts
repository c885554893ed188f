import { unassigned } from '@fault-tracker/contract';
import { and, not } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Writer } from '../../core/scope/writer';
import { users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { commitAlarms } from './commit-alarms';
import { withEvent } from './stored-alarm';
import { alarmIsOpen, alarms } from './tables';

/**
 * Releases the open alarms of the users who can no longer work on them. The
 * server does this itself, so the history names no actor.
 */
export async function releaseAbandonedAlarms(tx: Writer) {
  const gone = await tx.selectFields({ id: users.id }, users, not(isAdmitted));
  const goneIds = gone.map(({ id }) => id);
  const held = await tx.select(
    alarms,
    and(alarmIsOpen, anyOf(alarms.assigneeId, goneIds)),
  );
  await commitAlarms(
    tx,
    held.map((before) => ({
      before,
      after: withEvent(
        unassigned(before),
        { kind: 'released', previousAssigneeId: before.assigneeId, note: null },
        tx.now,
      ),
    })),
  );
}
