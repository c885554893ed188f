import type { FeedResult } from '@fault-tracker/contract';

import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { applyEvents } from './apply-events';
import { findAssets } from './find-assets';
import { storeRejections } from './rejections';
import { type ParsedBatch, screenBatch } from './screening';
import { markDuplicates, rememberEvents } from './seen-events';

/** Applies batches as one, in a fixed number of statements however large. */
export async function ingestBatches(
  tx: Writer,
  batches: readonly ParsedBatch[],
): Promise<FeedResult[]> {
  const given = batches.flatMap(({ events }) =>
    events.map(({ event }) => event),
  );
  const [assets] = await together([
    findAssets(tx, new Set(given.map(({ assetId }) => assetId))),
    markDuplicates(tx, given),
  ]);
  const screened = batches.map((batch) => screenBatch(batch, assets));
  const valid = screened.flatMap(({ events }) => events);

  // The database remembers the events while the rules run.
  await together([
    applyEvents(
      tx,
      assets,
      // A fault that is said to be live now may have been cleared in between.
      valid.filter(({ duplicate, ongoing }) => !duplicate || ongoing),
    ),
    rememberEvents(tx, valid),
  ]);
  await storeRejections(
    tx,
    screened.flatMap(({ rejections }) => rejections),
  );

  return screened.map(({ events, rejections }) => {
    const duplicates = events.filter(({ duplicate }) => duplicate).length;
    const accepted = events.length - duplicates;
    return { accepted, duplicates, rejected: rejections };
  });
}
