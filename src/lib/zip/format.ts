/** `unsupported` is an entry that is encrypted, or packed by another method than deflate. */
export type ZipErrorReason = 'damaged' | 'tooLarge' | 'unsupported';

export class ZipError extends Error {
  override name = 'ZipError';

  constructor(readonly reason: ZipErrorReason) {
    super(reason);
  }
}

/** A file in a ZIP, as a header describes it. */
export interface ZipEntry {
  /** With forward slashes. It may hold anything, so never write to it as a path. */
  name: string;
  flags: number;
  method: number;
  crc: number;
  packedSize: number;
  size: number;
  /** Where its local header starts. */
  offset: number;
}

export const METHODS = { stored: 0, deflated: 8 };
export const FLAGS = { encrypted: 0x1, sizesFollowData: 0x8, utf8: 0x800 };

export interface RecordKind {
  signature: number;
  /** Without the name, extra field or comment that may follow. */
  length: number;
}

// The records and their fields are those of PKWARE's APPNOTE, section 4.3.
export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
export const ZIP64_END = { signature: 0x06064b50, length: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
export const END = { signature: 0x06054b50, length: 22 };

export const MAX_UINT16 = 0xffff;
/** In place of a size or an offset, it says that a ZIP64 field has the real one. */
export const MAX_UINT32 = 0xffffffff;
