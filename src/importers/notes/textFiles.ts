import type { LinkFollower } from './linkedFiles';
import { noteItem } from './noteItem';
import { folderOf } from '../formats/zip';
import { ImportError } from '../importError';
import type { Export, SourceItem } from '../sourceItem';

export const TEXT_FILE = /\.(?:txt|text|md|markdown)$/i;

const CONTROL_CHARACTER = /[\x01-\x08\x0e-\x19]/;
/** Obsidian's. */
const TRASH_FOLDER = /(?:^|\/)\.trash\//;

export function isMarkdown(fileName: string): boolean {
  return /\.(?:md|markdown)$/i.test(fileName);
}

/** Some files that are not text are valid UTF-8 all the same. */
export function isPlainText(text: string): boolean {
  return !CONTROL_CHARACTER.test(text);
}

/** One hidden note, titled by the file's name and tagged with its folders. */
export function readTextFile(text: string, path: string, followLinks?: LinkFollower): Export {
  if (!isPlainText(text)) throw new ImportError('unknownFile');
  const folder = folderOf(path);
  const readItem = (): SourceItem =>
    noteItem(text.replace(/\r?\n$/, ''), {
      title: path.slice(folder.length).replace(/\.[a-z]+$/i, ''),
      folder,
      files: followLinks?.(text, folder),
      trashed: TRASH_FOLDER.test(folder),
    });
  return { source: 'TXT', items: [readItem] };
}
