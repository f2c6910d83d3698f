import { isBytes } from '@noble/ciphers/utils.js';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';
import { randomUUID } from 'node:crypto';

import {
  appendChange,
  copyTables,
  createMemoryStore,
  emptyTables,
  findOrMakeSpace,
  type MemoryTables,
} from './memorySyncStore';
import { type AppOptions, buildApp } from '../server/src/app';
import { dayOf } from '../server/src/day';
import { spaceKeyOf } from '../server/src/keys';
import type { SpaceKey } from '../server/src/store';
import type { Report } from '../src/diagnostics/report';
import { BYTES_TYPE, type Api, type ApiRequest, type ApiResponse } from '../src/services/api';
import type { WireBlob } from '../src/sync/wire';

/** Where a method takes a vault ID, it can be left out while only one space holds blobs. */
export interface FakeSyncServer {
  app: FastifyInstance;
  /** Reaches `app` without a socket. */
  api: Api;
  /** Everything sent through `api`, oldest first. */
  requests: ApiRequest[];
  /** A dump of the database. */
  snapshot(): MemoryTables;
  /** Keeps the dump's epoch, like an operator who skips a step, unless `newEpoch` is set. */
  restore(snapshot: MemoryTables, options?: { newEpoch?: boolean }): void;
  /** Oldest change first. */
  blobs(vaultId?: string): WireBlob[];
  /** Stores a blob as the newest change, past every rule, as a dishonest server could. */
  overwriteBlob(blob: WireBlob, vaultId?: string): void;
  /** The stored parts themselves, by file ID and index, for a test to look at or to spoil. */
  files(vaultId?: string): Map<string, Map<number, Buffer>>;
  /** Removes every space that is not erased, as if nobody had used it for the idle period. */
  expireSpaces(): Promise<void>;
  /** The diagnostics that the server accepted. */
  reports(): Report[];
}

/** The real routes over an in-memory store. It has no rate limit or budget unless it is given one. */
export function createFakeSyncServer(
  options: Partial<Omit<AppOptions, 'store'>> = {},
): FakeSyncServer {
  const tables = emptyTables();
  const requests: ApiRequest[] = [];
  const store = createMemoryStore(tables);
  const { clock = { now: () => new Date() } } = options;
  const app = buildApp({
    store,
    clock,
    rateLimitPerMinute: Number.MAX_SAFE_INTEGER,
    newSpacesPerDay: Infinity,
    uploadMibPerDay: Infinity,
    ...options,
  });

  function findSpaceKey(vaultId?: string): SpaceKey | undefined {
    if (vaultId) return spaceKeyOf(vaultId);
    const used = [...tables.spaces.keys()].filter((key) => tables.spaces.get(key)?.changes.size);
    if (used.length > 1) throw new Error('Several spaces hold blobs. Pass a vault ID.');
    return used[0];
  }

  return {
    app,
    requests,
    api: {
      send(request) {
        requests.push(request);
        return inject(app, request);
      },
    },
    snapshot: () => copyTables(tables),
    restore(snapshot, { newEpoch = false } = {}) {
      Object.assign(tables, copyTables(snapshot));
      if (newEpoch) tables.epoch = randomUUID();
    },
    blobs(vaultId) {
      const key = findSpaceKey(vaultId);
      const space = key && tables.spaces.get(key);
      if (!space) return [];
      return Array.from(space.changes.values(), ({ blob }) => ({ ...blob }));
    },
    overwriteBlob(blob, vaultId) {
      const key = findSpaceKey(vaultId);
      if (!key) throw new Error('No space holds blobs. Pass a vault ID.');
      const visit = { space: key, day: dayOf(clock.now()), admitNewSpace() {} };
      appendChange(findOrMakeSpace(tables, visit), { ...blob });
    },
    files(vaultId) {
      const key = findSpaceKey(vaultId);
      const space = key && tables.spaces.get(key);
      return space ? space.files : new Map();
    },
    expireSpaces: () => store.removeSpacesUnusedSince('9999-12-31'),
    reports: () => tables.reports.map(({ report }) => report),
  };
}

/** Sends one request to an app without a socket. */
export async function inject(app: FastifyInstance, request: ApiRequest): Promise<ApiResponse> {
  const { method, path, query, signal } = request;
  if (signal?.aborted) throw new Error('The request was cancelled.');
  const response = await app.inject({ method, path, query, ...payloadOf(request) });
  return {
    status: response.statusCode,
    headers: Object.fromEntries(
      Object.entries(response.headers).map(([name, value]) => [name, String(value)]),
    ),
    body: bodyOf(response),
  };
}

function payloadOf({ headers, body }: ApiRequest): Pick<ApiRequest, 'headers' | 'body'> {
  if (!isBytes(body)) return { headers, body };
  return { headers: { 'content-type': BYTES_TYPE, ...headers }, body: Buffer.from(body) };
}

function bodyOf(response: LightMyRequestResponse): unknown {
  if (response.headers['content-type'] === BYTES_TYPE) return new Uint8Array(response.rawPayload);
  return response.body === '' ? '' : response.json();
}
