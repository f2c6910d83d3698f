import { decodeText } from './formats/tree';
import { folderOf, type Archive } from './formats/zip';
import { ImportError } from './importError';
import { recognizeJson } from './recognizeJson';
import { checkItemCount, type Export, type Reading, type SourceFile } from './sourceItem';
import { recognizeTable } from './tables/recognizeTable';
import { tableIn } from './tables/splitText';
import { readWorkbook, WORKBOOK_PATH } from './xlsx/readWorkbook';

/** At the top or one folder down. Anything deeper is an attachment. */
const JSON_IN_ZIP = /^(?:[^/]+\/)?(?:export\.data|data\.json)$/;
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const MAX_TABLES_IN_ZIP = 20;

export async function recognizeZip(archive: Archive, reading: Reading): Promise<Export> {
  const [path = ''] = archive.paths(JSON_IN_ZIP).sort((a, b) => a.length - b.length);
  const json = archive.take(path);
  if (json) {
    return recognizeJson(decodeText(json.bytes), reading, { archive, folder: folderOf(path) });
  }
  if (archive.paths(/\.pgp$/).length > 0) throw new ImportError('pgp');
  if (archive.peek(WORKBOOK_PATH)) return readWorkbook(archive);
  if (archive.paths(WORKBOOK_PART).length > 0) throw new ImportError('workbook');

  // Dashlane packs one CSV file for each type of item.
  const tables = archive.paths(/\.csv$/i).flatMap((table) => archive.take(table) ?? []);
  if (tables.length === 0 && archive.paths(/(?:^|\/)backup\.json$/).length > 0) {
    throw new ImportError('ownBackup');
  }
  if (tables.length === 0 || tables.length > MAX_TABLES_IN_ZIP)
    throw new ImportError('unknownFile');
  return readTables(tables);
}

function readTables(files: SourceFile[]): Export {
  const parts: Export[] = [];
  let rows = 0;
  for (const { name, bytes } of files.filter((file) => file.bytes.length > 0)) {
    const table = tableIn(decodeText(bytes));
    if (!table) throw new ImportError('unknownFile');
    rows += table.rows.length - 1;
    checkItemCount(rows);
    parts.push(recognizeTable({ ...table, name }));
  }
  return {
    source: 'CSV',
    items: parts.flatMap(({ items }) => items),
    tables: parts.flatMap(({ tables = [] }) => tables),
    skipped: parts.flatMap(({ skipped = [] }) => skipped),
  };
}
