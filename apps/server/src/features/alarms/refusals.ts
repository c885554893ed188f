import {
  type Actor,
  type AlarmCommand,
  COMMAND_REFUSALS,
  type CommandRefusal,
  findConflict,
  MAX_HOLD_MS,
  refusalOf,
} from '@fault-tracker/contract';
import { and, eq } from 'drizzle-orm';

import { ProblemError } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import { users } from '../accounts/tables';
import { isAdmitted } from '../accounts/users';
import { readOrgConfig } from '../organisations/organisations';
import { type StoredAlarm, toAlarm } from './stored-alarm';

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
      `The alarm has changed meanwhile: ${kind}, by ${displayName ?? 'monitoring'}`,
      { current, changedBy: { kind, userId, displayName, at } },
    );
  }

  const reason = refusalOf(current, write.kind, write.actor);
  if (reason) {
    const code =
      reason === 'not_assignee' ? 'forbidden' : 'impossible_transition';
    throw new ProblemError(code, COMMAND_REFUSALS[reason], { current, reason });
  }
}

const invalidField = (
  field: string,
  reason: CommandRefusal,
  detail: string = COMMAND_REFUSALS[reason],
) => new ProblemError('invalid_request', `${field}: ${detail}`, { reason });

/** Checks the fields that only the server can judge, for a command done `at`. */
export async function requireValidFields(
  tx: Writer,
  command: AlarmCommand,
  at: string,
) {
  if (command.kind === 'assign') {
    const isAssignee = and(eq(users.id, command.assigneeId), isAdmitted);
    if (!(await tx.find(users, isAssignee))) {
      throw invalidField('assigneeId', 'unknown_assignee');
    }
  } else if (command.kind === 'close') {
    const { resolutionCodes } = await readOrgConfig(tx);
    if (!resolutionCodes.includes(command.resolutionCode)) {
      const known = resolutionCodes.join(', ');
      throw invalidField(
        'resolutionCode',
        'unknown_resolution_code',
        `Use one of ${known}`,
      );
    }
  } else if (command.kind === 'hold') {
    // A hold that ran out while it was queued is still part of the history.
    const until = Date.parse(command.until);
    if (until <= Date.parse(at) || until > Date.parse(tx.now) + MAX_HOLD_MS) {
      throw invalidField('until', 'invalid_hold_end');
    }
  }
}
