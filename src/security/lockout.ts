const ATTEMPTS_BEFORE_DELAY = 5;
const FIRST_DELAY_SECONDS = 30;
const MAX_DELAY_SECONDS = 15 * 60;

export interface Lockout {
  failedAttempts: number;
  lockedUntil: string | null;
}

export const NO_LOCKOUT: Lockout = { failedAttempts: 0, lockedUntil: null };

export function delaySeconds(failedAttempts: number): number {
  if (failedAttempts < ATTEMPTS_BEFORE_DELAY) return 0;
  const doublings = failedAttempts - ATTEMPTS_BEFORE_DELAY;
  return Math.min(FIRST_DELAY_SECONDS * 2 ** doublings, MAX_DELAY_SECONDS);
}

export function startLockout(failedAttempts: number, now: Date): Lockout {
  const delay = delaySeconds(failedAttempts);
  const end = new Date(now.getTime() + delay * 1000);
  return { failedAttempts, lockedUntil: delay > 0 ? end.toISOString() : null };
}

export function secondsLeft({ lockedUntil }: Lockout, now: Date): number {
  if (lockedUntil === null) return 0;
  return Math.max(0, Math.ceil((Date.parse(lockedUntil) - now.getTime()) / 1000));
}
