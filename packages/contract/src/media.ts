import * as z from 'zod';

import { text, uuidParamsSchema } from './common';
import type { Endpoint } from './endpoint';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

export const PHOTO_LIMITS = {
  side: 20_000,
  megapixels: 100,
  /** For WebP, interlaced PNG and progressive JPEG, which are decoded whole. */
  wholeMegapixels: 25,
};

const MEDIA_URL =
  /^\/api\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})$/;

/** A stored file's address, relative so that it outlives a server's move. */
export const mediaUrlSchema = z
  .string()
  .regex(MEDIA_URL, 'Not an address that POST /media returned');

export const mediaUrlOf = (id: string) => `/api/media/${id}`;

/** The id in a stored file's address; undefined for a link to elsewhere. */
export const mediaIdOf = (url: string) => MEDIA_URL.exec(url)?.[1];

export const mediaApi = {
  upload: {
    method: 'POST',
    path: '/media',
    summary: 'Store a photo or screenshot',
    access: 'user',
    multipart: true,
    response: z.object({ url: z.string() }),
  },
  download: {
    method: 'GET',
    path: '/media/:id',
    summary: "A stored file; needs a bearer token, or a link's `token`",
    access: 'public',
    params: uuidParamsSchema,
    query: z.object({ token: text(1, 200).optional() }),
    response: z.unknown(),
  },
  link: {
    method: 'GET',
    path: '/media/:id/link',
    summary: 'A short-lived address for a viewer that cannot send a token',
    access: 'user',
    params: uuidParamsSchema,
    response: z.object({ url: z.string(), expiresAt: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
