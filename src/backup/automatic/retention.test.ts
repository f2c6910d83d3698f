import dayjs from 'dayjs';

import { backupsToKeep } from './retention';

const at = (exportedAt, lostAfter = 0) => ({ exportedAt, lostAfter });
const keptOf = (backups) => backupsToKeep(backups).map(({ exportedAt }) => exportedAt);

function oneEach(unit, count, from) {
  return Array.from({ length: count }, (_, n) => at(dayjs(from).add(n, unit).format('YYYY-MM-DD')));
}

it('keeps the last backup of a day', () => {
  expect(keptOf([at('2026-03-01T09:00'), at('2026-03-01T17:00')])).toEqual(['2026-03-01T17:00']);
});

it('also keeps the backup just before a loss', () => {
  const backups = [at('2026-03-01T09:00'), at('2026-03-01T10:00', 1), at('2026-03-01T17:00')];
  expect(keptOf(backups)).toEqual(['2026-03-01T10:00', '2026-03-01T17:00']);
});

it('keeps those before a day’s five largest losses, and no more', () => {
  const backups = [9, 1, 2, 3, 4, 5, 0].map((lost, n) => at(`2026-03-01T1${n}:00`, lost));
  expect(backupsToKeep(backups).map(({ lostAfter }) => lostAfter)).toEqual([9, 2, 3, 4, 5, 0]);
});

it('keeps the last seven days that had changes', () => {
  const backups = oneEach('day', 20, '2026-03-01');
  expect(backupsToKeep(backups)).toEqual(backups.slice(-7));
});

it('keeps the last backup of each month for a year', () => {
  const monthly = keptOf(oneEach('day', 745, '2024-01-01')).slice(0, -7);
  expect([monthly.length, monthly[0], monthly.at(-1)]).toEqual([12, '2025-01-31', '2025-12-31']);
});

it.each(['1970-01-01', '2099-01-01'])('keeps the history when the date jumps to %s', (date) => {
  const backups = [...oneEach('month', 10, '2026-01-15'), at(date)];
  expect(backupsToKeep(backups)).toEqual(backups);
});
