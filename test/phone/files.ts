import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import type { ByteSource } from '../../src/lib/byteSource';
import type { Files } from '../../src/services/files';
import type { AppConfig } from '../../src/services/support';

export interface TestFile {
  name: string;
  type: string;
  bytes: Buffer;
}

export interface TestFiles extends Files {
  /** The picker's copies and the outgoing files. */
  cache: Set<TestFile>;
  /** Those that another app may still be reading. They stay in the cache. */
  beingRead: Set<TestFile>;
  shared: TestFile[];
  saved: TestFile[];
  cancelFolderPicker: boolean;
  /** What `freeBytes` answers. No write fails for it. */
  roomOnDisk: number;
  /** The file that the user picks next. With none queued, the user cancels. */
  queuePick(name: string, contents: string | Uint8Array, type?: string): void;
}

export function createFiles(
  platform: AppConfig['platform'],
  lifecycle: StandInLifecycle,
): TestFiles {
  const picks: TestFile[] = [];

  function cached(file: TestFile): TestFile {
    if (!files.cache.has(file)) throw new Error('The file is no longer in the cache.');
    return file;
  }

  function remove(file: TestFile): void {
    if (!files.beingRead.has(file)) files.cache.delete(file);
  }

  function putInCache(file: TestFile): ByteSource & { discard(): Promise<void> } {
    files.cache.add(file);
    return {
      size: () => cached(file).bytes.length,
      read: async (offset, length) =>
        new Uint8Array(cached(file).bytes.subarray(offset, offset + length)),
      discard: async () => remove(file),
    };
  }

  const files: TestFiles = {
    offersSaveToFolder: platform === 'android',
    freeBytes: () => files.roomOnDisk,
    roomOnDisk: Infinity,
    cache: new Set(),
    beingRead: new Set(),
    shared: [],
    saved: [],
    cancelFolderPicker: false,
    queuePick(name, contents, type = 'application/octet-stream') {
      picks.push({ name, type, bytes: Buffer.from(contents) });
    },

    async pick() {
      await lifecycle.showSheet();
      const file = picks.shift();
      return file ? { name: file.name, type: file.type, ...putInCache(file) } : null;
    },

    async create(name, type) {
      const file: TestFile = { name, type, bytes: Buffer.alloc(0) };
      return {
        ...putInCache(file),
        async append(bytes) {
          file.bytes = Buffer.concat([cached(file).bytes, bytes]);
        },
        async share() {
          files.beingRead.add(file);
          await lifecycle.showSheet();
          files.shared.push({ ...cached(file) });
          if (platform === 'ios') files.beingRead.delete(file);
        },
        async saveToFolder() {
          await lifecycle.showSheet();
          if (files.cancelFolderPicker) return false;
          files.saved.push({ ...cached(file) });
          return true;
        },
      };
    },

    sweep: async () => files.cache.forEach(remove),
  };
  return files;
}
