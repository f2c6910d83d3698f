import Papa from 'papaparse';

import {
  fieldLabelled,
  fitsTheVault,
  fixture,
  IMPORT_TIME,
  read,
  readEntry,
  valuesByLabel,
} from '../../test/importing';

async function entriesOf(row) {
  return (await read(Papa.unparse([{ Title: 'It', ...row }]))).entries;
}

function allValues(entries) {
  return entries.flatMap(({ fields }) => fields.map(({ value }) => value));
}

describe('dates and digits', () => {
  it.each([
    ['2024-02', '2024-02'],
    ['202206', '2022-06'],
    ['January,2025', '2025-01'],
    ['01 / 22', '2022-01'],
  ])('reads the expiry %s', async (Expiry, value) => {
    const [card] = await entriesOf({ Type: 'Card', Expiry });
    expect(card.fields).toMatchObject([{ role: 'expiry', kind: 'date', value }]);
  });

  it('leaves a date that could be day-first or month-first as text', async () => {
    const [passport] = await entriesOf({ Type: 'ID', Expiry: '03/04/2031' });
    expect(passport.fields).toMatchObject([{ kind: 'text', value: '03/04/2031' }]);
  });

  it("keeps a document's month of expiry in a form that the editor can save", async () => {
    const [licence] = await entriesOf({ Type: 'ID', Expiry: '203106' });
    expect(licence.fields).toMatchObject([{ role: 'expiry', kind: 'date', value: '2031-06' }]);
  });

  it('keeps a month and a year that make no date', async () => {
    const [card] = await entriesOf({ Type: 'Card', exp_month: '13', exp_year: '2029' });
    expect(valuesByLabel(card)).toEqual({ 'Exp month': '13', 'Exp year': '2029' });
  });

  it('writes a PIN in ASCII digits', async () => {
    expect(allValues(await entriesOf({ PIN: '٠٠٤٢' }))).toEqual(['0042']);
  });

  it('keeps a PIN with letters as hidden text', async () => {
    const [entry] = await entriesOf({ PIN: '12A4#' });
    expect(entry.fields).toMatchObject([{ kind: 'text', value: '12A4#', hidden: true }]);
  });

  it('does not believe a time of change in the future', async () => {
    const entry = await readEntry(fixture('bitwarden.json').replace('2023-04', '2099-04'), 'Visa');
    expect(entry.updatedAt).toBe(IMPORT_TIME);
  });
});

describe('an item without a title', () => {
  it.each([
    ['mail.example', { URL: 'https://mail.example/?token=abc' }],
    ['Untitled', { URL: 'https://mira.novak:secret@mail.example' }],
    ['Attic', { SSID: 'Attic' }],
    ['Untitled', { Password: 'secret' }],
  ])('is called %s when it holds %j', async (title, row) => {
    expect(await entriesOf({ Title: '', ...row })).toMatchObject([{ title }]);
  });

  it('is listed as skipped when it holds nothing else either', async () => {
    const { skipped } = await read('{"encrypted":false,"items":[{"type":1}]}');
    expect(skipped).toEqual([{ title: 'Untitled', reason: 'empty', whole: true }]);
  });
});

describe("the vault's limits", () => {
  it('continues a long value in further fields, and cuts no character in half', async () => {
    const [entry] = await entriesOf({ Notes: `a${'🔑'.repeat(10_001)}` });
    expect(entry.fields).toMatchObject([
      { label: 'Note', value: `a${'🔑'.repeat(9_999)}`, hidden: true },
      { label: 'Note (2)', value: '🔑🔑', hidden: true },
    ]);
  });

  it('keeps a long title whole in a field', async () => {
    const [entry] = await entriesOf({ Title: 'T'.repeat(101), PIN: '1' });
    expect(entry.title).toBe(`${'T'.repeat(99)}…`);
    expect(fieldLabelled(entry, 'Full title').value).toBe('T'.repeat(101));
  });

  it('keeps a long label whole in a field', async () => {
    const label = 'L'.repeat(41);
    const [entry] = await entriesOf({ [label]: 'value' });
    expect(valuesByLabel(entry)).toEqual({ [`${'L'.repeat(39)}…`]: 'value', 'Full label': label });
  });

  it('continues in a further entry after 100 fields', async () => {
    const values = Array.from({ length: 150 }, (_, index) => String(index));
    const { entries } = await read(`Title${',Box'.repeat(150)}\nIt,${values}`);
    expect(entries.map(({ title }) => title)).toEqual(['It', 'It (2)']);
    expect(allValues(entries)).toEqual(values);
  });

  it.each(['鍵', '\u0001'])(
    'continues in further entries when %j fills one up',
    async (character) => {
      const Notes = character.repeat(200_000);
      const entries = await entriesOf({ Notes });
      expect(entries.every(fitsTheVault)).toBe(true);
      expect(allValues(entries).join('')).toBe(Notes);
    },
  );
});
