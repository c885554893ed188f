import {
  assetIdSchema,
  eventIdSchema,
  feedEventSchema,
  isSerious,
  MAX_DESCRIPTION_LENGTH,
  severitySchema,
} from '@fault-tracker/contract';
import { isPlainObject } from 'es-toolkit';

import { cutText } from '../../core/cut-text';
import { describeIssues } from '../../core/problem';
import type { MonitoredAsset } from '../assets/monitored';
import type { IncomingEvent } from './event-times';

export interface Rejection {
  index: number;
  code: string;
  detail: string;
  eventId: string | null;
  assetId: string | null;
  /** It was, or may have been, a critical or major failure. */
  serious: boolean;
}

export interface ParsedBatch {
  events: { index: number; event: IncomingEvent }[];
  rejections: Rejection[];
}

const asText = (value: unknown) =>
  typeof value === 'number' ? String(value) : value;
const inLowerCase = (value: unknown) =>
  typeof value === 'string' ? value.trim().toLowerCase() : value;

function descriptionOf(value: unknown) {
  const text = asText(value);
  if (typeof text !== 'string') return '';
  const storable = text.replace(/[\0\p{Surrogate}]/gu, ' ').trim();
  return cutText(storable, MAX_DESCRIPTION_LENGTH);
}

/** Puts right what is only a matter of form. */
function normalised(input: unknown) {
  const fields: Record<string, unknown> = isPlainObject(input) ? input : {};
  const faultCode = asText(fields.faultCode);
  return {
    ...fields,
    kind: inLowerCase(fields.kind),
    severity: inLowerCase(fields.severity),
    status: inLowerCase(fields.status),
    eventId: asText(fields.eventId),
    assetId: asText(fields.assetId),
    faultCode,
    description: descriptionOf(fields.description) || faultCode,
  };
}

/** An event of unknown kind or weight counts as serious. */
function mayBeSerious(event: {
  kind: unknown;
  severity?: unknown;
  status?: unknown;
}) {
  if (event.kind === 'clear' || event.kind === 'throw') return false;
  if (event.kind === 'status') return event.status === 'failed';
  return isSerious(severitySchema.catch('major').parse(event.severity));
}

export function parseBatch(inputs: readonly unknown[]): ParsedBatch {
  const batch: ParsedBatch = { events: [], rejections: [] };
  for (const [index, input] of inputs.entries()) {
    const fields = normalised(input);
    const { data: event, error } = feedEventSchema.safeParse(fields);
    if (event) {
      batch.events.push({ index, event });
      continue;
    }
    batch.rejections.push({
      index,
      code: 'invalid_event',
      detail: describeIssues(error, 'event'),
      eventId: eventIdSchema.safeParse(fields.eventId).data ?? null,
      assetId: assetIdSchema.safeParse(fields.assetId).data ?? null,
      serious: mayBeSerious(fields),
    });
  }
  return batch;
}

/** Splits a batch into the events that their assets can take, and the rest. */
export function screenBatch(
  batch: ParsedBatch,
  assets: ReadonlyMap<string, MonitoredAsset>,
) {
  const events: IncomingEvent[] = [];
  const rejections = [...batch.rejections];
  for (const { index, event } of batch.events) {
    const { eventId, assetId } = event;
    const asset = assets.get(assetId);
    const [code, why] = objectionTo(event, asset) ?? [];
    if (code) {
      const detail = `assetId: "${assetId}" ${why}`;
      const serious = mayBeSerious(event);
      rejections.push({ index, code, detail, eventId, assetId, serious });
    } else {
      events.push({ ...event, assetId: asset?.id ?? assetId });
    }
  }
  return { events, rejections: rejections.sort((a, b) => a.index - b.index) };
}

function objectionTo({ kind }: IncomingEvent, asset?: MonitoredAsset) {
  if (!asset) return ['unknown_asset', 'is not a known asset'];
  if (asset.level !== 'asset') {
    return ['not_an_asset', `is a ${asset.level}, not an asset`];
  }
  // The last faults of a retired asset can still end.
  if (asset.retired && kind !== 'clear') return ['retired_asset', 'is retired'];
  if (kind === 'throw' && asset.type !== 'points') {
    return ['not_points', 'is not a points machine'];
  }
  return undefined;
}
