import { checkItemCount } from '../draft';
import { parseXml, withOnlyTags, type XmlElement } from '../formats/xml';
import { ImportError } from '../importError';

export interface EntryText {
  xml: string;
  hadOldVersions: boolean;
}

const ENTRY_TAG = /<(\/?)Entry(?:\s[^<>/]*)?>/g;

/** Most of an entry's tags are settings and indentation, and the parser's time goes by the tag. */
const UNUSED = new RegExp(
  [
    '<(UUID|IconID|CreationTime|LastAccessTime|UsageCount|LocationChanged|Enabled|DataTransferObfuscation)>[^<]*</\\1>',
    '(?:<ExpiryTime>[^<]*</ExpiryTime>\\s*)?<Expires>False</Expires>',
    '<\\w+ ?/>',
  ].join('|'),
  'g',
);
const INDENTATION = />\s+<(?!\/(?:Key|Value)>)/g;

/**
 * Cuts the entries out of a file, so that they can be parsed one at a time. In the outline that is
 * left, each <Entry> holds its index in `entries`. An entry within an entry is an old version.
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
      outline += `${before.trim()}<Entry>${entries.length}</Entry>`;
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

export function parseEntry({ xml }: EntryText): XmlElement[] {
  return parseXml(`<Entry>${xml}</Entry>`.replace(UNUSED, '').replace(INDENTATION, '><'), 'Entry');
}
