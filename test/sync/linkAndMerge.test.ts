import { changePassword } from '../../src/actions/changePassword';
import { link } from '../../src/actions/link';
import { turnOnSync } from '../../src/actions/sync';
import { unlockWithPassword } from '../../src/actions/unlock';
import { VaultLockedError } from '../../src/security/vaultKey';
import { selectSealed } from '../../src/vault/storage/entryRows';
import { openEntry } from '../../src/vault/storage/sealedEntry';
import {
  deviceWithVault,
  duringNext,
  edit,
  invite,
  linkTo,
  NETWORKS,
  reopenDevice,
  sortedTitles,
  syncedPhone,
  syncInTurn,
  whileStoringNextPage,
} from '../devices';
import { pinEntry } from '../entries';
import { PASSWORD, restart } from '../stores';

const HOST_PASSWORD = 'the other master password';
const safe = pinEntry('Safe', '4821');
const bike = pinEntry('Bike', '0077');

const AS_BEFORE = { [PASSWORD]: ['Bike'] };
const LINKED = { [HOST_PASSWORD]: ['Bike', 'Safe'] };

/** Two vaults, each with its own key, password and entries. */
async function twoVaults(guestOptions = {}) {
  const { server, phone: host } = await syncedPhone({ entries: [safe] });
  await changePassword(host, PASSWORD, HOST_PASSWORD);
  const guest = await deviceWithVault(server, { entries: [bike], ...guestOptions });
  const invitation = await invite(host, guest);
  const linkGuest = (password = HOST_PASSWORD, ownPassword = PASSWORD) =>
    link(guest, invitation, password, { ownPassword });
  return { host, guest, linkGuest };
}

/** After a restart: the titles that each password opens. */
async function titlesByPassword(device) {
  const opened = {};
  for (const password of [PASSWORD, HOST_PASSWORD]) {
    const app = await restart(device);
    if (!(await unlockWithPassword(app, password))) continue;
    await app.vault.whenLoaded();
    opened[password] = [...sortedTitles(app), ...app.vault.getState().damagedIds];
  }
  return opened;
}

it("opens the merged vault with the other device's password only", async () => {
  const { guest, linkGuest } = await twoVaults();

  await linkGuest();

  expect(await titlesByPassword(guest)).toEqual(LINKED);
});

it("sends this device's entries to the other", async () => {
  const { host, guest, linkGuest } = await twoVaults();

  await linkGuest();
  await syncInTurn(guest, host);

  expect(sortedTitles(host)).toEqual(['Bike', 'Safe']);
});

it('brings along entries that were synced to another space', async () => {
  const { host, guest } = await twoVaults();
  await turnOnSync(guest);
  await guest.sync.whenIdle();

  await linkTo(host, guest, HOST_PASSWORD);
  await syncInTurn(host);

  expect(sortedTitles(host)).toEqual(['Bike', 'Safe']);
});

it('does not double the entries of a phone that was restored from a backup', async () => {
  const { host, guest, linkGuest } = await twoVaults({ entries: [safe] });

  await linkGuest();
  await syncInTurn(guest, host);

  expect([sortedTitles(guest), sortedTitles(host)]).toEqual([['Safe'], ['Safe']]);
});

it('keeps earlier versions readable', async () => {
  const { guest, linkGuest } = await twoVaults();
  await edit(guest, bike.id, { title: 'New bike' });

  await linkGuest();

  const [kept] = await selectSealed(guest.phone.database, 'SELECT * FROM keptVersions');
  expect((await openEntry(guest.session.vault().key, kept)).entry.title).toBe('Bike');
});

it('removes the old key from the keychain, and offers biometrics again', async () => {
  const { guest, linkGuest } = await twoVaults({ withBiometrics: true });

  await linkGuest();

  expect(await guest.phone.keychain.read('')).toBeNull();
  expect(guest.settings.getState()).toMatchObject({
    biometricEnabled: false,
    biometricVoided: true,
  });
});

it('keeps the edit that was set aside', async () => {
  const { guest, linkGuest } = await twoVaults();
  guest.editor.startNew('pin');
  guest.editor.setTitle('Half typed');
  await guest.editor.setAside();

  await linkGuest();

  const { editor } = await reopenDevice(guest, HOST_PASSWORD);
  expect(editor.getState().draft.title).toBe('Half typed');
});

it('leaves one password that opens a whole vault, whichever write fails', async () => {
  for (let nth = 1, wasReached = true; wasReached; nth += 1) {
    const { guest, linkGuest } = await twoVaults();
    const { faults } = guest.phone;
    const failingWrite = faults.writes.length + nth;
    faults.failWrite(nth);

    await linkGuest().catch(() => undefined);

    wasReached = faults.writes.length >= failingWrite;
    guest.line.carry = NETWORKS.offline;
    expect([AS_BEFORE, LINKED]).toContainEqual(await titlesByPassword(guest));
  }
});

it('changes nothing when the vault locks during the first pull', async () => {
  const { guest, linkGuest } = await twoVaults();
  duringNext('GET', guest, () => guest.session.lock('app'));

  await expect(linkGuest()).rejects.toThrow();

  expect(await titlesByPassword(guest)).toEqual(AS_BEFORE);
});

it("takes this device's own password too", async () => {
  const { guest, linkGuest } = await twoVaults();

  expect(await linkGuest(HOST_PASSWORD, 'not the password')).toBe(false);
  expect(await titlesByPassword(guest)).toEqual(AS_BEFORE);
});

it('leaves the database free while it downloads', async () => {
  const { guest, linkGuest } = await twoVaults();
  duringNext('GET', guest, () => guest.vault.remove(bike.id));

  await linkGuest();

  expect(sortedTitles(guest)).toEqual(['Safe']);
});

it('refuses a change that was queued under the old key', async () => {
  const { guest, linkGuest } = await twoVaults();
  let outcome;
  whileStoringNextPage(guest, () => {
    outcome = guest.vault.remove(bike.id).catch((error) => error);
  });

  await linkGuest();

  expect(await outcome).toBeInstanceOf(VaultLockedError);
});

describe('the delay after wrong passwords', () => {
  it("holds for the other vault's password too", async () => {
    const { linkGuest } = await twoVaults();
    for (let attempt = 0; attempt < 5; attempt += 1) await linkGuest('not the password');

    expect(await linkGuest()).toBe(false);
  });

  it("is not reset by knowing the other vault's password", async () => {
    const { guest, linkGuest } = await twoVaults();
    await guest.settings.record({ failedAttempts: 3 });

    await linkGuest(HOST_PASSWORD, 'not the password');

    expect(guest.settings.getState().failedAttempts).toBe(4);
  });
});
