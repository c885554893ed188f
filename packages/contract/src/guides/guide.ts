import * as z from 'zod';

/** The steps and corrective actions of one fault code. */
export const guideSchema = z.object({ faultCode: z.string() });
export type Guide = z.infer<typeof guideSchema>;
