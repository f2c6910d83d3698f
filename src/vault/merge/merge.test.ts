import { merge } from './merge';
import { makeEntry, roleField } from '../../../test/entries';

const EARLIER = '2031-01-01T10:00:00.000Z';
const LATER = '2031-01-01T11:00:00.000Z';
const base = makeEntry({ title: 'Safe', revision: 2, updatedAt: EARLIER });
const resolve = (ours, theirs) => merge({ ...base, ...ours }, { ...base, ...theirs });

it('lets the higher revision win over the later time', () => {
  const { winner } = resolve({ title: 'Ours', revision: 3 }, { updatedAt: LATER });

  expect(winner).toMatchObject({ title: 'Ours', revision: 3 });
});

it('lets the later time win between equal revisions', () => {
  expect(resolve({ title: 'Ours', updatedAt: LATER }, {}).winner.title).toBe('Ours');
});

it('lets theirs win a tie', () => {
  expect(resolve({ title: 'Ours' }, { title: 'Theirs' }).winner.title).toBe('Theirs');
});

it('names the loser', () => {
  expect(resolve({ title: 'Ours' }, {}).loser.title).toBe('Ours');
});

it('keeps an edit that loses to a deletion', () => {
  expect(resolve({}, { deleted: true, revision: 5 }).loser.title).toBe('Safe');
});

it('makes no copy of a deletion', () => {
  expect(resolve({ deleted: true }, { revision: 5 }).loser).toBeNull();
});

describe('codes ticked on both sides', () => {
  const codes = roleField('recoveryCodes', 'aaaa-1111\nbbbb-2222');
  const ticked = (code) => ({ fields: [{ ...codes, usedCodes: [code] }] });
  const { winner, loser } = resolve(ticked('aaaa-1111'), ticked('bbbb-2222'));

  it('both stay ticked', () => {
    expect(winner.fields[0].usedCodes.sort()).toEqual(['aaaa-1111', 'bbbb-2222']);
  });

  it('make no copy', () => {
    expect(loser).toBeNull();
  });
});

it('hides on both sides a field that either hides', () => {
  const username = roleField('username', 'anna');

  const { winner, loser } = resolve(
    { fields: [{ ...username, hidden: true }] },
    { title: 'Theirs', fields: [username] },
  );

  expect([winner, loser]).toMatchObject([
    { fields: [{ hidden: true }] },
    { fields: [{ hidden: true }] },
  ]);
});
