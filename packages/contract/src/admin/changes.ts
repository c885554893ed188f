import * as z from 'zod';

/**
 * `expected` holds the values that the editor began with: if someone has
 * changed one of them since, the answer is a conflict.
 */
export const expectedSchema = z.object({
  expected: z.record(z.string(), z.unknown()).optional(),
});

/** A change of some fields. */
export const changesOf = <Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
) => fields.partial().extend(expectedSchema.shape).strict();
