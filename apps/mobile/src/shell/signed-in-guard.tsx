import { Redirect, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSession } from '@/core/session';

/** Sends a signed-out user to Sign-in, with the link that they came by. */
export function SignedInGuard({ children }: { children: ReactNode }) {
  const isSignedIn = useSession().status === 'signedIn';
  const href = useUnstableGlobalHref();
  const [params] = useState(isSignedIn || href === '/' ? {} : { next: href });
  return isSignedIn ? (
    children
  ) : (
    <Redirect href={{ pathname: '/sign-in', params }} />
  );
}
