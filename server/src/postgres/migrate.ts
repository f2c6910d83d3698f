import { PG_MIGRATE_LOCK_ID, runner } from 'node-pg-migrate';
import path from 'node:path';

import { connect } from './connect';

const MIGRATIONS = path.join(__dirname, '../../migrations');

/** Brings the connection's current schema up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const client = await connect(databaseUrl);
  try {
    // The runner's own lock belongs to the session, so behind a pooler it would stay on a
    // connection that others use. This one ends with the transaction, which the runner commits.
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    await client.query('SELECT pg_advisory_xact_lock($1)', [PG_MIGRATE_LOCK_ID]);
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsSchema: rows[0]?.schema,
      migrationsTable: 'migrations',
      noLock: true,
      singleTransaction: true,
      log: () => {},
    });
    if (applied.length === 0) await client.query('COMMIT');
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new Error(`Cannot migrate the database: ${reason}`, { cause: error });
  } finally {
    await client.end();
  }
}
