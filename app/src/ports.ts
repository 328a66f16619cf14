import type { Fix } from '@travel-safety/domain/geo/coordinates';
import type { Clock } from '@travel-safety/domain/time/clock';
import type { ComponentType } from 'react';
import type { MapViewProps } from './map/map-view-props';
import type { PhotoLibrary } from './photo-library';
import type { PurchaseService } from './purchase-service';

export type Unsubscribe = () => void;

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface KeyValueStorage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  clear(): void;
}

export interface SecretStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface HttpTransport {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  fetch(url: string, init: RequestInit): Promise<Response>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and after each change. Online does not prove that a request will succeed. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** The two fix getters may reject or never settle. */
export interface LocationProvider {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  getCurrentFix(): Promise<Fix>;
  getLastKnownFix(): Promise<Fix | null>;
  watchFixes(listener: (fix: Fix) => void): Unsubscribe;
}

export interface Dialler {
  /** Opens the dialler with `number`. Rejects when the device has none. */
  dialNumber(number: string): Promise<void>;
}

/** Android always reports `unknown`. */
export type ComposerResult = 'sent' | 'cancelled' | 'unknown';

export interface SmsComposer {
  /** Rejects when the device cannot send SMS. */
  composeSms(recipients: string[], body: string): Promise<ComposerResult>;
}

export interface SystemActions {
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
}

export interface Haptics {
  playImpact(): void;
}

export interface RandomSource {
  createUuid(): string;
  /** Returns an unguessable token of 22 base64url characters. */
  createToken(): string;
}

export interface LocalNotification {
  /** Scheduling the same `id` again replaces the earlier notification. */
  id: string;
  /** By the phone's clock. A time in the past delivers at once. */
  at: Date;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  /** A `ringing` notification is not presented in the foreground, where the app uses `Ringer`. */
  sound: 'reminder' | 'ringing';
}

export interface Notifications {
  getPermission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** False when the system may deliver a notification late. */
  isTimingExact(): boolean;
  /** Opens the system setting that allows exact timing. Only for when `isTimingExact` is false. */
  openTimingSettings(): Promise<void>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  /** Removes the notification, whether it is pending or delivered. */
  cancelNotification(id: string): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  subscribeToTaps(listener: (route: string) => void): Unsubscribe;
}

export interface Battery {
  /** An integer from 0 to 100, or `null` when the level is unknown. */
  getPercent(): Promise<number | null>;
}

export interface KeepAwake {
  /** Keeps the display on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
}

export interface Ringer {
  /** Loops the ringtone and the vibration until the returned function is called. */
  startRinging(): Unsubscribe;
}

/** Unaffected by the phone's date. It may pause during sleep, and restarts with the phone or the app. */
export interface MonotonicClock {
  getElapsedMs(): number;
}

export interface MapViews {
  drawn: ComponentType<MapViewProps>;
  /** Absent when the build has no Google Maps key. */
  google?: ComponentType<MapViewProps>;
}

/** Everything outside the app's own code. An entry point passes these to `createApp`. */
export interface Services {
  clock: Clock;
  monotonicClock: MonotonicClock;
  storage: KeyValueStorage;
  secrets: SecretStorage;
  http: HttpTransport;
  network: NetworkMonitor;
  location: LocationProvider;
  dialler: Dialler;
  smsComposer: SmsComposer;
  system: SystemActions;
  haptics: Haptics;
  random: RandomSource;
  mapViews: MapViews;
  notifications: Notifications;
  battery: Battery;
  keepAwake: KeepAwake;
  ringer: Ringer;
  purchases: PurchaseService;
  photoLibrary: PhotoLibrary;
  /** BCP 47 tags in order of preference. */
  deviceLanguageTags: readonly string[];
}
