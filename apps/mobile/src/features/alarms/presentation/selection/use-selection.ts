import type { Alarm } from '@fault-tracker/contract';
import { useState } from 'react';

/** More than this cannot have been looked at, and are not selected in one tap. */
const MAX_SELECT_ALL = 100;

export type Selection = ReturnType<typeof useSelection>;

/** Some of the alarms of a list. One that leaves the list is no longer selected. */
export function useSelection(listed: readonly Alarm[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const selected = ids ? listed.filter(({ id }) => ids.has(id)) : [];
  return {
    /** Null while nothing is being selected. */
    ids,
    selected,
    canSelectAll:
      selected.length < listed.length && listed.length <= MAX_SELECT_ALL,
    start: () => setIds(new Set()),
    selectAll: () => setIds(new Set(listed.map(({ id }) => id))),
    stop: () => setIds(null),
    toggle: (id: string) =>
      setIds((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
  };
}
