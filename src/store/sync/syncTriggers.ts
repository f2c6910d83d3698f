import type { CoreStores } from '../coreStores';
import type { SyncClients } from './syncClients';
import type { SyncStore } from './syncStore';
import type { Services } from '../../services/services';

interface Dependencies extends Pick<CoreStores, 'plan' | 'presence' | 'session' | 'vault'> {
  clients: SyncClients;
  sync: SyncStore;
}

/** Everything that starts a sync without the user asking. */
export function syncAutomatically(
  { network }: Pick<Services, 'network'>,
  { clients, plan, presence, session, sync, vault }: Dependencies,
): void {
  session.onPhase('unlocked', sync.refresh);
  session.onPhase('unlocked', sync.request);
  session.onMetaReplaced(sync.refresh);
  session.onMetaReplaced(sync.request);
  presence.onReturn(sync.request);
  network.onReconnect(sync.request);
  vault.onChange((written) => {
    if (!written.every(clients.wrote)) void sync.request();
  });
  plan.subscribe(({ isPro }, previous) => {
    if (isPro && !previous.isPro) void sync.request();
  });
}
