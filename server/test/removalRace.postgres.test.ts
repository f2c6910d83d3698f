import { appOn } from './apps';
import { apiOf, cursorOf, times, vaultOn } from './client';
import { newBlob } from './samples';
import { openTestDatabase } from './testDatabase';
import { removeSpacesUnusedSince } from '../src/postgres/idleSpaces';
import { createPostgresStore } from '../src/postgres/store';

const database = openTestDatabase();
const clock = { now: () => new Date('1999-03-01') };
const api = apiOf(appOn(createPostgresStore(database), { clock }));

/** Commits the removal only once the PUT is waiting for it. */
async function putDuringRemoval(vault) {
  let response;
  await database.transaction(async (query) => {
    await removeSpacesUnusedSince({ transaction: (work) => work(query) }, '1999-03-02');
    response = vault.put(newBlob());
    let waiting = [];
    while (waiting.length === 0) {
      waiting = await query(
        'SELECT pid FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid))',
      );
    }
  });
  return response;
}

it('refuses old cursors when a PUT makes a space again at the moment of its removal', async () => {
  const vault = vaultOn(api);
  await vault.put(newBlob());
  const cursor = cursorOf(await vault.pull());

  expect((await putDuringRemoval(vault)).status).toBe(204);
  await vault.putAll(times(3, () => newBlob()));

  expect((await vault.pull(cursor)).status).toBe(409);
});
