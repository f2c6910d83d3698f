import { utf8ToBytes } from '@noble/ciphers/utils.js';

import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import type { Files, OutgoingFile } from '../../src/services/files';
import type { AppConfig } from '../../src/services/support';

export interface TextFile {
  name: string;
  text: string;
}

export interface TestFiles extends Files {
  /** The text of each file in the app's cache, by name. */
  cache: Map<string, string>;
  shared: TextFile[];
  saved: TextFile[];
  cancelFolderPicker: boolean;
  /** The file that the user picks next. With none queued, the user cancels. */
  queuePick(name: string, contents: string | Uint8Array): void;
}

export function createFiles(
  platform: AppConfig['platform'],
  lifecycle: StandInLifecycle,
): TestFiles {
  const picks: { name: string; bytes: Uint8Array }[] = [];

  function cached(name: string): TextFile {
    const text = files.cache.get(name);
    if (text === undefined) throw new Error('The file is no longer in the cache.');
    return { name, text };
  }

  function outgoingFile(name: string): OutgoingFile {
    return {
      read: async () => utf8ToBytes(cached(name).text),
      async share() {
        await lifecycle.showSheet();
        files.shared.push(cached(name));
      },
      async saveToFolder() {
        await lifecycle.showSheet();
        if (files.cancelFolderPicker) return false;
        files.saved.push(cached(name));
        return true;
      },
    };
  }

  const files: TestFiles = {
    offersSaveToFolder: platform === 'android',
    cache: new Map(),
    shared: [],
    saved: [],
    cancelFolderPicker: false,
    queuePick(name, contents) {
      const bytes = typeof contents === 'string' ? utf8ToBytes(contents) : new Uint8Array(contents);
      picks.push({ name, bytes });
    },
    async pick(maxBytes) {
      await lifecycle.showSheet();
      const file = picks.shift();
      if (!file) return { status: 'cancelled' };
      return file.bytes.length > maxBytes ? { status: 'tooLarge' } : { status: 'picked', ...file };
    },
    async write(name, text) {
      files.cache.set(name, text);
      return outgoingFile(name);
    },
    sweep: async () => files.cache.clear(),
  };
  return files;
}
