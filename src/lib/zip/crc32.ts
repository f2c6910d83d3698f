const POLYNOMIAL = 0xedb88320;

/** What the low and the high half of a 32-bit word each add to the checksum. */
interface Tables {
  low: Int32Array;
  high: Int32Array;
}

let tables: Tables | undefined;

/**
 * ZIP's checksum, going on from that of the bytes before. It takes four bytes a step, which makes
 * it several times as fast as fflate's where JavaScript is interpreted, as on a phone.
 */
export function crc32(bytes: Uint8Array, before = 0): number {
  const { low, high } = (tables ??= makeTables());
  const wordCount = Math.floor(bytes.length / 4);
  // The copy starts on a word boundary. Its words are little-endian on every phone.
  const words = new Int32Array(new Uint8Array(bytes).buffer, 0, wordCount);

  let crc = ~before;
  for (let index = 0; index < wordCount; index++) {
    crc ^= words[index] as number;
    crc = (low[crc & 0xffff] as number) ^ (high[crc >>> 16] as number);
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = shifted(crc ^ byte, 8);
  return ~crc >>> 0;
}

/** The definition of the checksum, a bit at a time. */
function shifted(value: number, bits: number): number {
  let crc = value;
  for (let bit = 0; bit < bits; bit++) crc = crc & 1 ? (crc >>> 1) ^ POLYNOMIAL : crc >>> 1;
  return crc;
}

function makeTables(): Tables {
  return { low: tableOfShifts(32), high: tableOfShifts(16) };
}

/** `shifted` for every 16-bit value. That of a value is the XOR of those of its bits. */
function tableOfShifts(bits: number): Int32Array {
  const table = new Int32Array(0x10000);
  for (let topBit = 1; topBit < table.length; topBit *= 2) {
    const ofTopBit = shifted(topBit, bits);
    for (let rest = 0; rest < topBit; rest++) {
      table[topBit + rest] = ofTopBit ^ (table[rest] as number);
    }
  }
  return table;
}
