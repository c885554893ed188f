import { MINUTE } from './equipment';

/** The default of `REMINDER_MS`, in minutes. */
const INTERVALS = { critical: 5, major: 15 };
/** After its clock is set, the server takes this long to look again. */
const LOOK_MINUTES = 5;

/**
 * Times, by a clock that is always right, how long each serious alarm has been
 * untaken since its last alert.
 */
export function silenceWatch() {
  let watched = new Map();
  let [minutes, clockError, clockSetAt] = [0, 0, -Infinity];

  const watch = {
    reminders: 0,
    advance: (ms) => (minutes += ms / MINUTE),
    jump(ms) {
      clockError += ms;
      clockSetAt = minutes;
    },

    /** Throws if one is silent beyond its interval. Returns those just alerted. */
    check(assets, now) {
      const earlier = watched;
      watched = new Map();
      const alerted = [];
      for (const alarm of assets.flatMap(({ alarms }) => alarms)) {
        const entry = { reminders: 0, ...earlier.get(alarm.id) };
        watched.set(alarm.id, entry);
        const interval = alarm.state === 'raised' && INTERVALS[alarm.severity];
        if (alarm.notice !== entry.notice) {
          const isReminder = lastNewsOf(alarm) === 'reminded';
          entry.reminders = isReminder ? entry.reminders + 1 : 0;
          watch.reminders += Number(isReminder);
          if (interval) alerted.push(alarm);
        }
        if (alarm.notice !== entry.notice || !interval) entry.since = minutes;
        entry.notice = alarm.notice;
        // What a fast clock stored is taken at its word once that time has come.
        entry.wasAhead ||= Date.parse(alarm.updatedAt) > now + MINUTE;

        const allowed =
          interval * (entry.reminders < 3 ? 1 : 12) +
          (entry.wasAhead ? interval : 0);
        const isClockSettled =
          !clockError && minutes - clockSetAt > LOOK_MINUTES;
        if (interval && isClockSettled && minutes - entry.since > allowed) {
          throw new Error(`Untaken and silent: ${JSON.stringify(alarm)}`);
        }
      }
      return alerted;
    },
  };
  return watch;
}

const lastNewsOf = ({ events }) =>
  events.findLast(
    ({ kind, chatter }) =>
      ['raised', 'worsened', 'returned', 'reminded'].includes(kind) && !chatter,
  )?.kind;
