import { randomUUID } from 'node:crypto';

import type { Day } from '../server/src/day';
import { type FileUsage, hasRoomForPart } from '../server/src/fileQuota';
import { judgePut, type SpaceState } from '../server/src/putRules';
import { NO_USAGE } from '../server/src/quota';
import type { Change, PageRequest, RescueKey, SpaceKey, Store, Visit } from '../server/src/store';
import type { Report } from '../src/diagnostics/report';
import {
  checksumOf,
  ciphertextBytes,
  MAX_PAGE_BLOBS,
  type WireBlob,
  type WirePairing,
  type WireRescueRecord,
} from '../src/sync/wire';

interface MemorySpace extends SpaceState, FileUsage {
  usedOn: Day;
  startPosition: number;
  counter: number;
  checksum: string;
  /** By blob ID, oldest change first. */
  changes: Map<string, Change>;
  /** By file ID, and then by index. */
  files: Map<string, Map<number, Buffer>>;
  rescue?: { key: RescueKey; record: WireRescueRecord };
}

/** What PostgreSQL's tables hold. */
export interface MemoryTables {
  epoch: string;
  /** Where the counter of a new space starts. */
  startPosition: number;
  spaces: Map<SpaceKey, MemorySpace>;
  pairings: Map<string, { pairing: WirePairing; expiresAt: Date }>;
  reports: { report: Report; day: string }[];
}

export function emptyTables(): MemoryTables {
  return {
    epoch: randomUUID(),
    startPosition: 0,
    spaces: new Map(),
    pairings: new Map(),
    reports: [],
  };
}

export function copyTables({ spaces, pairings, reports, ...rest }: MemoryTables): MemoryTables {
  return {
    ...rest,
    spaces: new Map(Array.from(spaces, ([key, space]) => [key, copySpace(space)])),
    pairings: new Map(pairings),
    reports: [...reports],
  };
}

function copySpace(space: MemorySpace): MemorySpace {
  const files = new Map(Array.from(space.files, ([id, parts]) => [id, new Map(parts)]));
  return { ...space, changes: new Map(space.changes), files };
}

/** Notes the use of the space, if there is one. */
function findSpace(tables: MemoryTables, key: SpaceKey, day: Day): MemorySpace | undefined {
  const space = tables.spaces.get(key);
  if (space && space.usedOn < day) space.usedOn = day;
  return space;
}

export function findOrMakeSpace(tables: MemoryTables, visit: Visit): MemorySpace {
  const found = findSpace(tables, visit.space, visit.day);
  if (found) return found;
  visit.admitNewSpace();
  const made = emptySpace(tables, visit.day);
  tables.spaces.set(visit.space, made);
  return made;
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
    async readPage({ space: key, day }, request) {
      const space = findSpace(tables, key, day) ?? emptySpace(tables, day);
      const { erased, startPosition, counter, checksum } = space;
      const changes = pageOf(space, request);
      return { epoch: tables.epoch, erased, startPosition, counter, checksum, changes };
    },

    async putBlob(visit, request) {
      const space = findOrMakeSpace(tables, visit);
      const verdict = judgePut(space, space.changes.get(request.blob.id)?.blob, request);
      if (verdict.outcome === 'written') {
        Object.assign(space, verdict.usage);
        appendChange(space, request.blob);
      }
      return verdict.outcome;
    },

    async putPart(visit, { id, index }, sealed) {
      const space = findOrMakeSpace(tables, visit);
      if (space.erased) return 'erased';
      const parts = space.files.get(id) ?? new Map<number, Buffer>();
      const stored = parts.get(index);
      if (!hasRoomForPart(space, stored?.length, sealed.length)) return 'full';
      space.files.set(id, parts.set(index, sealed));
      space.partCount += stored ? 0 : 1;
      space.partBytes += sealed.length - (stored?.length ?? 0);
      return 'written';
    },

    async readPart({ space: key, day }, { id, index }) {
      const space = findSpace(tables, key, day);
      if (space?.erased) return 'erased';
      return space?.files.get(id)?.get(index) ?? null;
    },

    async listFiles({ space: key, day }) {
      const { erased, files } = findSpace(tables, key, day) ?? emptySpace(tables, day);
      if (erased) return 'erased';
      return Array.from(files, ([id, parts]) => ({ id, parts: parts.size, bytes: bytesIn(parts) }));
    },

    async deleteFile({ space: key, day }, id) {
      const space = findSpace(tables, key, day) ?? emptySpace(tables, day);
      if (space.erased) return 'erased';
      const parts = space.files.get(id) ?? new Map<number, Buffer>();
      space.files.delete(id);
      space.partCount -= parts.size;
      space.partBytes -= bytesIn(parts);
      return 'deleted';
    },

    async eraseSpace(visit) {
      if (findOrMakeSpace(tables, visit).erased) return false;
      tables.spaces.set(visit.space, { ...emptySpace(tables, visit.day), erased: true });
      return true;
    },

    async removeSpacesUnusedSince(day) {
      for (const [key, space] of tables.spaces) {
        if (space.erased || space.usedOn >= day) continue;
        tables.spaces.delete(key);
        tables.startPosition = Math.max(tables.startPosition, space.counter + 1);
      }
    },

    async putRescue(visit, key, record) {
      if (tables.spaces.get(visit.space)?.erased) return 'erased';
      const owner = ownerOfRescue(tables, key);
      if (owner && owner !== visit.space) return 'taken';
      findOrMakeSpace(tables, visit).rescue = { key, record };
      return 'written';
    },

    async readRescue(key, day) {
      const owner = ownerOfRescue(tables, key);
      if (!owner) return null;
      return findSpace(tables, owner, day)?.rescue?.record ?? null;
    },

    async putPairing(id, pairing, expiresAt) {
      tables.pairings.set(id, { pairing, expiresAt });
    },

    async hasPairing(id, now) {
      const stored = tables.pairings.get(id);
      return stored !== undefined && stored.expiresAt > now;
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

function emptySpace({ startPosition }: MemoryTables, usedOn: Day): MemorySpace {
  return {
    erased: false,
    usedOn,
    startPosition,
    counter: startPosition,
    checksum: checksumOf([]),
    ...NO_USAGE,
    partCount: 0,
    partBytes: 0,
    changes: new Map(),
    files: new Map(),
  };
}

function bytesIn(parts: Map<number, Buffer>): number {
  return [...parts.values()].reduce((sum, { length }) => sum + length, 0);
}

function ownerOfRescue({ spaces }: MemoryTables, key: RescueKey): SpaceKey | undefined {
  return [...spaces.keys()].find((space) => spaces.get(space)?.rescue?.key === key);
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
