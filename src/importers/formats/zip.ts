import { equalBytes } from '@noble/ciphers/utils.js';
import { Inflate, strToU8, unzipSync, type UnzipFileInfo } from 'fflate';

import { MAX_IMPORT_BYTES } from '../../backup/backupFile';
import { forEachInSlices } from '../../lib/slices';
import { ImportError, orDamaged } from '../importError';

export type ZipFile = UnzipFileInfo;

const STORED = 0;
/** Deflate expands at most about a thousand times, which bounds the work of one step. */
const STEP_BYTES = 4096;

/** The header before each file's data: PKWARE's APPNOTE, section 4.3.7. */
const HEADER = { signature: 0x04034b50, nameLengthAt: 26, extraLengthAt: 28, length: 30 };
const SIGNATURE_START = HEADER.signature & 0xff;

/** Reads the directory and unpacks nothing. */
export function listZip(zip: Uint8Array): ZipFile[] {
  const files: ZipFile[] = [];
  const filter = (file: ZipFile): boolean => {
    files.push(file);
    return false;
  };
  orDamaged(() => unzipSync(zip, { filter }));
  return files;
}

export async function unpack(zip: Uint8Array, files: ZipFile[]): Promise<Uint8Array[]> {
  const size = files.reduce((sum, file) => sum + file.originalSize, 0);
  if (size > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');

  const contents: Uint8Array[] = [];
  for (const file of files) {
    const packed = packedBytes(zip, file);
    const content = file.compression === STORED ? packed : await inflate(packed, file.originalSize);
    if (content.length !== file.originalSize) throw new ImportError('damaged');
    contents.push(content);
  }
  return contents;
}

/** `unzipSync` would freeze the screen, and cut short a file that is larger than it claims. */
async function inflate(packed: Uint8Array, claimedSize: number): Promise<Uint8Array> {
  const content = new Uint8Array(claimedSize);
  let size = 0;
  const inflater = new Inflate((piece) => {
    // This throws as soon as the file outgrows its claim.
    content.set(piece, size);
    size += piece.length;
  });

  const stepCount = Math.ceil(packed.length / STEP_BYTES);
  const starts = Array.from({ length: stepCount }, (_, step) => step * STEP_BYTES);
  await forEachInSlices(starts, (start) => {
    const end = start + STEP_BYTES;
    orDamaged(() => inflater.push(packed.subarray(start, end), end >= packed.length));
  });
  return content.subarray(0, size);
}

/** fflate's listing does not say where a file starts, so this looks for its header. */
function packedBytes(zip: Uint8Array, file: ZipFile): Uint8Array {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const name = strToU8(file.name);
  const last = zip.length - HEADER.length;
  for (let at = 0; at !== -1 && at <= last; at = zip.indexOf(SIGNATURE_START, at + 1)) {
    if (view.getUint32(at, true) !== HEADER.signature) continue;
    const nameEnd = at + HEADER.length + view.getUint16(at + HEADER.nameLengthAt, true);
    if (!equalBytes(zip.subarray(at + HEADER.length, nameEnd), name)) continue;
    const start = nameEnd + view.getUint16(at + HEADER.extraLengthAt, true);
    return zip.subarray(start, start + file.size);
  }
  throw new ImportError('damaged');
}
