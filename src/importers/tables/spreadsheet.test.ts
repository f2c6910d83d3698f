import { read, readEntry, refusalOf, templateOf, valuesByLabel } from '../../../test/importing';
import { contentOf } from '../../vault/model/content';

const HEADER = 'Title,PIN,Locker number,Notes';
const ROWS = 'Gym,0042,17,"Top row\nby the door"\nBike,0007,,Blue\n';
const clean = `${HEADER}\n${ROWS}`;

async function contents(file) {
  return (await read(file)).entries.map(contentOf);
}

describe("a person's own spreadsheet", () => {
  it('keeps leading zeros, and hides unknown columns and notes', async () => {
    expect((await readEntry(clean, 'Gym')).fields).toMatchObject([
      { role: 'pin', kind: 'pin', value: '0042', hidden: true },
      { label: 'Locker number', value: '17', hidden: true },
      { label: 'Note', value: 'Top row\nby the door', hidden: true },
    ]);
  });

  it.each([
    ['semicolons', clean.replaceAll(',', ';')],
    ['tabs', clean.replaceAll(',', '\t')],
    ['a space after each comma', clean.replaceAll(',', ', ')],
    ['a space before each unquoted cell', clean.replace(/,(?!")/g, ', ')],
    ['a byte order mark', `\ufeff${clean}`],
    ['Windows line ends', clean.replaceAll('\n', '\r\n')],
    ['old Mac line ends', clean.replaceAll('\n', '\r')],
    ['mixed line ends', clean.replace('\n', '\r\n')],
    ['a header in capitals', `${HEADER.toUpperCase()}\n${ROWS}`],
    ['a header in small letters', `${HEADER.toLowerCase()}\n${ROWS}`],
    ['spaces in the header', ` ${HEADER.replaceAll(',', ' , ')}\n${ROWS}`],
    ['empty rows', `\n,,,\n${HEADER}\n,,,\n\n${ROWS},,,\n`],
    [
      'empty columns',
      ',Title,,PIN,Locker number,Notes\n,Gym,,0042,17,"Top row\nby the door"\n,Bike,,0007,,Blue',
    ],
    ['columns lined up with bars', clean.replaceAll(',', '  | ')],
    ['a title as wide as the table', `My codes,,,last updated in March\n${clean}`],
    ['a title', `My codes\n\n${clean}`],
    ['a title that is a column name', `Notes,,,\n${clean}`],
    ['a title with commas over semicolons', `Codes, PINs, and more\n${clean.replaceAll(',', ';')}`],
    ["Excel's separator line", `sep=;\n${clean.replaceAll(',', ';')}`],
  ])('gives the same entries with %s', async (_, file) => {
    expect(await contents(file)).toEqual(await contents(clean));
  });

  it.each([
    ['card', 'Card number,CVV\nIt,4111,042'],
    ['wifi', 'SSID,Password\nIt,Attic,pw'],
    ['idDocument', 'Passport number,Expires\nIt,P1,2030-01-02'],
    ['recoveryCodes', 'Backup codes\nIt,aaaa bbbb'],
    ['password', 'Password,PIN\nIt,pw,1234'],
    ['pin', 'PIN\nIt,1234'],
    ['note', 'Comments\nIt,text'],
    ['other', 'Shoe size\nIt,41'],
  ])('knows the category %s by the filled columns', async (category, rest) => {
    expect((await readEntry(`Title,${rest}`, 'It')).category).toBe(category);
  });

  it('follows a type column', async () => {
    const entry = await readEntry('Title,Type,Name,Number\nMine,Driving licence,Mira,07', 'Mine');
    expect(templateOf(entry)).toEqual({
      category: 'idDocument',
      documentNumber: '07',
      fullName: 'Mira',
    });
  });

  it('reads column names in another language', async () => {
    const entry = await readEntry('Bezeichnung;Geheimzahl\nRad;0042', 'Rad');
    expect(valuesByLabel(entry)).toEqual({ PIN: '0042' });
  });

  it('keeps the cells of repeated and unnamed columns', async () => {
    const entry = await readEntry('Title,PIN,PIN,Notes,Notes,\nGym,1,2,3,4,5,6', 'Gym');
    expect(entry.fields.map(({ value }) => value).sort()).toEqual([...'123456']);
  });

  it('takes numbered column names for a header', async () => {
    const entry = await readEntry('Title,PIN1,PIN2\nSIM,0042,0007', 'SIM');
    expect(valuesByLabel(entry)).toEqual({ PIN1: '0042', PIN2: '0007' });
  });

  it.each(['https://mira:pw@box.example', 'https://box.example/?token=abc'])(
    'hides the address %s',
    async (address) => {
      expect((await readEntry(`Title,URL\nBox,${address}`, 'Box')).fields[0].hidden).toBe(true);
    },
  );

  it('keeps the spaces around a password', async () => {
    expect(templateOf(await readEntry('Title,Password\nMail, pw ', 'Mail')).password).toBe(' pw ');
  });

  it('is refused when an open quote would swallow the rows below', async () => {
    expect(await refusalOf('Title,PIN\nGym,"0042\nBike,0007')).toBe('brokenQuotes');
  });
});

it('keeps a quoted comma out of the PIN in a file with spaces after its commas', async () => {
  const file = 'Title, PIN, Notes\nGym, 0042,"top, left"\n';

  expect((await readEntry(file, 'Gym')).fields[0].value).toBe('0042');
});

it('lists a card whose number the spreadsheet rounded', async () => {
  const { skipped } = await read('Title,Card number\nVisa,4.24242E+15\n');

  expect(skipped).toEqual([{ title: 'Visa', reason: 'roundedDigits', whole: false }]);
});
