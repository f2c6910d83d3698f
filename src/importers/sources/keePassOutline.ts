import { checkItemCount } from '../sourceItem';
import { everyNamed, parseXml, withOnlyTags, type XmlElement } from '../formats/xml';
import { ImportError } from '../importError';

export interface EntryText {
  xml: string;
  hadOldVersions: boolean;
}

const ENTRY_TAG = /<(\/?)Entry(?:\s[^<>/]*)?>/g;
const BATCH_SIZE = 20;

/**
 * The parser's time goes by the tag, and most of an entry's tags are settings. Without their
 * wrappers, its times, keys and values become children of the entry itself.
 */
const UNUSED = new RegExp(
  [
    '<(UUID|IconID|CreationTime|LastAccessTime|UsageCount|LocationChanged|Enabled|DataTransferObfuscation)>[^<]*</\\1>',
    '(?:<ExpiryTime>[^<]*</ExpiryTime>\\s*)?<Expires>False</Expires>',
    '<\\w+ ?/>',
    '</?(?:String|Times)>',
  ].join('|'),
  'g',
);
const INDENTATION = />\s+<(?!\/(?:Key|Value)>)/g;
const LEFT_EMPTY = /<(AutoType|History)><\/\1>|<Key>[^<]*<\/Key>(?!<Value)/g;

/**
 * Cuts the entries out of a file, so that they can be parsed in slices. The outline keeps an
 * empty <Entry/> in the place of each. An entry within an entry is an old version.
 */
export function cutEntries(file: string): { outline: XmlElement[]; entries: EntryText[] } {
  const xml = withOnlyTags(file);
  const entries: EntryText[] = [];
  let entry: EntryText = { xml: '', hadOldVersions: false };
  let outline = '';
  let depth = 0;
  let position = xml.indexOf('<KeePassFile');

  for (const tag of xml.matchAll(ENTRY_TAG)) {
    const before = xml.slice(position, tag.index);
    position = tag.index + tag[0].length;
    const isClosing = tag[1] === '/';
    if (depth === 0) {
      if (isClosing) throw new ImportError('damaged');
      outline += `${before.trim()}<Entry/>`;
      entry = { xml: '', hadOldVersions: false };
      checkItemCount(entries.push(entry));
    } else if (depth === 1) {
      entry.xml += before;
      if (!isClosing && !entry.hadOldVersions) {
        if (!before.trimEnd().endsWith('<History>')) throw new ImportError('damaged');
        entry.hadOldVersions = true;
      }
    }
    depth += isClosing ? -1 : 1;
  }
  if (depth !== 0) throw new ImportError('damaged');
  return { outline: parseXml(outline + xml.slice(position).trim(), 'KeePassFile'), entries };
}

/** Parses a batch at a time, because starting the parser costs about as much as one entry does. */
export function createEntryParser(entries: EntryText[]): (index: number) => XmlElement[] {
  let batchStart = -1;
  let batch: XmlElement[][] = [];
  return (index) => {
    const start = index - (index % BATCH_SIZE);
    if (start !== batchStart) {
      batch = parseEntries(entries.slice(start, start + BATCH_SIZE));
      batchStart = start;
    }
    return batch[index - start] ?? [];
  };
}

function parseEntries(entries: EntryText[]): XmlElement[][] {
  const xml = entries.map((entry) => `<Entry>${entry.xml}</Entry>`).join('');
  const lean = xml.replace(UNUSED, '').replace(INDENTATION, '><').replace(LEFT_EMPTY, '');
  const parsed = everyNamed(parseXml(`<Group>${lean}</Group>`, 'Group'), 'Entry');
  if (parsed.length !== entries.length) throw new ImportError('damaged');
  return parsed;
}
