import type { HttpTransport } from '../ports';

/** Without `apiUrl` every request fails as unreachable, and the offline features still work. */
export function createHttpTransport(apiUrl = ''): HttpTransport {
  const baseUrl = apiUrl.trim().replace(/\/+$/, '');
  return {
    baseUrl,
    async fetch(url, init) {
      if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL was not set for this build.');
      return fetch(url, init);
    },
  };
}
