import { eraseSyncedCopy, turnOnSync } from '../../src/actions/sync';
import { SyncUnavailableError } from '../../src/sync/connection';
import { edit, linkTo, linkedPair, NETWORKS, sortedTitles, syncInTurn } from '../devices';
import { pinEntry } from '../entries';
import { PASSWORD } from '../stores';

const safe = pinEntry('Safe', '4821');

it('pulls before it erases', async () => {
  const { server, phone, tablet } = await linkedPair([safe]);
  await edit(phone, safe.id, { title: 'Last edit' });

  await eraseSyncedCopy(tablet, { password: PASSWORD });

  expect(sortedTitles(tablet)).toEqual(['Last edit']);
  expect(server.blobs()).toEqual([]);
});

it('erases nothing for a wrong password', async () => {
  const { server, tablet } = await linkedPair([safe]);

  expect(await eraseSyncedCopy(tablet, { password: 'a guess' })).toBe(false);
  expect(server.blobs()).toHaveLength(2);
});

it('erases on a lapsed plan', async () => {
  const { server, tablet } = await linkedPair([safe]);
  tablet.phone.billing.lapse();
  await tablet.plan.refresh();

  await eraseSyncedCopy(tablet, { password: PASSWORD });

  expect(server.blobs()).toEqual([]);
});

it('stays linked when the server cannot be reached', async () => {
  const { tablet } = await linkedPair([safe]);
  tablet.line.carry = NETWORKS.offline;

  await expect(eraseSyncedCopy(tablet, { password: PASSWORD })).rejects.toThrow(
    SyncUnavailableError,
  );

  expect(tablet.settings.getState().syncEnabled).toBe(true);
});

describe('the other device', () => {
  async function afterErasing() {
    const { phone, tablet } = await linkedPair([safe]);
    await eraseSyncedCopy(tablet, { password: PASSWORD });
    await syncInTurn(phone);
    return phone;
  }

  it('turns sync off', async () => {
    expect((await afterErasing()).settings.getState().syncEnabled).toBe(false);
  });

  it('says why', async () => {
    expect((await afterErasing()).sync.getState()).toMatchObject({
      wasUnlinked: true,
      hasSpace: false,
    });
  });

  it('keeps its entries', async () => {
    expect(sortedTitles(await afterErasing())).toEqual(['Safe']);
  });
});

it('starts a new space, which the other device can join again', async () => {
  const { phone, tablet } = await linkedPair([safe]);
  await eraseSyncedCopy(tablet, { password: PASSWORD });
  await edit(phone, safe.id, { title: 'Edited meanwhile' });

  await turnOnSync(tablet);
  await linkTo(tablet, phone);
  await syncInTurn(tablet);

  expect(sortedTitles(tablet)).toEqual(['Edited meanwhile']);
});

it('leaves the synced copy alone when a device deletes its vault', async () => {
  const { server, tablet } = await linkedPair([safe]);
  const blobs = server.blobs();

  await tablet.session.erase();

  expect(server.blobs()).toEqual(blobs);
});
