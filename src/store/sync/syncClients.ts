import type { VaultKey } from '../../security/vaultKey';
import type { Services } from '../../services/services';
import type { SyncClient } from '../../sync/client';
import type { Connection } from '../../sync/connection';
import { openSpace, SpaceErasedError } from '../../sync/space';
import { readVaultId } from '../../sync/syncState';
import type { Entry } from '../../vault/model/entry';
import type { CoreStores } from '../coreStores';

/** Ties the unlocked vault to its space on the server. */
export interface SyncClients {
  /** Like `open`, it throws `SpaceErasedError` when this device has no space. */
  vaultId(): Promise<string>;
  open(): Promise<SyncClient>;
  /** Cancels the requests of every client that was opened so far. Locking does this too. */
  stop(): void;
  /** Aborts at the next `stop`. */
  signal(): AbortSignal;
  /** True for an entry that a sync wrote, and not the user. */
  wrote(entry: Entry): boolean;
}

interface Dependencies extends Pick<CoreStores, 'session' | 'vault'> {
  connection: Connection;
}

export function createSyncClients(
  { crypto }: Pick<Services, 'crypto'>,
  { connection, session, vault }: Dependencies,
): SyncClients {
  const writtenBySync = new WeakSet<Entry>();
  let controller = new AbortController();

  /** A client ends with its key, so it cannot carry entries into the space of another vault. */
  function changeUnder(key: VaultKey): SyncClient['change'] {
    return (work) =>
      vault.change(async (transaction) => {
        key.assertUnlocked();
        const result = await work(transaction);
        for (const entry of transaction.written.values()) writtenBySync.add(entry);
        return result;
      });
  }

  async function vaultId(): Promise<string> {
    const { database, key } = session.vault();
    const stored = await database.read((sql) => readVaultId(sql, key));
    if (stored === null) throw new SpaceErasedError();
    return stored;
  }

  async function open(): Promise<SyncClient> {
    const { signal } = controller;
    const change = changeUnder(session.vault().key);
    // Showing the list comes first.
    await vault.whenLoaded();
    return { change, crypto, space: openSpace(connection, await vaultId(), signal) };
  }

  function stop(): void {
    controller.abort();
    controller = new AbortController();
  }

  session.onPhase('locked', stop);

  return {
    vaultId,
    open,
    stop,
    signal: () => controller.signal,
    wrote: (entry) => writtenBySync.has(entry),
  };
}
