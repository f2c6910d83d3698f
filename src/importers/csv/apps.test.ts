import {
  fixture,
  read,
  readEntry,
  templateOf,
  valuesByLabel,
  zipOf,
} from '../../../test/importing';

describe('a LastPass export', () => {
  const file = fixture('lastPass.csv');

  it.each([
    ['Visa', { category: 'card', cardholder: 'Mira Novak', expiry: '2025-01' }],
    ['Passport', { category: 'idDocument', documentNumber: 'P0012345', expiry: '2031-03-04' }],
    ['Licence', { category: 'idDocument', documentNumber: 'D0099' }],
    ['Home', { category: 'wifi', wifiName: 'Attic', wifiPassword: 'for:guests' }],
    ['Savings', { category: 'other' }],
  ])('unpacks the typed note %s', async (title, template) => {
    expect(templateOf(await readEntry(file, title))).toMatchObject(template);
  });

  it("keeps a typed note's own text whole, and leaves out LastPass's filler", async () => {
    expect(valuesByLabel(await readEntry(file, 'Visa'))).toEqual({
      'Card number': '4111111111111111',
      Cardholder: 'Mira Novak',
      'Expiry date': '2025-01',
      'Security code': '042',
      Note: 'Lost card: call the bank\nNotes: none',
    });
  });

  it('keeps "&amp;" as written, with a notice', async () => {
    expect(await read('url,password,extra,name,grouping\n,a&amp;b,,Mail,')).toMatchObject({
      entries: [{ fields: [{ value: 'a&amp;b' }] }],
      skipped: [{ title: 'Mail', reason: 'htmlEntities', whole: false }],
    });
  });

  it('keeps a private key in one piece', async () => {
    expect(valuesByLabel(await readEntry(file, 'Server'))['Private Key']).toBe(
      '-----BEGIN SAMPLE-----\nProc-Type: 4,ENCRYPTED\n-----END SAMPLE-----',
    );
  });

  it('makes no entry of a folder', async () => {
    expect((await read(file)).entries).toHaveLength(7);
  });
});

describe('a NordPass export', () => {
  const file = fixture('nordPass.csv');

  it('gives a card its roles', async () => {
    expect(templateOf(await readEntry(file, 'Visa'))).toMatchObject({
      category: 'card',
      expiry: '2022-01',
      pin: '0042',
    });
  });

  it('unpacks further addresses and custom fields', async () => {
    expect(valuesByLabel(await readEntry(file, 'Mail'))).toMatchObject({
      'Additional urls': 'https://post.example',
      'Memorable word': 'heron',
    });
  });

  it('makes no entry of a folder', async () => {
    expect((await read(file)).entries.map(({ title }) => title)).toEqual(['Mail', 'Visa']);
  });
});

describe('a Dashlane export', () => {
  const ids =
    'type,number,name,issue_date,expiration_date,place_of_issue\ncard,007,Mira,,2030-1-4,';
  const payments = [
    'type,account_name,cc_number,code,expiration_month,expiration_year,name',
    'payment_card,Mira Novak,4111111111111111,042,03,2029,Visa',
  ].join('\n');

  it('gives a payment card its roles', async () => {
    expect(templateOf(await readEntry(payments, 'Visa'))).toEqual({
      category: 'card',
      cardNumber: '4111111111111111',
      cardholder: 'Mira Novak',
      expiry: '2029-03',
      securityCode: '042',
    });
  });

  it('does not take an identity card for a payment card', async () => {
    expect(templateOf((await read(ids)).entries[0])).toEqual({
      category: 'idDocument',
      documentNumber: '007',
      fullName: 'Mira',
      expiry: '2030-01-04',
    });
  });

  it("gives one person's documents titles that tell them apart", async () => {
    const { entries } = await read(`${ids}\npassport,P1,Mira,,,\nlicense,L1,Mira,,,`);
    expect(new Set(entries.map(({ title }) => title)).size).toBe(3);
  });

  it('reads every table of the ZIP and lists its other files', async () => {
    const zip = zipOf({ 'ids.csv': ids, 'payments.csv': payments, 'wifi.csv': '', 'a.pdf': '%' });
    expect(await read(zip)).toMatchObject({
      entries: [{ template: 'idCard' }, { title: 'Visa' }],
      skipped: [{ title: 'a.pdf', reason: 'strayFile', whole: false }],
    });
  });
});

describe("other apps' CSV files", () => {
  it.each([
    ['Chrome', 'name,url,username,password,note\nMail,m.example,mira,pw,'],
    ['Safari', 'Title,URL,Username,Password,Notes,OTPAuth\nMail,m.example,mira,pw,,'],
    [
      '1Password',
      'Title,Url,Username,Password,OTPAuth,Favorite,Archived\nMail,m.example,mira,pw,,false,false',
    ],
    ['KeePassXC', 'Group,Title,Username,Password,URL,Notes,Icon\n,Mail,mira,pw,m.example,,0'],
    [
      'Bitwarden',
      'type,name,fields,reprompt,login_uri,login_username,login_password\nlogin,Mail,,0,m.example,mira,pw',
    ],
  ])("reads a login from %s without the app's settings", async (_, file) => {
    expect(valuesByLabel(await readEntry(file, 'Mail'))).toEqual({
      Username: 'mira',
      Password: 'pw',
      Website: 'm.example',
    });
  });

  it("unpacks Bitwarden's custom fields", async () => {
    const file = 'name,fields,login_uri,login_username\nBank,"Door: 0042\nHint: a: b",,';
    expect(valuesByLabel(await readEntry(file, 'Bank'))).toEqual({ Door: '0042', Hint: 'a: b' });
  });

  it('makes no label of a further line of a Bitwarden field', async () => {
    const value = 'a\n4821: front door\nSunshine!23: old';
    const file = `name,fields,login_uri,login_username\nBank,"Doors: ${value}",,`;
    expect(valuesByLabel(await readEntry(file, 'Bank'))).toEqual({ Doors: value });
  });

  it("reads Firefox's logins with their time and without its bookkeeping", async () => {
    const file = [
      'url,username,password,httpRealm,formActionOrigin,guid,timeCreated,timeLastUsed,timePasswordChanged',
      'https://m.example,mira,pw,,https://m.example,{0b1c},1500000000000,1700000000000,1600000000000',
    ].join('\n');
    expect(await readEntry(file, 'm.example')).toMatchObject({
      updatedAt: '2020-09-13T12:26:40.000Z',
      fields: [{ role: 'username' }, { role: 'password' }, { role: 'website' }],
    });
  });

  it("asks nothing about the columns of Dashlane's notes", async () => {
    expect(await read('title,note\nShed,0042')).toMatchObject({
      tables: [],
      entries: [{ title: 'Shed', category: 'note' }],
    });
  });

  it("leaves out KeePassXC's recycle bin", async () => {
    const file = 'Group,Title,Username,Password,URL,Notes\nRoot/Recycle Bin,Old,mira,pw,,';
    expect((await read(file)).skipped).toEqual([{ title: 'Old', reason: 'trashed', whole: true }]);
  });

  it("makes no tag of KeePassXC's top group", async () => {
    const file = 'Group,Title,Username,Password,URL,Notes\nRoot/Home,Mail,mira,pw,,';
    expect(valuesByLabel(await readEntry(file, 'Mail')).Tags).toBe('Home');
  });

  it("undoes KeePass 1's backslashes", async () => {
    const header = '"Account","Login Name","Password","Web Site","Comments"';
    const file = `${header}\n${String.raw`"PC","","a\"b\\","",""`}`;
    expect(templateOf(await readEntry(file, 'PC')).password).toBe('a"b\\');
  });

  it("titles Myki's card by its nickname", async () => {
    const file = 'nickname,status,cardNumber,cardName,additionalInfo\nVisa,active,4111,Mira,';
    expect(valuesByLabel(await readEntry(file, 'Visa'))).toEqual({
      'Card number': '4111',
      Cardholder: 'Mira',
    });
  });

  it("unpacks Proton Pass's card", async () => {
    expect(templateOf(await readEntry(fixture('protonPass.csv'), 'Visa'))).toMatchObject({
      cardNumber: '4111111111111111',
      expiry: '2031-09',
      pin: '0077',
      note: 'For trips',
    });
  });

  it('leaves JSON that a user typed into a Proton Pass note', async () => {
    expect(templateOf(await readEntry(fixture('protonPass.csv'), 'Settings')).note).toBe('{"a":1}');
  });

  it("gives each of RoboForm's values once, as it was typed", async () => {
    const { fields } = await readEntry(fixture('roboForm.csv'), 'Mail');
    expect(fields.map(({ label, value }) => [label, value])).toEqual([
      ['Username', 'mira'],
      ['Password', '@heron'],
      ['Website', 'https://mail.example'],
      ['One-time code key', 'JBSWY3DPEHPK3PXP'],
      ['Word', 'a,b'],
      ['Tags', 'Home'],
    ]);
  });
});

it("hides a RoboForm form's field that stands under another column's name", async () => {
  const header = 'Name,Url,MatchUrl,Login,Pwd,Note,Folder,RfFieldsV2';
  const { entries } = await read(`${header}\n"PIN,,,pwd,0483",,,iprado,,,,`);
  expect(entries).toMatchObject([
    { title: 'iprado', fields: [{}, { value: '0483', hidden: true }] },
  ]);
});
