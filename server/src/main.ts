import type { FastifyInstance } from 'fastify';

import { buildApp } from './app';
import { describeError } from './logging';
import { type Database, createDatabase } from './postgres/database';
import { migrate } from './postgres/migrate';
import { removeExpired } from './postgres/removeExpired';
import { createPostgresStore } from './postgres/store';
import { readSettings } from './settings';

const CLEAN_UP_EVERY_MS = 60_000;
const SHUTDOWN_GRACE_MS = 5000;

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  await migrate(settings.databaseUrl);

  const database = createDatabase(settings.databaseUrl);
  const app = buildApp({
    store: createPostgresStore(database),
    clock: { now: () => new Date() },
    rateLimitPerMinute: settings.rateLimitPerMinute,
    newSpacesPerDay: settings.newSpacesPerDay,
    uploadMibPerDay: settings.uploadMibPerDay,
    trustProxy: settings.trustedProxies,
    logger: true,
  });
  app.addHook('onClose', () => database.close());
  cleanUpRegularly(app, database, settings.idleSpaceDays);
  process.on('SIGTERM', () => stop(app));
  process.on('SIGINT', () => stop(app));

  await app.listen({ host: settings.host, port: settings.port });
}

function cleanUpRegularly(app: FastifyInstance, database: Database, idleSpaceDays: number): void {
  const timer = setInterval(() => {
    removeExpired(database, new Date(), idleSpaceDays).catch((error: Error) => {
      app.log.error(describeError(error), 'Expired rows were not removed.');
    });
  }, CLEAN_UP_EVERY_MS);
  app.addHook('preClose', async () => clearInterval(timer));
}

/** Lets the requests under way finish, but does not wait for a client that has stalled. */
async function stop(app: FastifyInstance): Promise<void> {
  app.log.info('Server stopping');
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await app.close();
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
