import type { FastifyInstance } from 'fastify';

import type { Store } from '../store';

export async function healthRoutes(
  app: FastifyInstance,
  { store }: { store: Store },
): Promise<void> {
  app.get('/health', async () => {
    await store.ping();
    return { status: 'ok' };
  });
}
