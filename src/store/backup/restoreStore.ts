import { createStore } from 'zustand/vanilla';

import type { BackupHealth } from './backupHealth';
import { openBackup, type BackupContents, type BackupFile } from '../../backup/backupFile';
import { applyPlan, planAdding } from '../../backup/importPlan';
import type { OnProgress } from '../../lib/slices';
import { mustLock, startAbsence, type Absence } from '../../security/autoLock';
import type { Services } from '../../services/services';
import type { CoreStores } from '../coreStores';
import type { ReadableStore } from '../readableStore';

export interface RestoreState {
  contents: BackupContents | null;
}

/**
 * Makes a new vault from a backup. There is no vault to lock yet, so this store drops the
 * decrypted backup by itself whenever the auto-lock would have run.
 */
export interface RestoreStore extends ReadableStore<RestoreState> {
  /** Throws a `BackupError`. A backup that opens after `close` is thrown away. */
  open(file: BackupFile, password: string, onProgress?: OnProgress): Promise<void>;
  close(): void;
  /** Creates the vault and its entries in one transaction. No plan limits it. */
  createVault(password: string, onProgress?: OnProgress): Promise<void>;
}

interface Dependencies extends CoreStores {
  backupHealth: BackupHealth;
}

export function createRestoreStore(
  { clock, crypto, lifecycle }: Pick<Services, 'clock' | 'crypto' | 'lifecycle'>,
  { backupHealth, diagnostics, masterPassword, settings }: Dependencies,
): RestoreStore {
  const store = createStore<RestoreState>(() => ({ contents: null }));
  let absence: Absence | null = null;
  let closeCount = 0;

  async function open(file: BackupFile, password: string, onProgress?: OnProgress): Promise<void> {
    const closeCountBefore = closeCount;
    const contents = await openBackup(crypto, file, password, onProgress);
    if (closeCount === closeCountBefore) store.setState({ contents });
  }

  function close(): void {
    closeCount += 1;
    store.setState({ contents: null });
  }

  async function createVault(password: string, onProgress?: OnProgress): Promise<void> {
    const { contents } = store.getState();
    if (!contents) throw new Error('No backup is open');
    await masterPassword.createVault(password, (transaction) =>
      applyPlan(transaction, planAdding(contents.entries), onProgress),
    );
    close();
    await backupHealth.recordRestored(contents.exportedAt);
    diagnostics.record({ name: 'import' });
  }

  lifecycle.onChange((presence) => {
    if (presence === 'background') {
      absence ??= startAbsence(settings.getState().autoLockSeconds, false, clock.now());
    }
    if (absence && mustLock(absence, clock.now())) close();
    if (presence === 'active') absence = null;
  });

  return { ...store, open, close, createVault };
}
