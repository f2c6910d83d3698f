import type { ByteSource } from './byteSource';
import { forEachInSlices } from './slices';

/** Goes through all of a source in order, without holding it or freezing the screen. */
export function forEachPiece(
  source: ByteSource,
  pieceBytes: number,
  work: (piece: Uint8Array, offset: number) => unknown,
): Promise<void> {
  const count = Math.ceil(source.size() / pieceBytes);
  const offsets = Array.from({ length: count }, (_, index) => index * pieceBytes);
  return forEachInSlices(offsets, async (offset) =>
    work(await source.read(offset, pieceBytes), offset),
  );
}

/** Unlike `concatBytes`, it takes more pieces than a call can have arguments. */
export function joinBytes(pieces: Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}
