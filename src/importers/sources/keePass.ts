import { base64 } from '@scure/base';
import dayjs from 'dayjs';

import { childNamed, childrenNamed, childText, parseXml, type XmlElement } from '../formats/xml';
import { ImportError } from '../importError';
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

const PASSKEY_PREFIX = 'KPEX_PASSKEY_';
const EIGHT_BYTES_IN_BASE64 = /^[A-Za-z\d+/]{10}A=$/;
const SECONDS_FROM_YEAR_1_TO_1970 = 62_135_596_800;

export async function readKeePass(xml: string): Promise<Export> {
  if (!xml.includes('<KeePassFile')) throw new ImportError('unknownFile');

  const found: { item: SourceItem; group: XmlElement }[] = [];
  const file = await parseXml(xml, {
    name: 'Entry',
    take(entry, group) {
      found.push({ item: toSourceItem(entry), group });
      checkItemCount(found.length);
    },
  });
  if (file.name !== 'KeePassFile') throw new ImportError('unknownFile');

  const places = placesOfGroups(file);
  const items = found.map(({ item, group }) => {
    const place = places.get(group);
    if (!place) throw new ImportError('damaged');
    return () => ({ ...item, ...place });
  });
  return { source: 'KeePass', items, skipped: skippedNotes([...places.keys()]) };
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

function skippedNotes(groups: XmlElement[]): Skipped[] {
  return groups
    .filter((group) => isFilled(childText(group, 'Notes')))
    .map((group) => ({ title: childText(group, 'Name'), reason: 'outsideItems', whole: false }));
}

function toSourceItem(entry: XmlElement): SourceItem {
  // Only History may hold further entries. One directly inside would be lost in silence.
  if (childNamed(entry, 'Entry')) throw new ImportError('damaged');

  const times = childNamed(entry, 'Times');
  const leftBehind = {
    attachment: childNamed(entry, 'Binary') !== undefined,
    oldVersions: childNamed(childNamed(entry, 'History'), 'Entry') !== undefined,
    passkey: false,
  };
  const item: SourceItem = {
    title: '',
    fields: [],
    tags: childText(entry, 'Tags'),
    changedAt: parseTime(childText(times, 'LastModificationTime')),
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
    item.fields.push(expiryField(childText(times, 'ExpiryTime')));
  }
  return item;
}

function toField(pair: XmlElement): SourceField {
  const attributes = childNamed(pair, 'Value')?.attributes;
  // The XML from inside a database, where these values are still encrypted.
  if (attributes?.Protected === 'True') throw new ImportError('keePassDatabase');
  const field = sourceField(childText(pair, 'Key'), childText(pair, 'Value'));
  field.isConcealed = attributes?.ProtectInMemory === 'True';
  return field;
}

function expiryField(time: string): SourceField {
  const day = dayjs(parseTime(time));
  const value = day.isValid() ? day.format('YYYY-MM-DD') : time;
  return { ...sourceField('Expires', value), isDate: true };
}

/** KeePass writes ISO times. KeePassXC may write the seconds since the year 1, in base64. */
function parseTime(time: string): number {
  if (!EIGHT_BYTES_IN_BASE64.test(time)) return Date.parse(time);
  const seconds = base64.decode(time).reduceRight((sum, byte) => sum * 256 + byte, 0);
  return (seconds - SECONDS_FROM_YEAR_1_TO_1970) * 1000;
}
