import type { PinErrorCode } from '@travel-safety/domain/api/check-in-pin';
import type { CheckIn } from '@travel-safety/domain/api/check-ins';
import { isRunningState } from '@travel-safety/domain/check-in/state';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { CheckInRow } from '../../db/tables/check-ins';
import type { Caller } from '../../http/caller';
import { createFailure, type Failure } from '../../http/register-endpoint';
import { findCheckIn, lockCheckIn } from './check-in-queries';
import { verifyPin } from './pin/service';
import { findCheckInView } from './view-queries';

export const CHECK_IN_NOT_FOUND = createFailure('not_found', 'This install has no check-in with this id.');

interface CheckInRequest {
  caller: Caller;
  params: { id: string };
}

type CheckInResult<Code extends string = never> = { ok: true; value: CheckIn } | Failure<Code | 'not_found'>;

/** Resolves to a failure to refuse the change. It must do so before its first write, which is not rolled back. */
type Change<Code extends string> = (
  transaction: Database,
  checkIn: CheckInRow,
) => Promise<Failure<Code> | undefined>;

export async function getCheckIn(
  { db, clock }: ServerContext,
  { caller, params }: CheckInRequest,
): Promise<CheckInResult> {
  const view = await findCheckInView(db, { id: params.id, installId: caller.installId }, clock);
  return view ? { ok: true, value: view } : CHECK_IN_NOT_FOUND;
}

/** Runs `change` with the caller's check-in locked, which settles every race with the deadline. */
async function changeCheckIn<Code extends string = never>(
  context: ServerContext,
  request: CheckInRequest,
  change: Change<Code>,
): Promise<CheckInResult<Code>> {
  const failure = await context.db.transaction().execute(async (transaction) => {
    const checkIn = await lockCheckIn(transaction, {
      id: request.params.id,
      installId: request.caller.installId,
    });
    return checkIn ? change(transaction, checkIn) : CHECK_IN_NOT_FOUND;
  });
  return failure ?? getCheckIn(context, request);
}

/** `changeCheckIn` for a change that could stop or weaken the alert. */
export async function changeCheckInWithPin<Code extends string = never>(
  context: ServerContext,
  request: CheckInRequest & { body: { pin?: string } },
  change: Change<Code>,
): Promise<CheckInResult<Code | PinErrorCode>> {
  const { installId } = request.caller;
  const checkIn = await findCheckIn(context.db, request.params.id);
  if (checkIn?.install_id !== installId) return CHECK_IN_NOT_FOUND;
  if (isRunningState(checkIn.state)) {
    const verification = await verifyPin(context, installId, request.body.pin);
    if (!verification.ok) return verification;
  }
  return changeCheckIn(context, request, change);
}
