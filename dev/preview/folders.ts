import { itemsIn } from './itemsIn';
import { readAll, sourceOf } from '../../src/lib/byteSource';
import {
  findNamed,
  FolderError,
  type Folder,
  type FolderFile,
  type FolderProblem,
  type Folders,
} from '../../src/services/folders';

const NAME = 'Cloud drive';

export interface PreviewFolders extends Folders {
  outcome: FolderProblem | 'works';
  /** Erases all that the preview has stored, but for the folder. Restart the app afterwards. */
  losePhone(): Promise<void>;
}

function fileOf(parent: FileSystemDirectoryHandle, handle: FileSystemFileHandle): FolderFile {
  return {
    name: handle.name,
    open: async () => sourceOf(new Uint8Array(await (await handle.getFile()).arrayBuffer())),
    remove: () => parent.removeEntry(handle.name),
  };
}

function folderOf(handle: FileSystemDirectoryHandle): Folder {
  async function allowNew(name: string): Promise<void> {
    if (folders.outcome !== 'works') throw new FolderError(folders.outcome);
    if (findNamed(await itemsIn(handle), name)) throw new FolderError('refused');
  }

  return {
    name: handle.name,
    async list() {
      const items = await itemsIn(handle);
      const files = items.filter((item) => item instanceof FileSystemFileHandle);
      return {
        files: files.map((file) => fileOf(handle, file)),
        folders: items.filter((item) => item instanceof FileSystemDirectoryHandle).map(folderOf),
      };
    },
    async createFolder(name) {
      await allowNew(name);
      return folderOf(await handle.getDirectoryHandle(name, { create: true }));
    },
    async write(name, _type, bytes) {
      await allowNew(name);
      const file = await handle.getFileHandle(name, { create: true });
      await new Blob([bytes.slice()]).stream().pipeTo(await file.createWritable());
      return fileOf(handle, file);
    },
  };
}

async function open(): Promise<Folder> {
  if (folders.outcome === 'gone') throw new FolderError('gone');
  const root = await navigator.storage.getDirectory();
  return folderOf(await root.getDirectoryHandle(NAME, { create: true }));
}

/** One folder in the browser's private files plays a cloud drive, and the user always picks it. */
export const folders: PreviewFolders = {
  outcome: 'works',
  async pick() {
    if (folders.outcome === 'gone') folders.outcome = 'works';
    const folder = await open();
    return {
      ...folder,
      bookmark: async () => NAME,
      copyIn: async (name, type, source) => folder.write(name, type, await readAll(source)),
    };
  },
  reopen: open,
  async losePhone() {
    const root = await navigator.storage.getDirectory();
    for (const { name } of await itemsIn(root)) {
      if (name !== NAME) await root.removeEntry(name, { recursive: true });
    }
    localStorage.clear();
  },
};
