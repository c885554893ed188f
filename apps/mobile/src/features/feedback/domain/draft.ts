import { FEEDBACK_TYPES } from '@fault-tracker/contract';
import * as z from 'zod';

import type { DraftKind } from '@/core/drafts/drafts';

const draftSchema = z.object({
  id: z.string(),
  type: z.enum(FEEDBACK_TYPES),
  text: z.string(),
  /** The screen that it was begun from. */
  screen: z.string(),
  screenshot: z.string().nullable(),
});
export type FeedbackDraft = z.infer<typeof draftSchema>;

export const FEEDBACK_DRAFTS: DraftKind<FeedbackDraft> = {
  name: 'feedback-draft',
  version: 1,
  schema: draftSchema,
  hasContent: ({ text, screenshot }) => !!(screenshot ?? text.trim()),
};

const OPENING_LENGTH = 15;

/**
 * The screen that a text is about: a kept draft's while the text still has
 * that draft's opening, and otherwise the one that the user has come from.
 */
export const screenOf = (
  text: string,
  kept: FeedbackDraft | undefined,
  origin: string,
) =>
  kept && text.includes(kept.text.trim().slice(0, OPENING_LENGTH))
    ? kept.screen
    : origin;
