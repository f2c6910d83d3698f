import { create } from 'axios';

import { withDeadline } from '../../lib/deadline';
import type { Api, ApiRequest, ApiResponse } from '../api';

/** It counts from the last progress, so that a large page gets through on a slow line. */
const TIMEOUT_MS = 10_000;
/** fetch tells nothing of an upload's progress, so an upload gets the time that this speed needs. */
const SLOWEST_BYTES_PER_MS = 8;

/**
 * A redirect could carry the vault ID elsewhere, and a cookie would tie diagnostics to a vault.
 * axios has options for both, but React Native's `Request` loses them on the way.
 */
async function guardedFetch(
  input: URL | RequestInfo,
  { uploadBytes = 0, ...options }: RequestInit & { uploadBytes?: number } = {},
): Promise<Response> {
  const answering = fetch(input, { ...options, redirect: 'manual', credentials: 'omit' });
  const allowed = TIMEOUT_MS + uploadBytes / SLOWEST_BYTES_PER_MS;
  const { body, headers, status } = await withDeadline(answering, allowed);
  const text = body && (await readWhileItArrives(body));
  return new Response(text || null, { headers, status });
}

/** On Android, Expo's fetch waits for ever for a body that was cut off, even once aborted. */
async function readWhileItArrives(body: ReadableStream<Uint8Array>): Promise<string> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  for (;;) {
    const { done, value } = await withDeadline(reader.read(), TIMEOUT_MS);
    if (done) return text;
    text += decoder.decode(value, { stream: true });
  }
}

async function exchange(baseUrl: string, request: ApiRequest): Promise<ApiResponse> {
  const uploadBytes = request.body ? JSON.stringify(request.body).length : 0;
  const client = create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    // The default adapter, XMLHttpRequest, follows every redirect.
    adapter: 'fetch',
    env: { fetch: guardedFetch },
    fetchOptions: { uploadBytes },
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
      const controller = new AbortController();
      const hangUp = (): void => controller.abort();
      request.signal?.addEventListener('abort', hangUp);
      try {
        return await exchange(baseUrl, { ...request, signal: controller.signal });
      } catch {
        hangUp();
        // axios's own error holds the whole request, and with it the vault ID.
        throw new Error('The API did not answer.');
      } finally {
        request.signal?.removeEventListener('abort', hangUp);
      }
    },
  };
}
