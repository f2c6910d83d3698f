export const AUTO_LOCK_DELAYS = [0, 60, 300] as const;
export type AutoLockSeconds = (typeof AUTO_LOCK_DELAYS)[number];

/** Long enough to find a file in the picker, short enough that a phone left there still locks. */
const SYSTEM_UI_SECONDS = 120;

/** A stay in the background. */
export interface Absence {
  since: Date;
  allowedSeconds: number;
}

export function startAbsence(delay: AutoLockSeconds, isUnderSystemUi: boolean, now: Date): Absence {
  return {
    since: now,
    allowedSeconds: isUnderSystemUi ? Math.max(delay, SYSTEM_UI_SECONDS) : delay,
  };
}

/** A clock that went backwards says nothing about how long the app was away, so that locks too. */
export function mustLock({ since, allowedSeconds }: Absence, now: Date): boolean {
  const awaySeconds = (now.getTime() - since.getTime()) / 1000;
  return awaySeconds < 0 || awaySeconds >= allowedSeconds;
}
