import { areFilesWaiting, NO_FILES, type FileStatus } from './fileStatus';
import { NO_SPACE, type SyncOverview } from './overview';
import { EMPTY_REPORT, type RunReport } from './run';

export type RunResult = 'succeeded' | 'failed';

export interface SyncStatus extends SyncOverview {
  files: FileStatus;
  isRunning: boolean;
  /** Null until a run has ended since the unlock. */
  lastResult: RunResult | null;
  lastReport: RunReport;
  /** Null until the rescue record has been looked at since the unlock. */
  isRescuable: boolean | null;
  /** Set only while it is shown. */
  rescueCode: string | null;
}

export const UNREAD_STATUS: SyncStatus = {
  ...NO_SPACE,
  files: NO_FILES,
  isRunning: false,
  lastResult: null,
  lastReport: EMPTY_REPORT,
  isRescuable: null,
  rescueCode: null,
};

export type SyncHeadline = 'off' | 'paused' | 'syncing' | 'unavailable' | 'incomplete' | 'upToDate';

export function headlineOf(
  { files, isOutOfStep, isRunning, lastResult, unreadable, waiting }: SyncStatus,
  { isOn, isPro }: { isOn: boolean; isPro: boolean },
): SyncHeadline {
  if (!isOn) return 'off';
  if (!isPro) return 'paused';
  if (isRunning || lastResult === null) return 'syncing';
  if (lastResult === 'failed') return 'unavailable';
  if (files.isRoundDue || files.progress) return 'syncing';
  if (areFilesWaiting(files) || files.problems.length > 0) return 'incomplete';
  return waiting > 0 || unreadable > 0 || isOutOfStep ? 'incomplete' : 'upToDate';
}

/** With `otherDevice`, the server has no sound copy yet, so a device that has one must send it. */
export type FileSource = 'server' | 'otherDevice';

export function expectedFrom(
  { files, hasSpace }: SyncStatus,
  { id }: { id: string },
  { isOn }: { isOn: boolean },
): FileSource | null {
  if (!isOn || !hasSpace || files.problems.includes('unsupported')) return null;
  return files.strandedIds.includes(id) ? 'otherDevice' : 'server';
}
