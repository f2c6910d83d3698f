import { MAX_IMPORT_BYTES } from '../../backup/backupFile';
import { sourceOf } from '../../lib/byteSource';
import { ZipError, type ZipEntry } from '../../lib/zip/format';
import { listZip } from '../../lib/zip/listZip';
import { readEntry } from '../../lib/zip/readEntry';
import { ImportError } from '../importError';

export function filesIn(zip: Uint8Array): Promise<ZipEntry[]> {
  return listZip(sourceOf(zip)).catch(refuse);
}

export async function unpack(zip: Uint8Array, files: ZipEntry[]): Promise<Uint8Array[]> {
  const size = files.reduce((sum, file) => sum + file.size, 0);
  if (size > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');

  const contents: Uint8Array[] = [];
  for (const file of files) {
    contents.push(await readEntry(sourceOf(zip), file, MAX_IMPORT_BYTES).catch(refuse));
  }
  return contents;
}

function refuse(error: unknown): never {
  if (!(error instanceof ZipError)) throw error;
  throw new ImportError(error.reason === 'tooLarge' ? 'tooLarge' : 'damaged');
}
