import { newEntries, offerOf } from './newEntries';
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

describe('an item that is offered as new', () => {
  const doorWith = async (cells) => (await read(`Title,PIN,Old PIN\nDoor,${cells}`)).entries;

  it.each([
    ['has a PIN that the vault has only as an old one', '1111,'],
    ['has the same values in other fields', '1111,2222'],
  ])('%s', async (_, cells) => {
    const offered = await doorWith(cells);
    expect(offerOf(offered, await doorWith('2222,1111'))).toEqual({ offered, lookAlikes: [] });
  });

  it('shares its PIN with an entry that answers for another item', async () => {
    const imported = await entriesOf('Gym,0042,\nShed,0042,');
    expect(offerOf(imported, await entriesOf('Gym,0042,'))).toEqual({
      offered: [imported[1]],
      lookAlikes: [],
    });
  });
});

describe('an attachment of the same name and length', () => {
  async function noteWith(data) {
    const note = `<title>Scan</title><resource><data>${data}</data></resource>`;
    return (await read(`<en-export><note>${note}</note></en-export>`)).entries;
  }

  it('is held when its bytes are the same', async () => {
    expect(newEntries(await noteWith('MTExMQ=='), await noteWith('MTExMQ=='))).toEqual([]);
  });

  it('is new when its bytes differ', async () => {
    expect(newEntries(await noteWith('MTExMQ=='), await noteWith('MjIyMg=='))).toHaveLength(1);
  });
});

describe('an item that is offered as a look-alike', () => {
  it.each([
    ["has a first-release entry's values under another title", 'Gym,4821,'],
    ['has no title, and the PIN of a hand-made entry', ',4821,'],
  ])('%s', async (_, row) => {
    const offered = await entriesOf(row);
    const vault = [makeEntry({ title: 'Locker', fields: [roleField('pin', '4821')] })];
    expect(offerOf(offered, vault)).toEqual({ offered, lookAlikes: offered });
  });
});
