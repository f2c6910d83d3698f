import { base64urlnopad } from '@scure/base';
import * as v from 'valibot';

import { isRefusal, requireStored, SyncUnavailableError, type Connection } from './connection';
import {
  blobPageSchema,
  ciphertextBytes,
  HEADERS,
  MAX_BLOB_BYTES,
  type WireBlob,
  type WireRescue,
} from './wire';
import type { ApiRequest, ApiResponse } from '../services/api';
import type { Crypto } from '../services/crypto';

const VAULT_ID_BYTES = 32;

/** The server does not hold what this device last saw there. */
export class OutOfStepError extends SyncUnavailableError {
  override name = 'OutOfStepError';
}

/** A push met a blob that this device has not pulled yet. */
export class StalePushError extends OutOfStepError {
  override name = 'StalePushError';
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
  /** Of the whole space. Only the last page has it, and not from a server of the first release. */
  checksum?: string;
}

export type Refusal = 'tooLarge' | 'noRoom';
export type PushOutcome = 'stored' | Refusal;

/** One vault's blobs on the server. */
export interface Space {
  readPage(cursor: string | null): Promise<Page>;
  /** Replaces only the blob that has `seenNonce`. With null, it replaces none. */
  put(blob: WireBlob, seenNonce: string | null): Promise<PushOutcome>;
  /** A space that was erased before counts as erased now. */
  erase(): Promise<void>;
  /** False when the server keeps no rescue records. */
  putRescue(record: WireRescue): Promise<boolean>;
}

export function newVaultId(crypto: Crypto): string {
  return base64urlnopad.encode(crypto.randomBytes(VAULT_ID_BYTES));
}

/** Sends the request with the vault's bearer. Throws `SpaceErasedError` at a 410. */
export async function sendToSpace(
  send: Connection['send'],
  vaultId: string,
  request: ApiRequest,
): Promise<ApiResponse> {
  const headers = { ...request.headers, [HEADERS.authorization]: `Bearer ${vaultId}` };
  const response = await send({ ...request, headers });
  if (isRefusal(response, 410)) throw new SpaceErasedError();
  return response;
}

export function openSpace(connection: Connection, vaultId: string, signal?: AbortSignal): Space {
  async function send(request: ApiRequest, by = connection.send): Promise<ApiResponse> {
    const response = await sendToSpace(by, vaultId, { ...request, signal });
    if (isRefusal(response, 409)) throw new OutOfStepError();
    if (isRefusal(response, 412)) throw new StalePushError();
    return response;
  }

  async function readPage(since: string | null): Promise<Page> {
    const query = since === null ? undefined : { since };
    const pull: ApiRequest = { method: 'GET', path: '/blobs', query };
    const { status, headers, body } = await send(pull, connection.sendPull);
    const cursor = headers[HEADERS.cursor];
    const hasMore = headers[HEADERS.more] === 'true';
    const isStuck = hasMore && cursor === since;
    if (status !== 200 || !cursor || isStuck || !v.is(blobPageSchema, body)) {
      throw new SyncUnavailableError();
    }
    const checksum = headers[HEADERS.checksum];
    return { blobs: body, cursor, isFirst: since === null, hasMore, checksum };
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
    try {
      requireStored(await send({ method: 'DELETE', path: '/blobs' }));
    } catch (error) {
      if (!(error instanceof SpaceErasedError)) throw error;
    }
  }

  async function putRescue(body: WireRescue): Promise<boolean> {
    const response = await send({ method: 'PUT', path: '/rescue', body });
    if (isRefusal(response, 404)) return false;
    requireStored(response);
    return true;
  }

  return { readPage, put, erase, putRescue };
}
