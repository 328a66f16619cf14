import {
  getPhotoEndpoint,
  MAX_PHOTO_BASE64_LENGTH,
  uploadPhotoEndpoint,
} from '@travel-safety/domain/api/contributions';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../../http/register-endpoint';
import { admitContributor, type ContributionContext } from '../access';
import { getPhoto, uploadPhoto } from './service';

const JSON_OVERHEAD_BYTES = 1024;

export function registerPhotoRoutes(app: FastifyInstance, context: ContributionContext): void {
  registerEndpoint(app, uploadPhotoEndpoint, (request) => uploadPhoto(context, request), {
    bodyLimit: MAX_PHOTO_BASE64_LENGTH + JSON_OVERHEAD_BYTES,
    admitCaller: (caller) => admitContributor(context, caller),
  });
  registerEndpoint(app, getPhotoEndpoint, (request) => getPhoto(context, request));
}
