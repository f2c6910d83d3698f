import { listRecentDeletions } from './deletions';
import { edit, linkedPair, sortedTitles, syncInTurn, whileOffline } from '../../../test/devices';
import { manyEntries, pinEntry } from '../../../test/entries';
import { damageKeptVersion, save, withValue } from '../../../test/history';
import { openVault, titlesOf } from '../../../test/stores';
import { PlanLimitError } from '../plan';
import { KEPT_VERSIONS } from '../storage/keptVersions';

const safe = { ...pinEntry('Safe', '1111'), favorite: true, updatedAt: '2024-05-01T10:00:00.000Z' };
const bike = pinEntry('Bike', '2222');
const idsOf = (entries) => entries.map(({ id }) => id);

describe('deleting several entries', () => {
  it('is one change', async () => {
    const { vault } = await openVault({ entries: [safe, bike] });
    const onChange = jest.fn();
    vault.onChange(onChange);

    await vault.remove([safe.id, bike.id]);

    expect(onChange.mock.calls).toMatchObject([
      [{ written: [{ deleted: true }, { deleted: true }] }],
    ]);
  });
});

describe('undoing', () => {
  it('brings an entry back with its star and its date', async () => {
    const { vault } = await openVault({ entries: [safe] });

    await vault.undo(await vault.remove(safe.id));

    expect(vault.getState().entries).toEqual([{ ...safe, revision: 3 }]);
  });

  it('keeps a full set of earlier versions', async () => {
    const older = Array.from({ length: KEPT_VERSIONS }, (_, pin) => withValue(safe, `000${pin}`));
    const { history, vault } = await openVault({ entries: [...older, safe] });
    const before = await history.read(safe.id);

    await vault.undo(await vault.remove(safe.id));

    expect(await history.read(safe.id)).toEqual(before);
  });

  it('takes the entries out of Recently deleted', async () => {
    const { session, vault } = await openVault({ entries: [safe, bike] });

    await vault.undo(await vault.remove([safe.id, bike.id]));

    expect(await listRecentDeletions(session.vault().database)).toEqual([]);
  });

  it('leaves an entry deleted that had gone before', async () => {
    const app = await openVault({ entries: [safe, bike] });
    await app.vault.remove(bike.id);

    await app.vault.undo(await app.vault.remove([safe.id, bike.id]));

    expect(titlesOf(app)).toEqual(['Safe']);
  });

  it('leaves an entry alone that has come back since', async () => {
    const app = await openVault({ entries: [safe] });
    const removal = await app.vault.remove(safe.id);
    await save(app, { ...safe, title: 'New safe' });

    await app.vault.undo(removal);

    expect(titlesOf(app)).toEqual(['New safe']);
  });

  it('brings none back when one is damaged', async () => {
    const app = await openVault({ entries: [safe, bike] });
    const removal = await app.vault.remove([safe.id, bike.id]);
    await damageKeptVersion(app.phone, 2);

    await expect(app.vault.undo(removal)).rejects.toThrow('damaged');

    expect(titlesOf(app)).toEqual([]);
  });
});

describe('undoing without the paid plan', () => {
  it.each([5, 8])('goes back to the %i entries that there were', async (count) => {
    const entries = manyEntries(count);
    const app = await openVault({ entries });

    await app.vault.undo(await app.vault.remove(idsOf(entries.slice(0, 2))));

    expect(titlesOf(app)).toHaveLength(count);
  });

  it.each([5, 8])('is refused once a new entry has taken the room of %i', async (count) => {
    const entries = manyEntries(count);
    const app = await openVault({ entries });
    const removal = await app.vault.remove(idsOf(entries));
    await save(app, bike);

    await expect(app.vault.undo(removal)).rejects.toThrow(PlanLimitError);

    expect(titlesOf(app)).toEqual(['Bike']);
  });

  it('works after adding, while there is room for both', async () => {
    const app = await openVault({ entries: [safe] });
    const removal = await app.vault.remove(safe.id);
    await save(app, bike);

    await app.vault.undo(removal);

    expect(titlesOf(app)).toEqual(['Bike', 'Safe']);
  });
});

describe('undoing with sync on', () => {
  it('brings the entry back on a device that saw it go', async () => {
    const { phone, tablet } = await linkedPair([safe]);
    const removal = await phone.vault.remove(safe.id);
    await syncInTurn(phone, tablet);
    expect(titlesOf(tablet)).toEqual([]);

    await phone.vault.undo(removal);
    await syncInTurn(phone, tablet);

    expect(tablet.vault.getState().entries).toEqual([{ ...safe, revision: 3 }]);
  });

  it('loses no edit that another device made meanwhile', async () => {
    const { phone, tablet } = await linkedPair([safe]);

    await whileOffline([phone, tablet], async () => {
      await edit(tablet, safe.id, { title: 'Wall safe' });
      await phone.vault.undo(await phone.vault.remove(safe.id));
    });
    await syncInTurn(phone, tablet, phone);

    expect([phone, tablet].map(sortedTitles)).toEqual([['Wall safe'], ['Wall safe']]);
  });
});
