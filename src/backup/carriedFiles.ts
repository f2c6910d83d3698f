import type { ByteSource } from '../lib/byteSource';
import { stageOf } from '../lib/progress';
import { forEachInSlices, type OnProgress } from '../lib/slices';
import type { Crypto } from '../services/crypto';
import { openPiece, partCount, partIndexes, SEALED_PART_BYTES } from '../vault/files/parts';
import { fileFields, type Entry } from '../vault/model/entry';
import { filesNamedBy, type FileRef } from '../vault/model/fileRef';

/** A backup's `files/`, in a ZIP or in a folder. */
export interface CarriedFiles {
  /** The file's sealed parts end to end, unchecked. Null when the backup lacks it. */
  open(id: string): Promise<ByteSource | null>;
}

/** A file that did not get into a backup or out of one, in the words that the user knows it by. */
export interface LackingFile {
  entryTitle: string;
  label: string;
}

/** Progress is counted in parts. One takes about as long as an entry. */
export function countParts(entries: readonly Entry[]): number {
  return filesNamedBy(entries).reduce((sum, file) => sum + partCount(file), 0);
}

/** Works through the entries' files, and names those for which the work gave false. */
export async function tryEachFile(
  entries: readonly Entry[],
  work: (file: FileRef, onPart: OnProgress) => Promise<boolean>,
  onProgress?: OnProgress,
): Promise<LackingFile[]> {
  const total = countParts(entries);
  const failedIds = new Set<string>();
  let start = 0;
  await forEachInSlices(filesNamedBy(entries), async (file) => {
    onProgress?.(start, total);
    const length = partCount(file);
    if (!(await work(file, stageOf(onProgress, { start, length, total })))) failedIds.add(file.id);
    start += length;
  });
  onProgress?.(total, total);
  if (failedIds.size === 0) return [];

  return entries.flatMap((entry) =>
    fileFields(entry)
      .filter(({ file }) => failedIds.has(file.id))
      .map(({ label }) => ({ entryTitle: entry.title, label })),
  );
}

/** Hands a file's parts to `take` in order. It stops with false at the first that `get` lacks. */
export async function passParts(
  file: FileRef,
  get: (index: number) => Promise<Uint8Array | null>,
  take: (part: Uint8Array) => unknown,
  onPart?: OnProgress,
): Promise<boolean> {
  let isWhole = true;
  async function pass(index: number): Promise<void> {
    const part = isWhole ? await get(index) : null;
    if (part) await take(part);
    else isWhole = false;
  }
  await forEachInSlices(partIndexes(file), pass, onPart);
  return isWhole;
}

export function readSealedPart(sealed: ByteSource, index: number): Promise<Uint8Array> {
  return sealed.read(index * SEALED_PART_BYTES, SEALED_PART_BYTES);
}

/** Decrypts a backup's file a part at a time. False when it is damaged or missing. */
export async function decryptCarried(
  crypto: Crypto,
  carried: CarriedFiles | undefined,
  file: FileRef,
  take: (plain: Uint8Array) => unknown,
  onPart?: OnProgress,
): Promise<boolean> {
  const sealed = await carried?.open(file.id);
  if (!sealed) return false;
  const open = async (index: number): Promise<Uint8Array | null> =>
    openPiece(crypto, file, index, await readSealedPart(sealed, index));
  return passParts(file, open, take, onPart);
}

/** Decrypts a backup's file only to see that it is whole. */
export function isCarriedWhole(
  crypto: Crypto,
  carried: CarriedFiles | undefined,
  file: FileRef,
  onPart?: OnProgress,
): Promise<boolean> {
  return decryptCarried(crypto, carried, file, (plain) => plain.fill(0), onPart);
}

/** Decrypts every file of a backup, and names those that are damaged or missing. */
export function findLackingFiles(
  crypto: Crypto,
  { entries, files }: { entries: readonly Entry[]; files?: CarriedFiles },
  onProgress?: OnProgress,
): Promise<LackingFile[]> {
  return tryEachFile(
    entries,
    (file, onPart) => isCarriedWhole(crypto, files, file, onPart),
    onProgress,
  );
}
