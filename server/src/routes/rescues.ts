import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import {
  ciphertextBytes,
  MAX_RESCUE_BYTES,
  rescueIdSchema,
  rescueSchema,
} from '../../../src/sync/wire';
import { type Clock, dayOf } from '../day';
import { rescueKeyOf } from '../keys';
import { ERASED, parsePart, Refusal } from '../refusal';
import type { Store } from '../store';

const pathSchema = v.object({ id: rescueIdSchema });

export async function putRescueRoute(
  app: FastifyInstance,
  { store }: { store: Store },
): Promise<void> {
  app.put('/rescue', async (request, reply) => {
    const { id, ...record } = parsePart('body', rescueSchema, request.body);
    if (ciphertextBytes(record) > MAX_RESCUE_BYTES) {
      throw new Refusal(413, 'The rescue record is too large.');
    }
    const outcome = await store.putRescue(request.visit, rescueKeyOf(id), record);
    if (outcome === 'erased') throw new Refusal(410, ERASED);
    if (outcome === 'taken') throw new Refusal(409, 'Another space has this rescue ID.');
    return reply.code(204).send();
  });
}

/** It takes no vault ID, since that is what the caller has lost. */
export async function getRescueRoute(
  app: FastifyInstance,
  { store, clock }: { store: Store; clock: Clock },
): Promise<void> {
  app.get('/rescues/:id', async (request) => {
    const { id } = parsePart('path', pathSchema, request.params);
    const record = await store.readRescue(rescueKeyOf(id), dayOf(clock.now()));
    if (!record) throw new Refusal(404, 'There is no rescue record with this ID.');
    return record;
  });
}
