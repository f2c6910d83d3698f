import { searchDeletions, withDayHeadings } from './deletedList';
import { pinEntry } from '../../../test/entries';

function deletedAt(localTime) {
  return { replacedAt: new Date(localTime).toISOString() };
}

it('starts a group at each local midnight', () => {
  const evening = deletedAt('2027-01-07T23:59');
  const midnight = deletedAt('2027-01-07T00:00');
  const dayBefore = deletedAt('2027-01-06T23:59');

  expect(withDayHeadings([evening, midnight, dayBefore])).toEqual([
    new Date('2027-01-07T00:00').toISOString(),
    evening,
    midnight,
    new Date('2027-01-06T00:00').toISOString(),
    dayBefore,
  ]);
});

describe('searching', () => {
  const entry = pinEntry('Gym locker', '5590');
  const locker = { id: entry.id, entry };
  const damaged = { id: 'damaged', entry: null };

  it('lists damaged entries too without a query', () => {
    expect(searchDeletions([locker, damaged], '')).toEqual([locker, damaged]);
  });

  it('finds an entry by its title', () => {
    expect(searchDeletions([locker, damaged], 'gym')).toEqual([locker]);
  });

  it('does not look at hidden values', () => {
    expect(searchDeletions([locker], '5590')).toEqual([]);
  });
});
