import { isNode, jsonIn } from './formats/json';
import { textOrNull } from './formats/text';
import { folderOf, type Archive } from './formats/zip';
import { ImportError } from './importError';
import { readEvernote } from './notes/evernote';
import { isKeepNote, readKeepNote, takeKeepCopies } from './notes/googleKeep';
import { createLinkFollower } from './notes/linkedFiles';
import { isPlainText, readTextFile, TEXT_FILE } from './notes/textFiles';
import { recognizeCsv } from './recognizeCsv';
import { checkItemCount, isFilled, type Export, type Reading } from './sourceItem';
import { isSafariCards, readSafariCards } from './sources/safariCards';
import { checkCellCount } from './tables/table';
import { isBackupJson } from '../backup/layout';
import { forEachInSlices } from '../lib/slices';

/** Null leaves the file untaken, so that it is listed. */
type FileReader = (text: string, path: string) => Export | null | Promise<Export>;

const CSV_FILE = /\.csv$/i;
const EDITOR_SETTINGS = /(?:^|\/)\.(?:obsidian|git)\//;
const MAX_TABLES = 20;

/** Reads a ZIP that has no main file, such as Dashlane's, Safari's, Keep's or a folder of notes. */
export async function readLooseFiles(archive: Archive, { crypto }: Reading): Promise<Export> {
  if (archive.paths(CSV_FILE).length > MAX_TABLES) throw new ImportError('unknownFile');
  archive.ignore(EDITOR_SETTINGS);
  const followLinks = createLinkFollower(archive);
  const readers: [RegExp, FileReader][] = [
    [/\.json$/i, (text, path) => readJson(text, path, archive)],
    [/\.enex$/i, (text) => readEvernote(text, crypto)],
    [CSV_FILE, readCsv],
    [TEXT_FILE, (text, path) => (isPlainText(text) ? readTextFile(text, path, followLinks) : null)],
  ];

  const parts: Export[] = [];
  let itemCount = 0;
  let cellCount = 0;
  let hasOtherEncoding = false;
  for (const [pattern, read] of readers) {
    const paths = archive.unusedPaths().filter((path) => pattern.test(path));
    await forEachInSlices(paths, async (path) => {
      const text = textOrNull(archive.peek(path));
      if (text === null) hasOtherEncoding = true;
      const part = text === null ? null : await read(text, path);
      if (!part) return;
      archive.take(path);
      parts.push(part);
      itemCount += countOf(part);
      checkItemCount(itemCount);
      cellCount += cellCountOf(part);
      checkCellCount(cellCount);
    });
  }

  if (!parts[0]) throw new ImportError(hasOtherEncoding ? 'notUtf8' : 'unknownFile');
  return {
    source: parts[0].source,
    items: parts.flatMap(({ items }) => items),
    tables: parts.flatMap(({ tables = [] }) => tables),
    skipped: parts.flatMap(({ skipped = [] }) => skipped),
  };
}

function cellCountOf({ tables = [] }: Export): number {
  return tables.flatMap(({ rows }) => rows).reduce((sum, row) => sum + row.length, 0);
}

function countOf({ items, tables = [] }: Export): number {
  return tables.reduce((sum, { rows }) => sum + rows.length - 1, items.length);
}

function readJson(text: string, path: string, archive: Archive): Export | null {
  const json = jsonIn(text);
  if (isNode(json) && isKeepNote(json)) {
    takeKeepCopies(archive, path);
    return readKeepNote(json, { archive, folder: folderOf(path) });
  }
  if (isBackupJson(path)) throw new ImportError('ownBackup');
  return isNode(json) && isSafariCards(json) ? readSafariCards(json) : null;
}

function readCsv(text: string, path: string): Export {
  // Dashlane packs an empty file for each type of item that is not in use.
  if (!isFilled(text)) return { source: 'CSV', items: [] };
  return recognizeCsv(text, path.slice(folderOf(path).length)) ?? readTextFile(text, path);
}
