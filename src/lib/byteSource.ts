/** Bytes that are read a piece at a time, since there may be too many to hold at once. */
export interface ByteSource {
  size(): number;
  /** Gives fewer bytes when the source ends first. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export function sourceOf(bytes: Uint8Array): ByteSource {
  return {
    size: () => bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function readAll(source: ByteSource): Promise<Uint8Array> {
  return source.read(0, source.size());
}
