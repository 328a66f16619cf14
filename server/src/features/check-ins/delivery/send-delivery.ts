import {
  buildAlertMessage,
  buildAllClearMessage,
  buildUnresolvedAlertMessage,
} from '@travel-safety/domain/check-in/alert-message';
import type { DeliveryEvent } from '@travel-safety/domain/check-in/delivery';
import type { ServerContext } from '../../../context';
import type { SmsFailure, SmsMessage, SmsSender } from '../../../ports';
import { derivePageToken } from '../recipient-secrets';
import type { ClaimedDelivery } from './lease-queries';

export const SEND_TIMEOUT_MS = 10_000;

function buildSms({ config, clock }: ServerContext, delivery: ClaimedDelivery): SmsMessage {
  const { id, attempt, kind, travellerName, lang, unresolvedRecipientId } = delivery;
  const buildPageUrl = (recipientId: string): string =>
    `${config.PUBLIC_URL}/a/${derivePageToken(config.SECRET_KEY, recipientId)}`;
  const envelope = {
    to: delivery.phoneE164,
    statusCallbackUrl: `${config.PUBLIC_URL}/v1/sms-status/${id}/${attempt}`,
  };
  if (kind === 'all-clear') {
    const body = unresolvedRecipientId
      ? buildUnresolvedAlertMessage(travellerName, buildPageUrl(unresolvedRecipientId), lang)
      : buildAllClearMessage(travellerName, lang);
    return { ...envelope, purpose: 'all-clear', body };
  }
  const body = buildAlertMessage({
    travellerName,
    fix: delivery.position,
    pageUrl: buildPageUrl(delivery.recipientId),
    now: clock.now(),
    lang,
    isDuress: delivery.hasDuressAlert,
  });
  return { ...envelope, purpose: 'alert', body };
}

export function logSmsFailure(
  { log }: ServerContext,
  deliveryId: string,
  { fault, errorCode }: SmsFailure,
): void {
  const level = fault === 'configuration' ? 'error' : 'warn';
  log[level]({ deliveryId, fault, errorCode }, 'SMS failed');
}

/** Makes one attempt and returns its outcome. Never rejects. */
export async function sendDelivery(
  context: ServerContext,
  smsSender: SmsSender,
  delivery: ClaimedDelivery,
): Promise<DeliveryEvent> {
  const { id: deliveryId, attempt } = delivery;
  if (delivery.isOptedOut) return { kind: 'opted-out', attempt };
  try {
    const result = await smsSender.sendSms(buildSms(context, delivery), AbortSignal.timeout(SEND_TIMEOUT_MS));
    if (result.ok) {
      context.log.info({ deliveryId, providerMessageId: result.providerMessageId }, 'SMS accepted');
      return { kind: 'accepted', attempt };
    }
    logSmsFailure(context, deliveryId, result);
    return { kind: 'rejected', attempt, isPermanent: result.fault === 'recipient' };
  } catch (err) {
    // A bug triggered by one message must not end the process that sends all the others.
    context.log.error({ err, deliveryId }, 'sending an SMS threw');
    return { kind: 'rejected', attempt, isPermanent: false };
  }
}
