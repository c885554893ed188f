import { createHash } from 'node:crypto';

import { RECENTLY_CLOSED, text } from '@fault-tracker/contract';
import { millisecondsInDay } from 'date-fns/constants';
import * as z from 'zod';

import type { Config } from '../../core/config';
import { encodeCursor, readCursor } from '../../core/paging';

const dayOf = (ms: number) => Math.floor(ms / millisecondsInDay);

const revisionSchema = z.int().min(0);
const bookmark = (id: z.ZodType<string>) =>
  z.tuple([revisionSchema, id]).optional();

const cursorSchema = z.object({
  owner: z.string(),
  day: z.number(),
  /** The phone has every change up to this revision. */
  since: revisionSchema.min(1),
  /** Present while the changes since then are being fetched in pages. */
  round: z
    .object({
      /** The revision when the round began, and `since` once it is over. */
      upTo: revisionSchema,
      /** The last row sent of each stream that has more. */
      after: z.object({
        alarms: bookmark(z.guid()),
        logbook: bookmark(z.guid()),
        assets: bookmark(text(1, 1000)),
      }),
    })
    .optional(),
  /** Present during a first sync: its next stream, and the last id sent of that. */
  backfill: z
    .object({ stream: z.int().min(0), after: text(1, 1000).optional() })
    .optional(),
});

export type Position = Omit<z.infer<typeof cursorSchema>, 'owner' | 'day'>;
export type Bookmarks = NonNullable<Position['round']>['after'];
export type Bookmark = [revision: number, id: string];

/**
 * A cursor holds for one organisation, until the database is restored or the
 * push gateway, on which the roster depends, is set up or taken away.
 */
export const ownerOf = (epoch: string, orgId: string, config: Config) =>
  createHash('sha256')
    .update(epoch + orgId + (config.pushGatewayUrl ? 'gateway' : ''))
    .digest('base64url')
    .slice(0, 12);

export const cursorOf = (owner: string, position: Position, nowMs: number) =>
  encodeCursor({ owner, day: dayOf(nowMs), ...position });

/** Undefined when the phone has to start anew. */
export function positionOf(
  cursor: string,
  owner: string,
  revision: number,
  nowMs: number,
): Position | undefined {
  const read = readCursor(cursor, cursorSchema);
  const usable =
    read?.owner === owner &&
    Math.max(read.since, read.round?.upTo ?? 0) <= revision &&
    // Most of what changed in a longer time is history that it would not keep.
    dayOf(nowMs) - read.day <= RECENTLY_CLOSED.days;
  return usable ? read : undefined;
}
