import type { LogbookEntry, Page } from '@fault-tracker/contract';

import type { Outcome } from '@/core/failures';
import type { EntryFilter } from '@/core/sync';

import type { Draft, EditorTarget } from './draft';

export interface LogbookRepository {
  page(filter: EntryFilter, cursor?: string): Outcome<Page<LogbookEntry>>;
  /** What was left in the editor for this target, if it was never saved. */
  findDraft(target: EditorTarget): Promise<Draft | undefined>;
  /** A clean start; undefined if the entry to edit is not on this phone. */
  newDraft(target: EditorTarget): Draft | undefined;
  keepDraft(target: EditorTarget, draft: Draft): Outcome<void>;
  dropDraft(target: EditorTarget): Outcome<void>;
  /** Queues the draft, and then drops it. */
  save(target: EditorTarget, draft: Draft): Outcome<void>;
  remove(entry: LogbookEntry): Outcome<void>;
}
