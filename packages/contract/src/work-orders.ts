import * as z from 'zod';

import { alarmSchema } from './alarms/alarm';
import { queuedWriteSchema, uuidParamsSchema } from './common';
import type { Endpoint } from './endpoint';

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
  retryAll: {
    method: 'POST',
    path: '/work-orders/retry',
    summary: 'Try again to send every unsent work order',
    access: 'manager',
    body: queuedWriteSchema.nullish(),
    response: z.object({ retried: z.number() }),
  },
} as const satisfies Record<string, Endpoint>;
