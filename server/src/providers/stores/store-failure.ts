import type { Verification } from '../../purchase-verifier';

export const STORE_TIMEOUT_MS = 8000;

export class StoreHttpError extends Error {
  constructor(readonly httpStatusCode: number) {
    super(`The store answered with status ${httpStatusCode}.`);
  }
}

/** Keeps only the status or the class of `error`, because its message can quote a token. */
export function toUnavailable(error: Error & { httpStatusCode?: number }): Verification {
  return { kind: 'unavailable', cause: error.httpStatusCode ? `http_${error.httpStatusCode}` : error.name };
}
