import { createBackupExport, type BackupExport } from './backupExport';
import { createBackupHealth, type BackupHealth } from './backupHealth';
import { createBackupImport, type BackupImport } from './backupImport';
import type { CoreStores } from './coreStores';
import { createEmergencySheet, type EmergencySheet } from './emergencySheet';
import { sweepLeftoverFiles } from './leftoverFiles';
import { createMoveIn, type MoveIn } from './moveIn';
import { createRestoreStore, type RestoreStore } from './restoreStore';
import type { Services } from '../services/services';

export interface BackupFeature {
  backupExport: BackupExport;
  backupHealth: BackupHealth;
  backupImport: BackupImport;
  emergencySheet: EmergencySheet;
  moveIn: MoveIn;
  restore: RestoreStore;
}

export function createBackupFeature(services: Services, core: CoreStores): BackupFeature {
  const backupHealth = createBackupHealth(services, core);
  sweepLeftoverFiles(services, core);
  return {
    backupExport: createBackupExport(services, { ...core, backupHealth }),
    backupHealth,
    backupImport: createBackupImport(services, { ...core, backupHealth }),
    emergencySheet: createEmergencySheet(services, core),
    moveIn: createMoveIn(services, core),
    restore: createRestoreStore(services, { ...core, backupHealth }),
  };
}
