import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as v from 'valibot';

import {
  blobSchema,
  ciphertextBytes,
  HEADERS,
  MAX_BLOB_BYTES,
  MAX_PAGE_BYTES,
} from '../../../src/sync/wire';
import { idSchema } from '../../../src/vault/model/idSchema';
import { cursorFits, formatCursor, parseCursor } from '../cursor';
import { changesWithin } from '../pageSize';
import type { PutRequest } from '../putRules';
import { ERASED, parsePart, Refusal } from '../refusal';
import type { Store } from '../store';

const pathSchema = v.object({ id: idSchema });
const querySchema = v.object({
  since: v.optional(v.string()),
  maxBytes: v.optional(v.pipe(v.string(), v.digits(), v.toNumber())),
});
const preconditionSchema = v.object({
  [HEADERS.ifMatch]: v.optional(v.pipe(v.string(), v.regex(/^"[^"]*"$/))),
  [HEADERS.ifNoneMatch]: v.optional(v.literal('*')),
});

export async function blobRoutes(app: FastifyInstance, { store }: { store: Store }): Promise<void> {
  app.get('/blobs', async (request, reply) => {
    const { since, maxBytes } = parsePart('query', querySchema, request.query);
    const cursor = since ? parseCursor(since) : null;
    const page = await store.readPage(request.visit, {
      afterPosition: cursor?.position ?? 0,
      maxCiphertextBytes: Math.min(maxBytes ?? Infinity, MAX_PAGE_BYTES),
    });

    if (page.erased) throw new Refusal(410, ERASED);
    if (since && !cursorFits(cursor, page)) {
      throw new Refusal(409, 'Unknown cursor. Pull from the start.');
    }

    const changes = maxBytes === undefined ? page.changes : changesWithin(maxBytes, page.changes);
    const position = changes.at(-1)?.position ?? page.counter;
    const hasMore = position < page.counter;
    if (!hasMore) reply.header(HEADERS.checksum, page.checksum);
    return reply
      .header(HEADERS.cursor, formatCursor({ epoch: page.epoch, position }))
      .header(HEADERS.more, String(hasMore))
      .send(changes.map((change) => change.blob));
  });

  // The body limit leaves room for base64 and for JSON's escapes.
  app.put('/blobs/:id', { bodyLimit: 2 * MAX_BLOB_BYTES }, async (request, reply) => {
    const outcome = await store.putBlob(request.visit, parsePut(request));
    if (outcome === 'erased') throw new Refusal(410, ERASED);
    if (outcome === 'stale') throw new Refusal(412, 'The stored blob has changed. Pull first.');
    if (outcome === 'full') throw new Refusal(507, 'This space is full.');
    return reply.code(204).send();
  });

  app.delete('/blobs', async (request, reply) => {
    const erasedNow = await store.eraseSpace(request.visit);
    if (!erasedNow) throw new Refusal(410, ERASED);
    return reply.code(204).send();
  });
}

function parsePut(request: FastifyRequest): PutRequest {
  const { id } = parsePart('path', pathSchema, request.params);
  const headers = parsePart('headers', preconditionSchema, request.headers);
  const blob = parsePart('body', blobSchema, request.body);
  if (blob.id !== id) throw new Refusal(400, 'The path and the body name different blobs.');
  if (ciphertextBytes(blob) > MAX_BLOB_BYTES) throw new Refusal(413, 'The blob is too large.');
  return {
    blob,
    expectedNonce: headers[HEADERS.ifMatch]?.slice(1, -1),
    mustBeNew: headers[HEADERS.ifNoneMatch] === '*',
  };
}
