import {
  type Alarm,
  type AlarmEvent,
  compareSeverity,
  isSerious,
} from './alarm';

/** Whether the fault is live and nobody has answered, or it was released. */
export const isUntaken = (alarm: Pick<Alarm, 'state'>) =>
  alarm.state === 'raised';

/** When an untaken alarm last became so. */
export function untakenSince({ events, raisedAt }: Alarm) {
  let since = raisedAt;
  let isTaken = false;
  for (const event of events) {
    const isReturn = event.kind === 'returned';
    if (isReturn || (isTaken && undoesTaking(event))) since = event.at;
    if (undoesTaking(event)) isTaken = false;
    if (event.kind === 'acknowledged') isTaken = true;
  }
  return since;
}

const undoesTaking = (event: AlarmEvent) =>
  event.kind === 'released' ||
  (event.kind === 'returned' && !event.chatter) ||
  (event.kind === 'worsened' && isSerious(event.severity) && !event.historic);

export type Hold = Extract<AlarmEvent, { kind: 'held' }>;

const ENDS_A_HOLD: ReadonlySet<AlarmEvent['kind']> = new Set([
  'taken',
  'started',
  'released',
  'worsened',
  'closed',
]);

/** The hold that no later event has ended. Its time may have run out. */
export function lastHoldOf({ events }: Pick<Alarm, 'events'>): Hold | null {
  const hold = events.findLast((event) => event.kind === 'held');
  if (!hold) return null;
  // A start is never refused, so one from before the hold can arrive after it.
  const endsIt = ({ kind, at }: AlarmEvent) =>
    ENDS_A_HOLD.has(kind) && (kind !== 'started' || at >= hold.at);
  return events.slice(events.indexOf(hold)).some(endsIt) ? null : hold;
}

/** The hold that the alarm is on at that time, or null. */
export function holdOf(alarm: Pick<Alarm, 'events'>, nowMs: number) {
  const hold = lastHoldOf(alarm);
  return hold && Date.parse(hold.until) > nowMs ? hold : null;
}

/** The groups of current alarms, in the order in which they are listed. */
const STANDINGS = ['untaken', 'taken', 'waiting', 'cleared'] as const;
type Standing = (typeof STANDINGS)[number];

export interface StandingContext {
  nowMs: number;
  isUnderPlannedWork: (alarm: Alarm) => boolean;
}

/** A current alarm is `waiting` while it is on hold or under planned work. */
export function standingOf(
  alarm: Alarm,
  { nowMs, isUnderPlannedWork }: StandingContext,
): Standing {
  if (alarm.state === 'cleared') return 'cleared';
  if (holdOf(alarm, nowMs) || isUnderPlannedWork(alarm)) return 'waiting';
  return isUntaken(alarm) ? 'untaken' : 'taken';
}

/** Current alarms by standing, then worst first. Equals keep their order. */
export const sortCurrentAlarms = (
  alarms: readonly Alarm[],
  context: StandingContext,
): Alarm[] =>
  alarms
    .map((alarm) => ({
      alarm,
      rank: STANDINGS.indexOf(standingOf(alarm, context)),
    }))
    .sort(
      (a, b) =>
        a.rank - b.rank || compareSeverity(a.alarm.severity, b.alarm.severity),
    )
    .map(({ alarm }) => alarm);
