import { randomBytes } from 'node:crypto';

import { connect } from '../src/postgres/connect';
import { readSettings } from '../src/settings';

export interface ThrowawaySchema {
  name: string;
  /** DATABASE_URL, changed so that it reaches only this schema. */
  url: string;
  drop(): Promise<void>;
}

/** An empty schema at DATABASE_URL. Rejects with one line when that is missing or down. */
export async function createThrowawaySchema(): Promise<ThrowawaySchema> {
  const { databaseUrl } = readSettings(process.env);
  const name = `throwaway_${randomBytes(8).toString('hex')}`;

  async function run(sql: string): Promise<void> {
    const client = await connect(databaseUrl);
    await client.query(sql).finally(() => client.end());
  }

  await run(`CREATE SCHEMA ${name}`);
  const separator = databaseUrl.includes('?') ? '&' : '?';
  return {
    name,
    url: `${databaseUrl}${separator}options=--search_path%3D${name}`,
    drop: () => run(`DROP SCHEMA ${name} CASCADE`),
  };
}
