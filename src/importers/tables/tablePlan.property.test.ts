import fc from 'fast-check';
import Papa from 'papaparse';

import { read } from '../../../test/importing';
import { propertyRuns } from '../../../test/propertyRuns';

const TITLES = [
  'Bike lock',
  'Netflix',
  'Safe',
  'Bank',
  'Email',
  'Door',
  'Shed, back',
  'HSBC',
  '金庫',
];

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 2 });
const word = fc.constantFrom('sunshine', 'dragon', 'heron', 'Marmalade', 'Tuesday', 'open sesame');
const evidentSecret = fc.oneof(
  ...[
    /^\d{4,8}$/,
    /^\d\d-\d\d-\d\d$/,
    /^4\d{15}$/,
    /^5\d{3}( \d{4}){3}$/,
    /^[A-Z][a-z]{4,8}\d{1,4}$/,
    /^[A-Z][a-z]{3,6}[!#$%;|][A-Za-z\d,"]{3,6}$/,
    /^([a-z]{1,3}[A-Z]){3,5}$/,
    /^[A-Z][a-z]{2,6}(-[a-z]{3,7}){2,4}$/,
  ].map((shape) => fc.stringMatching(shape)),
);

const row = fc.record({
  title: fc.constantFrom(...TITLES),
  secret: fc.oneof(evidentSecret, word),
  other: fc.constantFrom('', 'Anna', 'by the door', 'top; left', 'two\nlines'),
});

const table = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  heading: maybe(
    fc.oneof(
      fc.record({ words: fc.constantFrom('My codes', 'Passwords', 'Bank, cards and door codes') }),
      fc.record({ words: fc.constant('Alarm'), secret: evidentSecret }),
    ),
  ),
  header: maybe(
    fc.record({
      title: fc.constantFrom('Title', 'Name', 'Account', 'What for', 'Omschrijving'),
      secret: fc.constantFrom('PIN', 'Password', 'Secret digits', 'The code', 'Wachtwoord'),
      other: fc.constantFrom('Notes', 'Tags', 'Cardholder', 'Website', 'Whose', 'Opmerking'),
    }),
  ),
  order: fc.constantFrom(
    ['title', 'secret'],
    ['title', 'secret', 'other'],
    ['title', 'other', 'secret'],
  ),
  rows: fc.array(row, { minLength: 3, maxLength: 8 }),
  // A row that was typed into the wrong columns.
  slip: maybe(fc.record({ title: evidentSecret, secret: evidentSecret, other: evidentSecret })),
  hasShortRows: fc.boolean(),
});

/** Plain words that come first and have no name above them cannot be told from titles. */
const secretsFirst = fc
  .tuple(table, fc.array(evidentSecret, { minLength: 8, maxLength: 8 }))
  .map(([made, secrets]) => ({
    ...made,
    order: ['secret', 'title', 'other'],
    rows: made.rows.map((cells, index) => ({ ...cells, secret: secrets[index] })),
  }));

const sheet = fc.oneof(table, secretsFirst).map((made) => {
  const { delimiter, heading, header, order, rows, slip, hasShortRows } = made;
  const cellsOf = (cells) => (cells ? order.map((column) => cells[column]) : []);
  const body = [...rows, slip].map(cellsOf);
  const lines = [[Object.values(heading ?? {}).join(' ')], cellsOf(header), ...body].map((cells) =>
    hasShortRows && cells.at(-1) === '' ? cells.slice(0, -1) : cells,
  );
  return {
    text: Papa.unparse(lines, { delimiter }),
    values: [heading?.secret, ...body.flat()].filter(Boolean),
    secrets: [heading?.secret, ...rows.map(({ secret }) => secret), ...cellsOf(slip)].filter(
      Boolean,
    ),
  };
});

function textsInSight({ entries, doubtful, skipped }) {
  const fields = [...entries, ...doubtful].flatMap((entry) => entry.fields);
  return [
    ...[...entries, ...doubtful, ...skipped].map(({ title }) => title),
    ...fields.map(({ label }) => label),
    ...fields.filter(({ hidden }) => !hidden).map(({ value }) => value),
  ];
}

describe('the guess for any table', () => {
  it('puts no secret in sight', async () => {
    const property = fc.asyncProperty(sheet, async ({ text, secrets }) => {
      const inSight = textsInSight(await read(text)).join('\n');
      expect(secrets.filter((secret) => inSight.includes(secret))).toEqual([]);
    });
    await fc.assert(property, propertyRuns(500));
  });

  it('loses no value', async () => {
    const property = fc.asyncProperty(sheet, async ({ text, values }) => {
      const { entries, doubtful } = await read(text);
      const kept = [...entries, ...doubtful].flatMap(({ title, fields }) => [
        title,
        ...fields.map(({ value }) => value),
      ]);
      // A title and tags are tidied, so only the words count.
      const wordsIn = (texts) => texts.flatMap((value) => value.split(/[\s,;]+/)).filter(Boolean);
      expect(wordsIn(kept)).toEqual(expect.arrayContaining(wordsIn(values)));
    });
    await fc.assert(property, propertyRuns(500));
  });
});
