import { changePassword } from '../../src/actions/changePassword';
import { claimCode } from '../../src/actions/link';
import { eraseSyncedCopy, turnOnSync } from '../../src/actions/sync';
import {
  deviceWithVault,
  edit,
  linkedPair,
  newDevice,
  reopenDevice,
  rescue,
  rescueCodeOn,
  syncedPhone,
  syncInTurn,
} from '../devices';
import { linesOf } from '../editing';
import { pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD, titlesOf } from '../stores';

const NEW_PASSWORD = 'a new master password';
const safe = pinEntry('Safe', '4821');

async function phoneWithCode() {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  return { server, phone, code: await rescueCodeOn(phone) };
}

it('brings everything to a new phone, with no other device and no plan', async () => {
  const { server, phone, code } = await phoneWithCode();
  await edit(phone, safe.id, { title: 'Last edit' });
  phone.phone.kill();

  const rescued = await rescue(await newDevice(server, { hasPurchase: false }), code);

  expect(linesOf(rescued)).toEqual(['Last edit: 4821']);
});

it('opens nothing without the master password', async () => {
  const { server, code } = await phoneWithCode();

  const stranger = await rescue(await newDevice(server), code, 'a guess');

  expect(stranger.session.getState().phase).toBe('noVault');
});

it('is shown again only for the master password', async () => {
  const { phone } = await syncedPhone();

  expect(await rescueCodeOn(await reopenDevice(phone), 'a guess')).toBeNull();
});

it('is the same on every linked device', async () => {
  const { phone, tablet } = await linkedPair();

  expect(await rescueCodeOn(tablet)).toBe(await rescueCodeOn(phone));
});

it('follows a change of password, on a lapsed plan too', async () => {
  const { server, phone, code } = await phoneWithCode();
  phone.phone.billing.lapse();
  await phone.plan.refresh();

  await changePassword(phone, PASSWORD, NEW_PASSWORD);
  await phone.sync.whenIdle();

  expect(titlesOf(await rescue(await newDevice(server), code, NEW_PASSWORD))).toEqual(['Safe']);
});

it('is not set back by a device that still has the old password', async () => {
  const { server, phone, tablet } = await linkedPair([safe]);
  const code = await rescueCodeOn(phone);
  await changePassword(phone, PASSWORD, NEW_PASSWORD);
  await phone.sync.whenIdle();
  tablet.phone.billing.lapse();
  await tablet.plan.refresh();

  await reopenDevice(tablet);

  expect(titlesOf(await rescue(await newDevice(server), code, NEW_PASSWORD))).toEqual(['Safe']);
});

it('works again once a device has refilled an expired space', async () => {
  const { server, phone, code } = await phoneWithCode();
  await server.expireSpaces();

  await syncInTurn(phone);

  expect(titlesOf(await rescue(await newDevice(server), code))).toEqual(['Safe']);
});

it('stops working once the synced copy is erased', async () => {
  const { server, phone, code } = await phoneWithCode();

  await eraseSyncedCopy(phone, { password: PASSWORD });

  expect(await claimCode(await newDevice(server), code)).toBe('unknownRescueCode');
});

it('still syncs, but promises no rescue, with a server that keeps no records', async () => {
  const phone = await deviceWithVault(createFakeSyncServer());
  const notFound = { status: 404, headers: {}, body: { error: 'There is no such route.' } };
  phone.line.carry = async ({ path }, deliver) =>
    path.startsWith('/rescue') ? notFound : deliver();

  await turnOnSync(phone);
  await phone.sync.whenIdle();

  expect(phone.sync.getState()).toMatchObject({ lastResult: 'succeeded', isRescuable: false });
});
