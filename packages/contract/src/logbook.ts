import * as z from 'zod';

import {
  assetIdSchema,
  doneSchema,
  faultCodeSchema,
  guidedPathSchema,
  MAX_PATH_LINES,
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

/** What a line of a guided path stands for. */
const PATH_LINE_KINDS = [
  'safety',
  'refused',
  'answer',
  'reading',
  'unexpected',
  'action',
  'failed',
  'fixed',
  'break',
  'escalated',
] as const;
export type PathLineKind = (typeof PATH_LINE_KINDS)[number];

/** What a guided fix records beside its path. No person edits it. */
export const guidedFixSchema = z.object({
  faultCode: faultCodeSchema,
  result: z.enum(['open', 'not_fixed', 'fixed', 'escalated']),
  /** One for each line of the path. */
  lineKinds: z.array(z.enum(PATH_LINE_KINDS)).max(MAX_PATH_LINES),
});
export type GuidedFix = z.infer<typeof guidedFixSchema>;

export const logbookEntrySchema = z.object({
  id: z.string(),
  assetId: z.string(),
  alarmId: z.string().nullable(),
  authorId: z.string(),
  /** The author's own words. Empty on a guided fix that has no note. */
  text: z.string(),
  photoUrls: z.array(z.string()),
  guidedPath: z.array(z.string()),
  guidedFix: guidedFixSchema.nullish(),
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

/** Only the entry of a guided fix may have no text. */
export const entryNoteSchema = text(0, MAX_ENTRY_LENGTH);

const entryContentSchema = queuedWriteSchema.extend({
  text: entryTextSchema,
  photoUrls: z.array(mediaUrlSchema).max(MAX_ENTRY_PHOTOS).optional(),
  /** An edit without it keeps the entry's path. */
  guidedPath: guidedPathSchema.optional(),
});

export const fixRecordSchema = z.object({
  assetId: assetIdSchema,
  alarmId: uuidSchema,
  guidedPath: guidedPathSchema,
  guidedFix: guidedFixSchema,
  /** A headline that the fix once wrote as the entry's text, to be removed. */
  formerHeadline: entryTextSchema.optional(),
});
export type FixRecord = z.infer<typeof fixRecordSchema>;

/** An entry's content with a fix's latest record. The author's words stay. */
export const withFixRecord = (
  { text }: Pick<LogbookEntry, 'text'>,
  { guidedPath, guidedFix, formerHeadline }: FixRecord,
) => ({ text: text === formerHeadline ? '' : text, guidedPath, guidedFix });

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
    body: entryContentSchema.extend({
      text: entryNoteSchema,
      updatedAt: timestampSchema,
    }),
    response: logbookEntrySchema,
  },
  recordFix: {
    method: 'PUT',
    path: '/logbook/:id/guided-fix',
    summary:
      "Write or update a guided fix's record; a deleted entry stays deleted",
    access: 'user',
    params: uuidParamsSchema,
    body: queuedWriteSchema.extend(fixRecordSchema.shape),
    response: z.object({ entry: logbookEntrySchema.nullable() }),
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
