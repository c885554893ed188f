import type { User } from '@fault-tracker/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Failure } from '../../failures';
import { Replica } from '../replica/replica';
import { type Projected, Projection } from './projection';

/** Judged by what the server does, not by what the system says. */
export type Connection = 'connecting' | 'online' | 'offline';

export interface View extends Omit<Projected, 'user'> {
  /** Null while nobody is signed in. */
  user: User | null;
  connection: Connection;
  /** A sync that someone waits for is under way; live updates do not count. */
  isSyncing: boolean;
  /** Why the last sync failed; null once one has succeeded. */
  syncFailure: Failure | null;
  /** The cache could not be written, so a restart would show older data. */
  isCacheBehind: boolean;
  /** Why a waiting write failed last, by its id. */
  sendFailures: ReadonlyMap<string, Failure>;
  /** The queue's records that this version can neither show nor send. */
  unreadableIds: readonly string[];
}

export type ViewStore = StoreApi<View>;

/** Stands in while screens that need a user are on their way out. */
export const NOBODY: User = {
  id: '',
  orgId: '',
  email: '',
  displayName: '',
  role: 'maintainer',
  admin: false,
  language: 'en',
  areaIds: [],
  contractActive: false,
  pushTokens: [],
  notifications: { critical: false, major: false, assigned: false },
};

export const signedOutView = (): View => ({
  ...new Projection(new Replica(NOBODY)).project([]),
  user: null,
  connection: 'connecting',
  isSyncing: false,
  syncFailure: null,
  isCacheBehind: false,
  sendFailures: new Map(),
  unreadableIds: [],
});

export const createViewStore = (): ViewStore => createStore(signedOutView);
