import { concatBytes } from '@noble/ciphers/utils.js';

import type { FileFolder } from './fileFolder';
import { openPiece, PART_BYTES, partCount, partIndexes, sealPiece, type Piece } from './parts';
import { forEachInSlices } from '../../lib/slices';
import { KEY_BYTES } from '../../security/aes';
import { randomId } from '../../security/randomId';
import type { Crypto } from '../../services/crypto';
import type { Sql } from '../../services/storage';
import type { FileRef } from '../model/fileRef';
import { JSON_LIST } from '../storage/batches';
import { isCorruption } from '../storage/connect';

const ABSENT = 'absent' as const;
/** One mebibyte, which is a whole photo. */
const PARTS_AHEAD = 8;

export interface FileContent {
  name: string;
  type: string;
  bytes: Uint8Array;
}

/** Gives a sealed part from this device, a backup or the server. Null when it is not there. */
export type PartSource = (index: number) => Promise<Uint8Array | null>;

/** The sealed files on this device. A part is checked whenever it is stored or read. */
export interface StoredFiles {
  /** Seals the content under a new ID and key. All of it is stored, or none. */
  add(content: FileContent): Promise<FileRef>;
  /** The same, for an ID and key from `newFileRef`. */
  addAs(file: FileRef, bytes: Uint8Array): Promise<FileRef>;
  /** The plain bytes. Null when any part is missing or damaged. */
  open(file: FileRef): Promise<Uint8Array | null>;
  /** Still sealed, for a backup or the server. Null when it is missing or damaged. */
  readPart(file: FileRef, index: number): Promise<Uint8Array | null>;
  /** Like `readPart`, for going through a whole file. It opens the file's database less often. */
  partReader(file: FileRef): PartSource;
  /** Quick, because it decrypts nothing unless a read of this file has failed. */
  lackingParts(file: FileRef): Promise<number[]>;
  /** Decrypts every part, and gives those that are missing or damaged. */
  checkParts(file: FileRef): Promise<number[]>;
  /** The disk refused the last read of this file, so all of it counts as lacking for now. */
  isUnreadable(file: FileRef): boolean;
  /** Stores the sound ones of these parts, in one transaction. False unless all were. */
  storeParts(file: FileRef, indexes: number[], source: PartSource): Promise<boolean>;
  openThumbnail(file: FileRef): Promise<Uint8Array | null>;
  storeThumbnail(file: FileRef, picture: Uint8Array): Promise<void>;
  removeThumbnail(file: FileRef): Promise<void>;
  listIds(): Promise<string[]>;
  erase(ids: string[]): Promise<void>;
}

export function newFileRef(crypto: Crypto, { name, type, bytes }: FileContent): FileRef {
  const key = crypto.toBase64(crypto.randomBytes(KEY_BYTES));
  return { id: randomId(crypto), key, name, type, bytes: bytes.length };
}

export function createStoredFiles(
  folder: FileFolder,
  crypto: Crypto,
  onPartsStored: (file: FileRef) => void,
): StoredFiles {
  /** What was last found out about each file. */
  const findings = new Map<string, 'whole' | 'suspect'>();
  const unreadableIds = new Set<string>();

  async function addAs(file: FileRef, bytes: Uint8Array): Promise<FileRef> {
    await folder.write(file.id, (sql) =>
      forEachInSlices(partIndexes(file), async (index) => {
        const part = bytes.slice(index * PART_BYTES, (index + 1) * PART_BYTES);
        await writePiece(sql, index, await sealPiece(crypto, file, index, part));
      }),
    );
    return file;
  }

  async function openStored(sql: Sql, file: FileRef, piece: Piece): Promise<Uint8Array | null> {
    const sealed = (await readPieces(sql, [piece])).get(piece);
    return sealed ? openPiece(crypto, file, piece, sealed) : null;
  }

  /** A read error costs this file alone, and only until a read succeeds. Nothing is erased for it. */
  async function read<Result>(
    file: FileRef,
    work: (sql: Sql) => Promise<Result>,
  ): Promise<Result | null> {
    try {
      const result = await folder.read(file.id, work);
      unreadableIds.delete(file.id);
      return result;
    } catch {
      unreadableIds.add(file.id);
      findings.set(file.id, 'suspect');
      return null;
    }
  }

  /** A part that has yet to arrive is no reason to decrypt the others. */
  function noteFailure(file: FileRef, { isAbsent }: { isAbsent: boolean }): void {
    if (!isAbsent || findings.get(file.id) === 'whole') findings.set(file.id, 'suspect');
  }

  async function open(file: FileRef): Promise<Uint8Array | null> {
    const bytes = await read(file, async (sql) => {
      // A screen tries again at each part that arrives, and the last one arrives last.
      if (!(await listPieces(sql)).includes(partCount(file) - 1)) return ABSENT;
      const parts: (Uint8Array | null)[] = [];
      await forEachInSlices(partIndexes(file), async (index) => {
        if (parts.at(-1) !== null) parts.push(await openStored(sql, file, index));
      });
      return parts.every((part) => part !== null) ? concatBytes(...parts) : null;
    });
    const isAbsent = bytes === ABSENT;
    if (bytes && !isAbsent) return bytes;
    noteFailure(file, { isAbsent });
    return null;
  }

  /** Those of the parts that are there and sound, still sealed. */
  async function readParts(file: FileRef, indexes: number[]): Promise<Map<Piece, Uint8Array>> {
    const present = await read(file, (sql) => readPieces(sql, indexes));
    const sound = new Map<Piece, Uint8Array>();
    for (const index of indexes) {
      const sealed = present?.get(index);
      if (sealed && (await openPiece(crypto, file, index, sealed))) sound.set(index, sealed);
      else noteFailure(file, { isAbsent: present !== null && !sealed });
    }
    return sound;
  }

  function partReader(file: FileRef): PartSource {
    let ahead = new Map<Piece, Uint8Array>();
    return async (index) => {
      if (!ahead.has(index)) {
        ahead = await readParts(file, partIndexes(file).slice(index, index + PARTS_AHEAD));
      }
      return ahead.get(index) ?? null;
    };
  }

  async function lackingParts(file: FileRef): Promise<number[]> {
    const finding = findings.get(file.id);
    if (finding) return finding === 'whole' ? [] : checkParts(file);
    return allBut(file, (await read(file, listPieces)) ?? []);
  }

  async function checkParts(file: FileRef): Promise<number[]> {
    const found = await read(file, async (sql) => {
      const sound: number[] = [];
      await forEachInSlices(partIndexes(file), async (index) => {
        if (await openStored(sql, file, index)) sound.push(index);
      });
      return { sound, present: await listPieces(sql) };
    });
    const lacking = allBut(file, found?.sound ?? []);
    const isDamaged = !found || lacking.some((index) => found.present.includes(index));
    if (isDamaged) findings.set(file.id, 'suspect');
    else if (lacking.length > 0) findings.delete(file.id);
    return lacking;
  }

  function allBut(file: FileRef, held: Piece[]): number[] {
    const lacking = partIndexes(file).filter((index) => !held.includes(index));
    if (lacking.length === 0) findings.set(file.id, 'whole');
    return lacking;
  }

  async function storeParts(
    file: FileRef,
    indexes: number[],
    source: PartSource,
  ): Promise<boolean> {
    async function storeSoundOnes(sql: Sql): Promise<boolean> {
      let areAllSound = true;
      await forEachInSlices(indexes, async (index) => {
        const sealed = await source(index);
        if (sealed && (await openPiece(crypto, file, index, sealed))) {
          await writePiece(sql, index, sealed);
        } else {
          areAllSound = false;
        }
      });
      return areAllSound;
    }

    const areAllSound = await folder
      .write(file.id, storeSoundOnes)
      .catch(async (error: unknown) => {
        if (!isCorruption(error)) throw error;
        // SQLite cannot mend a damaged database, so the file starts over.
        await erase([file.id]);
        return folder.write(file.id, storeSoundOnes);
      });
    onPartsStored(file);
    return areAllSound;
  }

  async function storeThumbnail(file: FileRef, picture: Uint8Array): Promise<void> {
    const sealed = await sealPiece(crypto, file, 'thumbnail', picture);
    await folder.write(file.id, (sql) => writePiece(sql, 'thumbnail', sealed));
  }

  function erase(ids: string[]): Promise<void> {
    return folder.erase(ids).finally(() => ids.forEach((id) => findings.delete(id)));
  }

  return {
    add: (content) => addAs(newFileRef(crypto, content), content.bytes),
    addAs,
    open,
    readPart: async (file, index) => (await readParts(file, [index])).get(index) ?? null,
    partReader,
    lackingParts,
    checkParts,
    isUnreadable: ({ id }) => unreadableIds.has(id),
    storeParts,
    openThumbnail: (file) => read(file, (sql) => openStored(sql, file, 'thumbnail')),
    storeThumbnail,
    removeThumbnail: ({ id }) => folder.write(id, (sql) => removePiece(sql, 'thumbnail')),
    listIds: folder.listIds,
    erase,
  };
}

async function listPieces(sql: Sql): Promise<Piece[]> {
  const rows = await sql.all<{ piece: Piece }>('SELECT piece FROM pieces');
  return rows.map(({ piece }) => piece);
}

async function readPieces(sql: Sql, pieces: Piece[]): Promise<Map<Piece, Uint8Array>> {
  // Damage can change a value's type.
  const rows = await sql.all<{ piece: Piece; sealed: Uint8Array | null }>(
    `SELECT piece, CAST(sealed AS BLOB) AS sealed FROM pieces WHERE piece IN ${JSON_LIST}`,
    [JSON.stringify(pieces)],
  );
  return new Map(rows.flatMap(({ piece, sealed }) => (sealed ? [[piece, sealed]] : [])));
}

function writePiece(sql: Sql, piece: Piece, sealed: Uint8Array): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO pieces VALUES (?, ?)', [piece, sealed]);
}

function removePiece(sql: Sql, piece: Piece): Promise<void> {
  return sql.run('DELETE FROM pieces WHERE piece = ?', [piece]);
}
