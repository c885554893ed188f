import {
  type Actor,
  type AlarmCommand,
  type CommandRefusal,
  findConflict,
  refusalOf,
} from '@fault-tracker/contract';
import { eq } from 'drizzle-orm';

import { ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import { users } from '../accounts/tables';
import { type StoredAlarm, toAlarm } from './stored-alarm';

const REFUSAL_DETAIL: Record<CommandRefusal, string> = {
  closed: 'The alarm is closed',
  already_acknowledged: 'Someone else has acknowledged the alarm',
  not_acknowledged: 'Acknowledge the alarm before closing it',
  managers_only: 'Only a manager may do this',
};

/** Throws the 409 for a write that the alarm has overtaken or cannot take. */
export async function requirePossible(
  scope: Reader,
  alarm: StoredAlarm,
  write: { kind: AlarmCommand['kind']; actor: Actor; knownUpdatedAt: string },
) {
  const current = toAlarm(alarm);
  const event = findConflict(current, { ...write, actorId: write.actor.id });
  if (event) {
    const { kind, actorId: userId, at } = event;
    const user = userId ? await scope.find(users, eq(users.id, userId)) : null;
    const displayName = user?.displayName ?? null;
    throw new ProblemError(
      'conflict',
      displayName
        ? `${displayName} ${kind} the alarm meanwhile`
        : 'The fault came back meanwhile',
      { current, changedBy: { kind, userId, displayName, at } },
    );
  }

  const refusal = refusalOf(current, write.kind, write.actor);
  if (refusal) {
    const detail = REFUSAL_DETAIL[refusal];
    throw new ProblemError('impossible_transition', detail, { current });
  }
}
