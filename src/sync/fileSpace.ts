import { isBytes } from '@noble/ciphers/utils.js';
import * as v from 'valibot';

import { isRefusal, requireStored, SyncUnavailableError, type Connection } from './connection';
import { sendToSpace, SpaceErasedError } from './space';
import { withTries } from './tries';
import { fileListSchema, type WireFile } from './wire';
import type { ApiRequest, ApiResponse } from '../services/api';

export class NoRoomForFilesError extends Error {
  override name = 'NoRoomForFilesError';
}

/** By file ID. */
export type Listing = Map<string, WireFile>;

/** One vault's files on the server. */
export interface FileSpace {
  /** Null when the server keeps no files, as one of the first release. */
  list(): Promise<Listing | null>;
  /** Null when it is not there. */
  getPart(id: string, index: number): Promise<Uint8Array | null>;
  /** Throws `NoRoomForFilesError` when the space is full. */
  putPart(id: string, index: number, sealed: Uint8Array): Promise<void>;
  remove(id: string): Promise<void>;
}

export function openFileSpace(
  connection: Connection,
  vaultId: string,
  signal: AbortSignal,
): FileSpace {
  function send(request: ApiRequest): Promise<ApiResponse> {
    return withTries(
      () => sendToSpace(connection.send, vaultId, { ...request, signal }),
      (error) => error instanceof SpaceErasedError,
    );
  }

  async function list(): Promise<Listing | null> {
    const response = await send({ method: 'GET', path: '/files' });
    if (isRefusal(response, 404)) return null;
    const { status, body } = response;
    if (status !== 200 || !v.is(fileListSchema, body)) throw new SyncUnavailableError();
    return new Map(body.map((file) => [file.id, file]));
  }

  async function getPart(id: string, index: number): Promise<Uint8Array | null> {
    const response = await send({ method: 'GET', path: `/files/${id}/${index}` });
    if (isRefusal(response, 404)) return null;
    if (response.status !== 200 || !isBytes(response.body)) throw new SyncUnavailableError();
    return response.body;
  }

  async function putPart(id: string, index: number, body: Uint8Array): Promise<void> {
    const response = await send({ method: 'PUT', path: `/files/${id}/${index}`, body });
    if (response.status === 507) throw new NoRoomForFilesError();
    requireStored(response);
  }

  async function remove(id: string): Promise<void> {
    requireStored(await send({ method: 'DELETE', path: `/files/${id}` }));
  }

  return { list, getPart, putPart, remove };
}
