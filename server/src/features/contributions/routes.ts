import {
  deleteContributionEndpoint,
  listContributionsEndpoint,
  saveContributionEndpoint,
} from '@travel-safety/domain/api/contributions';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { ContributionContext } from './access';
import { registerPhotoRoutes } from './photos/routes';
import { registerReviewRoutes } from './reviews/routes';
import { deleteContribution, listContributions, saveContribution } from './service';

export function registerContributions(app: FastifyInstance, context: ContributionContext): void {
  registerEndpoint(app, listContributionsEndpoint, ({ caller }) => listContributions(context, caller));
  registerEndpoint(app, saveContributionEndpoint, (request) => saveContribution(context, request));
  registerEndpoint(app, deleteContributionEndpoint, (request) => deleteContribution(context, request));
  registerPhotoRoutes(app, context);
  registerReviewRoutes(app, context);
}
