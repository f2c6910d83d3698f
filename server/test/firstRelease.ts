// Stands in for the first release of the server. It writes the same rows, apart from their usage.
import { readFileSync } from 'node:fs';
import path from 'node:path';

const MIGRATION = '1767225600000_create-tables';

const LOCK_SPACE = `
  INSERT INTO spaces (key) VALUES (sha256($1))
  ON CONFLICT (key) DO UPDATE SET counter = spaces.counter`;

const WRITE_BLOB = `
  WITH raised AS (
    UPDATE spaces SET counter = counter + 1 WHERE key = sha256($1) RETURNING key, counter
  )
  INSERT INTO blobs (space, position, id, revision, updated_at, deleted, nonce, ciphertext)
  SELECT key, counter, $2, $3, $4, $5, decode($6, 'base64'), decode($7, 'base64') FROM raised
  ON CONFLICT (space, id) DO UPDATE
  SET position = excluded.position, revision = $3, updated_at = $4, deleted = $5,
      nonce = excluded.nonce, ciphertext = excluded.ciphertext`;

const MARK_ERASED = `
  INSERT INTO spaces (key, erased) VALUES (sha256($1), true)
  ON CONFLICT (key) DO UPDATE SET erased = true, counter = 0, blob_count = 0, byte_count = 0`;

const READ_CURSOR = `
  SELECT value || '.' || counter AS cursor FROM epoch, spaces WHERE key = sha256($1)`;

export function firstReleaseOn({ query }) {
  return {
    async migrate() {
      await query(readFileSync(path.join(__dirname, `../migrations/${MIGRATION}.sql`), 'utf8'));
      await query('CREATE TABLE migrations (id serial PRIMARY KEY, name text, run_on timestamp)');
      await query('INSERT INTO migrations (name, run_on) VALUES ($1, now())', [MIGRATION]);
    },
    async putAll(vaultId, blobs) {
      await query(LOCK_SPACE, [vaultId]);
      for (const { id, revision, updatedAt, deleted, nonce, ciphertext } of blobs) {
        await query(WRITE_BLOB, [vaultId, id, revision, updatedAt, deleted, nonce, ciphertext]);
      }
    },
    async erase(vaultId) {
      await query(MARK_ERASED, [vaultId]);
      await query('DELETE FROM blobs WHERE space = sha256($1)', [vaultId]);
    },
    lastCursor: async (vaultId) => (await query(READ_CURSOR, [vaultId]))[0].cursor,
  };
}
