import { changePassword } from './changePassword';
import { eraseVault } from './eraseVault';
import { mergeBackup } from './importBackup';
import { repairVault } from './repair';
import { backupOf } from '../../test/backups';
import { reopenAndCheck, zeroRootPage } from '../../test/damage';
import { deviceWithVault, linkTo, syncedPhone, syncInTurn, whileOffline } from '../../test/devices';
import { editInEditor, linesOf } from '../../test/editing';
import { pinEntry } from '../../test/entries';
import { deleted, save } from '../../test/history';
import { openVault, PASSWORD, reopen, titlesOf } from '../../test/stores';
import { VaultDamagedError } from '../vault/storage/database';

const safe = pinEntry('Safe', '1111');
const SET_ASIDE = 'damaged-1-vault.db';

/** Its only page of entries is gone. The version before the last edit is still kept. */
async function losingEntries(app) {
  await editInEditor(app, safe.id, { pin: '2222' });
  await app.sync.whenIdle();
  await zeroRootPage(app.phone, 'entries');
  return reopenAndCheck(app);
}

const damagedVault = async () =>
  losingEntries(await openVault({ entries: [safe, pinEntry('Bike', '0042')] }));

it('writes nothing to a damaged file', async () => {
  const app = await damagedVault();

  await expect(save(app, safe)).rejects.toThrow(VaultDamagedError);
});

it('refills an entry from its kept version, and says what is still missing', async () => {
  const app = await damagedVault();

  expect(await repairVault(app)).toEqual({ fromVersions: [safe], fromSync: 0, missing: 1 });
});

it('refills from sync, whose later version replaces the kept one with no copy', async () => {
  const { phone } = await syncedPhone({ entries: [safe, pinEntry('Bike', '0042')] });
  const app = await losingEntries(phone);

  expect(await repairVault(app)).toEqual({ fromVersions: [], fromSync: 2, missing: 0 });
  expect(linesOf(app)).toEqual(['Bike: 0042', 'Safe: 2222']);
});

it('counts later edits under a new ID, so that they cannot hide the synced version', async () => {
  const { phone } = await syncedPhone({ entries: [safe] });
  const app = { ...(await losingEntries(phone)), line: phone.line };
  await whileOffline([app], async () => {
    await repairVault(app);
    for (const pin of ['3333', '4444']) await editInEditor(app, safe.id, { pin });
  });

  await syncInTurn(app);

  expect(linesOf(app)).toEqual(['Safe (conflict): 2222', 'Safe: 4444']);
});

it('leaves a deleted entry in Recently deleted', async () => {
  const app = await losingEntries(
    await openVault({ entries: [safe, ...deleted(pinEntry('Old', '1'))] }),
  );

  await repairVault(app);
  await app.recentlyDeleted.refresh();

  expect(titlesOf(app)).toEqual(['Safe']);
  expect(app.recentlyDeleted.getState().deletions).toMatchObject([{ entry: { title: 'Old' } }]);
});

it('stays linked when the page with the vault ID is lost', async () => {
  const { phone } = await syncedPhone({ entries: [safe] });
  await zeroRootPage(phone.phone, 'slots');
  const app = await reopenAndCheck(phone);

  await repairVault(app);

  expect(app.sync.getState()).toMatchObject({ hasSpace: true, lastResult: 'succeeded' });
});

it('takes a backup afterwards', async () => {
  const app = await damagedVault();
  await repairVault(app);

  await mergeBackup(app, backupOf([pinEntry('Bike', '0042')]));

  expect(linesOf(await reopen(app))).toEqual(['Bike: 0042', 'Safe: 1111']);
});

describe('the damaged file', () => {
  it('is set aside unchanged, and a second one does not replace it', async () => {
    const app = await damagedVault();
    const damaged = app.phone.database.bytes();
    await repairVault(app);

    await repairVault(await losingEntries(app));

    expect(await app.phone.databases.list()).toHaveLength(3);
    expect(Buffer.compare(await app.phone.databases.read(SET_ASIDE), damaged)).toBe(0);
  });

  it.each([
    ['the vault is deleted', (app) => eraseVault(app, PASSWORD)],
    ['the password changes', (app) => changePassword(app, PASSWORD, 'a new master password')],
  ])('goes when %s', async (_, act) => {
    const app = await damagedVault();
    await repairVault(app);

    await act(app);

    expect(await app.phone.databases.list()).toEqual(['vault.db']);
  });

  it('stays when a change of password fails', async () => {
    const app = await damagedVault();
    await repairVault(app);
    app.phone.faults.fillDisk();

    await expect(changePassword(app, PASSWORD, 'a new master password')).rejects.toThrow('disk');

    expect(await app.phone.databases.list()).toContain(SET_ASIDE);
  });

  it('goes when linking changes the key', async () => {
    const { server, phone } = await syncedPhone();
    const app = await losingEntries(await deviceWithVault(server, { entries: [safe] }));
    await repairVault(app);

    await linkTo(phone, app);

    expect(await app.phone.databases.list()).toEqual(['vault.db']);
  });
});
