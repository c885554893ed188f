import { logbookApi } from '@fault-tracker/contract';
import { err, ok } from 'neverthrow';

import type { Core } from '@/core/create-core';

import {
  commandOf,
  type Draft,
  draftSchema,
  type EditorTarget,
  hasChanges,
} from '../domain/draft';
import type { LogbookRepository } from '../domain/logbook-repository';

const PAGE_SIZE = 50;

const keyOf = ({ entryId, alarmId, assetId }: EditorTarget) =>
  entryId ?? alarmId ?? `asset/${assetId ?? ''}`;

export function createLogbookRepository({
  api,
  enqueue,
  newId,
  sync,
  userStore,
}: Core): LogbookRepository {
  const drafts = userStore.collection({
    name: 'logbook-draft',
    version: 1,
    schema: draftSchema,
  });
  const entryOf = (id: string) => sync.view.getState().logbook.get(id);

  /** The app may have been killed between queueing a draft and dropping it. */
  function wasSaved(draft: Draft) {
    const entry = entryOf(draft.original?.id ?? draft.id);
    if (!entry) return false;
    return !draft.original || !hasChanges({ ...draft, original: entry });
  }

  const dropDraft = (target: EditorTarget) => drafts.remove(keyOf(target));

  return {
    page: (filter, cursor) =>
      api.call(logbookApi.list, {
        query: { ...filter, cursor, limit: PAGE_SIZE },
      }),

    async findDraft(target) {
      const draft = await drafts.read(keyOf(target));
      return draft && !wasSaved(draft) ? draft : undefined;
    },

    newDraft({ entryId, assetId, alarmId }) {
      const original = entryId ? entryOf(entryId) : null;
      if (original === undefined) return undefined;
      const alarm = sync.view.getState().alarms.get(alarmId ?? '');
      return {
        id: newId(),
        assetId: original?.assetId ?? alarm?.assetId ?? assetId ?? '',
        alarmId: original?.alarmId ?? alarmId ?? null,
        text: original?.text ?? '',
        photos: original?.photoUrls ?? [],
        original,
      };
    },

    keepDraft: (target, draft) =>
      hasChanges(draft)
        ? drafts.write(keyOf(target), draft)
        : dropDraft(target),

    dropDraft,

    async save(target, draft) {
      if (hasChanges(draft)) {
        const id = draft.original ? undefined : draft.id;
        const queued = await enqueue(commandOf(draft), { id });
        if (queued.isErr()) return err(queued.error);
      }
      await dropDraft(target);
      return ok();
    },

    async remove(entry) {
      const queued = await enqueue({ kind: 'delete_entry', entry });
      if (queued.isErr()) return err(queued.error);
      await dropDraft({ entryId: entry.id });
      return ok();
    },
  };
}
