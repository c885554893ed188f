import {
  faultKey,
  isSameFaultCode,
  isStillFailing,
} from '@fault-tracker/contract';

import type { AlarmChange, StoredAlarm } from '../alarms/stored-alarm';
import {
  type AssetCondition,
  type Monitoring,
  statusOf,
} from '../assets/condition';
import { AssetFaults } from './asset-faults';
import type { ConditionEvent, RaiseEvent } from './event-times';
import { applyClear } from './fault-rules';
import { type GoodNews, judgeBadNews } from './overruling';
import { withoutFutureTimes } from './server-clock';
import { applyStatuses } from './status-rules';

const KEPT_CLEARS_OF_A_FAULT = 16;
const KEPT_CLEARS_OF_AN_ASSET = 256;

/**
 * What one asset's share of a batch changes. It reads and writes nothing.
 *
 * @param alarms The asset's open and still failing alarms, and the closed ones
 * that a late event may lie in; oldest first.
 * @param events Oldest first.
 */
export function applyAssetEvents<Asset extends AssetCondition>(
  asset: Asset,
  alarms: readonly StoredAlarm[],
  events: readonly ConditionEvent[],
  now: number,
): { asset: Asset; alarms: AlarmChange[] } {
  const faults = new AssetFaults(
    asset.id,
    alarms
      .filter(({ source }) => source === 'feed')
      .map((alarm) => withoutFutureTimes(alarm, events, now)),
    now,
  );
  const clears = events.filter((event) => event.kind === 'clear');
  for (const event of events) {
    if (event.kind === 'clear') {
      faults.change(event.faultCode, (own) => applyClear(own, event, now));
    } else if (event.kind === 'raise') {
      applyRaiseEvent(
        faults,
        event,
        storedClearsOf(asset.monitoring, event.faultCode),
        clears.filter(({ faultCode }) =>
          isSameFaultCode(faultCode, event.faultCode),
        ),
      );
    }
  }
  const reported = applyStatuses(
    faults,
    asset.monitoring?.reported,
    events.filter((event) => event.kind === 'status'),
    asset.retired,
  );

  const monitoring: Monitoring = {
    ...(reported && { reported }),
    clears: newestClears([
      ...clears
        .toReversed()
        .map(({ faultCode, statedAt }): Clear => [faultCode, statedAt, now]),
      ...(asset.monitoring?.clears ?? []),
    ]),
  };
  const after = faults.alarms;
  const manual = alarms.filter(({ source }) => source === 'manual');
  const status = statusOf(monitoring, [...manual, ...after]);
  return {
    asset: { ...asset, monitoring, status },
    alarms: after
      .filter((alarm) => !alarms.includes(alarm))
      .map((alarm) => ({
        before: alarms.find(({ id }) => id === alarm.id),
        after: alarm,
      })),
  };
}

function applyRaiseEvent(
  faults: AssetFaults,
  event: RaiseEvent,
  stored: GoodNews[],
  inBatch: GoodNews[],
) {
  const { now } = faults;
  if (
    event.duplicate &&
    faults.alarmsOf(event.faultCode).some(isStillFailing)
  ) {
    return;
  }
  const { isContradicted, endedAt, ...verdict } = judgeBadNews(
    event,
    // No earlier clear overrules a fault that is said to be live now.
    event.ongoing ? stored.map(({ statedAt }) => ({ statedAt })) : stored,
    inBatch,
    now,
  );
  // Otherwise the batch's own clear ends the fault when its turn comes.
  faults.raise({ ...event, ...verdict, ...(isContradicted && { endedAt }) });
}

type Clear = Monitoring['clears'][number];

export const storedClearsOf = (
  monitoring: Monitoring | null,
  faultCode: string,
): GoodNews[] =>
  (monitoring?.clears ?? [])
    .filter(([code]) => isSameFaultCode(code, faultCode))
    .map(([, statedAt, arrivedAt]) => ({ statedAt, arrivedAt }));

function newestClears(newestFirst: Clear[]): Clear[] {
  const newer = new Map<string, number>();
  return newestFirst
    .filter(([faultCode]) => {
      const count = newer.get(faultKey(faultCode)) ?? 0;
      newer.set(faultKey(faultCode), count + 1);
      return count < KEPT_CLEARS_OF_A_FAULT;
    })
    .slice(0, KEPT_CLEARS_OF_AN_ASSET);
}
