import type { User } from '../accounts';
import type { Alarm, AlarmEvent, SupportChannel } from './alarm';

/** What a person can do to an alarm. */
export type AlarmCommand =
  | { kind: 'acknowledge' }
  | { kind: 'start' }
  | { kind: 'assign'; assigneeId: string }
  | {
      kind: 'close';
      resolutionCode: string;
      resolutionNote?: string | undefined;
      guidedPath?: string[] | undefined;
    }
  | { kind: 'log'; entryId: string; guidedSteps: number }
  | { kind: 'contact_support'; channel: SupportChannel };

export type Actor = Pick<User, 'id' | 'role'>;

export interface CommandContext {
  actor: Actor;
  at: string;
  /** The alarm's next `updatedAt`; the phone passes the one it has. */
  recordedAt: string;
}

export type CommandRefusal =
  'closed' | 'already_acknowledged' | 'not_acknowledged' | 'managers_only';

/** Why the actor cannot do this to the alarm as it stands, or null. */
export function refusalOf(
  alarm: Alarm,
  kind: AlarmCommand['kind'],
  actor: Actor,
): CommandRefusal | null {
  if (kind === 'log' || kind === 'contact_support') return null;
  const isManager = actor.role === 'manager';
  if (kind === 'assign' && !isManager) return 'managers_only';
  if (alarm.state === 'closed') return 'closed';
  if (kind === 'close' && alarm.state === 'raised' && !isManager) {
    return 'not_acknowledged';
  }
  if (kind === 'acknowledge' && alarm.acknowledgedAt !== null) {
    const last = alarm.events.findLast(({ kind }) => kind === 'acknowledged');
    return last?.actorId === actor.id ? null : 'already_acknowledged';
  }
  return null;
}

/**
 * The alarm after a command that {@link refusalOf} allows, with the new
 * history appended. The server stores it; the phone shows it while queued.
 */
export function applyAlarmCommand(
  alarm: Alarm,
  command: AlarmCommand,
  context: CommandContext,
): Alarm {
  switch (command.kind) {
    case 'acknowledge':
      return acknowledge(alarm, context);
    case 'start':
      return record(inProgress(acknowledge(alarm, context)), context, {
        kind: 'started',
      });
    case 'assign': {
      const { assigneeId } = command;
      return record({ ...alarm, assigneeId }, context, {
        kind: 'assigned',
        assigneeId,
      });
    }
    case 'close':
      return close(alarm, command, context);
    case 'log':
      return record(inProgress(alarm), context, { ...command, kind: 'logged' });
    case 'contact_support':
      return record(alarm, context, { ...command, kind: 'support_contacted' });
  }
}

function acknowledge(alarm: Alarm, context: CommandContext): Alarm {
  if (alarm.acknowledgedAt !== null) return alarm;
  const { actor, at } = context;
  const takesIt = alarm.assigneeId === null && actor.role === 'maintainer';
  const assigneeId = takesIt ? actor.id : null;
  return record(
    {
      ...alarm,
      state: alarm.state === 'raised' ? 'acknowledged' : alarm.state,
      acknowledgedAt: at,
      assigneeId: alarm.assigneeId ?? assigneeId,
    },
    context,
    { kind: 'acknowledged', assigneeId },
  );
}

function inProgress(alarm: Alarm): Alarm {
  return alarm.state === 'acknowledged'
    ? { ...alarm, state: 'in_progress' }
    : alarm;
}

function close(
  alarm: Alarm,
  command: Extract<AlarmCommand, { kind: 'close' }>,
  context: CommandContext,
): Alarm {
  const { resolutionCode, resolutionNote, guidedPath = [] } = command;
  return record(
    {
      ...alarm,
      state: 'closed',
      closedAt: context.at,
      clearedAt: alarm.source === 'manual' ? context.at : alarm.clearedAt,
      resolutionCode,
      resolutionNote: resolutionNote || null,
    },
    context,
    { kind: 'closed', resolutionCode, guidedPath },
  );
}

/** An event without its times and actor. */
export type AlarmEventDetail<Event = AlarmEvent> = Event extends AlarmEvent
  ? Omit<Event, 'at' | 'recordedAt' | 'actorId'>
  : never;

function record(
  alarm: Alarm,
  { actor, at, recordedAt }: CommandContext,
  detail: AlarmEventDetail,
): Alarm {
  const event = { ...detail, at, recordedAt, actorId: actor.id };
  return { ...alarm, updatedAt: recordedAt, events: [...alarm.events, event] };
}
