import { entryIn } from '../../../test/editing';
import { makeEntry, manyEntries, pinEntry, roleField } from '../../../test/entries';
import { damageKeptVersion, DAY, deleted, withValue } from '../../../test/history';
import { openVault, reopen, titlesOf } from '../../../test/stores';
import { PlanLimitError } from '../plan';

const safe = pinEntry('Safe', '1111');
const changedSafe = withValue(safe, '2222');

function restoreOldest({ history }) {
  return history.restore({ id: safe.id, number: 1 });
}

function present({ vault }) {
  return vault.getState().entries.find(({ id }) => id === safe.id);
}

function codes(value, usedCodes) {
  const field = roleField('recoveryCodes', value, { id: 'codes', usedCodes });
  return makeEntry({ id: safe.id, fields: [field] });
}

describe('an earlier version', () => {
  it('brings back its title, category and fields', async () => {
    const app = await openVault({ entries: [safe, makeEntry({ id: safe.id })] });

    await restoreOldest(app);

    expect(present(await reopen(app))).toMatchObject({
      title: 'Safe',
      category: 'pin',
      fields: safe.fields,
    });
  });

  it('keeps the version that it replaces', async () => {
    const app = await openVault({ entries: [safe, changedSafe] });

    await restoreOldest(app);

    const { earlier } = await app.history.read(safe.id);
    expect(earlier[0].entry.fields).toEqual(changedSafe.fields);
  });

  it('counts as a new edit by this device, so that it syncs', async () => {
    const app = await openVault({ entries: [safe, changedSafe] });

    await restoreOldest(app);

    expect(await app.vault.change((transaction) => transaction.read(safe.id))).toMatchObject({
      entry: { revision: 3 },
      edits: { [app.session.vault().deviceId.current()]: 3 },
    });
  });

  it('moves the entry to the top of the list', async () => {
    const app = await openVault({ entries: [safe, changedSafe, pinEntry('Bike', '3333')] });
    app.phone.clock.advance(DAY);

    await restoreOldest(app);

    expect(titlesOf(app)).toEqual(['Safe', 'Bike']);
  });

  it.each([true, false])('leaves the present star at %s', async (favorite) => {
    const app = await openVault({
      entries: [
        { ...safe, favorite: !favorite },
        { ...changedSafe, favorite },
      ],
    });

    await restoreOldest(app);

    expect(present(app).favorite).toBe(favorite);
  });

  it('takes the present ticks for the codes that both versions hold', async () => {
    const app = await openVault({
      entries: [codes('AAAA\nBBBB', ['AAAA']), codes('AAAA\nBBBB\nCCCC', ['BBBB', 'CCCC'])],
    });

    await restoreOldest(app);

    expect(present(app).fields[0].usedCodes).toEqual(['BBBB']);
  });

  it('keeps its own ticks for the codes that were pasted over', async () => {
    const app = await openVault({ entries: [codes('AAAA\nBBBB', ['AAAA']), codes('CCCC', [])] });

    await restoreOldest(app);

    expect(present(app).fields[0].usedCodes).toEqual(['AAAA']);
  });

  it('needs no room on the free plan', async () => {
    const app = await openVault({ entries: [safe, changedSafe, ...manyEntries(6)] });

    await restoreOldest(app);

    expect(present(app).fields).toEqual(safe.fields);
  });

  it('changes nothing when it is damaged', async () => {
    const app = await openVault({ entries: [safe, changedSafe] });
    await damageKeptVersion(app.phone, 1);

    await expect(restoreOldest(app)).rejects.toThrow('damaged');

    expect(present(app).fields).toEqual(changedSafe.fields);
  });
});

describe('a deleted entry', () => {
  it('comes back with its star, and a revision above its tombstone', async () => {
    const app = await openVault({ entries: deleted({ ...safe, favorite: true }) });

    await restoreOldest(app);

    expect(present(app)).toMatchObject({ fields: safe.fields, favorite: true, revision: 3 });
  });

  it('has the same earlier versions as before it was deleted', async () => {
    const app = await openVault({ entries: [safe, ...deleted(changedSafe)] });
    const { deletion, earlier } = await app.history.read(safe.id);

    await app.history.restore(deletion);

    expect(await app.history.read(safe.id)).toEqual({ deletion: null, earlier });
  });

  it('takes the last place on the free plan', async () => {
    const app = await openVault({ entries: [...deleted(safe), ...manyEntries(4)] });

    await restoreOldest(app);

    expect(titlesOf(app)).toContain('Safe');
  });

  it('is refused when the free plan is full', async () => {
    const app = await openVault({ entries: [...deleted(safe), ...manyEntries(5)] });

    await expect(restoreOldest(app)).rejects.toThrow(PlanLimitError);
  });

  it('is still kept after a restore that could not be saved', async () => {
    const app = await openVault({ entries: deleted(safe) });
    app.phone.faults.fillDisk();

    await expect(restoreOldest(app)).rejects.toThrow('full');

    expect((await app.history.read(safe.id)).deletion.entry.title).toBe('Safe');
  });
});

it('keeps a field hidden when a version from before it was hidden is restored', async () => {
  const username = roleField('username', 'anna');
  const mail = makeEntry({ fields: [username] });
  const app = await openVault({ entries: [mail] });
  app.editor.startEditing(mail);
  app.editor.changeField(username.id, { hidden: true, value: 'berta' });
  await app.editor.save();

  await app.history.restore((await app.history.read(mail.id)).earlier[0]);

  expect(entryIn(app, mail.id).fields).toMatchObject([{ value: 'anna', hidden: true }]);
});
