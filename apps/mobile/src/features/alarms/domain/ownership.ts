import { type Alarm, hasStarted, isCurrent } from '@fault-tracker/contract';

export const isColleagues = ({ assigneeId }: Alarm, userId: string) =>
  assigneeId !== null && assigneeId !== userId;

/**
 * A colleague's alarm is taken over instead. Acknowledging it would stop the
 * reminders and leave it with someone who has not answered.
 */
export const canAcknowledge = (alarm: Alarm, userId: string) =>
  isCurrent(alarm) &&
  alarm.acknowledgedAt === null &&
  !isColleagues(alarm, userId);

/** A colleague has the alarm, and the user has not yet said how they will work. */
export const mustAskAboutColleague = (alarm: Alarm, userId: string) =>
  isCurrent(alarm) &&
  isColleagues(alarm, userId) &&
  !hasStarted(alarm.events, userId);
