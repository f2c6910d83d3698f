import type { Clock } from '../services/system';

const ATTEMPTS_BEFORE_DELAY = 5;
const FIRST_DELAY_SECONDS = 30;
const MAX_DELAY_SECONDS = 15 * 60;

export interface Lockout {
  failedAttempts: number;
  /** Null when there is no delay. The delay itself runs by uptime, since the date can be set. */
  lockedUntil: string | null;
  /** The uptime at the last attempt. */
  failedAt: number | null;
}

export const NO_LOCKOUT: Lockout = { failedAttempts: 0, lockedUntil: null, failedAt: null };

export function delaySeconds(failedAttempts: number): number {
  if (failedAttempts < ATTEMPTS_BEFORE_DELAY) return 0;
  const doublings = failedAttempts - ATTEMPTS_BEFORE_DELAY;
  return Math.min(FIRST_DELAY_SECONDS * 2 ** doublings, MAX_DELAY_SECONDS);
}

export function startLockout(failedAttempts: number, clock: Clock): Lockout {
  const delay = delaySeconds(failedAttempts);
  const end = new Date(clock.now().getTime() + delay * 1000);
  return {
    failedAttempts,
    lockedUntil: delay > 0 ? end.toISOString() : null,
    failedAt: clock.uptime(),
  };
}

/** Null when that cannot be told: after a reboot, or for a delay that the first release began. */
export function secondsLeft(lockout: Lockout, uptime: number): number | null {
  const { failedAttempts, lockedUntil, failedAt } = lockout;
  if (lockedUntil === null) return 0;
  if (failedAt === null || uptime < failedAt) return null;
  return Math.max(0, Math.ceil(delaySeconds(failedAttempts) - (uptime - failedAt) / 1000));
}
