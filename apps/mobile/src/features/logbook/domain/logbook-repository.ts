import type { LogbookEntry, Page } from '@fault-tracker/contract';

import type { Drafts } from '@/core/drafts/drafts';
import type { Outcome } from '@/core/failures';
import type { EntryFilter } from '@/core/sync';

import type { EntryDraft } from './draft';

export interface LogbookRepository {
  page(filter: EntryFilter, cursor?: string): Outcome<Page<LogbookEntry>>;
  drafts: Drafts<EntryDraft>;
  /** Queues the deletion, and drops any draft of an edit. */
  remove(entry: LogbookEntry): Outcome<void>;
}
