import { MAX_SPACE_FILE_BYTES, MAX_SPACE_PARTS } from '../../src/sync/wire';

export interface FileUsage {
  partCount: number;
  partBytes: number;
}

/** `storedBytes` is the size of the part that this one replaces, so a full space can mend a part. */
export function hasRoomForPart(
  { partCount, partBytes }: FileUsage,
  storedBytes: number | undefined,
  bytes: number,
): boolean {
  if (storedBytes === undefined && partCount >= MAX_SPACE_PARTS) return false;
  return partBytes - (storedBytes ?? 0) + bytes <= MAX_SPACE_FILE_BYTES;
}
