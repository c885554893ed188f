import * as z from 'zod';

import { accountsApi } from './accounts';
import { alarmsApi } from './alarms/api';
import { alarmCommandsApi } from './alarms/commands/endpoints';
import { text } from './common';
import { type Endpoint, idempotencyKeySchema } from './endpoint';
import { feedbackApi } from './feedback';
import { guidesApi } from './guides/api';
import { logbookApi } from './logbook';
import { workOrdersApi } from './work-orders';

/** Few, since other people's writes wait behind them. */
export const MAX_BATCH_WRITES = 10;

export const callNameOf = ({ method, path }: Endpoint) => `${method} ${path}`;

const QUEUED_ENDPOINTS = [
  ...Object.values(alarmCommandsApi),
  accountsApi.updateMe,
  alarmsApi.report,
  feedbackApi.send,
  guidesApi.recordOutcome,
  logbookApi.create,
  logbookApi.edit,
  logbookApi.recordFix,
  logbookApi.remove,
  workOrdersApi.retry,
  workOrdersApi.decide,
  workOrdersApi.retryAll,
];

/** A call that a batch takes. The phone's queue can make no other. */
export type QueuedEndpoint = (typeof QUEUED_ENDPOINTS)[number];

/** The calls that a phone queues, by name. */
export const QUEUED_CALLS: Record<string, Endpoint> = Object.fromEntries(
  QUEUED_ENDPOINTS.map((endpoint) => [callNameOf(endpoint), endpoint]),
);

const writeSchema = z.object({
  call: z.enum(Object.keys(QUEUED_CALLS)),
  params: z.record(z.string(), text(1, 200)).optional(),
  idempotencyKey: idempotencyKeySchema,
  body: z.record(z.string(), z.unknown()),
});

export const batchApi = {
  send: {
    method: 'POST',
    path: '/batch',
    summary: 'Several unrelated writes, each answered as if sent by itself',
    access: 'user',
    body: z.object({
      writes: z.array(writeSchema).min(1).max(MAX_BATCH_WRITES),
    }),
    response: z.object({
      answers: z.array(z.object({ status: z.number(), body: z.unknown() })),
    }),
  },
} as const satisfies Record<string, Endpoint>;
