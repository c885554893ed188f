import * as z from 'zod';

/** Worst first. */
export const SEVERITIES = ['critical', 'major', 'minor', 'info'] as const;
export const severitySchema = z.enum(SEVERITIES);
export type Severity = z.infer<typeof severitySchema>;

/** Negative when `a` is the worse. */
export const compareSeverity = (a: Severity, b: Severity) =>
  SEVERITIES.indexOf(a) - SEVERITIES.indexOf(b);

/** Critical and major faults alert people, and count as failures. */
export const isSerious = (severity: Severity) =>
  severity === 'critical' || severity === 'major';

export const ALARM_STATES = [
  'raised',
  'acknowledged',
  'in_progress',
  'cleared',
  'closed',
] as const;
const alarmStateSchema = z.enum(ALARM_STATES);
export type AlarmState = z.infer<typeof alarmStateSchema>;

export const supportChannelSchema = z.enum(['call', 'email']);
export type SupportChannel = z.infer<typeof supportChannelSchema>;

/** What time alone makes news of an alarm, besides its reminders. */
const timedReasonSchema = z.enum([
  'stalled',
  'still_failing',
  'hold_ended',
  'planned_work_ended',
]);
export type TimedReason = z.infer<typeof timedReasonSchema>;

const event = <Kind extends string, Shape extends z.ZodRawShape>(
  kind: Kind,
  shape: Shape,
) =>
  z.object({
    kind: z.literal(kind),
    /** When it happened, which for queued work is before it arrived. */
    at: z.string(),
    /** The alarm's `updatedAt` when the server stored it. */
    recordedAt: z.string(),
    /** Null for the feed and for the server itself. */
    actorId: z.string().nullable(),
    ...shape,
  });

const raiseFlagsSchema = z.object({
  /** Monitoring's date was not believed, so the event is dated at its arrival. */
  doubtfulTime: z.boolean().optional(),
  /** The fault had been over for an hour when it arrived. It alerts nobody. */
  historic: z.boolean().optional(),
});
export type RaiseFlags = z.infer<typeof raiseFlagsSchema>;
const raiseFlags = raiseFlagsSchema.shape;

export const alarmEventSchema = z.discriminatedUnion('kind', [
  event('raised', { severity: severitySchema, ...raiseFlags }),
  event('worsened', { severity: severitySchema, ...raiseFlags }),
  event('cleared', {}),
  event('cleared_by_hand', { reason: z.string() }),
  /** The fault came back after a clear; chatter alerts nobody. */
  event('returned', { chatter: z.boolean(), ...raiseFlags }),
  /** With `userCount` 0, nobody could be notified. */
  event('notified', { userIds: z.array(z.string()), userCount: z.number() }),
  event('reminded', {}),
  event('timed_alert', { reason: timedReasonSchema }),
  /** `assigneeId` is set when acknowledging made the actor the assignee. */
  event('acknowledged', { assigneeId: z.string().nullable() }),
  event('assigned', {
    assigneeId: z.string(),
    previousAssigneeId: z.string().nullish(),
  }),
  event('taken', {
    assigneeId: z.string(),
    previousAssigneeId: z.string().nullable(),
    note: z.string().nullable(),
  }),
  event('released', {
    previousAssigneeId: z.string().nullable(),
    note: z.string().nullable(),
  }),
  event('held', { reason: z.string(), until: z.string() }),
  event('started', {
    /** Set when starting made the actor the assignee. */
    assigneeId: z.string().optional(),
    /** Set when the alarm is a colleague's. */
    sharedWithId: z.string().optional(),
  }),
  event('logged', { entryId: z.string(), guidedSteps: z.number() }),
  event('support_contacted', { channel: supportChannelSchema }),
  /** `steps` is what had been tried by then. */
  event('escalated', { steps: z.array(z.string()) }),
  event('closed', {
    resolutionCode: z.string(),
    guidedPath: z.array(z.string()),
  }),
  event('work_order_sent', { workOrderId: z.string() }),
  event('work_order_failed', { attempts: z.number() }),
  event('work_order_retried', {}),
]);
export type AlarmEvent = z.infer<typeof alarmEventSchema>;

export const alarmSchema = z.object({
  id: z.string(),
  /** Ten characters, unique, fit to read out on the phone. */
  reference: z.string(),
  assetId: z.string(),
  faultCode: z.string(),
  severity: severitySchema,
  description: z.string(),
  source: z.enum(['feed', 'manual']),
  state: alarmStateSchema,
  occurrences: z.number(),
  /** Rises each time the alarm is news again; 1 where it is missing. */
  notice: z.number().optional(),
  raisedAt: z.string(),
  acknowledgedAt: z.string().nullable(),
  clearedAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  assigneeId: z.string().nullable(),
  resolutionCode: z.string().nullable(),
  resolutionNote: z.string().nullable(),
  workOrderId: z.string().nullable(),
  workOrderSync: z.enum(['pending', 'sent', 'failed', 'none']),
  workOrderAttempts: z.number(),
  workOrderRetryAt: z.string().nullable(),
  workOrderError: z.string().nullable(),
  /** The server's, strictly increasing. */
  updatedAt: z.string(),
  /** The history, in the order in which the server stored it. */
  events: z.array(alarmEventSchema),
});
export type Alarm = z.infer<typeof alarmSchema>;

/** The fields of an alarm to which nothing has happened but its raise. */
export const JUST_RAISED = {
  state: 'raised',
  occurrences: 1,
  acknowledgedAt: null,
  clearedAt: null,
  closedAt: null,
  assigneeId: null,
  resolutionCode: null,
  resolutionNote: null,
  workOrderId: null,
  workOrderSync: 'none',
  workOrderAttempts: 0,
  workOrderRetryAt: null,
  workOrderError: null,
} as const satisfies Partial<Alarm>;

export const isCurrent = (alarm: Pick<Alarm, 'state'>) =>
  alarm.state !== 'closed';

/** Whether monitoring still reports the fault, closed or not. */
export const isStillFailing = (alarm: Pick<Alarm, 'source' | 'clearedAt'>) =>
  alarm.source === 'feed' && alarm.clearedAt === null;

/** "Not sent – retry": the automatic retries are used up. */
export const needsManualRetry = (
  alarm: Pick<Alarm, 'workOrderSync' | 'workOrderRetryAt'>,
) => alarm.workOrderSync === 'failed' && alarm.workOrderRetryAt === null;
