import * as z from 'zod';

import { severitySchema } from './alarms/alarm';
import { alarmDescriptionSchema } from './alarms/fields';
import { assetStatusSchema } from './assets';
import {
  assetIdSchema,
  faultCodeSchema,
  text,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { throwDirectionSchema } from './points';

export const MAX_FEED_BATCH = 1000;

/** Raised for an asset that is reported failed with no fault to explain it. */
export const EQUIPMENT_FAILED_CODE = 'EQUIPMENT_FAILED';

export const eventIdSchema = text(1, 200);

const baseEventSchema = z.object({
  eventId: eventIdSchema,
  assetId: assetIdSchema,
  at: timestampSchema,
});

export const feedEventSchema = z.discriminatedUnion('kind', [
  baseEventSchema.extend({
    kind: z.literal('raise'),
    faultCode: faultCodeSchema,
    severity: severitySchema,
    description: alarmDescriptionSchema,
  }),
  baseEventSchema.extend({
    kind: z.literal('clear'),
    faultCode: faultCodeSchema,
  }),
  baseEventSchema.extend({
    kind: z.literal('status'),
    status: assetStatusSchema,
  }),
  baseEventSchema.extend({
    kind: z.literal('throw'),
    direction: throwDirectionSchema,
    throwTimeMs: z.number().min(0).max(600_000),
    peakCurrentA: z.number().min(0).max(1000),
  }),
]);
export type FeedEvent = z.infer<typeof feedEventSchema>;

export const feedResultSchema = z.object({
  accepted: z.number(),
  duplicates: z.number(),
  rejected: z.array(
    z.object({ index: z.number(), code: z.string(), detail: z.string() }),
  ),
});
export type FeedResult = z.infer<typeof feedResultSchema>;

export const feedHealthSchema = z.object({
  /** Null until the feed has called for the first time. */
  lastContactAt: z.string().nullable(),
  /** Whether it had been quiet for too long when the server answered. */
  silent: z.boolean(),
  /** Events rejected in the last 24 hours. */
  rejectedCount: z.number(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

export const feedApi = {
  events: {
    method: 'POST',
    path: '/feed/events',
    summary: 'Report monitoring events; an empty batch is a heartbeat',
    access: 'feed',
    // Each event is checked by itself, so that a bad one spares its batch.
    body: z.object({ events: z.array(z.unknown()) }),
    documentedBody: z.object({
      events: z.array(feedEventSchema).max(MAX_FEED_BATCH),
    }),
    response: feedResultSchema,
  },
} as const satisfies Record<string, Endpoint>;
