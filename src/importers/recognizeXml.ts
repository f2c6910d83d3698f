import { ImportError } from './importError';
import { readEvernote } from './notes/evernote';
import type { Export, Reading } from './sourceItem';
import { readKeePass } from './sources/keePass';
import { readSafeInCloud } from './sources/safeInCloud';
import type { Crypto } from '../services/crypto';

/** By the name of the top element. */
const READERS = new Map<string, (xml: string, crypto: Crypto) => Promise<Export>>([
  ['database', readSafeInCloud],
  ['en-export', readEvernote],
  ['KeePassFile', readKeePass],
]);

const START_LENGTH = 10_000;
const CLOSING_TAG = /(?:<\/[\w:.-]+|\/)>\s*$/;

/** A note may start with "<Home>" too, but then it hardly ends by closing a tag. */
export function isMarkup(text: string): boolean {
  if (/^\s*<(?:[?!]|html)/i.test(text)) return true;
  return /^\s*<[a-z]/i.test(text) && (READERS.has(topNameOf(text)) || CLOSING_TAG.test(text));
}

export function recognizeXml(xml: string, { crypto }: Reading): Promise<Export> {
  const read = READERS.get(topNameOf(xml));
  if (!read) throw new ImportError('unknownFile');
  return read(xml, crypto);
}

function topNameOf(xml: string): string {
  const start = xml.slice(0, START_LENGTH).replace(/<!--[^]*?-->/g, '');
  return /<([a-z][\w-]*)/i.exec(start)?.[1] ?? '';
}
