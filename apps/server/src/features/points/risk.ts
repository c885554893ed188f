import type { PredictionDriver, ThrowDirection } from '@fault-tracker/contract';

/** Recent median over baseline median, less one: 0.2 is a fifth more. */
export interface Drift {
  direction: ThrowDirection;
  throwTime: number;
  current: number;
}

// Log-odds, chosen by judgement and not fitted to field failures.
const HEALTHY = -3.5;
const PER_THROW_TIME_DRIFT = 16;
const PER_CURRENT_DRIFT = 9;
const PER_FAULT = 0.9;

const MAX_COUNTED_FAULTS = 3;
/** Weather alone moves a healthy machine this much. */
const NOISE = 0.05;
const MAX_PROBABILITY = 0.95;

/** Rates a machine by its worse direction. Needs at least one drift. */
export function assessRisk(
  drifts: readonly Drift[],
  recentFaults: number,
): { failureProb7d: number; drivers: PredictionDriver[] } {
  const weigh = (drift: number, weight: number) =>
    drift >= NOISE ? drift * weight : 0;
  const weights = new Map<PredictionDriver, number>();
  let worstDirection = 0;
  for (const drift of drifts) {
    const throwTime = weigh(drift.throwTime, PER_THROW_TIME_DRIFT);
    const current = weigh(drift.current, PER_CURRENT_DRIFT);
    weights.set(`throw_time_${drift.direction}`, throwTime);
    weights.set(`current_${drift.direction}`, current);
    worstDirection = Math.max(worstDirection, throwTime + current);
  }
  const faults = Math.min(recentFaults, MAX_COUNTED_FAULTS) * PER_FAULT;
  weights.set('recent_faults', faults);

  const probability = 1 / (1 + Math.exp(-(HEALTHY + worstDirection + faults)));
  return {
    failureProb7d:
      Math.round(Math.min(probability, MAX_PROBABILITY) * 100) / 100,
    drivers: [...weights]
      .filter(([, weight]) => weight > 0)
      .sort(([, a], [, b]) => b - a)
      .map(([driver]) => driver),
  };
}
