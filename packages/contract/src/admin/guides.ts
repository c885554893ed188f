import * as z from 'zod';

import { doneSchema, faultKey, pageOf, pageQuerySchema } from '../common';
import type { Endpoint } from '../endpoint';
import { guideParamsSchema } from '../guides/api';
import { guideDraftSchema } from '../guides/guide';
import { validGuideSchema } from '../guides/validate';

export const GUIDE_FILE_FORMAT = 1;
export const GUIDE_FILE_LIMITS = { guides: 1000, bytes: 20 * 1024 * 1024 };

const storedGuideSchema = z.object({
  guide: guideDraftSchema,
  version: z.number(),
  /** What was recorded for each action; see `successRateOf`. */
  tallies: z.array(
    z.object({ actionId: z.string(), count: z.number(), fixed: z.number() }),
  ),
});
export type StoredGuide = z.output<typeof storedGuideSchema>;

/** What an export gives and an import takes. */
export const guideFileSchema = z.object({
  format: z.literal(GUIDE_FILE_FORMAT),
  guides: z
    .array(validGuideSchema)
    .max(GUIDE_FILE_LIMITS.guides)
    .superRefine((guides, context) => {
      const seen = new Set<string>();
      guides.forEach(({ faultCode }, index) => {
        if (seen.has(faultKey(faultCode))) {
          const message = `The file has two guides for "${faultCode}".`;
          context.addIssue({ code: 'custom', path: [index], message });
        }
        seen.add(faultKey(faultCode));
      });
    }),
});
export type GuideFile = z.output<typeof guideFileSchema>;

/** Fault codes without a guide are looked for in this many of the newest alarms. */
export const ALARMS_SEARCHED_FOR_CODES = 20_000;

const missingGuideSchema = z.object({
  faultCode: z.string(),
  alarms: z.number(),
  /** Of one of those alarms. */
  description: z.string(),
});
export type MissingGuide = z.output<typeof missingGuideSchema>;

export const adminGuidesApi = {
  missing: {
    method: 'GET',
    path: '/admin/missing-guides',
    summary:
      'The fault codes of recent alarms that have no guide, the most frequent first',
    access: 'admin',
    response: z.array(missingGuideSchema),
  },
  list: {
    method: 'GET',
    path: '/admin/guides',
    summary: 'The guides as they were written, by fault code',
    access: 'admin',
    query: pageQuerySchema,
    response: pageOf(storedGuideSchema),
  },
  save: {
    method: 'PUT',
    path: '/admin/guides',
    summary: "Create or replace a fault code's guide",
    access: 'admin',
    body: z.object({
      guide: validGuideSchema,
      /** The version edited, 0 for a new guide. Any other is a conflict. */
      version: z.number().int().min(0).optional(),
    }),
    response: storedGuideSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/admin/guides/:faultCode',
    summary: 'Delete a guide',
    access: 'admin',
    params: guideParamsSchema,
    response: doneSchema,
  },
  import: {
    method: 'POST',
    path: '/admin/guides/import',
    summary: 'Create or replace several guides, or none if one is refused',
    access: 'admin',
    body: guideFileSchema,
    response: z.object({
      created: z.number(),
      updated: z.number(),
      unchanged: z.number(),
    }),
  },
} as const satisfies Record<string, Endpoint>;
