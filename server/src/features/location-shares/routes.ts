import {
  stopLocationShareEndpoint,
  updateLocationShareEndpoint,
} from '@travel-safety/domain/api/location-shares';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { registerContactPage } from '../../http/contact-page/register-contact-page';
import { registerEndpoint } from '../../http/register-endpoint';
import { schedulePeriodicJob } from '../../periodic-job';
import { buildSharePage } from './page';
import { eraseEndedShares, findShare } from './queries';
import { stopLocationShare, updateLocationShare } from './service';

const RETENTION_INTERVAL_MS = 2000;

export function registerLocationShares(app: FastifyInstance, context: ServerContext): void {
  const { db, clock } = context;
  registerEndpoint(app, updateLocationShareEndpoint, (request) => updateLocationShare(context, request));
  registerEndpoint(app, stopLocationShareEndpoint, (request) => stopLocationShare(context, request));
  registerContactPage(app, clock, {
    path: '/l/:token',
    findRecord: (token) => findShare(db, token),
    buildPage: buildSharePage,
  });
  schedulePeriodicJob(app, {
    name: 'location-share-retention',
    intervalMs: RETENTION_INTERVAL_MS,
    run: () => eraseEndedShares(db, clock.now()),
  });
}
