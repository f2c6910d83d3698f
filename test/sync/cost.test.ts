import {
  detach,
  fileRequestsDuring,
  pairWithPhoto,
  passport,
  syncFully,
  syncNowFully,
} from './files';
import { edit, linkedPair, reopenDevice, syncedPhone, syncInTurn } from '../devices';
import { manyEntries } from '../entries';

/** What one edit and its sync take, on a phone that has just pushed its whole vault. */
async function costOfOneEdit(vaultSize) {
  const entries = manyEntries(vaultSize);
  const { server, phone } = await syncedPhone({ entries });
  const { database, key } = phone.session.vault();
  const sql = await database.read(async (connection) => connection);
  const [opens, reads, writes] = [
    jest.spyOn(key, 'open'),
    jest.spyOn(sql, 'all'),
    jest.spyOn(sql, 'run'),
  ];
  server.requests.length = 0;

  await edit(phone, entries[0].id, { title: 'Edited' });

  return {
    database: phone.phone.database,
    requests: server.requests.map(({ method }) => method),
    decryptions: opens.mock.calls.length,
    statements: [...reads.mock.calls, ...writes.mock.calls],
  };
}

it.each([1, 1000])('syncs one edit in two requests with %i entries', async (vaultSize) => {
  expect((await costOfOneEdit(vaultSize)).requests).toEqual(['GET', 'PUT']);
});

it('decrypts and queries as often in a large vault as in a small one', async () => {
  const [small, large] = [await costOfOneEdit(5), await costOfOneEdit(1000)];

  expect(large.decryptions).toBe(small.decryptions);
  expect(large.statements).toHaveLength(small.statements.length);
});

it('scans no entries, but only the nonces and the index of unsynced rows', async () => {
  const { database, statements } = await costOfOneEdit(50);

  const plans = await Promise.all(
    statements.map(([text, parameters]) => database.all(`EXPLAIN QUERY PLAN ${text}`, parameters)),
  );

  const scans = plans
    .flat()
    .map(({ detail }) => detail)
    .filter((step) => step.startsWith('SCAN'));
  expect(scans.filter((scan) => !/INDEX unsyncedEntries|json_each/.test(scan))).toEqual([
    'SCAN serverBlobs',
  ]);
});

it('receives one edit in one request', async () => {
  const entries = manyEntries(3);
  const { server, phone, tablet } = await linkedPair(entries);
  await edit(phone, entries[0].id, { title: 'Edited' });
  server.requests.length = 0;

  await syncInTurn(tablet);
  await tablet.sync.whenIdle();

  expect(server.requests).toHaveLength(1);
});

it('never asks about files in a vault that has none', async () => {
  const { server, phone } = await syncedPhone({ entries: [passport] });

  const requests = await fileRequestsDuring(server, () => reopenDevice(phone).then(syncNowFully));

  expect(requests).toEqual([]);
});

it('downloads no file again on "Sync now"', async () => {
  const { server, phone } = await pairWithPhoto();

  expect(await fileRequestsDuring(server, () => syncNowFully(phone))).toEqual(['GET /files']);
});

it('stops asking about files once the last one is gone', async () => {
  const { server, phone, field } = await pairWithPhoto();
  await detach(phone, passport, field);
  await phone.sync.whenIdle();

  expect(await fileRequestsDuring(server, () => reopenDevice(phone))).toEqual([]);
});

it('asks nothing about synced files for an edit or a poll', async () => {
  const { server, phone } = await pairWithPhoto();

  const requests = await fileRequestsDuring(server, async () => {
    await edit(phone, passport.id, { title: 'Edited' });
    await syncFully(phone);
  });

  expect(requests).toEqual([]);
});

it('lists synced files once at an unlock', async () => {
  const { server, phone } = await pairWithPhoto();

  expect(await fileRequestsDuring(server, () => reopenDevice(phone))).toEqual(['GET /files']);
});
