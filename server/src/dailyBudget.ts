import { normalizeIP } from '@fastify/rate-limit';

import { type Clock, type Day, dayOf, secondsUntilNextDay } from './day';
import { Refusal } from './refusal';

/** Bounds the memory to about 100 MB. Reaching it starts every address's count again. */
const MAX_ADDRESSES = 1_000_000;

/** What each address may use in a day. The counts are in this process's memory only. */
export interface DailyBudget {
  /** Refuses with 429, and spends nothing, when the address has less than this left. */
  spend(ip: string, amount: number): void;
}

export function createDailyBudget(limit: number, refusal: string, clock: Clock): DailyBudget {
  const spentBy = new Map<string, number>();
  let countedDay: Day | undefined;

  return {
    spend(ip, amount) {
      const now = clock.now();
      if (dayOf(now) !== countedDay || spentBy.size >= MAX_ADDRESSES) {
        countedDay = dayOf(now);
        spentBy.clear();
      }
      const address = normalizeIP(ip);
      const spent = (spentBy.get(address) ?? 0) + amount;
      if (spent > limit) throw new Refusal(429, refusal, secondsUntilNextDay(now));
      spentBy.set(address, spent);
    },
  };
}
