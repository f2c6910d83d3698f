import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { describeError } from './logging';
import { Refusal } from './refusal';
import { DatabaseUnavailableError } from './store';
import { HEADERS } from '../../src/sync/wire';

/** Answers every error as `{error}`, in our own words: Fastify's and the driver's quote input. */
export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, message, retryAfterSeconds } = toRefusal(error);
  if (statusCode === 500 || statusCode === 503) request.log.error(describeError(error), message);
  if (retryAfterSeconds) reply.header(HEADERS.retryAfter, retryAfterSeconds);
  reply.code(statusCode).send({ error: message });
}

function toRefusal(error: Error & { statusCode?: number }): Refusal {
  const { statusCode = 500 } = error;
  if (error instanceof Refusal) return error;
  if (error instanceof DatabaseUnavailableError) {
    return new Refusal(503, 'The database is unavailable.');
  }
  if (statusCode === 413) return new Refusal(413, 'The body is too large.');
  if (statusCode < 500) {
    return new Refusal(400, 'The path must be well formed, and a body of the type that it takes.');
  }
  return new Refusal(500, 'The server failed.');
}
