import {
  fixture,
  read,
  readEntry,
  templateOf,
  valuesByLabel,
  zipOf,
} from '../../../test/importing';

const file = zipOf({ 'files/d1__scan.png': 'picture', 'export.data': fixture('onePassword.json') });

describe('a 1Password export', () => {
  it('gives a card its roles whatever the language of its labels', async () => {
    expect(templateOf(await readEntry(file, 'Visa'))).toEqual({
      category: 'card',
      cardNumber: '4111111111111111',
      expiry: '2022-06',
      securityCode: '042',
    });
  });

  it('reads the dates of a passport from timestamps', async () => {
    expect(templateOf(await readEntry(file, 'Passport'))).toEqual({
      category: 'idDocument',
      documentNumber: 'P0012345',
      fullName: 'Mira Novak',
      issuer: 'Slovenia',
      issuedOn: '2021-03-04',
      expiry: '2031-03-04',
    });
  });

  it("takes a router's network password, and not its own, for the Wi-Fi", async () => {
    expect(templateOf(await readEntry(file, 'Router'))).toEqual({
      category: 'wifi',
      wifiName: 'Attic',
      wifiPassword: 'for guests',
    });
  });

  it('gives an open network no password', async () => {
    expect(templateOf(await readEntry(file, 'Open router'))).toEqual({
      category: 'wifi',
      wifiName: 'Café',
    });
  });

  it("keeps an archived login, with the heading of the user's own section", async () => {
    expect(valuesByLabel(await readEntry(file, 'Mail'))).toEqual({
      Username: 'mira',
      Password: 'tide pool',
      Website: 'https://mail.example',
      'Hotline: Kennwort': 'heron',
    });
  });

  it('lists a document whose file the export lacks', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Lease', reason: 'attachment', whole: true },
    ]);
  });
});
