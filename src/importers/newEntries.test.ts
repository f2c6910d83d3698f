import { newEntries } from './newEntries';
import { makeEntry, makeField, roleField } from '../../test/entries';
import { read } from '../../test/importing';
import { createI18n } from '../i18n/i18n';
import english from '../i18n/locales/en.json';

async function entriesOf(rows, options) {
  return (await read(`Title,PIN,Folder\n${rows}`, options)).entries;
}

function inGerman() {
  const i18n = createI18n();
  i18n.addResourceBundle('de', 'translation', {
    roles: { ...english.roles, pin: 'Geheimzahl' },
    importLabels: { ...english.importLabels, untitled: 'Ohne Titel' },
  });
  return { t: i18n.getFixedT('de') };
}

describe('newEntries', () => {
  it('adds nothing when a file is imported twice', async () => {
    const vault = await entriesOf('Gym,0042,\nBike,0007,');
    expect(newEntries(await entriesOf('Gym,0042,\nBike,0007,'), vault)).toEqual([]);
  });

  it("adds nothing after the app's language has changed", async () => {
    const vault = newEntries(await entriesOf(',0007,\nGym,0042,Sport', inGerman()), []);
    expect(vault[0]).toMatchObject({ title: 'Ohne Titel', fields: [{ label: 'Geheimzahl' }] });
    expect(newEntries(await entriesOf(',0007,\nGym,0042,Sport'), vault)).toEqual([]);
  });

  it('adds both of two identical items', async () => {
    expect(newEntries(await entriesOf('Gym,0042,\nGym,0042,'), [])).toHaveLength(2);
  });

  it('adds the second of two identical items when the vault holds one', async () => {
    const vault = await entriesOf('Gym,0042,');
    expect(newEntries(await entriesOf('Gym,0042,\nGym,0042,'), vault)).toHaveLength(1);
  });

  it.each(['Gym,0043,', 'Bike,0042,'])('takes %s for something new', async (row) => {
    expect(newEntries(await entriesOf(row), await entriesOf('Gym,0042,'))).toHaveLength(1);
  });

  it('adds nothing after an entry was renamed', async () => {
    const [gym] = await entriesOf('Gym,0042,');
    expect(newEntries(await entriesOf('Gym,0042,'), [{ ...gym, title: 'Locker' }])).toEqual([]);
  });

  it('adds another item with the same PIN as a renamed entry', async () => {
    const [gym] = await entriesOf('Gym,0042,');
    const vault = [{ ...gym, title: 'Locker' }];
    expect(newEntries(await entriesOf('Shed,0042,'), vault)).toHaveLength(1);
  });

  it('knows an entry that the first release imported, with its folder as a field', async () => {
    const fields = [roleField('pin', '0042'), makeField({ label: 'Folder', value: 'Sport' })];
    const vault = [makeEntry({ title: 'Gym', category: 'pin', fields })];
    expect(newEntries(await entriesOf('Gym,0042,Sport'), vault)).toEqual([]);
  });
});
