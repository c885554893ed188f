import * as z from 'zod';

import { colleagueSchema, userSchema } from './accounts';
import { alarmSchema } from './alarms/alarm';
import { messageSchema } from './alerts/message';
import { rosterEntrySchema } from './alerts/roster';
import type { AssetRow } from './asset-row';
import { text } from './common';
import { equipmentDocumentSchema } from './documents';
import type { Endpoint } from './endpoint';
import { feedHealthSchema } from './feed';
import { guideSchema } from './guides/guide';
import { logbookEntrySchema } from './logbook';
import { orgConfigSchema } from './organisation';
import { plannedWorkSchema } from './planned-work';

/** A phone keeps closed alarms this long, and at most this many of them. */
export const RECENTLY_CLOSED = { days: 30, count: 1000 } as const;

/**
 * The WebSocket below the API's base. The client's first message is its access
 * token; each message from the server means "something changed, sync now".
 */
export const LIVE_PATH = '/live';

// Too many to check field by field on a phone.
const assetRowsSchema = z.array(z.unknown()) as z.ZodType<AssetRow[]>;

const syncPageSchema = z.object({
  /** Opaque; the next call passes it back. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Every current alarm has been sent, even if there is more of the rest. */
  hasAllAlarms: z.boolean(),
  /** The cursor was not usable, as after a restore: the replica starts anew. */
  reset: z.boolean(),
  serverTime: z.string(),
  feed: feedHealthSchema,

  // Each of these is sent whole, and only when it changed.
  user: userSchema.optional(),
  orgConfig: orgConfigSchema.optional(),
  colleagues: z.array(colleagueSchema).optional(),
  documents: z.array(equipmentDocumentSchema).optional(),
  plannedWork: z.array(plannedWorkSchema).optional(),
  roster: z.array(rosterEntrySchema).optional(),
  /** The latest messages. */
  messages: z.array(messageSchema).optional(),
  /** Changes whenever the track lines do. */
  tracksVersion: z.string().optional(),

  // These hold the records that changed.
  assets: assetRowsSchema,
  alarms: z.array(alarmSchema),
  guides: z.array(guideSchema),
  logbook: z.array(logbookEntrySchema),
  removed: z.object({
    /** Fault codes. */
    guides: z.array(z.string()),
    logbook: z.array(z.string()),
  }),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

export const syncApi = {
  changes: {
    method: 'GET',
    path: '/sync',
    summary: "Changes for a phone's replica since a cursor",
    access: 'user',
    query: z.object({ cursor: text(0, 2000).optional() }),
    response: syncPageSchema,
  },
} as const satisfies Record<string, Endpoint>;
