import type { PinErrorCode, resetPinEndpoint, setPinEndpoint } from '@travel-safety/domain/api/check-in-pin';
import { MINUTE_MS, SECOND_MS } from '@travel-safety/domain/time/units';
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import type { ServerContext } from '../../../context';
import type { RateLimit } from '../../../db/rate-limiter';
import {
  createFailure,
  type EndpointRequest,
  type EndpointResult,
  type Failure,
} from '../../../http/register-endpoint';
import { hashWithKey } from '../../../secrets';
import { listRunningCheckIns } from '../check-in-queries';
import { queueDuressAlerts } from '../delivery/queue-queries';
import { retainQuotaEntries } from '../quota/queries';
import { unlinkAlertedCheckIns } from '../retention-queries';
import { consumePinAttempt, deletePin, findPin, resetPinAttempts, upsertPin } from './queries';

const HASH_BYTES = 32;
const SALT_BYTES = 16;
// Bounds the CPU time that one install can spend on scrypt. The cap on guesses is `consumePinAttempt`.
const PIN_HASHES_PER_INSTALL: RateLimit = { name: 'pin-hashes', maxCount: 60, windowMs: 5 * MINUTE_MS };

export type PinResult = { ok: true } | Failure<PinErrorCode>;

const deriveKey = promisify<Buffer, Buffer, number, Buffer>(scrypt);

/** Keyed as well as slow: a copy of the database alone is not enough to try all 10,000 short PINs. */
function hashPin(secretKey: string, pin: string, salt: Buffer): Promise<Buffer> {
  return deriveKey(hashWithKey(secretKey, 'check-in-pin', pin), salt, HASH_BYTES);
}

async function buildPinFailure({ db, clock }: ServerContext, installId: string): Promise<PinResult> {
  const lockedUntil = (await findPin(db, installId))?.locked_until;
  const lockoutMs = lockedUntil ? lockedUntil.getTime() - clock.now().getTime() : 0;
  if (lockoutMs <= 0) return createFailure('pin_incorrect', 'pin is incorrect.');
  return {
    ...createFailure('pin_locked', 'Too many incorrect values of pin. The deadline still applies.'),
    retryAfterSeconds: Math.ceil(lockoutMs / SECOND_MS),
  };
}

/**
 * Guards an action that could stop or weaken an alert. Passes when the install has no PIN or no running
 * check-in. The duress PIN gives the same result as the real one and commits its alerts before returning,
 * so call this outside the action's transaction.
 */
export async function verifyPin(
  context: ServerContext,
  installId: string,
  pin: string | undefined,
): Promise<PinResult> {
  const { db, clock, config, rateLimiter } = context;
  const stored = await findPin(db, installId);
  if (!stored) return { ok: true };
  const runningIds = (await listRunningCheckIns(db, { installId })).map((checkIn) => checkIn.id);
  if (runningIds.length === 0) return { ok: true };
  if (pin === undefined) return createFailure('pin_required', 'pin is required while a check-in is running.');

  const hashLimit = await rateLimiter.consumeQuota(db, PIN_HASHES_PER_INSTALL, installId);
  if (!hashLimit.ok) return { ...hashLimit, code: 'pin_locked' };
  const isAttemptAllowed = await consumePinAttempt(db, installId, clock.now());
  const hash = await hashPin(config.SECRET_KEY, pin, stored.salt);
  const isDuress = stored.duress_pin_hash !== null && timingSafeEqual(hash, stored.duress_pin_hash);
  const isAccepted = isAttemptAllowed && (isDuress || timingSafeEqual(hash, stored.pin_hash));

  await db.transaction().execute(async (transaction) => {
    // Also during a lockout: whoever forces her to enter a PIN may have used up the attempts first.
    if (isDuress) await queueDuressAlerts(transaction, runningIds, clock.now());
    // Duress alerts must count against the quotas. Every PIN counts, or the quotas would reveal a duress PIN.
    await retainQuotaEntries(transaction, runningIds);
    if (isAccepted) await resetPinAttempts(transaction, installId);
  });
  return isAccepted ? { ok: true } : buildPinFailure(context, installId);
}

export async function setPin(
  context: ServerContext,
  { caller: { installId }, body }: EndpointRequest<typeof setPinEndpoint>,
): Promise<EndpointResult<typeof setPinEndpoint>> {
  const { db, config, rateLimiter } = context;
  const verification = await verifyPin(context, installId, body.pin);
  if (!verification.ok) return verification;
  if (body.newPin === null) {
    await deletePin(db, installId);
    return { ok: true, value: { hasPin: false } };
  }

  const hashLimit = await rateLimiter.consumeQuota(db, PIN_HASHES_PER_INSTALL, installId);
  if (!hashLimit.ok) return hashLimit;
  // Both PINs share the salt, so that verifying either takes exactly one hash.
  const salt = randomBytes(SALT_BYTES);
  const [pinHash, duressPinHash] = await Promise.all([
    hashPin(config.SECRET_KEY, body.newPin, salt),
    body.newDuressPin ? hashPin(config.SECRET_KEY, body.newDuressPin, salt) : null,
  ]);
  await upsertPin(db, { install_id: installId, salt, pin_hash: pinHash, duress_pin_hash: duressPinHash });
  return { ok: true, value: { hasPin: true } };
}

/** Removes a forgotten PIN without weakening an alert: the install loses access to its alerted check-ins. */
export function resetPin(
  { db }: ServerContext,
  installId: string,
): Promise<EndpointResult<typeof resetPinEndpoint>> {
  return db.transaction().execute(async (transaction) => {
    if (!(await findPin(transaction, installId))) return { ok: true, value: { hasPin: false } };
    const running = await listRunningCheckIns(transaction, { installId });
    if (running.some((checkIn) => checkIn.state === 'active')) {
      return createFailure('check_in_active', 'The PIN cannot be reset before the deadline of a check-in.');
    }
    await unlinkAlertedCheckIns(transaction, installId);
    await deletePin(transaction, installId);
    return { ok: true, value: { hasPin: false } };
  });
}
