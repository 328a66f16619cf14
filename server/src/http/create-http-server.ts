import formbody from '@fastify/formbody';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createLoggerOptions, SingleLineLogController } from '../logging';
import type { ServerDeps } from '../ports';
import { registerErrorHandlers } from './errors';

const MAX_BODY_BYTES = 64 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

/** Many HTTP clients send a JSON content type with every POST. Fastify's own parser refuses that without a body. */
function allowEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

/** Checks a response and drops its undeclared fields. The type provider's serializer cannot use a compiled schema. */
function createSerializer(schema: z.ZodType): (body: unknown) => string {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(z.parse(compiledSchema, body));
}

export async function createHttpServer(deps: ServerDeps): Promise<FastifyInstance> {
  const app = Fastify({
    logger: createLoggerOptions(deps),
    logController: new SingleLineLogController(),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: deps.config.TRUSTED_PROXIES ?? false,
  });
  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  app.setSerializerCompiler<z.ZodType>(({ schema }) => createSerializer(schema));
  app.decorateRequest('caller');
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
  });
  // Fastify closes only the connections that are idle at that moment. A busy one would stay open for 72 s more.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  registerErrorHandlers(app);
  allowEmptyJsonBody(app);

  await app.register(formbody);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Travel Safety Companion', version: '1' },
      components: { securitySchemes: { installToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
  return app;
}
