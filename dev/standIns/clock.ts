import { memorySlot, type Slot } from './slot';
import type { Clock } from '../../src/services/system';

export interface StandInClock extends Clock {
  /** Time passes. No timer fires. */
  advance(milliseconds: number): void;
  /** Someone sets the date forward, or back with a negative amount. No time passes. */
  shiftDate(milliseconds: number): void;
  reboot(): void;
}

export function createClock(skipped: Slot<number> = memorySlot()): StandInClock {
  let dateError = 0;
  let bootedAt = 0;
  const trueTime = (): number => Date.now() + (skipped.get() ?? 0);

  return {
    now: () => new Date(trueTime() + dateError),
    uptime: () => trueTime() - bootedAt,
    advance: (milliseconds) => skipped.set((skipped.get() ?? 0) + milliseconds),
    shiftDate(milliseconds) {
      dateError += milliseconds;
    },
    reboot() {
      bootedAt = trueTime();
    },
  };
}
