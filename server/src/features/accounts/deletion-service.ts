import type { deleteAccountEndpoint } from '@travel-safety/domain/api/accounts';
import type { Database } from '../../db/database';
import { getInstallUserId } from '../../db/install-user';
import {
  createFailure,
  type EndpointRequest,
  type EndpointResult,
  type Failure,
} from '../../http/register-endpoint';
import type { AccountContext } from './account-context';
import { consumeIdentityChange } from './identity-change-limit';
import {
  deleteAccountRow,
  deleteUser,
  findAccountUserId,
  lockUserInstalls,
  revokeSession,
  runIdentityChange,
} from './queries';

type ErasureResult = { ok: true } | Failure<'check_in_running'>;

/** Only the check-in of `verifiedInstallId`, whose PIN has been checked, may be ended by the erasure. */
async function eraseUser(
  { clock, codes, hasRunningCheckIn, eraseUserData }: AccountContext,
  transaction: Database,
  userId: string,
  verifiedInstallId?: string,
): Promise<ErasureResult> {
  const installIds = await lockUserInstalls(transaction, userId);
  for (const installId of installIds) {
    if (installId !== verifiedInstallId && (await hasRunningCheckIn(transaction, { installId }))) {
      return createFailure('check_in_running', 'Another install of this account has a running check-in.');
    }
  }

  await eraseUserData(transaction, userId);
  const address = await deleteAccountRow(transaction, userId);
  if (address !== undefined) await codes.eraseCodes(transaction, address);
  for (const installId of installIds) await revokeSession(transaction, installId, clock.now());
  await deleteUser(transaction, userId);
  return { ok: true };
}

export async function deleteCallerAccount(
  context: AccountContext,
  { caller: { installId }, body }: EndpointRequest<typeof deleteAccountEndpoint>,
): Promise<EndpointResult<typeof deleteAccountEndpoint>> {
  // First, so that no other refusal can keep the duress PIN from alerting.
  const verification = await context.verifyPin(installId, body.pin);
  if (!verification.ok) return verification;
  const limit = await consumeIdentityChange(context, installId);
  if (!limit.ok) return limit;

  const erasure = await runIdentityChange(context.db, async (transaction) =>
    eraseUser(context, transaction, await getInstallUserId(transaction, installId), installId),
  );
  return erasure.ok ? { ok: true, value: { account: null } } : erasure;
}

/** The caller must have redeemed a deletion code for `address`. */
export function deleteAccountByAddress(
  context: AccountContext,
  address: string,
): Promise<ErasureResult | Failure<'not_found'>> {
  return runIdentityChange(context.db, async (transaction) => {
    const userId = await findAccountUserId(transaction, address);
    if (userId === undefined) return createFailure('not_found', 'No account has this address.');
    return eraseUser(context, transaction, userId);
  });
}
