import { analyse } from './analyse';
import { codesEntry, findingsIn, passport } from '../../test/findings';

it.each([
  ['expired', '2027-01-01'],
  ['expiresSoon', '2027-05-02'],
])('gives the reason %s for a passport that ends on %s', async (reason, date) => {
  expect(await findingsIn([passport('Passport', date)])).toMatchObject([{ reason, date }]);
});

it.each([
  ['an ambiguous date', passport('Passport', '03/04/2020'), null],
  ['a hand-made date', passport('Passport', '2020-05', { role: undefined }), '2020-05'],
])('finds a passport expired by %s', async (_name, entry, date) => {
  expect(await findingsIn([entry])).toMatchObject([{ reason: 'expired', date }]);
});

it('sees that an unchanged passport has expired since the last analysis', async () => {
  const entries = [passport('Passport', '2027-05-02')];
  await findingsIn(entries);

  const { findings } = await analyse(entries, new Date('2027-05-03T00:00'));

  expect(findings).toMatchObject([{ reason: 'expired' }]);
});

it.each([
  ['fewCodes', 2],
  ['noCodes', 0],
])('gives the reason %s for %i codes left', async (reason, remaining) => {
  const supply = { remaining, total: 8 };

  expect(await findingsIn([codesEntry('Mail', supply)])).toMatchObject([{ reason, ...supply }]);
});

it.each([
  ['three codes left', { remaining: 3, total: 8 }],
  ['two codes that were never used', { remaining: 2, total: 2 }],
  ['a single key', { remaining: 1, total: 1 }],
])('finds nothing wrong with %s', async (_name, supply) => {
  expect(await findingsIn([codesEntry('Mail', supply)])).toEqual([]);
});
