import type { FeedResult } from '@fault-tracker/contract';

import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { readMonitoredAssets } from '../assets/monitored';
import { effectsOf, storeEffects } from './effects';
import { storeRejections } from './rejections';
import { assetIdsOf, type ParsedBatch, screenBatch } from './screening';
import { withoutRepeats } from './seen-events';

/** Applies batches as one, in a fixed number of statements however large. */
export async function ingestBatches(
  tx: Writer,
  batches: ParsedBatch[],
): Promise<FeedResult[]> {
  const ids = batches.flatMap(assetIdsOf);
  const assets = await readMonitoredAssets(tx, new Set(ids));
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  const screened = batches.map((batch) => screenBatch(batch, assetsById));
  const valid = screened.flatMap(({ events }) => events);

  // Repeats are rare, so the rules run while the database looks for them.
  const [likely, fresh] = await together([
    effectsOf(tx, assets, valid),
    withoutRepeats(tx, valid),
  ]);
  const hasRepeats = fresh.length < valid.length;
  await storeEffects(
    tx,
    hasRepeats ? await effectsOf(tx, assets, fresh) : likely,
  );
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
