import fc from 'fast-check';

import { parseDate } from './dates';
import { lacksCentury, readRegionalDate, writeRegionalDate } from './typedDates';
import { propertyRuns } from '../../../test/propertyRuns';

const now = new Date(2027, 0, 8, 10);
const read = (text, order, role) => readRegionalDate(text, { order, role, now });

describe.each(['04/03/2029', '4.3.2029', '4. 3. 2029.', '04032029', '٠٤/٠٣/٢٠٢٩'])('%j', (text) => {
  it('is in March where the day comes first', () => {
    expect(read(text, 'dayFirst')).toBe('2029-03-04');
  });

  it('is in April where the month comes first', () => {
    expect(read(text, 'monthFirst')).toBe('2029-04-03');
  });

  it('is not guessed at where the year comes first', () => {
    expect(read(text, 'yearFirst')).toBeNull();
  });
});

it.each(['2029-03-04', '20110304', '08/29', '202908', '31/02/2029', '04/03/202'])(
  'makes no day of its own out of %j',
  (text) => {
    expect(read(text, 'dayFirst', 'expiry')).toBeNull();
  },
);

it.each([
  ['birthDate', '04/03/29', '1929-03-04'],
  ['birthDate', '040315', '2015-03-04'],
  ['birthDate', '08/01/27', '2027-01-08'],
  ['birthDate', '09/01/27', '1927-01-09'],
  ['issuedOn', '04/03/98', '1998-03-04'],
  ['issuedOn', '09/01/27', '2027-01-09'],
  ['expiry', '04/03/29', '2029-03-04'],
  ['expiry', '04/03/99', '1999-03-04'],
])('finds the century of the %s %s', (role, text, date) => {
  expect(read(text, 'dayFirst', role)).toBe(date);
});

it.each([
  ['issuedOn', '04/03/35'],
  ['expiry', '04/03/85'],
  [undefined, '04/03/29'],
])('does not guess the century of the %s %s', (role, text) => {
  expect(read(text, 'dayFirst', role)).toBeNull();
});

it.each([
  ['04/03/29', true],
  ['85-03-04', true],
  ['04/03/2029', false],
  ['45/45/29', false],
  ['201105', false],
])('tells whether %j only lacks its century', (text, lacks) => {
  expect(lacksCentury(text)).toBe(lacks);
});

it.each(['08/29', '03/04/2027', 'soon'])('shows %j as it is', (text) => {
  expect(writeRegionalDate(text, { order: 'dayFirst', separator: '.' })).toBe(text);
});

it.each(['dayFirst', 'monthFirst', 'yearFirst'])('reads back any day it wrote %s', (order) => {
  const anyDay = fc
    .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(anyDay, (day) => {
      const text = writeRegionalDate(day, { order, separator: '/' });
      expect(read(text, order) ?? parseDate(text)).toBe(day);
    }),
    propertyRuns(200),
  );
});
