import type { Clock } from '@travel-safety/domain/time/clock';
import type { AssistantEngine } from './assistant-engine';
import type { Config } from './config';
import type { PurchaseVerifiers } from './purchase-verifier';

export interface SmsMessage {
  /** E.164. */
  to: string;
  body: string;
  purpose: 'alert' | 'all-clear' | 'sign-in';
  /** Where the provider reports whether the message was delivered. */
  statusCallbackUrl?: string;
}

export interface SmsFailure {
  /** `recipient`: this number cannot receive it. `provider`: temporary. `configuration`: our account or settings. */
  fault: 'recipient' | 'provider' | 'configuration';
  errorCode: string;
}

export type SmsResult = { ok: true; providerMessageId: string } | ({ ok: false } & SmsFailure);

/** The provider's HTTP request to a message's `statusCallbackUrl`. */
export interface SmsStatusCallback {
  url: string;
  headers: Record<string, string | string[] | undefined>;
  body: unknown;
}

export type SmsStatusReport = { status: 'in-transit' | 'delivered' } | ({ status: 'failed' } & SmsFailure);

export interface SmsSender {
  /** Resolves when the provider accepts or rejects `message`, or when `signal` aborts. Never rejects. */
  sendSms(message: SmsMessage, signal: AbortSignal): Promise<SmsResult>;
  /** Returns `undefined` unless the provider signed `callback`. Omitted by a sender without status reports. */
  parseStatusCallback?(callback: SmsStatusCallback): SmsStatusReport | undefined;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Never rejects. */
  sendMail(message: MailMessage): Promise<{ ok: true } | { ok: false; errorCode: string }>;
}

export interface ServerDeps {
  config: Config;
  clock: Clock;
  smsSender: SmsSender;
  /** Without it, sign-in by e-mail answers "unavailable". */
  mailSender?: MailSender;
  /** Purchases from a store that has no verifier answer "unavailable". */
  purchaseVerifiers?: PurchaseVerifiers;
  /** Without it, the assistant answers only emergencies. */
  assistantEngine?: AssistantEngine;
  /** Receives one JSON line for each log entry. Defaults to standard output. */
  logStream?: { write(line: string): void };
}
