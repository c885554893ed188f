import type { GuideDraft } from '@fault-tracker/contract';
import type { StoredGuide } from '@fault-tracker/contract/admin';
import { useEffect, useState } from 'react';

import { NEW_GUIDE } from './editing';
import { unsaved } from './unsaved';

/** The stored guide, or the edits to it that this browser holds. */
export function useWorkingCopy(
  faultCode: string,
  stored: StoredGuide | undefined,
) {
  const [edited, setEdited] = useState(() => unsaved.read(faultCode));
  const saved = stored ?? { guide: { ...NEW_GUIDE, faultCode }, version: 0 };

  useEffect(() => {
    if (edited) unsaved.write(faultCode, edited);
  }, [faultCode, edited]);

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
      unsaved.drop(faultCode);
      setEdited(null);
    },
  };
}
