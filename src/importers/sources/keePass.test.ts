import { keePassXml } from '../../../bench/app/importFiles';
import {
  fixture,
  read,
  readEntry,
  refusalOf,
  templateOf,
  valuesByLabel,
} from '../../../test/importing';

const file = fixture('keePass.xml');

describe('a KeePass export', () => {
  it('knows a card by its fields', async () => {
    expect(templateOf(await readEntry(file, 'Visa'))).toEqual({
      category: 'card',
      cardNumber: '4111111111111111',
      expiry: '2029-02-28',
      pin: '0042',
    });
  });

  it('reads only the current version, and no expiry that is switched off', async () => {
    expect(valuesByLabel(await readEntry(file, 'Mail'))).toEqual({
      Username: 'mira',
      Password: 'tide pool',
    });
  });

  it('reads a time written in base64', async () => {
    expect((await readEntry(file, 'Visa')).updatedAt).toBe('2023-11-14T22:13:20.000Z');
  });

  it('lists what stays behind', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Money & tax', reason: 'outsideItems', whole: false },
      { title: 'Visa', reason: 'attachment', whole: false },
      { title: 'Mail', reason: 'passkey', whole: false },
      { title: 'Mail', reason: 'oldVersions', whole: false },
      { title: 'Old note', reason: 'trashed', whole: true },
    ]);
  });

  it("lists the database's description", async () => {
    const meta = '<DatabaseName>Home</DatabaseName><DatabaseDescription>0042</DatabaseDescription>';
    const { skipped } = await read(file.replace('<Meta>', `<Meta>${meta}`));
    expect(skipped).toContainEqual({ title: 'Home', reason: 'outsideItems', whole: false });
  });

  it('makes no title of a protected value in the place of an address', async () => {
    const url = '<String><Key>URL</Key><Value ProtectInMemory="True">tide.pool</Value></String>';
    const xml = `<KeePassFile><Root><Group><Entry>${url}</Entry></Group></Root></KeePassFile>`;
    expect((await read(xml)).entries).toMatchObject([{ title: 'Untitled' }]);
  });

  it('keeps an entry with its folder far into a file', async () => {
    expect(valuesByLabel(await readEntry(keePassXml(70), 'Café & shop 68'))).toMatchObject({
      Username: 'person68@example.com',
      Tags: 'Travel',
    });
  });

  it.each([
    ['0042', '0042'],
    ['  ', '  '],
    [' a &lt;b&gt; &amp;amp; ', ' a <b> &amp; '],
    ['a> ', 'a> '],
    ['<![CDATA[a<Tags/>b]]>', 'a<Tags/>b'],
  ])('reads the value "%s" as "%s"', async (written, meant) => {
    const entry = await readEntry(file.replace('tide pool', written), 'Mail');
    expect(templateOf(entry).password).toBe(meant);
  });

  it.each([
    ['is cut short', file.slice(0, file.indexOf('</Group>'))],
    ['leaves an entry open', file.replace('</Entry>', '')],
    ['leaves a field open', file.replace('</Value>', '')],
    ['has a tag inside a value', file.replace('tide pool', 'tide<b>pool</b>')],
    ['has an entry outside any group', file.replace('<Root>', '<Root><Entry/>')],
    ['has an entry directly in another', file.replace('<History />', '<Entry/>')],
    ['declares entities', file.replace('<KeePassFile>', '<!DOCTYPE a [<!ENTITY b "&c;&c;">]>$&')],
    ['opens CDATA without end', file.replace('tide pool', '<![CDATA['.repeat(200_000))],
    ['nests groups without end', file.replace('<Group>', '<Group>'.repeat(100_000))],
  ])('is refused when it %s', async (_, damaged) => {
    expect(await refusalOf(damaged)).toBe('damaged');
  });

  it('is refused when its values are still encrypted', async () => {
    expect(await refusalOf(file.replaceAll('ProtectInMemory', 'Protected'))).toBe(
      'keePassDatabase',
    );
  });
});
