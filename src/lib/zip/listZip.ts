import { Fields } from './fields';
import {
  CENTRAL_HEADER,
  END,
  FLAGS,
  LOCAL_HEADER,
  MAX_UINT16,
  ZIP64_END,
  ZIP64_LOCATOR,
  ZipError,
  type ZipEntry,
} from './format';
import { readCentralHeader, readLocalHeader } from './headers';
import { isClutter } from './names';
import { rangeOf } from './range';
import type { ByteSource } from '../byteSource';
import { forEachInSlices, pause } from '../slices';

/** Room for more than 100,000 entries. */
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;
const HEADERS_BETWEEN_PAUSES = 100;

interface Directory {
  count: number;
  size: number;
  offset: number;
}

export async function isZip(source: ByteSource): Promise<boolean> {
  return new Fields(await source.read(0, LOCAL_HEADER.length)).opens(LOCAL_HEADER);
}

/** The files that the central directory names. It unpacks nothing, and may throw a `ZipError`. */
export async function listZip(zip: ByteSource): Promise<ZipEntry[]> {
  const { count, size, offset } = await findDirectory(zip);
  if (size > MAX_DIRECTORY_BYTES) throw new ZipError('tooLarge');
  if (count * CENTRAL_HEADER.length > size) throw new ZipError('damaged');

  const fields = new Fields(await zip.read(offset, size));
  const entries: ZipEntry[] = [];
  await forEachInSlices(Array.from({ length: count }), () =>
    entries.push(readCentralHeader(fields)),
  );
  if (fields.remaining() > 0) throw new ZipError('damaged');

  // A bomb's entries share their packed bytes, and so claim more of them than there are.
  const packedSize = entries.reduce((sum, entry) => sum + entry.packedSize, 0);
  if (packedSize > offset) throw new ZipError('damaged');
  return entries.filter(({ name }) => !isClutter(name));
}

/**
 * For a ZIP that has lost its directory: the files from its start, for as long as each header says
 * where the next one is. The last may be cut short, and nothing tells how many are missing.
 */
export async function salvageZip(zip: ByteSource): Promise<ZipEntry[]> {
  const entries: ZipEntry[] = [];
  let header = await readLocalHeader(zip, 0);
  while (header && !(header.flags & FLAGS.sizesFollowData) && entries.length < MAX_UINT16) {
    entries.push(header);
    if (entries.length % HEADERS_BETWEEN_PAUSES === 0) await pause();
    header = await readLocalHeader(zip, header.dataOffset + header.packedSize);
  }
  return entries.filter(({ name }) => !isClutter(name));
}

/** A comment of any length may follow the end record, so that has to be searched for. */
async function findDirectory(zip: ByteSource): Promise<Directory> {
  const tailLength = ZIP64_LOCATOR.length + END.length + MAX_UINT16;
  const tailOffset = Math.max(0, zip.size() - tailLength);
  const tail = await zip.read(tailOffset, tailLength);

  for (let at = tail.length - END.length; at >= 0; at--) {
    if (tail[at] !== (END.signature & 0xff)) continue;
    const end = new Fields(tail.subarray(at));
    if (!end.opens(END)) continue;
    const locator = new Fields(tail.subarray(Math.max(0, at - ZIP64_LOCATOR.length), at));
    const directory = locator.opens(ZIP64_LOCATOR)
      ? await readZip64End(zip, locator)
      : readEnd(end, tailOffset + at);
    if (directory) return directory;
  }
  throw new ZipError('damaged');
}

function readEnd(end: Fields, endOffset: number): Directory | null {
  end.skip(6); // Disk numbers, and the count on this disk
  return endingAt(endOffset, { count: end.number(2), size: end.number(4), offset: end.number(4) });
}

async function readZip64End(zip: ByteSource, locator: Fields): Promise<Directory | null> {
  locator.skip(4); // A disk number
  const endOffset = locator.number(8);
  const end = new Fields(await rangeOf(zip, endOffset).read(0, ZIP64_END.length));
  if (!end.opens(ZIP64_END)) return null;
  end.skip(28); // Its own size, versions, disk numbers, and the count on this disk
  return endingAt(endOffset, { count: end.number(8), size: end.number(8), offset: end.number(8) });
}

/** This tells the real end record from one in a comment, or in a ZIP inside this one. */
function endingAt(endOffset: number, directory: Directory): Directory | null {
  return directory.offset + directory.size === endOffset ? directory : null;
}
