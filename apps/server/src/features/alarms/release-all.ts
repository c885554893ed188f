import { unassigned } from '@fault-tracker/contract';
import { and, eq } from 'drizzle-orm';

import type { Writer } from '../../core/scope/writer';
import { commitAlarms } from './commit-alarms';
import { withEvent } from './stored-alarm';
import { alarmIsOpen, alarms } from './tables';

/**
 * Releases the open alarms of a user who can no longer work on them. The
 * server does this itself, so the history names no actor.
 */
export async function releaseAlarmsOf(tx: Writer, userId: string) {
  const held = await tx.select(
    alarms,
    and(alarmIsOpen, eq(alarms.assigneeId, userId)),
  );
  await commitAlarms(
    tx,
    held.map((before) => ({
      before,
      after: withEvent(
        unassigned(before),
        { kind: 'released', previousAssigneeId: userId, note: null },
        tx.now,
      ),
    })),
  );
}
