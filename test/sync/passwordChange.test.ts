import { adoptPassword, changePassword } from '../../src/actions/changePassword';
import { secondsToWait } from '../../src/actions/checkPassword';
import { unlockWithPassword } from '../../src/actions/unlock';
import { linkedPair, NETWORKS, reopenDevice, syncInTurn, whileOffline } from '../devices';
import { openVault, PASSWORD, restart } from '../stores';

const NEW_PASSWORD = 'a newer master password';

async function afterChangeOnPhone() {
  const { phone, tablet } = await linkedPair();
  await changePassword(phone, PASSWORD, NEW_PASSWORD);
  await phone.sync.whenIdle();
  await syncInTurn(tablet);
  const adopt = (password) => adoptPassword(tablet, tablet.sync.getState().newerMeta, password);
  return { phone, tablet, adopt };
}

it('keeps the old password, and asks again after each unlock, even offline', async () => {
  const { phone, tablet } = await afterChangeOnPhone();
  tablet.line.carry = NETWORKS.offline;

  const reopened = await reopenDevice(tablet, PASSWORD);

  expect(reopened.sync.getState().newerMeta).toEqual(phone.session.meta());
});

it('takes over the new password once it is typed', async () => {
  const { tablet, adopt } = await afterChangeOnPhone();

  await adopt(NEW_PASSWORD);

  const app = await restart(tablet);
  expect(await unlockWithPassword(app, PASSWORD)).toBe(false);
  expect(await unlockWithPassword(app, NEW_PASSWORD)).toBe(true);
});

it("counts wrong guesses towards this device's delay", async () => {
  const { tablet, adopt } = await afterChangeOnPhone();

  for (let attempt = 0; attempt < 5; attempt += 1) await adopt('not the password');

  expect(secondsToWait(tablet)).toBe(30);
  expect(await adopt(NEW_PASSWORD)).toBe(false);
});

it('refuses a VaultMeta that wraps another key', async () => {
  const [own, other] = [await openVault(), await openVault()];

  expect(await adoptPassword(own, other.session.meta(), PASSWORD)).toBe(false);
});

it('asks only the earlier device when both changed their password', async () => {
  const { phone, tablet } = await linkedPair();
  phone.phone.clock.advance(60_000);
  await whileOffline([phone, tablet], async () => {
    await changePassword(phone, PASSWORD, 'the later password');
    await changePassword(tablet, PASSWORD, 'the earlier password');
  });

  await syncInTurn(tablet, phone, tablet);

  expect(phone.sync.getState().newerMeta).toBeNull();
  expect(tablet.sync.getState().newerMeta).toEqual(phone.session.meta());
});

it('lets a later change win over two earlier ones that were never adopted', async () => {
  const { phone, tablet } = await afterChangeOnPhone();
  await changePassword(phone, NEW_PASSWORD, 'a second new password');
  await syncInTurn(phone, tablet);

  await changePassword(tablet, PASSWORD, 'the latest password');
  await syncInTurn(tablet, phone);

  expect(phone.sync.getState().newerMeta).toEqual(tablet.session.meta());
});
