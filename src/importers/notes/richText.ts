import { Parser } from 'htmlparser2';

import { LineWriter } from './lineWriter';
import { checkbox } from './noteItem';
import type { Crypto } from '../../services/crypto';
import { fileInBase64 } from '../formats/fileInBase64';
import { showsAddress } from '../formats/links';
import { checkMarkCount } from '../formats/markCount';
import { ImportError } from '../importError';
import { keys, type SourceFile } from '../sourceItem';

export interface RichText {
  text: string;
  /** The pictures that were written into the text itself. */
  files: (SourceFile | undefined)[];
  hasEncryptedText: boolean;
}

interface Tag {
  name: string;
  attributes: Record<string, string | undefined>;
  /** The number of its latest item or cell. */
  count: number;
  isUnread: boolean;
  keepsLineBreaks: boolean;
}

const MAX_DEPTH = 500;
const MAX_TAGS_AND_ENTITIES = 1_000_000;

const BLOCKS = new Set(
  keys(`address article aside blockquote caption center dd details div dl dt en-crypt en-media
    figcaption figure footer h1 h2 h3 h4 h5 h6 header hr img ol p pre section summary ul`),
);
const WHOLE_LINES = new Set(['li', 'table', 'tr']);
const UNREAD = new Set(['en-crypt', 'script', 'style']);
/** Without its marks, a code that was struck out would pass for the one in use. */
const STRUCK_OUT = new Set(['del', 's', 'strike']);
const STRUCK_OUT_STYLE = /text-decoration[\w\s:-]{1,40}line-through/i;
const EMBEDDED_PICTURE = /^data:(image\/(\w+)[^;,]*);base64,/;

/** HTML, or Evernote's form of it, as the lines of a note. Nothing is fetched. */
export function readRichText(html: string, crypto: Crypto): RichText {
  checkMarkCount(html, '<&', MAX_TAGS_AND_ENTITIES);
  const reader = new HtmlReader(crypto);
  new Parser(reader, { recognizeSelfClosing: true, recognizeCDATA: true }).end(html);
  return reader.finish();
}

class HtmlReader {
  private readonly writer = new LineWriter();
  /** The innermost comes first. */
  private readonly open: Tag[] = [];
  private readonly files: RichText['files'] = [];
  private hasEncryptedText = false;
  private linkText = '';

  constructor(private readonly crypto: Crypto) {}

  onopentag(name: string, attributes: Tag['attributes']): void {
    const [parent] = this.open;
    const { style = '' } = attributes;
    // Where its tasks stand, Evernote writes a notice for its older versions.
    const isUnread = parent?.isUnread || UNREAD.has(name) || style.includes('--en-task-group');
    const keepsLineBreaks =
      parent?.keepsLineBreaks || name === 'pre' || /white-space: ?pre/.test(style);
    const count = (numberIn(attributes.start) ?? 1) - 1;
    this.open.unshift({ name, attributes, count, isUnread, keepsLineBreaks });
    if (this.open.length > MAX_DEPTH) throw new ImportError('damaged');

    this.markEdge(name);
    if (name === 'a') this.linkText = '';
    else if (name === 'br') this.writer.breakLine();
    else if (name === 'li') this.startListItem(attributes);
    else if (name === 'td' || name === 'th') this.startCell();
    else if (name === 'img') this.addPicture(attributes.src ?? '');
    else if (name === 'en-crypt') this.hasEncryptedText = true;
    else if (name === 'en-todo') this.writer.startCheckbox(checkbox(attributes.checked === 'true'));
    else if (/^h[1-3]$/.test(name)) this.writer.startLine(`${'#'.repeat(Number(name[1]))} `);
    if (isStruckOut(name, style)) this.writer.write('~~');
  }

  ontext(text: string): void {
    const [tag] = this.open;
    if (tag?.isUnread) return;
    this.linkText += text;
    if (tag?.keepsLineBreaks) this.writer.writeExactly(text);
    else this.writer.write(text.replace(/[\r\n][ \t\r\n]*/g, ' '));
  }

  onclosetag(name: string): void {
    const { href = '', style = '' } = this.open.shift()?.attributes ?? {};
    if (isStruckOut(name, style)) this.writer.write('~~');
    if (name === 'a') this.addAddress(href);
    this.markEdge(name);
  }

  finish(): RichText {
    const { files, hasEncryptedText } = this;
    return { text: this.writer.finish(), files, hasEncryptedText };
  }

  private markEdge(name: string): void {
    if (WHOLE_LINES.has(name)) this.writer.startLine();
    else if (BLOCKS.has(name)) this.writer.endBlock();
  }

  private startListItem(attributes: Tag['attributes']): void {
    const { style = '', value, 'aria-checked': ariaChecked } = attributes;
    const [list, ...outer] = this.open.filter(({ name }) => name === 'ul' || name === 'ol');
    const checked = /--en-checked: ?(\w+)/.exec(style)?.[1] ?? ariaChecked;
    if (list) list.count = numberIn(value) ?? list.count + 1;
    const bullet = list?.name === 'ol' ? `${list.count}. ` : '- ';
    const marker = checked ? checkbox(checked === 'true') : bullet;
    this.writer.startLine('  '.repeat(outer.length) + marker);
  }

  private startCell(): void {
    const row = this.open.find(({ name }) => name === 'tr');
    if (!row) return this.writer.endBlock();
    if (row.count > 0) this.writer.startNextCell();
    row.count += 1;
  }

  private addPicture(source: string): void {
    const [start, type, ending] = EMBEDDED_PICTURE.exec(source) ?? [];
    if (!start) return this.writer.write(source);
    const file = { name: `image.${ending}`, type };
    this.files.push(fileInBase64(this.crypto, source.slice(start.length), file));
  }

  /** Unless the link's own text says it already. */
  private addAddress(href: string): void {
    if (!href.startsWith('#') && !showsAddress(this.linkText, href))
      this.writer.write(` (${href})`);
  }
}

function isStruckOut(name: string, style: string): boolean {
  return STRUCK_OUT.has(name) || STRUCK_OUT_STYLE.test(style);
}

function numberIn(attribute = ''): number | undefined {
  return /^\d{1,9}$/.test(attribute) ? Number(attribute) : undefined;
}
