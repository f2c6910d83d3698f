/** Reads bytes and little-endian numbers in turn. */
export class ByteReader {
  position = 0;

  constructor(
    private readonly source: Uint8Array,
    /** What to throw when the bytes end too soon. */
    private readonly tooShort: () => Error,
  ) {}

  remaining(): number {
    return this.source.length - this.position;
  }

  bytes(length = this.remaining()): Uint8Array {
    if (length > this.remaining()) throw this.tooShort();
    this.position += length;
    return this.source.subarray(this.position - length, this.position);
  }

  skip(length: number): void {
    this.bytes(length);
  }

  number(length: 1 | 2 | 4 | 8): number {
    return littleEndian(this.bytes(length));
  }
}

export function littleEndian(bytes: Uint8Array): number {
  return bytes.reduceRight((value, byte) => value * 256 + byte, 0);
}
