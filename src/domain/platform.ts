import type { DeviceDescription } from '@menkou/contract';
import type { Files, Photos } from './files';
import type { LocationSource } from './location';
import type { Notifier, PushGateway } from './notifications';
import type { RingPermissions } from './permissions';
import type { OpenSocket } from './socket';
import type { SystemCalls } from './systemCalls';
import type { CallAudio, WebRtc } from './webRtc';

export type Unsubscribe = () => void;

/** Holds the session's tokens. */
export interface SecretStorage {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  /** Returns every entry whose key starts with `prefix`. */
  readEntries(prefix: string): Promise<[key: string, value: string][]>;
  write(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` when the device loses, regains or changes its network. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Resolves false when the person cancels or is not recognised. */
  verifyUser(prompt: { message: string; cancelLabel: string }): Promise<boolean>;
}

/** Everything that the app needs from the device. An entry point builds it and hands it in. */
export interface Platform {
  serverUrl: string;
  device: DeviceDescription;
  /** The system language, as a BCP 47 tag. */
  locale: string;
  openSocket: OpenSocket;
  secretStorage: SecretStorage;
  storage: KeyValueStorage;
  network: NetworkMonitor;
  webRtc: WebRtc;
  callAudio: CallAudio;
  files: Files;
  photos: Photos;
  location: LocationSource;
  notifier: Notifier;
  permissions: RingPermissions;
  push?: PushGateway;
  /** Keeps the screen on until the returned function is called. */
  keepScreenOn(): Unsubscribe;
  /** Absent in a browser, which cannot open its own site settings. */
  openSystemSettings?(): void;
  /** Raises the brightness until the returned function is called. */
  maximizeBrightness?(): Unsubscribe;
  /** Absent where the app rings only while it is open: iOS and browsers. */
  systemCalls?: SystemCalls;
  /** Receives an error that the crash screen caught. */
  reportCrash?(error: unknown): void;
  biometrics?: Biometrics;
}
