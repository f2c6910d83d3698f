import { markedUtf16Order, decodeUtf16 } from '../../lib/utf16';

/** Short enough for one text view, and for decoding between two frames. */
const BLOCK_UNITS = 2048;
/** How far past its length a block may run to finish its line. */
const REST_OF_LINE_UNITS = 1024;
const LINE_FEED = 0x0a;

/** A text file in blocks, each of which is decoded only when it is read. */
export interface TextBlocks {
  count: number;
  read(index: number): string;
}

/** A text's code units: bytes in UTF-8, and pairs of them in UTF-16. */
interface Units {
  length: number;
  at(index: number): number;
  /** False for a unit in the middle of a character. */
  startsCharacter(unit: number): boolean;
  decode(start: number, end: number): string;
}

/** Reads UTF-16 after a byte-order mark, and otherwise UTF-8. */
export function textBlocksOf(bytes: Uint8Array): TextBlocks {
  const units = unitsOf(bytes);

  function startOf(block: number): number {
    if (block === 0) return 0;
    const from = block * BLOCK_UNITS;
    for (let index = from; index < from + REST_OF_LINE_UNITS; index += 1) {
      if (index >= units.length) return units.length;
      if (units.at(index - 1) === LINE_FEED) return index;
    }
    return from + ([0, 1, 2, 3].find((step) => units.startsCharacter(units.at(from + step))) ?? 0);
  }

  const most = Math.ceil(units.length / BLOCK_UNITS);
  return {
    count: most > 1 && startOf(most - 1) === units.length ? most - 1 : most,
    read: (block) =>
      units
        .decode(startOf(block), startOf(block + 1))
        .replace(/\r\n?/g, '\n')
        .replace(/\n$/, ''),
  };
}

function unitsOf(bytes: Uint8Array): Units {
  const order = markedUtf16Order(bytes);
  if (order) return utf16(bytes.subarray(2), order === 'littleEndian');
  return {
    length: bytes.length,
    at: (index) => bytes[index] ?? 0,
    startsCharacter: (unit) => unit < 0x80 || unit > 0xbf,
    decode: (start, end) => new TextDecoder().decode(bytes.subarray(start, end)),
  };
}

function utf16(bytes: Uint8Array, isLittleEndian: boolean): Units {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    length: Math.floor(bytes.length / 2),
    at: (index) => view.getUint16(2 * index, isLittleEndian),
    startsCharacter: (unit) => unit < 0xdc00 || unit > 0xdfff,
    decode: (start, end) => decodeUtf16(bytes.subarray(2 * start, 2 * end), isLittleEndian),
  };
}
