export const AUTO_LOCK_DELAYS = [0, 60, 300] as const;
export type AutoLockSeconds = (typeof AUTO_LOCK_DELAYS)[number];

/** Long enough to find a file in the picker, short enough that a phone left there still locks. */
const SYSTEM_UI_SECONDS = 120;

/** A stay in the background. */
export interface Absence {
  /** An uptime, so that setting the date changes nothing. */
  since: number;
  allowedSeconds: number;
}

export function startAbsence(
  delay: AutoLockSeconds,
  isUnderSystemUi: boolean,
  uptime: number,
): Absence {
  return {
    since: uptime,
    allowedSeconds: isUnderSystemUi ? Math.max(delay, SYSTEM_UI_SECONDS) : delay,
  };
}

export function mustLock({ since, allowedSeconds }: Absence, uptime: number): boolean {
  return uptime - since >= allowedSeconds * 1000;
}
