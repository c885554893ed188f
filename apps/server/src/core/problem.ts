import type { Problem, ProblemCode } from '@fault-tracker/contract';
import type * as z from 'zod';

/** A refusal; thrown anywhere below a route, it becomes the answer. */
export class ProblemError extends Error {
  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly extras: Pick<Problem, 'current' | 'changedBy' | 'reason'> = {},
  ) {
    super(detail);
  }
}

export const notFound = (what: string) =>
  new ProblemError('not_found', `${what} not found`);

export const invalidField = (field: string, reason: string) =>
  new ProblemError('invalid_request', `${field}: ${reason}`);

export const invalidFile = (detail: string) =>
  new ProblemError('invalid_file', detail);

/** The first few faults of an input, each with the name of its field. */
export const describeIssues = (error: z.ZodError, whole: string) =>
  error.issues
    .slice(0, 5)
    .map((issue) => `${issue.path.join('.') || whole}: ${issue.message}`)
    .join('; ');

/** Validates input that a route's own schemas do not cover. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  name: string,
): z.output<Schema> {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  throw new ProblemError('invalid_request', describeIssues(parsed.error, name));
}
