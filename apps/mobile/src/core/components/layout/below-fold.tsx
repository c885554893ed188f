import { type ReactNode, useDeferredValue } from 'react';

/** The end of a long page, drawn just after its top so that a tap need not wait. */
export function BelowFold({ children }: { children: ReactNode }) {
  return useDeferredValue(children, null);
}
