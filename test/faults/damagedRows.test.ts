import { sweepDeletions } from '../../src/vault/history/deletions';
import { damage } from '../backups';
import { pinEntry } from '../entries';
import { DAY, deleted, keptCiphertexts, save, withValue } from '../history';
import { openVault } from '../stores';

const safe = pinEntry('Safe', '1111');
const changedSafe = withValue(safe, '2222');
const [, tombstone] = deleted(safe);

it.each([
  ['another version', changedSafe],
  ['a tombstone', tombstone],
])('sets a damaged row aside when %s replaces it', async (_, replacement) => {
  const app = await openVault({ entries: [safe] });
  await damage(app.phone, safe);
  const [{ ciphertext }] = await app.phone.database.all('SELECT ciphertext FROM entries');

  await save(app, replacement);

  expect(await keptCiphertexts(app.phone)).toEqual([Buffer.from(ciphertext)]);
});

it("counts the 30 days of a damaged entry's versions from its deletion", async () => {
  const app = await openVault({ entries: [safe, changedSafe] });
  await damage(app.phone, safe);
  app.phone.clock.advance(100 * DAY);
  await save(app, tombstone);

  await sweepDeletions(app.session.vault().database, app.phone.clock.now(), 100 * DAY);

  expect((await app.history.read(safe.id)).earlier).toMatchObject([{ entry: safe }]);
});
