import { renameTag, starEntries, tagEntries } from './organise';
import { linkedPair, syncInTurn } from '../../test/devices';
import { makeEntry, makeField, pinEntry, roleField } from '../../test/entries';
import { save, withValue } from '../../test/history';
import { openVault, reopen, titlesOf } from '../../test/stores';
import { tagsOf } from '../vault/tags';

const garage = makeEntry({ title: 'Garage', fields: [roleField('tags', 'house\nTom')] });
const bike = { ...pinEntry('Bike', '0742'), updatedAt: '2020-01-01T00:00:00.000Z' };
const ADD_TOM = { added: ['Tom'], removed: [] };

const stored = ({ vault }, { id }) => vault.getState().entries.find((entry) => entry.id === id);

describe('tagging', () => {
  it("leaves the list's order alone", async () => {
    const app = await openVault({ entries: [garage, bike] });

    await tagEntries(app, [bike], ADD_TOM);

    expect(titlesOf(app)).toEqual(['Garage', 'Bike']);
  });

  it('uses up no earlier version', async () => {
    const app = await openVault({ entries: [garage, bike] });

    await tagEntries(app, [garage, bike], ADD_TOM);

    expect(await app.phone.database.all('SELECT id FROM keptVersions')).toEqual([]);
  });

  it('changes no entry when one has no room', async () => {
    const full = makeEntry({ fields: Array.from({ length: 100 }, () => makeField()) });
    const app = await openVault({ entries: [bike, full] });

    await expect(tagEntries(app, [bike, full], ADD_TOM)).rejects.toMatchObject({
      entryId: full.id,
    });

    expect((await reopen(app)).vault.getState().entries).toEqual([full, bike]);
  });

  it('keeps a change that was made after the entry was selected', async () => {
    const app = await openVault({ entries: [bike] });
    await save(app, withValue(bike, '9911'));

    await tagEntries(app, [bike], ADD_TOM);

    expect(stored(app, bike).fields.map(({ value }) => value)).toEqual(['9911', 'Tom']);
  });

  it('does not bring back an entry that was deleted meanwhile', async () => {
    const app = await openVault({ entries: [bike] });
    await app.vault.change((transaction) => transaction.remove(bike.id));

    await tagEntries(app, [bike], ADD_TOM);

    expect(titlesOf(app)).toEqual([]);
  });

  it('reaches a linked device', async () => {
    const { phone, tablet } = await linkedPair([bike]);

    await tagEntries(phone, [bike], ADD_TOM);
    await syncInTurn(phone, tablet);

    expect(tagsOf(stored(tablet, bike))).toEqual(['Tom']);
  });
});

describe('renaming a tag', () => {
  it('can change only its case', async () => {
    const app = await openVault({ entries: [garage] });

    await renameTag(app, { from: 'house', to: 'House', merges: false });

    expect(tagsOf(stored(app, garage))).toEqual(['House', 'Tom']);
  });

  it('leaves one tag on an entry that had both names', async () => {
    const app = await openVault({ entries: [garage] });

    await renameTag(app, { from: 'House', to: 'Tom', merges: true });

    expect(stored(app, garage).fields[0].value).toBe('Tom');
  });
});

it('stars all entries in one change', async () => {
  const app = await openVault({ entries: [garage, bike] });
  const changes = [];
  app.vault.onChange(({ written }) => changes.push(written.map(({ favorite }) => favorite)));

  await starEntries(app, [garage, bike], true);

  expect(changes).toEqual([[true, true]]);
});
