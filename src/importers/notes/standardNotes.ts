import { editorText, isSuperNote, superNoteHtml } from './editorFormats';
import { noteItem } from './noteItem';
import { readRichText, type RichText } from './richText';
import type { Crypto } from '../../services/crypto';
import { fieldsIn, isNode, jsonIn, node, nodes, text, type Node } from '../formats/json';
import { parseTime } from '../formats/times';
import { ImportError } from '../importError';
import {
  checkItemCount,
  sourceField,
  type Export,
  type SourceItem,
  type Surroundings,
} from '../sourceItem';

const HTML_START = /^\s*<(?:p|div|h\d|ul|ol|table)[ >]/;

export function readStandardNotes(file: Node, crypto: Crypto, { archive }: Surroundings): Export {
  const records = nodes(file.items).filter(({ deleted }) => deleted !== true);
  if (records.length > 0 && records.every(isEncrypted)) throw new ImportError('encryptedNotes');
  // The ZIP repeats each record as a text file.
  archive.ignore(/(?:^|\/)Items\/.*\.txt$/);

  const ofType = (type: string): Node[] => records.filter((record) => record.content_type === type);
  const tags = tagsByNote(ofType('Tag').filter((tag) => !isEncrypted(tag)));
  const notes = ofType('Note');
  checkItemCount(notes.length);
  const items = notes.flatMap((note) => itemsOf(note, tags.get(note.uuid) ?? '', crypto));
  const uploads = ofType('SN|File').map((upload) => () => missingUpload(upload));
  return { source: 'Standard Notes', items: items.concat(uploads) };
}

function isEncrypted(record: Node): boolean {
  return typeof record.content === 'string';
}

function tagsByNote(tags: Node[]): Map<unknown, string> {
  const byNote = new Map<unknown, string>();
  for (const { title, references } of tags.map((tag) => node(tag.content))) {
    for (const id of new Set(nodes(references).map(({ uuid }) => uuid))) {
      byNote.set(id, `${byNote.get(id) ?? ''}\n${text(title)}`);
    }
  }
  return byNote;
}

/** One item, or one for each account in a note of the Authenticator type. */
function itemsOf(note: Node, tags: string, crypto: Crypto): Export['items'] {
  if (isEncrypted(note)) return [() => noteItem('', { leftBehind: { encryptedText: true } })];
  const content = node(note.content);
  const settings = node(node(content.appData)['org.standardnotes.sn']);
  const details = {
    title: text(content.title),
    tags,
    favorite: content.starred === true || settings.pinned === true,
    trashed: content.trashed === true,
    createdAt: parseTime(note.created_at),
    changedAt: parseTime(settings.client_updated_at) || parseTime(note.updated_at),
  };

  const accounts = accountsIn(text(content.text));
  if (accounts.length > 0) {
    return accounts.map((account) => () => accountItem(account, details));
  }
  const readItem = (): SourceItem => {
    const body = bodyOf(content, crypto);
    return noteItem(body.text, { ...details, files: body.files });
  };
  return [readItem];
}

function bodyOf(content: Node, crypto: Crypto): Pick<RichText, 'text' | 'files'> {
  const stored = text(content.text);
  const json = stored.startsWith('{') ? jsonIn(stored) : undefined;
  if (isSuperNote(json)) return readRichText(superNoteHtml(json.root), crypto);
  // Older notes do not say which editor wrote them.
  const type = text(content.noteType) || 'unknown';
  const isHtml = type === 'rich-text' || (type === 'unknown' && HTML_START.test(stored));
  return isHtml ? readRichText(stored, crypto) : { text: editorText(json) ?? stored, files: [] };
}

function accountsIn(stored: string): Node[] {
  const json = stored.startsWith('[') ? jsonIn(stored) : undefined;
  const isAccount = (value: unknown): boolean =>
    isNode(value) && 'service' in value && ('secret' in value || 'password' in value);
  return Array.isArray(json) && json.every(isAccount) ? json : [];
}

function accountItem(account: Node, details: Partial<SourceItem>): SourceItem {
  const { service, account: username, secret, notes, color, ...others } = account;
  return {
    ...details,
    title: text(service),
    template: 'password',
    fields: [
      sourceField('Username', text(username)),
      sourceField('TOTP', text(secret)),
      ...fieldsIn(others),
    ],
    note: text(notes),
    folder: details.title,
  };
}

/** A backup names the files that were uploaded, but does not hold them. */
function missingUpload(upload: Node): SourceItem {
  const title = isEncrypted(upload) ? '' : text(node(upload.content).name);
  return { title, fields: [], files: [undefined] };
}
