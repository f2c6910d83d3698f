import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

import { BYTES_TYPE } from '../../../src/services/api';
import { MAX_PART_BYTES, MAX_SPACE_PARTS, MIN_PART_BYTES } from '../../../src/sync/wire';
import { idSchema } from '../../../src/vault/model/idSchema';
import { ERASED, parsePart, Refusal } from '../refusal';
import type { Store } from '../store';

const filePathSchema = v.object({ id: idSchema });
const partPathSchema = v.object({
  id: idSchema,
  index: v.pipe(v.string(), v.digits(), v.toNumber(), v.ltValue(MAX_SPACE_PARTS)),
});

export async function fileRoutes(app: FastifyInstance, { store }: { store: Store }): Promise<void> {
  app.addContentTypeParser(BYTES_TYPE, { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );

  app.get('/files', async (request) => {
    const files = await store.listFiles(request.visit);
    if (files === 'erased') throw new Refusal(410, ERASED);
    return files;
  });

  app.get('/files/:id/:index', async (request, reply) => {
    const place = parsePart('path', partPathSchema, request.params);
    const sealed = await store.readPart(request.visit, place);
    if (sealed === 'erased') throw new Refusal(410, ERASED);
    if (!sealed) throw new Refusal(404, 'There is no such part.');
    return reply.type(BYTES_TYPE).send(sealed);
  });

  app.put('/files/:id/:index', { bodyLimit: MAX_PART_BYTES }, async (request, reply) => {
    const place = parsePart('path', partPathSchema, request.params);
    const { body } = request;
    if (!Buffer.isBuffer(body) || body.length < MIN_PART_BYTES) {
      throw new Refusal(400, `Send one sealed part as ${BYTES_TYPE}.`);
    }
    const outcome = await store.putPart(request.visit, place, body);
    if (outcome === 'erased') throw new Refusal(410, ERASED);
    if (outcome === 'full') throw new Refusal(507, 'This space has no room for more files.');
    return reply.code(204).send();
  });

  app.delete('/files/:id', async (request, reply) => {
    const { id } = parsePart('path', filePathSchema, request.params);
    if ((await store.deleteFile(request.visit, id)) === 'erased') throw new Refusal(410, ERASED);
    return reply.code(204).send();
  });
}
