import {
  assetIdSchema,
  eventIdSchema,
  type FeedEvent,
  feedEventSchema,
} from '@fault-tracker/contract';
import * as z from 'zod';

import { describeIssues } from '../../core/problem';
import type { MonitoredAsset } from '../assets/monitored';

export interface Rejection {
  index: number;
  code: string;
  detail: string;
  eventId: string | null;
  assetId: string | null;
}

export interface ParsedBatch {
  events: { index: number; event: FeedEvent }[];
  rejections: Rejection[];
}

export const assetIdsOf = ({ events }: ParsedBatch) =>
  events.map(({ event }) => event.assetId);

/** Whatever of a malformed event may help to find it at its source. */
const cluesSchema = z
  .object({
    eventId: eventIdSchema.nullable().catch(null),
    assetId: assetIdSchema.nullable().catch(null),
  })
  .catch({ eventId: null, assetId: null });

export function parseBatch(inputs: readonly unknown[]): ParsedBatch {
  const batch: ParsedBatch = { events: [], rejections: [] };
  for (const [index, input] of inputs.entries()) {
    const parsed = feedEventSchema.safeParse(input);
    if (parsed.success) {
      batch.events.push({ index, event: parsed.data });
    } else {
      const detail = describeIssues(parsed.error, 'event');
      const clues = cluesSchema.parse(input);
      batch.rejections.push({ index, code: 'invalid_event', detail, ...clues });
    }
  }
  return batch;
}

/** Parts a batch into the events that their assets can take, and the rest. */
export function screenBatch(
  batch: ParsedBatch,
  assets: ReadonlyMap<string, MonitoredAsset>,
) {
  const events: FeedEvent[] = [];
  const rejections = [...batch.rejections];
  for (const { index, event } of batch.events) {
    const { eventId, assetId } = event;
    const [code, why] = objectionTo(event, assets.get(assetId)) ?? [];
    if (code) {
      const detail = `assetId: "${assetId}" ${why}`;
      rejections.push({ index, code, detail, eventId, assetId });
    } else {
      events.push(event);
    }
  }
  return { events, rejections: rejections.sort((a, b) => a.index - b.index) };
}

function objectionTo({ kind }: FeedEvent, asset: MonitoredAsset | undefined) {
  if (!asset) return ['unknown_asset', 'is not a known asset'];
  if (asset.level !== 'asset') {
    return ['not_an_asset', `is a ${asset.level}, not an asset`];
  }
  // Its last faults can still end.
  if (asset.retired && kind !== 'clear') return ['retired_asset', 'is retired'];
  if (kind === 'throw' && asset.type !== 'points') {
    return ['not_points', 'is not a points machine'];
  }
  return undefined;
}
