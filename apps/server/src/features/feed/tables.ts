import type { ThrowDirection } from '@fault-tracker/contract';
import {
  boolean,
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { idColumn, orgIdColumn, timeColumn } from '../../core/database/columns';

/** The accepted events, by which duplicates are known. */
export const seenEvents = pgTable(
  'seen_events',
  {
    orgId: orgIdColumn(),
    eventId: text().notNull(),
    /** A hash of the event's content. */
    digest: text().notNull().default(''),
    receivedAt: timeColumn().notNull(),
  },
  ({ orgId, eventId, digest }) => [
    primaryKey({ columns: [orgId, eventId, digest] }),
  ],
);

export const rejectedEvents = pgTable(
  'rejected_events',
  {
    id: idColumn(),
    orgId: orgIdColumn(),
    receivedAt: timeColumn().notNull(),
    /** Null, like `assetId`, where the event had none that can be stored. */
    eventId: text(),
    assetId: text(),
    code: text().notNull(),
    detail: text().notNull(),
  },
  (table) => [index().on(table.orgId, table.receivedAt, table.id)],
);

/** When each feed key last called. A row outlives its key. */
export const feedContacts = pgTable(
  'feed_contacts',
  {
    orgId: orgIdColumn(),
    keyId: uuid().notNull(),
    lastContactAt: timeColumn().notNull(),
    /** False for an Alertmanager that has not sent an always-firing alert. */
    sendsHeartbeats: boolean().notNull().default(true),
    /** Managers have been told of the silence since the last call. */
    silenceReported: boolean().notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.keyId] })],
);

/** When managers were last alerted to a key's silence, or to a rejection. */
export const feedAlerts = pgTable(
  'feed_alerts',
  {
    orgId: orgIdColumn(),
    cause: text().notNull(),
    alertedAt: timeColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.cause] })],
);

export const pointsSamples = pgTable(
  'points_samples',
  {
    orgId: orgIdColumn(),
    id: uuid().notNull().defaultRandom(),
    assetId: text().notNull(),
    at: timeColumn().notNull(),
    direction: text().$type<ThrowDirection>().notNull(),
    throwTimeMs: doublePrecision().notNull(),
    peakCurrentA: doublePrecision().notNull(),
  },
  ({ orgId, assetId, at, id }) => [
    // A migration includes the other columns, which Drizzle cannot declare.
    primaryKey({ columns: [orgId, assetId, at, id] }),
  ],
);
