import type { ComposerResult, LocalNotification, Permission } from '@travel-safety/app/src/ports';
import {
  DEFAULT_SANDBOX_SETTINGS,
  type SandboxSettings,
} from '@travel-safety/dev-sandbox-store/purchase-service';
import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { createStore } from 'zustand';

const STORAGE_KEY = 'dev.device';
const MAX_EVENT_COUNT = 100;

/** Something that the app passed to the operating system. */
export interface DeviceEvent {
  kind: string;
  target?: string;
  text?: string;
  /** The route that a tap on a notification opens. */
  route?: string;
}

export type PendingNotification = Omit<LocalNotification, 'at'> & { atMs: number };

export interface SimulatedDevice extends SandboxSettings {
  apiUrl?: string;
  isOnline: boolean;
  position: LatLng;
  accuracyM: number;
  fixAgeMinutes: number;
  /** When false, no location call ever settles. */
  isGpsResponsive: boolean;
  locationPermission: Permission;
  notificationPermission: Permission;
  isNotificationTimingExact: boolean;
  pendingNotifications: PendingNotification[];
  batteryPercent: number | null;
  /** The system's text size; 2 is 200%. */
  fontScale: number;
  /** `error` makes the composer reject. */
  composerResult: ComposerResult | 'error';
  serverClockOffsetMs: number;
  /** How far the phone's clock is ahead of the server's. */
  clockSkewMinutes: number;
  events: DeviceEvent[];
}

const DEFAULT_DEVICE: SimulatedDevice = {
  ...DEFAULT_SANDBOX_SETTINGS,
  isOnline: true,
  position: { lat: 41.6934, lng: 44.8015 },
  accuracyM: 12,
  fixAgeMinutes: 0,
  isGpsResponsive: true,
  locationPermission: 'undetermined',
  notificationPermission: 'undetermined',
  isNotificationTimingExact: true,
  pendingNotifications: [],
  batteryPercent: 80,
  fontScale: 1,
  composerResult: 'unknown',
  serverClockOffsetMs: 0,
  clockSkewMinutes: 0,
  events: [],
};

/** The state behind every stand-in. The panel and the acceptance tests control it; it survives a reload. */
export const simulatedDevice = createStore<SimulatedDevice>()(() => ({
  ...DEFAULT_DEVICE,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<SimulatedDevice>),
}));

simulatedDevice.subscribe((state) => localStorage.setItem(STORAGE_KEY, JSON.stringify(state)));
Object.assign(window, { simulatedDevice });

export function recordEvent(event: DeviceEvent): void {
  simulatedDevice.setState(({ events }) => ({ events: [...events, event].slice(-MAX_EVENT_COUNT) }));
}

/** Grants an undetermined permission. As on a phone, a denied permission stays denied. */
export function requestPermission(name: 'locationPermission' | 'notificationPermission'): Permission {
  if (simulatedDevice.getState()[name] === 'undetermined') simulatedDevice.setState({ [name]: 'granted' });
  return simulatedDevice.getState()[name];
}

export function getApiUrl(): string {
  return simulatedDevice.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
}
