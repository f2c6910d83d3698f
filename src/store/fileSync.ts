import { createFileTally, type TallyDependencies } from './fileTally';
import { createQueue, type Queue } from '../lib/queue';
import type { Services } from '../services/services';
import type { SyncClient } from '../sync/client';
import { createConnection, SyncUnavailableError } from '../sync/connection';
import { namedFiles, type FileClient } from '../sync/fileClient';
import { runFileRound, type RoundReport } from '../sync/fileRound';
import { openFileSpace, type FileSpace } from '../sync/fileSpace';
import { findMissing } from '../sync/fileStatus';
import { finishCutOff, readOldVaultIds } from '../sync/oldSpaces';
import { DownloadCancelledError, takeAllFiles } from '../sync/takeFiles';
import { findKeptFiles } from '../vault/files/keptFiles';
import type { Entry } from '../vault/model/entry';
import type { FileRef } from '../vault/model/fileRef';

/** No pull shows that the server has lost a file, so even an idle vault asks now and then. */
const RELIST_MS = 10 * 60 * 1000;

const FAILED: RoundReport = { problems: ['failed'], isSettled: false, hasSentAll: false };

/** What a last download did not bring. */
export interface FilesLeft {
  missing: FileRef[];
  /** Those of them that the space has, but this device could not save. */
  unsaved: FileRef[];
}

/** Moves files in rounds, beside the runs that sync entries, so that no run waits for a file. */
export interface FileSync {
  /** Follows a run with a round, if there may be anything to do. */
  request(client: SyncClient, maySend: boolean): void;
  /** Has the next round list the space, which may have lost files or may be another one. */
  relistSoon(): void;
  /** Has the next rounds decrypt every file, here and on the server. */
  checkEveryFile(): void;
  /** Ends the round or the download under way, and drops the round that was requested. */
  stop(): void;
  /** Ends the round under way, and runs a job before the next. The job may wait for a run. */
  betweenRounds: Queue;
  /** Call it inside `betweenRounds`. After a `stop` it rejects with `DownloadCancelledError`. */
  downloadAll(client: SyncClient, options?: { checksFirst: boolean }): Promise<FilesLeft>;
  /** How many rounds have failed since a part last moved. */
  failures(): number;
  whenIdle(): Promise<void>;
}

interface Dependencies extends TallyDependencies {
  betweenRuns: Queue;
  afterRound(): Promise<void>;
}

export function createFileSync(
  services: Pick<Services, 'api' | 'clock' | 'files' | 'screenGuard'>,
  dependencies: Dependencies,
): FileSync {
  const { api, clock, screenGuard } = services;
  const { afterRound, betweenRuns, files, session, status, vault } = dependencies;
  // Its own, so that a wait that the server asks of files does not hold entries back.
  const connection = createConnection(api, clock);
  const tally = createFileTally(dependencies, markOutdated);
  const enqueue = createQueue();
  const idsToCheck = new Set<string>();
  let requested: { client: SyncClient; maySend: boolean } | null = null;
  let round = new AbortController();
  let download = new AbortController();
  /** The files or their space have changed since the last round began. */
  let isOutdated = false;
  let relistAt = 0;
  let failures = 0;

  function markOutdated(): void {
    isOutdated = true;
    tally.update({ isRoundDue: hasFiles(), problems: [], strandedIds: [] });
    void tally.recount();
  }

  function hasFiles(): boolean {
    return tally.named().length > 0;
  }

  function request(client: SyncClient, maySend: boolean): void {
    // A long round starts over, so that a new photo does not wait for its end.
    if (isOutdated) round.abort();
    requested = { client, maySend };
    void enqueue(runRequestedRounds);
  }

  async function runRequestedRounds(): Promise<void> {
    while (requested) {
      const { client, maySend } = requested;
      requested = null;
      round = new AbortController();
      if (isOutdated) relistAt = 0;
      isOutdated = false;

      await tally.recount();
      if (hasWork(maySend)) await runRound(client, maySend, round.signal);
      else failures = 0;
      if (round.signal.aborted) continue;
      // The round's own pull may have brought more files, and then no run follows.
      if (isOutdated) requested ??= { client, maySend };
      else tally.update({ isRoundDue: false });
    }
  }

  function hasWork(maySend: boolean): boolean {
    const state = status.getState();
    if (state.files.missingIds.length > 0) return true;
    if (!maySend || !(hasFiles() || state.mayHoldFiles)) return false;
    return state.isCuttingOff || clock.uptime() >= relistAt;
  }

  async function runRound(
    client: SyncClient,
    maySend: boolean,
    signal: AbortSignal,
  ): Promise<void> {
    const report = await exchange(openFileClient(client, signal), maySend).catch(() => FAILED);
    relistAt = report.isSettled ? clock.uptime() + RELIST_MS : 0;
    await tally.recount();

    const problems = signal.aborted ? [] : report.problems;
    const hasTriedAll = report !== FAILED && !problems.includes('diskFull') && !isOutdated;
    const strandedIds = hasTriedAll ? status.getState().files.missingIds : [];
    tally.update({ progress: null, problems, strandedIds });
    failures = problems.includes('failed') ? failures + 1 : 0;
    await afterRound();
  }

  async function exchange(client: FileClient, maySend: boolean): Promise<RoundReport> {
    const report = await runFileRound(client, {
      maySend,
      idsToCheck,
      onProgress(done, total) {
        failures = 0;
        tally.update({ progress: { done, total }, problems: [] });
      },
      onTransferEnded({ file, kind }, isWhole) {
        if (kind === 'check') idsToCheck.delete(file.id);
        if (isWhole) tally.markMoved(file);
      },
    });
    if (isOutdated) return report;
    idsToCheck.clear();
    if (report.hasSentAll && status.getState().isCuttingOff) {
      await betweenRuns(() => finishCutOff(client));
    }
    return report;
  }

  async function downloadAll(
    syncClient: SyncClient,
    { checksFirst = false } = {},
  ): Promise<FilesLeft> {
    download = new AbortController();
    const { signal } = download;
    const client = openFileClient(syncClient, signal);

    function report(done: number, total: number): void {
      if (signal.aborted) throw new DownloadCancelledError();
      client.key.assertUnlocked();
      tally.update({ lastDownload: { done, total } });
    }

    let unsaved: FileRef[] = [];
    try {
      unsaved = await screenGuard.keepAwakeDuring(takeAllFiles(client, { checksFirst }, report));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      tally.update({ lastDownload: null });
      await tally.recount();
    }
    if (signal.aborted) throw new DownloadCancelledError();
    return { missing: await findMissing(files.stored, namedFiles(client)), unsaved };
  }

  function openFileClient(client: SyncClient, signal: AbortSignal): FileClient {
    const fileSpaceOf = (vaultId: string): FileSpace => openFileSpace(connection, vaultId, signal);
    const oldVaultIds = (): Promise<string[]> =>
      client.read((sql) => readOldVaultIds(sql, client.key));
    return {
      ...client,
      betweenRuns,
      entries,
      fileSpace: fileSpaceOf(client.vaultId),
      freeBytes: services.files.freeBytes,
      isEveryRowReadable,
      keptAmong,
      oldFileSpaces: async () => (await oldVaultIds()).map(fileSpaceOf),
      stored: files.stored,
    };
  }

  function keptAmong(ids: string[]): Promise<FileRef[]> {
    return findKeptFiles(session.vault(), ids, files.getState().kept);
  }

  /** Half a vault would make the other half's files look unnamed. */
  function entries(): Entry[] {
    if (vault.getState().status !== 'loaded') throw new SyncUnavailableError();
    return vault.getState().entries;
  }

  async function isEveryRowReadable(): Promise<boolean> {
    const { database } = session.vault();
    await database.check();
    return !database.isDamaged() && vault.getState().damagedIds.length === 0;
  }

  function stop(): void {
    requested = null;
    round.abort();
    download.abort();
  }

  return {
    request,
    relistSoon: markOutdated,
    checkEveryFile() {
      for (const { id } of tally.named()) idsToCheck.add(id);
      markOutdated();
    },
    stop,
    betweenRounds(job) {
      stop();
      return enqueue(job);
    },
    downloadAll,
    failures: () => failures,
    whenIdle: () => enqueue(tally.whenIdle),
  };
}
