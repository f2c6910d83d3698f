import { makeEntry, manyEntries, pinEntry, roleField } from '../../test/entries';
import { openVault, PASSWORD, reopen, titlesOf } from '../../test/stores';
import { unlockWithPassword } from '../actions/unlock';
import { PlanLimitError } from '../vault/plan';

const LONG_AGO = '2020-01-01T00:00:00.000Z';
const bike = pinEntry('Bike', '0042');

const draftOf = (app) => app.editor.getState().draft;
const savedEntry = (app) => app.vault.getState().entries[0];
const fieldOf = ({ fields }, role) => fields.find((field) => field.role === role);

function type(app, role, value) {
  app.editor.changeField(fieldOf(draftOf(app), role).id, { value });
}

async function startNew(category, options) {
  const app = await openVault(options);
  app.editor.startNew(category);
  app.editor.setTitle('New');
  return app;
}

async function startEditing(entry, options) {
  const app = await openVault({ entries: [entry], ...options });
  app.editor.startEditing(entry);
  return app;
}

describe('saving', () => {
  it.each([
    ['expiry', '08/27', '2027-08'],
    ['pin', '٠٠٤٢', '0042'],
    ['cardholder', ' Anna  K. ', ' Anna  K. '],
  ])('stores the %s "%s" as "%s"', async (role, typed, stored) => {
    const app = await startNew('card');
    type(app, role, typed);

    await app.editor.save();

    expect(fieldOf(savedEntry(await reopen(app)), role).value).toBe(stored);
  });

  it('moves valueChangedAt only for a value that changed', async () => {
    const fields = ['username', 'password'].map((role) =>
      roleField(role, 'old', { valueChangedAt: LONG_AGO }),
    );
    const app = await startEditing(makeEntry({ fields }));
    type(app, 'username', 'new');

    await app.editor.save();

    const stayed = savedEntry(app).fields.map((field) => field.valueChangedAt === LONG_AGO);
    expect(stayed).toEqual([false, true]);
  });

  it('keeps keys that this release does not know', async () => {
    const fields = [roleField('pin', '1', { colour: 'red' })];
    const app = await startEditing(makeEntry({ fields, folder: 'Home' }));
    type(app, 'pin', '2');

    await app.editor.save();

    expect(savedEntry(app)).toMatchObject({ folder: 'Home', fields: [{ colour: 'red' }] });
  });

  it('stores the colour that was picked', async () => {
    const app = await startNew('card');
    app.editor.setColor('teal');

    await app.editor.save();

    expect(savedEntry(await reopen(app)).color).toBe('teal');
  });

  it('makes one entry of two saves at once', async () => {
    const app = await startNew('note');

    await Promise.all([app.editor.save(), app.editor.save()]);

    expect(titlesOf(app)).toEqual(['New']);
  });

  it('refuses a sixth entry on the free plan', async () => {
    const app = await startNew('note', { entries: manyEntries(5) });

    await expect(app.editor.save()).rejects.toThrow(PlanLimitError);
  });

  it('still edits on the free plan when over the limit', async () => {
    const app = await startEditing(bike, { entries: [bike, ...manyEntries(8)] });
    app.editor.setTitle('Tandem');

    await app.editor.save();

    expect(titlesOf(app)).toContain('Tandem');
  });
});

describe.each(['gold', 7, null, { red: 255 }])("another client's colour %p", (color) => {
  const card = makeEntry({ category: 'card', color, fields: [roleField('pin', '1')] });

  it('outlasts an edit', async () => {
    const app = await startEditing(card);
    type(app, 'pin', '2');

    await app.editor.save();

    expect(savedEntry(app).color).toEqual(color);
  });

  it('gives way to a picked one, with no conflict copy', async () => {
    const app = await startEditing(card);
    app.editor.setColor('red');

    await app.editor.save();

    expect(app.vault.getState().entries).toMatchObject([{ color: 'red' }]);
  });
});

describe('an entry that changed while it was being edited', () => {
  it('keeps both versions', async () => {
    const app = await startEditing({ ...bike, updatedAt: LONG_AGO });
    app.editor.setTitle('Mine');
    await app.vault.change((transaction) =>
      transaction.save({ ...bike, title: 'Theirs', updatedAt: LONG_AGO }),
    );

    await app.editor.save();

    expect(titlesOf(app)).toEqual(['Mine', 'Theirs (conflict)']);
  });

  it('keeps the edit when the entry was deleted', async () => {
    const app = await startEditing(bike);
    type(app, 'pin', '7777');
    await app.vault.remove(bike.id);

    await app.editor.save();

    expect(fieldOf(savedEntry(app), 'pin').value).toBe('7777');
  });

  it('takes a new star along without a copy', async () => {
    const app = await startEditing(bike);
    app.editor.setTitle('Tandem');
    await app.vault.mark(bike.id, (entry) => ({ ...entry, favorite: true }));

    await app.editor.save();

    expect(app.vault.getState().entries).toMatchObject([{ title: 'Tandem', favorite: true }]);
  });
});

describe('an unsaved edit, after the user has left the app,', () => {
  async function leaveMidEdit(options) {
    const app = await startNew('pin', options);
    type(app, 'pin', 'MARKED');
    app.phone.lifecycle.leave();
    await new Promise(setImmediate);
    return app;
  }

  it('comes back even if the app was killed', async () => {
    const app = await reopen(await leaveMidEdit());
    await new Promise(setImmediate);

    expect(fieldOf(draftOf(app), 'pin').value).toBe('MARKED');
  });

  it('is not on disk in the clear', async () => {
    const app = await leaveMidEdit();

    expect(Buffer.from(app.phone.database.bytes()).includes('MARKED')).toBe(false);
  });

  it('is not in the store while locked', async () => {
    const app = await leaveMidEdit({ settings: { autoLockSeconds: 0 } });

    expect(draftOf(app)).toBeNull();
  });

  it.each(['save', 'close'])('does not come back after a %s', async (action) => {
    const app = await leaveMidEdit();
    app.phone.lifecycle.comeBack();

    await app.editor[action]();

    const reopened = await reopen(app);
    await new Promise(setImmediate);
    expect(draftOf(reopened)).toBeNull();
  });

  it('survives a save that fails in the background, and the lock after it', async () => {
    const app = await startNew('pin');
    app.phone.faults.fillDisk();
    app.phone.lifecycle.leave();
    await expect(app.editor.save()).rejects.toThrow('disk');

    app.session.lock('app');
    await unlockWithPassword(app, PASSWORD);
    await app.vault.whenLoaded();

    expect(draftOf(app).title).toBe('New');
  });

  it('survives a lock on a full disk', async () => {
    const app = await startNew('pin', { settings: { autoLockSeconds: 0 } });
    app.phone.faults.fillDisk();

    app.phone.lifecycle.leave();
    app.phone.lifecycle.comeBack();
    await unlockWithPassword(app, PASSWORD);
    await app.vault.whenLoaded();

    expect(draftOf(app).title).toBe('New');
  });
});

it("offers a card's expiry as it is printed", async () => {
  const card = makeEntry({ category: 'card', fields: [roleField('expiry', '2029-08')] });

  const app = await startEditing(card);

  expect(fieldOf(draftOf(app), 'expiry').value).toBe('08/29');
});
