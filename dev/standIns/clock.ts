import { memorySlot, type Slot } from './slot';
import type { Clock } from '../../src/services/system';

export interface StandInClock extends Clock {
  /** A negative amount sets the clock back. No timer fires. */
  advance(milliseconds: number): void;
}

export function createClock(offset: Slot<number> = memorySlot()): StandInClock {
  return {
    now: () => new Date(Date.now() + (offset.get() ?? 0)),
    advance: (milliseconds) => offset.set((offset.get() ?? 0) + milliseconds),
  };
}
