import { createBackupExport, type BackupExport } from './backup/backupExport';
import { createBackupHealth, type BackupHealth } from './backup/backupHealth';
import { createBackupImport, type BackupImport } from './backup/backupImport';
import { createEmergencySheet, type EmergencySheet } from './backup/emergencySheet';
import { sweepLeftoverFiles } from './backup/leftoverFiles';
import { createMoveIn, type MoveIn } from './backup/moveIn';
import { createRestoreStore, type RestoreStore } from './backup/restoreStore';
import { createCoreStores, type CoreStores } from './coreStores';
import { createEditorStore, type EditorStore } from './editorStore';
import { createHistoryStore, type HistoryStore } from './history/historyStore';
import {
  createRecentlyDeletedStore,
  type RecentlyDeletedStore,
} from './history/recentlyDeletedStore';
import { createLanguageStore, type LanguageStore } from './languageStore';
import { createPracticeStore, type PracticeStore } from './practiceStore';
import { createReminders, type Reminders } from './reminders';
import { createLinking, type Linking } from './sync/linking';
import { createSyncClients } from './sync/syncClients';
import { createSyncStore, type SyncStore } from './sync/syncStore';
import { syncAutomatically } from './sync/syncTriggers';
import type { Services } from '../services/services';
import { createConnection } from '../sync/connection';

export interface Stores extends CoreStores {
  backupExport: BackupExport;
  backupHealth: BackupHealth;
  backupImport: BackupImport;
  editor: EditorStore;
  emergencySheet: EmergencySheet;
  history: HistoryStore;
  language: LanguageStore;
  linking: Linking;
  moveIn: MoveIn;
  practice: PracticeStore;
  recentlyDeleted: RecentlyDeletedStore;
  reminders: Reminders;
  restore: RestoreStore;
  sync: SyncStore;
}

export function createStores(services: Services): Stores {
  const core = createCoreStores(services);
  const backupHealth = createBackupHealth(services, core);
  const history = createHistoryStore(services, core);
  const connection = createConnection(services.api, services.clock);
  const clients = createSyncClients(services, { ...core, connection });
  const sync = createSyncStore(services, { ...core, clients, connection });

  sweepLeftoverFiles(services, core);
  syncAutomatically(services, { ...core, clients, sync });

  return {
    ...core,
    backupExport: createBackupExport(services, { ...core, backupHealth }),
    backupHealth,
    backupImport: createBackupImport(services, { ...core, backupHealth }),
    editor: createEditorStore(services, core),
    emergencySheet: createEmergencySheet(services, core),
    history,
    language: createLanguageStore(services, core),
    linking: createLinking(services, { ...core, clients, connection, sync }),
    moveIn: createMoveIn(services, core),
    practice: createPracticeStore(services, core),
    recentlyDeleted: createRecentlyDeletedStore(services, { ...core, history }),
    reminders: createReminders(services, core),
    restore: createRestoreStore(services, { ...core, backupHealth }),
    sync,
  };
}

/** Does what must come before the first screen. The session's phase then says which that is. */
export async function startStores(stores: Stores): Promise<void> {
  await Promise.all([stores.settings.load(), stores.biometrics.refreshSupport()]);
  await stores.language.apply();
  // Not awaited, so that a slow app store never delays unlocking.
  void stores.plan.refresh();
  await stores.session.start();
}
