import type { MailSender, SmsSender } from '@travel-safety/server/ports';
import { randomUUID } from 'node:crypto';

export interface OutboxMessage {
  channel: 'sms' | 'email';
  to: string;
  body: string;
}

export function createLoggingSmsSender(outbox: OutboxMessage[]): SmsSender {
  return {
    async sendSms({ to, body }) {
      outbox.push({ channel: 'sms', to, body });
      return { ok: true, providerMessageId: randomUUID() };
    },
  };
}

export function createLoggingMailSender(outbox: OutboxMessage[]): MailSender {
  return {
    async sendMail({ to, text }) {
      outbox.push({ channel: 'email', to, body: text });
      return { ok: true };
    },
  };
}
