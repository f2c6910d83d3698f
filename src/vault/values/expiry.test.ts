import { expiryOf, reminderTimes } from './expiry';
import { makeEntry, makeField, roleField } from '../../../test/entries';

// A time written without a zone is local, so these tests hold wherever they run.
const NOW = new Date('2027-01-07T12:00');

function expiring(category, value) {
  return makeEntry({ category, fields: [roleField('expiry', value)] });
}

it.each([
  ['valid', '2027-07-31T23:59'],
  ['soon', '2027-08-01T00:00'],
  ['soon', '2027-08-31T23:59'],
  ['expired', '2027-09-01T00:00'],
])('marks a card that ends in August as %s at %s', (status, time) => {
  expect(expiryOf(expiring('card', '2027-08'), new Date(time))).toEqual({
    status,
    date: '2027-08',
  });
});

it.each([
  ['valid', '2027-02-15T23:59'],
  ['soon', '2027-02-16T00:00'],
  ['soon', '2027-08-15T23:59'],
  ['expired', '2027-08-16T00:00'],
])('marks a document that ends on 15 August as %s at %s', (status, time) => {
  expect(expiryOf(expiring('idDocument', '2027-08-15'), new Date(time)).status).toBe(status);
});

it('begins a warning on the last day of a month that is too short for its day', () => {
  const passport = expiring('idDocument', '2027-08-30');

  expect(expiryOf(passport, new Date('2027-02-28T00:00')).status).toBe('soon');
});

it('reads a date that was stored as typed', async () => {
  expect(expiryOf(expiring('card', '08/26'), NOW)).toEqual({ status: 'expired', date: '2026-08' });
});

it.each([
  ['soon', '2020-04-03T23:59'],
  ['expired', '2020-04-04T00:00'],
])('marks the ambiguous 03/04/2020 as %s at %s, and gives no date', (status, time) => {
  expect(expiryOf(expiring('idDocument', '03/04/2020'), new Date(time))).toEqual({
    status,
    date: null,
  });
});

it('reads a hand-made date that is called an expiry', () => {
  const fields = [makeField({ kind: 'date', label: 'Expiry date', value: '2020-05-02' })];

  expect(expiryOf(makeEntry({ category: 'idDocument', fields }), NOW).status).toBe('expired');
});

describe.each([
  ['an empty date', expiring('card', '')],
  ['a note', expiring('note', '2028-01')],
  ['a deleted card', { ...expiring('card', '2028-01'), deleted: true }],
  [
    'a date that is not called an expiry',
    makeEntry({ category: 'card', fields: [makeField({ kind: 'date', value: '2028-01' })] }),
  ],
])('%s', (_name, entry) => {
  it('has no status', () => {
    expect(expiryOf(entry, NOW)).toBeNull();
  });

  it('has no reminder', async () => {
    expect(await reminderTimes([entry], NOW)).toEqual([]);
  });
});

it('reminds on the morning of each change, soonest first', async () => {
  expect(
    await reminderTimes([expiring('card', '2027-08'), expiring('idDocument', '2027-08-15')], NOW),
  ).toEqual([
    { at: new Date('2027-02-16T09:00'), category: 'idDocument', status: 'soon' },
    { at: new Date('2027-08-01T09:00'), category: 'card', status: 'soon' },
    { at: new Date('2027-08-16T09:00'), category: 'idDocument', status: 'expired' },
    { at: new Date('2027-09-01T09:00'), category: 'card', status: 'expired' },
  ]);
});

it.each([
  ['idDocument', '2029-03-01T09:00'],
  ['other', '2029-08-01T09:00'],
])('reminds of an %s whose expiry is only a month', async (category, warning) => {
  expect(await reminderTimes([expiring(category, '2029-08')], NOW)).toEqual([
    { at: new Date(warning), category, status: 'soon' },
    { at: new Date('2029-09-01T09:00'), category, status: 'expired' },
  ]);
});

it('sets no reminder in the past', async () => {
  expect(await reminderTimes([expiring('card', '2027-01')], NOW)).toMatchObject([
    { status: 'expired' },
  ]);
});

it('reminds once for cards that end in the same month', async () => {
  expect(
    await reminderTimes([expiring('card', '2027-08'), expiring('card', '2027-08')], NOW),
  ).toHaveLength(2);
});

it('keeps the 64 soonest reminders', async () => {
  const cards = Array.from({ length: 50 }, (_, index) => expiring('card', `${2077 - index}-06`));
  const times = await reminderTimes(cards, NOW);
  expect(times).toHaveLength(64);
  expect(times.at(-1).at).toEqual(new Date('2059-07-01T09:00'));
});

it('orders the reminders of one morning the same way whichever entry comes first', async () => {
  const card = expiring('card', '2027-08');
  const passport = expiring('idDocument', '2027-08-31');
  expect(await reminderTimes([card, passport], NOW)).toEqual(
    await reminderTimes([passport, card], NOW),
  );
});

it('holds a card good through its month, even when its date names a day', () => {
  const card = expiring('card', '2027-08-01');

  expect(expiryOf(card, new Date(2027, 7, 31)).status).toBe('soon');
});

describe('the warning for a document that ends on 15 August 2030', () => {
  function document(template, issuedOn) {
    const fields = [roleField('issuedOn', issuedOn), roleField('expiry', '2030-08-15')];
    return makeEntry({ category: 'idDocument', template, fields });
  }

  it.each([
    ['2030-02-16', 'a ten-year passport', document('passport', '2020-08-16')],
    ['2030-02-16', 'a five-year passport', document('passport', '2025-08-16')],
    ['2030-02-16', 'a passport with no date of issue', document('passport', '')],
    ['2030-02-16', 'a passport issued after it ends', document('passport', '2040-08-16')],
    ['2030-02-16', 'a plain document with no date of issue', document(undefined, '')],
    ['2030-02-16', 'a ten-year ID card', document('idCard', '2020-08-16')],
    ['2030-06-16', 'an ID card with no date of issue', document('idCard', '')],
    ['2030-06-16', 'a driving licence with no date of issue', document('drivingLicence', '')],
    ['2030-06-16', 'a two-year permit', document(undefined, '2028-08-16')],
    ['2030-07-16', 'a one-year permit', document(undefined, '2029-08-16')],
    ['2030-07-16', 'a three-month visa', document(undefined, '2030-05-16')],
    ['2030-07-16', 'an insurance card', document('insurance', '')],
  ])('begins on %s for %s', (day, _name, entry) => {
    const midnight = new Date(`${day}T00:00`);

    expect(expiryOf(entry, new Date(midnight.getTime() - 1)).status).toBe('valid');
    expect(expiryOf(entry, midnight).status).toBe('soon');
  });

  it('sets the day of its first reminder', async () => {
    const times = await reminderTimes([document('passport', ''), document('insurance', '')], NOW);

    expect(times.filter(({ status }) => status === 'soon').map(({ at }) => at)).toEqual([
      new Date('2030-02-16T09:00'),
      new Date('2030-07-16T09:00'),
    ]);
  });
});
