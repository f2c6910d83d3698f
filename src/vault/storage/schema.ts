import type { Sql } from '../../services/storage';

/** Each step takes the database up one version. A released step is never edited. */
const MIGRATIONS = [
  `
  CREATE TABLE slots (name TEXT PRIMARY KEY, value BLOB NOT NULL);

  CREATE TABLE entries (
    id TEXT PRIMARY KEY,
    revision INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    ciphertext BLOB NOT NULL,
    -- Writing a row puts this back to 0, so no change can be left out of a push.
    isSynced INTEGER NOT NULL DEFAULT 0
  );
  CREATE INDEX liveEntriesByTime ON entries (updatedAt, id) WHERE deleted = 0;
  CREATE INDEX unsyncedEntries ON entries (id) WHERE isSynced = 0;

  CREATE TABLE keptVersions (
    number INTEGER PRIMARY KEY AUTOINCREMENT,
    replacedAt TEXT NOT NULL,
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    updatedAt TEXT NOT NULL,
    deleted INTEGER NOT NULL,
    nonce BLOB NOT NULL,
    ciphertext BLOB NOT NULL
  );
  CREATE INDEX keptVersionsByEntry ON keptVersions (id);

  CREATE TABLE serverBlobs (id TEXT PRIMARY KEY, nonce TEXT NOT NULL, problem TEXT);
  CREATE INDEX serverBlobsByProblem ON serverBlobs (problem) WHERE problem IS NOT NULL;

  CREATE TABLE ancestors (
    id TEXT NOT NULL,
    edits TEXT NOT NULL,
    sealed BLOB NOT NULL,
    PRIMARY KEY (id, edits)
  );
  `,
  `
  CREATE TABLE metaCopy (value BLOB NOT NULL, digest BLOB NOT NULL);

  -- Read only by a salvage, so that one bad page cannot take the way to the synced copy.
  CREATE TABLE spareSlots (name TEXT PRIMARY KEY, value BLOB NOT NULL);
  INSERT INTO spareSlots SELECT name, value FROM slots WHERE name = 'vaultId';

  -- For a deleted entry, the time that has surely passed since, whatever the date says.
  ALTER TABLE keptVersions ADD COLUMN keptMilliseconds INTEGER NOT NULL DEFAULT 0;

  -- Why the server did not take this version. Writing a row clears it.
  ALTER TABLE entries ADD COLUMN refusal TEXT;

  -- Entries of an unknown category are readable now, so they are pulled again.
  DELETE FROM serverBlobs WHERE problem = 'unreadable';
  `,
  `
  -- Recently deleted finds the tombstones without reading every entry.
  CREATE INDEX tombstones ON entries (id) WHERE deleted = 1;
  `,
];

/** The statements that bring the database up to this release's version. Null when it is there. */
export async function pendingMigration(sql: Sql): Promise<string | null> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new Error('The database is from a newer release');
  if (version === MIGRATIONS.length) return null;
  return `${MIGRATIONS.slice(version).join('')} PRAGMA user_version = ${MIGRATIONS.length};`;
}
