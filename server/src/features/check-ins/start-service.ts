import type { findOptOutsEndpoint, startCheckInEndpoint } from '@travel-safety/domain/api/check-ins';
import type { ErrorCode } from '@travel-safety/domain/api/endpoint';
import { applyDeviceReport, EMPTY_DEVICE_STATUS } from '@travel-safety/domain/check-in/position';
import { DAY_MS, MINUTE_MS } from '@travel-safety/domain/time/units';
import type { ServerContext } from '../../context';
import {
  createFailure,
  type EndpointRequest,
  type EndpointResult,
  type Failure,
} from '../../http/register-endpoint';
import { CHECK_IN_NOT_FOUND, getCheckIn } from './access-service';
import { findCheckIn, hasRunningCheckIn, insertCheckIn, lockInstall } from './check-in-queries';
import { reserveAlerts, reserveNumbers } from './quota/service';
import { buildRecipients, listOptedOutPhones, type Recipient, upsertRecipients } from './recipient-queries';

type StartEndpoint = typeof startCheckInEndpoint;

/** Applies every limit. None is checked again at the deadline, so an admitted check-in always alerts. */
async function admitCheckIn(
  context: ServerContext,
  { caller: { installId }, clientAddress, params, body }: EndpointRequest<StartEndpoint>,
  recipients: Recipient[],
): Promise<{ ok: true } | Failure<ErrorCode<StartEndpoint>>> {
  const { db, config, log, rateLimiter } = context;
  if (body.isExclusive && (await hasRunningCheckIn(db, { installId }))) {
    return createFailure('check_in_running', 'This install already has a running check-in.');
  }
  const startLimit = {
    name: 'check-ins-per-install',
    maxCount: config.MAX_CHECK_INS_PER_INSTALL_PER_DAY,
    windowMs: DAY_MS,
  };
  const startCount = await rateLimiter.consumeQuota(db, startLimit, installId);
  if (!startCount.ok) return startCount;

  const requester = { installId, clientAddress };
  const phones = recipients.map((recipient) => recipient.phoneE164);
  const optedOutPhones = await listOptedOutPhones(db, config.SECRET_KEY, phones);
  if (optedOutPhones.length >= phones.length) {
    const numberReservation = await reserveNumbers(context, requester, phones);
    if (!numberReservation.ok) return numberReservation;
    return createFailure('contacts_opted_out', 'Every number in contacts has opted out of messages.');
  }

  const reservation = await reserveAlerts(context, requester, params.id, recipients);
  if (reservation.ok || !reservation.isOverflow) return reservation;
  log.error({ cause: reservation.message }, 'check-in refused: MAX_ALERTS_PER_DAY reached');
  return createFailure('spending_cap_reached', reservation.message);
}

export async function startCheckIn(
  context: ServerContext,
  request: EndpointRequest<StartEndpoint>,
): Promise<EndpointResult<StartEndpoint>> {
  const { caller, params, body } = request;
  const failure = await context.db.transaction().execute(async (transaction) => {
    // A retry that overlaps the first request waits here, and then finds its row.
    await lockInstall(transaction, caller.installId);
    const existing = await findCheckIn(transaction, params.id);
    if (existing) return existing.install_id === caller.installId ? undefined : CHECK_IN_NOT_FOUND;

    const recipients = buildRecipients(body.contacts);
    const admission = await admitCheckIn({ ...context, db: transaction }, request, recipients);
    if (!admission.ok) return admission;

    const now = context.clock.now();
    await insertCheckIn(transaction, {
      id: params.id,
      install_id: caller.installId,
      state: 'active',
      traveller_name: body.travellerName,
      nationality: body.nationality,
      note: body.note || null,
      started_at: now,
      deadline: new Date(now.getTime() + body.minutes * MINUTE_MS),
      ...applyDeviceReport(EMPTY_DEVICE_STATUS, body, now),
    });
    await upsertRecipients(transaction, context.config.SECRET_KEY, params.id, recipients);
    return undefined;
  });
  return failure ?? getCheckIn(context, request);
}

export async function findOptOuts(
  context: ServerContext,
  { caller: { installId }, clientAddress, body }: EndpointRequest<typeof findOptOutsEndpoint>,
): Promise<EndpointResult<typeof findOptOutsEndpoint>> {
  const { db, config } = context;
  const reservation = await db
    .transaction()
    .execute((transaction) =>
      reserveNumbers({ ...context, db: transaction }, { installId, clientAddress }, body.phones),
    );
  if (!reservation.ok) return reservation;
  return {
    ok: true,
    value: { optedOutPhones: await listOptedOutPhones(db, config.SECRET_KEY, body.phones) },
  };
}
