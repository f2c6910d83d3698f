import { sortFindings } from './sortFindings';
import { codesEntry, findingsIn, login, passport, titlesIn } from '../../test/findings';

const logins = [
  login('Safe 10', 'kwzq', { valueChangedAt: '2025-01-01T00:00:00.000Z' }),
  login('école', 'kwzqht', { valueChangedAt: '2024-01-01T00:00:00.000Z' }),
  login('Safe 2', 'Password123', { valueChangedAt: '2026-01-01T00:00:00.000Z' }),
];

async function weakTitlesBy(order) {
  return titlesIn(sortFindings(await findingsIn(logins, 'weak'), order, 'en'));
}

it('orders titles as people do', async () => {
  expect(await weakTitlesBy('title')).toEqual(['école', 'Safe 2', 'Safe 10']);
});

it('follows the alphabet of the app’s language', async () => {
  const findings = await findingsIn([login('ñandú', 'kwzq'), login('nube', 'kwzq')], 'weak');

  expect(titlesIn(sortFindings(findings, 'title', 'es'))).toEqual(['nube', 'ñandú']);
});

it('puts common passwords first, then the fewest bits', async () => {
  expect(await weakTitlesBy('weakest')).toEqual(['Safe 2', 'Safe 10', 'école']);
});

it('puts the longest unchanged first', async () => {
  expect(await weakTitlesBy('oldest')).toEqual(['école', 'Safe 10', 'Safe 2']);
});

it('puts what has run out before what soon will, and the earliest date first', async () => {
  const findings = await findingsIn([
    codesEntry('Few', { remaining: 1, total: 5 }),
    passport('May', '2027-05-02'),
    passport('March', '2027-03-02'),
    codesEntry('None', { remaining: 0, total: 5 }),
    passport('Expired', '2026-03-02'),
  ]);

  expect(titlesIn(sortFindings(findings, 'weakest', 'en')).join(' ')).toBe(
    'Expired None March May Few',
  );
});

it('leaves the given list as it was', async () => {
  const weak = await findingsIn(logins, 'weak');

  sortFindings(weak, 'title', 'en');

  expect(titlesIn(weak)).toEqual(['Safe 10', 'école', 'Safe 2']);
});
