import type { EditorStore } from './editorStore';
import type { ReadableStore } from './readableStore';
import { createSecretStore } from './secretStore';
import type { SessionStore } from './sessionStore';
import type { VaultStore } from './vaultStore';
import { createQueue, type Queue } from '../lib/queue';
import type { Services } from '../services/services';
import { createFileFolder } from '../vault/files/fileFolder';
import { findKeptFiles, type KeptFile } from '../vault/files/keptFiles';
import { spareForSetAside } from '../vault/files/sparedFiles';
import { createStoredFiles, type StoredFiles } from '../vault/files/storedFiles';
import { addWaitingFiles, readWaitingFiles, type WaitingFiles } from '../vault/files/waitingFiles';
import { filesNamedBy, type FileRef } from '../vault/model/fileRef';

export interface FilesState {
  /** By file ID. It goes up whenever parts arrive, so that a screen that lacked them looks again. */
  arrivals: Record<string, number | undefined>;
  /** The files that only Earlier versions and Recently deleted still need. */
  kept: KeptFile[];
}

/** The photos and files on this device. */
export interface FilesStore extends ReadableStore<FilesState> {
  stored: StoredFiles;
  /** Null when the file is missing or damaged. Rejects if the vault locks first. */
  open(file: FileRef): Promise<Uint8Array | null>;
  /**
   * Adds the files that a lock left waiting to their entries, and erases what no entry, kept
   * version, unsaved edit or set-aside vault needs. Never rejects.
   */
  sweep(): Promise<void>;
  /** Runs a job that stores files before an entry names them, and sweeps up what it leaves. */
  betweenSweeps: Queue;
}

interface Dependencies {
  editor: EditorStore;
  session: SessionStore;
  vault: VaultStore;
}

export function createFilesStore(
  { crypto, fileDatabases }: Pick<Services, 'crypto' | 'fileDatabases'>,
  { editor, session, vault }: Dependencies,
): FilesStore {
  const store = createSecretStore<FilesState>(session, { arrivals: {}, kept: [] });
  const stored = createStoredFiles(createFileFolder(fileDatabases), crypto, countArrival);
  const enqueue = createQueue();
  let nextSweep: Promise<void> | null = null;

  function countArrival({ id }: FileRef): void {
    store.setState(({ arrivals }) => ({
      arrivals: { ...arrivals, [id]: (arrivals[id] ?? 0) + 1 },
    }));
  }

  async function open(file: FileRef): Promise<Uint8Array | null> {
    const { key } = session.vault();
    const bytes = await stored.open(file);
    key.assertUnlocked();
    return bytes;
  }

  // Requests that arrive during a sweep share the one that follows it.
  function sweep(): Promise<void> {
    nextSweep ??= enqueue(() => {
      nextSweep = null;
      // The next change or unlock sweeps again.
      return eraseUnnamed().catch(() => undefined);
    });
    return nextSweep;
  }

  /** Gives what was waiting, which this sweep must spare whether or not it could be added. */
  async function addWhatIsWaiting(): Promise<WaitingFiles[]> {
    const { database, key } = session.vault();
    const waiting = await database.read((sql) => readWaitingFiles(sql, key));
    // On a full disk the sweep goes on, since it may be what makes room.
    if (waiting.length > 0) await vault.change(addWaitingFiles).catch(() => undefined);
    return waiting;
  }

  async function eraseUnnamed(): Promise<void> {
    const opened = session.vault();
    const entries = await vault.whenLoaded();
    const ids = await stored.listIds();
    const { hasSetAside } = session.getState();
    if (ids.length === 0 && !hasSetAside) return;

    // Usually the entries name every file, and then a sweep need not read the database.
    const others = without(filesNamedBy(entries), ids);
    const waiting = others.length > 0 ? await addWhatIsWaiting() : [];
    const drafts = others.length > 0 ? await editor.unsavedDrafts() : [];
    const candidates = without(filesNamedBy([...waiting, ...drafts]), others);
    const kept = await findKeptFiles(opened, candidates, store.getState().kept);
    store.setState({ kept });
    const unnamed = without(kept, candidates);
    const spared = hasSetAside ? await spareForSetAside(opened.database, unnamed) : [];
    const unneeded = unnamed.filter((id) => !spared.includes(id));
    if (unneeded.length === 0) return;

    // An entry that cannot be read may name any file, and may yet be healed.
    await opened.database.check();
    if (opened.database.isDamaged() || vault.getState().damagedIds.length > 0) return;
    // A change meanwhile may have moved a file to where this sweep had already looked.
    if (vault.getState().entries === entries) await stored.erase(unneeded);
  }

  return {
    ...store,
    stored,
    open,
    sweep,
    betweenSweeps: (job) => enqueue(job).finally(() => void sweep()),
  };
}

function without(files: { id: string }[], ids: string[]): string[] {
  const taken = new Set(files.map(({ id }) => id));
  return ids.filter((id) => !taken.has(id));
}
