import type { Clock } from '@travel-safety/domain/time/clock';
import type { Config } from './config';

export interface SmsMessage {
  /** E.164. */
  to: string;
  body: string;
  purpose: 'alert' | 'all-clear' | 'sign-in';
}

export type SmsResult =
  | { ok: true; providerMessageId: string }
  /** `recipient`: this number cannot receive it. `provider`: temporary. `configuration`: our account or settings. */
  | { ok: false; fault: 'recipient' | 'provider' | 'configuration'; errorCode: string };

export interface SmsSender {
  /** Resolves when the provider accepts or rejects `message`, or when `signal` aborts. Never rejects. */
  send(message: SmsMessage, signal: AbortSignal): Promise<SmsResult>;
}

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Never rejects. */
  send(message: MailMessage): Promise<{ ok: true } | { ok: false; errorCode: string }>;
}

export interface ServerDeps {
  config: Config;
  clock: Clock;
  smsSender: SmsSender;
  /** Without it, sign-in by e-mail answers "unavailable". */
  mailSender?: MailSender;
  /** Receives one JSON line for each log entry. Defaults to standard output. */
  logStream?: { write(line: string): void };
}
