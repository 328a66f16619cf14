import {
  confirmCheckInEndpoint,
  extendCheckInEndpoint,
  getCheckInEndpoint,
  getCurrentCheckInEndpoint,
  refreshCheckInEndpoint,
  startCheckInEndpoint,
} from '@travel-safety/domain/api/check-ins';
import type { ApiResult } from '../../api/send-request';
import type { AppContext } from '../app-context';
import { createContactsStore } from '../contacts-store';
import { buildDeviceReport } from '../device-report';
import { createServerClockStore } from '../server-clock-store';
import { createSettingsStore } from '../settings-store';
import type { QueuedAction } from './action-queue';
import type { ViewResult } from './view-store';

export interface CheckInPlan {
  travellerName: string;
  minutes: number;
  note: string;
}

export async function sendStart(
  context: AppContext,
  plan: CheckInPlan,
): Promise<ApiResult<typeof startCheckInEndpoint>> {
  const { api, random, getStore } = context;
  const { contacts } = getStore(createContactsStore).getState();
  const { nationality } = getStore(createSettingsStore).getState();
  return api.request(startCheckInEndpoint, {
    params: { id: random.createUuid() },
    // With `isExclusive`, a retry after a lost response cannot start a second check-in.
    body: { ...plan, ...(await buildDeviceReport(context)), contacts, nationality, isExclusive: true },
  });
}

export function sendAction(
  { api }: AppContext,
  { kind, checkInId, idempotencyKey, pin }: QueuedAction,
): Promise<ViewResult> {
  const params = { id: checkInId };
  return kind === 'confirm'
    ? api.request(confirmCheckInEndpoint, { params, body: { pin } })
    : api.request(extendCheckInEndpoint, { params, body: { extensionId: idempotencyKey, pin } });
}

export async function sendDeviceReport(context: AppContext, id: string): Promise<ViewResult> {
  const { nationality } = context.getStore(createSettingsStore).getState();
  const body = { ...(await buildDeviceReport(context)), nationality };
  return context.api.request(refreshCheckInEndpoint, { params: { id }, body });
}

/** Fetches the check-in with `id`. Without one, or when the server no longer has it, fetches any running one. */
export async function fetchCheckIn(
  { api, clock, getStore }: AppContext,
  id: string | undefined,
): Promise<ViewResult> {
  if (id !== undefined) {
    const known = await api.request(getCheckInEndpoint, { params: { id } });
    if (known.ok || known.code !== 'not_found') return known;
  }
  const sentAtMs = clock.now().getTime();
  const current = await api.request(getCurrentCheckInEndpoint, {});
  if (!current.ok) return current;
  // The SOS text needs the clock offset even when no check-in is running.
  getStore(createServerClockStore).getState().recordServerTime(current.value.serverNow, sentAtMs);
  return { ok: true, value: current.value.checkIn };
}
