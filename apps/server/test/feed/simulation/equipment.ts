export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

/** A failure that monitoring reports by statuses, with no fault code. */
export const BY_STATUS = 'by status';
const CHANNELS = ['NO-DET', 'SLOW', BY_STATUS];
const SEVERITIES = ['info', 'minor', 'major', 'critical'];
export const weightOf = (severity) => SEVERITIES.indexOf(severity);

/** How a monitoring clock can be wrong, in minutes. The last is about 2000. */
const CLOCK_ERRORS = [2, 2, -2, -15, -60, -180, 180, 4320, -14_000_000];

/**
 * The truth about one asset, and the monitoring that reports it. It knows
 * nothing of the server's rules.
 */
export function equipment(assetId, random, nextId) {
  const failures = new Map();
  let clockError = 0;

  function report(channel, time, failure) {
    const base = {
      eventId: nextId(),
      assetId,
      at: new Date(time + clockError).toISOString(),
    };
    const faultCode = random.chance(0.1) ? channel.toLowerCase() : channel;
    const better = random.chance(0.2) ? 'degraded' : 'ok';
    const fields =
      channel === BY_STATUS
        ? { kind: 'status', status: failure ? 'failed' : better }
        : failure
          ? { kind: 'raise', faultCode, severity: failure.severity }
          : { kind: 'clear', faultCode };
    const weight = weightOf(failure?.severity);
    return { event: { ...base, ...fields }, channel, failure, weight };
  }

  /** Lets a minute pass on one channel, and says whether to report it. */
  function change(channel) {
    const failure = failures.get(channel);
    if (!failure) {
      if (!random.chance(0.04)) return random.chance(0.02);
      const severity =
        channel === BY_STATUS ? 'critical' : random.pick(SEVERITIES);
      failures.set(channel, { severity, isLive: true });
    } else if (random.chance(0.07)) {
      failure.isLive = false;
      failures.delete(channel);
    } else if (failure.severity !== 'critical' && random.chance(0.04)) {
      failure.severity = SEVERITIES[weightOf(failure.severity) + 1];
    } else {
      return random.chance(0.15);
    }
    return true;
  }

  return {
    assetId,
    /** What monitoring sends in the minute that ends at `time`. */
    tick(time) {
      if (random.chance(clockError ? 0.03 : 0.01)) {
        clockError = clockError ? 0 : random.pick(CLOCK_ERRORS) * MINUTE;
      }
      return CHANNELS.filter(change).map((channel) =>
        report(
          channel,
          time - random.pick([0, 1000, 20_000, 59_000]),
          failures.get(channel),
        ),
      );
    },
    /** Ends every failure, puts the clock right, and reports all well. */
    repair(time) {
      for (const failure of failures.values()) failure.isLive = false;
      failures.clear();
      clockError = 0;
      return CHANNELS.map((channel) => report(channel, time));
    },
  };
}
