import type { FastifyRequest, FastifyServerOptions } from 'fastify';
import type { ServerDeps } from './ports';

export function createLoggerOptions({ config, logStream }: ServerDeps): FastifyServerOptions['logger'] {
  return {
    level: config.LOG_LEVEL,
    stream: logStream,
    serializers: {
      // The route pattern replaces the URL, which can contain a page token.
      req: (request: FastifyRequest) => ({ method: request.method, route: request.routeOptions.url }),
      // The message is omitted: PostgreSQL and provider errors quote the values that caused them.
      err: (error) => ({
        type: error.name,
        code: error.code,
        message: '',
        stack: (error.stack ?? '')
          .split('\n')
          .filter((line) => line.startsWith('    at '))
          .join('\n'),
      }),
    },
  };
}
