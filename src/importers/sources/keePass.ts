import { bytesToHex } from '@noble/ciphers/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';

import { bytesIn, fileOf, readFilePool } from './keePassFiles';
import { referenceResolver, type KeePassItem } from './keePassReferences';
import { UNREAD_ELEMENTS } from './keePassUnread';
import { decodeBase64 } from '../../lib/base64';
import { littleEndian } from '../../lib/byteReader';
import type { Crypto } from '../../services/crypto';
import { localDay, parseTime } from '../formats/times';
import { childNamed, childrenNamed, childText, parseXml, type XmlElement } from '../formats/xml';
import { ImportError, orDamaged } from '../importError';
import {
  checkItemCount,
  isFilled,
  sourceField,
  type Export,
  type Skipped,
  type SourceField,
  type SourceItem,
} from '../sourceItem';

type Place = Pick<SourceItem, 'folder' | 'trashed'>;

const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

const PASSKEY_PREFIX = 'KPEX_PASSKEY_';
const EIGHT_BYTES_IN_BASE64 = /^[A-Za-z\d+/]{10}A=$/;
const SECONDS_FROM_YEAR_1_TO_1970 = 62_135_596_800;

/** What the XML inside a database needs from around it. */
export interface Envelope {
  unprotect(value: Uint8Array): Uint8Array;
  attachments?: Uint8Array[];
  /** In version 3, only a hash in the XML shows a change to the header, and so to every password. */
  unsignedHeader?: Uint8Array;
}

export async function readKeePass(
  xml: string,
  crypto: Crypto,
  envelope?: Envelope,
): Promise<Export> {
  const found: { item: KeePassItem; binaries: XmlElement[]; group: XmlElement }[] = [];
  const file = await parseXml(xml, {
    name: 'Entry',
    take(entry, group) {
      found.push({
        item: toSourceItem(entry, crypto),
        binaries: childrenNamed(entry, 'Binary'),
        group,
      });
      checkItemCount(found.length);
    },
    marked: {
      attribute: 'Protected',
      take: (element, parent) => unprotect(element, parent, crypto, envelope),
    },
    unread: UNREAD_ELEMENTS,
  });
  if (file.name !== 'KeePassFile') throw new ImportError('unknownFile');
  const meta = childNamed(file, 'Meta');
  const headerHash = childText(meta, 'HeaderHash');
  const header = envelope?.unsignedHeader;
  if (header && headerHash && headerHash !== crypto.toBase64(sha256(header)))
    throw new ImportError('damaged');

  const places = placesOfGroups(file);
  const pool = await readFilePool(meta, envelope?.attachments ?? [], crypto);
  const resolve = referenceResolver(found.map(({ item }) => item));
  const items = found.map(({ item, binaries, group }) => {
    const place = places.get(group);
    if (!place) throw new ImportError('damaged');
    return () => ({
      ...resolve(item),
      ...place,
      files: binaries.map((binary) => fileOf(binary, pool, crypto)),
    });
  });
  return { source: 'KeePass', items, skipped: notesOutsideEntries(meta, [...places.keys()]) };
}

/** Leaves the element as an XML export would have it. */
function unprotect(
  element: XmlElement,
  parent: XmlElement,
  crypto: Crypto,
  envelope?: Envelope,
): void {
  if (element.attributes.Protected?.toLowerCase() !== 'true') return;
  // The XML was taken out of a database, where these values are still encrypted.
  if (!envelope) throw new ImportError('keePassDatabase');
  const plain = envelope.unprotect(bytesIn(element, crypto));
  element.text =
    parent.name === 'String' ? orDamaged(() => decoder.decode(plain)) : crypto.toBase64(plain);
  element.attributes.ProtectInMemory = 'True';
}

function placesOfGroups(file: XmlElement): Map<XmlElement, Place> {
  const binId = childText(childNamed(file, 'Meta'), 'RecycleBinUUID').trim();
  const places = new Map<XmlElement, Place>();

  function visit(group: XmlElement, path: string[], isInBin: boolean): void {
    const isBin = binId !== '' && childText(group, 'UUID').trim() === binId;
    const trashed = isBin || isInBin;
    places.set(group, { folder: path.filter(isFilled).join('/'), trashed });
    for (const inner of childrenNamed(group, 'Group')) {
      visit(inner, [...path, childText(inner, 'Name')], trashed);
    }
  }

  // The top group is the database itself, and not a folder.
  for (const top of childrenNamed(childNamed(file, 'Root'), 'Group')) visit(top, [], false);
  return places;
}

function notesOutsideEntries(meta: XmlElement | undefined, groups: XmlElement[]): Skipped[] {
  const notes = [
    { title: childText(meta, 'DatabaseName'), note: childText(meta, 'DatabaseDescription') },
    ...groups.map((group) => ({
      title: childText(group, 'Name'),
      note: childText(group, 'Notes'),
    })),
  ];
  return notes
    .filter(({ note }) => isFilled(note))
    .map(({ title }) => ({ title: title || 'KeePass', reason: 'outsideItems', whole: false }));
}

function toSourceItem(entry: XmlElement, crypto: Crypto): KeePassItem {
  // Only History may hold further entries. One directly inside would be lost in silence.
  if (childNamed(entry, 'Entry')) throw new ImportError('damaged');

  const times = childNamed(entry, 'Times');
  const leftBehind = {
    oldVersions: childNamed(childNamed(entry, 'History'), 'Entry') !== undefined,
    passkey: false,
  };
  const uuid = childText(entry, 'UUID').trim();
  const item: KeePassItem = {
    uuid: () => bytesToHex(decodeBase64(crypto, uuid) ?? new Uint8Array(0)),
    title: '',
    fields: [],
    tags: childText(entry, 'Tags'),
    createdAt: timeOf(childText(times, 'CreationTime'), crypto),
    changedAt: timeOf(childText(times, 'LastModificationTime'), crypto),
    leftBehind,
  };

  for (const field of childrenNamed(entry, 'String').map(toField)) {
    if (field.label === 'Title' && !item.title) item.title = field.value;
    else if (field.label === 'Notes' && !item.note) item.note = field.value;
    else if (field.label.startsWith(PASSKEY_PREFIX)) leftBehind.passkey = true;
    else item.fields.push(field);
  }
  item.fields.push(sourceField('Override URL', childText(entry, 'OverrideURL')));
  if (childText(times, 'Expires').trim().toLowerCase() === 'true') {
    item.fields.push(expiryField(childText(times, 'ExpiryTime'), crypto));
  }
  return item;
}

function toField(pair: XmlElement): SourceField {
  const attributes = childNamed(pair, 'Value')?.attributes;
  const field = sourceField(childText(pair, 'Key'), childText(pair, 'Value'));
  field.isConcealed = attributes?.ProtectInMemory === 'True';
  return field;
}

function expiryField(time: string, crypto: Crypto): SourceField {
  return { ...sourceField('Expires', localDay(timeOf(time, crypto)) ?? time), isDate: true };
}

/** KeePass writes ISO times. KeePassXC may write the seconds since the year 1, in base64. */
function timeOf(time: string, crypto: Crypto): number {
  if (!EIGHT_BYTES_IN_BASE64.test(time)) return parseTime(time);
  const seconds = littleEndian(crypto.fromBase64(time));
  return (seconds - SECONDS_FROM_YEAR_1_TO_1970) * 1000;
}
