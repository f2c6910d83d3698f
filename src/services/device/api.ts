import { create } from 'axios';

import { withDeadline } from '../../lib/deadline';
import type { Api, ApiRequest, ApiResponse } from '../api';

const DEADLINE_MILLISECONDS = 10_000;

/**
 * A redirect could carry the vault ID elsewhere, and a cookie would tie diagnostics to a vault.
 * axios has options for both, but React Native's `Request` loses them on the way.
 */
function guardedFetch(input: URL | RequestInfo, options?: RequestInit): Promise<Response> {
  return fetch(input, { ...options, redirect: 'manual', credentials: 'omit' });
}

async function exchange(baseUrl: string, request: ApiRequest): Promise<ApiResponse> {
  const client = create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    // The default adapter, XMLHttpRequest, follows every redirect.
    adapter: 'fetch',
    env: { fetch: guardedFetch },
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
    async send(request) {
      try {
        // On Android, Expo's fetch waits for ever for a body that was cut off, even once aborted.
        return await withDeadline(exchange(baseUrl, request), DEADLINE_MILLISECONDS);
      } catch {
        // axios's own error holds the whole request, and with it the vault ID.
        throw new Error('The API did not answer.');
      }
    },
  };
}
