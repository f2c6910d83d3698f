import { pinEntry } from '../../test/entries';
import { DAY, deleted, keptCiphertexts, save, withValue } from '../../test/history';
import { openVault, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';
import { unlockWithPassword } from '../actions/unlock';
import { pause } from '../lib/slices';
import { VaultLockedError } from '../security/vaultKey';

const safe = pinEntry('Safe', '1111');
const changedSafe = withValue(safe, '2222');

function countInFile({ phone }, ciphertexts) {
  const file = Buffer.from(phone.database.bytes());
  return ciphertexts.filter((ciphertext) => file.includes(ciphertext)).length;
}

describe('erasing', () => {
  it('takes the bytes of one version out of the file, and leaves the others', async () => {
    const app = await openVault({ entries: [safe, changedSafe, safe] });
    const [erased, spared] = await keptCiphertexts(app.phone);

    await app.history.eraseVersion({ number: 1 });

    expect(countInFile(app, [erased])).toBe(0);
    expect(countInFile(app, [spared])).toBe(1);
  });

  it('takes every version of a deleted entry out of the file', async () => {
    const app = await openVault({ entries: [safe, ...deleted(changedSafe)] });
    const ciphertexts = await keptCiphertexts(app.phone);
    const { deletion } = await app.history.read(safe.id);

    await app.history.eraseDeleted([deletion]);

    expect(ciphertexts).toHaveLength(2);
    expect(countInFile(app, ciphertexts)).toBe(0);
  });

  it('spares an entry that came back after it was listed', async () => {
    const app = await openVault({ entries: deleted(safe) });
    const { deletion } = await app.history.read(safe.id);
    await save(app, changedSafe);

    await app.history.eraseDeleted([deletion]);

    expect(await keptCiphertexts(app.phone)).toHaveLength(1);
  });

  it('spares an entry that came back and was deleted anew', async () => {
    const app = await openVault({ entries: deleted(safe) });
    const { deletion } = await app.history.read(safe.id);
    await save(app, changedSafe);
    await app.vault.remove(safe.id);

    await app.history.eraseDeleted([deletion]);

    expect(await keptCiphertexts(app.phone)).toHaveLength(2);
  });
});

describe('the sweep', () => {
  async function vaultWithExpiredEntry() {
    const app = await openVault({ entries: [...deleted(safe), pinEntry('Bike', '3333')] });
    await app.history.sweep();
    app.phone.clock.advance(31 * DAY);
    return restart(app);
  }

  it('runs after unlocking', async () => {
    const app = await reopen(await vaultWithExpiredEntry());

    await pause();

    expect(await keptCiphertexts(app.phone)).toEqual([]);
  });

  it('spares a deleted entry when the date is a year ahead', async () => {
    const app = await openVault({ entries: deleted(safe) });
    app.phone.clock.shiftDate(365 * DAY);

    await (await reopen(app)).history.sweep();

    expect(await keptCiphertexts(app.phone)).toHaveLength(1);
  });

  it('spares an entry that was deleted while the date was a year behind', async () => {
    const app = await openVault({ entries: [safe] });
    app.phone.clock.shiftDate(-365 * DAY);
    await app.vault.remove(safe.id);
    app.phone.clock.shiftDate(365 * DAY);

    await (await reopen(app)).history.sweep();

    expect(await keptCiphertexts(app.phone)).toHaveLength(1);
  });

  it('adds up the days before and after a reboot', async () => {
    const app = await openVault({ entries: deleted(safe) });
    app.phone.clock.advance(20 * DAY);
    await app.history.sweep();
    app.phone.clock.reboot();
    app.phone.clock.advance(11 * DAY);

    await (await reopen(app)).history.sweep();

    expect(await keptCiphertexts(app.phone)).toEqual([]);
  });

  it('erases in time on a phone that is rebooted between weekly uses', async () => {
    const app = await openVault({ entries: deleted(safe) });

    for (let week = 0; week < 6; week += 1) {
      app.phone.clock.advance(7 * DAY);
      app.phone.clock.reboot();
      await app.history.sweep();
    }

    expect(await keptCiphertexts(app.phone)).toEqual([]);
  });

  it('leaves the vault usable when the disk is full', async () => {
    const app = await vaultWithExpiredEntry();
    app.phone.faults.fillDisk();

    await unlockWithPassword(app, PASSWORD);
    await app.vault.whenLoaded();
    await pause();

    expect(titlesOf(app)).toEqual(['Bike']);
  });
});

it('reads no version while the vault is locked', async () => {
  const app = await openVault({ entries: [safe, changedSafe] });

  app.session.lock('user');

  await expect(app.history.read(safe.id)).rejects.toThrow(VaultLockedError);
});
