import { Fields } from './fields';
import { CENTRAL_HEADER, LOCAL_HEADER, MAX_UINT32, ZipError, type ZipEntry } from './format';
import { decodeName } from './names';
import { rangeOf } from './range';
import type { ByteSource } from '../byteSource';

const ZIP64_EXTRA_ID = 1;

export interface LocalHeader extends ZipEntry {
  dataOffset: number;
}

/** The run of fields that a local and a central header have in common. */
interface SharedFields extends Omit<ZipEntry, 'name' | 'offset'> {
  nameLength: number;
  extraLength: number;
}

export function readCentralHeader(fields: Fields): ZipEntry {
  if (!fields.opens(CENTRAL_HEADER)) throw new ZipError('damaged');
  fields.skip(2); // The writer's version
  const { nameLength, extraLength, ...shared } = readSharedFields(fields);
  const commentLength = fields.number(2);
  fields.skip(8); // The disk and the file's attributes
  const offset = fields.number(4);
  const name = decodeName(fields.bytes(nameLength));
  const extra = fields.bytes(extraLength);
  fields.skip(commentLength);
  return widened({ ...shared, name, offset }, extra);
}

/** Null when no whole header starts there. */
export async function readLocalHeader(
  zip: ByteSource,
  offset: number,
): Promise<LocalHeader | null> {
  const record = rangeOf(zip, offset);
  const fields = new Fields(await record.read(0, LOCAL_HEADER.length));
  if (!fields.opens(LOCAL_HEADER)) return null;
  const { nameLength, extraLength, ...shared } = readSharedFields(fields);
  const rest = await record.read(LOCAL_HEADER.length, nameLength + extraLength);
  if (rest.length < nameLength + extraLength) return null;

  const name = decodeName(rest.subarray(0, nameLength));
  const entry = widened({ ...shared, name, offset }, rest.subarray(nameLength));
  return { ...entry, dataOffset: offset + LOCAL_HEADER.length + rest.length };
}

function readSharedFields(fields: Fields): SharedFields {
  fields.skip(2); // The version that a reader needs
  const flags = fields.number(2);
  const method = fields.number(2);
  fields.skip(4); // The time and date
  return {
    flags,
    method,
    crc: fields.number(4),
    packedSize: fields.number(4),
    size: fields.number(4),
    nameLength: fields.number(2),
    extraLength: fields.number(2),
  };
}

/** Some writers move these numbers to the ZIP64 field however small they are. */
function widened(entry: ZipEntry, extra: Uint8Array): ZipEntry {
  const moved = (['size', 'packedSize', 'offset'] as const).filter(
    (key) => entry[key] === MAX_UINT32,
  );
  if (moved.length === 0) return entry;
  const wide = zip64FieldIn(new Fields(extra));
  return { ...entry, ...Object.fromEntries(moved.map((key) => [key, wide.number(8)])) };
}

function zip64FieldIn(extra: Fields): Fields {
  while (extra.number(2) !== ZIP64_EXTRA_ID) extra.skip(extra.number(2));
  return new Fields(extra.bytes(extra.number(2)));
}
