import { MAX_IMPORT_BYTES } from '../../backup/backupFile';
import { decodeBase64 } from '../../lib/base64';
import type { Crypto } from '../../services/crypto';
import { gunzip } from '../formats/gzip';
import { childNamed, childrenNamed, childText, type XmlElement } from '../formats/xml';
import { ImportError } from '../importError';
import type { SourceFile } from '../sourceItem';

/** A database keeps each attachment once, and its entries name it by a number. */
export type FilePool = Map<string | undefined, Uint8Array>;

/** Version 4 keeps them outside the XML. Version 3 and XML exports have them under Meta. */
export async function readFilePool(
  meta: XmlElement | undefined,
  outside: Uint8Array[],
  crypto: Crypto,
): Promise<FilePool> {
  const pool: FilePool = new Map(outside.map((bytes, index) => [String(index), bytes]));
  let room = MAX_IMPORT_BYTES;
  for (const binary of childrenNamed(childNamed(meta, 'Binaries'), 'Binary')) {
    const stored = bytesIn(binary, crypto);
    const isPacked = binary.attributes.Compressed?.toLowerCase() === 'true' && stored.length > 0;
    const bytes = isPacked ? await gunzip(stored, room) : stored;
    room -= bytes.length;
    pool.set(binary.attributes.ID, bytes);
  }
  return pool;
}

export function fileOf(binary: XmlElement, pool: FilePool, crypto: Crypto): SourceFile | undefined {
  const value = childNamed(binary, 'Value');
  const number = value?.attributes.Ref;
  const bytes = value && number === undefined ? bytesIn(value, crypto) : pool.get(number);
  return bytes && { name: childText(binary, 'Key'), bytes };
}

export function bytesIn({ text }: XmlElement, crypto: Crypto): Uint8Array {
  const bytes = decodeBase64(crypto, text.replace(/\s/g, ''));
  if (!bytes) throw new ImportError('damaged');
  return bytes;
}
