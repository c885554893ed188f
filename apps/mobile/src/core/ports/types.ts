import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

/** Durable text. A call that touches several keys need not be atomic. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<(string | null)[]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Values under 2 KB. Any call may throw while the phone is locked. */
export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** JPEG files in a place that the system does not purge. */
export interface PhotoFiles {
  moveIn(uri: string, name: string): Promise<void>;
  names(): Promise<string[]>;
  /** An address that an image view can show; null if the file is gone. */
  uriOf(name: string): Promise<string | null>;
  /** The file as this platform's `FormData` takes it; null if it is gone. */
  formPart(name: string): Promise<Blob | null>;
  remove(name: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoPicker {
  /** Addresses of temporary files; none if the user cancelled. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
  /** The address of a temporary JPEG that is small enough to upload. */
  shrink(uri: string): Promise<string>;
}

/** What the system says of the network. It is wrong at times, both ways. */
export interface Connectivity {
  onChange(listener: (connected: boolean) => void): Unsubscribe;
}

export interface DeviceClock {
  /** The time of day, which the user or the network can change. */
  wallMs(): number;
  /** Never jumps, but stands still while the device sleeps. */
  monotonicMs(): number;
}

export interface Foreground {
  isActive(): boolean;
  onChange(listener: (active: boolean) => void): Unsubscribe;
}

export interface LiveSocket {
  /** Connects and sends the greeting. `onClose` also reports a failure. */
  open(
    url: string,
    greeting: string,
    handlers: { onMessage(): void; onClose(): void },
  ): Unsubscribe;
}

export type TabNews = 'queue' | 'session';

/** Other copies of the app on the same store, as browser tabs are. */
export interface Tabs {
  exclusive<Value>(name: string, work: () => Promise<Value>): Promise<Value>;
  announce(news: TabNews): void;
  onNews(listener: (news: TabNews) => void): Unsubscribe;
}

/** Everything that the core needs from the device. */
export interface CorePorts {
  storage: KeyValueStore;
  secrets: SecretStore;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  connectivity: Connectivity;
  clock: DeviceClock;
  foreground: Foreground;
  liveSocket: LiveSocket;
  tabs: Tabs;
  newId(): string;
  defaultServerUrl: string;
  /** The first line of the logbook entry that a lost close becomes. */
  describeLostClose(resolutionCode: string): string;
  /** Replaces the platform's HTTP stack. */
  httpAdapter?: AxiosAdapter;
}
