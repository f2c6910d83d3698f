import { runner } from 'node-pg-migrate';
import path from 'node:path';

import { connect } from './connect';

const MIGRATIONS = path.join(__dirname, '../../migrations');

/** Brings the connection's current schema up to date. Processes that start together take turns. */
export async function migrate(databaseUrl: string): Promise<void> {
  const client = await connect(databaseUrl);
  try {
    const { rows } = await client.query<{ schema: string }>('SELECT current_schema() AS schema');
    await runner({
      dbClient: client,
      dir: MIGRATIONS,
      direction: 'up',
      migrationsSchema: rows[0]?.schema,
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    throw new Error(`Cannot migrate the database: ${reason}`, { cause: error });
  } finally {
    await client.end();
  }
}
