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
