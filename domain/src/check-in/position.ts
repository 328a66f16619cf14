import type { DeviceReport } from '../api/device-report';
import type { Fix } from '../geo/coordinates';
import type { LocalizedText } from '../language';

/** A fix whose `timestampMs` is on the server's clock. */
export interface Position extends Fix {
  description?: LocalizedText;
}

export interface BatteryReading {
  percent: number;
  timestampMs: number;
}

export interface DeviceStatus {
  position: Position | null;
  battery: BatteryReading | null;
}

export const EMPTY_DEVICE_STATUS: DeviceStatus = { position: null, battery: null };

function selectPosition(stored: Position | null, report: DeviceReport, nowMs: number): Position | null {
  const { location, deviceNowMs = nowMs } = report;
  if (!location) return stored;
  const ageMs = Math.max(0, deviceNowMs - (location.timestampMs ?? deviceNowMs));
  const reported = { ...location, accuracyM: location.accuracyM ?? null, timestampMs: nowMs - ageMs };
  if (!stored) return reported;
  const newest = reported.timestampMs >= stored.timestampMs ? reported : stored;
  // The phone can send one fix twice, with and without its description.
  const isSamePoint = reported.lat === stored.lat && reported.lng === stored.lng;
  return isSamePoint ? { ...newest, description: reported.description ?? stored.description } : newest;
}

/** Merges `report` into `stored`. A report never erases a value, and an older fix never replaces a newer one. */
export function applyDeviceReport(stored: DeviceStatus, report: DeviceReport, now: Date): DeviceStatus {
  const percent = report.batteryPercent ?? null;
  return {
    position: selectPosition(stored.position, report, now.getTime()),
    battery: percent === null ? stored.battery : { percent: Math.round(percent), timestampMs: now.getTime() },
  };
}
