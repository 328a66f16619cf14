import type { confirmCheckInEndpoint } from '@travel-safety/domain/api/check-ins';
import { isRunningState } from '@travel-safety/domain/check-in/state';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { CheckInRow } from '../../db/tables/check-ins';
import type { EndpointRequest, EndpointResult } from '../../http/register-endpoint';
import { ALERT_RETENTION_MS, ALL_CLEAR_RETENTION_MS } from '../../retention-periods';
import { changeCheckInWithPin } from './access-service';
import { updateCheckIn } from './check-in-queries';
import { cancelAlertRetries, lockAlertsAndListAttempted, queueDeliveries } from './delivery/queue-queries';
import { releaseQuotaEntries } from './quota/queries';
import { excludeDuressRecipients, removeOtherRecipients } from './recipient-queries';
import { ERASED_DETAILS } from './retention-queries';

function buildErasure(checkIn: CheckInRow, needsAllClear: boolean, now: Date): Partial<CheckInRow> {
  if (checkIn.duress_at) return { erase_at: new Date(checkIn.duress_at.getTime() + ALERT_RETENTION_MS) };
  // The all-clear and its page still need her name.
  if (needsAllClear) return { ...ERASED_DETAILS, erase_at: new Date(now.getTime() + ALL_CLEAR_RETENTION_MS) };
  return { ...ERASED_DETAILS, traveller_name: '' };
}

/** Ends the running `checkIn`, which `transaction` has locked. Under duress its alerts and pages continue. */
export async function endCheckIn(
  transaction: Database,
  checkIn: CheckInRow,
  state: 'confirmed' | 'cancelled',
  now: Date,
): Promise<void> {
  const isLateConfirmation = state === 'confirmed' && checkIn.state !== 'active';
  const attemptedIds = isLateConfirmation ? await lockAlertsAndListAttempted(transaction, checkIn.id) : [];
  const wasAlertAttempted = attemptedIds.length > 0;

  if (checkIn.state === 'active') await releaseQuotaEntries(transaction, checkIn.id);
  await removeOtherRecipients(transaction, checkIn.id, attemptedIds);
  if (wasAlertAttempted) {
    // A contact added after the duress PIN may be the coercer, who would notice a missing all-clear.
    const clearedIds = await excludeDuressRecipients(transaction, attemptedIds);
    await cancelAlertRetries(transaction, clearedIds);
    await queueDeliveries(transaction, 'all-clear', clearedIds, now);
  }
  await updateCheckIn(transaction, checkIn.id, {
    state,
    was_alert_attempted: wasAlertAttempted,
    // The same with either PIN, because the phone can observe when the row disappears.
    delete_at: new Date(now.getTime() + ALERT_RETENTION_MS),
    ...buildErasure(checkIn, wasAlertAttempted, now),
  });
}

export function confirmCheckIn(
  context: ServerContext,
  request: EndpointRequest<typeof confirmCheckInEndpoint>,
): Promise<EndpointResult<typeof confirmCheckInEndpoint>> {
  return changeCheckInWithPin(context, request, async (transaction, checkIn) => {
    if (isRunningState(checkIn.state))
      await endCheckIn(transaction, checkIn, 'confirmed', context.clock.now());
    return undefined;
  });
}
