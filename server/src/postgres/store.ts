import type { Database } from './database';
import { deleteFile, listFiles, putPart, readPart } from './files';
import { removeSpacesUnusedSince } from './idleSpaces';
import { putBlob } from './putBlob';
import { readPage } from './readPage';
import { putRescue, readRescue } from './rescues';
import { eraseSpace } from './spaces';
import type { WirePairing } from '../../../src/sync/wire';
import type { Store } from '../store';

export function createPostgresStore(database: Database): Store {
  return {
    readPage: (visit, request) => readPage(database, visit, request),
    putBlob: (visit, request) => putBlob(database, visit, request),
    putPart: (visit, place, sealed) => putPart(database, visit, place, sealed),
    readPart: (visit, place) => readPart(database, visit, place),
    listFiles: (visit) => listFiles(database, visit),
    deleteFile: (visit, id) => deleteFile(database, visit, id),
    eraseSpace: (visit) => eraseSpace(database, visit),
    removeSpacesUnusedSince: (day) => removeSpacesUnusedSince(database, day),
    putRescue: (visit, key, record) => putRescue(database, visit, key, record),
    readRescue: (key, day) => readRescue(database, key, day),

    async putPairing(id, pairing, expiresAt) {
      await database.query(
        `INSERT INTO pairings (id, body, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (id) DO UPDATE SET body = $2, expires_at = $3`,
        [id, pairing, expiresAt],
      );
    },

    async hasPairing(id, now) {
      const query = 'SELECT id FROM pairings WHERE id = $1 AND expires_at > $2';
      return (await database.query(query, [id, now])).length > 0;
    },

    async claimPairing(id, now) {
      const [row] = await database.query<{ body: WirePairing; live: boolean }>(
        'DELETE FROM pairings WHERE id = $1 RETURNING body, expires_at > $2 AS live',
        [id, now],
      );
      return row?.live ? row.body : null;
    },

    async addReport(report, day) {
      await database.query('INSERT INTO diagnostics (day, report) VALUES ($1, $2)', [day, report]);
    },

    async ping() {
      await database.query('SELECT 1');
    },
  };
}
