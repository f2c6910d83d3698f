import type { Unsubscribe } from './system';

export const BYTES_TYPE = 'application/octet-stream';

export interface ApiRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  /** Starts with a slash. */
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Bytes are sent as `BYTES_TYPE`, and anything else as JSON. */
  body?: Uint8Array | object;
  signal?: AbortSignal;
}

export interface ApiResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  /** The bytes of a `BYTES_TYPE` body. Of any other, parsed JSON or else its text. */
  body: unknown;
}

/** The app's own backend, for sync and diagnostics. */
export interface Api {
  /** Resolves for every HTTP status. Rejects when no answer came in time. */
  send(request: ApiRequest): Promise<ApiResponse>;
}

export interface Network {
  /** Calls the listener each time the device goes from offline to online. */
  onReconnect(listener: () => void): Unsubscribe;
}
