import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { BackupContents } from '../backup/backupFile';

export interface OpenedBackupState {
  contents: BackupContents | null;
}

/** A decrypted backup that is about to become a new vault. The auto-lock closes it. */
export interface OpenedBackupStore extends ReadableStore<OpenedBackupState> {
  /** A backup that opens only after `close` is thrown away. */
  hold(opening: Promise<BackupContents>): Promise<void>;
  close(): void;
}

export function createOpenedBackupStore(): OpenedBackupStore {
  const store = createStore<OpenedBackupState>(() => ({ contents: null }));
  let awaited: Promise<BackupContents> | null = null;

  async function hold(opening: Promise<BackupContents>): Promise<void> {
    awaited = opening;
    const contents = await opening;
    if (awaited === opening) store.setState({ contents });
  }

  function close(): void {
    awaited = null;
    store.setState({ contents: null });
  }

  return { ...store, hold, close };
}
