import cors from '@fastify/cors';
import { fastify, type FastifyInstance, type FastifyServerOptions, LogController } from 'fastify';

import type { Clock } from './day';
import { answerError } from './errors';
import { dropForwardedPorts } from './forwardedFor';
import { logRequest } from './logging';
import { limitRate } from './rateLimit';
import { Refusal } from './refusal';
import { blobRoutes } from './routes/blobs';
import { diagnosticsRoutes } from './routes/diagnostics';
import { fileRoutes } from './routes/files';
import { healthRoutes } from './routes/health';
import { pairingRoutes } from './routes/pairings';
import { getRescueRoute, putRescueRoute } from './routes/rescues';
import type { Store } from './store';
import { limitUploads } from './uploads';
import { requireVaultId } from './visit';
import { HEADERS } from '../../src/sync/wire';

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  store: Store;
  clock: Clock;
  /** Each limit is for one address. */
  rateLimitPerMinute: number;
  newSpacesPerDay: number;
  uploadMibPerDay: number;
}

export function buildApp(options: AppOptions): FastifyInstance {
  const { store, clock } = options;
  const app = fastify({
    logger: options.logger,
    trustProxy: options.trustProxy,
    // Fastify's own request lines hold the URL and the client's address.
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: answerError,
    bodyLimit: 16 * 1024,
    requestTimeout: 60_000,
  });

  // Some HTTP clients label every request as JSON, and an empty JSON body would be refused.
  app.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });

  app.addHook('onRequest', dropForwardedPorts);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', logRequest);
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'There is no such route.');
  });

  // Any origin may call: there are no cookies, so a page gains nothing without the vault ID.
  app.register(cors, {
    methods: ['GET', 'PUT', 'POST', 'DELETE'],
    exposedHeaders: [HEADERS.cursor, HEADERS.more, HEADERS.checksum, HEADERS.retryAfter],
    maxAge: 2 * 60 * 60,
  });
  limitRate(app, options.rateLimitPerMinute);
  limitUploads(app, clock, options.uploadMibPerDay);

  app.register(async (scope) => {
    requireVaultId(scope, clock, options.newSpacesPerDay);
    scope.register(blobRoutes, { store });
    scope.register(fileRoutes, { store });
    scope.register(putRescueRoute, { store });
  });
  app.register(getRescueRoute, { store, clock });
  app.register(pairingRoutes, { store, clock });
  app.register(diagnosticsRoutes, { store, clock });
  app.register(healthRoutes, { store });
  return app;
}
