import { randomUUID } from 'node:crypto';

import { judgePut, type SpaceState } from '../server/src/putRules';
import { NO_USAGE } from '../server/src/quota';
import type { Change, PageRequest, SpaceKey, Store } from '../server/src/store';
import type { Report } from '../src/diagnostics/report';
import {
  checksumOf,
  ciphertextBytes,
  MAX_PAGE_BLOBS,
  type WireBlob,
  type WirePairing,
} from '../src/sync/wire';

interface MemorySpace extends SpaceState {
  counter: number;
  checksum: string;
  /** By blob ID, oldest change first. */
  changes: Map<string, Change>;
}

/** What PostgreSQL's tables hold. */
export interface MemoryTables {
  epoch: string;
  spaces: Map<SpaceKey, MemorySpace>;
  pairings: Map<string, { pairing: WirePairing; expiresAt: Date }>;
  reports: { report: Report; day: string }[];
}

export function emptyTables(): MemoryTables {
  return { epoch: randomUUID(), spaces: new Map(), pairings: new Map(), reports: [] };
}

export function copyTables({ epoch, spaces, pairings, reports }: MemoryTables): MemoryTables {
  return {
    epoch,
    spaces: new Map(
      Array.from(spaces, ([key, space]) => [key, { ...space, changes: new Map(space.changes) }]),
    ),
    pairings: new Map(pairings),
    reports: [...reports],
  };
}

export function spaceIn(tables: MemoryTables, key: SpaceKey): MemorySpace {
  const space = tables.spaces.get(key) ?? emptySpace();
  tables.spaces.set(key, space);
  return space;
}

export function appendChange(space: MemorySpace, blob: WireBlob): void {
  const replaced = space.changes.get(blob.id)?.blob;
  if (replaced) space.checksum = checksumOf([space.checksum, replaced.nonce]);
  space.checksum = checksumOf([space.checksum, blob.nonce]);
  space.counter += 1;
  space.changes.delete(blob.id);
  space.changes.set(blob.id, { position: space.counter, blob });
}

export function createMemoryStore(tables: MemoryTables): Store {
  return {
    async readPage(key, request) {
      const space = spaceIn(tables, key);
      const { erased, counter, checksum } = space;
      return { epoch: tables.epoch, erased, counter, checksum, changes: pageOf(space, request) };
    },

    async putBlob(key, request) {
      const space = spaceIn(tables, key);
      const verdict = judgePut(space, space.changes.get(request.blob.id)?.blob, request);
      if (verdict.outcome === 'written') {
        Object.assign(space, verdict.usage);
        appendChange(space, request.blob);
      }
      return verdict.outcome;
    },

    async eraseSpace(key) {
      if (spaceIn(tables, key).erased) return false;
      tables.spaces.set(key, { ...emptySpace(), erased: true });
      return true;
    },

    async putPairing(id, pairing, expiresAt) {
      tables.pairings.set(id, { pairing, expiresAt });
    },

    async claimPairing(id, now) {
      const stored = tables.pairings.get(id);
      tables.pairings.delete(id);
      return stored && stored.expiresAt > now ? stored.pairing : null;
    },

    async addReport(report, day) {
      tables.reports.push({ report, day });
    },

    async ping() {},
  };
}

function emptySpace(): MemorySpace {
  return {
    erased: false,
    counter: 0,
    checksum: checksumOf([]),
    ...NO_USAGE,
    changes: new Map(),
  };
}

function pageOf(space: MemorySpace, { afterPosition, maxCiphertextBytes }: PageRequest): Change[] {
  const page: Change[] = [];
  let bytes = 0;
  for (const change of space.changes.values()) {
    if (change.position <= afterPosition) continue;
    bytes += ciphertextBytes(change.blob);
    if (page.length === MAX_PAGE_BLOBS) break;
    if (page.length > 0 && bytes > maxCiphertextBytes) break;
    page.push(change);
  }
  return page;
}
