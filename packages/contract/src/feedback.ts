import * as z from 'zod';

import { queuedWriteSchema, text, uuidSchema } from './common';
import type { Endpoint } from './endpoint';
import { mediaUrlSchema } from './media';

export const FEEDBACK_TYPES = ['bug', 'suggestion'] as const;
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackContentSchema = z.object({
  type: z.enum(FEEDBACK_TYPES),
  text: text(MIN_FEEDBACK_LENGTH, MAX_FEEDBACK_LENGTH),
  appVersion: text(1, 50),
  device: text(1, 200),
  screen: text(1, 200),
});

export const feedbackSchema = z.object({
  id: z.string(),
  userId: z.string(),
  ...feedbackContentSchema.shape,
  screenshotUrl: z.string().nullable(),
  createdAt: z.string(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackApi = {
  send: {
    method: 'POST',
    path: '/feedback',
    summary: 'Report a bug or suggest an improvement',
    access: 'user',
    body: queuedWriteSchema.extend({
      id: uuidSchema.optional(),
      ...feedbackContentSchema.shape,
      screenshotUrl: mediaUrlSchema.nullish(),
    }),
    response: feedbackSchema,
  },
} as const satisfies Record<string, Endpoint>;
