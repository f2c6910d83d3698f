import { withHeaderRow, withUse } from './tablePlan';
import { read, readAs, templateOf, valuesByLabel } from '../../../test/importing';

const titlesOf = (entries) => entries.map(({ title }) => title);
const visibleValues = ({ fields }) =>
  fields.filter(({ hidden }) => !hidden).map(({ value }) => value);

describe('the guessed header', () => {
  it.each([
    'Netflix,Sunshine!23\nRouter,Blue#Door7',
    'Netflix,sunshine\nBike,0742\nSafe,1944',
    'Bank,PIN,0042\nBike,PIN,0007',
    'Bank,Password,Sunshine\nBike,PIN,0007',
    'Bank,PIN,Sunshine\nShed,Padlock,Heron',
    'Email,password\nShop,heron',
    'Name,Anna Smith\nPassword,sunshine\nPIN,1234',
    'Shop,heron\nBank,Secret\nBike,0007',
  ])('is none in %j', async (file) => {
    expect((await read(file)).tables[0].headerRow).toBeNull();
  });

  it('leaves columns without names with neutral labels', async () => {
    const { entries } = await read('Netflix,Sunshine!23\nRouter,Blue#Door7');
    expect(entries[0].fields).toMatchObject([
      { label: 'Column 2', value: 'Sunshine!23', hidden: true },
    ]);
  });

  it('makes no label of a secret among the names', async () => {
    const { entries } = await read('Title,PIN,Notes,Sunshine!23\nGym,0042,,top');
    expect(valuesByLabel(entries[0])).toEqual({ PIN: '0042', 'Column 4': 'top' });
  });
});

describe('the guessed title', () => {
  it.each([
    ['an account', 'Account;Who;Secret digits\nBarclays;Anna;4821\nHSBC;Tom;0742'],
    ['the bank rather than its one customer', 'Name;Bank;PIN\nAnna;Barclays;1111\nAnna;HSBC;2222'],
    ['names that follow the secrets', '4821;Barclays\n0742;HSBC'],
    ["names that follow the rows' numbers", '1,Barclays,4821\n2,HSBC,0742'],
    ['websites that are no addresses', 'Website,Username,Password\nBarclays,mira,x\nHSBC,mira,y'],
  ])('comes from %s', async (_, file) => {
    expect(titlesOf((await read(file)).entries)).toEqual(['Barclays', 'HSBC']);
  });

  it.each([
    'Gmail,Sunshine\nGmail,Dragon',
    'Netflix,Sunshine,2024\nNetflix,Dragon,2025',
    'netflix,Sunshine,2024\nrouter,Dragon,2025',
    'sunshine,Gmail\ndragon,Router',
    'Site,PIN,First pet\nGmail,4821,Sunshine\nGmail,0742,Dragon',
  ])('is none of the words that may be passwords in %j', async (file) => {
    expect(titlesOf((await read(file)).entries).join()).not.toMatch(/sunshine|dragon/i);
  });

  it.each(['1Password', 'N26', 'AT&T', 'Visa 4242', 'Tax 2024', 'mail.example', '金庫2号室の鍵'])(
    'may be %s',
    async (title) => {
      expect(titlesOf((await read(`Title,PIN\n${title},0042`)).entries)).toEqual([title]);
    },
  );
});

describe.each(['4821', '4242 4242 4242 4242', 'Blue.Door7', 'kelp-otter-brick'])(
  'a stray %s',
  (secret) => {
    it.each(['Title', 'Tags', 'Website', 'Cardholder', 'Expiry'])(
      'is hidden under %s',
      async (name) => {
        const { entries } = await read(`${name},Card number\n${secret},1\nHome,2\nWork,3`);

        expect(entries[0].title).toBe('Untitled');
        expect(entries[0].fields).toContainEqual(
          expect.objectContaining({ value: secret, hidden: true }),
        );
      },
    );
  },
);

it('hides a remark on a line of its own', async () => {
  const { entries } = await read('Title,PIN\nGate 4821\nGym,0042');
  expect(entries[0]).toMatchObject({
    title: 'Untitled',
    fields: [{ value: 'Gate 4821', hidden: true }],
  });
});

describe('a row that is probably no entry', () => {
  it.each([
    ['a total', 'Title,PIN\nGym,0042\nTotal:,1'],
    ['a line of dashes', 'Title,PIN\n-----,---\nGym,0042'],
    ['a repeated header', 'Title,PIN\nGym,0042\nTITLE,PIN'],
    ['values above the header', 'Safe,123456\nTitle,PIN\nGym,0042'],
    ['plain words above the header', 'Passwort Sonnenblume\nName;PIN\nGym;0042'],
    ['a short number above the header', 'Safe 42 left\nName;PIN\nGym;0042'],
    ['a header with text that labels nothing', 'Name,PIN,,Wifi is sunshine\nGym,0042'],
    ['a title that states a value', 'The password is heron\nTitle,PIN\nGym,0042'],
  ])('is set apart when it is %s', async (_, file) => {
    expect(await read(file)).toMatchObject({ entries: [{ title: 'Gym' }], doubtful: [{}] });
  });

  it('shows nothing of what stands above the header', async () => {
    const [above] = (await read('heron,123456\nTitle,PIN\nGym,0042')).doubtful;
    expect([above.title, ...visibleValues(above)]).toEqual(['Text at the top of the table']);
  });
});

it('shows nothing of what stands above a table without a header', async () => {
  const { doubtful } = await read('Sonnenblume\nGym,0042\nShed,0483');
  expect(titlesOf(doubtful)).toEqual(['Text at the top of the table']);
});

it('hides the last cell of a row that ends before its password', async () => {
  const file = 'Site,Username,Password\nNetflix,anna,Sunshine!23\nRouter,sunshine23';
  expect((await read(file)).entries.map(visibleValues)).toEqual([['anna'], []]);
});

describe.each(['Memorable word', 'First pet'])('a second table with the column %s', (name) => {
  const file = `Site,Username,Password\nNetflix,anna,Sunshine!23\nCard,${name},PIN\nVisa,marigold,0483`;

  it('has its header set apart', async () => {
    expect(titlesOf((await read(file)).entries)).toEqual(['Netflix', 'Visa']);
  });

  it('has its values hidden', async () => {
    expect(visibleValues((await read(file)).entries[1])).toEqual([]);
  });

  it('is labelled by its own header', async () => {
    expect(valuesByLabel((await read(file)).entries[1]).PIN).toBe('0483');
  });
});

it('lists a value that may have swallowed a row of tab-separated text', async () => {
  expect((await read('Name\tPassword\nBank\t"abc\nMail\tdef"')).skipped).toEqual([
    { title: 'Bank', reason: 'joinedRows', whole: false },
  ]);
});

describe("the user's choice", () => {
  it('gives columns the names of the chosen row', async () => {
    const { entries } = await readAs('Wat;Cijfers\nFiets;0042', (plan) => withHeaderRow(plan, 0));
    expect(entries.map(valuesByLabel)).toEqual([{ Cijfers: '0042' }]);
  });

  it('makes a card of a row with a card number', async () => {
    const { entries } = await readAs('Title,Number\nVisa,4242', (plan) =>
      withUse(plan, 1, 'cardNumber'),
    );
    expect(templateOf(entries[0])).toEqual({ category: 'card', cardNumber: '4242' });
  });

  it('hides a column whose name would show it', async () => {
    const { entries } = await readAs('Title,Username\nShop,mira', (plan) =>
      withUse(plan, 1, 'hidden'),
    );
    expect(entries[0].fields).toMatchObject([{ value: 'mira', hidden: true }]);
  });

  it('makes titles of a column of numbers', async () => {
    const { entries } = await readAs('Locker;PIN\n101;0042', (plan) => withUse(plan, 0, 'title'));
    expect(titlesOf(entries)).toEqual(['101']);
  });

  it('keeps the former title as a field', async () => {
    const { entries } = await readAs('Title,Who\nShed,Tom', (plan) => withUse(plan, 1, 'title'));
    expect(entries).toMatchObject([{ title: 'Tom', fields: [{ value: 'Shed' }] }]);
  });

  it('lists a column that is left out, and imports nothing of it', async () => {
    const result = await readAs('Title,PIN\nShed,0042', (plan) => withUse(plan, 1, 'leftOut'));
    expect(result).toMatchObject({
      entries: [{ fields: [] }],
      skipped: [{ title: 'PIN', reason: 'leftOut' }],
    });
  });
});
