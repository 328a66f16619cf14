import { COMMON_ERROR_STATUSES } from '@travel-safety/domain/api/endpoint';
import type { ErrorResponse } from '@travel-safety/domain/api/error-response';
import type { FastifyError, FastifyInstance, FastifyReply } from 'fastify';

const MAX_MESSAGE_LENGTH = 1000;

export function sendError(reply: FastifyReply, status: number, error: ErrorResponse): FastifyReply {
  const { code, message, retryAfterSeconds } = error;
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  return reply
    .status(status)
    .send({ code, message: message.slice(0, MAX_MESSAGE_LENGTH), retryAfterSeconds });
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setNotFoundHandler((_request, reply) =>
    sendError(reply, 404, { code: 'not_found', message: 'No such route.' }),
  );

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const status = error.statusCode ?? 500;
    if (status >= 500) {
      request.log.error({ err: error, req: request }, 'request failed');
      return sendError(reply, 500, {
        code: 'internal_error',
        message: `Internal error in request ${request.id}.`,
      });
    }
    const code = status === COMMON_ERROR_STATUSES.payload_too_large ? 'payload_too_large' : 'invalid_request';
    return sendError(reply, status, { code, message: error.message });
  });
}
