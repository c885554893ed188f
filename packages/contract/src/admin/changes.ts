import * as z from 'zod';

const expectedSchema = z.record(z.string(), z.unknown());

/**
 * A change of some fields. `expected` holds the values that the editor began
 * with: if someone has changed one of them since, the answer is a conflict.
 */
export const changesOf = <Shape extends z.ZodRawShape>(
  fields: z.ZodObject<Shape>,
) => fields.partial().extend({ expected: expectedSchema.optional() }).strict();
