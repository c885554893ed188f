import { severitySchema } from '@fault-tracker/contract';
import * as z from 'zod';

import type { DraftKind } from '@/core/drafts/drafts';

const resolution = z.object({
  resolutionCode: z.string(),
  resolutionNote: z.string(),
});
type Resolution = z.infer<typeof resolution>;

const closeDraftSchema = resolution.extend({
  id: z.string(),
  alarmId: z.string(),
  /** What the form was filled with, by a guided fix or with nothing. */
  suggested: resolution,
});
export type CloseDraft = z.infer<typeof closeDraftSchema>;

type CloseContent = Omit<CloseDraft, 'id' | 'alarmId'>;

const hasOwnNote = ({ resolutionNote, suggested }: CloseContent) =>
  !['', suggested.resolutionNote].includes(resolutionNote.trim());

/** One for each alarm. A typed note outlasts a close by someone else. */
export const CLOSE_DRAFTS: DraftKind<CloseDraft> = {
  name: 'close-draft',
  version: 1,
  schema: closeDraftSchema,
  hasContent: (draft) =>
    hasOwnNote(draft) ||
    draft.resolutionCode !== draft.suggested.resolutionCode,
  isOver: (draft, { alarms }) =>
    !hasOwnNote(draft) && alarms.get(draft.alarmId)?.state === 'closed',
};

/** A refused close as a draft. A fix's note that it already has is not added. */
export const draftOfRefused = (
  {
    resolutionCode,
    resolutionNote = '',
  }: { resolutionCode: string; resolutionNote?: string },
  suggested: Resolution,
): CloseContent => ({
  resolutionCode,
  resolutionNote,
  suggested: resolutionNote.includes(suggested.resolutionNote)
    ? suggested
    : { resolutionCode: '', resolutionNote: '' },
});

/** A fix that ended after the draft was left sets the code, and adds its note. */
export function resumeClose(
  kept: CloseContent | undefined,
  suggested: Resolution,
): Resolution {
  if (!kept) return suggested;
  const found = suggested.resolutionNote;
  if (!found || found === kept.suggested.resolutionNote) return kept;
  return {
    resolutionCode: suggested.resolutionCode || kept.resolutionCode,
    resolutionNote: hasOwnNote(kept)
      ? `${found}\n${kept.resolutionNote}`
      : found,
  };
}

const reportDraftSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  severity: severitySchema.optional(),
  description: z.string(),
  faultCode: z.string(),
});
export type ReportDraft = z.infer<typeof reportDraftSchema>;

/** Found by their `assetId`, which the form can change, and not by their key. */
export const REPORT_DRAFTS: DraftKind<ReportDraft> = {
  name: 'report-draft',
  version: 1,
  schema: reportDraftSchema,
  hasContent: ({ severity, description, faultCode }) =>
    !!(severity ?? (description + faultCode).trim()),
};
