import * as z from 'zod';

import {
  assetIdSchema,
  pageOf,
  pageQuerySchema,
  positionSchema,
} from './common';
import type { Endpoint } from './endpoint';

export const ASSET_LEVELS = [
  'region',
  'line',
  'section',
  'group',
  'asset',
] as const;
const assetLevelSchema = z.enum(ASSET_LEVELS);
export type AssetLevel = z.infer<typeof assetLevelSchema>;

export const ASSET_TYPES = [
  'signal',
  'points',
  'track_circuit',
  'axle_counter',
  'interlocking',
  'level_crossing',
  'power',
  'other',
] as const;
export const assetTypeSchema = z.enum(ASSET_TYPES);
export type AssetType = z.infer<typeof assetTypeSchema>;

/** Worst first. */
export const ASSET_STATUSES = ['failed', 'degraded', 'unknown', 'ok'] as const;
export const assetStatusSchema = z.enum(ASSET_STATUSES);
export type AssetStatus = z.infer<typeof assetStatusSchema>;

export const TRACK_SIDES = ['left', 'right', 'none'] as const;
export const trackSideSchema = z.enum(TRACK_SIDES);
export type TrackSide = z.infer<typeof trackSideSchema>;

/** A node of the asset tree. Above a leaf, `status` is the rollup. */
export const assetSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  parentId: z.string().nullable(),
  level: assetLevelSchema,
  name: z.string(),
  type: assetTypeSchema,
  status: assetStatusSchema,
  lat: z.number(),
  lng: z.number(),
  accessPoint: positionSchema.nullable(),
  kmPost: z.number().nullable(),
  trackSide: trackSideSchema,
  guidePhotos: z.array(z.string()),
  statusUpdatedAt: z.string(),
  /** Out of service: it keeps its history but is left out of the tree. */
  retired: z.boolean(),
});
export type Asset = z.infer<typeof assetSchema>;

/** The worst of some statuses; unknown when there are none. */
export function worstStatus(statuses: Iterable<AssetStatus>): AssetStatus {
  const present = new Set(statuses);
  return ASSET_STATUSES.find((status) => present.has(status)) ?? 'unknown';
}

export const assetsApi = {
  list: {
    method: 'GET',
    path: '/assets',
    summary: 'List the nodes of the asset tree',
    access: 'user',
    query: pageQuerySchema.extend({
      parentId: assetIdSchema.optional(),
      level: assetLevelSchema.optional(),
      type: assetTypeSchema.optional(),
      status: assetStatusSchema.optional(),
    }),
    response: pageOf(assetSchema),
  },
  get: {
    method: 'GET',
    path: '/assets/:id',
    summary: 'One asset, or a node above it',
    access: 'user',
    params: z.object({ id: assetIdSchema }),
    response: assetSchema,
  },
} as const satisfies Record<string, Endpoint>;
