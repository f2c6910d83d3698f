import mime from 'mime/lite';

import { checkbox, joinParagraphs, noteItem } from './noteItem';
import { readRichText } from './richText';
import type { Crypto } from '../../services/crypto';
import { fileInBase64 } from '../formats/fileInBase64';
import { parseTime } from '../formats/times';
import { childNamed, childrenNamed, childText, parseXml, type XmlElement } from '../formats/xml';
import {
  checkItemCount,
  sourceField,
  type Export,
  type SourceFile,
  type SourceItem,
} from '../sourceItem';

/** Such as 20240305T093000Z. */
const COMPACT_TIME = /^(\d{4})(\d\d)(\d\dT\d\d)(\d\d)(\d\dZ)$/;

export async function readEvernote(xml: string, crypto: Crypto): Promise<Export> {
  const items: Export['items'] = [];
  await parseXml(xml, {
    name: 'note',
    take(note) {
      const item = toSourceItem(note, crypto);
      items.push(() => item);
      checkItemCount(items.length);
    },
  });
  return { source: 'Evernote', items };
}

function toSourceItem(note: XmlElement, crypto: Crypto): SourceItem {
  const content = readRichText(withoutDoctype(childText(note, 'content')), crypto);
  const tasks = childrenNamed(note, 'task').map(
    (task) => checkbox(childText(task, 'taskStatus') === 'completed') + childText(task, 'title'),
  );
  const resources = childrenNamed(note, 'resource').map((resource) => fileOf(resource, crypto));
  const address = childText(childNamed(note, 'note-attributes'), 'source-url').trim();
  return noteItem(joinParagraphs([content.text, tasks.join('\n')]), {
    title: childText(note, 'title'),
    fields: [sourceField('URL', address)],
    files: resources.concat(content.files),
    tags: childrenNamed(note, 'tag')
      .map(({ text }) => text)
      .join('\n'),
    createdAt: timeOf(childText(note, 'created')),
    changedAt: timeOf(childText(note, 'updated') || childText(note, 'created')),
    leftBehind: { encryptedText: content.hasEncryptedText },
  });
}

function withoutDoctype(content: string): string {
  return content.slice(Math.max(0, content.indexOf('<en-note')));
}

function fileOf(resource: XmlElement, crypto: Crypto): SourceFile | undefined {
  const type = childText(resource, 'mime').trim();
  const ownName = childText(childNamed(resource, 'resource-attributes'), 'file-name').trim();
  const name = ownName || `file.${mime.getExtension(type) ?? 'bin'}`;
  return fileInBase64(crypto, childText(resource, 'data'), { name, type });
}

function timeOf(compact: string): number {
  return parseTime(compact.trim().replace(COMPACT_TIME, '$1-$2-$3:$4:$5'));
}
