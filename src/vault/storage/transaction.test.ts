import { forEachBatch } from './batches';
import { KEPT_VERSIONS } from './keptVersions';
import { manyEntries, pinEntry } from '../../../test/entries';
import { withValue } from '../../../test/history';
import { openVault, reopen, titlesOf } from '../../../test/stores';

function saveAll({ vault }, entries, onProgress?) {
  return vault.change((transaction) =>
    forEachBatch(entries, (batch) => transaction.saveBatch(batch), onProgress),
  );
}

async function countKept({ history }, { id }) {
  return (await history.read(id)).earlier.length;
}

const withFullHistory = (entry) =>
  Array.from({ length: KEPT_VERSIONS + 1 }, (_, index) => withValue(entry, `${index}`));

it('stores every entry of several batches', async () => {
  const app = await openVault();

  await saveAll(app, manyEntries(120));

  expect(new Set(titlesOf(await reopen(app))).size).toBe(120);
});

it('counts progress in entries', async () => {
  const onProgress = jest.fn();

  await saveAll(await openVault(), manyEntries(120), onProgress);

  expect(onProgress).toHaveBeenLastCalledWith(120, 120);
});

it('makes as many calls for a whole batch as for one entry', async () => {
  async function callsToEdit(entries) {
    const { phone, vault } = await openVault({ entries });
    return vault.change(async (transaction) => {
      const before = phone.faults.calls.length;
      await transaction.saveBatch(entries.map((entry) => ({ ...entry, title: 'Edited' })));
      return phone.faults.calls.slice(before).filter((call) => call.startsWith('sql.'));
    });
  }

  expect(await callsToEdit(manyEntries(50))).toEqual(await callsToEdit(manyEntries(1)));
});

it('keeps a version only of those in a batch that lose content', async () => {
  const [edited, starred] = [pinEntry('Safe', '1111'), pinEntry('Bike', '2222')];
  const app = await openVault({ entries: [edited, starred] });

  await saveAll(app, [withValue(edited, '0000'), { ...starred, favorite: true }]);

  expect([await countKept(app, edited), await countKept(app, starred)]).toEqual([1, 0]);
});

it('limits the kept versions of each entry in a batch by itself', async () => {
  const [old, young] = [pinEntry('Safe', '1111'), pinEntry('Bike', '2222')];
  const app = await openVault({ entries: [young, withValue(young, '3'), ...withFullHistory(old)] });

  await saveAll(app, [withValue(old, '0000'), withValue(young, '0000')]);

  expect([await countKept(app, old), await countKept(app, young)]).toEqual([KEPT_VERSIONS, 2]);
});

it('stores nothing when a later batch fails', async () => {
  const app = await openVault();
  app.phone.faults.failWrite(2);

  await expect(saveAll(app, manyEntries(120))).rejects.toThrow();

  expect(titlesOf(await reopen(app))).toEqual([]);
});
