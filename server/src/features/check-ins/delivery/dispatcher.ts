import type { DeliveryEvent } from '@travel-safety/domain/check-in/delivery';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ServerContext } from '../../../context';
import type { SmsSender } from '../../../ports';
import { coalesceRuns } from './coalesce-runs';
import { recordDeliveryEvents } from './event-queries';
import { claimDeliveries, type ClaimedDelivery, renewLeases } from './lease-queries';
import { SEND_TIMEOUT_MS, sendDelivery } from './send-delivery';

const DRAIN_TIMEOUT_MS = 2 * SEND_TIMEOUT_MS + 5000;
const DRAIN_POLL_INTERVAL_MS = 50;

interface Dispatcher {
  /** Starts sending due deliveries, up to SMS_CONCURRENCY at a time, until none is due. */
  dispatchDue(): void;
  /** Renews this node's leases, and retries saving the outcomes that a database failure left unsaved. */
  maintainLeases(): Promise<void>;
  /** Stops claiming and waits until the sends in progress are finished and saved. */
  drainDeliveries(): Promise<void>;
}

export function createDispatcher(context: ServerContext, smsSender: SmsSender): Dispatcher {
  const { db, clock, config, log } = context;
  /** Each delivery stays here from its claim until its outcome is saved. */
  const claimsById = new Map<string, ClaimedDelivery>();
  const unsavedEventsById = new Map<string, DeliveryEvent>();
  const queuedClaims: ClaimedDelivery[] = [];
  let sendingCount = 0;
  let hasAcceptedSinceClaim = false;
  let isDraining = false;

  const requestClaim = coalesceRuns(claimAndSend, (err) => log.error({ err }, 'cannot claim deliveries'));
  const requestSave = coalesceRuns(saveEvents, (err) => log.error({ err }, 'cannot save delivery outcomes'));

  async function claimAndSend(): Promise<void> {
    // Prefetching keeps the sender busy during the next claim. It stops when the provider does, because
    // "I'm safe" cannot cancel a claimed alert.
    const prefetchCount = hasAcceptedSinceClaim ? config.SMS_CONCURRENCY : 0;
    hasAcceptedSinceClaim = false;
    const maxCount = config.SMS_CONCURRENCY + prefetchCount - sendingCount - queuedClaims.length;
    if (isDraining || maxCount <= 0) return;
    const claims = await claimDeliveries(db, {
      maxCount,
      excludedIds: [...claimsById.keys()],
      now: clock.now(),
    });
    for (const claim of claims) claimsById.set(claim.id, claim);
    queuedClaims.push(...claims);
    startQueuedSends();
  }

  function startQueuedSends(): void {
    for (const claim of queuedClaims.splice(0, config.SMS_CONCURRENCY - sendingCount)) void sendClaim(claim);
  }

  async function sendClaim(claim: ClaimedDelivery): Promise<void> {
    sendingCount++;
    const event = await sendDelivery(context, smsSender, claim);
    sendingCount--;
    unsavedEventsById.set(claim.id, event);
    hasAcceptedSinceClaim ||= event.kind === 'accepted';
    startQueuedSends();
    void requestClaim();
    void requestSave();
  }

  async function saveEvents(): Promise<void> {
    const batch = new Map(unsavedEventsById);
    if (batch.size === 0) return;
    await recordDeliveryEvents(db, batch, clock.now());
    for (const id of batch.keys()) {
      unsavedEventsById.delete(id);
      claimsById.delete(id);
    }
  }

  async function maintainLeases(): Promise<void> {
    if (claimsById.size === 0) return;
    void requestSave();
    await renewLeases(db, [...claimsById.values()]).catch((err: unknown) =>
      log.error({ err }, 'cannot renew leases'),
    );
  }

  return {
    dispatchDue: () => void requestClaim(),
    maintainLeases,
    async drainDeliveries() {
      isDraining = true;
      // Waits for a claim that is already in progress.
      await requestClaim();
      const timeout = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
      while (claimsById.size > 0 && !timeout.aborted) {
        await maintainLeases();
        await sleep(DRAIN_POLL_INTERVAL_MS);
      }
    },
  };
}
