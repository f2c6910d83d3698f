import { daysLeft, sweepDeletions } from './deletions';
import { manyEntries, pinEntry } from '../../../test/entries';
import { DAY, deleted, keptCiphertexts, withValue } from '../../../test/history';
import { openVault } from '../../../test/stores';

const safe = pinEntry('Safe', '1111');
const changedSafe = withValue(safe, '2222');

function sweepAfter(days, { phone, session }) {
  phone.clock.advance(days * DAY);
  return sweepDeletions(session.vault().database, phone.clock.now(), days * DAY);
}

it('keeps a deleted entry through its thirtieth day', async () => {
  const app = await openVault({ entries: deleted(safe) });

  await sweepAfter(29.9, app);

  expect(await keptCiphertexts(app.phone)).toHaveLength(1);
});

it('erases all versions of a deleted entry after 30 days', async () => {
  const app = await openVault({ entries: [safe, ...deleted(changedSafe)] });

  await sweepAfter(30, app);

  expect(await keptCiphertexts(app.phone)).toEqual([]);
});

it('keeps old versions for as long as their deleted entry', async () => {
  const app = await openVault({ entries: [safe, changedSafe] });
  app.phone.clock.advance(100 * DAY);
  await app.vault.remove(safe.id);

  await sweepAfter(29, app);

  expect(await keptCiphertexts(app.phone)).toHaveLength(2);
});

it('counts from when this device saw the deletion, not from when it was made', async () => {
  const app = await openVault({
    entries: deleted({ ...safe, updatedAt: '2020-01-01T00:00:00.000Z' }),
  });

  await sweepAfter(29, app);

  expect(await keptCiphertexts(app.phone)).toHaveLength(1);
});

it('never expires an entry that is live again', async () => {
  const app = await openVault({ entries: [...deleted(safe), changedSafe] });

  await sweepAfter(365, app);

  expect(await keptCiphertexts(app.phone)).toHaveLength(1);
});

it('erases hundreds of expired entries in one sweep', async () => {
  const app = await openVault({ entries: manyEntries(250).flatMap(deleted) });

  await sweepAfter(31, app);

  expect(await keptCiphertexts(app.phone)).toEqual([]);
});

it.each([
  [0, 30],
  [0.5, 30],
  [29.9, 1],
  [31, 0],
])('says after %d days that %d are left', (days, left) => {
  const replacedAt = '2027-03-15T12:00:00.000Z';

  expect(daysLeft({ replacedAt }, new Date(Date.parse(replacedAt) + days * DAY))).toBe(left);
});
