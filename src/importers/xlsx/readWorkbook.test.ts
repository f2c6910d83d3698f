import { strFromU8, unzipSync } from 'fflate';

import { readWorkbook } from './readWorkbook';
import { read, refusalOf, zipOf } from '../../../test/importing';
import { workbookOf } from '../../../test/workbooks';
import { openArchive } from '../formats/zip';

const open = async (sheets, options) =>
  readWorkbook(await openArchive(workbookOf(sheets, options)));

async function rowOf(cells, options) {
  return (await open({ PINs: `<row>${cells}</row>` }, options)).tables[0].rows[0];
}

it.each([
  ['42', '0000', '0042'],
  ['46600', 'mm/yy', '08/27'],
  ['4.000056655665556E+15', 'General', '4000056655665556'],
  ['123456789012', '0.00E+00', '123456789012'],
  ['0.30000000000000004', 'General', '0.3'],
  ['4821', ';;;', '4821'],
])('shows %s in the format %s as %s', async (stored, format, shown) => {
  expect(await rowOf(`<c s="1"><v>${stored}</v></c>`, { format })).toEqual([shown]);
});

it.each([
  ['46600', ''],
  ['45138', 'date1904="1"'],
])("writes day %s in the computer's own format without ambiguity", async (day, settings) => {
  expect(await rowOf(`<c s="1"><v>${day}</v></c>`, { formatId: 14, settings })).toEqual([
    '2027-08-01',
  ]);
});

it('joins the runs of a shared text, and leaves out its phonetic guide', async () => {
  const strings = '<si><r><t>金</t></r><r><t>庫</t></r><rPh><t>キンコ</t></rPh></si>';
  expect(await rowOf('<c t="s"><v>0</v></c>', { strings })).toEqual(['金庫']);
});

it('keeps each cell in its column', async () => {
  expect(await rowOf('<c r="A1"><v>1</v></c><c r="C1"><v>3</v></c>')).toEqual(['1', '', '3']);
});

it('reads tags that have a prefix', async () => {
  expect(await rowOf('<x:c t="inlineStr"><x:is><x:t>Shed</x:t></x:is></x:c>')).toEqual(['Shed']);
});

it('keeps a password that was taken for a formula', async () => {
  expect(await rowOf('<c t="e"><f>kelp58</f><v>#NAME?</v></c>')).toEqual(['=kelp58']);
});

it('gives a table for each sheet that is not empty', async () => {
  const row = '<row><c><v>1</v></c></row>';
  const { tables } = await open({ Cards: row, Spare: '', Doors: row });
  expect(tables.map(({ name }) => name)).toEqual(['Cards', 'Doors']);
});

it('lists a card number that the spreadsheet may have rounded', async () => {
  const { skipped } = await open({ Cards: '<row><c r="B2"><v>4000056655665550</v></c></row>' });
  expect(skipped).toEqual([{ title: 'Cards B2', reason: 'roundedDigits', whole: false }]);
});

it('makes one hidden note of a sheet with one column', async () => {
  const rows = ['Netflix', 'Sunshine'].map((text) => `<row><c t="str"><v>${text}</v></c></row>`);
  expect((await read(workbookOf({ Logins: rows.join('') }))).entries).toMatchObject([
    { title: 'Logins', fields: [{ value: 'Netflix\nSunshine', hidden: true }] },
  ]);
});

it("lists a link unless its cell's text shows the address", async () => {
  const file = zipOf({
    ...unzipSync(workbookOf({ Logins: '' })),
    'xl/worksheets/0.xml': `<worksheet><sheetData><row r="1">
      <c r="A1" t="str"><v>Bank</v></c><c r="B1" t="str"><v>bank.example</v></c></row></sheetData>
      <hyperlinks><hyperlink ref="A1" r:id="a"/><hyperlink ref="B1" r:id="a"/></hyperlinks></worksheet>`,
    'xl/worksheets/_rels/0.xml.rels':
      '<Relationships><Relationship Id="a" Target="https://bank.example/"/></Relationships>',
  });
  expect((await read(file)).skipped).toEqual([
    { title: 'Logins A1', reason: 'link', whole: false },
  ]);
});

it('refuses a text that would swell past the limit by being shared', async () => {
  const strings = `<si><t>${' '.repeat(1_000_000)}</t></si>`;
  const rows = '<row><c t="s"><v>0</v></c></row>'.repeat(100);
  expect(await refusalOf(workbookOf({ PINs: rows }, { strings }))).toBe('tooLarge');
});

it('refuses two sheets that name the same part', async () => {
  const parts = unzipSync(workbookOf({ Cards: '', Doors: '' }));
  const top = strFromU8(parts['xl/workbook.xml']).replace('r:id="1"', 'r:id="0"');
  expect(await refusalOf(zipOf({ ...parts, 'xl/workbook.xml': top }))).toBe('damaged');
});
