import type { DeviceReport } from '@travel-safety/domain/api/device-report';
import type { Fix } from '@travel-safety/domain/geo/coordinates';
import type { AppContext } from './app-context';
import { createLocationStore } from './location-store';

/** Builds the position that contacts get: in the SOS text, a live link and a check-in. Never waits for the GPS. */
export function buildReportedPosition({ getStore }: AppContext): Fix | null {
  return getStore(createLocationStore).getState().lastFix;
}

export async function buildDeviceReport(context: AppContext): Promise<DeviceReport> {
  return {
    batteryPercent: await context.battery.getPercent(),
    location: buildReportedPosition(context),
    deviceNowMs: context.clock.now().getTime(),
  };
}
