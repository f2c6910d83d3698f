import { createClock } from '../../dev/standIns/clock';
import { link } from '../../src/actions/link';
import { offerLink } from '../../src/actions/offerLink';
import { turnOnSync } from '../../src/actions/sync';
import { SyncUnavailableError } from '../../src/sync/connection';
import { claimInvitation } from '../../src/sync/invitation';
import { PAIRING_LIFETIME_MS } from '../../src/sync/wire';
import {
  deviceWithVault,
  edit,
  eventsSent,
  invite,
  linkTo,
  linkedPair,
  NETWORKS,
  newDevice,
  sortedTitles,
  syncedPhone,
  syncInTurn,
} from '../devices';
import { manyEntries, pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { PASSWORD, reopen } from '../stores';

const safe = pinEntry('Safe', '4821');

async function invitedTablet(entries = [safe]) {
  const { server, phone } = await syncedPhone({ entries });
  const tablet = await newDevice(server);
  return { tablet, invitation: await invite(phone, tablet) };
}

it('gives a new device the vault, under the same password', async () => {
  const { tablet } = await linkedPair([safe]);

  expect((await reopen(tablet)).vault.getState().entries).toEqual([safe]);
});

it('restores the purchase', async () => {
  const { tablet } = await linkedPair();

  expect(tablet.plan.getState().isPro).toBe(true);
});

it('finishes the first pull without a purchase, and then pauses', async () => {
  const { server, phone } = await syncedPhone({ entries: [safe] });
  const tablet = await linkTo(phone, await newDevice(server, { hasPurchase: false }));

  await edit(phone, safe.id, { title: 'Edited' });
  await syncInTurn(tablet);

  expect(sortedTitles(tablet)).toEqual(['Safe']);
});

it("takes in more entries than the free plan's limit", async () => {
  const { server, phone } = await syncedPhone({ entries: manyEntries(8) });

  const tablet = await linkTo(phone, await newDevice(server, { hasPurchase: false }));

  expect(sortedTitles(tablet)).toHaveLength(8);
});

it('does not wait for a slow app store', async () => {
  const { tablet, invitation } = await invitedTablet();
  const answer = tablet.phone.faults.hold('billing.restore');

  const isLinked = await link(tablet, invitation, PASSWORD);
  answer();

  expect(isLinked).toBe(true);
});

it('counts the entries as their pages arrive', async () => {
  const { tablet, invitation } = await invitedTablet(manyEntries(250));
  const counts = new Set();

  await link(tablet, invitation, PASSWORD, { onReceived: (count) => counts.add(count) });

  expect([...counts]).toEqual([expect.closeTo(190, -2), 250]);
});

it('takes the right password after a wrong one, with no new code', async () => {
  const { tablet, invitation } = await invitedTablet();

  expect(await link(tablet, invitation, 'not the password')).toBe(false);
  expect(await link(tablet, invitation, PASSWORD)).toBe(true);
});

it('can be tried again after the first pull failed', async () => {
  const { tablet, invitation } = await invitedTablet();
  tablet.line.carry = NETWORKS.offline;
  await expect(link(tablet, invitation, PASSWORD)).rejects.toThrow(SyncUnavailableError);

  tablet.line.carry = NETWORKS.online;
  await link(tablet, invitation, PASSWORD);

  expect(await tablet.vault.whenLoaded()).toEqual([safe]);
});

it('refuses a code that was used', async () => {
  const { phone, tablet } = await linkedPair();
  const { code } = await offerLink(phone);
  await claimInvitation(tablet.connection, code);

  expect(await claimInvitation(tablet.connection, code)).toBe('gone');
});

it('refuses a code that has expired', async () => {
  const clock = createClock();
  const phone = await deviceWithVault(createFakeSyncServer({ clock }));
  await turnOnSync(phone);
  const { code } = await offerLink(phone);

  clock.advance(PAIRING_LIFETIME_MS);

  expect(await claimInvitation(phone.connection, code)).toBe('gone');
});

it('offers no code while the vault cannot be pushed', async () => {
  const { phone } = await syncedPhone();
  phone.line.carry = NETWORKS.offline;

  await expect(offerLink(phone)).rejects.toThrow(SyncUnavailableError);
});

it('sends the server no code, title or wrapped key', async () => {
  const { server, phone } = await syncedPhone({ entries: [pinEntry('Office safe', '4821')] });
  const { code } = await offerLink(phone);
  const { salt, wrappedKey } = phone.session.meta();

  const decoded = server.requests.map(({ body }) => atob(body?.ciphertext ?? ''));
  const sent = JSON.stringify(server.requests) + decoded.join();

  const secrets = [code, 'Office safe', salt, wrappedKey];
  expect(secrets.filter((secret) => sent.includes(secret))).toEqual([]);
});

it('reports the link from a device that has agreed to diagnostics', async () => {
  const { server, phone } = await syncedPhone();
  const tablet = await newDevice(server);
  await tablet.settings.update({ diagnosticsEnabled: true });

  await linkTo(phone, tablet);

  expect(eventsSent(server, 'link')).toHaveLength(1);
});

it('does not report the link from a device that has yet to be asked', async () => {
  const { server } = await linkedPair();

  expect(eventsSent(server, 'link')).toEqual([]);
});
