import { readFile, stat } from 'node:fs/promises';
import { createInterface } from 'node:readline';

import { BackupError, MAX_IMPORT_BYTES, openBackup, parseBackup } from '../src/backup/backupFile';
import { createI18n } from '../src/i18n/i18n';
import { ImportError } from '../src/importers/importError';
import { readImport, type ImportResult } from '../src/importers/readImport';
import { nodeCrypto as crypto } from '../test/phone/crypto';

const { t } = createI18n();

async function readAnyFile(path: string): Promise<Omit<ImportResult, 'source'>> {
  if ((await stat(path)).size > MAX_IMPORT_BYTES) throw new ImportError('tooLarge');
  const bytes = await readFile(path);
  const options = { crypto, now: new Date(), t };
  try {
    return await readImport(bytes, options);
  } catch (error) {
    const reason = error instanceof ImportError && error.reason;
    if (reason === 'needsPassword') {
      return readImport(bytes, { ...options, password: await readPassword() });
    }
    if (reason !== 'ownBackup') throw error;
    const { entries } = await openBackup(
      crypto,
      parseBackup(crypto, bytes),
      (await readPassword()) ?? '',
    );
    return { entries, skipped: [] };
  }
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

async function main(path?: string): Promise<void> {
  if (!path) throw new Error('Usage: npm run -s read-import -- FILE');
  const { entries, skipped } = await readAnyFile(path);
  console.log(JSON.stringify({ entries, skipped }, null, 2));
}

main(process.argv[2]).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
