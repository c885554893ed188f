import * as z from 'zod';

/** Every error a client can get, with its HTTP status. */
export const PROBLEM_STATUS = {
  invalid_request: 400,
  invalid_file: 400,
  app_outdated: 400,
  invalid_credentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  licence_inactive: 403,
  account_deactivated: 403,
  edit_window_closed: 403,
  not_found: 404,
  unknown_call: 404,
  conflict: 409,
  impossible_transition: 409,
  too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  idempotency_key_reused: 422,
  no_road_map: 422,
  no_road_nearby: 422,
  no_route: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ProblemCode = keyof typeof PROBLEM_STATUS;

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

export const problemSchema = z.object({
  status: z.number(),
  title: z.string(),
  code: z.string(),
  detail: z.string(),
  /** With a 409: the record as the server has it. */
  current: z.unknown().optional(),
  /** Why, where `code` says too little; for an alarm command, a key of `COMMAND_REFUSALS`. */
  reason: z.string().optional(),
  /** With a conflict: what overtook the write, who did it and when. */
  changedBy: z
    .object({
      kind: z.string(),
      userId: z.string().nullable(),
      displayName: z.string().nullable(),
      at: z.string(),
    })
    .optional(),
});
export type Problem = z.infer<typeof problemSchema>;
