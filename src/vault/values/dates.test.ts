import fc from 'fast-check';

import { isAmbiguousDate, parseDate } from './dates';
import { propertyRuns } from '../../../test/propertyRuns';

it.each([
  '2027-08-31',
  '2027/8/31',
  '2027. 8. 31.',
  '2027年8月31日',
  '2027년 8월 31일',
  '20270831',
  '31.08.2027',
  '31082027',
  '08/31/2027',
  '31 Aug 2027',
  '31-AUG-2027',
  '31AUG2027',
  'August,31,2027',
  'August 31st, 2027',
  '  31 . 08 . 2027\n',
  '2027–08–31',
  '٣١\u200f/٨\u200f/٢٠٢٧',
  '۲۰۲۷/۰۸/۳۱',
  '２０２７／８／３１',
])('reads the day in %j', (text) => {
  expect(parseDate(text)).toBe('2027-08-31');
});

it.each([
  ['08/27', '2027-08'],
  ['8/27', '2027-08'],
  ['0827', '2027-08'],
  ['8/2027', '2027-08'],
  ['2027-08', '2027-08'],
  ['2027年8月', '2027-08'],
  ['٠٨/٢٧', '2027-08'],
  ['202206', '2022-06'],
  ['January,2025', '2025-01'],
  ['Sept 2025', '2025-09'],
  ['01 / 22', '2022-01'],
])('reads %j as the month %s', (text, month) => {
  expect(parseDate(text)).toBe(month);
});

it('reads a date that is the same either way round', () => {
  expect(parseDate('05/05/2027')).toBe('2027-05-05');
});

it('knows a leap day', () => {
  expect(parseDate('29.02.2028')).toBe('2028-02-29');
});

it.each([
  '2027-02-29',
  '2100-02-29',
  '31.04.2027',
  '2027-13',
  '2027-00',
  '2027-08-00',
  '13/27',
  '13/13/2027',
  '0000-01-01',
])('refuses %j, which is impossible', (text) => {
  expect(parseDate(text)).toBeNull();
});

it.each([
  '',
  'never',
  '2027',
  'Aug 27',
  '8月31日',
  '05.08.',
  '27/08/31',
  '31 Augustus 2027',
  'about 2027-08-31',
])('refuses %j, which would take a guess', (text) => {
  expect(parseDate(text)).toBeNull();
});

it('refuses a time, whose day depends on the time zone', () => {
  expect(parseDate('2027-08-31T23:00:00Z')).toBeNull();
});

describe.each(['03/04/2027', '3.4.2027', '03042027'])('%j', (text) => {
  it('is not guessed at', () => {
    expect(parseDate(text)).toBeNull();
  });

  it('is called ambiguous', () => {
    expect(isAmbiguousDate(text)).toBe(true);
  });
});

it.each(['05/05/2027', '13/04/2027', '2027-03-04', '3 Apr 2027', '31/02/2027', 'soon'])(
  'does not call %j ambiguous',
  (text) => {
    expect(isAmbiguousDate(text)).toBe(false);
  },
);

it('leaves any stored date as it is', () => {
  const anyDay = fc
    .date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 10));
  fc.assert(
    fc.property(anyDay, (day) => {
      expect(parseDate(day)).toBe(day);
    }),
    propertyRuns(200),
  );
});
