import type { Alarm } from '../alarm';
import { type Actor, type CommandContext, record } from './define';

/** The actor's id, if working on the alarm makes them its assignee. */
export const newAssigneeOf = (alarm: Alarm, actor: Actor) =>
  alarm.assigneeId === null && actor.role === 'maintainer' ? actor.id : null;

/** Acknowledges the alarm, unless it is acknowledged already. */
export function acknowledged(alarm: Alarm, context: CommandContext): Alarm {
  if (alarm.acknowledgedAt !== null) return alarm;
  const assigneeId = newAssigneeOf(alarm, context.actor);
  return record(
    {
      ...alarm,
      state: alarm.state === 'raised' ? 'acknowledged' : alarm.state,
      acknowledgedAt: context.at,
      assigneeId: alarm.assigneeId ?? assigneeId,
    },
    context,
    { kind: 'acknowledged', assigneeId },
  );
}

export const inProgress = (alarm: Alarm): Alarm =>
  alarm.state === 'acknowledged' ? { ...alarm, state: 'in_progress' } : alarm;
