import type * as z from 'zod';

import type { User } from '../../accounts';
import type { Alarm, AlarmEvent } from '../alarm';
import type { ConflictRule } from '../conflicts';

export type Actor = Pick<User, 'id' | 'role'>;

export interface CommandContext {
  actor: Actor;
  at: string;
  /** The alarm's next `updatedAt`; the phone passes the one it has. */
  recordedAt: string;
}

/** Why an alarm cannot take a command, with the server's words for it. */
export const COMMAND_REFUSALS = {
  closed: 'The alarm is closed',
  already_acknowledged: 'Someone else has acknowledged the alarm',
  not_acknowledged: 'Acknowledge the alarm before closing it',
  not_failing: 'Monitoring does not report this fault',
  managers_only: 'Only a manager may do this',
  not_assignee: 'Only the assignee or a manager may do this',
  unassigned: 'Nobody has the alarm',
  unknown_assignee: 'No active, licensed user has this id',
  unknown_resolution_code: 'The organisation has no such code',
  invalid_hold_end: 'A hold must end within the next 7 days',
} as const;
export type CommandRefusal = keyof typeof COMMAND_REFUSALS;

/** What a command does to an alarm, on the server and on the phone alike. */
export interface CommandRule<Fields> {
  /** Why the actor cannot do this to the alarm as it stands, or null. */
  refusal(alarm: Alarm, actor: Actor): CommandRefusal | null;
  /** Null for a command that nothing overtakes; it carries no `updatedAt`. */
  conflict: ConflictRule | null;
  /** The alarm afterwards, with the command's own event recorded last. */
  apply(alarm: Alarm, fields: Fields, context: CommandContext): Alarm;
}

interface CommandDefinition<
  Shape extends z.ZodRawShape = z.ZodRawShape,
> extends CommandRule<z.output<z.ZodObject<Shape>>> {
  /** Its call is `POST /alarms/:id/<path>`. */
  path: string;
  summary: string;
  access: 'user' | 'manager';
  /** The body of the call, besides `updatedAt` and the write's times. */
  fields: Shape;
  /** The field that the user types, which unsent work shows and never loses. */
  typedField: NoInfer<keyof Shape & string> | null;
}

export const defineCommand = <
  Shape extends z.ZodRawShape,
  Conflict extends ConflictRule | null,
>(
  definition: CommandDefinition<Shape> & { conflict: Conflict },
) => definition;

export const refusalIfClosed = (alarm: Alarm) =>
  alarm.state === 'closed' ? 'closed' : null;

/** An event without its times and actor. */
export type AlarmEventDetail<Event = AlarmEvent> = Event extends AlarmEvent
  ? Omit<Event, 'at' | 'recordedAt' | 'actorId'>
  : never;

/** Appends the actor's event to the alarm's history. */
export function record(
  alarm: Alarm,
  { actor, at, recordedAt }: CommandContext,
  detail: AlarmEventDetail,
): Alarm {
  const event = { ...detail, at, recordedAt, actorId: actor.id };
  return { ...alarm, updatedAt: recordedAt, events: [...alarm.events, event] };
}
