import {
  confirmCheckInEndpoint,
  extendCheckInEndpoint,
  findOptOutsEndpoint,
  getCheckInEndpoint,
  getCurrentCheckInEndpoint,
  refreshCheckInEndpoint,
  replaceCheckInContactsEndpoint,
  startCheckInEndpoint,
} from '@travel-safety/domain/api/check-ins';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { registerEndpoint } from '../../http/register-endpoint';
import { getCheckIn } from './access-service';
import { confirmCheckIn } from './end-service';
import { findOptOuts, startCheckIn } from './start-service';
import { extendCheckIn, refreshCheckIn, replaceContacts } from './update-service';
import { findCheckInView } from './view-queries';

export function registerCheckInRoutes(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;
  registerEndpoint(app, startCheckInEndpoint, (request) => startCheckIn(context, request));
  registerEndpoint(app, getCheckInEndpoint, (request) => getCheckIn(context, request));
  registerEndpoint(app, confirmCheckInEndpoint, (request) => confirmCheckIn(context, request));
  registerEndpoint(app, extendCheckInEndpoint, (request) => extendCheckIn(context, request));
  registerEndpoint(app, refreshCheckInEndpoint, (request) => refreshCheckIn(context, request));
  registerEndpoint(app, replaceCheckInContactsEndpoint, (request) => replaceContacts(context, request));
  registerEndpoint(app, findOptOutsEndpoint, (request) => findOptOuts(context, request));

  registerEndpoint(app, getCurrentCheckInEndpoint, async ({ caller: { installId } }) => {
    const checkIn = await findCheckInView(db, { installId }, clock);
    return { ok: true, value: { checkIn: checkIn ?? null, serverNow: clock.now().toISOString() } };
  });
}
