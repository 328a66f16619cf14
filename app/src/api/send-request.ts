import type { Endpoint, ErrorCode, RequestInput, ResponseBody } from '@travel-safety/domain/api/endpoint';
import { errorResponseSchema } from '@travel-safety/domain/api/error-response';
import type { HttpTransport } from '../ports';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiFailure<Code extends string> {
  ok: false;
  /** `unreachable`: no valid response arrived. The server may still have processed the request. */
  code: Code | 'unreachable';
  retryAfterSeconds?: number;
}

export type ApiResult<E extends Endpoint> = { ok: true; value: ResponseBody<E> } | ApiFailure<ErrorCode<E>>;

export interface RequestOptions {
  timeoutMs?: number;
}

interface RequestParts {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: unknown;
}

function buildPath(pattern: string, { params = {}, query }: RequestParts): string {
  const path = pattern.replace(/:([a-zA-Z]+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

export async function sendRequest<E extends Endpoint>(
  http: HttpTransport,
  endpoint: E,
  input: RequestInput<E>,
  { token, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions & { token?: string } = {},
): Promise<ApiResult<E>> {
  const parts = input as RequestParts;
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeoutMs);
  try {
    const response = await http.fetch(http.baseUrl + buildPath(endpoint.path, parts), {
      method: endpoint.method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(parts.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(parts.body),
      signal: abortController.signal,
    });
    const json: unknown = await response.json();
    if (response.ok) return { ok: true, value: endpoint.response.parse(json) as ResponseBody<E> };
    const { code, retryAfterSeconds } = errorResponseSchema.parse(json);
    return { ok: false, code: code as ErrorCode<E>, retryAfterSeconds };
  } catch {
    // Includes a captive portal's 200 response, which must never count as the server's confirmation.
    return { ok: false, code: 'unreachable' };
  } finally {
    clearTimeout(timer);
  }
}
