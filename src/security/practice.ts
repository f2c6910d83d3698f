import dayjs from 'dayjs';

const PRACTICE_AFTER_DAYS = 30;
const POSTPONE_DAYS = 3;

interface PasswordUse {
  biometricEnabled: boolean;
  passwordTypedAt: string | null;
  practicePostponedAt: string | null;
}

/** A master password that is never typed gets forgotten, and nobody can reset it. */
export function isPracticeDue(use: PasswordUse, now: Date): boolean {
  return (
    use.biometricEnabled &&
    !isWithin(PRACTICE_AFTER_DAYS, use.passwordTypedAt, now) &&
    !isWithin(POSTPONE_DAYS, use.practicePostponedAt, now)
  );
}

/** Looks both ways, or a time from a clock that was far ahead would put practice off for years. */
function isWithin(days: number, time: string | null, now: Date): boolean {
  return time !== null && Math.abs(dayjs(now).diff(time, 'day')) < days;
}
