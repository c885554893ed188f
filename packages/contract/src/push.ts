import * as z from 'zod';

import { type Severity, severitySchema } from './alarms/alarm';
import type { Message } from './alerts/message';
import { doneSchema, text } from './common';
import type { Endpoint } from './endpoint';

/** A message for a known alarm is news only when its `notice` is higher. */
export const pushMessageSchema = z.object({
  /** The alarm that a tap opens. */
  alarmId: z.string().optional(),
  /** Set on the push of a stored message, which it then identifies. */
  messageId: z.string().optional(),
  severity: severitySchema,
  notice: z.coerce.number().int().default(1),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** What makes two pushes duplicates, unless one has a higher `notice`. */
export const pushKeyOf = ({ messageId, alarmId }: PushMessage) =>
  messageId ?? alarmId ?? '';

export const pushMessageOf = (message: Message): PushMessage => ({
  ...(message.alarmId && { alarmId: message.alarmId }),
  messageId: message.id,
  severity: message.severity,
  notice: message.notice,
});

/** The Android channels that the server names and the app creates. */
export const ALERT_CHANNELS = {
  critical: 'critical-alarms',
  other: 'alarms',
} as const;

export const alertChannelOf = (severity: Severity) =>
  severity === 'critical' ? ALERT_CHANNELS.critical : ALERT_CHANNELS.other;

/** The file in the app that a critical alarm plays. */
export const CRITICAL_SOUND = 'critical_alarm.wav';

/** A test has no message, and goes the way of a critical alarm. */
export const pushSeverityOf = (message: PushMessage | null | undefined) =>
  message?.severity ?? 'critical';

/** How the app knows a pushed test, also among the notifications on screen. */
export const TEST_PUSH_TAG = 'test-notification';

const testOutcomeSchema = z.enum([
  'sent',
  'no_gateway',
  'no_phone',
  'gateway_failed',
]);
export type TestOutcome = z.infer<typeof testOutcomeSchema>;

export const pushApi = {
  registerToken: {
    method: 'POST',
    path: '/me/push-token',
    summary: "Store this phone's push token",
    access: 'user',
    body: z.object({
      token: text(1, 1000).regex(/^[ -~]*$/, 'Must be plain ASCII'),
      platform: z.enum(['ios', 'android']),
      /** An iPhone whose build and user both allow critical alerts. */
      allowsCriticalAlerts: z.boolean().default(false),
    }),
    response: doneSchema,
  },
  status: {
    method: 'GET',
    path: '/push/status',
    summary: 'Whether the server has a push gateway to reach closed apps',
    access: 'user',
    response: z.object({ gatewayConfigured: z.boolean() }),
  },
  sendTest: {
    method: 'POST',
    path: '/me/test-notification',
    summary: "Send a test notification to the caller's phones",
    access: 'user',
    response: z.object({
      outcome: testOutcomeSchema,
    }),
  },
} as const satisfies Record<string, Endpoint>;
