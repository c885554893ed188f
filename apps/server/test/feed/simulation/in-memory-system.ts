import { iso } from '../../../src/core/clock';
import { loadConfig } from '../../../src/core/config';
import { withEvent } from '../../../src/features/alarms/stored-alarm';
import { isDue, nextTimer } from '../../../src/features/alerts/timers';
import { parseBatch } from '../../../src/features/feed/screening';
import { digestOf } from '../../../src/features/feed/seen-events';
import { assetStore, isLive } from '../in-memory-asset';
import { weightOf } from './equipment';
import { silenceWatch } from './silence-watch';

const intervals = loadConfig({}).reminderMs;

/** The feed's rules and the choice of alerts, without HTTP or a database. */
export function inMemorySystem(assetCount) {
  let now = Date.parse('2026-03-01T00:00:00Z');
  const seen = new Set();
  const pushed = new Map();
  const onNews = ({ alarm, reason }) => {
    system.pushes += 1;
    // A reminder must not make up for a first alert that is missing.
    if (!['raised', 'worsened', 'returned'].includes(reason)) return;
    pushed.set(alarm.id, weightOf(alarm.severity));
  };
  const assetIds = Array.from({ length: assetCount }, (_, i) => `A${i}`);
  const stores = new Map(assetIds.map((id) => [id, assetStore(id, onNews)]));

  const watch = silenceWatch();

  function runTimers() {
    const context = { now, intervals, works: [] };
    for (const store of stores.values()) {
      for (const before of store.alarms.filter(isLive)) {
        const timer = nextTimer(before, context);
        if (!timer || !isDue(timer, context)) continue;
        const after = withEvent(before, timer.event, iso(now));
        store.save({ before, after }, now);
      }
    }
  }

  const system = {
    watch,
    assetIds,
    pushes: 0,
    now: () => now,
    advance(ms) {
      now += ms;
      watch.advance(ms);
      runTimers();
    },
    jump(ms) {
      now += ms;
      watch.jump(ms);
    },
    check: (assets) => watch.check(assets, now),
    pushedWeight: (id) => pushed.get(id) ?? -1,
    post(inputs) {
      const byAsset = new Map();
      let duplicates = 0;
      for (const { event } of parseBatch(inputs).events) {
        const { assetId } = event;
        const digest = digestOf(event);
        if (seen.has(digest)) duplicates += 1;
        else byAsset.set(assetId, [...(byAsset.get(assetId) ?? []), event]);
        seen.add(digest);
      }
      for (const [id, events] of byAsset) {
        const store = stores.get(id);
        store.apply(events, now);
        store.alarms = store.alarms.filter(
          (alarm, index, all) => isLive(alarm) || index >= all.length - 60,
        );
      }
      return { duplicates };
    },
    read: () =>
      [...stores.values()].map(({ asset, alarms }) => ({
        ...asset,
        alarms: alarms.filter(isLive),
      })),
    act: (alarm, kind) =>
      stores
        .get(alarm.assetId)
        .command(alarm, { kind, resolutionCode: 'REPAIRED' }, now),
  };
  return system;
}
