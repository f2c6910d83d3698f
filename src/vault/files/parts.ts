import {
  decrypt,
  encrypt,
  joinSealed,
  NONCE_BYTES,
  splitSealed,
  TAG_BYTES,
} from '../../security/aes';
import type { Crypto } from '../../services/crypto';
import type { FileRef } from '../model/fileRef';

export const PART_BYTES = 131_072;
const SEAL_BYTES = NONCE_BYTES + TAG_BYTES;
/** Of every part but a file's last, which may be shorter. */
export const SEALED_PART_BYTES = PART_BYTES + SEAL_BYTES;

/** A part's index, or the thumbnail. */
export type Piece = number | 'thumbnail';

/** An empty file has one part too. */
export function partCount({ bytes }: FileRef): number {
  return Math.max(1, Math.ceil(bytes / PART_BYTES));
}

export function partIndexes(file: FileRef): number[] {
  return Array.from({ length: partCount(file) }, (_, index) => index);
}

/** The size of the file's sealed parts, end to end. */
export function sealedSize(file: FileRef): number {
  return file.bytes + partCount(file) * SEAL_BYTES;
}

export async function sealPiece(
  crypto: Crypto,
  file: FileRef,
  piece: Piece,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const key = crypto.fromBase64(file.key);
  return joinSealed(await encrypt(crypto, key, plaintext, associatedData(file, piece)));
}

/** Null when it was altered, or is another piece. */
export function openPiece(
  crypto: Crypto,
  file: FileRef,
  piece: Piece,
  sealed: Uint8Array,
): Promise<Uint8Array | null> {
  return decrypt(crypto.fromBase64(file.key), splitSealed(sealed), associatedData(file, piece));
}

/** Binds a part to its place, so that nobody can reorder a file or cut it short. */
function associatedData(file: FileRef, piece: Piece): string {
  return piece === 'thumbnail'
    ? `thumbnail|1|${file.id}`
    : `file|1|${file.id}|${piece}|${partCount(file)}`;
}
