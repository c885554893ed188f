import * as z from 'zod';

import {
  assetIdSchema,
  faultCodeSchema,
  guidedPathSchema,
  text,
} from '../common';
import { severitySchema } from './alarm';

/** The fault code of a report that names none. */
export const REPORTED_FAULT_CODE = 'REPORTED';

export const MAX_DESCRIPTION_LENGTH = 1000;
export const alarmDescriptionSchema = text(1, MAX_DESCRIPTION_LENGTH);
export const resolutionCodeSchema = text(1, 40);
export const handoverNoteSchema = text(0, 2000);
export const holdReasonSchema = text(1, 500);
export const clearReasonSchema = text(1, 500);

/** How far ahead a hold may end. */
export const MAX_HOLD_MS = 7 * 24 * 60 * 60 * 1000;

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
