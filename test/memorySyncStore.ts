import { randomUUID } from 'node:crypto';

import type { Day } from '../server/src/day';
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

interface MemorySpace extends SpaceState {
  usedOn: Day;
  startPosition: number;
  counter: number;
  checksum: string;
  /** By blob ID, oldest change first. */
  changes: Map<string, Change>;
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
    spaces: new Map(
      Array.from(spaces, ([key, space]) => [key, { ...space, changes: new Map(space.changes) }]),
    ),
    pairings: new Map(pairings),
    reports: [...reports],
  };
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
    changes: new Map(),
  };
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
