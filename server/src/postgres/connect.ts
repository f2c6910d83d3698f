import { Client, DatabaseError } from 'pg';

import { DATABASE_TIMEOUT_MS } from './database';

/** One connection whose statements may take any time. It fails with a line for the operator. */
export async function connect(databaseUrl: string): Promise<Client> {
  try {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
    });
    // A lost connection also rejects the query that meets it, and is reported there.
    client.on('error', () => {});
    await client.connect();
    return client;
  } catch (error) {
    const reason = reasonFor(error as NodeJS.ErrnoException);
    throw new Error(`Cannot connect to PostgreSQL at DATABASE_URL: ${reason}.`);
  }
}

/** Node's messages quote the address, where a mistyped URL may have put part of the password. */
function reasonFor(error: NodeJS.ErrnoException): string {
  return error instanceof DatabaseError ? error.message : (error.code ?? error.message);
}
