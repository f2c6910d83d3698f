import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import { correctionsFor } from './settings';
import type { SettingsStore } from './settingsStore';
import { VaultLockedError, type VaultKey } from '../security/vaultKey';
import type { VaultKeys, VaultMeta } from '../security/vaultMeta';
import type { Services } from '../services/services';
import type { Writing } from '../vault/storage/connect';
import { loadDeviceId, type DeviceId } from '../vault/storage/deviceId';
import { eraseSetAside, hasSetAside, VAULT_FILE } from '../vault/storage/fileNames';
import { VaultTransaction, type OpenVault } from '../vault/storage/transaction';
import { openVaultFile, type VaultFile } from '../vault/storage/vaultFile';

export type Phase = 'starting' | 'failed' | 'noVault' | 'locked' | 'unlocked';

export interface SessionState {
  phase: Phase;
  lockedBy: 'app' | 'user';
  /** True from creating the vault until its set-up screens are done. */
  isNew: boolean;
  /** The vault's file is damaged, so that it can only be read until it is repaired. */
  isDamaged: boolean;
  /** A damaged file from earlier lies beside the vault's. */
  hasSetAside: boolean;
}

/** Writes a new vault's first contents, in the transaction that creates it. */
export type Fill = (transaction: VaultTransaction) => Promise<void>;

/** Whether there is a vault and whether it is open. The only holder of the vault key. */
export interface SessionStore extends ReadableStore<SessionState> {
  /** Opens the database and finds out whether it holds a vault. */
  start(): Promise<void>;
  /** Brings `isDamaged` and `hasSetAside` up to date. */
  noteFiles(): Promise<void>;
  /** Aborts at the next lock. Take it before looking for a key, and hand it in with the key. */
  nextLock(): AbortSignal;
  /** After a lock meanwhile, the new vault starts out locked. */
  create(keys: VaultKeys, nextLock: AbortSignal, fill?: Fill): Promise<void>;
  /** For set-up screens that a restart has cut short. */
  resumeSetUp(): void;
  finishSetUp(): void;
  /** After a lock meanwhile, the key is thrown away. */
  unlock(key: VaultKey, nextLock: AbortSignal): void;
  lock(lockedBy: SessionState['lockedBy']): void;
  /** Deletes this device's vault. The caller has made sure that the user means it. */
  erase(): Promise<void>;
  /** True once the start has found a vault, whether it is locked or not. */
  hasVault(): boolean;
  /** Throws `VaultLockedError` unless unlocked. */
  vault(): OpenVault;
  meta(): VaultMeta;
  /** What `alsoWrite` writes is committed with it. */
  replaceMeta(meta: VaultMeta, alsoWrite?: Writing<void>): Promise<void>;
  /** Moves everything under another vault's keys, which are the session's once this commits. */
  replaceKeys(transaction: VaultTransaction, keys: VaultKeys): Promise<void>;
}

export function createSessionStore(
  { clock, crypto, databases }: Pick<Services, 'clock' | 'crypto' | 'databases'>,
  { settings }: { settings: SettingsStore },
): SessionStore {
  const store = createStore<SessionState>(() => ({
    phase: 'starting',
    lockedBy: 'app',
    isNew: false,
    isDamaged: false,
    hasSetAside: false,
  }));
  let file: VaultFile;
  let deviceId: DeviceId;
  let key: VaultKey | null = null;
  let locking = new AbortController();

  async function start(): Promise<void> {
    const phase = await openFile().catch((): Phase => 'failed');
    // A key that was found before now belongs to the file that was open then.
    lock('app');
    store.setState({ phase });
  }

  async function openFile(): Promise<Phase> {
    file = await openVaultFile(databases, () => store.setState({ isDamaged: true }));
    await file.dropOutdatedSetAside().catch(() => undefined);
    await noteFiles();
    const corrections = correctionsFor(settings.getState(), { hasVault: file.meta() !== null });
    if (corrections) await settings.record(corrections);
    deviceId = await loadDeviceId(file.database, settings.getState().deviceId, crypto);
    if (deviceId.current() !== settings.getState().deviceId) {
      await settings.record({ deviceId: deviceId.current() });
    }
    return file.meta() ? 'locked' : 'noVault';
  }

  async function noteFiles(): Promise<void> {
    store.setState({
      isDamaged: file.database.isDamaged(),
      hasSetAside: await hasSetAside(databases),
    });
  }

  /** If it fails, the next start does it. */
  async function dropSetAside(): Promise<void> {
    await file
      .dropOutdatedSetAside()
      .then(noteFiles)
      .catch(() => undefined);
  }

  async function create(keys: VaultKeys, nextLock: AbortSignal, fill?: Fill): Promise<void> {
    const { database } = file;
    try {
      await database.write(async (sql) => {
        if (file.meta()) throw new Error('This device already has a vault');
        await file.writeMeta(sql, keys.meta);
        await fill?.(
          new VaultTransaction(sql, { crypto, database, deviceId, key: keys.key }, clock.now()),
        );
      });
    } catch (error) {
      keys.key.zero();
      throw error;
    }
    store.setState({ isNew: true, phase: hold(keys.key, nextLock) ? 'unlocked' : 'locked' });
  }

  function unlock(found: VaultKey, nextLock: AbortSignal): void {
    if (hold(found, nextLock)) store.setState({ phase: 'unlocked' });
  }

  /** Takes the key, or zeroes it if it comes too late. */
  function hold(found: VaultKey, nextLock: AbortSignal): boolean {
    const isInTime = key === null && !nextLock.aborted;
    if (isInTime) key = found;
    else found.zero();
    return isInTime;
  }

  function lock(lockedBy: SessionState['lockedBy']): void {
    locking.abort();
    locking = new AbortController();
    if (key === null) return;
    key.zero();
    key = null;
    store.setState({ phase: 'locked', lockedBy });
  }

  async function erase(): Promise<void> {
    lock('user');
    try {
      await file.database.close();
      await eraseSetAside(databases);
      // Or the next start would report the vault as missing.
      await settings.record({ passwordTypedAt: null });
      await databases.remove(VAULT_FILE);
    } finally {
      await start();
    }
  }

  function vault(): OpenVault {
    if (key === null) throw new VaultLockedError();
    return { crypto, database: file.database, deviceId, key };
  }

  function meta(): VaultMeta {
    const stored = file.meta();
    if (stored === null) throw new Error('This device has no vault');
    return stored;
  }

  async function replaceMeta(next: VaultMeta, alsoWrite?: Writing<void>): Promise<void> {
    await file.database.write(async (sql) => {
      // A link may have replaced the keys while this waited.
      if (next.verifierTag !== meta().verifierTag) throw new Error('It wraps another key');
      await file.writeMeta(sql, next);
      await alsoWrite?.(sql);
    });
    await dropSetAside();
  }

  async function replaceKeys(transaction: VaultTransaction, next: VaultKeys): Promise<void> {
    const oldKey = transaction.vault.key;
    await file.writeMeta(transaction.sql, next.meta);
    await transaction.reseal(next.key);
    transaction.sql.onCommit(() => {
      void dropSetAside();
      const wasLockedMeanwhile = key !== oldKey;
      key?.zero();
      key = next.key;
      if (wasLockedMeanwhile) lock(store.getState().lockedBy);
    });
  }

  return {
    ...store,
    start,
    noteFiles,
    nextLock: () => locking.signal,
    create,
    resumeSetUp: () => store.setState({ isNew: true }),
    finishSetUp: () => store.setState({ isNew: false }),
    unlock,
    lock,
    erase,
    hasVault: () => ['locked', 'unlocked'].includes(store.getState().phase),
    vault,
    meta,
    replaceMeta,
    replaceKeys,
  };
}
