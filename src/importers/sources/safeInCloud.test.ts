import {
  fixture,
  read,
  readEntry,
  refusalOf,
  templateOf,
  valuesByLabel,
} from '../../../test/importing';

describe('a SafeInCloud export', () => {
  const file = fixture('safeInCloud.xml');

  it('brings a card in whole, whatever the language of its names', async () => {
    expect(valuesByLabel(await readEntry(file, 'Visa'))).toEqual({
      'Card number': '4111111111111111',
      PIN: '0077',
      'terms.txt': expect.any(String),
      Tags: 'Money',
    });
  });

  it('knows a passport by its symbol', async () => {
    expect((await readEntry(file, 'Passport')).template).toBe('passport');
  });

  it('takes the field that is named so for the password', async () => {
    expect(templateOf(await readEntry(file, 'Bank')).password).toBe('heron-58');
  });

  it('lists old values and the trash, but no template', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Visa', reason: 'oldVersions', whole: false },
      { title: 'Old', reason: 'trashed', whole: true },
    ]);
  });

  it("is not taken for another app's database", async () => {
    expect(await refusalOf('<database><group><entry/></group></database>')).toBe('unknownFile');
  });
});
