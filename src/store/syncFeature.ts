import type { CoreStores } from './coreStores';
import { createLinking, type Linking } from './linking';
import { createSyncClients } from './syncClients';
import { createSyncStore, type SyncStore } from './syncStore';
import { syncAutomatically } from './syncTriggers';
import type { Services } from '../services/services';
import { createConnection } from '../sync/connection';

export interface SyncFeature {
  linking: Linking;
  sync: SyncStore;
}

export function createSyncFeature(services: Services, core: CoreStores): SyncFeature {
  const connection = createConnection(services.api, services.clock);
  const clients = createSyncClients(services, { ...core, connection });
  const sync = createSyncStore(services, { ...core, clients, connection });
  syncAutomatically(services, { ...core, clients, sync });
  return { linking: createLinking(services, { ...core, clients, connection, sync }), sync };
}
