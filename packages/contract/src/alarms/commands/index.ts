import type { Alarm, AlarmEvent } from '../alarm';
import { unseenChanges } from '../conflicts';
import { acknowledge } from './acknowledge';
import { assign } from './assign';
import { clear } from './clear';
import { close } from './close';
import { contactSupport } from './contact-support';
import type {
  Actor,
  CommandContext,
  CommandRefusal,
  CommandRule,
} from './define';
import { escalate } from './escalate';
import { hold } from './hold';
import { log } from './log';
import { release } from './release';
import { start } from './start';
import { take } from './take';

/**
 * What a person can do to an alarm. The calls, the server's routes, batches,
 * the phone's queue and its overlay are all derived from this table.
 */
export const ALARM_COMMANDS = {
  acknowledge,
  start,
  assign,
  take,
  release,
  hold,
  clear,
  close,
  contact_support: contactSupport,
  escalate,
};
export type AlarmCommandKind = keyof typeof ALARM_COMMANDS;
export const ALARM_COMMAND_KINDS = Object.keys(
  ALARM_COMMANDS,
) as AlarmCommandKind[];

const RULES = { ...ALARM_COMMANDS, log };
type RuleKind = keyof typeof RULES;

type FieldsOf<Kind extends RuleKind> = Parameters<
  (typeof RULES)[Kind]['apply']
>[1];

/** A command's kind and fields. */
export type AlarmCommand<Kind extends RuleKind = RuleKind> = Kind extends Kind
  ? { kind: Kind } & (string extends keyof FieldsOf<Kind>
      ? unknown
      : FieldsOf<Kind>)
  : never;

/** The `updatedAt` that the writer saw, for a command that can conflict. */
export type SeenVersion<Kind extends AlarmCommandKind> =
  (typeof ALARM_COMMANDS)[Kind]['conflict'] extends null
    ? unknown
    : { updatedAt: string };

/** Why the actor cannot do this to the alarm as it stands, or null. */
export function refusalOf(
  alarm: Alarm,
  kind: RuleKind,
  actor: Actor,
): CommandRefusal | null {
  const isForManagers =
    kind !== 'log' && ALARM_COMMANDS[kind].access === 'manager';
  return isForManagers && actor.role !== 'manager'
    ? 'managers_only'
    : RULES[kind].refusal(alarm, actor);
}

/** The event that overtook a write made from the alarm at `knownUpdatedAt`. */
export const findConflict = (
  alarm: Alarm,
  write: { kind: RuleKind; actorId: string; knownUpdatedAt: string },
): AlarmEvent | undefined =>
  RULES[write.kind].conflict?.(unseenChanges(alarm, write), alarm);

/**
 * The alarm after a command that {@link refusalOf} allows, with the new
 * history appended. The server stores it; the phone shows it while queued.
 */
export function applyAlarmCommand(
  alarm: Alarm,
  command: AlarmCommand,
  context: CommandContext,
): Alarm {
  const rule: CommandRule<object> = RULES[command.kind];
  return rule.apply(alarm, command, context);
}
