import * as z from 'zod';

import {
  doneSchema,
  faultCodeSchema,
  queuedWriteSchema,
  uuidSchema,
} from '../common';
import type { Endpoint } from '../endpoint';
import { guidePartIdSchema, guideSchema } from './guide';

export const guideParamsSchema = z.object({ faultCode: faultCodeSchema });

/** Whether an action worked. Only the last for an alarm and action counts. */
const actionOutcomeSchema = z.object({
  id: uuidSchema,
  alarmId: uuidSchema,
  actionId: guidePartIdSchema,
  /** Tells the fixes on one alarm apart, so that each takes back only its own. */
  fixId: uuidSchema.optional(),
  /** Null, or left out, takes the result back. */
  fixed: z.boolean().nullable().default(null),
});
export type ActionOutcome = z.infer<typeof actionOutcomeSchema>;

export const guidesApi = {
  get: {
    method: 'GET',
    path: '/knowledge/:faultCode',
    summary: 'The guide for a fault code',
    access: 'user',
    params: guideParamsSchema,
    response: guideSchema,
  },
  recordOutcome: {
    method: 'POST',
    path: '/knowledge/:faultCode/outcomes',
    summary: 'Record whether a corrective action worked',
    access: 'user',
    params: guideParamsSchema,
    body: queuedWriteSchema.extend(actionOutcomeSchema.shape),
    response: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
