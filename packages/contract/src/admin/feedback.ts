import * as z from 'zod';

import { pageOf, pageQuerySchema } from '../common';
import type { Endpoint } from '../endpoint';
import { FEEDBACK_TYPES, feedbackSchema } from '../feedback';

const receivedFeedbackSchema = feedbackSchema.extend({
  userName: z.string(),
  userEmail: z.string(),
});
export type ReceivedFeedback = z.infer<typeof receivedFeedbackSchema>;

export const feedbackAdminApi = {
  list: {
    method: 'GET',
    path: '/admin/feedback',
    summary: 'What users sent, newest first',
    access: 'admin',
    query: pageQuerySchema.extend({ type: z.enum(FEEDBACK_TYPES).optional() }),
    response: pageOf(receivedFeedbackSchema),
  },
} as const satisfies Record<string, Endpoint>;
