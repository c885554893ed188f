import type { NotificationText, PushMessage } from '@fault-tracker/contract';

import type { Unsubscribe } from '@/core/ports/types';

export type Announcement = PushMessage & {
  text: NotificationText;
  /** It stands for several alarms. */
  isSummary?: boolean;
  /** The user has lost an alarm or shares one, which the open screen must say. */
  isHandover?: boolean;
  /** It came while the app was closed. */
  isMissed?: boolean;
};

/** The system may report one tap several times, each with the same `tapId`. */
export type Tap = PushMessage & { tapId: string };

/** How alerts come to this device, and how a tap on one comes back. */
export interface PushChannel {
  /** This device's token; rejects where there is none to be had. */
  register(): Promise<string>;
  /** A push that arrives while the app is open. Nothing has been shown yet. */
  onMessage(listener: (message: Announcement) => void): Unsubscribe;
  /** Also reports the tap that started the app. */
  onOpen(listener: (tap: Tap) => void): Unsubscribe;
  /** A pushed test arrived in the open app, or was tapped. */
  onTest(listener: () => void): Unsubscribe;
  /** Whether a pushed test is among the notifications on screen. */
  isTestShown(): Promise<boolean>;
  dismissTest(): Promise<void>;
}

export type Permission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** How the system's settings let an alert be heard. */
export interface SoundSettings {
  /** False if the user has silenced the app, or one of its alarm channels. */
  hasSound: boolean;
  /** Whether a critical alarm passes Do Not Disturb; on iOS, also the mute switch. */
  bypass: 'on' | 'off' | 'unavailable';
}

/** The last two exist only on Android. */
export type SettingsPage = 'app' | 'criticalChannel' | 'doNotDisturbAccess';

/** The system's own notifications. A tap on one arrives through the channel. */
export interface Notifier {
  /** Null in a browser, which the gateway cannot reach. */
  platform: 'ios' | 'android' | null;
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  soundSettings(): Promise<SoundSettings>;
  /** Rejects if the system would not show it. Without a message it is a test. */
  show(text: NotificationText, message?: PushMessage): Promise<void>;
  /** Takes this app's notifications off the screen, pushed ones included. */
  dismissAll(): void;
  /** Null where the app cannot open the system's settings. */
  openSettings: ((page: SettingsPage) => void) | null;
}
