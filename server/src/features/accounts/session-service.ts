import type { Account, signInEndpoint, signOutEndpoint } from '@travel-safety/domain/api/accounts';
import type { Database } from '../../db/database';
import { getInstallUserId } from '../../db/install-user';
import { createFailure, type EndpointRequest, type EndpointResult } from '../../http/register-endpoint';
import type { AccountContext } from './account-context';
import {
  deleteUser,
  findAccountUserId,
  findInstallAccount,
  insertAccount,
  lockUserInstalls,
  revokeSession,
  runIdentityChange,
  setInstallUser,
} from './queries';

type AccountResult = { ok: true; value: { account: Account | null } };
type SignInResult = EndpointResult<typeof signInEndpoint>;

export async function getAccount(db: Database, installId: string): Promise<AccountResult> {
  return { ok: true, value: { account: await findInstallAccount(db, installId) } };
}

/** Answers a sign-in from an install that has a session, such as a retry after a lost response. */
async function getExistingSignInResult(
  db: Database,
  installId: string,
  address: string,
): Promise<SignInResult | undefined> {
  const account = await findInstallAccount(db, installId);
  if (!account) return undefined;
  if (account.address === address) return { ok: true, value: { account } };
  return createFailure('already_signed_in', 'This install is signed in to another account.');
}

export async function signIn(
  { db, codes, transferUserData }: AccountContext,
  { caller: { installId }, body: { address, code } }: EndpointRequest<typeof signInEndpoint>,
): Promise<SignInResult> {
  const earlierResult = await getExistingSignInResult(db, installId, address);
  if (earlierResult) return earlierResult;
  const redemption = await codes.redeemCode({ purpose: 'sign-in', address, requesterId: installId }, code);
  if (!redemption.ok) return redemption;

  return runIdentityChange(db, async (transaction) => {
    // Without this second check, two concurrent sign-ins could merge one account into another.
    const concurrentResult = await getExistingSignInResult(transaction, installId, address);
    if (concurrentResult) return concurrentResult;

    const anonymousUserId = await getInstallUserId(transaction, installId);
    const accountUserId = await findAccountUserId(transaction, address);
    if (accountUserId === undefined) {
      await insertAccount(transaction, anonymousUserId, address);
    } else {
      await transferUserData(transaction, anonymousUserId, accountUserId);
      await setInstallUser(transaction, installId, accountUserId);
      await deleteUser(transaction, anonymousUserId);
    }
    return getAccount(transaction, installId);
  });
}

export function signOut(
  { db, clock, hasRunningCheckIn }: AccountContext,
  installId: string,
): Promise<EndpointResult<typeof signOutEndpoint>> {
  return runIdentityChange(db, async (transaction) => {
    if (await hasRunningCheckIn(transaction, { installId })) {
      return createFailure('check_in_running', 'This install cannot sign out while its check-in is running.');
    }
    // An anonymous user is kept, because nothing could bring her back to her purchases and blocks.
    if (await findInstallAccount(transaction, installId)) {
      await revokeSession(transaction, installId, clock.now());
    }
    return getAccount(transaction, installId);
  });
}

export function signOutOthers({ db, clock }: AccountContext, installId: string): Promise<AccountResult> {
  return runIdentityChange(db, async (transaction) => {
    const userId = await getInstallUserId(transaction, installId);
    for (const id of await lockUserInstalls(transaction, userId)) {
      if (id !== installId) await revokeSession(transaction, id, clock.now());
    }
    return getAccount(transaction, installId);
  });
}
