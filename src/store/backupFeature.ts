import type { CoreStores } from './coreStores';
import type { Services } from '../services/services';

export type BackupFeature = object;

export function createBackupFeature(_services: Services, _core: CoreStores): BackupFeature {
  return {};
}
