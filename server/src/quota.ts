import {
  ciphertextBytes,
  MAX_SPACE_BLOBS,
  MAX_SPACE_BYTES,
  type WireBlob,
} from '../../src/sync/wire';

/** Tombstones are kept for good, so wider limits on all blobs together bound a space's storage. */
export const MAX_STORED_BLOBS = 4 * MAX_SPACE_BLOBS;
export const MAX_STORED_BYTES = 2 * MAX_SPACE_BYTES;

/** The app's tombstones take about 250 bytes, and can be a little larger than a short entry. */
export const SMALL_TOMBSTONE_BYTES = 1024;

export interface Usage {
  /** These two include the tombstones. */
  blobCount: number;
  byteCount: number;
  tombstoneCount: number;
  tombstoneBytes: number;
}

export const NO_USAGE: Usage = { blobCount: 0, byteCount: 0, tombstoneCount: 0, tombstoneBytes: 0 };

const LIMITS: { max: number; measure(usage: Usage): number }[] = [
  { max: MAX_SPACE_BLOBS, measure: (usage) => usage.blobCount - usage.tombstoneCount },
  { max: MAX_SPACE_BYTES, measure: (usage) => usage.byteCount - usage.tombstoneBytes },
  { max: MAX_STORED_BLOBS, measure: (usage) => usage.blobCount },
  { max: MAX_STORED_BYTES, measure: (usage) => usage.byteCount },
];

/** A limit stops only a blob that adds to what it measures, so a full space can always shrink. */
export function hasRoom(usage: Usage, stored: WireBlob | undefined, blob: WireBlob): boolean {
  const isDeletion = blob.deleted && stored?.deleted === false;
  if (isDeletion && ciphertextBytes(blob) <= SMALL_TOMBSTONE_BYTES) return true;

  const after = usageAfter(usage, stored, blob);
  return LIMITS.every(({ max, measure }) => measure(after) <= Math.max(max, measure(usage)));
}

/** The usage once `blob` has taken the place of `stored`. */
export function usageAfter(usage: Usage, stored: WireBlob | undefined, blob: WireBlob): Usage {
  const added = usageOf(blob);
  const freed = stored ? usageOf(stored) : NO_USAGE;
  return {
    blobCount: usage.blobCount + added.blobCount - freed.blobCount,
    byteCount: usage.byteCount + added.byteCount - freed.byteCount,
    tombstoneCount: usage.tombstoneCount + added.tombstoneCount - freed.tombstoneCount,
    tombstoneBytes: usage.tombstoneBytes + added.tombstoneBytes - freed.tombstoneBytes,
  };
}

function usageOf(blob: WireBlob): Usage {
  const bytes = ciphertextBytes(blob);
  return {
    blobCount: 1,
    byteCount: bytes,
    tombstoneCount: blob.deleted ? 1 : 0,
    tombstoneBytes: blob.deleted ? bytes : 0,
  };
}
