import type { Unsubscribe } from './system';

export interface ApiRequest {
  method: 'GET' | 'PUT' | 'POST' | 'DELETE';
  /** Starts with a slash. */
  path: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: object;
  signal?: AbortSignal;
}

export interface ApiResponse {
  status: number;
  /** Names are in lower case. */
  headers: Record<string, string | undefined>;
  /** Parsed JSON, or the text of a body that is not JSON. */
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
