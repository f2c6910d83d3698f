import { crc32 } from './crc32';
import { FLAGS, METHODS, ZipError, type ZipEntry } from './format';
import { readLocalHeader } from './headers';
import { inflated } from './inflate';
import { rangeOf } from './range';
import type { ByteSource } from '../byteSource';
import { forEachPiece } from '../pieces';

const PIECE_BYTES = 64 * 1024;

/** An entry's content, checked against its size and CRC. It may throw a `ZipError`. */
export async function readEntry(
  zip: ByteSource,
  entry: ZipEntry,
  maxBytes: number,
): Promise<Uint8Array> {
  if (entry.size > maxBytes) throw new ZipError('tooLarge');
  const source = await openUnchecked(zip, entry);
  if (source.size() !== entry.size) throw new ZipError('damaged');

  const content = new Uint8Array(entry.size);
  let crc = 0;
  await forEachPiece(source, PIECE_BYTES, (piece, offset) => {
    content.set(piece, offset);
    crc = crc32(piece, crc);
  });
  if (crc !== entry.crc) throw new ZipError('damaged');
  return content;
}

/**
 * An entry's content with no look at its CRC, so only for content that carries a stronger check of
 * its own. Opening and reading may throw a `ZipError`.
 */
export async function openUnchecked(zip: ByteSource, entry: ZipEntry): Promise<ByteSource> {
  const isKnownMethod = Object.values(METHODS).includes(entry.method);
  if (entry.flags & FLAGS.encrypted || !isKnownMethod) throw new ZipError('unsupported');
  const header = await readLocalHeader(zip, entry.offset);
  if (!header) throw new ZipError('damaged');

  const packed = rangeOf(zip, header.dataOffset, entry.packedSize);
  return entry.method === METHODS.stored ? packed : inflated(packed, entry.size);
}
