import * as z from 'zod';

import type { Endpoint } from './endpoint';
import type { LngLat } from './geometry';

// Too many points to check one by one on a phone.
const linesSchema = z.array(z.unknown()) as z.ZodType<LngLat[][]>;

export const tracksSchema = z.object({
  /** As `tracksVersion` in sync; empty while there are no track lines. */
  version: z.string(),
  geometry: z.object({
    type: z.literal('MultiLineString'),
    coordinates: linesSchema,
  }),
});
export type Tracks = z.infer<typeof tracksSchema>;

export const tracksApi = {
  get: {
    method: 'GET',
    path: '/tracks',
    summary: "The organisation's track lines",
    access: 'user',
    response: tracksSchema,
  },
} as const satisfies Record<string, Endpoint>;
