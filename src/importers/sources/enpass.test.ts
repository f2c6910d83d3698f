import {
  fieldLabelled,
  fixture,
  read,
  readEntry,
  templateOf,
  valuesByLabel,
} from '../../../test/importing';

const file = fixture('enpass.json');

describe('an Enpass export', () => {
  it('gives a card its roles whatever the language of its labels', async () => {
    expect(templateOf(await readEntry(file, 'Visa'))).toEqual({
      category: 'card',
      cardNumber: '4111 1111 1111 1111',
      expiry: '2027-03',
      securityCode: '042',
    });
  });

  it('makes a passport an ID document', async () => {
    expect(templateOf(await readEntry(file, 'Passport'))).toMatchObject({
      category: 'idDocument',
      documentNumber: 'P0012345',
      fullName: 'Mira Novak',
      issuedOn: '2021-05-23',
    });
  });

  it('keeps hidden what the user had marked as sensitive', async () => {
    expect(fieldLabelled(await readEntry(file, 'Passport'), 'Full name').hidden).toBe(true);
  });

  it('keeps a subtitle that no field repeats', async () => {
    expect(valuesByLabel(await readEntry(file, 'Forum'))).toEqual({ Subtitle: 'mira77' });
  });

  it('lists what stays behind', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Visa', reason: 'oldVersions', whole: false },
      { title: 'Passport', reason: 'attachment', whole: false },
      { title: 'Old note', reason: 'trashed', whole: true },
    ]);
  });
});
