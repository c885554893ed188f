import * as z from 'zod';

import {
  assetIdSchema,
  pageOf,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { kpisSchema } from './kpis';

export const THROW_DIRECTIONS = ['normal', 'reverse'] as const;
export const throwDirectionSchema = z.enum(THROW_DIRECTIONS);
export type ThrowDirection = z.infer<typeof throwDirectionSchema>;

const pointsSampleSchema = z.object({
  id: z.string(),
  assetId: z.string(),
  at: z.string(),
  direction: throwDirectionSchema,
  throwTimeMs: z.number(),
  peakCurrentA: z.number(),
});

export const PREDICTION_DRIVERS = [
  'throw_time_normal',
  'throw_time_reverse',
  'current_normal',
  'current_reverse',
  'recent_faults',
] as const;
export type PredictionDriver = (typeof PREDICTION_DRIVERS)[number];

const pointsPredictionSchema = z.object({
  assetId: z.string(),
  computedAt: z.string(),
  failureProb7d: z.number(),
  /** Of {@link PREDICTION_DRIVERS}, strongest first; more may be added. */
  drivers: z.array(z.string()),
});
export type PointsPrediction = z.infer<typeof pointsPredictionSchema>;

type RiskBand = 'high' | 'raised' | 'low';

/** The probability from which a machine counts as at risk. */
export const RAISED_RISK = 0.3;

export function riskBandOf(failureProb7d: number): RiskBand {
  if (failureProb7d >= 0.6) return 'high';
  return failureProb7d >= RAISED_RISK ? 'raised' : 'low';
}

const pointsAnalysisSchema = z.object({
  from: z.string(),
  to: z.string(),
  kpis: kpisSchema,
  movements: z.object({ normal: z.number(), reverse: z.number() }),
  /** Oldest first. */
  series: z.array(pointsSampleSchema.omit({ id: true, assetId: true })),
  /** Each point of `series` holds the highest values of several throws. */
  thinned: z.boolean(),
  prediction: pointsPredictionSchema.nullable(),
});
export type PointsAnalysis = z.infer<typeof pointsAnalysisSchema>;

const params = z.object({ assetId: assetIdSchema });

export const pointsApi = {
  samples: {
    method: 'GET',
    path: '/points/:assetId/samples',
    summary: "A points machine's throws, newest first",
    access: 'user',
    params,
    query: pageQuerySchema.extend({
      from: timestampSchema.optional(),
      to: timestampSchema.optional(),
    }),
    response: pageOf(pointsSampleSchema),
  },
  prediction: {
    method: 'GET',
    path: '/points/:assetId/prediction',
    summary: 'The latest failure prediction; 404 while there is none',
    access: 'user',
    params,
    response: pointsPredictionSchema,
  },
  atRisk: {
    method: 'GET',
    path: '/points/at-risk',
    summary: 'The machines with a raised or high risk, highest first',
    access: 'user',
    query: pageQuerySchema,
    response: pageOf(pointsPredictionSchema),
  },
  analysis: {
    method: 'GET',
    path: '/points/:assetId/analysis',
    summary: 'KPIs, movements, chart series and prediction for a period',
    access: 'user',
    params,
    query: z.object({
      days: z.coerce.number().int().min(1).max(366).default(30),
      /** The period's end; now, unless given. */
      to: timestampSchema.optional(),
    }),
    response: pointsAnalysisSchema,
  },
} as const satisfies Record<string, Endpoint>;
