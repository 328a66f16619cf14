import { type CheckInContact, replaceCheckInContactsEndpoint } from '@travel-safety/domain/api/check-ins';
import { MAX_CHECK_IN_MINUTES, MIN_CHECK_IN_MINUTES } from '@travel-safety/domain/check-in/duration';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../app-context';
import { defineStoredKey } from '../device-store';
import { createNetworkStore } from '../network-store';
import { type ActionKind, actionKindSchema, type ActionResult, createActionQueue } from './action-queue';
import { type CheckInPlan, fetchCheckIn, sendAction, sendStart } from './requests';
import { createCheckInViewStore, getRunningCheckIn } from './view-store';

/** The failures of a start after which a check-in may be running. */
export const UNCONFIRMED_START_CODES = ['unreachable', 'internal_error', 'check_in_running'];

const DEFAULT_MINUTES = 60;
// A start that timed out on the phone can still reach the server afterwards.
const LATE_START_WINDOW_MS = 15_000;

const rejectionSchema = z.object({ kind: actionKindSchema, reason: z.enum(['pin', 'too-late']) });
export type Rejection = z.infer<typeof rejectionSchema>;

const REJECTION_KEY = defineStoredKey({
  name: 'check-in.rejection',
  version: 1,
  schema: rejectionSchema.nullable(),
});
const UNCONFIRMED_START_KEY = defineStoredKey({
  name: 'check-in.unconfirmedStartAtMs',
  version: 1,
  schema: z.number().nullable(),
});
const MINUTES_KEY = defineStoredKey({
  name: 'check-in.lastMinutes',
  version: 1,
  schema: z.int().min(MIN_CHECK_IN_MINUTES).max(MAX_CHECK_IN_MINUTES),
});

interface CheckInState {
  lastMinutes: number;
  /** When a start went unanswered, by the phone's clock. `null` once the server has said whether it runs. */
  unconfirmedStartAtMs: number | null;
  /** The action whose first attempt is in flight. */
  submittingKind: ActionKind | null;
  queuedKinds: ActionKind[];
  /** A queued action that the server refused later. It stays until she acts again. */
  rejection: Rejection | null;
  /** Fails with `offline`, or with an error code of the endpoint. */
  startCheckIn(plan: CheckInPlan): Promise<ActionResult>;
  /** Sends "I'm safe" or Extend. The failure `queued` means that `syncCheckIn` will retry it. */
  submitAction(kind: ActionKind, pin?: string): Promise<ActionResult>;
  /** Succeeds at once when no check-in is running. Never queued. */
  replaceContacts(contacts: CheckInContact[], pin?: string): Promise<ActionResult>;
  /** Sends the queued actions, then fetches the server's view. */
  syncCheckIn(): Promise<void>;
}

/** Returns the action that she must be told has not reached the server. "I'm safe" outranks Extend. */
export function selectUnsentKind({ queuedKinds, submittingKind }: CheckInState): ActionKind | undefined {
  return actionKindSchema.options.find((kind) => kind !== submittingKind && queuedKinds.includes(kind));
}

export function createCheckInStore(context: AppContext): StoreApi<CheckInState> {
  const { api, clock, deviceStore, secrets, getStore } = context;
  const viewStore = getStore(createCheckInViewStore);
  const { trackRead, trackWrite } = viewStore.getState();

  return createStore<CheckInState>()((set, get) => {
    function storeRejection(rejection: Rejection | null): void {
      deviceStore.write(REJECTION_KEY, rejection);
      set({ rejection });
    }

    function storeUnconfirmedStart(unconfirmedStartAtMs: number | null): void {
      deviceStore.write(UNCONFIRMED_START_KEY, unconfirmedStartAtMs);
      set({ unconfirmedStartAtMs });
    }

    viewStore.subscribe(() => {
      const isRunning = getRunningCheckIn(context) !== null;
      if (isRunning && get().unconfirmedStartAtMs !== null) storeUnconfirmedStart(null);
      if (!isRunning && get().rejection) storeRejection(null);
    });

    const queue = createActionQueue({
      secrets,
      async sendAction(action) {
        const result = await trackWrite(sendAction(context, action));
        if (result.ok && get().rejection?.kind === action.kind) storeRejection(null);
        return result;
      },
      onChange: (queuedKinds) => set({ queuedKinds }),
      onRejected({ kind }, code) {
        if (code === 'not_found' || !getRunningCheckIn(context)) return;
        storeRejection({ kind, reason: code.startsWith('pin_') ? 'pin' : 'too-late' });
      },
    });

    return {
      lastMinutes: deviceStore.read(MINUTES_KEY) ?? DEFAULT_MINUTES,
      unconfirmedStartAtMs: deviceStore.read(UNCONFIRMED_START_KEY) ?? null,
      submittingKind: null,
      queuedKinds: [],
      rejection: deviceStore.read(REJECTION_KEY) ?? null,

      async startCheckIn(plan) {
        if (!getStore(createNetworkStore).getState().isOnline) return { ok: false, code: 'offline' };
        deviceStore.write(MINUTES_KEY, plan.minutes);
        set({ lastMinutes: plan.minutes });
        const result = await trackWrite(sendStart(context, plan));
        if (!result.ok && UNCONFIRMED_START_CODES.includes(result.code)) {
          if (!getRunningCheckIn(context)) storeUnconfirmedStart(clock.now().getTime());
          void get().syncCheckIn();
        }
        return result;
      },

      async submitAction(kind, pin) {
        const checkIn = getRunningCheckIn(context);
        if (!checkIn) return { ok: false, code: 'not_found' };
        set({ submittingKind: kind });
        const idempotencyKey = context.random.createUuid();
        const result = await queue.submitAction({ kind, checkInId: checkIn.id, idempotencyKey, pin });
        set({ submittingKind: null });
        if (result.ok) return result;
        if (result.code !== 'queued') void get().syncCheckIn();
        else if (get().rejection?.kind === kind) storeRejection(null);
        return result;
      },

      async replaceContacts(contacts, pin) {
        const checkIn = getRunningCheckIn(context);
        if (!checkIn) return { ok: true };
        const input = { params: { id: checkIn.id }, body: { contacts, pin } };
        return trackWrite(api.request(replaceCheckInContactsEndpoint, input));
      },

      async syncCheckIn() {
        await queue.flushActions();
        const sentAtMs = clock.now().getTime();
        const result = await trackRead(fetchCheckIn(context, getRunningCheckIn(context)?.id));
        const { unconfirmedStartAtMs } = get();
        if (!result.ok || unconfirmedStartAtMs === null) return;
        if (Math.abs(sentAtMs - unconfirmedStartAtMs) >= LATE_START_WINDOW_MS) storeUnconfirmedStart(null);
      },
    };
  });
}
