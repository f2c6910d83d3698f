import { compositeKeys } from './compositeKey';
import { derivationOf } from './derivation';
import { INNER, OUTER, readerOf, readFields, readHeader, type Header } from './header';
import { checkHeader, openPayload } from './payload';
import { unprotectorOf } from './protectedValues';
import { littleEndian } from '../../lib/byteReader';
import { gunzip } from '../formats/gzip';
import { decodeText } from '../formats/text';
import { ImportError, orDamaged } from '../importError';
import type { Export, Reading } from '../sourceItem';
import { readKeePass } from '../sources/keePass';

/** Opens a KeePass database of version 3.1 or 4. */
export async function readKdbx(file: Uint8Array, reading: Reading): Promise<Export> {
  const header = readHeader(file);
  const packed = await unlock(header, file.subarray(header.bytes.length), reading);
  const isPacked = littleEndian(header.one(OUTER.compression)) !== 0;
  const payload = isPacked ? await gunzip(packed) : packed;

  if (header.version === 3) {
    const unprotect = unprotectorOf(header.one(OUTER.streamCipher), header.one(OUTER.streamKey));
    return readKeePass(xmlIn(payload), reading.crypto, {
      unprotect,
      unsignedHeader: header.bytes,
    });
  }
  const reader = readerOf(payload);
  const inner = readFields(reader, 4);
  return readKeePass(xmlIn(reader.bytes()), reading.crypto, {
    unprotect: unprotectorOf(inner.one(INNER.streamCipher), inner.one(INNER.streamKey)),
    // Each starts with a byte of flags.
    attachments: inner.all(INNER.attachment).map((value) => value.subarray(1)),
  });
}

/** The key has fitted, so anything but KeePass's XML means that the file is damaged. */
function xmlIn(payload: Uint8Array): string {
  const xml = orDamaged(() => decodeText(payload));
  if (!xml.includes('<KeePassFile')) throw new ImportError('damaged');
  return xml;
}

async function unlock(header: Header, body: Uint8Array, reading: Reading): Promise<Uint8Array> {
  await checkHeader(header, body);
  const derive = derivationOf(header, reading.crypto);
  if (reading.password === undefined && !reading.keyFile) throw new ImportError('needsKey');

  for (const key of await compositeKeys(reading)) {
    const payload = await openPayload(header, body, await derive(key));
    if (payload) return payload;
  }
  throw new ImportError('wrongKey');
}
