import type {
  extendCheckInEndpoint,
  refreshCheckInEndpoint,
  replaceCheckInContactsEndpoint,
} from '@travel-safety/domain/api/check-ins';
import { getExtensionMs } from '@travel-safety/domain/check-in/duration';
import { applyDeviceReport } from '@travel-safety/domain/check-in/position';
import { isRunningState } from '@travel-safety/domain/check-in/state';
import type { ServerContext } from '../../context';
import { CONFLICT, retryOnConflict } from '../../db/optimistic-lock';
import { createFailure, type EndpointRequest, type EndpointResult } from '../../http/register-endpoint';
import { changeCheckInWithPin, getCheckIn } from './access-service';
import { updateCheckIn } from './check-in-queries';
import { queueDeliveries } from './delivery/queue-queries';
import { endCheckIn } from './end-service';
import { findPin } from './pin/queries';
import { reserveAlerts } from './quota/service';
import {
  buildRecipients,
  listRecipients,
  removeOtherRecipients,
  upsertRecipients,
} from './recipient-queries';
import { findRunningDetails, updateDetailsIfUnchanged } from './refresh-queries';

export function extendCheckIn(
  context: ServerContext,
  request: EndpointRequest<typeof extendCheckInEndpoint>,
): Promise<EndpointResult<typeof extendCheckInEndpoint>> {
  const { extensionId } = request.body;
  return changeCheckInWithPin(context, request, async (transaction, checkIn) => {
    if (checkIn.extension_ids.includes(extensionId)) return undefined;
    if (checkIn.state !== 'active') {
      return createFailure('check_in_not_active', `A check-in in state ${checkIn.state} cannot be extended.`);
    }
    const extensionMs = getExtensionMs(checkIn.started_at, checkIn.deadline);
    if (extensionMs <= 0) return createFailure('max_duration_reached', 'A check-in lasts at most 12 h.');
    await updateCheckIn(transaction, checkIn.id, {
      deadline: new Date(checkIn.deadline.getTime() + extensionMs),
      extension_ids: [...checkIn.extension_ids, extensionId],
    });
    return undefined;
  });
}

export async function refreshCheckIn(
  context: ServerContext,
  request: EndpointRequest<typeof refreshCheckInEndpoint>,
): Promise<EndpointResult<typeof refreshCheckInEndpoint>> {
  const { db, clock } = context;
  const {
    caller: { installId },
    params,
    body,
  } = request;
  // Read once, so that a retry cannot make the fix look newer than it is.
  const receivedAt = clock.now();
  const failure = await retryOnConflict(async () => {
    const details = await findRunningDetails(db, { id: params.id, installId });
    if (!details) return undefined;
    // This request has no PIN, so it must not redirect the contacts of a guarded check-in to another embassy.
    const isNationalityFixed = body.nationality && details.nationality && (await findPin(db, installId));
    const isUpdated = await updateDetailsIfUnchanged(db, {
      ...details,
      ...applyDeviceReport(details, body, receivedAt),
      nationality: isNationalityFixed ? details.nationality : (body.nationality ?? details.nationality),
    });
    return isUpdated ? undefined : CONFLICT;
  });
  return failure ?? getCheckIn(context, request);
}

export function replaceContacts(
  context: ServerContext,
  request: EndpointRequest<typeof replaceCheckInContactsEndpoint>,
): Promise<EndpointResult<typeof replaceCheckInContactsEndpoint>> {
  const { caller, clientAddress, body } = request;
  return changeCheckInWithPin(context, request, async (transaction, checkIn) => {
    if (!isRunningState(checkIn.state)) return undefined;
    const now = context.clock.now();
    if (body.contacts.length === 0) {
      await endCheckIn(transaction, checkIn, 'cancelled', now);
      return undefined;
    }

    const existing = await listRecipients(transaction, checkIn.id);
    const recipients = buildRecipients(body.contacts, existing);
    const added = recipients.filter((recipient) => !existing.some(({ id }) => id === recipient.id));
    const requester = { installId: caller.installId, clientAddress };
    const reservation = await reserveAlerts({ ...context, db: transaction }, requester, checkIn.id, added);
    if (!reservation.ok) return reservation;

    const recipientIds = recipients.map((recipient) => recipient.id);
    const addedIds = added.map((recipient) => recipient.id);
    await removeOtherRecipients(transaction, checkIn.id, recipientIds);
    await upsertRecipients(transaction, context.config.SECRET_KEY, checkIn.id, recipients);
    if (checkIn.state !== 'active') await queueDeliveries(transaction, 'alert', addedIds, now);
    return undefined;
  });
}
