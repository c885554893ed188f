import { Redirect } from 'expo-router';

import { useRouteParams } from '@/core/routing';
import { useSession } from '@/core/session';

import { SignInForm } from './sign-in-form';

/** A path of this app, and so not the address of another site. */
const OWN_PAGE = /^\/(?!sign-in)[a-z]/;

/** After signing in it opens `next`, the link that led here, or Overview. */
export function SignInPage() {
  const session = useSession();
  const {
    next = '',
    server,
    email,
  } = useRouteParams<{
    next?: string;
    server?: string;
    email?: string;
  }>();
  if (session.status === 'signedIn')
    return (
      <Redirect withAnchor href={OWN_PAGE.test(next) ? String(next) : '/'} />
    );
  return (
    <SignInForm
      // A link can arrive while the form is open.
      key={`${server} ${email}`}
      invitation={
        server
          ? { serverUrl: String(server), email: String(email ?? '') }
          : undefined
      }
      reason={session.status === 'signedOut' ? session.reason : null}
    />
  );
}
