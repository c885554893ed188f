import * as z from 'zod';

import { severitySchema } from '../alarms/alarm';
import { APP_LANGUAGES } from '../common';

const notificationTextSchema = z.object({
  title: z.string(),
  body: z.string(),
});
export type NotificationText = z.infer<typeof notificationTextSchema>;

/**
 * Something that the server tells named people, by push and in the open app.
 * It carries its own words, so an app can show a topic that it does not know.
 */
export const messageSchema = z.object({
  id: z.string(),
  sentAt: z.string(),
  userIds: z.array(z.string()),
  severity: severitySchema,
  /** The alarm that a tap opens, if any. */
  alarmId: z.string().nullable(),
  notice: z.number(),
  texts: z.record(z.enum(APP_LANGUAGES), notificationTextSchema),
});
export type Message = z.infer<typeof messageSchema>;
