import * as z from 'zod';

export const BACKUP_FORMAT = 1;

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
  /** Background jobs that had not finished, as the queue exports them. */
  jobs: z.array(z.looseObject({ name: z.string() })),
});
export type Manifest = z.infer<typeof manifestSchema>;
