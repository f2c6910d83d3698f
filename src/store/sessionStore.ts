import { createStore } from 'zustand/vanilla';

import { resolveDeviceId } from './deviceId';
import type { ReadableStore } from './readableStore';
import { DEFAULT_VAULT_SETTINGS } from './settings';
import type { SettingsStore } from './settingsStore';
import { VaultLockedError, type VaultKey } from '../security/vaultKey';
import type { VaultKeys, VaultMeta } from '../security/vaultMeta';
import type { Services } from '../services/services';
import type { Entry } from '../vault/entry';
import type { Database } from '../vault/storage/database';
import { resealVault } from '../vault/storage/reseal';
import { writeSlot } from '../vault/storage/slots';
import { VaultTransaction, type OpenVault } from '../vault/storage/transaction';
import { openVaultFile, readVaultMeta } from '../vault/storage/vaultFile';

export type Phase = 'starting' | 'failed' | 'noVault' | 'locked' | 'unlocked';

export interface SessionState {
  phase: Phase;
  lockedBy: 'app' | 'user';
  /** True from creating the vault until its set-up screens are done. */
  isNew: boolean;
}

/** Writes a new vault's first contents, in the transaction that creates it. */
export type Fill = (transaction: VaultTransaction) => Promise<void>;

/** Whether there is a vault and whether it is open. The only holder of the vault key. */
export interface SessionStore extends ReadableStore<SessionState> {
  /** Opens the database and finds out whether it holds a vault. */
  start(): Promise<void>;
  create(makeKeys: () => Promise<VaultKeys>, fill?: Fill): Promise<void>;
  finishSetUp(): void;
  /** False when `findKey` found none. A key that is found after another lock is thrown away. */
  unlock(findKey: () => Promise<VaultKey | null>): Promise<boolean>;
  lock(lockedBy: SessionState['lockedBy']): void;
  /** Deletes this device's vault. The caller has made sure that the user means it. */
  erase(): Promise<void>;
  /** Throws `VaultLockedError` unless unlocked. */
  vault(): OpenVault;
  meta(): VaultMeta;
  replaceMeta(meta: VaultMeta): Promise<void>;
  onMetaReplaced(listener: () => void): void;
  /** Moves everything under another vault's keys and gives what `fill` wrote. One transaction. */
  replaceKeys(keys: VaultKeys, fill: Fill): Promise<Entry[]>;
  onPhase(phase: Phase, listener: () => void): void;
}

export function createSessionStore(
  { clock, crypto, databaseFile }: Pick<Services, 'clock' | 'crypto' | 'databaseFile'>,
  { settings }: { settings: SettingsStore },
): SessionStore {
  const store = createStore<SessionState>(() => ({
    phase: 'starting',
    lockedBy: 'app',
    isNew: false,
  }));
  let database: Database;
  let deviceId: string;
  let storedMeta: VaultMeta | null = null;
  let key: VaultKey | null = null;
  let lockCount = 0;
  const metaListeners: (() => void)[] = [];

  async function start(): Promise<void> {
    try {
      const opened = await openVaultFile(databaseFile);
      database = opened.database;
      storedMeta = opened.meta;
    } catch {
      store.setState({ phase: 'failed' });
      return;
    }
    if (!storedMeta) await settings.record(DEFAULT_VAULT_SETTINGS);
    deviceId = await resolveDeviceId(database, settings, crypto);
    store.setState({ phase: storedMeta ? 'locked' : 'noVault' });
  }

  async function create(makeKeys: () => Promise<VaultKeys>, fill?: Fill): Promise<void> {
    const lockCountBefore = lockCount;
    const keys = await makeKeys();
    try {
      await database.write(async (sql) => {
        if (await readVaultMeta(sql)) throw new Error('This device already has a vault');
        await writeSlot(sql, 'meta', keys.meta);
        await fill?.(new VaultTransaction(sql, { database, key: keys.key, deviceId }, clock.now()));
      });
    } catch (error) {
      keys.key.zero();
      throw error;
    }
    storedMeta = keys.meta;
    store.setState({ isNew: true });
    open(keys.key, lockCountBefore);
  }

  async function unlock(findKey: () => Promise<VaultKey | null>): Promise<boolean> {
    const lockCountBefore = lockCount;
    const found = await findKey();
    if (found) open(found, lockCountBefore);
    return found !== null;
  }

  function open(found: VaultKey, lockCountBefore: number): void {
    if (key === null && lockCount === lockCountBefore) key = found;
    else found.zero();
    store.setState({ phase: key ? 'unlocked' : 'locked' });
  }

  function lock(lockedBy: SessionState['lockedBy']): void {
    lockCount += 1;
    if (key === null) return;
    key.zero();
    key = null;
    store.setState({ phase: 'locked', lockedBy });
  }

  async function erase(): Promise<void> {
    lock('user');
    try {
      await database.close();
      await databaseFile.remove();
    } finally {
      await start();
    }
  }

  function vault(): OpenVault {
    if (key === null) throw new VaultLockedError();
    return { database, key, deviceId };
  }

  function meta(): VaultMeta {
    if (storedMeta === null) throw new Error('This device has no vault');
    return storedMeta;
  }

  async function replaceMeta(next: VaultMeta): Promise<void> {
    await vault().database.write((sql) => writeSlot(sql, 'meta', next));
    storedMeta = next;
    for (const listener of metaListeners) listener();
  }

  async function replaceKeys(next: VaultKeys, fill: Fill): Promise<Entry[]> {
    const lockCountBefore = lockCount;
    const oldKey = vault().key;
    try {
      const { written } = await database.write(async (sql) => {
        const transaction = new VaultTransaction(
          sql,
          { database, key: next.key, deviceId },
          clock.now(),
        );
        await resealVault(sql, oldKey, next.key);
        await writeSlot(sql, 'meta', next.meta);
        await fill(transaction);
        oldKey.assertUnlocked();
        // A change that is queued behind this one must not be sealed under the old key.
        oldKey.zero();
        return transaction;
      });
      storedMeta = next.meta;
      key?.zero();
      key = null;
      open(next.key, lockCountBefore);
      return [...written.values()];
    } finally {
      // After a failed commit only the password can bring the old key back.
      if (key?.isUnlocked() === false) lock('app');
    }
  }

  function onPhase(phase: Phase, listener: () => void): void {
    store.subscribe((state, previous) => {
      if (state.phase === phase && previous.phase !== phase) listener();
    });
  }

  return {
    ...store,
    start,
    create,
    finishSetUp: () => store.setState({ isNew: false }),
    unlock,
    lock,
    erase,
    vault,
    meta,
    replaceMeta,
    onMetaReplaced: (listener) => void metaListeners.push(listener),
    replaceKeys,
    onPhase,
  };
}
