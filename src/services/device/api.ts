import axios from 'axios';

import type { Api, ApiResponse } from '../api';

const DEADLINE_MILLISECONDS = 10_000;

/** A cookie from a proxy would tie anonymous diagnostics to a vault. */
function fetchWithoutCookies(input: URL | RequestInfo, options?: RequestInit): Promise<Response> {
  return fetch(input, { ...options, credentials: 'omit' });
}

export function createApi(baseUrl: string): Api {
  return {
    async send({ method, path, query, headers, body, signal }) {
      try {
        const response = await axios.request<unknown>({
          // The default adapter, XMLHttpRequest, follows every redirect, and on iOS its timeout
          // restarts with each byte. This one aborts the whole exchange at the deadline.
          adapter: 'fetch',
          env: { fetch: fetchWithoutCookies },
          timeout: DEADLINE_MILLISECONDS,
          maxRedirects: 0,
          validateStatus: () => true,
          baseURL: baseUrl,
          allowAbsoluteUrls: false,
          method,
          url: path,
          params: query,
          headers: { ...headers, 'Cache-Control': 'no-store' },
          data: body,
          signal,
        });
        return {
          status: response.status,
          headers: { ...response.headers } as ApiResponse['headers'],
          body: response.data,
        };
      } catch {
        // axios's own error holds the whole request, and with it the vault ID.
        throw new Error('The API did not answer.');
      }
    },
  };
}
