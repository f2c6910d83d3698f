import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  ciphertextBytes,
  MAX_PAIRING_BYTES,
  PAIRING_LIFETIME_MS,
  pairingIdSchema,
  pairingSchema,
} from '../../../src/sync/wire';
import type { Clock } from '../day';
import { parsePart, Refusal } from '../refusal';
import type { Store } from '../store';

const pathSchema = v.object({ id: pairingIdSchema });

export async function pairingRoutes(
  app: FastifyInstance,
  { store, clock }: { store: Store; clock: Clock },
): Promise<void> {
  app.put('/pairings/:id', async (request, reply) => {
    const { id } = parsePart('path', pathSchema, request.params);
    const pairing = parsePart('body', pairingSchema, request.body);
    if (ciphertextBytes(pairing) > MAX_PAIRING_BYTES) {
      throw new Refusal(413, 'The pairing is too large.');
    }
    await store.putPairing(id, pairing, new Date(clock.now().getTime() + PAIRING_LIFETIME_MS));
    return reply.code(204).send();
  });

  app.get('/pairings/:id', async (request) => {
    const { id } = parsePart('path', pathSchema, request.params);
    return { isWaiting: await store.hasPairing(id, clock.now()) };
  });

  app.delete('/pairings/:id', async (request) => {
    const { id } = parsePart('path', pathSchema, request.params);
    const pairing = await store.claimPairing(id, clock.now());
    if (!pairing) throw new Refusal(404, 'This pairing is unknown, used or expired.');
    return pairing;
  });
}
