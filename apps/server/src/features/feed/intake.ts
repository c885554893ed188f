import type { FeedResult } from '@fault-tracker/contract';
import DataLoader from 'dataloader';

import type { Scope } from '../../core/scope/scope';
import { together } from '../../core/scope/together';
import { noteContact } from './contacts';
import { ingestBatches } from './ingest';
import type { ParsedBatch } from './screening';

// A person's write waits for a whole transaction, so shared ones stay short.
const MAX_EVENTS_OF_SMALL_CALL = 5;
const MAX_CALLS_TOGETHER = 100;

export interface FeedCall extends ParsedBatch {
  /** The call shows that its key calls regularly, so silence means trouble. */
  isHeartbeat: boolean;
}

/**
 * Stores the feed's calls. Small ones that arrive during a transaction share
 * the next, so a feed that posts each event by itself builds up no backlog.
 */
export function createIntake(silenceMs: number) {
  const loaders = new Map<string, DataLoader<FeedCall, FeedResult>>();

  const store = (scope: Scope, keyId: string, calls: readonly FeedCall[]) =>
    scope.write(async (tx) => {
      const isHeartbeat = calls.some((call) => call.isHeartbeat);
      const [, results] = await together([
        noteContact(tx, keyId, isHeartbeat, silenceMs),
        ingestBatches(tx, calls),
      ]);
      return results;
    });

  function newLoader(scope: Scope, keyId: string) {
    let running: Promise<unknown> = Promise.resolve();
    return new DataLoader<FeedCall, FeedResult>(
      (calls) => (running = store(scope, keyId, calls)),
      {
        cache: false,
        maxBatchSize: MAX_CALLS_TOGETHER,
        batchScheduleFn: (dispatch) => void running.then(dispatch, dispatch),
      },
    );
  }

  return async (scope: Scope, keyId: string, call: FeedCall) => {
    const size = call.events.length + call.rejections.length;
    if (size > MAX_EVENTS_OF_SMALL_CALL) {
      return (await store(scope, keyId, [call]))[0] as FeedResult;
    }
    const loader = loaders.get(keyId) ?? newLoader(scope, keyId);
    loaders.set(keyId, loader);
    return loader.load(call);
  };
}
