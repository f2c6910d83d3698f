import { isNode, jsonIn } from './formats/json';
import { decodeText, textOrNull } from './formats/text';
import { folderOf, type Archive } from './formats/zip';
import { ImportError } from './importError';
import { readLooseFiles } from './looseFiles';
import { isJson, isWholeExport, recognizeJson } from './recognizeJson';
import type { Export, Reading } from './sourceItem';
import { withListsAsNotes } from './xlsx/listSheets';
import { readWorkbook, WORKBOOK_PATH } from './xlsx/readWorkbook';

/** At the top or one folder down. Anything deeper is an attachment. */
const JSON_IN_ZIP =
  /^(?:[^/]+\/)?(?:export\.data|[^/]+\.json|source\/notes\.json|Standard Notes Backup[^/]*\.txt)$/;
/** Only an export has a file of such a name. */
const TELLING_NAME = /(?:export\.data|source\/notes\.json|\.txt)$/;
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export async function recognizeZip(archive: Archive, reading: Reading): Promise<Export> {
  const candidates = archive.paths(JSON_IN_ZIP).sort((a, b) => a.length - b.length);
  const path = candidates.find((candidate) => isMainFile(archive, candidate)) ?? '';
  const json = archive.take(path);
  if (json) {
    return recognizeJson(decodeText(json.bytes), reading, { archive, folder: folderOf(path) });
  }
  if (isLockedWithPgp(archive)) throw new ImportError('pgp');
  if (archive.peek(WORKBOOK_PATH)) return withListsAsNotes(await readWorkbook(archive));
  if (archive.paths(WORKBOOK_PART).length > 0) throw new ImportError('workbook');

  if (archive.peek('word/document.xml')) throw new ImportError('wordFile');
  return readLooseFiles(archive, reading);
}

/** A folder of notes may hold any JSON file, so its content decides. */
function isMainFile(archive: Archive, path: string): boolean {
  if (TELLING_NAME.test(path)) return true;
  const text = textOrNull(archive.peek(path)) ?? '';
  const json = jsonIn(text);
  const isCutOffExport = json === undefined && /(?:^|\/)data\.json$/.test(path) && isJson(text);
  return isCutOffExport || (isNode(json) && isWholeExport(json));
}

function isLockedWithPgp(archive: Archive): boolean {
  const locked = archive.paths(/\.pgp$/);
  const isAllLocked = locked.length > 0 && locked.length === archive.paths().length;
  return isAllLocked || locked.includes('Proton Pass/data.pgp');
}
