import type { PutOutcome, PutRequest } from './putRules';
import type { Report } from '../../src/diagnostics/report';
import type { WireBlob, WirePairing } from '../../src/sync/wire';

/** The SHA-256 of a vault ID, in hex. A store never sees the ID itself. */
export type SpaceKey = string;

export interface Change {
  /** The value of the space's counter when this blob was last written. */
  position: number;
  blob: WireBlob;
}

export interface PageRequest {
  afterPosition: number;
  maxCiphertextBytes: number;
}

/** A space at one instant. An unknown space is empty, with its counter at zero. */
export interface SpacePage {
  epoch: string;
  erased: boolean;
  counter: number;
  /** Of all the space's blobs, and not only those on this page. */
  checksum: string;
  /** Oldest first. The first is always there, and as many more as the limits allow. */
  changes: Change[];
}

/** All that the server keeps. Any method may reject with `DatabaseUnavailableError`. */
export interface Store {
  readPage(space: SpaceKey, request: PageRequest): Promise<SpacePage>;
  /** Applies `judgePut` and its write as one step, with no other write to the space between. */
  putBlob(space: SpaceKey, request: PutRequest): Promise<PutOutcome>;
  /** False when the space was erased already. */
  eraseSpace(space: SpaceKey): Promise<boolean>;
  putPairing(id: string, pairing: WirePairing, expiresAt: Date): Promise<void>;
  /** Hands a pairing out once. Null when it is unknown, claimed or expired. */
  claimPairing(id: string, now: Date): Promise<WirePairing | null>;
  /** `day` is `YYYY-MM-DD`. */
  addReport(report: Report, day: string): Promise<void>;
  ping(): Promise<void>;
}

/** The database is down or busy, so the same request may pass later. */
export class DatabaseUnavailableError extends Error {
  override name = 'DatabaseUnavailableError';
}
