import { Redirect, useLocalSearchParams } from 'expo-router';

import { useSession } from '@/core/session';

import { SignInForm } from './sign-in-form';

/** A path of this app, and so not the address of another site. */
const OWN_PAGE = /^\/(?!sign-in)[a-z]/;

/** After signing in it opens `next`, the link that led here, or Overview. */
export function SignInPage() {
  const session = useSession();
  const { next = '' } = useLocalSearchParams<{ next?: string }>();
  if (session.status === 'signedIn')
    return (
      <Redirect withAnchor href={OWN_PAGE.test(next) ? String(next) : '/'} />
    );
  return (
    <SignInForm
      reason={session.status === 'signedOut' ? session.reason : null}
    />
  );
}
