import type { FastifyInstance } from 'fastify';

import { authenticate } from './bearer';
import { createDailyBudget } from './dailyBudget';
import { type Clock, dayOf } from './day';
import type { Visit } from './store';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the routes that take a vault ID. */
    visit: Visit;
  }
}

const OVER_BUDGET = 'This address has made too many spaces today.';

/** Makes every route of this scope take a vault ID, and gives its requests their `visit`. */
export function requireVaultId(
  scope: FastifyInstance,
  clock: Clock,
  newSpacesPerDay: number,
): void {
  const newSpaces = createDailyBudget(newSpacesPerDay, OVER_BUDGET, clock);
  scope.decorateRequest('visit');
  // After the rate limit has counted the request, and before its body is read.
  scope.addHook('preParsing', async (request) => {
    request.visit = {
      space: authenticate(request),
      day: dayOf(clock.now()),
      admitNewSpace: () => newSpaces.spend(request.ip, 1),
    };
  });
}
