import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { zlibSync } from 'fflate';

/** A phone has no canvas, so this paints into plain bytes. */
export interface Painting<Color> {
  fill(color: Color, x: number, y: number, width: number, height: number): void;
  toPng(): Uint8Array;
}

/** The palette gives each colour as six hex digits. The first is the ground. */
export function createPainting<Color extends string>(
  width: number,
  height: number,
  palette: Record<Color, string>,
): Painting<Color> {
  const colors = Object.keys(palette);
  // In a PNG, each row starts with one more byte, which names its filter.
  const stride = width + 1;
  const pixels = new Uint8Array(stride * height);

  return {
    fill(color, x, y, across, down) {
      for (let row = y; row < y + down; row += 1) {
        const start = row * stride + 1 + x;
        pixels.fill(colors.indexOf(color), start, start + across);
      }
    },
    toPng: () =>
      concatBytes(
        hexToBytes('89504e470d0a1a0a'),
        chunk('IHDR', concatBytes(uint32(width), uint32(height), Uint8Array.of(8, 3, 0, 0, 0))),
        chunk('PLTE', hexToBytes(Object.values(palette).join(''))),
        chunk('IDAT', zlibSync(pixels)),
        chunk('IEND', new Uint8Array()),
      ),
  };
}

function chunk(name: string, data: Uint8Array): Uint8Array {
  const body = concatBytes(utf8ToBytes(name), data);
  return concatBytes(uint32(data.length), body, uint32(crc32(body)));
}

function uint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

function crc32(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit += 1) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return ~crc;
}
