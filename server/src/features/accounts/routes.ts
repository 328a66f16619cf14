import {
  deleteAccountEndpoint,
  getAccountEndpoint,
  sendSignInCodeEndpoint,
  signInEndpoint,
  signOutEndpoint,
  signOutOthersEndpoint,
} from '@travel-safety/domain/api/accounts';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import { schedulePeriodicJob } from '../../periodic-job';
import type { AccountContext } from './account-context';
import { deleteExpiredCodes } from './codes/queries';
import { registerDeletionPage } from './deletion-page/routes';
import { deleteCallerAccount } from './deletion-service';
import { consumeIdentityChange } from './identity-change-limit';
import { getAccount, signIn, signOut, signOutOthers } from './session-service';

export function registerAccounts(app: FastifyInstance, context: AccountContext): void {
  const { db, clock, codes } = context;

  registerEndpoint(app, getAccountEndpoint, ({ caller }) => getAccount(db, caller.installId));

  registerEndpoint(app, sendSignInCodeEndpoint, async ({ caller, clientAddress, body }) => {
    const result = await codes.sendCode({
      ...body,
      purpose: 'sign-in',
      requesterId: caller.installId,
      clientAddress,
    });
    return result.ok ? { ok: true, value: {} } : result;
  });

  registerEndpoint(app, signInEndpoint, (request) => signIn(context, request));

  registerEndpoint(app, signOutEndpoint, async ({ caller: { installId } }) => {
    const limit = await consumeIdentityChange(context, installId);
    return limit.ok ? signOut(context, installId) : limit;
  });

  registerEndpoint(app, signOutOthersEndpoint, async ({ caller: { installId } }) => {
    const limit = await consumeIdentityChange(context, installId);
    return limit.ok ? signOutOthers(context, installId) : limit;
  });

  registerEndpoint(app, deleteAccountEndpoint, (request) => deleteCallerAccount(context, request));
  registerDeletionPage(app, context);

  schedulePeriodicJob(app, {
    name: 'code-cleanup',
    intervalMs: MINUTE_MS,
    run: () => deleteExpiredCodes(db, clock.now()),
  });
}
