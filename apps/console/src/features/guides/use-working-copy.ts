import type { GuideDraft } from '@fault-tracker/contract';
import { useEffect, useState } from 'react';

import { unsaved, type WorkingCopy } from './unsaved';

/** The stored guide, or the edits to it that this browser holds. */
export function useWorkingCopy(key: string, saved: WorkingCopy) {
  const [edited, setEdited] = useState(() => unsaved.read(key));

  useEffect(() => {
    if (edited) unsaved.write(key, edited);
  }, [key, edited]);

  const { guide, version } = edited ?? saved;
  return {
    guide,
    version,
    dirty: edited !== null,
    change: (update: (guide: GuideDraft) => GuideDraft) =>
      setEdited((before) => ({
        version,
        guide: update((before ?? saved).guide),
      })),
    discard() {
      unsaved.drop(key);
      setEdited(null);
    },
  };
}
