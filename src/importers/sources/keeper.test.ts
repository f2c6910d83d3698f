import { fixture, read, readEntry, templateOf, valuesByLabel } from '../../../test/importing';

describe("Keeper's JSON", () => {
  const file = fixture('keeper.json');

  it.each([
    ['Visa', { cardholder: 'Mira Novak', expiry: '2031-09', securityCode: '042', pin: '0077' }],
    ['Passport', { documentNumber: 'P0012345', fullName: 'Mira Novak', expiry: '2031-03-04' }],
    ['Mail', { username: 'mira', password: 'heron-58', oneTimeKey: 'JBSWY3DPEHPK3PXP' }],
  ])('gives %s its roles', async (title, roles) => {
    expect(templateOf(await readEntry(file, title))).toMatchObject(roles);
  });

  it("labels a field without Keeper's type and number", async () => {
    expect(valuesByLabel(await readEntry(file, 'Mail'))['Door: back']).toBe('0042');
  });

  it('lists passkeys and files', async () => {
    expect((await read(file)).skipped).toEqual([
      { title: 'Mail', reason: 'passkey', whole: false },
      { title: 'Deeds', reason: 'attachment', whole: true },
    ]);
  });
});
