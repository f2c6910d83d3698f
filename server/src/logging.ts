import type { FastifyReply, FastifyRequest } from 'fastify';

/** Logs the route's pattern and not its URL, which holds IDs. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    milliseconds: Math.round(reply.elapsedTime),
  });
}

/** What a log may hold of an error. Its message is left out, because it can quote a request. */
export function describeError(error: Error & { code?: string }): object {
  return {
    errorClass: error.name,
    code: error.code,
    frames: error.stack?.replace(error.message, '').match(/(?<=^ +at ).+/gm),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}
