import { CODE_LENGTH, CODE_LIFETIME_MINUTES, getCodeChannel } from '@travel-safety/domain/input/sign-in';
import type { Lang } from '@travel-safety/domain/language';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../../../context';
import type { Database } from '../../../db/database';
import { createFailure, type Failure } from '../../../http/register-endpoint';
import type { ServerDeps } from '../../../ports';
import { hashWithKey } from '../../../secrets';
import { codeMessages } from './messages';
import {
  type CodeHashes,
  consumeCodeAttempt,
  deleteAddressCodes,
  deleteMatchingCode,
  MAX_ATTEMPT_COUNT,
  upsertCode,
} from './queries';
import { consumeChannelBudget, consumeRequestLimits, consumeRetryableCode } from './send-limits';

const SMS_TIMEOUT_MS = 8000;

/** A code is valid only within its scope, so a stranger can neither replace it nor use up its attempts. */
interface CodeScope {
  purpose: 'sign-in' | 'deletion';
  address: string;
  /** An install id, or the token of one deletion form. */
  requesterId: string;
}

interface CodeRequest extends CodeScope {
  lang: Lang;
  clientAddress: string;
}

type SendResult = { ok: true } | Failure<'rate_limited' | 'address_unreachable' | 'unavailable'>;

export interface CodeService {
  /** Never reads the accounts table, so the result cannot disclose whether an account exists. */
  sendCode(request: CodeRequest): Promise<SendResult>;
  redeemCode(
    scope: CodeScope,
    code: string,
  ): Promise<{ ok: true } | Failure<'code_incorrect' | 'code_expired'>>;
  eraseCodes(transaction: Database, address: string): Promise<void>;
}

export function createCodeService(
  context: ServerContext,
  { smsSender, mailSender }: Pick<ServerDeps, 'smsSender' | 'mailSender'>,
): CodeService {
  const { db, clock, config, log } = context;

  function hashAddress(address: string): Buffer {
    return hashWithKey(config.SECRET_KEY, 'code-address', address);
  }

  function hashCode({ purpose, address, requesterId }: CodeScope, code: string): CodeHashes {
    return {
      address_hash: hashAddress(address),
      requester_hash: hashWithKey(config.SECRET_KEY, 'code-requester', `${purpose} ${requesterId}`),
      code_hash: hashWithKey(config.SECRET_KEY, 'code', `${address} ${requesterId} ${code}`),
    };
  }

  function reportUnavailable(address: string, cause: string): Failure<'unavailable'> {
    const channel = getCodeChannel(address);
    log.warn({ channel, cause }, 'code not sent');
    return createFailure('unavailable', `Sending a code by ${channel} is unavailable.`);
  }

  async function deliverCode({ purpose, address, lang }: CodeRequest, code: string): Promise<SendResult> {
    const messages = codeMessages[lang];
    const headline = messages.headlines[purpose](code);
    if (getCodeChannel(address) === 'email') {
      if (!mailSender) return reportUnavailable(address, 'not_configured');
      const text = `${headline}\n\n${messages.emailNote}`;
      const result = await mailSender.sendMail({ to: address, subject: headline, text });
      return result.ok ? result : reportUnavailable(address, result.errorCode);
    }

    const result = await smsSender.sendSms(
      { to: address, body: headline, purpose: 'sign-in' },
      AbortSignal.timeout(SMS_TIMEOUT_MS),
    );
    if (result.ok) return result;
    if (result.fault !== 'recipient') return reportUnavailable(address, result.errorCode);
    return createFailure('address_unreachable', 'body/address cannot receive SMS.');
  }

  return {
    async sendCode(request) {
      const limit = await consumeRequestLimits(context, request);
      if (!limit.ok) return limit;
      const budget = await consumeChannelBudget(context, request.address);
      if (!budget.ok) return reportUnavailable(request.address, budget.message);

      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
      const expiresAt = new Date(clock.now().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
      const usedAttemptCount = (await consumeRetryableCode(context, request.address))
        ? 0
        : MAX_ATTEMPT_COUNT - 1;
      await upsertCode(db, {
        ...hashCode(request, code),
        attempt_count: usedAttemptCount,
        expires_at: expiresAt,
      });
      return deliverCode(request, code);
    },

    async redeemCode(scope, code) {
      const hashes = hashCode(scope, code);
      const attemptCount = await consumeCodeAttempt(db, hashes, clock.now());
      if (attemptCount !== undefined && (await deleteMatchingCode(db, hashes))) return { ok: true };
      if (attemptCount === undefined || attemptCount === MAX_ATTEMPT_COUNT) {
        return createFailure('code_expired', 'The code has expired, was used, or has no attempts left.');
      }
      return createFailure('code_incorrect', 'body/code is incorrect.');
    },

    eraseCodes: (transaction, address) => deleteAddressCodes(transaction, hashAddress(address)),
  };
}
