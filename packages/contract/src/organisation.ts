import * as z from 'zod';

import type { Endpoint } from './endpoint';

export const DEFAULT_RESOLUTION_CODES = [
  'REPAIRED',
  'REPLACED',
  'ADJUSTED',
  'CLEANED',
  'RESET',
  'TEMPORARY_REPAIR',
  'EXTERNAL_CAUSE',
  'NO_FAULT_FOUND',
] as const;

const mmsTypeSchema = z.enum(['none', 'adapterA', 'adapterB']);
export type MmsType = z.infer<typeof mmsTypeSchema>;

/** A further number to call, such as the signaller's. */
const contactSchema = z.object({ label: z.string(), phone: z.string() });
export type Contact = z.infer<typeof contactSchema>;

export const orgConfigSchema = z.object({
  orgId: z.string(),
  name: z.string(),
  /** Empty until an administrator sets it, as is `supportEmail`. */
  supportPhone: z.string(),
  supportEmail: z.string(),
  contacts: z.array(contactSchema),
  mmsType: mmsTypeSchema,
  languages: z.array(z.string()),
  resolutionCodes: z.array(z.string()),
});
export type OrgConfig = z.infer<typeof orgConfigSchema>;

export const organisationApi = {
  config: {
    method: 'GET',
    path: '/org-config',
    summary: "The organisation's settings",
    access: 'user',
    response: orgConfigSchema,
  },
} as const satisfies Record<string, Endpoint>;
