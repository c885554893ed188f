import {
  type AssetStatus,
  EQUIPMENT_FAILED_CODE,
  isStillFailing,
  worstStatus,
} from '@fault-tracker/contract';

import type { AlarmChange, StoredAlarm } from '../alarms/stored-alarm';
import {
  type AssetCondition,
  type Monitoring,
  statusOf,
} from '../assets/condition';
import type { ConditionEvent } from './event-times';
import { applyClear, applyRaise, type Raise } from './fault-rules';

const KEPT_CLEARS_OF_A_FAULT = 16;
const KEPT_CLEARS_OF_AN_ASSET = 256;

/**
 * What one asset's share of a batch changes. It reads and writes nothing.
 *
 * @param alarms The asset's open and uncleared alarms, and any that was closed
 * after one of the events; oldest first.
 * @param events Oldest first, and without repeats.
 */
export function applyAssetEvents<Asset extends AssetCondition>(
  asset: Asset,
  alarms: readonly StoredAlarm[],
  events: readonly ConditionEvent[],
): { asset: Asset; alarms: AlarmChange[] } {
  const draft = new AssetDraft(asset, alarms);
  for (const event of events) {
    if (event.kind === 'raise') draft.raise(event);
    else if (event.kind === 'clear') draft.clear(event.faultCode, event.at);
    else draft.report(event.status, event.at);
  }
  if (!asset.retired) draft.announceUnexplainedFailure();

  const monitoring = draft.monitoring();
  const manual = alarms.filter(({ source }) => source === 'manual');
  const status = statusOf(monitoring, [...manual, ...draft.alarms()]);
  const loaded = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  return {
    asset: { ...asset, monitoring, status },
    alarms: draft
      .alarms()
      .map((after) => ({ before: loaded.get(after.id), after }))
      .filter(({ before, after }) => before !== after),
  };
}

/** One asset while a batch is being applied to it. */
class AssetDraft {
  private readonly assetId: string;
  private readonly faults = new Map<string, StoredAlarm[]>();
  private readonly clears: Monitoring['clears'];
  private reported: Monitoring['reported'];

  constructor(asset: AssetCondition, alarms: readonly StoredAlarm[]) {
    this.assetId = asset.id;
    this.clears = [...(asset.monitoring?.clears ?? [])];
    this.reported = asset.monitoring?.reported;
    for (const alarm of alarms.filter(({ source }) => source === 'feed')) {
      const { faultCode } = alarm;
      this.faults.set(faultCode, [...this.alarmsOf(faultCode), alarm]);
    }
  }

  raise(raise: Raise) {
    const { faultCode } = raise;
    const clears = this.clears
      .filter(([code]) => code === faultCode)
      .map(([, at]) => at);
    const alarms = applyRaise(this.alarmsOf(faultCode), raise, clears);
    this.faults.set(faultCode, alarms);
  }

  clear(faultCode: string, at: number) {
    this.clears.push([faultCode, at]);
    this.faults.set(faultCode, applyClear(this.alarmsOf(faultCode), at));
  }

  /** The newest status stands; of two at one time, the worse. */
  report(status: AssetStatus, at: number) {
    const last = this.reported;
    if (last && at < last.at) return;
    if (last?.at === at && worstStatus([last.status, status]) !== status) {
      return;
    }
    this.reported = { status, at };

    const failing = this.alarmsOf(EQUIPMENT_FAILED_CODE).filter(isStillFailing);
    if (status === 'failed' || last?.status !== 'failed' || !failing.length) {
      return;
    }
    // That alarm may date from another fault's clear, after this status.
    const raises = failing.flatMap(({ signals }) => signals.raises);
    this.clear(EQUIPMENT_FAILED_CODE, Math.max(at, Math.max(...raises) + 1));
  }

  announceUnexplainedFailure() {
    if (this.reported?.status !== 'failed') return;
    if (this.alarms().some(isStillFailing)) return;
    this.raise({
      assetId: this.assetId,
      faultCode: EQUIPMENT_FAILED_CODE,
      severity: 'critical',
      description: 'Monitoring reports this equipment as failed.',
      at: Math.max(this.reported.at, ...this.clears.map(([, at]) => at)),
    });
  }

  alarms(): StoredAlarm[] {
    return [...this.faults.values()].flat();
  }

  monitoring(): Monitoring {
    const newer = new Map<string, number>();
    const clears = this.clears
      .toSorted(([, a], [, b]) => b - a)
      .filter(([faultCode]) => {
        const count = newer.get(faultCode) ?? 0;
        newer.set(faultCode, count + 1);
        return count < KEPT_CLEARS_OF_A_FAULT;
      })
      .slice(0, KEPT_CLEARS_OF_AN_ASSET);
    return this.reported ? { reported: this.reported, clears } : { clears };
  }

  private alarmsOf(faultCode: string): StoredAlarm[] {
    return this.faults.get(faultCode) ?? [];
  }
}
