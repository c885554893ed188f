import type { GuideDraft } from '@fault-tracker/contract';

import { session } from '../../core/session';

/** A guide being edited, and the stored version it began from; 0 if new. */
export interface WorkingCopy {
  guide: GuideDraft;
  version: number;
}

const keyOf = (faultCode: string) =>
  `fault-tracker.console.guide.v1.${session.get()?.user.id}.${faultCode}`;

/**
 * Edits are kept in the browser, so they outlive a reload or a sign-out. A
 * guide that was never saved is kept under the empty fault code.
 */
export const unsaved = {
  read: (faultCode: string) =>
    JSON.parse(
      localStorage.getItem(keyOf(faultCode)) ?? 'null',
    ) as WorkingCopy | null,
  write: (faultCode: string, copy: WorkingCopy) =>
    localStorage.setItem(keyOf(faultCode), JSON.stringify(copy)),
  drop: (faultCode: string) => localStorage.removeItem(keyOf(faultCode)),
};
