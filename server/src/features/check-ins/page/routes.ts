import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../../context';
import {
  contactPageQuerySchema,
  type ContactPageRoute,
  registerContactPage,
} from '../../../http/contact-page/register-contact-page';
import { setOptOut } from '../recipient-queries';
import { buildAlertPage } from './alert-page';
import { findAlertRecord } from './queries';

const PAGE_PATH = '/a/:token';

const optOutFormSchema = z.object({ messages: z.enum(['stop', 'resume']) });

export function registerAlertPageRoutes(app: FastifyInstance, { db, clock }: ServerContext): void {
  registerContactPage(app, clock, {
    path: PAGE_PATH,
    findRecord: (token) => findAlertRecord(db, token, clock.now()),
    buildPage: buildAlertPage,
  });

  // A POST, because messengers and virus scanners open links without being asked.
  app.post<ContactPageRoute & { Body: z.infer<typeof optOutFormSchema> }>(
    PAGE_PATH,
    { schema: { hide: true, querystring: contactPageQuerySchema, body: optOutFormSchema } },
    async ({ params, query, body }, reply) => {
      const record = await findAlertRecord(db, params.token, clock.now());
      if (record) await setOptOut(db, record.phoneHash, body.messages === 'stop');
      return reply.redirect(`?lang=${query.lang ?? ''}`, 303);
    },
  );
}
