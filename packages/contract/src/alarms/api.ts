import * as z from 'zod';

import { assetTypeSchema } from '../assets';
import {
  assetIdSchema,
  faultCodeSchema,
  guidedPathSchema,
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
  supportChannelSchema,
} from './alarm';

/** The fault code of a report that names none. */
export const REPORTED_FAULT_CODE = 'REPORTED';

export const alarmDescriptionSchema = text(1, 1000);
export const resolutionCodeSchema = text(1, 40);

export const faultReportSchema = z.object({
  assetId: assetIdSchema,
  faultCode: faultCodeSchema.optional(),
  severity: severitySchema,
  description: alarmDescriptionSchema,
});
export type FaultReport = z.infer<typeof faultReportSchema>;

export const resolutionSchema = z.object({
  resolutionCode: resolutionCodeSchema,
  resolutionNote: text(0, 2000).optional(),
  guidedPath: guidedPathSchema.optional(),
});
export type Resolution = z.infer<typeof resolutionSchema>;

export const alarmFilterSchema = z.object({
  state: z.enum([...ALARM_STATES, 'current', 'historic']).optional(),
  severity: severitySchema.optional(),
  assetId: assetIdSchema.optional(),
  assetType: assetTypeSchema.optional(),
  areaId: assetIdSchema.optional(),
  /** With `to`, a range of `raisedAt`; both ends count. */
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
  /** Part of an asset's name or a fault code, or a whole reference. */
  search: text(1, 100).optional(),
});
export type AlarmFilter = z.infer<typeof alarmFilterSchema>;

/** A write made from the alarm as it was at `updatedAt`. */
const alarmWriteSchema = queuedWriteSchema.extend({
  updatedAt: timestampSchema,
});

const action = <Body extends z.ZodType>(
  name: string,
  summary: string,
  body: Body,
) =>
  ({
    method: 'POST',
    path: `/alarms/:id/${name}`,
    summary,
    access: 'user',
    params: uuidParamsSchema,
    body,
    response: alarmSchema,
  }) as const;

export const alarmsApi = {
  list: {
    method: 'GET',
    path: '/alarms',
    summary: 'List alarms, newest first',
    access: 'user',
    query: pageQuerySchema.extend(alarmFilterSchema.shape),
    response: pageOf(alarmSchema),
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
  acknowledge: action('acknowledge', 'Acknowledge an alarm', alarmWriteSchema),
  start: action('start', 'Start work on an alarm', alarmWriteSchema),
  assign: {
    ...action(
      'assign',
      'Assign an alarm',
      alarmWriteSchema.extend({ assigneeId: uuidSchema }),
    ),
    access: 'manager',
  },
  close: action(
    'close',
    'Close an alarm and order its work order',
    alarmWriteSchema.extend(resolutionSchema.shape),
  ),
  contactSupport: action(
    'support-contact',
    'Note a call or e-mail to support in the history',
    queuedWriteSchema.extend({ channel: supportChannelSchema }),
  ),
} as const satisfies Record<string, Endpoint>;
