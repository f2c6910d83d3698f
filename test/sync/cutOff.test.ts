import { changePasswordAndCutOff } from '../../src/actions/changePassword';
import { cutOffOtherDevices } from '../../src/actions/cutOff';
import { claimCode } from '../../src/actions/link';
import { unlockWithBiometrics } from '../../src/actions/unlock';
import {
  blobOf,
  edit,
  linkedPair,
  linkTo,
  NETWORKS,
  newDevice,
  reopenDevice,
  rescue,
  rescueCodeOn,
  sortedTitles,
  syncedPhone,
  syncInTurn,
  whileOffline,
} from '../devices';
import { editInEditor, linesOf, star } from '../editing';
import { pinEntry } from '../entries';
import { save } from '../history';
import { PASSWORD, reopen, restart, titlesOf } from '../stores';

const NEW_PASSWORD = 'a new master password';
const safe = pinEntry('Safe', '4821');

it('takes the last changes along, and gives the other device nothing new', async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await edit(tablet, safe.id, { title: 'Last edit' });

  await cutOffOtherDevices(phone, PASSWORD);
  await save(phone, pinEntry('New', '0042'));
  await syncInTurn(phone, tablet);

  expect(sortedTitles(phone)).toEqual(['Last edit', 'New']);
  expect(sortedTitles(tablet)).toEqual(['Last edit']);
  expect(tablet.sync.getState().wasUnlinked).toBe(true);
});

it('makes a new vault key', async () => {
  const { phone, tablet } = await linkedPair();

  await cutOffOtherDevices(phone, PASSWORD);

  expect(phone.session.vault().key.bytes()).not.toEqual(tablet.session.vault().key.bytes());
});

it('takes the master password', async () => {
  const { phone } = await syncedPhone();

  expect(await cutOffOtherDevices(phone, 'a guess')).toBe('wrongPassword');
});

it('voids the old rescue code and shows one that works, with no plan', async () => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  const oldCode = await rescueCodeOn(phone);
  phone.phone.billing.lapse();
  await phone.plan.refresh();

  await cutOffOtherDevices(phone, PASSWORD);
  await phone.sync.whenIdle();

  const next = await newDevice(server);
  expect(await claimCode(next, oldCode)).toBe('unknownRescueCode');
  expect(titlesOf(await rescue(next, phone.sync.getState().rescueCode))).toEqual(['Safe']);
});

it('keeps biometrics working', async () => {
  const { phone } = await syncedPhone({ withBiometrics: true });

  await cutOffOtherDevices(phone, PASSWORD);

  expect(await unlockWithBiometrics(await restart(phone))).toBe(true);
});

it.each(['/blobs/', '/rescue'])(
  'erases the old space only after its PUT to %s, which it resumes',
  async (path) => {
    const { phone, tablet } = await linkedPair([safe]);
    phone.line.carry = (request, deliver) =>
      request.path.startsWith(path) ? NETWORKS.offline() : deliver();
    await cutOffOtherDevices(phone, PASSWORD);
    await syncInTurn(phone, tablet);
    expect(tablet.sync.getState().hasSpace).toBe(true);

    phone.line.carry = NETWORKS.online;
    await syncInTurn(await reopenDevice(phone), tablet);

    expect(tablet.sync.getState().hasSpace).toBe(false);
  },
);

it('takes a device back that is added again, with its offline changes and no copy', async () => {
  const bike = pinEntry('Bike', '0042');
  const { phone, tablet } = await linkedPair([safe, bike]);
  await whileOffline([tablet], async () => {
    await star(tablet, safe.id);
    await editInEditor(tablet, bike.id, { pin: '1111' });
  });
  await cutOffOtherDevices(phone, PASSWORD);
  await editInEditor(phone, safe.id, { pin: '2222' });

  await linkTo(phone, tablet);
  await syncInTurn(phone);

  expect(linesOf(phone)).toEqual(['Bike: 1111', 'Safe: 2222']);
});

it('never sends a new password to the old space', async () => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  const { authorization } = server.requests.find(({ path }) => path === '/blobs').headers;
  server.requests.length = 0;

  await changePasswordAndCutOff(phone, PASSWORD, NEW_PASSWORD);
  await phone.sync.whenIdle();

  const toOldSpace = server.requests.filter(
    ({ headers }) => headers?.authorization === authorization,
  );
  expect(toOldSpace.map(({ method }) => method)).toEqual(['GET', 'DELETE']);
  expect(titlesOf(await reopen(phone, NEW_PASSWORD))).toEqual(['Safe']);
});

it('names an entry that it cannot take along, and stops when the user says no', async () => {
  const { server, phone, tablet } = await linkedPair();
  await save(tablet, safe);
  await tablet.sync.whenIdle();
  server.overwriteBlob({ ...blobOf(server, safe.id), revision: 99 });
  const mayLeaveBehind = jest.fn(async () => false);

  expect(await cutOffOtherDevices(phone, PASSWORD, { mayLeaveBehind })).toBe('declined');
  expect(mayLeaveBehind).toHaveBeenCalledWith({ entryIds: [safe.id], files: [] });
});
