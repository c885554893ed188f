import * as z from 'zod';

import { languageSchema, lineStringSchema, positionSchema } from './common';
import type { Endpoint } from './endpoint';

/** How far from a road a route may start or end. */
export const MAX_ROAD_DISTANCE_M = 2000;

const DECIMAL = String.raw`\s*-?\d+(\.\d+)?(e-?\d+)?\s*`;

const positionTextSchema = z
  .string()
  .max(60)
  .regex(new RegExp(`^${DECIMAL},${DECIMAL}$`), 'Expected LAT,LNG')
  .transform((value) => {
    const [lat = NaN, lng = NaN] = value.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(positionSchema);

const maneuverSchema = z.enum([
  /** The way to the first mapped road: a straight line, not a route. */
  'unmapped',
  'depart',
  'straight',
  'slight_left',
  'left',
  'slight_right',
  'right',
  'u_turn',
  'roundabout',
  'arrive',
]);
export type Maneuver = z.infer<typeof maneuverSchema>;

const routeStepSchema = z.object({
  maneuver: maneuverSchema,
  instruction: z.string(),
  /** The point of the route's geometry at which the step begins. */
  pointIndex: z.number(),
  /** From there to the next step, as is `durationS`. */
  distanceM: z.number(),
  durationS: z.number(),
});
export type RouteStep = z.infer<typeof routeStepSchema>;

export const roadRouteSchema = z.object({
  distanceM: z.number(),
  durationS: z.number(),
  geometry: lineStringSchema,
  steps: z.array(routeStepSchema),
});
export type RoadRoute = z.infer<typeof roadRouteSchema>;

export const routingApi = {
  route: {
    method: 'GET',
    path: '/route',
    summary: 'The quickest route by road, with turn instructions',
    access: 'user',
    query: z.object({
      from: positionTextSchema,
      to: positionTextSchema,
      /** The user's own, unless given. */
      language: languageSchema.optional(),
    }),
    response: roadRouteSchema,
  },
} as const satisfies Record<string, Endpoint>;
