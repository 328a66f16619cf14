import type { DeviceReport } from '@travel-safety/domain/api/device-report';
import type { Position } from '@travel-safety/domain/check-in/position';
import type { AppContext } from './app-context';
import { createLocationStore } from './location-store';
import { describeFixIfLoaded } from './position-description';

/** Builds the position that contacts get: in the SOS text, a live link and a check-in. Never waits. */
export function buildReportedPosition(context: AppContext): Position | null {
  const { lastFix } = context.getStore(createLocationStore).getState();
  return lastFix && { ...lastFix, description: describeFixIfLoaded(context, lastFix) };
}

export async function buildDeviceReport(context: AppContext): Promise<DeviceReport> {
  return {
    batteryPercent: await context.battery.getPercent(),
    location: buildReportedPosition(context),
    deviceNowMs: context.clock.now().getTime(),
  };
}
