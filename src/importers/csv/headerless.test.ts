import { fixture, read, readEntry, templateOf, valuesByLabel } from '../../../test/importing';

describe('an export without a header', () => {
  it.each(['enpass.csv', 'mSecure.csv', 'mSecure3.csv'])(
    'gives the card in %s its roles',
    async (name) => {
      expect(templateOf(await readEntry(fixture(name), 'Visa'))).toMatchObject({
        cardNumber: '4111111111111111',
        cardholder: 'Mira Novak',
        securityCode: '042',
        pin: '0077',
      });
    },
  );

  it("takes Enpass's unpaired last cell for the note", async () => {
    const { entries } = await read(fixture('enpass.csv'));
    expect(entries.map((entry) => templateOf(entry).note)).toEqual([
      undefined,
      'Old account',
      'Key under the pot',
    ]);
  });

  it.each([
    ['Enpass', '"Mail","*Password","pw","Sunshine!23","old"'],
    ['Keeper', ',Mail,mira,pw,,,,$type,login,Sunshine!23,old'],
  ])('hides a name in %s that looks like a value', async (_, file) => {
    expect((await readEntry(file, 'Mail')).fields).toContainEqual(
      expect.objectContaining({ value: 'Sunshine!23', hidden: true }),
    );
  });

  it('keeps the bars within an mSecure value', async () => {
    expect(templateOf(await readEntry(fixture('mSecure.csv'), 'Mail')).password).toBe('a|1|b');
  });

  it('makes no title of the rest of a broken mSecure row', async () => {
    const { entries } = await read(`${fixture('mSecure.csv')}0042,PIN|9|0077`);
    expect(entries.map(({ title }) => title)).toEqual(['Visa', 'Mail', 'Untitled']);
  });

  it("reads Keeper's fixed columns and own fields", async () => {
    expect(valuesByLabel(await readEntry(fixture('keeper.csv'), 'Choir'))).toEqual({
      Username: 'mnovak',
      Password: 'alto-Brick-9',
      Website: 'https://choir.example',
      'Door code': '0042',
      Note: 'Tuesdays',
    });
  });

  describe('a fully quoted table that fits the order of Keeper', () => {
    const file = [
      '"Home","Mail","mira","heron-Reed-58","mail.example","",""',
      '"","Choir","mnovak","alto-Brick-9","choir.example","Tuesdays","0042"',
      '"","Tram","mnovak","kelp-Otter-58","tram.example","","Family"',
      '"","Gym","mnovak","pine-Moth-31","gym.example","","Family"',
    ].join('\n');

    it('has its columns shown, with that order as the guess', async () => {
      expect((await read(file)).tables).toMatchObject([
        { uses: ['tags', 'title', 'username', 'password', 'website', 'note', 'tags'] },
      ]);
    });

    it('makes no tag of a PIN', async () => {
      expect((await readEntry(file, 'Choir')).fields).toContainEqual(
        expect.objectContaining({ value: '0042', hidden: true }),
      );
    });
  });

  it.each([
    [
      'seven named columns',
      'Group,Title,Login,Password,Site,Notes,Who\nHome,Mail,mira,pw,m.example,,',
    ],
    ['passwords in the second of seven columns', 'Mail,Sunshine!23,mira,old,m.example,,'],
    ['passwords in the third of seven columns', 'Mail,mira,Sunshine!23,old,m.example,,'],
    ['a type in the second column', 'Gym,PIN,0042\nMail,Password,Sunshine!23'],
    ['stars in its header', 'Title,*Password,Colour\nMail,Sunshine!23,red'],
    ['a card number after its bank', 'Visa,Bank,Barclays,4000056655665556,08/29,PIN,0483'],
    ['a password after an address', 'Gmail,Email,anna@gmail.com,sunshine,personal,Phone,0770090'],
    ['a password after two pairs', 'Gmail,Email,anna@gmail.com,Phone,0770090,Sunshine!23,old'],
    [
      'plain passwords in the second of seven columns',
      'Netflix,sunshine,anna,old,netflix.com,,\nBank,marigold,tom,new,bank.com,,',
    ],
    ['a bar in a title', 'Locker|12,Gym,,,0042'],
  ])("is not seen in a person's table with %s", async (_, file) => {
    expect((await read(file)).tables).toHaveLength(1);
  });
});
