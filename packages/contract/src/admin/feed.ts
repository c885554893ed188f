import * as z from 'zod';

import {
  doneSchema,
  pageOf,
  pageQuerySchema,
  text,
  uuidParamsSchema,
} from '../common';
import type { Endpoint } from '../endpoint';
import { feedHealthSchema } from '../feed';

const feedKeySchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
});

/** Only a key that sends heartbeats can be judged silent. */
const feedKeyStateSchema = z.enum([
  'unused',
  'reporting',
  'silent',
  'no_heartbeat',
]);
export type FeedKeyState = z.infer<typeof feedKeyStateSchema>;

export const newFeedKeySchema = z.object({ name: text(1, 100) });

const rejectedEventSchema = z.object({
  id: z.string(),
  receivedAt: z.string(),
  code: z.string(),
  detail: z.string(),
  eventId: z.string().nullable(),
  assetId: z.string().nullable(),
});

export const feedAdminApi = {
  health: {
    method: 'GET',
    path: '/admin/feed',
    summary: "The feed's last contact",
    access: 'admin',
    response: feedHealthSchema,
  },
  rejected: {
    method: 'GET',
    path: '/admin/feed/rejected',
    summary: 'Rejected events and refused calls, newest first',
    access: 'admin',
    query: pageQuerySchema,
    response: pageOf(rejectedEventSchema),
  },
  keys: {
    method: 'GET',
    path: '/admin/feed/keys',
    summary: 'Feed keys, without their secrets',
    access: 'admin',
    response: pageOf(
      feedKeySchema.extend({
        lastContactAt: z.string().nullable(),
        state: feedKeyStateSchema,
      }),
    ),
  },
  createKey: {
    method: 'POST',
    path: '/admin/feed/keys',
    summary: 'Make a feed key; its secret is in this answer only',
    access: 'admin',
    body: newFeedKeySchema,
    response: feedKeySchema.extend({ secret: z.string() }),
  },
  revokeKey: {
    method: 'DELETE',
    path: '/admin/feed/keys/:id',
    summary: 'Revoke a feed key',
    access: 'admin',
    params: uuidParamsSchema,
    response: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
