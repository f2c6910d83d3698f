import type { FastifyInstance, FastifyRequest } from 'fastify';

import { createDailyBudget } from './dailyBudget';
import type { Clock } from './day';

const OVER_BUDGET = 'This address has uploaded too much today.';

/** Every route that stores something takes a body, so counting all bodies leaves none out. */
export function limitUploads(app: FastifyInstance, clock: Clock, mibPerDay: number): void {
  const limit = mibPerDay * 1024 * 1024;
  // Files are counted apart, so that a day of them cannot keep an entry out.
  const forFiles = createDailyBudget(limit, OVER_BUDGET, clock);
  const forTheRest = createDailyBudget(limit, OVER_BUDGET, clock);
  app.addHook('preHandler', async (request) => {
    if (Buffer.isBuffer(request.body)) forFiles.spend(request.ip, request.body.length);
    else if (request.body !== undefined) forTheRest.spend(request.ip, bodyBytes(request));
  });
}

/** Fastify has checked Content-Length against the body. A chunked request has none. */
function bodyBytes({ headers, body }: FastifyRequest): number {
  return Number(headers['content-length'] ?? Buffer.byteLength(JSON.stringify(body)));
}
