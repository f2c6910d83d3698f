import { makeEntry, roleField } from '../../test/entries';
import { untilIdle } from '../../test/faults/drivers';
import { openVault, PASSWORD, reopen } from '../../test/stores';
import { unlockWithPassword } from '../actions/unlock';

const MINUTE = 60_000;
const garage = makeEntry({ title: 'Garage', fields: [roleField('tags', 'House')] });

async function findGarage(options = {}) {
  const app = await openVault({ entries: [garage], ...options });
  app.place.setQuery('gar');
  app.place.changeFilter({ tag: 'House' });
  app.place.noteOpened(garage.id);
  return app;
}

async function stayAway(app, minutes) {
  app.phone.lifecycle.leave();
  await untilIdle(app);
  app.phone.clock.advance(minutes * MINUTE);
  app.phone.lifecycle.comeBack();
  await untilIdle(app);
}

async function queryAfterUnlock(app) {
  await unlockWithPassword(app, PASSWORD);
  await untilIdle(app);
  return app.place.getState().query;
}

async function queryAfterRestart(app) {
  const reopened = await reopen(app);
  return reopened.place.getState().query;
}

it('holds nothing readable while the vault is locked', async () => {
  const app = await findGarage();

  await stayAway(app, 2);

  expect(app.place.getState()).toEqual({
    query: '',
    filter: { group: 'all', tag: null },
    openId: null,
    offeredId: null,
    isQuerySecret: false,
  });
});

describe('the place comes back', () => {
  it('after nearly an hour', async () => {
    const app = await findGarage();

    await stayAway(app, 59);

    expect(await queryAfterUnlock(app)).toBe('gar');
  });

  it.each([0, 60])('after a kill in the background, with auto-lock at %i s', async (seconds) => {
    const app = await findGarage({ settings: { autoLockSeconds: seconds } });

    app.phone.lifecycle.leave();
    await untilIdle(app);

    expect(await queryAfterRestart(app)).toBe('gar');
  });

  it('on a full disk', async () => {
    const app = await findGarage();
    app.phone.faults.fillDisk();

    await stayAway(app, 2);

    expect(await queryAfterUnlock(app)).toBe('gar');
  });
});

describe('the place does not come back', () => {
  it('after more than an hour', async () => {
    const app = await findGarage();
    app.phone.lifecycle.leave();
    await untilIdle(app);

    app.phone.clock.advance(61 * MINUTE);

    expect(await queryAfterRestart(app)).toBe('');
  });

  it('after more than an hour that iOS told of only on return', async () => {
    const app = await findGarage({ platform: 'ios' });

    app.phone.lifecycle.suspendDuring(() => app.phone.clock.advance(61 * MINUTE));

    expect(await queryAfterUnlock(app)).toBe('');
  });

  it('when the date was set back', async () => {
    const app = await findGarage();
    await stayAway(app, 2);

    app.phone.clock.shiftDate(-10 * MINUTE);

    expect(await queryAfterUnlock(app)).toBe('');
  });

  it('a second time', async () => {
    const app = await findGarage();
    await stayAway(app, 2);

    await queryAfterUnlock(app);

    expect(await queryAfterRestart(app)).toBe('');
  });

  it('after the Lock button, although a short absence had set it aside', async () => {
    const app = await findGarage();
    await stayAway(app, 0);

    app.session.lock('user');

    expect(await queryAfterUnlock(app)).toBe('');
  });
});

describe('after a search of hidden values', () => {
  it('does not keep the query, even if it was typed further', async () => {
    const app = await findGarage();
    app.place.markQuerySecret();
    app.place.setQuery('garden');

    await stayAway(app, 2);

    expect(await queryAfterUnlock(app)).toBe('');
  });

  it('keeps the query of the next search', async () => {
    const app = await findGarage();
    app.place.markQuerySecret();
    app.place.setQuery('');
    app.place.setQuery('bike');

    await stayAway(app, 2);

    expect(await queryAfterUnlock(app)).toBe('bike');
  });
});

it('still offers the entry after a second lock', async () => {
  const app = await findGarage();
  await stayAway(app, 2);
  await queryAfterUnlock(app);

  await stayAway(app, 2);
  await queryAfterUnlock(app);

  expect(app.place.getState().offeredId).toBe(garage.id);
});

it('writes nothing for a list that is not narrowed', async () => {
  const app = await openVault({ entries: [garage] });

  await stayAway(app, 2);

  expect(await app.phone.database.all("SELECT * FROM slots WHERE name = 'place'")).toEqual([]);
});

it('lets go of a tag when its last entry goes', async () => {
  const app = await findGarage();

  await app.vault.change((transaction) => transaction.remove(garage.id));

  expect(app.place.getState().filter.tag).toBeNull();
});
