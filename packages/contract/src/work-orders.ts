import * as z from 'zod';

import { alarmSchema } from './alarms/alarm';
import { queuedWriteSchema, uuidParamsSchema } from './common';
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
  unsent: {
    method: 'GET',
    path: '/work-orders/unsent',
    summary: 'How many work orders wait for a manual retry',
    access: 'manager',
    response: z.object({ count: z.number() }),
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
