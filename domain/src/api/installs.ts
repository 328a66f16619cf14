import { z } from 'zod';
import { defineEndpoint } from './endpoint';

export const createInstallEndpoint = defineEndpoint({
  method: 'POST',
  path: '/v1/installs',
  summary: 'Create an install with an anonymous user',
  auth: 'none',
  body: z.object({}),
  response: z.object({ token: z.string() }),
});
