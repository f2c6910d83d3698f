import type { FileClient } from './fileClient';
import type { FileSpace } from './fileSpace';
import { SpaceErasedError } from './space';
import type { WireFile } from './wire';
import type { OnProgress } from '../lib/slices';
import { openPiece, partCount, partIndexes, sealedSize } from '../vault/files/parts';
import type { PartSource } from '../vault/files/storedFiles';
import type { FileRef } from '../vault/model/fileRef';

/** Downloads leave this much of the disk free, so that entries can still be saved. */
export const RESERVED_BYTES = 32 * 1024 * 1024;

export class FileNotSavedError extends Error {
  override name = 'FileNotSavedError';
}

/** The work on one file. It goes a part at a time, so that a slow line has room for entries too. */
export interface Transfer {
  kind: 'download' | 'upload' | 'check';
  file: FileRef;
  /** How often `run` calls `onPart`, at most. */
  parts: number;
  /** False when a part was missing or damaged at its source. */
  run(onPart: () => void): Promise<boolean>;
}

/** Sending a file again would not take surplus parts away, so a file with some counts as whole. */
export function isWholeIn(listed: WireFile | undefined, file: FileRef): boolean {
  if (!listed || listed.parts < partCount(file)) return false;
  return listed.parts > partCount(file) || listed.bytes === sealedSize(file);
}

/** Gives the `onPart` that reports on all these transfers together. */
export function partCounter(transfers: Transfer[], onProgress: OnProgress): () => void {
  const total = transfers.reduce((sum, { parts }) => sum + parts, 0);
  let done = 0;
  return () => onProgress((done += 1), total);
}

export function download(client: FileClient, file: FileRef, lacking: number[]): Transfer {
  async function run(onPart: () => void): Promise<boolean> {
    for (const index of lacking) {
      if (!(await downloadPart(client, file, index))) return false;
      onPart();
    }
    return true;
  }
  return { kind: 'download', file, parts: lacking.length, run };
}

/**
 * A listing counts parts and does not say which. They go up in order, so the gap most likely starts
 * after that many, but each is asked for before it is sent.
 */
export function upload(
  client: FileClient,
  file: FileRef,
  listedParts: number,
  readPart: PartSource = (index) => client.stored.readPart(file, index),
): Transfer {
  const indexes = partIndexes(file);
  const parts = indexes.length - listedParts;

  async function run(onPart: () => void): Promise<boolean> {
    let gapsFound = 0;
    let areAllThere = true;
    for (const index of [...indexes.slice(listedParts), ...indexes.slice(0, listedParts)]) {
      if (listedParts > 0 && (await client.fileSpace.getPart(file.id, index))) continue;
      const sealed = await readPart(index);
      if (sealed) await client.fileSpace.putPart(file.id, index, sealed);
      else areAllThere = false;
      onPart();
      gapsFound += 1;
      if (gapsFound === parts) break;
    }
    return areAllThere;
  }
  return { kind: 'upload', file, parts, run };
}

/** Sends a file from a space that a cut-off has left, without storing it on this device. */
export function relay(
  client: FileClient,
  file: FileRef,
  listedParts: number,
  oldSpace: FileSpace,
): Transfer {
  const readPart: PartSource = (index) =>
    fetchSoundPart(client, oldSpace, file, index).catch(nullIfErased);
  // A file that has all its parts and still is not whole is sent again.
  return upload(client, file, listedParts < partCount(file) ? listedParts : 0, readPart);
}

function nullIfErased(error: unknown): null {
  if (error instanceof SpaceErasedError) return null;
  throw error;
}

/** Decrypts every part on both sides, and mends each side from the other. */
export function check(client: FileClient, file: FileRef): Transfer {
  async function mend(index: number): Promise<boolean> {
    const ours = await client.stored.readPart(file, index);
    if (!ours) return downloadPart(client, file, index);
    const theirs = await fetchSoundPart(client, client.fileSpace, file, index);
    if (!theirs) await client.fileSpace.putPart(file.id, index, ours);
    return true;
  }

  async function run(onPart: () => void): Promise<boolean> {
    let areAllSound = true;
    for (const index of partIndexes(file)) {
      if (!(await mend(index))) areAllSound = false;
      onPart();
    }
    return areAllSound;
  }
  return { kind: 'check', file, parts: partCount(file), run };
}

/** Null when the space lacks the part, or has it damaged. */
async function fetchSoundPart(
  { crypto }: FileClient,
  space: FileSpace,
  file: FileRef,
  index: number,
): Promise<Uint8Array | null> {
  const sealed = await space.getPart(file.id, index);
  return sealed && (await openPiece(crypto, file, index, sealed)) ? sealed : null;
}

async function downloadPart(client: FileClient, file: FileRef, index: number): Promise<boolean> {
  const sealed = await client.fileSpace.getPart(file.id, index);
  if (!sealed) return false;
  // The vault may have been deleted meanwhile.
  client.key.assertUnlocked();
  if (client.freeBytes() < RESERVED_BYTES) throw new FileNotSavedError();
  try {
    return await client.stored.storeParts(file, [index], async () => sealed);
  } catch {
    throw new FileNotSavedError();
  }
}
