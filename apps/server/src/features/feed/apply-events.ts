import { isDeepStrictEqual } from 'node:util';

import { groupByValue } from '@fault-tracker/contract';

import { iso } from '../../core/clock';
import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { commitAlarms } from '../alarms/commit-alarms';
import type { MonitoredAsset } from '../assets/monitored';
import { changeStatuses } from '../assets/rollup';
import { assetMonitoring } from '../assets/tables';
import { applyAssetEvents } from './asset-rules';
import { type IncomingEvent, inTimeOrder } from './event-times';
import { pointsSamples } from './tables';
import { readTouchedAlarms } from './touched-alarms';

/** A map, since an asset's id may be any text, such as `constructor`. */
const groupByAsset = <Item extends { assetId: string }>(items: Item[]) =>
  groupByValue(items, ({ assetId }) => assetId);

/** Runs the feed's rules on new events, and stores what they change. */
export async function applyEvents(
  tx: Writer,
  assets: ReadonlyMap<string, MonitoredAsset>,
  incoming: IncomingEvent[],
) {
  const now = Date.parse(tx.now);
  const timed = [...groupByAsset(incoming).values()].flatMap((own) =>
    inTimeOrder(own, now),
  );
  const conditions = timed.filter((event) => event.kind !== 'throw');
  const touched = [...groupByAsset(conditions)].flatMap(([id, events]) => {
    const asset = assets.get(id);
    return asset ? { asset, events } : [];
  });
  const alarmsOf = groupByAsset(await readTouchedAlarms(tx, touched, now));
  const results = touched.map(({ asset, events }) => ({
    before: asset,
    ...applyAssetEvents(asset, alarmsOf.get(asset.id) ?? [], events, now),
  }));

  // Each statement is prepared while the database runs the one before.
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
      timed.flatMap((event) =>
        event.kind === 'throw' ? { ...event, at: iso(event.at) } : [],
      ),
    ),
  ]);
}
