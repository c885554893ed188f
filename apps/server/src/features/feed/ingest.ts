import { isDeepStrictEqual } from 'node:util';

import type { FeedEvent, FeedResult } from '@fault-tracker/contract';

import { groupsByKey } from '../../core/group-by';
import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { commitAlarms } from '../alarms/commit-alarms';
import { iso } from '../alarms/stored-alarm';
import { type MonitoredAsset, readMonitoredAssets } from '../assets/monitored';
import { changeStatuses } from '../assets/rollup';
import { assetMonitoring } from '../assets/tables';
import { applyAssetEvents } from './asset-rules';
import { type ConditionEvent, inTimeOrder } from './event-times';
import { storeRejections } from './rejections';
import { assetIdsOf, type ParsedBatch, screenBatch } from './screening';
import { withoutRepeats } from './seen-events';
import { pointsSamples } from './tables';
import { readTouchedAlarms } from './touched-alarms';

const groupByAsset = <Item extends { assetId: string }>(items: Item[]) =>
  groupsByKey(items, ({ assetId }) => assetId);

/** Applies batches as one, in a fixed number of statements however large. */
export async function ingestBatches(
  tx: Writer,
  batches: ParsedBatch[],
): Promise<FeedResult[]> {
  const ids = batches.flatMap(assetIdsOf);
  const assets = await readMonitoredAssets(tx, new Set(ids));
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const screened = batches.map((batch) => screenBatch(batch, assetsById));
  const fresh = await withoutRepeats(
    tx,
    screened.flatMap(({ events }) => events),
  );
  await applyEvents(tx, assets, fresh);
  await storeRejections(
    tx,
    screened.flatMap(({ rejections }) => rejections),
  );

  const isFresh = new Set(fresh);
  return screened.map(({ events, rejections }) => {
    const accepted = events.filter((event) => isFresh.has(event)).length;
    return {
      accepted,
      duplicates: events.length - accepted,
      rejected: rejections,
    };
  });
}

async function applyEvents(
  tx: Writer,
  assets: MonitoredAsset[],
  events: FeedEvent[],
) {
  const now = Date.parse(tx.now);
  const timed = [...groupByAsset(events).values()].flatMap((own) =>
    inTimeOrder(own, now),
  );
  await tx.insertMany(
    pointsSamples,
    timed
      .filter((event) => event.kind === 'throw')
      .map((event) => ({ ...event, at: iso(event.at) })),
  );
  const conditions = timed.filter((event) => event.kind !== 'throw');
  if (conditions.length > 0) await applyConditions(tx, assets, conditions);
}

async function applyConditions(
  tx: Writer,
  assets: MonitoredAsset[],
  events: ConditionEvent[],
) {
  const eventsOf = groupByAsset(events);
  const alarmsOf = groupByAsset(await readTouchedAlarms(tx, events));
  const results = assets.flatMap((before) => {
    const own = eventsOf.get(before.id);
    const alarms = alarmsOf.get(before.id) ?? [];
    return own ? { before, ...applyAssetEvents(before, alarms, own) } : [];
  });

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
  ]);
}
