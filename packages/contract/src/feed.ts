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
/** More than Alertmanager can write into the largest body. */
const MAX_WEBHOOK_ALERTS = 50_000;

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

const feedResultSchema = z.object({
  accepted: z.number(),
  duplicates: z.number(),
  rejected: z.array(
    z.object({ index: z.number(), code: z.string(), detail: z.string() }),
  ),
});
export type FeedResult = z.infer<typeof feedResultSchema>;

export const feedHealthSchema = z.object({
  /** The last call of the longest silent key, else of any; null before one. */
  lastContactAt: z.string().nullable(),
  /** Whether a key had been quiet for too long, or none has ever called. */
  silent: z.boolean(),
  /** The names of the silent keys. */
  silentKeys: z.array(z.string()).optional(),
  /** Events rejected, and calls refused, in the last 24 hours. */
  rejectedCount: z.number(),
});
export type FeedHealth = z.infer<typeof feedHealthSchema>;

/** The usual names of the always-firing alert, which is a heartbeat. */
export const HEARTBEAT_ALERT_NAMES = ['Watchdog', 'DeadMansSwitch'];

/** An empty label is a missing one, as in Prometheus. */
const label = z.string().min(1).optional().catch(undefined);
const timeIfValid = timestampSchema.optional().catch(undefined);

/** One alert of a webhook. Whatever cannot be read counts as missing. */
export const webhookAlertSchema = z
  .object({
    status: z.enum(['firing', 'resolved']).catch('firing'),
    labels: z
      .object({
        asset_id: z.union([z.number().transform(String), label]).optional(),
        fault_code: label,
        alertname: label,
        severity: label,
      })
      .catch({}),
    annotations: z.object({ summary: label, description: label }).catch({}),
    startsAt: timeIfValid,
    endsAt: timeIfValid,
    fingerprint: eventIdSchema.optional().catch(undefined),
  })
  .catch({ status: 'firing', labels: {}, annotations: {} });

const webhookSchema = z.object({
  alerts: z.array(z.unknown()).max(MAX_WEBHOOK_ALERTS),
  truncatedAlerts: z.number().optional(),
});
export type AlertmanagerWebhook = z.infer<typeof webhookSchema>;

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
  alertmanager: {
    method: 'POST',
    path: '/feed/alertmanager',
    summary:
      'The webhook of Prometheus Alertmanager or Grafana, with the labels asset_id, severity and fault_code',
    access: 'feed',
    body: webhookSchema,
    response: feedResultSchema,
  },
} as const satisfies Record<string, Endpoint>;
