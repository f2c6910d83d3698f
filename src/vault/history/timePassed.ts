/** A wrong date can then take only a week off a deleted entry's thirty days. */
const MAX_BELIEVED_MS = 7 * 24 * 60 * 60 * 1000;

interface Moment {
  date: string;
  uptime: number;
}

/** In milliseconds. Uptime misses all before a reboot, so the date is believed a little too. */
export function timeSurelyPassed(from: Moment, to: Moment): number {
  const byUptime = to.uptime < from.uptime ? to.uptime : to.uptime - from.uptime;
  const byDate = Math.min(Date.parse(to.date) - Date.parse(from.date), MAX_BELIEVED_MS);
  return Math.max(byUptime, byDate);
}
