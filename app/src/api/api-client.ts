import type { Endpoint, RequestInput } from '@travel-safety/domain/api/endpoint';
import { createInstallEndpoint } from '@travel-safety/domain/api/installs';
import type { Services } from '../ports';
import { type ApiResult, type RequestOptions, sendRequest } from './send-request';

const INSTALL_TOKEN_KEY = 'install-token';

type TokenResult = ApiResult<typeof createInstallEndpoint>;

export interface ApiClient {
  /** Calls `endpoint` as this install, creating the install on first use. Never rejects. */
  request<E extends Endpoint>(
    endpoint: E,
    input: RequestInput<E>,
    options?: RequestOptions,
  ): Promise<ApiResult<E>>;
}

export function createApiClient({ http, secrets }: Pick<Services, 'http' | 'secrets'>): ApiClient {
  let pendingToken: Promise<TokenResult> | undefined;

  async function loadOrCreateToken(rejectedToken?: string): Promise<TokenResult> {
    try {
      const token = await secrets.get(INSTALL_TOKEN_KEY);
      if (token && token !== rejectedToken) return { ok: true, value: { token } };
      const result = await sendRequest(http, createInstallEndpoint, { body: {} });
      if (result.ok) await secrets.set(INSTALL_TOKEN_KEY, result.value.token);
      return result;
    } catch {
      // The keychain is unavailable. A new install here would lose access to a running check-in.
      return { ok: false, code: 'unreachable' };
    }
  }

  /** Concurrent callers share one attempt, so they cannot create two installs. */
  function getToken(rejectedToken?: string): Promise<TokenResult> {
    pendingToken ??= loadOrCreateToken(rejectedToken).finally(() => {
      pendingToken = undefined;
    });
    return pendingToken;
  }

  return {
    async request(endpoint, input, options) {
      const install = await getToken();
      if (!install.ok) return install;
      const result = await sendRequest(http, endpoint, input, { ...options, token: install.value.token });
      if (result.ok || result.code !== 'unauthorized') return result;

      const newInstall = await getToken(install.value.token);
      if (!newInstall.ok) return newInstall;
      return sendRequest(http, endpoint, input, { ...options, token: newInstall.value.token });
    },
  };
}
