import { base64urlnopad } from '@scure/base';
import * as v from 'valibot';

import { isRefusal, requireStored, SyncUnavailableError } from './connection';
import { blobPageSchema, ciphertextBytes, HEADERS, MAX_BLOB_BYTES, type WireBlob } from './wire';
import type { Api, ApiRequest, ApiResponse } from '../services/api';
import type { Crypto } from '../services/crypto';

const VAULT_ID_BYTES = 32;

/** The server does not hold what this device last saw there. */
export class OutOfStepError extends SyncUnavailableError {
  override name = 'OutOfStepError';
}

export class SpaceErasedError extends SyncUnavailableError {
  override name = 'SpaceErasedError';
}

export interface Page {
  blobs: WireBlob[];
  cursor: string;
  /** It was read from the start of the space. */
  isFirst: boolean;
  hasMore: boolean;
}

export type PushOutcome = 'stored' | 'tooLarge' | 'noRoom';

/** One vault's blobs on the server. */
export interface Space {
  readPage(cursor: string | null): Promise<Page>;
  /** Replaces only the blob that has `seenNonce`. With null, it replaces none. */
  put(blob: WireBlob, seenNonce: string | null): Promise<PushOutcome>;
  erase(): Promise<void>;
}

export function newVaultId(crypto: Crypto): string {
  return base64urlnopad.encode(crypto.randomBytes(VAULT_ID_BYTES));
}

export function openSpace(api: Api, vaultId: string, signal?: AbortSignal): Space {
  async function send(request: ApiRequest): Promise<ApiResponse> {
    if (signal?.aborted) throw new SyncUnavailableError();
    const headers = { ...request.headers, [HEADERS.authorization]: `Bearer ${vaultId}` };
    const response = await api.send({ ...request, headers, signal });
    if (isRefusal(response, 410)) throw new SpaceErasedError();
    if (isRefusal(response, 409) || isRefusal(response, 412)) throw new OutOfStepError();
    return response;
  }

  async function readPage(since: string | null): Promise<Page> {
    const query = since === null ? undefined : { since };
    const { status, headers, body } = await send({ method: 'GET', path: '/blobs', query });
    const cursor = headers[HEADERS.cursor];
    const hasMore = headers[HEADERS.more] === 'true';
    const isStuck = hasMore && cursor === since;
    if (status !== 200 || !cursor || isStuck || !v.is(blobPageSchema, body)) {
      throw new SyncUnavailableError();
    }
    return { blobs: body, cursor, isFirst: since === null, hasMore };
  }

  async function put(blob: WireBlob, seenNonce: string | null): Promise<PushOutcome> {
    if (ciphertextBytes(blob) > MAX_BLOB_BYTES) return 'tooLarge';
    const headers: ApiRequest['headers'] =
      seenNonce === null ? { [HEADERS.ifNoneMatch]: '*' } : { [HEADERS.ifMatch]: `"${seenNonce}"` };
    const response = await send({ method: 'PUT', path: `/blobs/${blob.id}`, headers, body: blob });
    if (response.status === 413) return 'tooLarge';
    if (response.status === 507) return 'noRoom';
    requireStored(response);
    return 'stored';
  }

  async function erase(): Promise<void> {
    requireStored(await send({ method: 'DELETE', path: '/blobs' }));
  }

  return { readPage, put, erase };
}
