import type { Alarm } from '@fault-tracker/contract';
import { err } from 'neverthrow';
import { useRef } from 'react';

import type { OpenDraft } from '@/core/drafts';
import { useServices } from '@/wiring';

import type { CloseDraft } from '../domain/drafts';

/** The draft of a close, whose submit first closes `others` with its code and note. */
export function useClosingOthers(
  draft: OpenDraft<CloseDraft>,
  others: readonly Alarm[],
): OpenDraft<CloseDraft> {
  const { enqueue, fixes } = useServices();
  // A submit that failed halfway goes on from there.
  const queuedIds = useRef(new Set<string>());
  return {
    ...draft,
    async submit(command, ...options) {
      for (const { id: alarmId, updatedAt } of others) {
        if (command.kind !== 'close' || queuedIds.current.has(alarmId))
          continue;
        const own = { alarmId, updatedAt, guidedPath: fixes.pathOf(alarmId) };
        const queued = await enqueue({ ...command, ...own });
        if (queued.isErr()) return err(queued.error);
        queuedIds.current.add(alarmId);
      }
      return draft.submit(command, ...options);
    },
  };
}
