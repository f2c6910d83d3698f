import type { FastifyInstance } from 'fastify';

import type { Store } from '../store';

export async function healthRoutes(
  app: FastifyInstance,
  { store }: { store: Store },
): Promise<void> {
  // A load balancer would take a 429 for a dead process.
  app.get('/health', { config: { rateLimit: false } }, async () => {
    await store.ping();
    return { status: 'ok' };
  });
}
