import { bytesToHex } from '@noble/ciphers/utils.js';

import { readCsv } from './csv/readCsv';
import { decodeText, parseJson, type Node } from './formats/tree';
import { filesIn, unpack } from './formats/zip';
import { ImportError } from './importError';
import { checkItemCount, isFilled, type Export } from './sourceItem';
import { readBitwarden } from './sources/bitwarden';
import { decryptBitwarden } from './sources/bitwardenEncrypted';
import { readEnpass } from './sources/enpass';
import { readKeePass } from './sources/keePass';
import { readOnePassword } from './sources/onePassword';
import { readProtonPass } from './sources/protonPass';
import { findBackupJson } from '../backup/backupZip';
import { pause } from '../lib/slices';
import type { ZipEntry } from '../lib/zip/format';
import type { Crypto } from '../services/crypto';

const ZIP_SIGNATURE = '504b0304';
const KEEPASS_SIGNATURE = '03d9a29a';
const OLD_EXCEL_SIGNATURE = 'd0cf11e0';

/** At the top or one folder down. Anything deeper is an attachment. */
const JSON_IN_ZIP = /^(?:[^/]+\/)?(?:export\.data|data\.json)$/;
const WORKBOOK_PART = /^(?:xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const MAX_TABLES_IN_ZIP = 20;

/** Finds the source by the file's content. */
export async function recognize(
  bytes: Uint8Array,
  crypto: Crypto,
  password?: string,
): Promise<Export> {
  const signature = bytesToHex(bytes.subarray(0, 4));
  if (signature === ZIP_SIGNATURE) return recognizeZip(bytes);
  if (signature === KEEPASS_SIGNATURE) throw new ImportError('keePassDatabase');
  if (signature === OLD_EXCEL_SIGNATURE) throw new ImportError('workbook');

  const text = decodeText(bytes);
  await pause();
  if (!isFilled(text)) throw new ImportError('emptyFile');
  if (/^\s*-----BEGIN PGP/.test(text)) throw new ImportError('pgp');
  if (/^\s*<[?!a-z]/i.test(text)) return readKeePass(text);
  if (!/^\s*(?:\{|\[\s*[[\]{"])/.test(text)) return readCsv(text);

  const json = parseJson(text);
  if (!('encKeyValidation_DO_NOT_EDIT' in json)) return recognizeJson(json);
  return recognizeJson(parseJson(decodeText(await decryptBitwarden(json, crypto, password))));
}

function recognizeJson(json: Node): Export {
  if (json.format === 'vault-backup') throw new ImportError('ownBackup');
  if (someHas(json.accounts, 'vaults')) return readOnePassword(json);
  if (json.vaults && 'version' in json) return readProtonPass(json);
  if (someHas(json.items, 'template_type')) return readEnpass(json);
  if (Array.isArray(json.items) && ('encrypted' in json || someHas(json.items, 'type'))) {
    return readBitwarden(json);
  }
  throw new ImportError('unknownFile');
}

function someHas(list: unknown, key: string): boolean {
  return Array.isArray(list) && list.some((item) => item?.[key] !== undefined);
}

async function recognizeZip(bytes: Uint8Array): Promise<Export> {
  const files = await filesIn(bytes);
  const named = (pattern: RegExp): ZipEntry[] => files.filter((file) => pattern.test(file.name));

  const [json] = await unpack(bytes, named(JSON_IN_ZIP).slice(0, 1));
  if (json) return recognizeJson(parseJson(decodeText(json)));
  if (named(/\.pgp$/).length > 0) throw new ImportError('pgp');
  if (named(WORKBOOK_PART).length > 0) throw new ImportError('workbook');

  // Dashlane packs one CSV file for each type of item.
  const tables = named(/\.csv$/i);
  if (tables.length === 0 && findBackupJson(files)) throw new ImportError('ownBackup');
  if (tables.length === 0 || tables.length > MAX_TABLES_IN_ZIP)
    throw new ImportError('unknownFile');
  const others = files.filter((file) => !tables.includes(file));
  return readTables(await unpack(bytes, tables), others);
}

function readTables(tables: Uint8Array[], otherFiles: ZipEntry[]): Export {
  const all: Required<Export> = {
    source: 'CSV',
    items: [],
    skipped: otherFiles.map(({ name }) => ({ title: name, reason: 'attachment', whole: false })),
  };
  for (const table of tables.filter((bytes) => bytes.length > 0)) {
    const { items, skipped = [] } = readCsv(decodeText(table));
    all.items = all.items.concat(items);
    all.skipped = all.skipped.concat(skipped);
    checkItemCount(all.items.length);
  }
  return all;
}
