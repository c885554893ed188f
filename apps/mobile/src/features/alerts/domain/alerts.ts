import type { TestOutcome } from '@fault-tracker/contract';
import type { StoreApi } from 'zustand/vanilla';

import type { Outcome } from '@/core/failures';

import type {
  Announcement,
  SoundSettings,
  Notifier,
  Permission,
  Tap,
} from './push-channel';

export type TestResult = TestOutcome | 'browser' | 'not_allowed';

/** Whether the server has this phone's push token, or else who failed. */
export type Registration = 'registered' | 'no_token' | 'not_sent';

/** When the last test arrived on this phone or, until it has, was sent. */
export interface LastTest {
  at: number;
  hasArrived: boolean;
}

export interface AlertsState {
  /** Null until the system has been asked. */
  permission: Permission | null;
  /** These two are null until permission is granted and they are known. */
  soundSettings: SoundSettings | null;
  registration: Registration | null;
  lastTest: LastTest | null;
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
  /** Asks for a permission that is missing, and registers the phone again. */
  setUp(): Promise<void>;
  hasGateway(): Outcome<boolean>;
  sendTest(): Outcome<TestResult>;
}
