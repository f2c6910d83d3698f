import dayjs from 'dayjs';

import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';
import type { Settings } from '../settings';

const REMINDER_DAYS = 14;

/** The moment at which an export read the vault. */
export interface Checkpoint {
  exportedAt: string;
  changesIncluded: number;
}

/** Counts, in the settings, the changes that no saved backup holds. */
export interface BackupHealth {
  checkpoint(): Checkpoint;
  /** That export is now kept somewhere. Changes made after its checkpoint still count. */
  recordSaved(checkpoint: Checkpoint): Promise<void>;
  /** The vault now holds just what the backup of that time does. */
  recordRestored(exportedAt: string): Promise<void>;
  /** Silences the reminder for another two weeks. */
  dismissReminder(): Promise<void>;
}

export function isBackupOverdue({ backupAwaitedSince }: Settings, now: Date): boolean {
  return backupAwaitedSince !== null && dayjs(now).diff(backupAwaitedSince, 'day') >= REMINDER_DAYS;
}

export function createBackupHealth(
  { clock }: Pick<Services, 'clock'>,
  { settings, vault }: Pick<CoreStores, 'settings' | 'vault'>,
): BackupHealth {
  function checkpoint(): Checkpoint {
    const changesIncluded = settings.getState().changesSinceExport;
    return { exportedAt: clock.now().toISOString(), changesIncluded };
  }

  function recordBackup(lastExportAt: string, changesSinceExport: number): Promise<void> {
    const backupAwaitedSince = changesSinceExport > 0 ? lastExportAt : null;
    return settings.record({ lastExportAt, changesSinceExport, backupAwaitedSince });
  }

  async function recordSaved({ exportedAt, changesIncluded }: Checkpoint): Promise<void> {
    const { lastExportAt, changesSinceExport } = settings.getState();
    // One file may be saved to several places, but its changes are taken off only once.
    if (lastExportAt === exportedAt) return;
    await recordBackup(exportedAt, changesSinceExport - changesIncluded);
  }

  vault.onChange((written) => {
    const { backupAwaitedSince, changesSinceExport } = settings.getState();
    void settings.record({
      changesSinceExport: changesSinceExport + written.length,
      backupAwaitedSince: backupAwaitedSince ?? clock.now().toISOString(),
    });
  });

  return {
    checkpoint,
    recordSaved,
    recordRestored: (exportedAt) => recordBackup(exportedAt, 0),
    dismissReminder: () => settings.record({ backupAwaitedSince: clock.now().toISOString() }),
  };
}
