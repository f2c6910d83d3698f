import { makeEntry, roleField } from '../../test/entries';
import { findingsIn, login, titlesIn } from '../../test/findings';

const STRONG = 'v7#Kq2!mZx9$Lp4&';

it('finds nothing wrong with a strong, fresh, unique password', async () => {
  expect(await findingsIn([login('Bank', STRONG)])).toEqual([]);
});

it('lists short and common passwords as weak, but not fair ones', async () => {
  const entries = [
    login('Short', 'kwzq'),
    login('Common', 'Password123'),
    login('Fair', 'kwzqhtpvmxr'),
  ];
  expect(titlesIn(await findingsIn(entries, 'weak'))).toEqual(['Short', 'Common']);
});

it('does not rate a PIN as a password', async () => {
  expect(await findingsIn([login('Phone', '1234', { kind: 'pin' })], 'weak')).toEqual([]);
});

it('groups the fields that share a value', async () => {
  const entries = [
    login('A', 'one'),
    login('B', 'two'),
    login('C', 'one'),
    login('D', 'two'),
    login('E', 'one'),
    login('F', 'three'),
  ];

  const reused = await findingsIn(entries, 'reused');

  expect(reused.map(({ subject, group }) => subject.title + group).join(' ')).toBe(
    'A1 C1 E1 B2 D2',
  );
});

it('finds a value reused within one entry', async () => {
  const fields = [STRONG, STRONG].map((value) => roleField('password', value));
  expect(await findingsIn([makeEntry({ fields })], 'reused')).toHaveLength(2);
});

it('takes only identical values as reused', async () => {
  const entries = [login('A', 'kwzq'), login('B', 'Kwzq'), login('C', 'kwzq ')];
  expect(await findingsIn(entries, 'reused')).toEqual([]);
});

it('calls a password old only after 365 days', async () => {
  const entries = [
    login('Exactly', 'a', { valueChangedAt: '2026-01-07T12:00:00.000Z' }),
    login('Over', 'b', { valueChangedAt: '2026-01-07T11:59:59.999Z' }),
  ];
  expect(titlesIn(await findingsIn(entries, 'old'))).toEqual(['Over']);
});
