import { createStore } from 'zustand/vanilla';

import type { ReadableStore } from './readableStore';
import type { OpenedBackup } from '../backup/readBackup';

export interface OpenedBackupState {
  contents: OpenedBackup | null;
}

/** A decrypted backup that is about to become a new vault. The auto-lock closes it. */
export interface OpenedBackupStore extends ReadableStore<OpenedBackupState> {
  /** A backup that opens only after `close` is thrown away. */
  hold(opening: Promise<OpenedBackup>): Promise<void>;
  close(): void;
}

export function createOpenedBackupStore(): OpenedBackupStore {
  const store = createStore<OpenedBackupState>(() => ({ contents: null }));
  let awaited: Promise<OpenedBackup> | null = null;

  async function hold(opening: Promise<OpenedBackup>): Promise<void> {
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
