import { isDeepStrictEqual } from 'node:util';

import type { FeedEvent, FeedResult } from '@fault-tracker/contract';

import { groupsByKey } from '../../core/group-by';
import type { Writer } from '../../core/scope/writer';
import { commitAlarms } from '../alarms/commit-alarms';
import { iso } from '../alarms/stored-alarm';
import { type MonitoredAsset, readMonitoredAssets } from '../assets/monitored';
import { changeStatuses } from '../assets/rollup';
import { assetMonitoring } from '../assets/tables';
import { applyAssetEvents } from './asset-rules';
import { type ConditionEvent, inTimeOrder } from './event-times';
import { storeRejections } from './rejections';
import { type ParsedBatch, screenBatch } from './screening';
import { withoutRepeats } from './seen-events';
import { pointsSamples } from './tables';
import { readTouchedAlarms } from './touched-alarms';

const groupByAsset = <Item extends { assetId: string }>(items: Item[]) =>
  groupsByKey(items, ({ assetId }) => assetId);

/** Applies a batch in a fixed number of statements, however large it is. */
export async function ingestBatch(
  tx: Writer,
  batch: ParsedBatch,
): Promise<FeedResult> {
  const ids = new Set(batch.events.map(({ event }) => event.assetId));
  const assets = await readMonitoredAssets(tx, ids);
  const { events, rejections } = screenBatch(
    batch,
    new Map(assets.map((asset) => [asset.id, asset])),
  );
  const fresh = await withoutRepeats(tx, events);
  await applyEvents(tx, assets, fresh);
  await storeRejections(tx, rejections);
  return {
    accepted: fresh.length,
    duplicates: events.length - fresh.length,
    rejected: rejections,
  };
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

  await commitAlarms(
    tx,
    results.flatMap(({ alarms }) => alarms),
  );
  await tx.insertMany(
    assetMonitoring,
    results.flatMap(({ before, asset: { id, monitoring } }) =>
      monitoring && !isDeepStrictEqual(monitoring, before.monitoring)
        ? { assetId: id, monitoring }
        : [],
    ),
    { onConflict: { key: ['orgId', 'assetId'], update: ['monitoring'] } },
  );
  await changeStatuses(
    tx,
    results.map(({ before, asset }) => ({ before, after: asset })),
  );
}
