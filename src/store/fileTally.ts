import type { StoreApi } from 'zustand/vanilla';

import type { FilesStore } from './filesStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import { createQueue } from '../lib/queue';
import { findMissing, type FileStatus } from '../sync/fileStatus';
import type { SyncStatus } from '../sync/status';
import { readSyncState, readVaultId } from '../sync/syncState';
import { filesNamedBy, type FileRef } from '../vault/model/fileRef';

/** Which files the live entries name, and which of them are waiting. It makes no request. */
export interface FileTally {
  named(): FileRef[];
  update(changes: Partial<FileStatus>): void;
  /** Never rejects. */
  recount(): Promise<void>;
  markMoved(file: FileRef): void;
  whenIdle(): Promise<void>;
}

export interface TallyDependencies {
  files: FilesStore;
  session: SessionStore;
  status: StoreApi<SyncStatus>;
  vault: VaultStore;
}

export function createFileTally(
  { files, session, status, vault }: TallyDependencies,
  onNamedChanged: () => void,
): FileTally {
  const enqueue = createQueue();
  let named: FileRef[] = [];

  vault.subscribe((state) => {
    const before = new Set(idsOf(named));
    named = state.status === 'loaded' ? filesNamedBy(state.entries) : [];
    if (named.length !== before.size || named.some(({ id }) => !before.has(id))) onNamedChanged();
  });

  function update(changes: Partial<FileStatus>): void {
    status.setState((state) => ({ files: { ...state.files, ...changes } }));
  }

  async function count(): Promise<void> {
    if (named.length === 0) return update({ missingIds: [], unsentIds: [] });
    const { database, key } = session.vault();
    const { sentFileIds, wasUnlinked } = await database.read(readSyncState);
    const hasSpace = (await database.read((sql) => readVaultId(sql, key))) !== null;
    // Looking into every file is not worth it in a vault that does not sync.
    const counted = hasSpace || wasUnlinked ? named : [];
    const missingIds = idsOf(await findMissing(files.stored, counted));
    const notToSend = new Set([...missingIds, ...sentFileIds]);
    const unsentIds = hasSpace ? idsOf(counted).filter((id) => !notToSend.has(id)) : [];
    key.assertUnlocked();
    update({ missingIds, unsentIds });
  }

  function recount(): Promise<void> {
    // Locked meanwhile, or the disk failed. The next round counts again.
    return enqueue(count).catch(() => undefined);
  }

  function markMoved(file: FileRef): void {
    const { missingIds, unsentIds } = status.getState().files;
    const isOther = (id: string): boolean => id !== file.id;
    update({ missingIds: missingIds.filter(isOther), unsentIds: unsentIds.filter(isOther) });
  }

  return {
    named: () => named,
    update,
    recount,
    markMoved,
    whenIdle: () => enqueue(() => Promise.resolve()),
  };
}

function idsOf(files: FileRef[]): string[] {
  return files.map(({ id }) => id);
}
