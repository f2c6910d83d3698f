import { createDatabase } from '../src/postgres/database';

/** The migrated schema that this run's tests share. */
export const databaseUrl = process.env.THROWAWAY_DATABASE_URL;

/** Stays open until the calling file's tests have run. */
export function openTestDatabase(url = databaseUrl) {
  const database = createDatabase(url);
  afterAll(() => database.close());
  return database;
}

/** Looks for PostgreSQL's socket in this folder, where there is none. */
export const ABSENT_DATABASE_URL = `postgres://ana:tr0ub4dor@${encodeURIComponent(__dirname)}/none`;
