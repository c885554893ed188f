import { applyAlarmCommand } from '@fault-tracker/contract';

import { stampChange } from '../../src/features/alarms/stamp-change';
import { applyAssetEvents } from '../../src/features/feed/asset-rules';
import { inTimeOrder } from '../../src/features/feed/event-times';

const START = Date.parse('2026-03-01T00:00:00Z');
export const NOW_MINUTE = 100_000;

/** Minutes since the start, as the API writes a time. */
export const minute = (count) => new Date(START + count * 60_000).toISOString();

const event = (at, fields) => ({ assetId: 'P1', at: minute(at), ...fields });

export const raise = (at, severity = 'critical', faultCode = 'NO-DET') =>
  event(at, { kind: 'raise', faultCode, severity, description: severity });
export const clear = (at, faultCode = 'NO-DET') =>
  event(at, { kind: 'clear', faultCode });
export const status = (at, status) => event(at, { kind: 'status', status });

/** One asset under the feed's rules, with a map in place of the database. */
export function inMemoryAsset() {
  const now = Date.parse(minute(NOW_MINUTE));
  const alarms = new Map();
  const store = (change) => {
    const stamped = stampChange(change, now);
    alarms.set(stamped.alarm.id, stamped.alarm);
    if (stamped.news) it.news.push(stamped.news);
  };
  const it = {
    asset: { id: 'P1', retired: false, status: 'unknown', monitoring: null },
    news: [],
    get alarms() {
      return [...alarms.values()];
    },
    get alarm() {
      return it.alarms.at(-1);
    },
    /** Each argument is a batch, or an event that arrives by itself. */
    feed(...batches) {
      for (const batch of batches) {
        const events = inTimeOrder([batch].flat(), now);
        const result = applyAssetEvents(it.asset, it.alarms, events);
        it.asset = result.asset;
        result.alarms.forEach(store);
      }
      return it;
    },
    act(kind, at) {
      const before = it.alarm;
      const after = applyAlarmCommand(
        before,
        { kind, resolutionCode: 'REPAIRED' },
        {
          actor: { id: 'maintainer', role: 'maintainer' },
          at: minute(at),
          recordedAt: before.updatedAt,
        },
      );
      store({ before, after });
      return it;
    },
  };
  return it;
}
