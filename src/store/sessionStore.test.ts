import { pinEntry } from '../../test/entries';
import { createPhone } from '../../test/phone';
import { quickCrypto } from '../../test/phone/crypto';
import { launchStores, openVault, PASSWORD, reopen, restart, titlesOf } from '../../test/stores';
import { createVault } from '../actions/createVault';
import { unlockWithPassword } from '../actions/unlock';

const phaseOf = (app) => app.session.getState().phase;
const vaultWithPin = (options) => openVault({ entries: [pinEntry('Bike', '0042')], ...options });

describe('starting', () => {
  it('finds no vault on a new phone', async () => {
    expect(phaseOf(await launchStores(createPhone()))).toBe('noVault');
  });

  it('comes up locked when there is a vault', async () => {
    expect(phaseOf(await restart(await openVault()))).toBe('locked');
  });

  it('fails, and offers no new vault, when the file is from a newer release', async () => {
    const app = await vaultWithPin();
    await app.phone.database.exec('PRAGMA user_version = 99');

    expect(phaseOf(await restart(app))).toBe('failed');
  });

  it('opens the vault on a full disk', async () => {
    const app = await vaultWithPin();
    app.phone.faults.fillDisk();

    expect(titlesOf(await reopen(app))).toEqual(['Bike']);
  });
});

describe('a database that arrives on another phone without its settings', () => {
  async function moveToNewPhone(app) {
    const phone = createPhone({ crypto: quickCrypto });
    phone.database.replaceWith(app.phone.database.bytes());
    return reopen({ phone });
  }

  it('opens with the password', async () => {
    expect(titlesOf(await moveToNewPhone(await vaultWithPin()))).toEqual(['Bike']);
  });

  it('gets a device ID of its own', async () => {
    const app = await vaultWithPin();

    const moved = await moveToNewPhone(app);

    expect(moved.session.vault().deviceId.current()).not.toBe(
      app.session.vault().deviceId.current(),
    );
  });
});

it('keeps its device ID across a restart', async () => {
  const app = await openVault();
  const deviceId = app.session.vault().deviceId.current();

  expect((await reopen(app)).session.vault().deviceId.current()).toBe(deviceId);
});

it('never creates a vault over another', async () => {
  const app = await vaultWithPin();

  await expect(createVault(app, 'another password')).rejects.toThrow();

  expect(titlesOf(await reopen(app))).toEqual(['Bike']);
});

it('zeroes the key on lock', async () => {
  const app = await openVault();
  const bytes = app.session.vault().key.bytes();

  app.session.lock('user');

  expect(bytes).toEqual(new Uint8Array(32));
});

it('throws away an unlock that finishes after a lock', async () => {
  const app = await restart(await openVault());
  const unlocking = unlockWithPassword(app, PASSWORD);

  app.session.lock('app');
  await unlocking;

  expect(phaseOf(app)).toBe('locked');
});

describe('erasing', () => {
  it('leaves no vault', async () => {
    const app = await vaultWithPin();

    await app.session.erase();

    expect(phaseOf(await restart(app))).toBe('noVault');
  });

  it('removes the key from the keychain', async () => {
    const app = await vaultWithPin({ withBiometrics: true });

    await app.session.erase();
    await new Promise(setImmediate);

    expect(app.phone.keychain.secret()).toBeNull();
  });

  it("resets the vault's settings and keeps the user's others", async () => {
    const app = await openVault({ settings: { autoLockSeconds: 300, diagnosticsEnabled: false } });

    await app.session.erase();

    expect(app.settings.getState()).toMatchObject({
      autoLockSeconds: 60,
      diagnosticsEnabled: false,
    });
  });
});
