import * as z from 'zod';

import { emailSchema } from '../accounts';
import { resolutionCodeSchema } from '../alarms/fields';
import { languageSchema, text } from '../common';
import type { Endpoint } from '../endpoint';
import { phoneLinkOf } from '../phone-link';
import { changesOf } from './changes';

const distinct = (values: string[]) => new Set(values).size === values.length;

export const MAX_CONTACTS = 6;

const phoneSchema = (minLength: number) =>
  text(minLength, 40).refine(
    (written) => written === '' || phoneLinkOf(written) !== null,
    'Not one phone number, such as +44 20 7946 0000 or 020 7946 0018 ext. 12',
  );

export const orgSettingsSchema = z.object({
  supportPhone: phoneSchema(0),
  supportEmail: z
    .string()
    .trim()
    .refine(
      (value) => value === '' || emailSchema.safeParse(value).success,
      'Not an e-mail address',
    ),
  contacts: z
    .array(z.object({ label: text(1, 40), phone: phoneSchema(1) }))
    .max(MAX_CONTACTS),
  languages: z
    .array(languageSchema)
    .min(1, 'Keep at least one language')
    .max(30)
    .refine(distinct, 'A language is listed twice'),
  resolutionCodes: z
    .array(resolutionCodeSchema)
    .min(1, 'Keep at least one resolution code')
    .max(50)
    .refine(distinct, 'A resolution code is listed twice'),
});
export type OrgSettings = z.infer<typeof orgSettingsSchema>;

/** Which steps from an empty organisation to its first alert are done. */
const setupSchema = z.object({
  assets: z.boolean(),
  maintainerWithArea: z.boolean(),
  guide: z.boolean(),
  supportContact: z.boolean(),
  feedKey: z.boolean(),
  firstAlarm: z.boolean(),
});
export type Setup = z.infer<typeof setupSchema>;

export const settingsApi = {
  get: {
    method: 'GET',
    path: '/admin/settings',
    summary: 'The settings that an administrator may change',
    access: 'admin',
    response: orgSettingsSchema,
  },
  update: {
    method: 'PATCH',
    path: '/admin/settings',
    summary: 'Change some of the settings',
    access: 'admin',
    body: changesOf(orgSettingsSchema),
    response: orgSettingsSchema,
  },
  setup: {
    method: 'GET',
    path: '/admin/setup',
    summary: 'How far the organisation is set up',
    access: 'admin',
    response: setupSchema,
  },
} as const satisfies Record<string, Endpoint>;
