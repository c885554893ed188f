import { type Alarm, isCurrent } from '@fault-tracker/contract';

export type NextStep = 'fix' | 'acknowledge' | 'close';

export const awaitsAcknowledgement = (alarm: Alarm) =>
  isCurrent(alarm) && alarm.acknowledgedAt === null;

/** What the main button does. Starting a fix also acknowledges. */
export function nextStepOf(alarm: Alarm, hasGuide: boolean): NextStep | null {
  switch (alarm.state) {
    case 'raised':
      return hasGuide ? 'fix' : 'acknowledge';
    case 'acknowledged':
    case 'in_progress':
      return hasGuide ? 'fix' : 'close';
    case 'cleared':
      return 'close';
    case 'closed':
      return null;
  }
}
