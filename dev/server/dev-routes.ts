import { formatGeorgiaDateTime } from '@travel-safety/domain/text/format';
import { sendPage } from '@travel-safety/server/http/send-page';
import type { FastifyInstance } from 'fastify';
import { html } from 'ghtml';
import { z } from 'zod';
import type { DevClock } from './dev-clock';
import type { OutboxMessage } from './outbox';

const MAX_ADVANCE_MINUTES = 366 * 24 * 60;
const MAX_LISTED_MESSAGES = 100;

const advanceSchema = z.object({ advanceMinutes: z.coerce.number().min(0).max(MAX_ADVANCE_MINUTES) });

interface AdvanceRoute {
  Body: z.infer<typeof advanceSchema>;
}

function renderMessage({ channel, to, body }: OutboxMessage): string {
  const bodyHtml = body
    .split(/(https?:\/\/\S+)/)
    .map((part) => (/^https?:\/\//.test(part) ? html`<a href="${part}">${part}</a>` : html`${part}`));
  return html`<section>
    <h2>${channel} to ${to}</h2>
    <div class="user-text">!${bodyHtml}</div>
  </section>`;
}

function renderDevPage(now: Date, outbox: OutboxMessage[]): string {
  return html`<h1>Development server</h1>
    <section>
      <h2>${formatGeorgiaDateTime(now, 'en')}</h2>
      <form method="post" action="/dev">
        <button name="advanceMinutes" value="15">Advance 15 minutes</button>
      </form>
    </section>
    <p class="muted">Outbox: ${outbox.length}, newest first. Nothing here was really sent.</p>
    !${outbox.slice(-MAX_LISTED_MESSAGES).reverse().map(renderMessage)}`;
}

export function registerDevRoutes(app: FastifyInstance, clock: DevClock, outbox: OutboxMessage[]): void {
  const hiddenRoute = { schema: { hide: true } };
  const advanceRoute = { schema: { hide: true, body: advanceSchema } };

  app.get('/dev', hiddenRoute, (_request, reply) =>
    sendPage(reply, {
      lang: 'en',
      title: 'Development server',
      bodyHtml: renderDevPage(clock.now(), outbox),
      refreshSeconds: 5,
    }),
  );
  app.post<AdvanceRoute>('/dev', advanceRoute, (request, reply) => {
    clock.advanceMinutes(request.body.advanceMinutes);
    return reply.redirect('/dev', 303);
  });
  app.get('/dev/outbox', hiddenRoute, async () => outbox);
  app.get('/dev/clock', hiddenRoute, async () => ({ now: clock.now() }));
  app.post<AdvanceRoute>('/dev/clock', advanceRoute, async (request) => {
    clock.advanceMinutes(request.body.advanceMinutes);
    return { now: clock.now() };
  });
}
