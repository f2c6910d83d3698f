import type { StandInClock } from '../../dev/standIns/clock';
import type { Timers } from '../../src/services/system';

export interface TestTimers extends Timers {
  /** Time passes with the app in front. Only this fires a timer, so none fires by chance. */
  pass(milliseconds: number): void;
}

export function createTimers(clock: StandInClock): TestTimers {
  const pending = new Set<{ dueAt: number; work: () => void }>();
  let passed = 0;

  return {
    after(milliseconds, work) {
      const timer = { dueAt: passed + milliseconds, work };
      pending.add(timer);
      return () => pending.delete(timer);
    },
    pass(milliseconds) {
      clock.advance(milliseconds);
      passed += milliseconds;
      for (const timer of [...pending].filter(({ dueAt }) => dueAt <= passed)) {
        pending.delete(timer);
        timer.work();
      }
    },
  };
}
