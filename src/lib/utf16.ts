/** Fewer than a call may have arguments. */
const UNITS_AT_ONCE = 4096;

export type ByteOrder = 'littleEndian' | 'bigEndian';

/** Null unless the bytes start with UTF-16's byte-order mark, which is two bytes long. */
export function markedUtf16Order(bytes: Uint8Array): ByteOrder | null {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return 'littleEndian';
  return bytes[0] === 0xfe && bytes[1] === 0xff ? 'bigEndian' : null;
}

/** The phone's TextDecoder knows only UTF-8. A last, odd byte is left out. */
export function decodeUtf16(bytes: Uint8Array, isLittleEndian: boolean): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const count = Math.floor(bytes.length / 2);
  let text = '';
  for (let start = 0; start < count; start += UNITS_AT_ONCE) {
    const length = Math.min(UNITS_AT_ONCE, count - start);
    const units = Array.from({ length }, (_, index) =>
      view.getUint16(2 * (start + index), isLittleEndian),
    );
    text += String.fromCharCode(...units);
  }
  return text;
}
