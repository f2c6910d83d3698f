/** What a backup with files holds, whether it is a ZIP or an unzipped folder. */
export const BACKUP_JSON = 'backup.json';
export const FILES_FOLDER = 'files';

/** Zipping a backup again usually puts it in a folder, so the path may start with any. */
export function isBackupJson(path: string): boolean {
  return path === BACKUP_JSON || path.endsWith(`/${BACKUP_JSON}`);
}
