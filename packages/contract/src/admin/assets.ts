import * as z from 'zod';

import { assetSchema, assetTypeSchema, trackSideSchema } from '../assets';
import {
  assetIdSchema,
  latitudeSchema,
  longitudeSchema,
  pageOf,
  pageQuerySchema,
  positionSchema,
  text,
} from '../common';
import type { Endpoint } from '../endpoint';
import { mediaUrlSchema } from '../media';
import { areaSchema } from './users';

export const MAX_LANDMARK_PHOTOS = 10;

const placedAssetSchema = assetSchema.extend({
  /** The names of the nodes above it, from the region down. */
  place: z.string(),
});
export type PlacedAsset = z.infer<typeof placedAssetSchema>;

export const assetDetailsSchema = z.object({
  name: text(1, 200),
  type: assetTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accessPoint: positionSchema.nullable(),
  kmPost: z.number().min(-100_000).max(100_000).nullable(),
  trackSide: trackSideSchema,
  guidePhotos: z.array(mediaUrlSchema).max(MAX_LANDMARK_PHOTOS),
});
export type AssetDetails = z.infer<typeof assetDetailsSchema>;

const searchSchema = text(0, 200).default('');

export const assetAdminApi = {
  search: {
    method: 'GET',
    path: '/admin/assets',
    summary: 'Find assets by name, id or place',
    access: 'admin',
    query: pageQuerySchema.extend({
      search: searchSchema,
      type: assetTypeSchema.optional(),
      service: z.enum(['in_service', 'retired']).default('in_service'),
    }),
    response: pageOf(placedAssetSchema),
  },
  areas: {
    method: 'GET',
    path: '/admin/areas',
    summary: 'Find nodes above the assets by name or place, widest first',
    access: 'admin',
    query: pageQuerySchema.extend({ search: searchSchema }),
    response: pageOf(areaSchema),
  },
  uncovered: {
    method: 'GET',
    path: '/admin/areas/uncovered',
    summary: 'How many assets no maintainer covers, and where most of them are',
    access: 'admin',
    response: z.object({
      assets: z.number(),
      areas: z.array(areaSchema.extend({ assets: z.number() })),
    }),
  },
  update: {
    method: 'PATCH',
    path: '/admin/assets/:id',
    summary: 'Change an asset, retire it or return it to service',
    access: 'admin',
    params: z.object({ id: assetIdSchema }),
    body: assetDetailsSchema
      .extend({ retired: z.boolean() })
      .partial()
      .strict(),
    response: assetSchema,
  },
} as const satisfies Record<string, Endpoint>;
