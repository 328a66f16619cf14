import { z } from 'zod';
import { configSchema, parseSettings } from './config';
import { createServer } from './create-server';
import { createChatCompletionsEngine } from './providers/assistant/chat-completions-engine';
import { createSmtpMailSender } from './providers/smtp-mail-sender';
import { createPurchaseVerifiers } from './providers/stores/create-purchase-verifiers';
import { createTwilioSmsSender, twilioSettingsSchema } from './providers/twilio-sms-sender';
import { listenUntilSignal, runEntryPoint } from './run-server';

// One schema, so that one error names every missing setting.
const settingsSchema = z.object({
  ...configSchema.shape,
  ...twilioSettingsSchema.shape,
});

await runEntryPoint(async () => {
  const settings = parseSettings(settingsSchema, process.env);
  const clock = { now: () => new Date() };
  const app = await createServer({
    config: settings,
    clock,
    assistantEngine: createChatCompletionsEngine(process.env),
    mailSender: createSmtpMailSender(process.env),
    purchaseVerifiers: createPurchaseVerifiers(process.env, clock),
    smsSender: createTwilioSmsSender(settings),
  });
  await listenUntilSignal(app, settings);
});
