import type { FastifyInstance } from 'fastify';

import { authenticate } from './bearer';
import { dayOf } from './day';
import type { Visit } from './store';
import type { Clock } from '../../src/services/system';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on the routes that take a vault ID. */
    visit: Visit;
  }
}

/** Makes every route of this scope take a vault ID, and gives its requests their `visit`. */
export function requireVaultId(scope: FastifyInstance, clock: Clock): void {
  scope.decorateRequest('visit');
  // After the rate limit has counted the request, and before its body is read.
  scope.addHook('preParsing', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    request.visit = {
      space: authenticate(request),
      day: dayOf(clock.now()),
    };
  });
}
