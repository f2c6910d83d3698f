import * as v from 'valibot';

import { createPageSize } from './pageSize';
import { HEADERS } from './wire';
import { type Api, type ApiRequest, type ApiResponse } from '../services/api';
import type { Clock } from '../services/system';

const MAX_RETRY_AFTER_SECONDS = 60 * 60;

const refusalSchema = v.object({ error: v.string() });

/** No answer came, or none that sync can go on from. */
export class SyncUnavailableError extends Error {
  override name = 'SyncUnavailableError';
}

/** The API as sync uses it. It sends nothing while the server has asked for a wait. */
export interface Connection extends Api {
  millisecondsToWait(): number;
  /** Sends a pull, asking for as many bytes as this line has lately managed. */
  sendPull: Api['send'];
}

export function createConnection(api: Api | null, clock: Clock): Connection {
  const pageSize = createPageSize();
  let waitUntil = 0;

  function millisecondsToWait(): number {
    return Math.max(0, waitUntil - clock.uptime());
  }

  function startWait(seconds: number): void {
    waitUntil = clock.uptime() + Math.min(seconds, MAX_RETRY_AFTER_SECONDS) * 1000;
  }

  async function send(request: ApiRequest): Promise<ApiResponse> {
    if (!api || request.signal?.aborted || millisecondsToWait() > 0)
      throw new SyncUnavailableError();
    const response = await api.send(request).catch(() => null);
    if (!response) throw new SyncUnavailableError();

    const retryAfter = Number(response.headers[HEADERS.retryAfter]);
    if (retryAfter > 0) startWait(retryAfter);
    return response;
  }

  async function sendPull(request: ApiRequest): Promise<ApiResponse> {
    const query = { ...request.query, maxBytes: String(pageSize.bytes()) };
    const sentAt = clock.uptime();
    try {
      const response = await send({ ...request, query });
      // The last page may be nearly empty, and then says nothing about the line.
      if (response.headers[HEADERS.more] === 'true') pageSize.adjustAfter(clock.uptime() - sentAt);
      return response;
    } catch (error) {
      if (!pageSize.shrinkAfter(clock.uptime() - sentAt)) throw error;
      return sendPull(request);
    }
  }

  return { millisecondsToWait, send, sendPull };
}

/** True when the server itself gave this status, and not a proxy or a captive portal. */
export function isRefusal({ status, body }: ApiResponse, expectedStatus: number): boolean {
  return status === expectedStatus && v.is(refusalSchema, body);
}

/** A captive portal answers 200 to anything, so only 204 means that a write was stored. */
export function requireStored({ status }: ApiResponse): void {
  if (status !== 204) throw new SyncUnavailableError();
}
