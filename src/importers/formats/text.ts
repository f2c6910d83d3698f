import { decodeUtf16, markedUtf16Order, type ByteOrder } from '../../lib/utf16';
import { ImportError } from '../importError';

const LONE_SURROGATE = /[\ud800-\udfff]/u;

/** Reads UTF-8 and UTF-16. Any other encoding would be a guess, which could change a password. */
export function decodeText(bytes: Uint8Array): string {
  const order = markedUtf16Order(bytes) ?? unmarkedUtf16Order(bytes);
  let decoded: string;
  try {
    decoded = order
      ? decodeUtf16(bytes, order === 'littleEndian').replace(/^\uFEFF/, '')
      : new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('notUtf8');
  }
  const isHalfALetter = order && (bytes.length % 2 === 1 || LONE_SURROGATE.test(decoded));
  if (isHalfALetter || decoded.includes('\0')) throw new ImportError('notUtf8');
  return decoded;
}

/** For the files of a ZIP, where one in another encoding must not keep the others out. */
export function textOrNull(bytes: Uint8Array = new Uint8Array()): string | null {
  try {
    return decodeText(bytes);
  } catch {
    return null;
  }
}

/** Without a byte-order mark, UTF-16 shows by the zero beside each of the first two letters. */
function unmarkedUtf16Order(bytes: Uint8Array): ByteOrder | null {
  if (bytes[1] === 0 && bytes[3] === 0) return 'littleEndian';
  return bytes[0] === 0 && bytes[2] === 0 ? 'bigEndian' : null;
}
