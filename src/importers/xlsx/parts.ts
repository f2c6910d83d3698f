import { decodeText } from '../formats/text';
import { childrenNamed, childText, parseXml, type Records, type XmlElement } from '../formats/xml';
import type { Archive } from '../formats/zip';
import { ImportError } from '../importError';

/** Some programs write <x:row> for <row>. A "<" in a cell is always escaped, so this meets none. */
const TAG_PREFIX = /<(\/?)\w+:/g;
/** A character that XML cannot hold is written like _x000D_. */
const ESCAPE = /_x([\dA-F]{4})_/gi;

/** One XML file of a workbook. */
export function parsePart(archive: Archive, path: string, records?: Records): Promise<XmlElement> {
  const part = archive.take(path);
  if (!part) throw new ImportError('damaged');
  return parseXml(decodeText(part.bytes).replace(TAG_PREFIX, '<$1'), records);
}

/** The ID by which an element points to another part, or to an address. */
export function linkIdOf({ attributes }: XmlElement): string | undefined {
  return Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
}

/** Text is whole, or in runs of one style each. A phonetic guide beside it is no part of it. */
export function textIn(string: XmlElement | undefined): string {
  const runs = childrenNamed(string, 'r').map((run) => childText(run, 't'));
  return unescaped(childText(string, 't') + runs.join(''));
}

export function unescaped(text: string): string {
  return text
    .replace(ESCAPE, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n');
}
