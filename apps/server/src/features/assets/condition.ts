import {
  type Alarm,
  type AssetStatus,
  type Severity,
  worstStatus,
} from '@fault-tracker/contract';

/** The status event that stands. `at` is the time that monitoring stated. */
export interface ReportedStatus {
  status: AssetStatus;
  at: number;
  arrivedAt?: number;
  /** For a failure, the serious alarms that were open while it was reported. */
  explainedBy?: string[];
}

/** What the feed has said of an asset. Times are in milliseconds. */
export interface Monitoring {
  reported?: ReportedStatus;
  /** The clears that arrived last, for raises that arrive after them. */
  clears: [faultCode: string, statedAt: number, arrivedAt?: number][];
}

/** The part of an asset that faults and status events change. */
export interface AssetCondition {
  id: string;
  retired: boolean;
  status: AssetStatus;
  /** Null until the first raise, clear or status event. */
  monitoring: Monitoring | null;
}

const STATUS_OF_FAULT: Record<Severity, AssetStatus> = {
  critical: 'failed',
  major: 'degraded',
  minor: 'degraded',
  info: 'ok',
};

/** The worst of the last status event and the faults that are not cleared. */
export function statusOf(
  monitoring: Monitoring | null,
  alarms: readonly Pick<Alarm, 'severity' | 'clearedAt'>[],
): AssetStatus {
  return worstStatus([
    monitoring ? (monitoring.reported?.status ?? 'ok') : 'unknown',
    ...alarms
      .filter((alarm) => alarm.clearedAt === null)
      .map((alarm) => STATUS_OF_FAULT[alarm.severity]),
  ]);
}
