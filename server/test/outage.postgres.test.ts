import { appOn } from './apps';
import {
  apiOf,
  checkHealth,
  claimPairing,
  fetchRescue,
  offerPairing,
  sendReport,
  statusesOf,
  vaultOn,
} from './client';
import { newBlob, newPairingId, newRescue, newSealed, usageReport } from './samples';
import { ABSENT_DATABASE_URL, openTestDatabase } from './testDatabase';
import { createPostgresStore } from '../src/postgres/store';

const operator = openTestDatabase();
const api = apiOf(appOn(createPostgresStore(openTestDatabase())));
const apiWithoutDatabase = apiOf(appOn(createPostgresStore(openTestDatabase(ABSENT_DATABASE_URL))));

/** Holds a PUT up inside its transaction, then cuts its connection as a restart would. */
function putCutShort(vault, blob) {
  return operator.transaction(async (query) => {
    await query('LOCK blobs IN SHARE MODE');
    const response = vault.put(blob);
    let cut = [];
    while (cut.length === 0) {
      cut = await query(`
        SELECT pg_terminate_backend(pid) FROM pg_locks
        WHERE relation = 'blobs'::regclass AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`);
    }
    return response;
  });
}

it('answers 503 on every route while the database is down', async () => {
  const vault = vaultOn(apiWithoutDatabase);

  const responses = await Promise.all([
    vault.pull(),
    vault.put(newBlob()),
    vault.erase(),
    vault.putRescue(newRescue()),
    fetchRescue(apiWithoutDatabase, newRescue().id),
    offerPairing(apiWithoutDatabase, newPairingId(), newSealed()),
    claimPairing(apiWithoutDatabase, newPairingId()),
    sendReport(apiWithoutDatabase, usageReport),
    checkHealth(apiWithoutDatabase),
  ]);

  expect(statusesOf(responses)).toEqual(Array(9).fill(503));
});

it('answers 503 and stores nothing when the connection is lost during a PUT', async () => {
  const vault = vaultOn(api);

  const response = await putCutShort(vault, newBlob());

  expect(response.status).toBe(503);
  expect(await vault.firstPage()).toEqual([]);
});

it('takes that PUT when it is sent again', async () => {
  const vault = vaultOn(api);
  const blob = newBlob();
  await putCutShort(vault, blob);

  await vault.put(blob);

  expect(await vault.firstPage()).toEqual([blob]);
});

it('does not pass a faulty statement off as an outage', async () => {
  await expect(operator.query('SELECT 1 / 0')).rejects.toMatchObject({ code: '22012' });
});
