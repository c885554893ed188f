import * as z from 'zod';

import { severitySchema } from '../alarms/alarm';
import { text } from '../common';
import type { Endpoint } from '../endpoint';
import { workOrderErrorCodeSchema } from '../work-orders';
import { expectedSchema } from './changes';

const baseUrlSchema = text(1, 500)
  .regex(
    /^https?:\/\/[^\s/\\?#@]+(\/[^\s\\?#]*)?$/i,
    'Must be an http or https address with no user name, query or fragment',
  )
  .overwrite((url) => url.replace(/\/+$/, ''));

const timeZoneSchema = text(1, 64).refine((timeZone) => {
  try {
    return Boolean(new Intl.DateTimeFormat('en', { timeZone }));
  } catch {
    return false;
  }
}, 'Not a time zone such as "Europe/Berlin"');

const noneSchema = z.object({ type: z.literal('none') });

const orderSettingsSchema = z.object({
  /** What an asset's id names in the other system. */
  assetsAs: z.enum(['equipment', 'location']).default('equipment'),
  sendAsCompleted: z.boolean().default(true),
  /** The resolution codes that leave work to do. Their orders stay open. */
  leaveOpenFor: z.array(text(1, 100)).max(100).default(['TEMPORARY_REPAIR']),
});

const maximoSchema = orderSettingsSchema.extend({
  type: z.literal('adapterA'),
  baseUrl: baseUrlSchema.endsWith('/maximo', 'Must end in /maximo'),
  siteId: text(1, 8).regex(/^[^"%]*$/, 'Must not contain " or %'),
  workType: text(1, 5).default('CM'),
  /** A severity that is left out gets Maximo's own default. */
  priorities: z
    .partialRecord(
      severitySchema,
      z.string().regex(/^\d{1,3}$/, 'Must be 0 to 999'),
    )
    .default({}),
});

const sapSchema = orderSettingsSchema.extend({
  type: z.literal('adapterB'),
  baseUrl: baseUrlSchema,
  username: text(1, 100).regex(/^[^:]*$/, 'Must not contain a colon'),
  client: z
    .string()
    .regex(/^\d{3}$/, 'Must be three digits')
    .optional(),
  /** The zone in which SAP reads a malfunction's date and time of day. */
  timeZone: timeZoneSchema.default('UTC'),
  notificationType: text(1, 2).default('M2'),
  priorities: z
    .partialRecord(severitySchema, text(1, 1))
    .default({ critical: '1', major: '2', minor: '3', info: '4' }),
});

const ORDER_SCHEMAS = {
  none: orderSettingsSchema,
  adapterA: maximoSchema.omit({ type: true, baseUrl: true, siteId: true }),
  adapterB: sapSchema.omit({
    type: true,
    baseUrl: true,
    username: true,
    timeZone: true,
  }),
};

/** How orders are written in a kind of system until an administrator says otherwise. */
export const orderDefaultsOf = (
  type: MmsSettings['type'],
): { priorities?: object } & z.infer<typeof orderSettingsSchema> =>
  ORDER_SCHEMAS[type].parse({});

/** The maintenance system as it is read back: without its secret. */
const mmsSettingsSchema = z.discriminatedUnion('type', [
  noneSchema,
  maximoSchema,
  sapSchema,
]);
export type MmsSettings = z.infer<typeof mmsSettingsSchema>;

export type MaximoSettings = z.infer<typeof maximoSchema>;
export type SapSettings = z.infer<typeof sapSchema>;

/**
 * With `apiKey` or `password` left out, the stored one is kept, but only while
 * `type` and `baseUrl` stay the same.
 */
export const mmsInputSchema = z.discriminatedUnion('type', [
  noneSchema,
  maximoSchema.extend({
    apiKey: text(1, 2000)
      .regex(/^[!-~]*$/, 'Must be plain ASCII with no spaces')
      .optional(),
  }),
  sapSchema.extend({ password: z.string().min(1).max(500).optional() }),
]);
export type MmsInput = z.output<typeof mmsInputSchema>;

export const mmsApi = {
  get: {
    method: 'GET',
    path: '/admin/mms',
    summary: 'The maintenance system, without its secret',
    access: 'admin',
    response: mmsSettingsSchema,
  },
  set: {
    method: 'PUT',
    path: '/admin/mms',
    summary: 'Choose the maintenance system',
    access: 'admin',
    body: mmsInputSchema.and(expectedSchema),
    response: mmsSettingsSchema,
  },
  test: {
    method: 'POST',
    path: '/admin/mms/test',
    summary: 'Try settings with a search; nothing is stored or created',
    access: 'admin',
    body: mmsInputSchema,
    response: z.discriminatedUnion('ok', [
      z.object({
        ok: z.literal(true),
        /** What a search cannot show, in English. */
        unproven: z.array(z.string()),
      }),
      z.object({
        ok: z.literal(false),
        code: workOrderErrorCodeSchema,
        /** In English, for the administrator. */
        detail: z.string(),
      }),
    ]),
  },
  allowedHosts: {
    method: 'GET',
    path: '/admin/mms/allowed-hosts',
    summary: 'The hosts that the operator allows a maintenance system to be on',
    access: 'admin',
    response: z.object({ hosts: z.array(z.string()) }),
  },
} as const satisfies Record<string, Endpoint>;
