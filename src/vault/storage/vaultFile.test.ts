import { zeroRootPage } from '../../../test/damage';
import { syncedPhone } from '../../../test/devices';
import { pinEntry } from '../../../test/entries';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../../../test/stores';
import { changePassword } from '../../actions/changePassword';
import { createVault } from '../../actions/createVault';

const vaultWithPin = () => openVault({ entries: [pinEntry('Bike', '0042')] });

const DAMAGE_TO_ONE_COPY = {
  'the page of the first copy is zeroed': ({ phone }) => zeroRootPage(phone, 'slots'),
  'the page of the second copy is zeroed': ({ phone }) => zeroRootPage(phone, 'metaCopy'),
  'the first copy has another salt': (app) => alterSalt(app, 'slots'),
  'the second copy has another salt': (app) => alterSalt(app, 'metaCopy'),
};

function alterSalt({ phone, session }, table) {
  const statement = `UPDATE ${table} SET value = CAST(replace(value, ?, 'AAAA') AS BLOB)`;
  return phone.database.run(statement, [session.meta().salt]);
}

it.each(Object.entries(DAMAGE_TO_ONE_COPY))('opens when %s', async (_, spoil) => {
  const app = await vaultWithPin();

  await spoil(app);

  expect(titlesOf(await reopen(app))).toEqual(['Bike']);
});

it('mends a damaged copy of the keys at the next start', async () => {
  const app = await vaultWithPin();
  await alterSalt(app, 'metaCopy');

  await alterSalt(await restart(app), 'slots');

  expect(titlesOf(await reopen(app))).toEqual(['Bike']);
});

it('keeps a file that has lost both copies, also once there is a new vault', async () => {
  const app = await vaultWithPin();
  await app.phone.database.exec('DELETE FROM slots; DELETE FROM metaCopy');
  const keyless = app.phone.database.bytes();

  await createVault(await restart(app), PASSWORD);

  expect(Buffer.compare(await app.phone.databases.read('damaged-1-vault.db'), keyless)).toBe(0);
});

it("changes the password although sync's slot is damaged", async () => {
  const { phone } = await syncedPhone();
  await phone.phone.database.run("UPDATE slots SET value = x'7b' WHERE name = 'syncState'");

  expect(await changePassword(phone, PASSWORD, 'a new master password')).toBe('done');
});
