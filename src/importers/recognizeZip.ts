import { decodeText } from './formats/tree';
import { folderOf, type Archive } from './formats/zip';
import { ImportError } from './importError';
import { readLooseFiles } from './looseFiles';
import { recognizeJson } from './recognizeJson';
import type { Export, Reading } from './sourceItem';
import { readWorkbook, WORKBOOK_PATH } from './xlsx/readWorkbook';

/** At the top or one folder down. Anything deeper is an attachment. */
const JSON_IN_ZIP =
  /^(?:[^/]+\/)?(?:export\.data|data\.json|source\/notes\.json|Standard Notes Backup[^/]*\.txt)$/;
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;

export async function recognizeZip(archive: Archive, reading: Reading): Promise<Export> {
  const [path = ''] = archive.paths(JSON_IN_ZIP).sort((a, b) => a.length - b.length);
  const json = archive.take(path);
  if (json) {
    return recognizeJson(decodeText(json.bytes), reading, { archive, folder: folderOf(path) });
  }
  if (archive.paths(/\.pgp$/).length > 0) throw new ImportError('pgp');
  if (archive.peek(WORKBOOK_PATH)) return readWorkbook(archive);
  if (archive.paths(WORKBOOK_PART).length > 0) throw new ImportError('workbook');

  if (archive.peek('word/document.xml')) throw new ImportError('wordFile');
  return readLooseFiles(archive, reading);
}
