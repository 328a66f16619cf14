import { type FastifyReply, type FastifyRequest, type FastifyServerOptions, LogController } from 'fastify';
import type { ServerDeps } from './ports';

/** Logs one line for each request instead of Fastify's two, which halves the synchronous writes. */
export class SingleLineLogController extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, 'incoming request');
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'request errored');
    else reply.log.info(fields, 'request completed');
  }
}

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
