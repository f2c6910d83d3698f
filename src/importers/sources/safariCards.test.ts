import { fixture, read, valuesByLabel, zipOf } from '../../../test/importing';

describe("Safari's ZIP", () => {
  it('gives the cards and the logins, whatever its files are called', async () => {
    const zip = zipOf({
      'Zahlungskarten.json': fixture('safariCards.json'),
      'Passwörter.csv': 'Title,URL,Username,Password,Notes,OTPAuth\nMail,,mira,pw,,',
    });
    expect((await read(zip)).entries.map(valuesByLabel)).toEqual([
      { 'Card number': '4111111111111111', Cardholder: 'Mira Novak', 'Expiry date': '2031-09' },
      { Username: 'mira', Password: 'pw' },
    ]);
  });
});
