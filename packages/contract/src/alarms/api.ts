import * as z from 'zod';

import { assetTypeSchema } from '../assets';
import {
  assetIdSchema,
  pageOf,
  pageQuerySchema,
  queuedWriteSchema,
  text,
  timestampSchema,
  uuidParamsSchema,
  uuidSchema,
} from '../common';
import type { Endpoint } from '../endpoint';
import {
  ALARM_STATES,
  alarmEventSchema,
  alarmSchema,
  severitySchema,
} from './alarm';
import { alarmCommandsApi } from './commands/endpoints';
import { faultReportSchema } from './fields';

export const alarmFilterSchema = z.object({
  state: z.enum([...ALARM_STATES, 'current', 'historic']).optional(),
  severity: severitySchema.optional(),
  assetId: assetIdSchema.optional(),
  assetType: assetTypeSchema.optional(),
  areaId: assetIdSchema.optional(),
  assigneeId: uuidSchema.optional(),
  workOrderSync: alarmSchema.shape.workOrderSync.optional(),
  /** With `to`, a range of `raisedAt`; both ends count. */
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
  /** Words of the asset's name, id or place or of the fault code, or a whole reference or work-order number. */
  search: text(1, 100).optional(),
});
export type AlarmFilter = z.infer<typeof alarmFilterSchema>;

export const MAX_SUMMARISED_ALARMS = 10_000;

const alarmSummarySchema = z.object({
  count: z.number(),
  /** From raise to close; null when none of them is closed. */
  mttrHours: z.number().nullable(),
  /** There are more, and both figures cover only the newest. */
  isCutShort: z.boolean(),
});
export type AlarmSummary = z.infer<typeof alarmSummarySchema>;

/** The `reason` of a report that is refused because its asset is retired. */
export const RETIRED_ASSET = 'retired_asset';

export const alarmsApi = {
  list: {
    method: 'GET',
    path: '/alarms',
    summary: 'List alarms, newest first',
    access: 'user',
    query: pageQuerySchema.extend(alarmFilterSchema.shape),
    response: pageOf(alarmSchema),
  },
  summary: {
    method: 'GET',
    path: '/alarms/summary',
    summary: 'The count and mean time to repair of the alarms of a list',
    access: 'user',
    query: alarmFilterSchema,
    response: alarmSummarySchema,
  },
  get: {
    method: 'GET',
    path: '/alarms/:id',
    summary: 'One alarm',
    access: 'user',
    params: uuidParamsSchema,
    response: alarmSchema,
  },
  events: {
    method: 'GET',
    path: '/alarms/:id/events',
    summary: "An alarm's whole history",
    access: 'user',
    params: uuidParamsSchema,
    query: pageQuerySchema,
    response: pageOf(alarmEventSchema),
  },
  report: {
    method: 'POST',
    path: '/alarms',
    summary: 'Report a fault by hand',
    access: 'user',
    body: queuedWriteSchema.extend({
      id: uuidSchema.optional(),
      ...faultReportSchema.shape,
    }),
    response: alarmSchema,
  },
  ...alarmCommandsApi,
} as const satisfies Record<string, Endpoint>;
