import { fitsTheVault, read, templateOf, zipOf } from '../../test/importing';
import { fileFields } from '../vault/model/entry';
import { MAX_FILE_BYTES } from '../vault/model/limits';
import { tagsOf } from '../vault/tags';

const bitwarden = (...items) => JSON.stringify({ encrypted: false, items });
const login = (name, more = {}) => ({ type: 1, name, login: { password: 'kelp-58' }, ...more });

function proton(item, vault = {}) {
  const data = { type: 'login', metadata: { name: 'Savings' }, content: item.content ?? {} };
  const items = [{ ...item, data }];
  return JSON.stringify({ version: '1', vaults: { v: { name: 'Home', ...vault, items } } });
}

function onePassword(categoryUuid, values) {
  const fields = Object.entries(values).map(([id, string]) => ({
    id,
    title: id,
    value: { string },
  }));
  const item = { categoryUuid, overview: { title: 'Item' }, details: { sections: [{ fields }] } };
  return JSON.stringify({ accounts: [{ vaults: [{ items: [item] }] }] });
}

const entryOf = async (file) => (await read(file)).entries[0];

/** Each attachment as "name (type): text". */
async function attachmentsOf(file) {
  const { entries, attachments } = await read(file);
  return entries
    .flatMap(fileFields)
    .map(
      ({ file: { id, name, type } }) => `${name} (${type}): ${Buffer.from(attachments.get(id))}`,
    );
}

describe('attachments', () => {
  it.each(['Tax_ office', 'id-1'])("come from Bitwarden's folder %s", async (folder) => {
    const zip = zipOf({
      'data.json': bitwarden(login('Tax: office', { id: 'id-1' })),
      [`attachments/${folder}/codes.txt`]: '4410',
    });
    expect(await attachmentsOf(zip)).toEqual(['codes.txt (text/plain): 4410']);
  });

  it('are listed when two items could own their folder', async () => {
    const zip = zipOf({
      'data.json': bitwarden(login('Tax'), login('Tax')),
      'attachments/Tax/codes.txt': '4410',
    });
    expect((await read(zip)).skipped).toMatchObject([{ title: 'attachments/Tax/codes.txt' }]);
  });

  it('come from Proton Pass under their own names', async () => {
    const zip = zipOf({
      'Proton Pass/data.json': proton({ files: ['scan.29117c1520914893.pdf'] }),
      'Proton Pass/files/scan.29117c1520914893.pdf': '%PDF',
    });
    expect(await attachmentsOf(zip)).toEqual(['scan.pdf (application/pdf): %PDF']);
  });

  it("come out of Enpass's JSON", async () => {
    const attachments = [{ name: 'key', kind: 'text/plain', data: 'NDQxMA==' }];
    const file = JSON.stringify({ items: [{ template_type: 'note.default', attachments }] });
    expect(await attachmentsOf(file)).toEqual(['key (text/plain): 4410']);
  });

  it('are listed when they are too large for the vault', async () => {
    const film = new Uint8Array(MAX_FILE_BYTES + 1);
    const zip = zipOf(
      { 'data.json': bitwarden(login('Tax')), 'attachments/Tax/a': film },
      { level: 0 },
    );
    expect((await read(zip)).skipped).toEqual([
      { title: 'Tax', reason: 'largeFile', whole: false },
    ]);
  });

  it('go on in a second entry past twenty', async () => {
    const pages = Array.from({ length: 21 }, (_, page) => [`attachments/Tax/${page}.txt`, 'text']);
    const { entries } = await read(
      zipOf({ 'data.json': bitwarden(login('Tax')), ...Object.fromEntries(pages) }),
    );
    expect(entries.map((entry) => fileFields(entry).length)).toEqual([20, 1]);
  });
});

describe('templates', () => {
  it.each([
    ['100', 'softwareLicence', { reg_code: 'AB-12' }, { licenceKey: 'AB-12' }],
    [
      '101',
      'bankAccount',
      { bankName: 'Harbour', iban: 'GB33' },
      { bank: 'Harbour', accountNumber: 'GB33' },
    ],
    [
      '103',
      'drivingLicence',
      { number: 'L-7', class: 'B' },
      { documentNumber: 'L-7', classes: 'B' },
    ],
    ['106', 'passport', { birthdate: '1985-06-12' }, { birthDate: '1985-06-12' }],
    ['115', 'cryptoWallet', { recoveryPhrase: 'oak elm' }, { seedPhrase: 'oak elm' }],
  ])("take 1Password's category %s as %s", async (category, template, values, roles) => {
    const entry = await entryOf(onePassword(category, values));
    expect({ template: entry.template, ...templateOf(entry) }).toMatchObject({
      template,
      ...roles,
    });
  });

  it('leave a birthday without a year as it was written', async () => {
    const entry = await entryOf(onePassword('106', { birthdate: '04/03' }));
    expect([entry.fields[0].value, fitsTheVault(entry)]).toEqual(['04/03', true]);
  });

  it('name a document that has no title', async () => {
    const passport = { type: 8, passport: { givenName: 'Ines', surname: 'Prado' } };
    expect((await entryOf(bitwarden(passport))).title).toBe('Passport, Ines Prado');
  });

  it('read the expiry that a spreadsheet saved as Sep-31', async () => {
    const card = await entryOf('Title,Card number,Expiry\nVisa,4000056655665556,Sep-31');
    expect(templateOf(card).expiry).toBe('2031-09');
  });
});

it('makes each level of a folder a tag', async () => {
  const folders = [
    { folderId: 'f1', parentFolderId: null, name: 'Money' },
    { folderId: 'f2', parentFolderId: 'f1', name: 'Tax' },
  ];
  expect(tagsOf(await entryOf(proton({ folderId: 'f2' }, { folders })))).toEqual(['Money', 'Tax']);
});

it("leaves out Proton Pass's autofill rules", async () => {
  const url = 'https://tram.example/';
  const entry = await entryOf(
    proton({ content: { urls: [url], autofillUrls: [{ url, mode: 0 }] } }),
  );
  expect(entry.fields).toMatchObject([{ role: 'website', value: url }]);
});

it('knows a one-time code key under any name', async () => {
  const fields = [{ name: '2FA', value: 'otpauth://totp/?secret=JBSWY3DP' }];
  expect(templateOf(await entryOf(bitwarden(login('Mail', { fields }))))).toHaveProperty(
    'oneTimeKey',
  );
});

it('keeps the times at which an item was made and changed', async () => {
  const [createdAt, updatedAt] = ['2019-03-04T10:00:00.000Z', '2024-05-06T11:00:00.000Z'];
  const item = login('Mail', { creationDate: createdAt, revisionDate: updatedAt });
  expect(await entryOf(bitwarden(item))).toMatchObject({ createdAt, updatedAt });
});

it.each([',', '.', '\u00a0'])(
  'reads a card number that was saved with %j between thousands',
  async (mark) => {
    const number = ['4', '000', '056', '655', '665', '556'].join(mark);
    expect(templateOf(await entryOf(`Title;Card number\nVisa;${number}`)).cardNumber).toBe(
      '4000056655665556',
    );
  },
);

it('reads a card number that was saved with decimals', async () => {
  const card = await entryOf('Title;Card number\nVisa;4000056655665556.00');
  expect(templateOf(card).cardNumber).toBe('4000056655665556');
});
