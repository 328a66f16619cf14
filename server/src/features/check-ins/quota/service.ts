import { SECOND_MS } from '@travel-safety/domain/time/units';
import type { Config } from '../../../config';
import type { ServerContext } from '../../../context';
import type { RateLimitFailure } from '../../../db/rate-limiter';
import { getClientNetwork } from '../../../http/client-address';
import { LIMIT_RETENTION_MS } from '../../../retention-periods';
import { hashWithKey } from '../../../secrets';
import type { Recipient } from '../recipient-queries';
import { countDailySmsUsage, lockQuotaUsage, type QuotaEntry, upsertQuotaEntries } from './queries';

export interface Requester {
  installId: string;
  clientAddress: string;
}

/** A limit on the distinct items of one subject in 24 h. Unlike a rate limit's count, an item can be released. */
interface QuotaRequest {
  setting: keyof Config & `MAX_${string}_PER_DAY`;
  subject: string;
  items: string[];
  checkInId?: string;
  isOverflow?: boolean;
}

type QuotaResult = { ok: true } | (RateLimitFailure & Pick<QuotaRequest, 'isOverflow'>);

/** Reserves all of `requests` or none. `context.db` must be a transaction. */
async function reserveQuotas(
  { db, config, clock }: ServerContext,
  requests: QuotaRequest[],
): Promise<QuotaResult> {
  const now = clock.now();
  const hashSubject = ({ setting, subject }: QuotaRequest): Buffer =>
    hashWithKey(config.SECRET_KEY, setting, subject);
  const entries = requests.flatMap((request) =>
    request.items.map((item): QuotaEntry => ({
      subject_hash: hashSubject(request),
      item_hash: hashWithKey(config.SECRET_KEY, request.setting, `${request.subject} ${item}`),
      check_in_id: request.checkInId ?? null,
      expires_at: new Date(now.getTime() + LIMIT_RETENTION_MS),
    })),
  );
  if (entries.length === 0) return { ok: true };

  const usages = await lockQuotaUsage(db, entries, now);
  for (const request of requests) {
    const subjectHash = hashSubject(request);
    const usage = usages.find((candidate) => candidate.subject_hash.equals(subjectHash));
    if ((usage?.item_count ?? 0) + request.items.length <= config[request.setting]) continue;
    const waitMs = usage ? usage.first_expires_at.getTime() - now.getTime() : LIMIT_RETENTION_MS;
    return {
      ok: false,
      code: 'rate_limited',
      message: `Limit ${request.setting} exceeded: ${config[request.setting]}.`,
      retryAfterSeconds: Math.ceil(waitMs / SECOND_MS),
      isOverflow: request.isOverflow,
    };
  }
  await upsertQuotaEntries(db, entries);
  return { ok: true };
}

function buildNumberRequests({ installId, clientAddress }: Requester, phones: string[]): QuotaRequest[] {
  const items = [...new Set(phones)];
  return [
    { setting: 'MAX_NUMBERS_PER_INSTALL_PER_DAY', subject: installId, items },
    { setting: 'MAX_NUMBERS_PER_ADDRESS_PER_DAY', subject: clientAddress, items },
  ];
}

/** Required before any response that discloses whether `phones` have opted out. */
export function reserveNumbers(
  context: ServerContext,
  requester: Requester,
  phones: string[],
): Promise<QuotaResult> {
  return reserveQuotas(context, buildNumberRequests(requester, phones));
}

/**
 * A few addresses can reach the spending cap, so it must not stop everyone else. Past it, alerts also come out
 * of a second quota, of which one network gets only a small share.
 */
async function buildOverflowRequests(
  { db, config, clock }: ServerContext,
  { clientAddress }: Requester,
  alerts: Pick<QuotaRequest, 'items' | 'checkInId'>,
): Promise<QuotaRequest[]> {
  if ((await countDailySmsUsage(db, clock.now())) < config.MAX_ALERTS_PER_DAY) return [];
  const request = { ...alerts, isOverflow: true };
  return [
    {
      ...request,
      setting: 'MAX_OVERFLOW_ALERTS_PER_NETWORK_PER_DAY',
      subject: getClientNetwork(clientAddress),
    },
    { ...request, setting: 'MAX_OVERFLOW_ALERTS_PER_DAY', subject: 'all-networks' },
  ];
}

/** Counts one alert for each of `recipients` in advance, so that no limit has to be checked at the deadline. */
export async function reserveAlerts(
  context: ServerContext,
  requester: Requester,
  checkInId: string,
  recipients: Recipient[],
): Promise<QuotaResult> {
  const items = recipients.map((recipient) => recipient.id);
  const phones = recipients.map((recipient) => recipient.phoneE164);
  return reserveQuotas(context, [
    ...buildNumberRequests(requester, phones),
    { setting: 'MAX_ALERTS_PER_INSTALL_PER_DAY', subject: requester.installId, items, checkInId },
    { setting: 'MAX_ALERTS_PER_ADDRESS_PER_DAY', subject: requester.clientAddress, items, checkInId },
    ...recipients.flatMap(({ id, phoneE164 }): QuotaRequest[] => [
      { setting: 'MAX_ALERTS_PER_RECIPIENT_PER_DAY', subject: phoneE164, items: [id], checkInId },
      {
        setting: 'MAX_ALERTS_PER_ADDRESS_AND_RECIPIENT_PER_DAY',
        subject: `${requester.clientAddress} ${phoneE164}`,
        items: [id],
        checkInId,
      },
    ]),
    ...(await buildOverflowRequests(context, requester, { items, checkInId })),
  ]);
}
