import {
  isWithinEditWindow,
  logbookEntrySchema,
} from '@fault-tracker/contract';
import * as z from 'zod';

import type { DraftKind } from '@/core/drafts/drafts';
import type { Command, View } from '@/core/sync';

export const contentSchema = z.object({
  assetId: z.string(),
  alarmId: z.string().nullable(),
  text: z.string(),
  photos: z.array(z.string()),
  /** The entry being edited, as it was when the editing began. */
  original: logbookEntrySchema.nullable(),
});
export type Content = z.infer<typeof contentSchema>;
export type EntryDraft = Content & { id: string };

/** What the editor was opened for. Each target has its own draft. */
export interface EditorTarget {
  entryId?: string;
  assetId?: string;
  alarmId?: string;
}

const ASSET_KEY = 'asset/';

export const keyOf = ({ entryId, alarmId, assetId = '' }: EditorTarget) =>
  entryId ?? alarmId ?? ASSET_KEY + assetId;

export function targetOf(key: string, { alarmId }: Content): EditorTarget {
  if (key === alarmId) return { alarmId };
  if (!key.startsWith(ASSET_KEY)) return { entryId: key };
  return key === ASSET_KEY ? {} : { assetId: key.slice(ASSET_KEY.length) };
}

const hasChanges = ({ text, photos, original }: Content) =>
  text.trim() !== (original?.text ?? '') ||
  photos.join() !== (original?.photoUrls ?? []).join();

export const ENTRY_DRAFTS: DraftKind<EntryDraft> = {
  name: 'logbook-draft',
  version: 1,
  schema: contentSchema.extend({ id: z.string() }),
  hasContent: hasChanges,
  // An edit may have been merged into an earlier write, and so lost its id.
  isOver(draft, { logbook }) {
    const original = logbook.get(draft.original?.id ?? '');
    return !!original && !hasChanges({ ...draft, original });
  },
};

/** A clean start; undefined if the entry to edit is not on this phone. */
export function blankOf(
  { entryId, assetId, alarmId }: EditorTarget,
  { logbook, alarms }: View,
): Content | undefined {
  const original = entryId ? logbook.get(entryId) : null;
  if (original === undefined) return undefined;
  const alarm = alarms.get(alarmId ?? '');
  return {
    assetId: original?.assetId ?? alarm?.assetId ?? assetId ?? '',
    alarmId: original?.alarmId ?? alarmId ?? null,
    text: original?.text ?? '',
    photos: original?.photoUrls ?? [],
    original,
  };
}

/** An edit whose entry can no longer be changed goes on as a new entry. */
export const resumeEntry = (kept: Content, now: number): Content =>
  kept.original && !isWithinEditWindow(kept.original, now)
    ? { ...kept, original: null }
    : kept;

export function commandOf(content: Content): Command | null {
  if (!hasChanges(content)) return null;
  const { assetId, alarmId, photos, original } = content;
  const text = content.text.trim();
  return original
    ? { kind: 'edit_entry', entry: original, text, photos }
    : { kind: 'create_entry', assetId, alarmId, text, photos };
}
