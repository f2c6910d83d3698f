import type { ByteSource } from '../byteSource';

/** A stretch of the source. It ends with the source, whatever a damaged header claims. */
export function rangeOf(source: ByteSource, start: number, length = Infinity): ByteSource {
  const size = Math.max(0, Math.min(length, source.size() - start));
  return {
    size: () => size,
    async read(offset, wanted) {
      const available = Math.min(wanted, size - offset);
      return available > 0 ? source.read(start + offset, available) : new Uint8Array(0);
    },
  };
}
