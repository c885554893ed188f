import { assetStatusSchema, feedHealthSchema } from '@fault-tracker/contract';
import * as z from 'zod';

import { KEYS } from '../../storage/keys';
import { MAX_VALUE_LENGTH } from '../../storage/user-store';
import type { Replica } from './replica';
import type { Table } from './table';

export const MANIFEST_KEY = `${KEYS.cache}manifest`;

/** The keys whose values, joined, are one chunk's JSON. */
const chunkKeysSchema = z.array(z.string());
export type ChunkKeys = z.infer<typeof chunkKeysSchema>;

export const TABLE_NAMES = ['assets', 'alarms', 'logbook', 'guides'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

const manifestSchema = z.object({
  owner: z.string(),
  /** Different for every save. */
  stamp: z.string(),
  savedAt: z.number(),
  progress: z.object({
    cursor: z.string().nullable(),
    isComplete: z.boolean(),
    isBackfilling: z.boolean().default(false),
    lastSyncAt: z.string().nullable(),
    feed: feedHealthSchema.nullable(),
    apiVersion: z.number().default(1),
  }),
  reference: chunkKeysSchema,
  tables: z.record(z.enum(TABLE_NAMES), z.array(chunkKeysSchema)),
  /** Without it, a start reads every asset before the first screen. */
  assetDirectory: z
    .object({
      counts: z.record(assetStatusSchema, z.number()),
      /** The ids in each chunk of assets. */
      ids: chunkKeysSchema,
    })
    .optional(),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Raise the version when a cached record changes shape: it is fetched again. */
export const MANIFEST_FORMAT = { version: 1, schema: manifestSchema };

export const tableOf = (replica: Replica, name: TableName) =>
  (name === 'assets' ? replica.assets.rows : replica[name]) as Table<unknown>;

export const keysIn = ({ reference, tables, assetDirectory }: Manifest) => [
  ...(assetDirectory?.ids ?? []),
  ...reference,
  ...Object.values(tables).flat(2),
];

/** Cuts text into values that every platform can read back. */
export function cutToFit(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_VALUE_LENGTH;
    // Half of a surrogate pair does not survive being stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end -= 1;
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
