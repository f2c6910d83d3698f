import type { CoreStores } from './coreStores';
import type { Services } from '../services/services';

export type SyncFeature = object;

export function createSyncFeature(_services: Services, _core: CoreStores): SyncFeature {
  return {};
}
