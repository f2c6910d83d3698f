import { posix } from 'node:path';

import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import { readAll, sourceOf } from '../../src/lib/byteSource';
import {
  FolderError,
  type Folder,
  type FolderFile,
  type FolderProblem,
  type Folders,
} from '../../src/services/folders';
import type { AppConfig } from '../../src/services/support';

/** A folder outside any phone, so that two can share it and it outlasts both. */
export interface TestFolder {
  name: string;
  /** By path, such as `inner/backup.json`. */
  files: Map<string, Buffer>;
  /** The paths of the folders that were created. A file's path implies its folders too. */
  subfolders: Set<string>;
  /** One that is full or refuses can still be read. */
  problem: FolderProblem | null;
  /** The next write keeps half of its bytes, and reports success. */
  cutsOffNextWrite: boolean;
}

export interface TestFolders extends Folders {
  /** Every folder that the user has picked on this phone. */
  picked: Set<TestFolder>;
  /** The folder that the user picks next. With none queued, the user cancels. */
  queuePick(folder?: TestFolder): TestFolder;
}

export function makeFolder(name = 'Cloud drive'): TestFolder {
  return { name, files: new Map(), subfolders: new Set(), problem: null, cutsOffNextWrite: false };
}

function open(root: TestFolder, platform: AppConfig['platform']): Folder {
  function failIf(...problems: FolderProblem[]): void {
    if (root.problem && problems.includes(root.problem)) throw new FolderError(root.problem);
  }

  function freePath(wanted: string): string {
    if (platform === 'ios' && root.files.has(wanted)) throw new FolderError('refused');
    const { dir, name, ext } = posix.parse(wanted);
    let path = wanted;
    for (let n = 1; root.files.has(path); n += 1) path = posix.join(dir, `${name} (${n})${ext}`);
    return path;
  }

  function fileAt(path: string): FolderFile {
    return {
      name: posix.basename(path),
      async open() {
        failIf('gone');
        const bytes = root.files.get(path);
        if (!bytes) throw new FolderError('refused');
        return sourceOf(new Uint8Array(bytes));
      },
      async remove() {
        failIf('gone', 'refused');
        if (!root.files.delete(path)) throw new FolderError('refused');
      },
    };
  }

  function pathsIn(prefix: string): string[] {
    const below = [...root.files.keys(), ...root.subfolders].filter((path) =>
      path.startsWith(prefix),
    );
    return [...new Set(below.map((path) => prefix + path.slice(prefix.length).split('/')[0]))];
  }

  function folderAt(prefix: string): Folder {
    return {
      name: posix.basename(prefix) || root.name,
      async list() {
        failIf('gone');
        const paths = pathsIn(prefix);
        const inner = paths.filter((path) => !root.files.has(path));
        return {
          files: paths.filter((path) => root.files.has(path)).map(fileAt),
          folders: inner.map((path) => folderAt(`${path}/`)),
        };
      },
      async createFolder(name) {
        failIf('gone', 'full', 'refused');
        if (pathsIn(prefix).includes(prefix + name)) throw new FolderError('refused');
        root.subfolders.add(prefix + name);
        return folderAt(`${prefix}${name}/`);
      },
      async write(name, _type, bytes) {
        failIf('gone', 'full', 'refused');
        const path = freePath(prefix + name);
        const kept = root.cutsOffNextWrite ? bytes.subarray(0, bytes.length >> 1) : bytes;
        root.cutsOffNextWrite = false;
        root.files.set(path, Buffer.from(kept));
        return fileAt(path);
      },
    };
  }

  failIf('gone');
  return folderAt('');
}

export function createFolders(
  platform: AppConfig['platform'],
  lifecycle: StandInLifecycle,
): TestFolders {
  const picks: TestFolder[] = [];
  const picked = new Set<TestFolder>();

  return {
    picked,
    queuePick(folder = makeFolder()) {
      picks.push(folder);
      return folder;
    },
    async pick() {
      await lifecycle.showSheet();
      const folder = picks.shift();
      if (!folder) return null;
      const index = [...picked.add(folder)].indexOf(folder);
      const opened = open(folder, platform);
      return {
        ...opened,
        bookmark: async () => String(index),
        copyIn: async (name, type, source) => opened.write(name, type, await readAll(source)),
      };
    },
    async reopen(bookmark) {
      const folder = [...picked][Number(bookmark)];
      if (!folder) throw new FolderError('gone');
      return open(folder, platform);
    },
  };
}
