import { withDayHeadings } from './deletedList';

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
