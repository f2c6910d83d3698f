import { ZipError, type RecordKind } from './format';
import { ByteReader } from '../byteReader';

/** Reads a record's little-endian fields in turn. Reading past its end throws a `ZipError`. */
export class Fields extends ByteReader {
  constructor(record: Uint8Array) {
    super(record, () => new ZipError('damaged'));
  }

  /** Reads a signature, and tells whether a whole record of this kind starts with it. */
  opens({ signature, length }: RecordKind): boolean {
    return this.remaining() >= length && this.number(4) === signature;
  }
}

export function uint16(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8);
}

export function uint32(value: number): Uint8Array {
  return Uint8Array.of(value, value >>> 8, value >>> 16, value >>> 24);
}
