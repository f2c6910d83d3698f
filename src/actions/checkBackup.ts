import type { App } from './app';
import { openBackupToImport } from './importBackup';
import { untilLock } from './untilLock';
import { findLackingFiles, type LackingFile } from '../backup/carriedFiles';
import { compareWithBackup, differingTitles, type DifferingTitles } from '../backup/compare';
import type { Backup } from '../backup/readBackup';
import { twoStages } from '../lib/progress';
import type { OnProgress } from '../lib/slices';
import { fileFields } from '../vault/model/entry';

export interface BackupCheck {
  exportedAt: string;
  entryCount: number;
  sameCount: number;
  titles: DifferingTitles;
  fileCount: number;
  lackingFiles: LackingFile[];
}

/** Reads all of a backup and compares it with the vault. It writes nothing. Throws a `BackupError`. */
export async function checkBackup(
  app: App,
  backup: Backup,
  password: string,
  onProgress?: OnProgress,
): Promise<BackupCheck> {
  const nextLock = app.session.nextLock();
  const [onEntries, onFiles] = twoStages(onProgress, 20, backup.files ? 80 : 0);
  const opened = await openBackupToImport(app, backup, password, onEntries);
  const lackingFiles = await untilLock(nextLock, onFiles, (report) =>
    findLackingFiles(app.services.crypto, opened, report),
  );
  const comparison = compareWithBackup(app.vault.getState().entries, opened.entries);
  return {
    exportedAt: opened.exportedAt,
    entryCount: opened.entries.length,
    sameCount: comparison.same.length,
    titles: differingTitles(comparison),
    fileCount: opened.entries.flatMap(fileFields).length,
    lackingFiles,
  };
}

export function verdictOf({
  lackingFiles,
  titles,
}: BackupCheck): 'lacksFiles' | 'differs' | 'matches' {
  if (lackingFiles.length > 0) return 'lacksFiles';
  return Object.values(titles).flat().length > 0 ? 'differs' : 'matches';
}
