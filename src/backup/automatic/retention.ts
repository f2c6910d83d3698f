import dayjs from 'dayjs';

import type { WrittenBackup } from './ledger';
import { groupBy } from '../../lib/groupBy';

const KEPT_DAYS = 7;
/** This month, and a year before it. */
const KEPT_MONTHS = 13;
const KEPT_LOSSES_A_DAY = 5;

/**
 * Takes backups in the order in which they were written. It counts the days and months that have
 * one and never asks how old that is, so a wrong date costs at most one day and one month.
 */
export function backupsToKeep(backups: readonly WrittenBackup[]): WrittenBackup[] {
  const newestFirst = [...backups].reverse();
  function periods(format: string, count: number): WrittenBackup[][] {
    const groups = groupBy(newestFirst, ({ exportedAt }) => dayjs(exportedAt).format(format));
    return [...groups.values()].slice(0, count);
  }

  const days = periods('YYYY-MM-DD', KEPT_DAYS);
  const months = periods('YYYY-MM', KEPT_MONTHS);
  const lastOfEach = [...days, ...months].map(([last]) => last);
  // A loss in the afternoon must not remove the only backup of what was added that morning.
  const kept = new Set([...lastOfEach, ...days.flatMap(beforeLargestLosses)]);
  return backups.filter((backup) => kept.has(backup));
}

function beforeLargestLosses(backups: WrittenBackup[]): WrittenBackup[] {
  return backups
    .filter(({ lostAfter }) => lostAfter > 0)
    .sort((a, b) => b.lostAfter - a.lostAfter)
    .slice(0, KEPT_LOSSES_A_DAY);
}
