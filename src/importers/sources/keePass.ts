import { base64 } from '@scure/base';
import dayjs from 'dayjs';

import {
  sourceField,
  isFilled,
  type SourceItem,
  type SourceField,
  type Export,
  type Skipped,
} from '../sourceItem';
import { everyNamed, named, textIn, textOf, type XmlElement } from '../formats/xml';
import { ImportError } from '../importError';
import { createEntryParser, cutEntries } from './keePassOutline';

type Place = Pick<SourceItem, 'folder' | 'trashed'>;

const PASSKEY_PREFIX = 'KPEX_PASSKEY_';
const EIGHT_BYTES_IN_BASE64 = /^[A-Za-z\d+/]{10}A=$/;
const SECONDS_FROM_YEAR_1_TO_1970 = 62_135_596_800;

export function readKeePass(xml: string): Export {
  if (!xml.includes('<KeePassFile')) throw new ImportError('unknownFile');
  const { outline, entries } = cutEntries(xml);
  const recycleBin = textOf(named(outline, 'Meta'), 'RecycleBinUUID').trim();
  const places: Place[] = [];
  const skipped: Skipped[] = [];

  function readGroup(group: XmlElement[], path: string[], isInBin: boolean): void {
    const trashed = isInBin || (recycleBin !== '' && textOf(group, 'UUID').trim() === recycleBin);
    const place = { folder: path.filter(isFilled).join('/'), trashed };
    if (isFilled(textOf(group, 'Notes'))) {
      skipped.push({ title: textOf(group, 'Name'), reason: 'outsideItems', whole: false });
    }
    for (const { Entry: entry, Group: inner } of group) {
      if (entry) places.push(place);
      if (inner) readGroup(inner, [...path, textOf(inner, 'Name')], trashed);
    }
  }

  // The top group is the database itself, and not a folder.
  for (const top of everyNamed(named(outline, 'Root'), 'Group')) readGroup(top, [], false);
  if (places.length !== entries.length) throw new ImportError('damaged');

  const parseEntry = createEntryParser(entries);
  const items = entries.map(
    ({ hadOldVersions }, index) =>
      () =>
        toSourceItem(parseEntry(index), hadOldVersions, places[index]),
  );
  return { source: 'KeePass', items, skipped };
}

function toSourceItem(entry: XmlElement[], hadOldVersions: boolean, place: Place = {}): SourceItem {
  const leftBehind = {
    attachment: named(entry, 'Binary').length > 0,
    oldVersions: hadOldVersions,
    passkey: false,
  };
  const item: SourceItem = {
    title: '',
    fields: [],
    folder: place.folder,
    trashed: place.trashed,
    tags: textOf(entry, 'Tags'),
    changedAt: parseTime(textOf(entry, 'LastModificationTime')),
    leftBehind,
  };

  for (const field of fieldsOf(entry)) {
    if (field.label === 'Title' && !item.title) item.title = field.value;
    else if (field.label === 'Notes' && !item.note) item.note = field.value;
    else if (field.label.startsWith(PASSKEY_PREFIX)) leftBehind.passkey = true;
    else item.fields.push(field);
  }
  item.fields.push(sourceField('Override URL', textOf(entry, 'OverrideURL')));
  if (textOf(entry, 'Expires').trim().toLowerCase() === 'true') {
    const day = dayjs(parseTime(textOf(entry, 'ExpiryTime')));
    const value = day.isValid() ? day.format('YYYY-MM-DD') : textOf(entry, 'ExpiryTime');
    item.fields.push({ ...sourceField('Expires', value), isDate: true });
  }
  return item;
}

/** Each value follows its key. */
function fieldsOf(entry: XmlElement[]): SourceField[] {
  const fields: SourceField[] = [];
  let previous: XmlElement = {};
  for (const element of entry) {
    if (element.Value) fields.push(toField(previous, element));
    previous = element;
  }
  return fields;
}

function toField(key: XmlElement, value: XmlElement): SourceField {
  if (!key.Key) throw new ImportError('damaged');
  const attributes = value[':@'] ?? {};
  // The XML from inside a database, where these values are still encrypted.
  if (attributes.Protected === 'True') throw new ImportError('keePassDatabase');
  const field = sourceField(textIn(key.Key), textIn(value.Value));
  field.isConcealed = attributes.ProtectInMemory === 'True';
  return field;
}

/** KeePass writes ISO times. KeePassXC may write the seconds since the year 1, in base64. */
function parseTime(time: string): number {
  if (!EIGHT_BYTES_IN_BASE64.test(time)) return Date.parse(time);
  const seconds = base64.decode(time).reduceRight((sum, byte) => sum * 256 + byte, 0);
  return (seconds - SECONDS_FROM_YEAR_1_TO_1970) * 1000;
}
