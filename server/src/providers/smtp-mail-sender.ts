import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { type Environment, hasSettingsWithPrefix, parseSettings } from '../config';
import type { MailSender } from '../ports';

const SMTP_TIMEOUT_MS = 8000;

const smtpSettingsSchema = z
  .object({
    SMTP_HOST: z.string(),
    SMTP_PORT: z.coerce.number().int().min(1).max(65_535).default(587),
    SMTP_TLS: z.enum(['starttls', 'implicit', 'none']).default('starttls'),
    SMTP_USER: z.string().optional(),
    SMTP_PASSWORD: z.string().optional(),
    SMTP_FROM: z.string().includes('@', 'must contain an e-mail address'),
  })
  .refine(
    ({ SMTP_USER, SMTP_PASSWORD }) => (SMTP_USER === undefined) === (SMTP_PASSWORD === undefined),
    'SMTP_USER and SMTP_PASSWORD must be set together',
  );

/** Returns `undefined` when `environment` has no SMTP setting. Incomplete settings throw a `StartupError`. */
export function createSmtpMailSender(environment: Environment): MailSender | undefined {
  if (!hasSettingsWithPrefix(environment, 'SMTP_')) return undefined;
  const settings = parseSettings(smtpSettingsSchema, environment);
  const transport = createTransport({
    host: settings.SMTP_HOST,
    port: settings.SMTP_PORT,
    secure: settings.SMTP_TLS === 'implicit',
    requireTLS: settings.SMTP_TLS === 'starttls',
    ignoreTLS: settings.SMTP_TLS === 'none',
    auth: settings.SMTP_USER ? { user: settings.SMTP_USER, pass: settings.SMTP_PASSWORD } : undefined,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: settings.SMTP_FROM });
        return { ok: true };
      } catch (error) {
        return { ok: false, errorCode: (error as NodeJS.ErrnoException).code ?? 'unknown' };
      }
    },
  };
}
