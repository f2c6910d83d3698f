import type { CoreStores } from '../coreStores';
import type { Fill, FindKeys } from '../sessionStore';
import type { SyncClients } from './syncClients';
import type { SyncStore } from './syncStore';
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
} from '../../sync/invitation';
import { pull } from '../../sync/pull';
import { openSpace } from '../../sync/space';
import { enterSpace } from '../../sync/syncState';
import { PAIRING_LIFETIME_MS } from '../../sync/wire';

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

  async function join(
    invitation: Invitation,
    password: string,
    onReceived?: OnReceived,
  ): Promise<boolean> {
    const takeOver = session.getState().phase === 'noVault' ? session.create : mergeInto;
    try {
      const hasJoined = await masterPassword.joinVault(invitation.meta, password, (findKeys) =>
        takeOver(findKeys, firstPull(invitation, onReceived)),
      );
      if (hasJoined) diagnostics.record({ name: 'link' });
      return hasJoined;
    } finally {
      // Also after a failure, which may have cut a run short.
      void sync.request();
    }
  }

  /** It runs in the transaction that stores the keys, so a device is linked whole or not at all. */
  function firstPull(invitation: Invitation, onReceived?: OnReceived): Fill {
    return async (transaction) => {
      // Not awaited: the first pull needs no plan, and a slow app store must not hold it up.
      if (!plan.getState().isPro) void plan.restore();

      const change: SyncClient['change'] = async (work) => {
        const result = await work(transaction);
        onReceived?.([...transaction.written.values()].filter((entry) => !entry.deleted).length);
        return result;
      };
      const vaultId = vaultIdIn(invitation, transaction.vault.key);
      const space = openSpace(connection, vaultId, clients.signal());
      await enterSpace(transaction, vaultId);
      await pull({ change, crypto, space }, 'all');
      transaction.sql.onCommit(() => {
        void settings.record({ syncEnabled: true, lastSyncAt: clock.now().toISOString() });
      });
    };
  }

  async function mergeInto(findKeys: FindKeys, fill: Fill): Promise<boolean> {
    const keys = await findKeys();
    if (!keys) return false;
    try {
      await vault.whenLoaded();
      clients.stop();
      await sync.whenIdle();
      await vault.change(async (transaction) => {
        await session.replaceKeys(transaction, keys);
        await fill(transaction);
      });
    } catch (error) {
      keys.key.zero();
      throw error;
    }
    await voidBiometrics();
    return true;
  }

  /** The keychain holds the old key. Marking it void offers biometrics again. */
  async function voidBiometrics(): Promise<void> {
    const biometricVoided = settings.getState().biometricEnabled;
    await biometrics.disable().catch(() => undefined);
    await settings.record({ biometricEnabled: false, biometricVoided });
  }

  return { offer, claim: (text) => claimInvitation(connection, text), join };
}
