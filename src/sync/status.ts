import { NO_SPACE, type SyncOverview } from './overview';
import { EMPTY_REPORT, type RunReport } from './run';

export type RunResult = 'succeeded' | 'failed';

export interface SyncStatus extends SyncOverview {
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
  isRunning: false,
  lastResult: null,
  lastReport: EMPTY_REPORT,
  isRescuable: null,
  rescueCode: null,
};

export type SyncHeadline = 'off' | 'paused' | 'syncing' | 'unavailable' | 'incomplete' | 'upToDate';

export function headlineOf(
  { isOutOfStep, isRunning, lastResult, unreadable, waiting }: SyncStatus,
  { isOn, isPro }: { isOn: boolean; isPro: boolean },
): SyncHeadline {
  if (!isOn) return 'off';
  if (!isPro) return 'paused';
  if (isRunning || lastResult === null) return 'syncing';
  if (lastResult === 'failed') return 'unavailable';
  return waiting > 0 || unreadable > 0 || isOutOfStep ? 'incomplete' : 'upToDate';
}
