import {
  fixture,
  read,
  readEntry,
  refusalOf,
  templateOf,
  valuesByLabel,
  zipOf,
} from '../../../test/importing';
import { tagsOf } from '../../vault/tags';

const CHANGED = '2024-03-05T09:30:00.000Z';

const fileNamesOf = (entry) => entry.fields.flatMap(({ file }) => file?.name ?? []);

describe('an Evernote export', () => {
  const file = fixture('evernote.enex');

  it('gives a note its text and tasks', async () => {
    expect(templateOf(await readEntry(file, 'Boiler'))).toEqual({
      category: 'note',
      note: 'Code 0042\n12 | 34\n- Help (https://heat.example)\n\n- [x] Bleed it',
    });
  });

  it('makes a file of a resource', async () => {
    expect(fileNamesOf(await readEntry(file, 'Boiler'))).toEqual(['file.png']);
  });

  it('lists an encrypted passage', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Boiler', reason: 'encryptedText', whole: false },
    ]);
  });

  it('expands no entity that a note declares', async () => {
    const declaring = file
      .replace('SYSTEM "enml2.dtd"', '[<!ENTITY a "b">]')
      .replace('&nbsp;', '&a;');
    expect(templateOf(await readEntry(declaring, 'Boiler')).note).toMatch(/^Code&a;0042/);
  });
});

describe('a Google Keep export', () => {
  const note = fixture('googleKeep.json');
  const files = {
    'Takeout/archive_browser.html': '<html/>',
    'Takeout/Keep/Labels.txt': 'Travel',
    'Takeout/Keep/Trip.html': '<html/>',
    'Takeout/Keep/Trip.json': note,
    'Takeout/Keep/map.jpg': 'map',
  };

  it('gives a list as a checklist, with its link', async () => {
    expect(valuesByLabel(await readEntry(note, 'Trip'))).toMatchObject({
      Note: '- [x] Safe 0042\n- [ ] Visa',
      URL: 'https://inn.example',
    });
  });

  it('finds a picture whose ending is spelled another way', async () => {
    expect(fileNamesOf(await readEntry(zipOf(files), 'Trip'))).toEqual(['map.jpg']);
  });

  it("passes over Takeout's own files", async () => {
    expect(await read(zipOf(files))).toMatchObject({ entries: [{ title: 'Trip' }], skipped: [] });
  });

  it('lists a note that is cut off', async () => {
    const { skipped } = await read(zipOf({ ...files, 'Takeout/Keep/Cut.json': note.slice(0, 50) }));
    expect(skipped).toMatchObject([{ title: 'Takeout/Keep/Cut.json' }]);
  });

  it('lists the picture of a note that comes alone', async () => {
    expect((await read(note)).skipped).toMatchObject([{ title: 'Trip', reason: 'attachment' }]);
  });
});

describe('a Standard Notes backup', () => {
  const file = zipOf({
    'Standard Notes Backup and Import File.txt': fixture('standardNotes.json'),
    'Items/Note/Plain-a.txt': 'copy',
  });

  it.each([
    ['Plain', '<p>0042</p>'],
    ['Rich', 'a & b\n0042'],
    ['Super', 'a<b\n- [x] 0042'],
    ['Tasks', '# Move\n- [ ] Keys'],
    ['Sheet', '# Locks\n12 | 34'],
  ])('gives the %s note as its editor shows it', async (title, note) => {
    expect(templateOf(await readEntry(file, title)).note).toBe(note);
  });

  it("gives an authenticator's account a live code", async () => {
    expect(templateOf(await readEntry(file, 'Mail'))).toEqual({
      category: 'password',
      username: 'mira',
      oneTimeKey: 'JBSWY3DPEHPK3PXP',
    });
  });

  it('lists only the uploaded file, which it does not hold', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'deeds.pdf', reason: 'attachment', whole: true },
    ]);
  });

  it('is refused when it is encrypted', async () => {
    const items = [{ content_type: 'Note', content: '004:ab:cd' }];
    expect(await refusalOf(JSON.stringify({ items }))).toBe('encryptedNotes');
  });
});

describe('a Simplenote export', () => {
  it('lists a text file that is no copy of a note', async () => {
    const zip = zipOf({ 'source/notes.json': '{"activeNotes":[]}', 'Safe.txt': '1944' });
    expect((await read(zip)).skipped).toMatchObject([{ title: 'Safe.txt', reason: 'strayFile' }]);
  });

  async function titleOfNoteUnder(line) {
    const activeNotes = [{ content: `${line}\nRouter`, creationDate: '2024-03-04T12:00:00' }];
    const { entries } = await read(JSON.stringify({ activeNotes }));
    return entries[0].title;
  }

  it.each(['Sunshine', 'Wifi sunshine', 'Guest Wi-Fi Marigold', 'Alarm is heron'])(
    'titles a note by its date when its first line is %j',
    async (line) => {
      expect(await titleOfNoteUnder(line)).toMatch(/^Note, Mar 4, 2024/);
    },
  );

  it.each(['Shopping list', 'Wifi password', 'Guest Wi-Fi'])(
    'titles a note by its first line %j',
    async (line) => {
      expect(await titleOfNoteUnder(line)).toBe(line);
    },
  );

  it('gives each note once, and lists the trash', async () => {
    const zip = zipOf({
      'source/notes.json': fixture('simplenote.json'),
      'Bike lock.txt': 'Bike lock\n0042\n\nTags:\n  Sport',
    });
    expect(await read(zip)).toMatchObject({
      entries: [{ title: 'Bike lock', favorite: true }],
      skipped: [{ title: 'Old lock', reason: 'trashed' }],
    });
  });
});

describe.each([
  ['evernote.enex', 'Boiler', 'House'],
  ['googleKeep.json', 'Trip', 'Travel'],
  ['simplenote.json', 'Bike lock', 'Sport'],
  ['standardNotes.json', 'Plain', 'House'],
])('a note from %s', (name, title, tag) => {
  it('keeps its tag', async () => {
    expect(tagsOf(await readEntry(fixture(name), title))).toEqual([tag]);
  });

  it('keeps its time', async () => {
    expect((await readEntry(fixture(name), title)).updatedAt).toBe(CHANGED);
  });
});

describe('a text file', () => {
  it.each([
    ['Keys.txt', 'Dear Ines,\nthe key is, as ever, under the mat.\nMira'],
    ['Keys.txt', '[ ] Shed 0042'],
    ['Keys.txt', '<Home> 0042'],
    ['Keys.txt', '[{bank}] 4821'],
    ['Keys.txt', '{"PIN" for door} 4821'],
    ['Keys.txt', '<Bank> 4821\n<anna@x.com>'],
    ['Keys.md', 'Title,PIN\nGym,0042'],
  ])('named %s with the text %j becomes one hidden note', async (fileName, value) => {
    expect((await read(value, { fileName })).entries).toMatchObject([
      { title: 'Keys', category: 'note', fields: [{ value, hidden: true }] },
    ]);
  });
});

describe('a ZIP of text files', () => {
  const zip = zipOf({
    'House/Cellar/Boiler.md': '![Plate](../the%20plate.png) ![[manual.pdf]] [Shed](../../Shed.txt)',
    'House/the plate.png': 'plate',
    'Files/manual.pdf': 'manual',
    'Shed.txt': '0042',
    'Latin.txt': Buffer.from('Café', 'latin1'),
    '.obsidian/app.json': '{}',
  });

  it('tags a note with its folders', async () => {
    expect(tagsOf(await readEntry(zip, 'Boiler'))).toEqual(['House', 'Cellar']);
  });

  it('attaches the files that a note links to, but no other note', async () => {
    expect(fileNamesOf(await readEntry(zip, 'Boiler'))).toEqual(['the plate.png', 'manual.pdf']);
  });

  it('lists a file in another encoding', async () => {
    expect((await read(zip)).skipped).toMatchObject([{ title: 'Latin.txt' }]);
  });
});

it.each(['data.json', 'key.pgp'])('reads a ZIP of notes that also holds %s', async (name) => {
  expect(await read(zipOf({ 'Shed.txt': '0042', [name]: '{"theme":"dark"}' }))).toMatchObject({
    entries: [{ title: 'Shed' }],
    skipped: [{ title: name, reason: 'strayFile' }],
  });
});
