import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { diskSource } from './diskSource';
import { BackupError, isWrongPassword, MAX_IMPORT_BYTES } from '../src/backup/backupFile';
import { findBackupJson } from '../src/backup/backupZip';
import { decryptCarried } from '../src/backup/carriedFiles';
import { openWithFiles, readBackup, type OpenedBackup } from '../src/backup/readBackup';
import { createI18n } from '../src/i18n/i18n';
import { ImportError } from '../src/importers/importError';
import { readImport, type ImportResult } from '../src/importers/readImport';
import type { Skipped } from '../src/importers/sourceItem';
import { filledColumns, namesOf, type TablePlan } from '../src/importers/tables/tablePlan';
import { sourceOf, type ByteSource } from '../src/lib/byteSource';
import { isZip, listZip, salvageZip } from '../src/lib/zip/listZip';
import { filesNamedBy, isFileField } from '../src/vault/model/fileRef';
import { nodeCrypto as crypto } from '../test/phone/crypto';

const USAGE = 'Usage: npm run -s read-import -- FILE [--key-file KEY] [--files DIR]';

const { t } = createI18n();

interface Printed extends Pick<ImportResult, 'entries' | 'skipped'> {
  tables?: PrintedTable[];
}

/** Rows and columns are counted from 1, as on the screen. Empty rows do not count. */
interface PrintedTable {
  name?: string;
  headerRow: number | null;
  columns: { column: number; name?: string; use?: string }[];
}

async function readAnyFile(path: string, folder?: string, keyPath?: string): Promise<Printed> {
  // Only a backup's ZIP may be past the limit, and that is read a piece at a time.
  const onDisk = diskSource(path);
  const bytes = onDisk.size() > MAX_IMPORT_BYTES ? null : await readFile(path);
  const source = bytes ? sourceOf(bytes) : onDisk;
  try {
    if (!bytes) throw new ImportError('tooLarge');
    const result = await readExport(bytes, basename(path), keyPath);
    if (folder !== undefined) await writeAttachments(result, folder);
    return asGuessed(result);
  } catch (error) {
    if (!hasReason(error, 'ownBackup') && !(await isBackupZip(source))) throw error;
  }

  const sealed = await readBackup(crypto, source);
  const backup = await openWithFiles(crypto, sealed, (await readPassword()) ?? '');
  if (folder !== undefined) await writeFiles(backup, folder);
  return { entries: backup.entries, skipped: [] };
}

async function readExport(
  bytes: Uint8Array,
  fileName: string,
  keyPath?: string,
): Promise<ImportResult> {
  const options = { crypto, fileName, now: new Date(), t };
  return readImport(bytes, options).catch(async (error: unknown) => {
    if (!hasReason(error, 'needsPassword') && !hasReason(error, 'needsKey')) throw error;
    const keyFile = keyPath === undefined ? undefined : await readFile(keyPath);
    return readImport(bytes, { ...options, keyFile, password: await readPassword() });
  });
}

/** What a user gets who changes nothing, so a row that starts unticked is left behind. */
function asGuessed({ entries, doubtful, skipped, tables }: ImportResult): Printed {
  const unticked = doubtful.map(({ title }): Skipped => ({
    title,
    reason: 'outsideItems',
    whole: true,
  }));
  return {
    entries,
    skipped: skipped.concat(unticked),
    tables: tables.length > 0 ? tables.map(describeTable) : undefined,
  };
}

function describeTable(plan: TablePlan): PrintedTable {
  const names = namesOf(plan);
  return {
    name: plan.name,
    headerRow: plan.headerRow === null ? null : plan.headerRow + 1,
    columns: filledColumns(plan).map((index) => ({
      column: index + 1,
      name: names[index],
      use: plan.uses[index],
    })),
  };
}

function hasReason(error: unknown, reason: ImportError['reason']): boolean {
  return error instanceof ImportError && error.reason === reason;
}

/** The importers do not know one that is large or cut off for a backup. */
async function isBackupZip(source: ByteSource): Promise<boolean> {
  if (!(await isZip(source))) return false;
  const entries = await listZip(source)
    .catch(() => salvageZip(source))
    .catch(() => []);
  return findBackupJson(entries) !== undefined;
}

async function writeAttachments({ attachments }: ImportResult, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const [id, bytes] of attachments) await writeFile(join(folder, id), bytes, { mode: 0o600 });
}

/** Each goes under its ID, which `isFileField` has checked, and never under its own name. */
async function writeFiles({ entries, files }: OpenedBackup, folder: string): Promise<void> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  for (const { id, fields } of entries) {
    if (fields.some((field) => field.file !== undefined && !isFileField(field))) {
      complain(`Malformed file in entry ${id}`);
    }
  }
  for (const file of filesNamedBy(entries)) {
    const parts: Uint8Array[] = [];
    const isWhole = await decryptCarried(crypto, files, file, (part) => parts.push(part));
    if (isWhole) await writeFile(join(folder, file.id), parts, { mode: 0o600 });
    else complain(`Damaged or missing file ${file.id}`);
  }
}

function complain(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

/** The first line of standard input. With no output stream, a terminal shows nothing of it. */
async function readPassword(): Promise<string | undefined> {
  if (process.stdin.isTTY) console.error('Password:');
  const lines = createInterface({ input: process.stdin, terminal: process.stdin.isTTY });
  for await (const line of lines) {
    lines.close();
    return line;
  }
  return undefined;
}

function messageOf(error: unknown): string {
  if (error instanceof ImportError) return t(`importErrors.${error.reason}`);
  if (error instanceof BackupError) return t(`backupErrors.${error.reason}`);
  return error instanceof Error ? error.message : String(error);
}

async function main(): Promise<void> {
  const options = { files: { type: 'string' }, 'key-file': { type: 'string' } } as const;
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  if (!positionals[0]) throw new Error(USAGE);
  const printed = await readAnyFile(positionals[0], values.files, values['key-file']);
  console.log(JSON.stringify(printed, null, 2));
}

main().catch((error: unknown) => {
  complain(messageOf(error));
  if (isWrongPassword(error)) complain(t('backup.mayBeDamaged'));
});
