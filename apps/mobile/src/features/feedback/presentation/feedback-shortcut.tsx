import { type ReactNode, useEffect } from 'react';

import { TitleHoldContext } from '@/core/components';

import { forgetOrigin, useOpenFeedback } from './use-open-feedback';

/** Holding any page's title reports on that page, with its screenshot. */
export function FeedbackShortcut({ children }: { children: ReactNode }) {
  // The picture is of this user's data, so it goes at sign-out.
  useEffect(() => forgetOrigin, []);
  return (
    <TitleHoldContext value={useOpenFeedback()}>{children}</TitleHoldContext>
  );
}
