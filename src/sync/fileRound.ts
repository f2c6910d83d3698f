import { namedFiles, type FileClient } from './fileClient';
import { NoRoomForFilesError, type FileSpace, type Listing } from './fileSpace';
import type { FileProblem } from './fileStatus';
import {
  check,
  download,
  FileNotSavedError,
  isWholeIn,
  partCounter,
  relay,
  upload,
  type Transfer,
} from './fileTransfers';
import { listUnsyncedIds } from './syncRows';
import { readSyncState, updateSyncState } from './syncState';
import { takeFiles } from './takeFiles';
import { deleteUnnamedFiles } from './unnamedFiles';
import type { OnProgress } from '../lib/slices';
import { partCount, sealedSize } from '../vault/files/parts';
import { filesNamedBy } from '../vault/model/fileRef';

export interface RoundOptions {
  /** Without a plan, files only come down. */
  maySend: boolean;
  /** The files to decrypt on both sides. */
  idsToCheck: ReadonlySet<string>;
  onProgress: OnProgress;
  onTransferEnded(transfer: Transfer, isWhole: boolean): void;
}

export interface RoundReport {
  problems: FileProblem[];
  /** False when the next sync may be able to do what this round had to leave. */
  isSettled: boolean;
  /** The server holds every file that this device or an old space could give, or keeps no files. */
  hasSentAll: boolean;
}

/** One pass over the files: list them, delete what nothing names, then move what either side lacks. */
export async function runFileRound(
  client: FileClient,
  options: RoundOptions,
): Promise<RoundReport> {
  // Until a cut-off has erased the old space, that may have the only sound copy of a part.
  const oldSpaces = await client.oldFileSpaces();
  for (const fileSpace of oldSpaces) await takeFiles({ ...client, fileSpace }, namedFiles(client));

  const listing = await client.fileSpace.list();
  if (!listing) return { problems: ['unsupported'], isSettled: true, hasSentAll: true };
  const hasTidied = options.maySend && (await deleteUnnamedFiles(client, listing));
  await noteListing(client, listing);

  const needed = await findTransfers(client, listing, options.idsToCheck);
  const areSomeUnreadable = namedFiles(client).some(client.stored.isUnreadable);
  const storedIds = await filesOfStoredEntries(client);
  const allowed = needed.filter(
    ({ file, kind }) => kind === 'download' || (options.maySend && storedIds.has(file.id)),
  );
  const problems = await runTransfers(client, allowed, listing, options);

  const uploads = needed.filter(({ kind }) => kind === 'upload');
  const hasSentOwn = uploads.every(({ file }) => isWholeIn(listing.get(file.id), file));
  const relays = hasSentOwn && options.maySend ? findRelays(client, listing, oldSpaces) : [];
  const relayProblems = await runTransfers(client, relays, listing, options);

  return {
    problems: [...new Set([...problems, ...relayProblems])],
    isSettled: hasTidied && allowed.length === needed.length && !areSomeUnreadable,
    hasSentAll: hasSentOwn && relayProblems.length === 0,
  };
}

/** Any other file has to wait, or another device would take it for unnamed and delete it. */
function filesOfStoredEntries(client: FileClient): Promise<Set<string>> {
  return client.read(async (sql) => {
    const unsynced = new Set(await listUnsyncedIds(sql));
    const entries = client.entries().filter(({ id }) => !unsynced.has(id));
    return new Set(filesNamedBy(entries).map(({ id }) => id));
  });
}

/** Short ones come first, so that a photo does not wait behind a long PDF. Checks come last. */
async function findTransfers(
  client: FileClient,
  listing: Listing,
  idsToCheck: ReadonlySet<string>,
): Promise<Transfer[]> {
  const moves: Transfer[] = [];
  const checks: Transfer[] = [];
  for (const file of namedFiles(client)) {
    const lacking = await client.stored.lackingParts(file);
    // Saving it would fail too, which would pass for a full disk and stop the other downloads.
    if (client.stored.isUnreadable(file)) continue;
    const listed = listing.get(file.id);
    const listedParts = listed?.parts ?? 0;
    const isOnBothSides = listedParts > 0 && lacking.length < partCount(file);
    let needsCheck = isOnBothSides && idsToCheck.has(file.id);

    if (lacking.length > 0) {
      if (listed) moves.push(download(client, file, lacking));
    } else if (listedParts < partCount(file)) {
      moves.push(upload(client, file, listedParts));
    } else if (!isWholeIn(listed, file)) {
      needsCheck = true;
    }
    if (needsCheck) checks.push(check(client, file));
  }
  return [...moves.sort((a, b) => a.parts - b.parts), ...checks];
}

/** A file that this device can neither read nor save must not be erased with an old space. */
function findRelays(client: FileClient, listing: Listing, oldSpaces: FileSpace[]): Transfer[] {
  const unsent = namedFiles(client).filter((file) => !isWholeIn(listing.get(file.id), file));
  return oldSpaces.flatMap((oldSpace) =>
    unsent.map((file) => relay(client, file, listing.get(file.id)?.parts ?? 0, oldSpace)),
  );
}

/** A full space or a full disk stops one kind of transfer, and the others go on. */
async function runTransfers(
  client: FileClient,
  transfers: Transfer[],
  listing: Listing,
  { onProgress, onTransferEnded }: RoundOptions,
): Promise<FileProblem[]> {
  const onPart = partCounter(transfers, onProgress);
  const stoppedBy = new Map<Transfer['kind'], FileProblem>();
  for (const transfer of transfers) {
    const { file, kind } = transfer;
    if (stoppedBy.has(kind)) continue;
    try {
      const isWhole = await transfer.run(onPart);
      if (isWhole && !isWholeIn(listing.get(file.id), file) && kind !== 'download') {
        listing.set(file.id, { id: file.id, parts: partCount(file), bytes: sealedSize(file) });
        await noteListing(client, listing);
      }
      onTransferEnded(transfer, isWhole);
    } catch (error) {
      if (error instanceof NoRoomForFilesError) stoppedBy.set(kind, 'noRoom');
      else if (error instanceof FileNotSavedError) stoppedBy.set(kind, 'diskFull');
      else throw error;
    }
  }
  return [...stoppedBy.values()];
}

/** So that the status is right after a restart, also with no network or no plan. */
async function noteListing(client: FileClient, listing: Listing): Promise<void> {
  const named = namedFiles(client);
  const sent = named.filter((file) => isWholeIn(listing.get(file.id), file));
  const sentFileIds = sent.map(({ id }) => id).sort();
  const mayHoldFiles = named.length > 0 || listing.size > 0;

  const noted = await client.read(readSyncState);
  if (noted.mayHoldFiles === mayHoldFiles && noted.sentFileIds.join() === sentFileIds.join())
    return;
  // On a full disk, files must still go up.
  await client
    .change(({ sql }) => updateSyncState(sql, { mayHoldFiles, sentFileIds }))
    .catch(() => undefined);
}
