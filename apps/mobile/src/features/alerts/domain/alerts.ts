import type { TestOutcome } from '@fault-tracker/contract';
import type { StoreApi } from 'zustand/vanilla';

import type { Outcome } from '@/core/failures';

import type { Announcement, Notifier, Permission, Tap } from './push-channel';

export type TestResult = TestOutcome | 'browser' | 'not_allowed';

export interface AlertsState {
  /** Null until the system has been asked. */
  permission: Permission | null;
  /** Waits here for a signed-in user and a router. */
  tap: Tap | null;
  /** Alerts that the app has to show itself. */
  unshown: Announcement[];
}

export interface Alerts extends Pick<Notifier, 'platform' | 'openSettings'> {
  store: StoreApi<AlertsState>;
  /** The alarm that the waiting tap opens. A tap is given out only once. */
  takeTap(): Promise<string | null>;
  takeUnshown(): Announcement[];
  requestPermission(): Promise<void>;
  hasGateway(): Outcome<boolean>;
  sendTest(): Outcome<TestResult>;
}
