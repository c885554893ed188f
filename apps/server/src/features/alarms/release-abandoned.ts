import { unassigned } from '@fault-tracker/contract';
import { and, not } from 'drizzle-orm';

import { anyOf } from '../../core/database/columns';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { commitAlarms } from './commit-alarms';
import { withEvent } from './stored-alarm';
import { alarmIsOpen, alarms } from './tables';

/** The open alarms of the users who can no longer work on them. */
export async function readAbandonedAlarms(scope: Reader) {
  const gone = await scope.selectFields(
    { id: users.id },
    users,
    not(isAdmitted),
  );
  const goneIds = gone.map(({ id }) => id);
  return scope.select(
    alarms,
    and(alarmIsOpen, anyOf(alarms.assigneeId, goneIds)),
  );
}

/** The server releases them itself, so the history names no actor. */
export async function releaseAbandonedAlarms(tx: Writer) {
  const held = await readAbandonedAlarms(tx);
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
