import type { Day } from './day';
import type { PutOutcome, PutRequest } from './putRules';
import type { Report } from '../../src/diagnostics/report';
import type { WireBlob, WireFile, WirePairing, WireRescueRecord } from '../../src/sync/wire';

/** The SHA-256 of a vault ID, in hex. A store never sees the ID itself. */
export type SpaceKey = string;

/** The SHA-256 of a rescue ID, in hex. */
export type RescueKey = string;

/** `taken` means that another space has the key. */
export type RescueOutcome = 'written' | 'erased' | 'taken';

export type PartOutcome = 'written' | 'erased' | 'full';

/** A file's ID, and the index of one of its parts. */
export interface PartPlace {
  id: string;
  index: number;
}

/** One request's use of a space. */
export interface Visit {
  space: SpaceKey;
  /** The store notes that the space was used on this day. */
  day: Day;
  /** The store calls this when it makes the space. If it throws, the store keeps nothing. */
  admitNewSpace(): void;
}

export interface Change {
  /** The value of the space's counter when this blob was last written. */
  position: number;
  blob: WireBlob;
}

export interface PageRequest {
  afterPosition: number;
  maxCiphertextBytes: number;
}

/** A space at one instant. An unknown one is shown as it would be made: empty. */
export interface SpacePage {
  epoch: string;
  erased: boolean;
  /** Where the counter began, which is past every position of any space removed before then. */
  startPosition: number;
  counter: number;
  /** Of all the space's blobs, and not only those on this page. */
  checksum: string;
  /** Oldest first. The first is always there, and as many more as the limits allow. */
  changes: Change[];
}

/** All that the server keeps. Any method may reject with `DatabaseUnavailableError`. */
export interface Store {
  readPage(visit: Visit, request: PageRequest): Promise<SpacePage>;
  /** Applies `judgePut` and its write as one step, with no other write to the space between. */
  putBlob(visit: Visit, request: PutRequest): Promise<PutOutcome>;
  /** Applies `hasRoomForPart` and its write as one step. It replaces any part in that place. */
  putPart(visit: Visit, place: PartPlace, sealed: Buffer): Promise<PartOutcome>;
  readPart(visit: Visit, place: PartPlace): Promise<Buffer | null | 'erased'>;
  listFiles(visit: Visit): Promise<WireFile[] | 'erased'>;
  deleteFile(visit: Visit, id: string): Promise<'deleted' | 'erased'>;
  /** False when the space was erased already. */
  eraseSpace(visit: Visit): Promise<boolean>;
  /** Erased spaces stay. When very many are due, some may be left for the next call. */
  removeSpacesUnusedSince(day: Day): Promise<void>;
  /** Replaces the space's one record, which goes when the space is erased or removed. */
  putRescue(visit: Visit, key: RescueKey, record: WireRescueRecord): Promise<RescueOutcome>;
  /** Counts as a use of the record's space on that day. */
  readRescue(key: RescueKey, day: Day): Promise<WireRescueRecord | null>;
  putPairing(id: string, pairing: WirePairing, expiresAt: Date): Promise<void>;
  hasPairing(id: string, now: Date): Promise<boolean>;
  /** Hands a pairing out once. Null when it is unknown, claimed or expired. */
  claimPairing(id: string, now: Date): Promise<WirePairing | null>;
  addReport(report: Report, day: Day): Promise<void>;
  ping(): Promise<void>;
}

/** The database is down or busy, so the same request may pass later. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}
