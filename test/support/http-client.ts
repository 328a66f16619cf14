export function createHttpClient(baseUrl: string, token?: string, defaultHeaders = {}) {
  async function sendRequest(method: string, path: string, body?: unknown, headers = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...defaultHeaders,
        ...headers,
      },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: await (isJson ? response.json() : response.text()),
    };
  }

  return {
    token,
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
  };
}

/** Creates an install and returns a client that sends its token. */
export async function createInstallClient(baseUrl: string, defaultHeaders = {}) {
  const { body } = await createHttpClient(baseUrl).post('/v1/installs', {});
  return createHttpClient(baseUrl, body.token, defaultHeaders);
}
