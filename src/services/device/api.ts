import { create } from 'axios';

import type { Api, ApiRequest, ApiResponse } from '../api';

const DEADLINE_MILLISECONDS = 10_000;

/** A cookie from a proxy would tie anonymous diagnostics to a vault. */
function fetchWithoutCookies(input: URL | RequestInfo, options?: RequestInit): Promise<Response> {
  return fetch(input, { ...options, credentials: 'omit' });
}

async function exchange(baseUrl: string, request: ApiRequest): Promise<ApiResponse> {
  const client = create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    // The default adapter, XMLHttpRequest, follows every redirect. This one can refuse them, and
    // its timeout aborts the whole exchange.
    adapter: 'fetch',
    env: { fetch: fetchWithoutCookies },
    maxRedirects: 0,
    timeout: DEADLINE_MILLISECONDS,
    headers: { 'Cache-Control': 'no-store' },
    validateStatus: () => true,
  });
  const { status, headers, data } = await client.request<unknown>({
    method: request.method,
    url: request.path,
    params: request.query,
    headers: request.headers,
    data: request.body,
    signal: request.signal,
  });
  return { status, headers: { ...headers } as ApiResponse['headers'], body: data };
}

export function createApi(baseUrl: string): Api {
  return {
    send: (request) =>
      new Promise((resolve, reject) => {
        // axios's own error holds the whole request, and with it the vault ID.
        const giveUp = (): void => reject(new Error('The API did not answer.'));
        // On Android, Expo's fetch waits for ever for a body that was cut off, even once aborted.
        const deadline = setTimeout(giveUp, DEADLINE_MILLISECONDS);
        exchange(baseUrl, request)
          .then(resolve, giveUp)
          .finally(() => clearTimeout(deadline));
      }),
  };
}
