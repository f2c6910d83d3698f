import { Parser } from 'saxen';

import { forEachInSlices } from '../../lib/slices';
import { damaged, ImportError, orDamaged } from '../importError';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  /** The text directly inside, with all its whitespace. */
  text: string;
}

/** The elements that a file has thousands of, such as its entries or rows. */
export interface Records {
  name: string;
  take(record: XmlElement, parent: XmlElement): void;
  /** Sees each element that has this attribute, in the file's order and before its record. */
  marked?: { attribute: string; take: Records['take'] };
  /** A global pattern for whole elements that nobody reads. They are dropped to save parsing them. */
  unread?: RegExp;
}

const PIECE_LENGTH = 32_768;
const MAX_DEPTH = 100;
/** In memory at one time. A record that has been handed over no longer counts. */
const MAX_ELEMENTS = 1_000_000;
/** Entities are declared between square brackets. A DTD that it only names is never fetched. */
const BARE_DOCTYPE = /^<!DOCTYPE\s[^[]*$/;
/** Such as "&#233;", "&#xE9;" or "&amp;". */
const ENTITY = /&#(\d+);|&#x([\da-fA-F]+);|&\w+;/g;
const STANDARD_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&apos;': "'",
  '&gt;': '>',
  '&lt;': '<',
  '&quot;': '"',
};

/**
 * Gives the top element, without freezing the screen. Each record is handed over as soon as it is
 * complete and stays out of the tree, because a large file's whole tree would not fit in memory.
 */
export async function parseXml(xml: string, records?: Records): Promise<XmlElement> {
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const parser = createTreeBuilder(document, records);
  // What looks like an element in a CDATA section is the user's text.
  const unread = xml.includes('<![CDATA[') ? undefined : records?.unread;
  await forEachInSlices(piecesOf(xml), (piece) => {
    const text = withLineFeeds(piece);
    parser.write(unread ? text.replace(unread, '') : text);
  });
  parser.end();

  const [top, second] = document.children;
  if (!top || second || document.text !== '') damaged();
  return top;
}

export function childNamed(parent: XmlElement | undefined, name: string): XmlElement | undefined {
  return parent?.children.find((child) => child.name === name);
}

export function childrenNamed(parent: XmlElement | undefined, name: string): XmlElement[] {
  return parent?.children.filter((child) => child.name === name) ?? [];
}

/** A missing child counts as empty. One with tags inside is refused, as their text would be lost. */
export function childText(parent: XmlElement | undefined, name: string): string {
  const child = childNamed(parent, name);
  if (!child) return '';
  if (child.children.length > 0) damaged();
  return child.text;
}

function createTreeBuilder(document: XmlElement, records?: Records): Parser {
  const parser = new Parser();
  const ancestors: XmlElement[] = [];
  const marked = records?.marked;
  let current = document;
  let elements = 0;
  /** A record within a record is only a part of the outer one. */
  let record: XmlElement | null = null;
  let elementsBeforeRecord = 0;

  parser.on('openTag', (name, getAttributes) => {
    ancestors.push(current);
    if (ancestors.length > MAX_DEPTH) damaged();
    current = { name, attributes: decodeAttributes(getAttributes()), children: [], text: '' };
    if (!record && name === records?.name) {
      record = current;
      elementsBeforeRecord = elements;
    }
    elements += 1;
    if (elements > MAX_ELEMENTS) throw new ImportError('tooManyItems');
  });
  parser.on('text', (text) => {
    current.text += decodeEntities(text);
  });
  parser.on('cdata', (text) => {
    current.text += text;
  });
  parser.on('closeTag', () => {
    const parent = ancestors.pop() ?? damaged();
    if (marked && marked.attribute in current.attributes) marked.take(current, parent);
    if (current === record) {
      records?.take(record, parent);
      record = null;
      elements = elementsBeforeRecord;
    } else {
      parent.children.push(current);
    }
    current = parent;
  });
  parser.on('attention', (declaration) => {
    if (elements > 0 || !BARE_DOCTYPE.test(declaration)) damaged();
  });
  // The parser's own messages can quote the file.
  parser.on('warn', damaged);
  parser.on('error', damaged);
  return parser;
}

/** Cuts only before a "<". saxen misreads an attribute that is cut after a ">" in its value. */
function piecesOf(xml: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  while (start < xml.length) {
    const nextTag = xml.indexOf('<', earliestCut(xml, start));
    const end = nextTag === -1 ? xml.length : nextTag;
    pieces.push(xml.slice(start, end));
    start = end;
  }
  return pieces;
}

/** saxen reads an unfinished CDATA section again with each further piece, so none is cut. */
function earliestCut(xml: string, start: number): number {
  const piece = xml.slice(start, start + PIECE_LENGTH);
  const lastSection = piece.lastIndexOf('<![CDATA[');
  const sectionEnd = lastSection === -1 ? start : xml.indexOf(']]>', start + lastSection);
  return sectionEnd === -1 ? xml.length : Math.max(sectionEnd, start + PIECE_LENGTH);
}

/** In XML every kind of line end means a line feed. A real carriage return is written "&#13;". */
function withLineFeeds(xml: string): string {
  return xml.replaceAll('\r\n', '\n').replaceAll('\r', '\n');
}

function decodeAttributes(attributes: Record<string, string>): Record<string, string> {
  for (const name in attributes) attributes[name] = decodeEntities(attributes[name] ?? '');
  return attributes;
}

/** saxen's own decoder garbles characters above U+FFFF, such as emoji. */
function decodeEntities(text: string): string {
  return text.includes('&') ? text.replace(ENTITY, decodeEntity) : text;
}

function decodeEntity(entity: string, decimal?: string, hexadecimal?: string): string {
  if (decimal) return orDamaged(() => String.fromCodePoint(parseInt(decimal, 10)));
  if (hexadecimal) return orDamaged(() => String.fromCodePoint(parseInt(hexadecimal, 16)));
  return STANDARD_ENTITIES[entity] ?? entity;
}
