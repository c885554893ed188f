import type { ReactNode } from 'react';

import { TitleHoldContext } from '@/core/components';

import { useOpenFeedback } from './use-open-feedback';

/** Holding any page's title reports on that page, with its screenshot. */
export function FeedbackShortcut({ children }: { children: ReactNode }) {
  return (
    <TitleHoldContext value={useOpenFeedback()}>{children}</TitleHoldContext>
  );
}
