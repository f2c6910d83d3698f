import {
  fixture,
  read,
  readEntry,
  templateOf,
  valuesByLabel,
  zipOf,
} from '../../../test/importing';
import { contentOf } from '../../vault/model/content';

const file = fixture('protonPass.json');

describe('a Proton Pass export', () => {
  it('gives a card its roles', async () => {
    expect(templateOf(await readEntry(file, 'Visa'))).toEqual({
      category: 'card',
      cardNumber: '4111111111111111',
      cardholder: 'Mira Novak',
      expiry: '2024-02',
      securityCode: '042',
      pin: '0042',
    });
  });

  it('gives a network its roles', async () => {
    expect(templateOf(await readEntry(file, 'Home'))).toEqual({
      category: 'wifi',
      wifiName: 'Attic',
      wifiPassword: 'for guests',
      wifiSecurity: 'WPA2',
    });
  });

  it('keeps the fields and sections of a custom item', async () => {
    expect(valuesByLabel(await readEntry(file, 'Cabin'))).toEqual({
      'Shed: Padlock': '0910',
      Bought: '2020-05-06',
    });
  });

  it('takes the email address for a missing username', async () => {
    expect(templateOf(await readEntry(file, 'Mail')).username).toBe('mira@mail.example');
  });

  it('lists what stays behind', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Cabin', reason: 'attachment', whole: false },
      { title: 'Mail', reason: 'passkey', whole: false },
      { title: 'Old note', reason: 'trashed', whole: true },
    ]);
  });

  it.each([0, 6])('reads the same from a ZIP packed at level %d', async (level) => {
    const { entries } = await read(zipOf({ 'Proton Pass/data.json': file }, { level }));
    expect(entries.map(contentOf)).toEqual((await read(file)).entries.map(contentOf));
  });

  it('does not take an attachment named data.json for the export', async () => {
    const zip = zipOf({ 'Proton Pass/files/data.json': '{}', 'Proton Pass/data.json': file });
    expect((await read(zip)).entries).toHaveLength(4);
  });
});
