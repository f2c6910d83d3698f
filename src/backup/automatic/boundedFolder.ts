import { VaultLockedError } from '../../security/vaultKey';
import {
  CALL_DEADLINE_MS,
  FolderError,
  TRANSFER_DEADLINE_MS,
  type Folder,
  type FolderFile,
} from '../../services/folders';
import type { Timers } from '../../services/system';

/** Makes a call, and gives up waiting for it. The work behind it is not stopped. */
type Bound = <Answer>(call: () => Promise<Answer>, milliseconds?: number) => Promise<Answer>;

/** A call that hangs would hold up every later backup, and keep its secrets past the lock. */
export function untilLockOrDeadline(timers: Timers, nextLock: AbortSignal): Bound {
  return async (call, milliseconds = CALL_DEADLINE_MS) => {
    if (nextLock.aborted) throw new VaultLockedError();
    let giveUp: (error: Error) => void;
    const givenUp = new Promise<never>((_, reject) => {
      giveUp = reject;
    });
    const onLock = (): void => giveUp(new VaultLockedError());
    nextLock.addEventListener('abort', onLock);
    const cancelTimer = timers.after(milliseconds, () => giveUp(new FolderError('refused')));
    try {
      return await Promise.race([givenUp, call()]);
    } finally {
      cancelTimer();
      nextLock.removeEventListener('abort', onLock);
    }
  };
}

/** The same folder, with a bound on every call to it and to whatever is in it. */
export function boundedFolder(folder: Folder, bound: Bound): Folder {
  return {
    name: folder.name,
    async list() {
      const { files, folders } = await bound(() => folder.list());
      return {
        files: files.map((file) => boundedFile(file, bound)),
        folders: folders.map((inner) => boundedFolder(inner, bound)),
      };
    },
    createFolder: async (name) =>
      boundedFolder(await bound(() => folder.createFolder(name)), bound),
    async write(name, type, bytes) {
      const file = await bound(() => folder.write(name, type, bytes), TRANSFER_DEADLINE_MS);
      return boundedFile(file, bound);
    },
  };
}

function boundedFile(file: FolderFile, bound: Bound): FolderFile {
  return {
    name: file.name,
    async open() {
      const source = await bound(() => file.open(), TRANSFER_DEADLINE_MS);
      return {
        size: () => source.size(),
        read: (offset, length) => bound(() => source.read(offset, length), TRANSFER_DEADLINE_MS),
      };
    },
    remove: () => bound(() => file.remove()),
  };
}
