import { isDeepStrictEqual } from 'node:util';

import type { FeedEvent } from '@fault-tracker/contract';

import { groupsByKey } from '../../core/group-by';
import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { commitAlarms } from '../alarms/commit-alarms';
import { iso } from '../alarms/stored-alarm';
import type { MonitoredAsset } from '../assets/monitored';
import { changeStatuses } from '../assets/rollup';
import { assetMonitoring } from '../assets/tables';
import { applyAssetEvents } from './asset-rules';
import { inTimeOrder } from './event-times';
import { pointsSamples } from './tables';
import { readTouchedAlarms } from './touched-alarms';

const groupByAsset = <Item extends { assetId: string }>(items: Item[]) =>
  groupsByKey(items, ({ assetId }) => assetId);

/** What some events would change. It only reads. */
export async function effectsOf(
  tx: Writer,
  assets: MonitoredAsset[],
  events: FeedEvent[],
) {
  const now = Date.parse(tx.now);
  const timed = [...groupByAsset(events).values()].flatMap((own) =>
    inTimeOrder(own, now),
  );
  const conditions = timed.filter((event) => event.kind !== 'throw');
  const alarmsOf = groupByAsset(await readTouchedAlarms(tx, conditions));
  const eventsOf = groupByAsset(conditions);
  return {
    throws: timed.filter((event) => event.kind === 'throw'),
    results: assets.flatMap((before) => {
      const own = eventsOf.get(before.id);
      const alarms = alarmsOf.get(before.id) ?? [];
      return own ? { before, ...applyAssetEvents(before, alarms, own) } : [];
    }),
  };
}

export async function storeEffects(
  tx: Writer,
  { throws, results }: Awaited<ReturnType<typeof effectsOf>>,
) {
  // The quickest to prepare goes first.
  await together([
    changeStatuses(
      tx,
      results.map(({ before, asset }) => ({ before, after: asset })),
    ),
    commitAlarms(
      tx,
      results.flatMap(({ alarms }) => alarms),
    ),
    tx.insertMany(
      assetMonitoring,
      results.flatMap(({ before, asset: { id, monitoring } }) =>
        monitoring && !isDeepStrictEqual(monitoring, before.monitoring)
          ? { assetId: id, monitoring }
          : [],
      ),
      { onConflict: { key: ['orgId', 'assetId'], update: ['monitoring'] } },
    ),
    tx.insertMany(
      pointsSamples,
      throws.map((event) => ({ ...event, at: iso(event.at) })),
    ),
  ]);
}
