import * as z from 'zod';

import {
  assetIdSchema,
  doneSchema,
  guidedPathSchema,
  pageOf,
  pageQuerySchema,
  queuedWriteSchema,
  text,
  timestampSchema,
  uuidParamsSchema,
  uuidSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { mediaUrlSchema } from './media';

export const MAX_ENTRY_LENGTH = 4000;
export const MAX_ENTRY_PHOTOS = 5;
const EDIT_WINDOW_MS = 24 * 60 * 60 * 1000;

export const logbookEntrySchema = z.object({
  id: z.string(),
  assetId: z.string(),
  alarmId: z.string().nullable(),
  authorId: z.string(),
  text: z.string(),
  photoUrls: z.array(z.string()),
  guidedPath: z.array(z.string()),
  createdAt: z.string(),
  updatedAt: z.string(),
});
export type LogbookEntry = z.infer<typeof logbookEntrySchema>;

/** Whether an entry is young enough, at that time, to be edited or deleted. */
export const isWithinEditWindow = (
  entry: Pick<LogbookEntry, 'createdAt'>,
  atMs: number,
) => atMs - Date.parse(entry.createdAt) <= EDIT_WINDOW_MS;

export const entryTextSchema = text(1, MAX_ENTRY_LENGTH);

const entryContentSchema = queuedWriteSchema.extend({
  text: entryTextSchema,
  photoUrls: z.array(mediaUrlSchema).max(MAX_ENTRY_PHOTOS).optional(),
  /** An edit without it keeps the entry's path. */
  guidedPath: guidedPathSchema.optional(),
});

export const logbookApi = {
  list: {
    method: 'GET',
    path: '/logbook',
    summary: 'List logbook entries, newest first',
    access: 'user',
    query: pageQuerySchema.extend({
      assetId: assetIdSchema.optional(),
      alarmId: uuidSchema.optional(),
      authorId: uuidSchema.optional(),
    }),
    response: pageOf(logbookEntrySchema),
  },
  create: {
    method: 'POST',
    path: '/logbook',
    summary: 'Write a logbook entry',
    access: 'user',
    body: entryContentSchema.extend({
      id: uuidSchema.optional(),
      assetId: assetIdSchema,
      alarmId: uuidSchema.nullish(),
    }),
    response: logbookEntrySchema,
  },
  edit: {
    method: 'PUT',
    path: '/logbook/:id',
    summary: 'Edit an own entry, within 24 hours',
    access: 'user',
    params: uuidParamsSchema,
    body: entryContentSchema.extend({ updatedAt: timestampSchema }),
    response: logbookEntrySchema,
  },
  remove: {
    method: 'DELETE',
    path: '/logbook/:id',
    summary: 'Delete an own entry, within 24 hours',
    access: 'user',
    params: uuidParamsSchema,
    body: queuedWriteSchema
      .extend({ updatedAt: timestampSchema.optional() })
      .nullish(),
    response: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
