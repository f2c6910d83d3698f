import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

import { spaceKeyOf } from './keys';
import { Refusal } from './refusal';
import type { SpaceKey } from './store';
import { HEADERS, vaultIdSchema } from '../../src/sync/wire';

/** The space that the request's vault ID names. Refuses with 401 when it has none. */
export function authenticate(request: FastifyRequest): SpaceKey {
  const vaultId = request.headers[HEADERS.authorization]?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!v.is(vaultIdSchema, vaultId)) {
    throw new Refusal(401, 'Send the vault ID as "Authorization: Bearer <vault ID>".');
  }
  return spaceKeyOf(vaultId);
}
