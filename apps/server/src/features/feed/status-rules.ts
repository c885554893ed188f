import {
  type AssetStatus,
  EQUIPMENT_FAILED_CODE,
  isCurrent,
  isSerious,
  isStillFailing,
  worstStatus,
} from '@fault-tracker/contract';

import { liesInSpell } from '../alarms/spells';
import type { StoredAlarm } from '../alarms/stored-alarm';
import type { ReportedStatus } from '../assets/condition';
import type { AssetFaults } from './asset-faults';
import type { StatusEvent } from './event-times';
import { ended } from './fault-rules';
import { judgeBadNews, type Verdict } from './overruling';
import { wasDatedAhead } from './server-clock';

/** A failed status may be dated this much before the raise that explains it. */
const STATUS_LEAD_MS = 60_000;

const isWorse = (status: AssetStatus, other: AssetStatus) =>
  worstStatus([status, other]) !== other;

/**
 * Applies a batch's status events, after its raises and clears, and returns
 * the status that stands.
 */
export function applyStatuses(
  faults: AssetFaults,
  stored: ReportedStatus | undefined,
  events: readonly StatusEvent[],
  retired: boolean,
): ReportedStatus | undefined {
  const { now } = faults;
  let reported = stored;
  let failure: Verdict | undefined;

  for (const event of events) {
    const { status, statedAt } = event;
    const last = reported;
    const isOlder =
      !!last && statedAt < last.at && !wasDatedAhead(last, event, now);
    const isWorsening = !last || isWorse(status, last.status);
    if (!isWorsening && (isOlder || statedAt === last.at)) continue;

    const verdict = judgeBadNews(
      event,
      isOlder ? [{ statedAt: last.at, arrivedAt: last.arrivedAt }] : [],
      events.filter((other) => isWorse(status, other.status)),
      now,
    );
    if (status === 'failed' && verdict.endedAt !== undefined) {
      // A failure that was already reported is ended by the better status.
      if (isWorsening) recordPastFailure(faults, statedAt, verdict);
      continue;
    }
    if (isOlder && !verdict.doubtfulTime) continue;

    const isStillFailed = status === 'failed' && !isWorsening;
    reported = {
      ...(isStillFailed && last),
      status,
      at: statedAt,
      arrivedAt: now,
    };
    if (status === 'failed') {
      failure = isStillFailed ? (failure ?? verdict) : verdict;
    } else if (last?.status === 'failed') {
      faults.change(EQUIPMENT_FAILED_CODE, (own) =>
        own.map((alarm) =>
          isStillFailing(alarm) ? ended(alarm, event.at, now) : alarm,
        ),
      );
    }
  }
  return reported?.status === 'failed' && !retired
    ? explained(faults, reported, failure)
    : reported;
}

const equipmentFailure = ({ assetId }: AssetFaults) =>
  ({
    assetId,
    faultCode: EQUIPMENT_FAILED_CODE,
    severity: 'critical',
    description: 'Monitoring reports this equipment as failed.',
  }) as const;

/** A failure that is over needs no alarm if a serious fault covered it. */
function recordPastFailure(
  faults: AssetFaults,
  statedAt: number,
  when: Verdict,
) {
  const covers = ({ severity, signals, closedAt }: StoredAlarm) =>
    isSerious(severity) &&
    (closedAt === null || when.at <= Date.parse(closedAt)) &&
    (liesInSpell(signals, when.at) ||
      liesInSpell(signals, when.at + STATUS_LEAD_MS));
  if (faults.alarms.some(covers)) return;
  faults.raise({ ...equipmentFailure(faults), ...when, statedAt });
}

/**
 * Raises an alarm for a failed asset unless a live serious fault explains it.
 * A closed alarm does so only if it was open while the failure was reported.
 */
function explained(
  faults: AssetFaults,
  reported: ReportedStatus,
  failure: Verdict | undefined,
): ReportedStatus {
  const explaining = () =>
    faults.alarms.filter(
      (alarm) =>
        isStillFailing(alarm) &&
        isSerious(alarm.severity) &&
        (isCurrent(alarm) || reported.explainedBy?.includes(alarm.id)),
    );
  if (explaining().length === 0) {
    // Without a new status, the failure is left over from a fault's clear.
    const clears = faults.alarms
      .filter(({ id }) => reported.explainedBy?.includes(id))
      .map(({ clearedAt }) => Date.parse(clearedAt ?? '') || 0);
    const at = Math.max(failure?.at ?? reported.at, ...clears);
    faults.raise({
      ...equipmentFailure(faults),
      ...failure,
      at: Math.min(at, faults.now),
      statedAt: reported.at,
      isUnexplained: true,
    });
  }
  return { ...reported, explainedBy: explaining().map(({ id }) => id) };
}
