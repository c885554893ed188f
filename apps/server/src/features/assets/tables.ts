import type {
  AssetLevel,
  AssetStatus,
  AssetType,
  TrackSide,
} from '@fault-tracker/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import {
  orgIdColumn,
  revisionColumn,
  timeColumn,
} from '../../core/database/columns';
import type { Monitoring } from './condition';

const textList = () =>
  text()
    .array()
    .notNull()
    .default(sql`'{}'`);

/**
 * The register: every node of the tree. The feed never writes it, so it can
 * have many indexes. Nodes are retired, never deleted. Add them with `addNodes`.
 */
export const assets = pgTable(
  'assets',
  {
    orgId: orgIdColumn(),
    id: text().notNull(),
    parentId: text(),
    /** From the region down to the parent. */
    ancestorIds: textList(),
    level: text().$type<AssetLevel>().notNull(),
    name: text().notNull(),
    type: text().$type<AssetType>().notNull().default('other'),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accessLat: doublePrecision(),
    accessLng: doublePrecision(),
    kmPost: doublePrecision(),
    trackSide: text().$type<TrackSide>().notNull().default('none'),
    guidePhotos: textList(),
    retired: boolean().notNull().default(false),
    revision: revisionColumn(),
  },
  ({ orgId, id, ...table }) => [
    primaryKey({ columns: [orgId, id] }),
    index().on(orgId, table.revision, id),
    index('assets_parent').on(orgId, table.parentId),
    index('assets_type').on(orgId, table.type, id),
    // It holds all that a search needs, so that a search reads no rows.
    index('assets_name').on(
      orgId,
      table.level,
      table.name,
      id,
      table.retired,
      table.type,
    ),
    index('assets_lower_id').on(orgId, sql`lower(${id})`),
    index('assets_ancestors').using('gin', table.ancestorIds),
  ],
);

/** What the search rule makes of each node. It is narrow, as a search scans it. */
export const assetSearchTexts = pgTable(
  'asset_search_texts',
  { orgId: orgIdColumn(), id: text().notNull(), text: text().notNull() },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

/** The live status of each node. It is narrow, so that a storm writes little. */
export const assetStatuses = pgTable(
  'asset_statuses',
  {
    orgId: orgIdColumn(),
    id: text().notNull(),
    status: text().$type<AssetStatus>().notNull().default('unknown'),
    statusUpdatedAt: timeColumn().notNull(),
    // The assets in service below a node, so that a rollup need not read them.
    failedBelow: integer().notNull().default(0),
    degradedBelow: integer().notNull().default(0),
    unknownBelow: integer().notNull().default(0),
    okBelow: integer().notNull().default(0),
    revision: revisionColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.id] }),
    index().on(table.orgId, table.revision, table.id),
  ],
);

/** Apart from `assetStatuses`, so that a repeated status makes no phone sync. */
export const assetMonitoring = pgTable(
  'asset_monitoring',
  {
    orgId: orgIdColumn(),
    assetId: text().notNull(),
    monitoring: jsonb().$type<Monitoring>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.assetId] })],
);
