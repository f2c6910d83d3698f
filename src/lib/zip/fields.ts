import { ZipError, type RecordKind } from './format';

/** Reads a record's little-endian fields in turn. Reading past its end throws a `ZipError`. */
export class Fields {
  private position = 0;

  constructor(private readonly record: Uint8Array) {}

  remaining(): number {
    return this.record.length - this.position;
  }

  bytes(length: number): Uint8Array {
    if (length > this.remaining()) throw new ZipError('damaged');
    this.position += length;
    return this.record.subarray(this.position - length, this.position);
  }

  skip(length: number): void {
    this.bytes(length);
  }

  number(length: 2 | 4 | 8): number {
    return this.bytes(length).reduceRight((value, byte) => value * 256 + byte, 0);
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
