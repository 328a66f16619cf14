import type { z } from 'zod';

/** One route of the API. The server validates with it, the app calls with it, and OpenAPI is generated from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Parameters are written `:name` and declared in `params`. */
  path: string;
  summary: string;
  /** `install` requires the install's bearer token. */
  auth: 'install' | 'none';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
  /** The endpoint's own error codes and their HTTP statuses. */
  errors?: Record<string, number>;
}

export const COMMON_ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
} as const;

export type ErrorCode<E extends Endpoint> =
  keyof typeof COMMON_ERROR_STATUSES | (E extends { errors: infer Errors } ? keyof Errors & string : never);

type RequestPart = 'params' | 'query' | 'body';

/** The request as the client writes it. */
export type RequestInput<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.input<E[Part]> };

/** The request after validation. */
export type ParsedRequest<E extends Endpoint> = { [Part in keyof E & RequestPart]: z.output<E[Part]> };

export type ResponseBody<E extends Endpoint> = z.output<E['response']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}
