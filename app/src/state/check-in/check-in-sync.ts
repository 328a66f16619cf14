import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { type CheckInPhase, getCheckInPhase } from '@travel-safety/domain/check-in/countdown';
import { isFreshFix } from '@travel-safety/domain/geo/fix-quality';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import type { Unsubscribe } from '../../ports';
import type { AppContext } from '../app-context';
import { createLocationStore } from '../location-store';
import { createNetworkStore } from '../network-store';
import { createServerClockStore } from '../server-clock-store';
import { createCheckInStore } from './check-in-store';
import { sendDeviceReport } from './requests';
import { createCheckInViewStore, getRunningCheckIn } from './view-store';

const TICK_INTERVAL_MS = 500;
const RETRY_INTERVAL_MS = 5000;
const POLL_INTERVALS_MS: Record<CheckInPhase, number> = {
  counting: 30_000,
  overdue: 1000,
  alerting: 1000,
  alerted: 5000,
  undelivered: 5000,
};

/** Keeps the phone and the server in step while the app is in the foreground. */
export function startCheckInSync(context: AppContext): Unsubscribe {
  const { clock, getStore } = context;
  const checkInStore = getStore(createCheckInStore);
  const viewStore = getStore(createCheckInViewStore);
  const { getServerNowMs, compensateBackwardStep } = getStore(createServerClockStore).getState();
  let lastSyncAtMs = 0;
  let pendingSyncCount = 0;
  let reportedKey: string | undefined;
  let needsReportRetry = false;

  function getSyncIntervalMs(checkIn: CheckIn | null): number {
    const { queuedKinds, unconfirmedStartAtMs } = checkInStore.getState();
    const { isStale } = viewStore.getState();
    if (queuedKinds.length > 0 || unconfirmedStartAtMs !== null) return RETRY_INTERVAL_MS;
    if (!checkIn) return isStale ? MINUTE_MS : Infinity;
    return isStale ? RETRY_INTERVAL_MS : POLL_INTERVALS_MS[getCheckInPhase(checkIn, getServerNowMs())];
  }

  async function syncNow(): Promise<void> {
    lastSyncAtMs = clock.now().getTime();
    pendingSyncCount++;
    await checkInStore.getState().syncCheckIn();
    pendingSyncCount--;
    if (needsReportRetry && !viewStore.getState().isStale) reportedKey = undefined;
  }

  /** Returns a value that changes at each whole minute before and after the deadline. */
  function getReportKey({ id, deadline }: CheckIn): string {
    return `${id}:${Math.ceil((Date.parse(deadline) - getServerNowMs()) / MINUTE_MS)}`;
  }

  async function reportDevice(checkIn: CheckIn): Promise<void> {
    reportedKey = getReportKey(checkIn);
    needsReportRetry = false;
    const fix = await getStore(createLocationStore).getState().acquireFix();
    if (getRunningCheckIn(context)?.id !== checkIn.id) return;
    const result = await viewStore.getState().trackRead(sendDeviceReport(context, checkIn.id));
    // A GPS that is slow to start can deliver its first fix after `acquireFix` has timed out.
    needsReportRetry = !result.ok || !fix || !isFreshFix(fix, clock.now());
  }

  function runTick(): void {
    compensateBackwardStep();
    const checkIn = getRunningCheckIn(context);
    // The absolute value makes a change of the phone's clock trigger a sync, which measures the new offset.
    const elapsedMs = Math.abs(clock.now().getTime() - lastSyncAtMs);
    if (pendingSyncCount === 0 && elapsedMs >= getSyncIntervalMs(checkIn)) void syncNow();
    if (checkIn && getReportKey(checkIn) !== reportedKey) void reportDevice(checkIn);
  }

  void syncNow();
  runTick();
  const timer = setInterval(runTick, TICK_INTERVAL_MS);
  const unsubscribe = getStore(createNetworkStore).subscribe(({ isOnline }, previous) => {
    if (isOnline && !previous.isOnline) void syncNow();
  });
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}
