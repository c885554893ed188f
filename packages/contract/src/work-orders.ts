import * as z from 'zod';

import { type Alarm, alarmSchema, needsManualRetry } from './alarms/alarm';
import { queuedWriteSchema, text, uuidParamsSchema } from './common';
import type { Endpoint } from './endpoint';

/** Why a work order was not sent. The app has words for each. */
export const workOrderErrorCodeSchema = z.enum([
  'unreachable',
  'no_answer',
  'system_error',
  'sign_in_refused',
  'refused',
  'unexpected_answer',
  'identifier_too_long',
  'host_not_allowed',
  'not_configured',
  /** A create may still commit, so the server only searches for now. */
  'checking',
  /** The order exists, but completing it failed. */
  'not_completed',
  'system_changed',
  'search_ignored',
]);
export type WorkOrderErrorCode = z.infer<typeof workOrderErrorCodeSchema>;

export interface WorkOrderError {
  code: WorkOrderErrorCode;
  /** Particulars, such as the other system's own message. Not translated. */
  detail: string;
}

/** An alarm's `workOrderError` is `code` or `code: detail`. */
export const formatWorkOrderError = ({ code, detail }: WorkOrderError) =>
  detail ? `${code}: ${detail}` : code;

export function parseWorkOrderError(stored: string): WorkOrderError {
  const [head, ...rest] = stored.split(': ');
  const code = workOrderErrorCodeSchema.safeParse(head);
  return code.success
    ? { code: code.data, detail: rest.join(': ') }
    : { code: 'unexpected_answer', detail: stored };
}

/** The server cannot find out whether the order arrived, so a manager decides. */
export const needsDecision = (
  alarm: Pick<Alarm, 'workOrderSync' | 'workOrderRetryAt' | 'workOrderError'>,
) =>
  needsManualRetry(alarm) &&
  ['system_changed', 'search_ignored'].includes(
    parseWorkOrderError(alarm.workOrderError ?? '').code,
  );

export const workOrderNumberSchema = text(1, 100);

export const workOrdersApi = {
  retry: {
    method: 'POST',
    path: '/alarms/:id/retry-sync',
    summary: 'Try again to send the work order of a closed alarm',
    access: 'user',
    params: uuidParamsSchema,
    body: queuedWriteSchema.nullish(),
    response: alarmSchema,
  },
  decide: {
    method: 'POST',
    path: '/alarms/:id/work-order-decision',
    summary:
      'Give the number of an order that did arrive, or none to send it again',
    access: 'manager',
    params: uuidParamsSchema,
    body: queuedWriteSchema.extend({
      workOrderId: workOrderNumberSchema.optional(),
    }),
    response: alarmSchema,
  },
  retryAll: {
    method: 'POST',
    path: '/work-orders/retry',
    summary: 'Try again to send every unsent work order',
    access: 'manager',
    body: queuedWriteSchema.nullish(),
    response: z.object({ retried: z.number() }),
  },
} as const satisfies Record<string, Endpoint>;
