import dayjs from 'dayjs';

import type { App } from './app';
import type { OwnerProof } from './confirmOwner';
import type { LackingFile } from '../backup/carriedFiles';
import type { Settings } from '../store/settings';

const REMINDER_DAYS = 14;
const ENTRIES_FOR_FIRST_REMINDER = 3;

/** The moment at which an export read the vault. */
export interface Checkpoint {
  exportedAt: string;
  changesIncluded: number;
  changesEver: number;
  /** Of the master password that opens it. Null for a separate password. */
  masterSalt: string | null;
}

export type BackupStanding = 'nothingToSave' | 'behind' | 'incomplete' | 'oldPassword' | 'current';

export function backupStandingOf(app: App): BackupStanding {
  const { changesSinceExport, entryCount, lastExportAt } = app.settings.getState();
  if (lastExportAt === null) return entryCount > 0 ? 'behind' : 'nothingToSave';
  if (isBackupUnderOldPassword(app)) return 'oldPassword';
  if (app.autoBackup.getState().keepsAll) return 'incomplete';
  return changesSinceExport > 0 ? 'behind' : 'current';
}

export function isBackupUnderOldPassword({ session, settings }: App): boolean {
  const { lastExportSalt } = settings.getState();
  return lastExportSalt !== null && lastExportSalt !== session.meta().salt;
}

/** Tells which master password a backup under `password` opens with. Null for a separate one. */
export function masterSaltFor(
  { session }: App,
  proof: OwnerProof,
  password: string,
): string | null {
  return proof !== 'biometrics' && proof.password === password ? session.meta().salt : null;
}

/** A device's first backup is due at the third entry, and any other two weeks after a change. */
export function isBackupOverdue(settings: Settings, now: Date): boolean {
  const { backupAwaitedSince, backupReminderDismissed, entryCount, lastExportAt } = settings;
  const hasSavedNone = lastExportAt === null || settings.lastExportWasImported;
  const awaitsFirst = hasSavedNone && !backupReminderDismissed;
  if (awaitsFirst && entryCount >= ENTRIES_FOR_FIRST_REMINDER) return true;
  return backupAwaitedSince !== null && dayjs(now).diff(backupAwaitedSince, 'day') >= REMINDER_DAYS;
}

/** Counts, in the settings, changes that no saved backup holds. */
export function countUnsavedChanges({ services, settings }: App, count: number): Promise<void> {
  const { backupAwaitedSince, changesEver, changesSinceExport } = settings.getState();
  return settings.record({
    changesEver: changesEver + count,
    changesSinceExport: changesSinceExport + count,
    backupAwaitedSince: backupAwaitedSince ?? services.clock.now().toISOString(),
  });
}

export function takeCheckpoint({ services, settings }: App, masterSalt: string | null): Checkpoint {
  const { changesEver, changesSinceExport: changesIncluded } = settings.getState();
  return {
    exportedAt: services.clock.now().toISOString(),
    changesIncluded,
    changesEver,
    masterSalt,
  };
}

/** That export is now kept somewhere. Later changes still count, as does each file that it lacks. */
export async function recordBackupSaved(
  { settings }: App,
  {
    exportedAt,
    changesEver,
    lackingFiles,
    masterSalt,
  }: Checkpoint & { lackingFiles: LackingFile[] },
): Promise<void> {
  const laterChanges = settings.getState().changesEver - changesEver;
  // A backup that holds more was saved meanwhile.
  if (laterChanges > settings.getState().changesSinceExport) return;
  const changesSinceExport = laterChanges + lackingFiles.length;
  const backupAwaitedSince = changesSinceExport > 0 ? exportedAt : null;
  await settings.record({
    lastExportAt: exportedAt,
    lastExportSalt: masterSalt,
    lastExportWasImported: false,
    changesSinceExport,
    backupAwaitedSince,
  });
}

/** The vault now holds just what the backup of that time does. */
export function recordSameAsBackup(
  { session, settings }: App,
  lastExportAt: string,
): Promise<void> {
  return settings.record({
    lastExportAt,
    // It may be under the master password, so a change of that calls for a new backup.
    lastExportSalt: session.meta().salt,
    lastExportWasImported: true,
    changesSinceExport: 0,
    backupAwaitedSince: null,
  });
}

/** Silences the reminder for another two weeks. */
export function dismissBackupReminder({ services, settings }: App): Promise<void> {
  const backupAwaitedSince = services.clock.now().toISOString();
  return settings.record({ backupAwaitedSince, backupReminderDismissed: true });
}
