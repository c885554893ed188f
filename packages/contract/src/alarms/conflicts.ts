import type { Alarm, AlarmEvent } from './alarm';
import { assigneeAfter, isHandover } from './handovers';

/**
 * What others did to an alarm after the version that a writer saw. The
 * writer's own events are never among it.
 */
interface UnseenChanges {
  last(...kinds: AlarmEvent['kind'][]): AlarmEvent | undefined;
  /** The alarm's latest change of hands, if the writer did not know of it. */
  handover: AlarmEvent | undefined;
  /** The same, unless it gave the alarm to the writer. */
  handoverAway: AlarmEvent | undefined;
  /** The same, if someone now has the alarm whom the writer did not know of. */
  handoverToAnother: AlarmEvent | undefined;
}

/**
 * The event that overtakes a write, if any. A clear, a note and work-order
 * progress must not: every repair made without signal would end in a conflict.
 */
export type ConflictRule = (
  unseen: UnseenChanges,
  alarm: Alarm,
) => AlarmEvent | undefined;

export function unseenChanges(
  { events, assigneeId }: Alarm,
  write: { actorId: string; knownUpdatedAt: string },
): UnseenChanges {
  const knownAt = Date.parse(write.knownUpdatedAt);
  const isUnseen = (event: AlarmEvent) =>
    Date.parse(event.recordedAt) > knownAt && event.actorId !== write.actorId;

  const handovers = events.filter(isHandover);
  const handover = handovers.slice(-1).find(isUnseen);
  const handoverAway = assigneeId === write.actorId ? undefined : handover;
  const known = handovers.findLast((event) => !isUnseen(event));
  const hasNewAssignee =
    assigneeId !== null && assigneeId !== (known && assigneeAfter(known));

  return {
    last: (...kinds) =>
      events.findLast((event) => kinds.includes(event.kind) && isUnseen(event)),
    handover,
    handoverAway,
    handoverToAnother: hasNewAssignee ? handoverAway : undefined,
  };
}
