import { XMLParser } from 'fast-xml-parser';

import { ImportError, orDamaged } from '../importError';

/** An element as fast-xml-parser gives it in document order: its one name holds its children. */
export type XmlElement = Record<string, XmlElement[] | undefined> & {
  '#text'?: string;
  /** Its attributes. */
  ':@'?: Record<string, string>;
};

const STANDARD_ENTITIES: Record<string, string> = {
  amp: '&',
  apos: "'",
  gt: '>',
  lt: '<',
  quot: '"',
};
const ENTITY = /&(amp|apos|gt|lt|quot|#\d+|#x[\da-fA-F]+);/g;
/** One that is left open runs to the end, or each further one would search the whole file again. */
const DECLARATION = /<!(?:--[^]*?(?:-->|$)|\[CDATA\[([^]*?)(?:\]\]>|$))?/g;
const END_MARK = 'EndOfText';

function ignore(): void {}

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  jPath: false,
  entityDecoder: {
    decode: decodeEntities,
    addInputEntities: ignore,
    setExternalEntities: ignore,
    setXmlVersion: ignore,
    reset: ignore,
  },
});

function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(
    ENTITY,
    (_, name: string) =>
      STANDARD_ENTITIES[name] ?? String.fromCodePoint(Number(name.replace('#', '0'))),
  );
}

/** The children of the text's one top element. */
export function parseXml(xml: string, name: string): XmlElement[] {
  // The parser forgives tags that are left open. A mark after the text would end up inside them.
  const [top, next]: XmlElement[] = orDamaged(() => parser.parse(`${xml}<${END_MARK}/>`));
  const children = top?.[name];
  if (!children || !next?.[END_MARK]) throw new ImportError('damaged');
  return children;
}

/** Removes comments and turns CDATA into ordinary text, so that each "<" left opens a tag. */
export function withOnlyTags(xml: string): string {
  return xml.replace(DECLARATION, (whole, data = '') => {
    // A DOCTYPE, which could declare entities.
    if (whole === '<!') throw new ImportError('damaged');
    return data.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  });
}

/** The children of each element that has this name. */
export function everyNamed(elements: XmlElement[], name: string): XmlElement[][] {
  return elements.map((element) => element[name]).filter((children) => children !== undefined);
}

/** The children of the first element that has this name. */
export function named(elements: XmlElement[], name: string): XmlElement[] {
  return elements.find((element) => element[name])?.[name] ?? [];
}

export function textOf(elements: XmlElement[], name: string): string {
  return textIn(named(elements, name));
}

export function textIn(children: XmlElement[] = []): string {
  if (children.length === 0) return '';
  const text = children[0]?.['#text'];
  if (text === undefined || children.length > 1) throw new ImportError('damaged');
  return text;
}
