import { Gunzip } from 'fflate';

import { MAX_IMPORT_BYTES } from '../../backup/backupFile';
import { littleEndian } from '../../lib/byteReader';
import { sourceOf } from '../../lib/byteSource';
import { forEachPiece, joinBytes } from '../../lib/pieces';
import { ImportError, orDamaged } from '../importError';

/** Deflate expands at most about a thousand times, which bounds the work of one step. */
const STEP_BYTES = 8192;

/** Unpacks without freezing the screen, and stops as soon as there is more than `limit`. */
export async function gunzip(packed: Uint8Array, limit = MAX_IMPORT_BYTES): Promise<Uint8Array> {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Gunzip((piece) => {
    pieces.push(piece);
    size += piece.length;
  });
  await forEachPiece(sourceOf(packed), STEP_BYTES, (piece) => {
    orDamaged(() => stream.push(piece));
    if (size > limit) throw new ImportError('tooLarge');
  });
  orDamaged(() => stream.push(new Uint8Array(0), true));
  // The last four bytes say how long it should be.
  if (size !== littleEndian(packed.subarray(-4))) throw new ImportError('damaged');
  return joinBytes(pieces);
}
