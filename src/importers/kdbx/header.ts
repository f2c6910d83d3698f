// The format is described at https://keepass.info/help/kb/kdbx.html.
import { bytesToHex } from '@noble/ciphers/utils.js';

import { ByteReader } from '../../lib/byteReader';
import { damaged, ImportError } from '../importError';

/** KeePass 1's files share the first half. */
const SIGNATURE = '03d9a29a67fb4bb5';
const END = 0;
/** A real header has a dozen fields, and an inner one has one more for each attachment. */
const MAX_FIELDS = 100_000;

export const OUTER = {
  cipher: 2,
  compression: 3,
  masterSeed: 4,
  aesSeed: 5,
  aesRounds: 6,
  iv: 7,
  streamKey: 8,
  startBytes: 9,
  streamCipher: 10,
  derivation: 11,
};
/** Version 4 has a second header, inside the encryption. */
export const INNER = { streamCipher: 1, streamKey: 2, attachment: 3 };

export interface HeaderFields {
  /** A file that lacks it is damaged. */
  one(id: number): Uint8Array;
  all(id: number): Uint8Array[];
}

export interface Header extends HeaderFields {
  version: 3 | 4;
  bytes: Uint8Array;
}

export function readerOf(bytes: Uint8Array): ByteReader {
  return new ByteReader(bytes, damaged);
}

export function readHeader(file: Uint8Array): Header {
  const reader = readerOf(file);
  if (bytesToHex(reader.bytes(8)) !== SIGNATURE) throw new ImportError('keePassUnsupported');
  reader.skip(2); // The minor version
  const version = reader.number(2);
  if (version !== 3 && version !== 4) throw new ImportError('keePassUnsupported');
  const fields = readFields(reader, version === 3 ? 2 : 4);
  return { ...fields, version, bytes: file.slice(0, reader.position) };
}

export function readFields(reader: ByteReader, lengthBytes: 2 | 4): HeaderFields {
  const fields: { id: number; value: Uint8Array }[] = [];
  while (fields.at(-1)?.id !== END) {
    if (fields.length === MAX_FIELDS) damaged();
    fields.push({ id: reader.number(1), value: reader.bytes(reader.number(lengthBytes)) });
  }
  const all = (wanted: number): Uint8Array[] =>
    fields.filter(({ id }) => id === wanted).map(({ value }) => value);
  // The copy starts on a word boundary, which the stream ciphers need.
  return { all, one: (id) => Uint8Array.from(all(id)[0] ?? damaged()) };
}
