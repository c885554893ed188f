import * as z from 'zod';

import type { Endpoint } from '../endpoint';

/** `points` counts after simplifying, and keeps a phone's copy under 2 MB. */
export const TRACK_LIMITS = { bytes: 20 * 1024 * 1024, points: 75_000 };

const trackSummarySchema = z.object({
  lines: z.number(),
  points: z.number(),
  /** Null while there are no track lines. */
  updatedAt: z.string().nullable(),
});
export type TrackSummary = z.infer<typeof trackSummarySchema>;

export const adminTracksApi = {
  summary: {
    method: 'GET',
    path: '/admin/tracks',
    summary: 'How many track lines are stored, and since when',
    access: 'admin',
    response: trackSummarySchema,
  },
  upload: {
    method: 'POST',
    path: '/admin/tracks',
    summary: 'Replace the track lines with those of a GeoJSON file',
    access: 'admin',
    multipart: true,
    response: trackSummarySchema.extend({
      /** Features that were not lines, such as points and areas. */
      skipped: z.number(),
    }),
  },
  remove: {
    method: 'DELETE',
    path: '/admin/tracks',
    summary: 'Remove the track lines',
    access: 'admin',
    response: trackSummarySchema,
  },
} as const satisfies Record<string, Endpoint>;
