import * as z from 'zod';

export const BACKUP_FORMAT = 2;

/** The entries of a backup, which is a tar archive. */
export const ENTRIES = {
  manifest: 'manifest.json',
  secretKey: 'secret.key',
  tables: 'tables',
  media: 'media',
} as const;

export const manifestSchema = z.object({
  format: z.number(),
  createdAt: z.string(),
  /** The hashes of the migrations that made its schema. */
  migrations: z.array(z.string()),
  /** Rows by table. */
  tables: z.record(z.string(), z.number()),
  /** Format 1 kept its unfinished jobs here, as pg-boss's rows. */
  jobs: z.array(z.looseObject({ name: z.string() })).optional(),
});
export type Manifest = z.infer<typeof manifestSchema>;
