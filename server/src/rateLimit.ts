import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { Refusal } from './refusal';

export function limitRate(app: FastifyInstance, requestsPerMinute: number): void {
  app.register(rateLimit, {
    global: false,
    max: requestsPerMinute,
    timeWindow: '1 minute',
    // A load balancer would take a 429 for a dead process.
    allowList: (request) => request.routeOptions.url === '/health',
    errorResponseBuilder: () => new Refusal(429, 'Too many requests from this address.'),
  });
  // The plugin's global mode counts only the requests that match a route. This hook counts all.
  app.after(() => {
    app.addHook('onRequest', app.rateLimit());
  });
}
