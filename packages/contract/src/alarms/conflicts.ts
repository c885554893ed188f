import { type Alarm, type AlarmEvent, isStillFailing } from './alarm';
import type { AlarmCommand } from './commands';

/**
 * The event that overtook a write made from the alarm at `knownUpdatedAt`, if
 * any. The writer's own events, a clear, a note and work-order progress never
 * do: otherwise every repair made without signal would end in a conflict.
 */
export function findConflict(
  alarm: Alarm,
  write: {
    kind: AlarmCommand['kind'];
    actorId: string;
    knownUpdatedAt: string;
  },
): AlarmEvent | undefined {
  const known = Date.parse(write.knownUpdatedAt);
  const unseen = alarm.events.filter(
    (event) =>
      Date.parse(event.recordedAt) > known && event.actorId !== write.actorId,
  );
  const last = (kind: AlarmEvent['kind']) =>
    unseen.findLast((event) => event.kind === kind);

  switch (write.kind) {
    case 'acknowledge':
      return last('closed') ?? last('acknowledged');
    case 'start':
      return last('closed');
    case 'assign':
      return last('closed') ?? last('assigned');
    case 'close':
      return (
        last('closed') ??
        handedToAnother(alarm, unseen, write.actorId) ??
        (isStillFailing(alarm) ? last('returned') : undefined)
      );
    case 'log':
    case 'contact_support':
      return undefined;
  }
}

/** The event that gave the alarm to a third person, unknown to the writer. */
function handedToAnother(alarm: Alarm, unseen: AlarmEvent[], actorId: string) {
  if (alarm.assigneeId === actorId) return undefined;
  const handovers = alarm.events.filter((event) => assigneeOf(event) !== null);
  const known = handovers.findLast((event) => !unseen.includes(event));
  return known && assigneeOf(known) === alarm.assigneeId
    ? undefined
    : handovers.at(-1);
}

const assigneeOf = (event: AlarmEvent) =>
  'assigneeId' in event ? event.assigneeId : null;
