import type { DeliveryEvent } from '@travel-safety/domain/check-in/delivery';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import { sendError } from '../../../http/errors';
import type { SmsSender } from '../../../ports';
import { recordDeliveryEvents } from './event-queries';
import { logSmsFailure } from './send-delivery';

const paramsSchema = z.object({ deliveryId: z.guid(), attempt: z.coerce.number().int().min(1) });

/** The URL identifies the attempt, because a callback can arrive before the provider has answered the send. */
export function registerSmsStatusRoute(
  app: FastifyInstance,
  context: ServerContext,
  smsSender: SmsSender,
): void {
  const { db, clock, config } = context;
  app.post<{ Params: z.infer<typeof paramsSchema> }>(
    '/v1/sms-status/:deliveryId/:attempt',
    { schema: { summary: "Receive the SMS provider's signed delivery report", params: paramsSchema } },
    async ({ url, headers, body, params: { deliveryId, attempt } }, reply) => {
      // The provider signs the public URL, which differs from the request's behind a proxy.
      const report = smsSender.parseStatusCallback?.({ url: config.PUBLIC_URL + url, headers, body });
      if (!report) {
        return sendError(reply, 403, { code: 'invalid_signature', message: 'The signature is not valid.' });
      }
      if (report.status === 'in-transit') return reply.status(204).send();

      let event: DeliveryEvent = { kind: 'delivered', attempt };
      if (report.status === 'failed') {
        logSmsFailure(context, deliveryId, report);
        event = { kind: 'undelivered', attempt, isPermanent: report.fault === 'recipient' };
      }
      await recordDeliveryEvents(db, new Map([[deliveryId, event]]), clock.now());
      return reply.status(204).send();
    },
  );
}
