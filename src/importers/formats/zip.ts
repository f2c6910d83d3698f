import { MAX_IMPORT_BYTES } from '../../backup/backupFile';
import { sourceOf } from '../../lib/byteSource';
import { forEachInSlices } from '../../lib/slices';
import { ZipError } from '../../lib/zip/format';
import { listZip } from '../../lib/zip/listZip';
import { readEntry } from '../../lib/zip/readEntry';
import { ImportError } from '../importError';
import type { SourceFile } from '../sourceItem';

/** The files of a ZIP. It keeps track of which were used, so that the rest can be listed. */
export class Archive {
  private readonly used = new Set<string>();

  constructor(private readonly contents = new Map<string, Uint8Array>()) {}

  paths(pattern = /^/): string[] {
    return [...this.contents.keys()].filter((path) => pattern.test(path));
  }

  /** Looks at a file without counting it as used. */
  peek(path: string): Uint8Array | undefined {
    return this.contents.get(path);
  }

  /** Undefined when the ZIP lacks it. */
  take(path: string, name = path.slice(path.lastIndexOf('/') + 1)): SourceFile | undefined {
    const bytes = this.contents.get(path);
    this.used.add(path);
    return bytes && { name, bytes };
  }

  /** For the other app's bookkeeping, which is not worth listing. */
  ignore(pattern: RegExp): void {
    for (const path of this.paths(pattern)) this.used.add(path);
  }

  unusedPaths(): string[] {
    return this.paths().filter((path) => !this.used.has(path));
  }
}

/** Unpacks every file, and checks its CRC. */
export async function openArchive(zip: Uint8Array): Promise<Archive> {
  const entries = await listZip(sourceOf(zip)).catch(refuse);
  const size = entries.reduce((sum, entry) => sum + entry.size, 0);
  if (size > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');

  const contents = new Map<string, Uint8Array>();
  await forEachInSlices(entries, async (entry) => {
    // Of two files with one name, one would be lost in silence.
    if (contents.has(entry.name)) throw new ImportError('damaged');
    contents.set(entry.name, await readEntry(sourceOf(zip), entry, MAX_IMPORT_BYTES).catch(refuse));
  });
  return new Archive(contents);
}

/** Such as "Proton Pass/" for "Proton Pass/data.json". It is empty at the top. */
export function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function refuse(error: unknown): never {
  if (!(error instanceof ZipError)) throw error;
  throw new ImportError(error.reason === 'tooLarge' ? 'tooLarge' : 'damaged');
}
