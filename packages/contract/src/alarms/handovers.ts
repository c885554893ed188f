import type { Alarm, AlarmEvent } from './alarm';

/** An open alarm left with nobody: untaken again, unless it has cleared. */
export const unassigned = <Open extends Alarm>(alarm: Open): Open => ({
  ...alarm,
  state: alarm.state === 'cleared' ? 'cleared' : 'raised',
  acknowledgedAt: null,
  assigneeId: null,
});

/** Who has the alarm after an event for which {@link isHandover} holds. */
export const assigneeAfter = (event: AlarmEvent) =>
  ('assigneeId' in event && event.assigneeId) || null;

const assigneeBefore = (event: AlarmEvent) =>
  ('previousAssigneeId' in event && event.previousAssigneeId) || null;

/** Whether the alarm changed hands, which includes from or to nobody. */
export const isHandover = (event: AlarmEvent) =>
  assigneeAfter(event) !== assigneeBefore(event);

/** Whether a person has started on an alarm since it last changed hands. */
export const hasStarted = (events: AlarmEvent[], userId: string | null) =>
  events
    .slice(events.findLastIndex(isHandover) + 1)
    .some(({ kind, actorId }) => kind === 'started' && actorId === userId);

/** Who lost the alarm by this event, unless they gave it up themselves. */
export function loserOf(event: AlarmEvent): string | null {
  const before = assigneeBefore(event);
  return isHandover(event) && before !== event.actorId ? before : null;
}

/**
 * If this event has the user share an alarm, the other person: the colleague
 * who started on the user's alarm, or the one on whose alarm the user started.
 */
export function sharerOf(event: AlarmEvent, userId: string): string | null {
  if (event.kind !== 'started' || !event.sharedWithId) return null;
  if (event.actorId === userId) return event.sharedWithId;
  return event.sharedWithId === userId ? event.actorId : null;
}
