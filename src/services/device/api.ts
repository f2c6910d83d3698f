import { concatBytes, isBytes } from '@noble/ciphers/utils.js';
import { create } from 'axios';

import { withDeadline } from '../../lib/deadline';
import { BYTES_TYPE, type Api, type ApiRequest, type ApiResponse } from '../api';

/** It counts from the last progress, so that a large page gets through on a slow line. */
const TIMEOUT_MS = 10_000;
/** fetch tells nothing of an upload's progress, so an upload gets the time that this speed needs. */
const SLOWEST_BYTES_PER_MS = 8;

interface FetchOptions extends RequestInit {
  uploadBytes?: number;
  /** axios must know a body's type beforehand, but a part comes as bytes and its refusal as JSON. */
  onBytes?: (bytes: Uint8Array) => void;
}

/**
 * A redirect could carry the vault ID elsewhere, and a cookie would tie diagnostics to a vault.
 * axios has options for both, but React Native's `Request` loses them on the way.
 */
async function guardedFetch(
  input: URL | RequestInfo,
  { uploadBytes = 0, onBytes, ...options }: FetchOptions = {},
): Promise<Response> {
  const answering = fetch(input, { ...options, redirect: 'manual', credentials: 'omit' });
  const allowed = TIMEOUT_MS + uploadBytes / SLOWEST_BYTES_PER_MS;
  const { body, headers, status } = await withDeadline(answering, allowed);
  const bytes = body ? await readWhileItArrives(body) : new Uint8Array();
  if (headers.get('content-type') === BYTES_TYPE) {
    onBytes?.(bytes);
    return new Response(null, { headers, status });
  }
  return new Response(new TextDecoder().decode(bytes) || null, { headers, status });
}

/** On Android, Expo's fetch waits for ever for a body that was cut off, even once aborted. */
async function readWhileItArrives(body: ReadableStream<Uint8Array>): Promise<Uint8Array> {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  for (;;) {
    const { done, value } = await withDeadline(reader.read(), TIMEOUT_MS);
    if (done) return concatBytes(...chunks);
    chunks.push(value);
  }
}

function uploadOf({ body }: ApiRequest): { data?: object; bytes: number; type?: string } {
  // Given a view, axios would send all of the buffer behind it.
  if (isBytes(body))
    return { data: new Uint8Array(body).buffer, bytes: body.length, type: BYTES_TYPE };
  return body
    ? { data: body, bytes: JSON.stringify(body).length, type: 'application/json' }
    : { bytes: 0 };
}

async function exchange(baseUrl: string, request: ApiRequest): Promise<ApiResponse> {
  const upload = uploadOf(request);
  let received: Uint8Array | undefined;
  const fetchOptions: FetchOptions = {
    uploadBytes: upload.bytes,
    onBytes: (bytes) => (received = bytes),
  };
  const client = create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    // The default adapter, XMLHttpRequest, follows every redirect.
    adapter: 'fetch',
    env: { fetch: guardedFetch },
    fetchOptions,
    headers: { 'Cache-Control': 'no-store', 'Content-Type': upload.type },
    validateStatus: () => true,
  });
  const { status, headers, data } = await client.request<unknown>({
    method: request.method,
    url: request.path,
    params: request.query,
    headers: request.headers,
    data: upload.data,
    signal: request.signal,
  });
  return { status, headers: { ...headers } as ApiResponse['headers'], body: received ?? data };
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
