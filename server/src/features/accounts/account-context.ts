import type { PinErrorCode } from '@travel-safety/domain/api/check-in-pin';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/database';
import type { Failure } from '../../http/register-endpoint';
import type { CodeService } from './codes/service';

/** What accounts need of the other features. */
export interface AccountDeps {
  hasRunningCheckIn(db: Database, owner: { installId: string }): Promise<boolean>;
  /** Commits duress alerts, so it is called outside any transaction. */
  verifyPin(installId: string, pin: string | undefined): Promise<{ ok: true } | Failure<PinErrorCode>>;
  /** Moves what an anonymous user owns to the account that she signs in to. */
  transferUserData(transaction: Database, fromUserId: string, toUserId: string): Promise<void>;
  /** Erases or unlinks what deleting the user's row does not cascade to. Her installs are still hers. */
  eraseUserData(transaction: Database, userId: string): Promise<void>;
}

export interface AccountContext extends ServerContext, AccountDeps {
  codes: CodeService;
}
