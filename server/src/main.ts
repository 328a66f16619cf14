import { z } from 'zod';
import { configSchema, parseSettings } from './config';
import { createServer } from './create-server';
import { warmUpAssistant } from './features/assistant/briefing-builder';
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
  const assistantEngine = createChatCompletionsEngine(process.env);
  const app = await createServer({
    config: settings,
    clock,
    assistantEngine,
    mailSender: createSmtpMailSender(process.env),
    purchaseVerifiers: createPurchaseVerifiers(process.env, clock),
    smsSender: createTwilioSmsSender(settings),
  });
  if (!settings.OPERATOR_CONTACT)
    app.log.warn('OPERATOR_CONTACT is not set: /privacy and /terms name no contact');
  if (assistantEngine) warmUpAssistant(clock.now());
  // Node loads its HTTP client on first use, which would delay the first alert. This URL opens no connection.
  await fetch('data:,');
  await listenUntilSignal(app, settings);
});
