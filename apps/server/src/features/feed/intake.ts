import type { FeedResult } from '@fault-tracker/contract';

import type { Scope } from '../../core/scope/scope';
import { together } from '../../core/scope/together';
import type { Writer } from '../../core/scope/writer';
import { noteContact } from './health';
import { ingestBatches } from './ingest';
import { assetIdsOf, type ParsedBatch } from './screening';

/** A person's write waits for a whole transaction. */
const MAX_EVENTS_TOGETHER = 250;

/** Batches that wait for one transaction. */
interface Group {
  keyId: string;
  batches: ParsedBatch[];
  results: Promise<FeedResult[]>;
}

/** On different assets, batches do together just what they would do in turn. */
function hasRoom(group: Group, keyId: string, batch: ParsedBatch) {
  const size = [...group.batches, batch].reduce(
    (sum, { events, rejections }) => sum + events.length + rejections.length,
    0,
  );
  if (group.keyId !== keyId || size > MAX_EVENTS_TOGETHER) return false;
  const taken = new Set(group.batches.flatMap(assetIdsOf));
  return !assetIdsOf(batch).some((id) => taken.has(id));
}

/**
 * Stores the feed's batches. Small ones that have to wait share a transaction,
 * so a feed that posts each event by itself builds up no backlog.
 */
export function createIntake(silenceMs: number) {
  const waiting = new Map<string, Group>();

  function openGroup(scope: Scope, keyId: string) {
    const batches: ParsedBatch[] = [];
    const close = () => {
      if (waiting.get(scope.orgId) === group) waiting.delete(scope.orgId);
    };
    const store = async (tx: Writer) => {
      close();
      const [, results] = await together([
        noteContact(tx, keyId, silenceMs),
        ingestBatches(tx, batches),
      ]);
      return results;
    };
    const group = {
      keyId,
      batches,
      results: scope.write(store).finally(close),
    };
    waiting.set(scope.orgId, group);
    return group;
  }

  return async (scope: Scope, keyId: string, batch: ParsedBatch) => {
    const last = waiting.get(scope.orgId);
    const group =
      last && hasRoom(last, keyId, batch) ? last : openGroup(scope, keyId);
    const place = group.batches.push(batch) - 1;
    return (await group.results)[place] as FeedResult;
  };
}
