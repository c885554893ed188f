import * as z from 'zod';

import {
  assetIdSchema,
  text,
  timestampSchema,
  uuidParamsSchema,
  uuidSchema,
} from './common';
import type { Endpoint } from './endpoint';

export const MAX_PLANNED_WORK_HOURS = 24;
export const MAX_PLANNED_WORK_REASON_LENGTH = 200;

/** A period in which the alarms at and below one node alert nobody. */
export const plannedWorkSchema = z.object({
  id: z.string(),
  nodeId: z.string(),
  reason: z.string(),
  from: z.string(),
  /** Ending the work early moves this to that time. */
  until: z.string(),
  createdBy: z.string(),
});
export type PlannedWork = z.infer<typeof plannedWorkSchema>;

export const hasEnded = ({ until }: PlannedWork, now: number) =>
  Date.parse(until) <= now;

export const isInForce = (work: PlannedWork, now: number) =>
  Date.parse(work.from) <= now && !hasEnded(work, now);

/** `placeIds` are the ids of an asset and of the nodes above it. */
export const plannedWorkAt = (
  works: readonly PlannedWork[],
  placeIds: readonly string[],
  now: number,
) =>
  works.find((work) => placeIds.includes(work.nodeId) && isInForce(work, now));

export const plannedWorkApi = {
  create: {
    method: 'POST',
    path: '/planned-work',
    summary: 'Silence the alarms below a node for up to 24 hours',
    access: 'manager',
    body: z.object({
      id: uuidSchema.optional(),
      nodeId: assetIdSchema,
      reason: text(1, MAX_PLANNED_WORK_REASON_LENGTH),
      from: timestampSchema.optional(),
      until: timestampSchema,
    }),
    response: plannedWorkSchema,
  },
  end: {
    method: 'DELETE',
    path: '/planned-work/:id',
    summary: 'End planned work now, and alert what is live and untaken',
    access: 'manager',
    params: uuidParamsSchema,
    response: plannedWorkSchema,
  },
} as const satisfies Record<string, Endpoint>;
