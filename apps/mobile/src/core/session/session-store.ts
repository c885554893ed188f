import { createStore } from 'zustand/vanilla';

import type { Failure } from '../failures';

type SessionState =
  | { status: 'starting' }
  /** With a reason, it was not the user's choice. */
  | { status: 'signedOut'; reason: Failure | null }
  | { status: 'signedIn'; userId: string };

export const createSessionStore = (serverUrl: string) =>
  createStore<{ session: SessionState; serverUrl: string }>(() => ({
    session: { status: 'starting' },
    serverUrl,
  }));
