import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useCore } from '../core-context';
import type { Outcome } from '../failures';
import type { Command } from '../sync';
import type { Drafts, Identified } from './drafts';

/** One form's place among the drafts. Give the form `id` as its React key. */
export interface OpenDraft<Draft> extends Identified {
  /** What was left there when it was opened. */
  kept: Draft | undefined;
  keep(content: Omit<Draft, 'id'>): Outcome<void>;
  /** `replaces` is the id of a refused write that the form was filled from. */
  submit(command: Command, replaces?: string): Outcome<void>;
  /** Drops it, and opens an empty one with another id. */
  discard(): Promise<void>;
}

/** Undefined until the phone's storage has answered. */
export function useDraft<Draft extends Identified>(
  drafts: Drafts<Draft>,
  key: string | undefined,
) {
  const { newId } = useCore();
  const [opened, setOpened] = useState<OpenDraft<Draft> & { key: string }>();

  useEffect(() => {
    if (key === undefined) return;
    let isCurrent = true;
    const open = (kept?: Draft) => {
      if (!isCurrent) return;
      const id = kept?.id ?? newId();
      setOpened({
        key,
        id,
        kept,
        keep: (content) => drafts.keep(key, { ...content, id } as Draft),
        submit: (command, replaces) =>
          drafts.submit(key, id, command, replaces),
        discard: () => drafts.drop(key).then(() => open()),
      });
    };
    void drafts.find(key).then(open);
    return () => {
      isCurrent = false;
    };
  }, [drafts, key, newId]);

  return opened?.key === key ? opened : undefined;
}

/** The drafts of a kind, as they were when the screen last came to the front. */
export function useDraftList<Draft>(drafts: Drafts<Draft>) {
  const [list, setList] = useState<{ key: string; draft: Draft }[]>();
  useFocusEffect(
    useCallback(() => {
      drafts.list().then(setList, () => setList([]));
    }, [drafts]),
  );
  return list;
}
