import { logbookEntrySchema } from '@fault-tracker/contract';
import * as z from 'zod';

import type { Command } from '@/core/sync';

export const draftSchema = z.object({
  /** The id that a new entry will have, so that saving twice makes one. */
  id: z.string(),
  assetId: z.string(),
  alarmId: z.string().nullable(),
  text: z.string(),
  photos: z.array(z.string()),
  /** The entry being edited, as it was when the editing began. */
  original: logbookEntrySchema.nullable(),
});
export type Draft = z.infer<typeof draftSchema>;

/** What the editor was opened for. Each target has its own draft. */
export interface EditorTarget {
  entryId?: string;
  assetId?: string;
  alarmId?: string;
}

export const hasChanges = ({ text, photos, original }: Draft) =>
  text.trim() !== (original?.text ?? '') ||
  photos.join() !== (original?.photoUrls ?? []).join();

export function commandOf(draft: Draft): Command {
  const { assetId, alarmId, photos, original } = draft;
  const text = draft.text.trim();
  return original
    ? { kind: 'edit_entry', entry: original, text, photos }
    : { kind: 'create_entry', assetId, alarmId, text, photos };
}
