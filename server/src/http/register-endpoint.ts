import {
  COMMON_ERROR_STATUSES,
  type Endpoint,
  type ErrorCode,
  type ParsedRequest,
  type ResponseBody,
} from '@travel-safety/domain/api/endpoint';
import { type ErrorResponse, errorResponseSchema } from '@travel-safety/domain/api/error-response';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import type { Caller } from './caller';
import { getClientAddress } from './client-address';
import { sendError } from './errors';

export type Failure<Code extends string> = ErrorResponse & { ok: false; code: Code };

export type EndpointResult<E extends Endpoint> = { ok: true; value: ResponseBody<E> } | Failure<ErrorCode<E>>;

export type EndpointRequest<E extends Endpoint> = ParsedRequest<E> & {
  caller: E['auth'] extends 'install' ? Caller : undefined;
  clientAddress: string;
};

export function createFailure<const Code extends string>(code: Code, message: string): Failure<Code> {
  return { ok: false, code, message };
}

/** An `onRequest` hook, so an unauthenticated body is never parsed. */
export async function authenticateRequest(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<FastifyReply | undefined> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.caller = token ? await request.server.findCaller(token) : undefined;
  if (request.caller) return undefined;
  return sendError(reply, 401, {
    code: 'unauthorized',
    message: 'Authorization must be a valid bearer token.',
  });
}

/** A body whose fields are all optional may be omitted. */
async function setDefaultBody(request: FastifyRequest): Promise<void> {
  request.body ??= {};
}

function buildRouteSchema(endpoint: Endpoint): FastifySchema {
  const errorList = Object.entries(endpoint.errors ?? {}).map(([code, status]) => `${status} \`${code}\``);
  return {
    summary: endpoint.summary,
    security: endpoint.auth === 'install' ? [{ installToken: [] }] : [],
    ...(errorList.length > 0 && { description: `Errors: ${errorList.join(', ')}.` }),
    ...(endpoint.params && { params: endpoint.params }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    response: { 200: endpoint.response, default: errorResponseSchema },
  };
}

interface EndpointOptions<E extends Endpoint> {
  bodyLimit?: number;
  /** Runs before the body is read, so a refused caller cannot make the server parse a large one. */
  admitCaller?(caller: Caller): Promise<{ ok: true } | Failure<ErrorCode<E>>>;
}

export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handleRequest: (request: EndpointRequest<E>) => Promise<EndpointResult<E>>,
  { bodyLimit, admitCaller }: EndpointOptions<E> = {},
): void {
  const statusByCode: Record<string, number> = { ...COMMON_ERROR_STATUSES, ...endpoint.errors };

  async function admitRequest({ caller }: FastifyRequest, reply: FastifyReply): Promise<void> {
    const admission = caller && (await admitCaller?.(caller));
    if (admission?.ok === false) await sendError(reply, statusByCode[admission.code] ?? 500, admission);
  }

  app.route({
    bodyLimit,
    method: endpoint.method,
    url: endpoint.path,
    schema: buildRouteSchema(endpoint),
    onRequest: endpoint.auth === 'install' ? [authenticateRequest] : [],
    preParsing: admitCaller ? [admitRequest] : [],
    preValidation: endpoint.body ? [setDefaultBody] : [],
    async handler(request, reply) {
      const { params, query, body, caller } = request;
      // Fastify has validated these against the endpoint's schemas.
      const parsed = {
        params,
        query,
        body,
        caller,
        // A getter, because parsing the address is costly and few endpoints use it.
        get clientAddress() {
          return getClientAddress(request);
        },
      } as EndpointRequest<E>;
      const result = await handleRequest(parsed);
      return result.ok
        ? reply.send(result.value)
        : sendError(reply, statusByCode[result.code] ?? 500, result);
    },
  });
}
