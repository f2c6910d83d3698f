import { manyEntries, pinEntry } from '../../test/entries';
import { damageKeptVersion, DAY, deleted, withValue } from '../../test/history';
import { openVault } from '../../test/stores';

const safe = pinEntry('Safe', '1111');
const bike = pinEntry('Bike', '2222');

function whenListed({ recentlyDeleted }) {
  return new Promise((resolve) =>
    recentlyDeleted.subscribe(({ status }) => status === 'loaded' && resolve()),
  );
}

async function watch(entries) {
  const app = await openVault({ entries });
  const stopWatching = app.recentlyDeleted.watch();
  await whenListed(app);
  return { ...app, stopWatching };
}

function listed({ recentlyDeleted }) {
  return recentlyDeleted.getState().deletions;
}

function listedTitles(app) {
  return listed(app).map(({ entry }) => entry && entry.title);
}

it('lists each deleted entry once, newest first', async () => {
  const app = await watch([withValue(safe, '0000'), ...deleted(safe), ...deleted(bike)]);

  expect(listedTitles(app)).toEqual(['Bike', 'Safe']);
});

it('leaves out the earlier versions of live entries', async () => {
  const app = await watch([safe, withValue(safe, '0000')]);

  expect(listed(app)).toEqual([]);
});

it('lists an entry that is kept although the date says that its time is up', async () => {
  const app = await watch(deleted(safe));
  app.phone.clock.shiftDate(31 * DAY);

  await app.recentlyDeleted.refresh();

  expect(listed(app)).toHaveLength(1);
});

it('shows the first of hundreds before it has opened the rest', async () => {
  const app = await openVault({ entries: manyEntries(250).flatMap(deleted) });
  const lengths = [];
  app.recentlyDeleted.subscribe(({ deletions }) => lengths.push(deletions.length));

  await app.recentlyDeleted.refresh();

  expect([...lengths.slice(0, 2), lengths.at(-1)]).toEqual([0, 14, 250]);
});

it('tells how many there are before it has opened any', async () => {
  const app = await openVault({ entries: manyEntries(20).flatMap(deleted) });
  const states = [];
  app.recentlyDeleted.subscribe((state) => states.push(state));

  await app.recentlyDeleted.refresh();

  expect(states[0]).toEqual({ deletions: [], count: 20, status: 'loading' });
});

it('lets a damaged entry fail alone', async () => {
  const app = await openVault({ entries: [...deleted(safe), ...deleted(bike)] });
  await damageKeptVersion(app.phone, 2);

  await app.recentlyDeleted.refresh();

  expect(listedTitles(app)).toEqual([null, 'Safe']);
});

it('follows a deletion that arrives while it is watched', async () => {
  const app = await watch([...deleted(safe), bike]);

  await Promise.all([whenListed(app), app.vault.remove(bike.id)]);

  expect(listedTitles(app)).toEqual(['Bike', 'Safe']);
});

it('does not decrypt again what it already lists', async () => {
  const app = await watch(deleted(safe));
  const [before] = listed(app);

  await app.recentlyDeleted.refresh();

  expect(listed(app)[0]).toBe(before);
});

it('forgets the entries once nobody watches', async () => {
  const app = await watch(deleted(safe));

  app.stopWatching();

  expect(listed(app)).toEqual([]);
});

it('ends up empty when the vault locks while it loads', async () => {
  const app = await openVault({ entries: manyEntries(250).flatMap(deleted) });
  app.phone.faults.duringCall(3, () => app.session.lock('user'));

  await app.recentlyDeleted.refresh();

  expect(listed(app)).toEqual([]);
});

it('says so when the storage cannot be read', async () => {
  const app = await openVault();
  jest.spyOn(app.session.vault().database, 'read').mockRejectedValue(new Error('disk I/O error'));

  await app.recentlyDeleted.refresh();

  expect(app.recentlyDeleted.getState().status).toBe('failed');
});
