import type { CoreStores } from '../coreStores';
import type { Fill } from '../sessionStore';
import type { SyncClients } from './syncClients';
import type { SyncStore } from './syncStore';
import type { VaultKeys } from '../../security/vaultMeta';
import type { Services } from '../../services/services';
import type { SyncClient } from '../../sync/client';
import { SyncUnavailableError, type Connection } from '../../sync/connection';
import {
  claimInvitation,
  invitationTo,
  postInvitation,
  vaultIdIn,
  type CodeProblem,
  type Invitation,
} from '../../sync/pairing';
import { pull } from '../../sync/pull';
import { openSpace } from '../../sync/space';
import { enterSpace } from '../../sync/syncState';
import { PAIRING_LIFETIME_MS } from '../../sync/wire';
import type { Entry } from '../../vault/entry';

export interface LinkOffer {
  code: string;
  expiresAt: Date;
}

/** Hears how many entries have arrived so far. */
type OnReceived = (count: number) => void;

/** Brings one vault to a second device: the first offers a code, which the second claims. */
export interface Linking {
  offer(): Promise<LinkOffer>;
  claim(text: string): Promise<Invitation | CodeProblem>;
  /**
   * Makes the invitation's vault this device's, with any entries that it has merged in. The caller
   * has checked this device's own password. False when `password` is wrong. A failure changes
   * nothing, and the same invitation can be tried again.
   */
  join(invitation: Invitation, password: string, onReceived?: OnReceived): Promise<boolean>;
}

interface Dependencies extends CoreStores {
  clients: SyncClients;
  connection: Connection;
  sync: SyncStore;
}

export function createLinking(
  { clock, crypto }: Pick<Services, 'clock' | 'crypto'>,
  {
    biometrics,
    clients,
    connection,
    diagnostics,
    masterPassword,
    plan,
    session,
    settings,
    sync,
    vault,
  }: Dependencies,
): Linking {
  async function offer(): Promise<LinkOffer> {
    // The other device's first pull must find the whole vault.
    await sync.request();
    if (sync.getState().lastResult === 'failed') throw new SyncUnavailableError();

    const keys = { key: session.vault().key, meta: session.meta() };
    const invitation = invitationTo(keys, await clients.vaultId());
    const expiresAt = new Date(clock.now().getTime() + PAIRING_LIFETIME_MS);
    return { code: await postInvitation(connection, crypto, invitation), expiresAt };
  }

  function join(
    invitation: Invitation,
    password: string,
    onReceived?: OnReceived,
  ): Promise<boolean> {
    const { meta } = invitation;
    const joining = masterPassword.joinVault(meta, password, async (key) => {
      // Not awaited: the first pull needs no plan, and a slow app store must not hold it up.
      if (!plan.getState().isPro) void plan.restore();

      const fill = firstPull(vaultIdIn(invitation, key), onReceived);
      const isNewDevice = session.getState().phase === 'noVault';
      if (isNewDevice) await session.create(async () => ({ key, meta }), fill);
      else await mergeInto({ key, meta }, fill);

      await settings.record({ syncEnabled: true, lastSyncAt: clock.now().toISOString() });
      diagnostics.record({ name: 'link' });
    });
    // Also after a failure, which may have cut a run short.
    return joining.finally(() => void sync.request());
  }

  /** It runs in the transaction that stores the keys, so a device is linked whole or not at all. */
  function firstPull(vaultId: string, onReceived?: OnReceived): Fill {
    return async (transaction) => {
      const change: SyncClient['change'] = async (work) => {
        const result = await work(transaction);
        onReceived?.([...transaction.written.values()].filter((entry) => !entry.deleted).length);
        return result;
      };
      const space = openSpace(connection, vaultId, clients.signal());
      await enterSpace(transaction, vaultId);
      await pull({ change, crypto, space }, 'all');
    };
  }

  async function mergeInto(keys: VaultKeys, fill: Fill): Promise<void> {
    await vault.whenLoaded();
    clients.stop();
    await sync.whenIdle();
    const pulled = await session.replaceKeys(keys, fill);
    await publish(pulled);
    await voidBiometrics();
  }

  /** The pull did not pass through the vault store, whose list and listeners must hear of it. */
  async function publish(pulled: Entry[]): Promise<void> {
    try {
      await vault.change(async ({ written }) =>
        pulled.forEach((entry) => written.set(entry.id, entry)),
      );
    } catch {
      // The entries are stored, so the next unlock shows them.
      session.lock('app');
    }
  }

  /** The keychain holds the old key. Marking it void offers biometrics again. */
  async function voidBiometrics(): Promise<void> {
    const biometricVoided = settings.getState().biometricEnabled;
    await biometrics.disable().catch(() => undefined);
    await settings.record({ biometricEnabled: false, biometricVoided });
  }

  return { offer, claim: (text) => claimInvitation(connection, text), join };
}
