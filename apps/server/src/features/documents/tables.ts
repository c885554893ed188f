import type { AssetType, EquipmentDocument } from '@fault-tracker/contract';
import { index, pgTable, text } from 'drizzle-orm/pg-core';

import {
  idColumn,
  orgIdColumn,
  revisionColumn,
} from '../../core/database/columns';

export const documents = pgTable(
  'documents',
  {
    id: idColumn(),
    orgId: orgIdColumn(),
    assetType: text().$type<AssetType>().notNull(),
    title: text().notNull(),
    kind: text().$type<EquipmentDocument['kind']>().notNull(),
    url: text().notNull(),
    language: text().notNull(),
    revision: revisionColumn(),
  },
  (table) => [index().on(table.orgId)],
);
