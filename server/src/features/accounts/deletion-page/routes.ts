import type { Lang } from '@travel-safety/domain/language';
import type { FastifyInstance } from 'fastify';
import { getClientAddress } from '../../../http/client-address';
import { contactPageQuerySchema, getBrowserLanguage } from '../../../http/contact-page/register-contact-page';
import { sendPage } from '../../../http/send-page';
import type { AccountContext } from '../account-context';
import { buildDeletionPage } from './page';
import { type DeletionError, type DeletionForm, deletionFormSchema, submitDeletionForm } from './service';

const PAGE_PATH = '/delete-account';

const ERROR_STATUSES: Record<DeletionError, number> = {
  invalid_address: 400,
  code_incorrect: 403,
  not_found: 404,
  check_in_running: 409,
  code_expired: 410,
  address_unreachable: 422,
  rate_limited: 429,
  unavailable: 503,
};

interface PageRoute {
  Querystring: { lang?: Lang };
}

export function registerDeletionPage(app: FastifyInstance, context: AccountContext): void {
  const schema = { hide: true, querystring: contactPageQuerySchema.pick({ lang: true }) };

  app.get<PageRoute>(PAGE_PATH, { schema }, async ({ query, headers }, reply) => {
    const lang = query.lang ?? getBrowserLanguage(headers);
    return sendPage(reply, buildDeletionPage({ kind: 'address', address: '' }, lang));
  });

  app.post<PageRoute & { Body: DeletionForm }>(
    PAGE_PATH,
    { schema: { ...schema, body: deletionFormSchema } },
    async (request, reply) => {
      const lang = request.query.lang ?? getBrowserLanguage(request.headers);
      const visitor = { lang, clientAddress: getClientAddress(request) };
      const step = await submitDeletionForm(context, request.body, visitor);
      reply.status(step.error ? ERROR_STATUSES[step.error] : 200);
      return sendPage(reply, buildDeletionPage(step, lang));
    },
  );
}
