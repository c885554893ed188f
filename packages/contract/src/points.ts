import * as z from 'zod';

export const throwDirectionSchema = z.enum(['normal', 'reverse']);
export type ThrowDirection = z.infer<typeof throwDirectionSchema>;

export const pointsSampleSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  at: z.string(),
  direction: throwDirectionSchema,
  throwTimeMs: z.number(),
  peakCurrentA: z.number(),
});
export type PointsSample = z.infer<typeof pointsSampleSchema>;
