import { withCommand } from '../../src/features/alarms/stored-alarm';
import { stampChange } from '../../src/features/alarms/stamp-change';
import { applyAssetEvents } from '../../src/features/feed/asset-rules';
import { inTimeOrder } from '../../src/features/feed/event-times';
import {
  lateSince,
  MAX_CLOSED_ALARMS,
} from '../../src/features/feed/touched-alarms';

const START = Date.parse('2026-03-01T00:00:00Z');
const MAINTAINER = { id: 'maintainer', role: 'maintainer' };

/** Minutes since the start, as the API writes a time. */
export const minute = (count) => new Date(START + count * 60_000).toISOString();

const event = (at, fields) => ({ assetId: 'P1', at: minute(at), ...fields });

export const raise = (at, severity = 'critical', faultCode = 'NO-DET') =>
  event(at, { kind: 'raise', faultCode, severity, description: severity });
export const clear = (at, faultCode = 'NO-DET') =>
  event(at, { kind: 'clear', faultCode });
export const status = (at, status) => event(at, { kind: 'status', status });

export const isLive = ({ closedAt, clearedAt }) => !closedAt || !clearedAt;

/** One asset under the feed's rules, with a list in place of the database. */
export function assetStore(id, onNews) {
  const store = {
    asset: { id, retired: false, status: 'unknown', monitoring: null },
    alarms: [],
    save(change, now) {
      const { alarm, news } = stampChange(change, now);
      const index = store.alarms.indexOf(change.before);
      store.alarms[index < 0 ? store.alarms.length : index] = alarm;
      if (news) onNews(news);
    },
    /** Gives the rules the alarms that the server would load for them. */
    apply(batch, now) {
      const events = inTimeOrder(batch, now);
      const since = lateSince(store.asset, events, now);
      const ended = store.alarms
        .filter((alarm) => since && !isLive(alarm) && alarm.clearedAt >= since)
        .slice(-MAX_CLOSED_ALARMS);
      const loaded = store.alarms.filter((a) => isLive(a) || ended.includes(a));
      const result = applyAssetEvents(store.asset, loaded, events, now);
      store.asset = result.asset;
      for (const change of result.alarms) store.save(change, now);
    },
    command(before, command, now) {
      const at = new Date(now).toISOString();
      const after = withCommand(before, command, MAINTAINER, at);
      store.save({ before, after }, now);
    },
  };
  return store;
}

/** The server's clock follows the newest event, until `at` sets it. */
export function inMemoryAsset() {
  const store = assetStore('P1', (news) => it.news.push(news));
  let [newest, fixed] = [START, undefined];
  const it = {
    news: [],
    get asset() {
      return store.asset;
    },
    get alarms() {
      return store.alarms;
    },
    get alarm() {
      return store.alarms.at(-1);
    },
    at(minutes) {
      fixed = Date.parse(minute(minutes));
      return it;
    },
    /** Each argument is a batch, or an event that arrives by itself. */
    feed(...batches) {
      for (const batch of batches.map((each) => [each].flat())) {
        newest = Math.max(newest, ...batch.map(({ at }) => Date.parse(at)));
        store.apply(batch, fixed ?? newest);
      }
      return it;
    },
    act(kind, at, fields = {}) {
      const now = Date.parse(minute(at));
      newest = Math.max(newest, now);
      const command = { kind, resolutionCode: 'REPAIRED', ...fields };
      store.command(it.alarm, command, now);
      return it;
    },
  };
  return it;
}
