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

/** Every node of the tree. Nodes are retired, never deleted. */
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
    status: text().$type<AssetStatus>().notNull().default('unknown'),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accessLat: doublePrecision(),
    accessLng: doublePrecision(),
    kmPost: doublePrecision(),
    trackSide: text().$type<TrackSide>().notNull().default('none'),
    guidePhotos: textList(),
    statusUpdatedAt: timeColumn().notNull(),
    retired: boolean().notNull().default(false),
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

/** Apart from `assets`, so that a repeated status makes no phone sync. */
export const assetMonitoring = pgTable(
  'asset_monitoring',
  {
    orgId: orgIdColumn(),
    assetId: text().notNull(),
    monitoring: jsonb().$type<Monitoring>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.assetId] })],
);
