import type { FastifyInstance } from 'fastify';

import { reportSchema } from '../../../src/diagnostics/report';
import { type Clock, dayOf } from '../day';
import { parsePart } from '../refusal';
import type { Store } from '../store';

export async function diagnosticsRoutes(
  app: FastifyInstance,
  { store, clock }: { store: Store; clock: Clock },
): Promise<void> {
  app.post('/diagnostics', async (request, reply) => {
    const report = parsePart('body', reportSchema, request.body);
    // An exact time would tie a "save" report to the blob that was updated at that moment.
    await store.addReport(report, dayOf(clock.now()));
    return reply.code(204).send();
  });
}
