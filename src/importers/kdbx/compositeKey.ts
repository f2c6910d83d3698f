import { bytesToUtf8, concatBytes, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/webcrypto.js';
import { base64 } from '@scure/base';

import { KEY_BYTES } from '../../security/aes';
import { childNamed, childText, parseXml } from '../formats/xml';
import type { Reading } from '../sourceItem';

/** A key file that is longer is no XML key, but some other file whose hash counts. */
const MAX_XML_BYTES = 4096;

/** The keys to try. Beside a key file, KeePass tells no password from an empty one, and we cannot. */
export async function compositeKeys({ password = '', keyFile }: Reading): Promise<Uint8Array[]> {
  const ofPassword = await sha256(utf8ToBytes(password));
  if (!keyFile) return [await sha256(ofPassword)];

  const ofFile = await keyIn(keyFile);
  const ofBoth = await sha256(concatBytes(ofPassword, ofFile));
  return password === '' ? [await sha256(ofFile), ofBoth] : [ofBoth];
}

async function keyIn(file: Uint8Array): Promise<Uint8Array> {
  if (file.length === KEY_BYTES) return file;
  const text = file.length <= MAX_XML_BYTES ? bytesToUtf8(file) : '';
  if (file.length === 2 * KEY_BYTES && /^[\da-f]{64}$/i.test(text)) return hexToBytes(text);
  return (await keyInXml(text).catch(() => null)) ?? sha256(file);
}

async function keyInXml(text: string): Promise<Uint8Array | null> {
  const top = await parseXml(text);
  if (top.name !== 'KeyFile') return null;
  const data = childText(childNamed(top, 'Key'), 'Data').replace(/\s/g, '');
  const isHex = childText(childNamed(top, 'Meta'), 'Version').trim().startsWith('2');
  return isHex ? hexToBytes(data) : base64.decode(data);
}
