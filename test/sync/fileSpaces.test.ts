import {
  damageOnServer,
  except,
  fileRequestsDuring,
  holdRequests,
  leaveNoRoomForFiles,
  pairWithPhoto,
  passport,
  photo,
  refusing,
  syncFully,
  syncWithoutFiles,
} from './files';
import { cutOffOtherDevices } from '../../src/actions/cutOff';
import { eraseVault } from '../../src/actions/eraseVault';
import { eraseSyncedCopy, turnOnSync } from '../../src/actions/sync';
import { SyncUnavailableError } from '../../src/sync/connection';
import { FileNotSavedError } from '../../src/sync/fileTransfers';
import { DownloadCancelledError } from '../../src/sync/takeFiles';
import {
  deviceWithVault,
  edit,
  linkTo,
  NETWORKS,
  newDevice,
  reopenDevice,
  rescue,
  rescueCodeOn,
  sortedTitles,
  syncedPhone,
} from '../devices';
import { attach, damagePart, opensAs, refuseReads } from '../files';
import { PASSWORD } from '../stores';

async function lapse({ phone, plan }) {
  phone.billing.lapse();
  await plan.refresh();
}

/** A new device with no plan, which has only this device's rescue code to go by. */
async function rescuedFrom(server, device) {
  await device.sync.whenIdle();
  return rescue(await newDevice(server, { hasPurchase: false }), await rescueCodeOn(device));
}

it('brings the files to a rescued device that has no plan', async () => {
  const { server, phone, file } = await pairWithPhoto();

  expect(await opensAs(await rescuedFrom(server, phone), file, photo)).toBe(true);
});

it('sends no file on a lapsed plan', async () => {
  const { server, phone } = await pairWithPhoto();
  await lapse(phone);
  server.files().clear();

  await reopenDevice(phone);

  expect(server.files().size).toBe(0);
});

it('shares the files of a vault that is merged in by a link', async () => {
  const { server, phone } = await syncedPhone();
  const tablet = await deviceWithVault(server, { entries: [passport] });
  const { file } = await attach(tablet, passport, photo);

  await linkTo(phone, tablet);
  await syncFully(phone);

  expect(await opensAs(phone, file, photo)).toBe(true);
});

it('fills a new space with the files when sync is turned on again', async () => {
  const { server, phone, file } = await pairWithPhoto();
  await eraseSyncedCopy(phone, { password: PASSWORD });

  await turnOnSync(phone);

  expect(await opensAs(await rescuedFrom(server, phone), file, photo)).toBe(true);
});

it('waits for no file when the vault is deleted along with its synced copy', async () => {
  const { tablet } = await pairWithPhoto();
  tablet.line.carry = except(/\/files/);

  expect(await eraseVault(tablet, PASSWORD, { withSyncedCopy: true })).toBe(true);
});

it('does not erase the synced copy of a file that this device has no room for', async () => {
  const { server, tablet } = await pairWithPhoto();
  leaveNoRoomForFiles(tablet);

  await expect(eraseSyncedCopy(tablet, { password: PASSWORD })).rejects.toThrow(FileNotSavedError);

  expect(server.files().size).toBe(1);
});

describe.each([
  ['a cut-off', (device) => cutOffOtherDevices(device, PASSWORD)],
  ['erasing the synced copy', (device) => eraseSyncedCopy(device, { password: PASSWORD })],
])('%s', (_, leave) => {
  it('first downloads a file that this device had not heard of', async () => {
    const { tablet, file } = await pairWithPhoto();

    await leave(tablet);

    expect(await opensAs(tablet, file, photo)).toBe(true);
  });

  it('first mends a file whose damage nobody had noticed', async () => {
    const { phone, file } = await pairWithPhoto();
    await damagePart(phone.phone, file);

    await leave(phone);

    expect(await opensAs(phone, file, photo)).toBe(true);
  });

  it('leaves the space alone when the download fails', async () => {
    const { server, tablet } = await pairWithPhoto();
    tablet.line.carry = except(/\/files/);

    await expect(leave(tablet)).rejects.toThrow(SyncUnavailableError);

    expect(server.files().size).toBe(1);
  });

  it('can be called off during the download', async () => {
    const { tablet } = await pairWithPhoto();
    void holdRequests(tablet, /\/files/).reached.then(tablet.sync.cancelDownload);

    await expect(leave(tablet)).rejects.toThrow(DownloadCancelledError);
  });

  it('decrypts no further file after a lock', async () => {
    const { phone } = await pairWithPhoto();
    await attach(phone, passport);
    await syncFully(phone);
    const checkParts = jest.spyOn(phone.files.stored, 'checkParts').mockImplementation(async () => {
      phone.session.lock('user');
      return [];
    });

    await expect(leave(phone)).rejects.toThrow(DownloadCancelledError);

    expect(checkParts).toHaveBeenCalledTimes(1);
  });

  it('lets entries sync during the download', async () => {
    const { phone, tablet } = await pairWithPhoto();
    await syncWithoutFiles(tablet);
    const { reached } = holdRequests(tablet, /\/files/);
    void leave(tablet);
    await reached;
    await edit(phone, passport.id, { title: 'Edited' });

    await tablet.sync.request();

    expect(sortedTitles(tablet)).toEqual(['Edited']);
  });
});

describe('a cut-off', () => {
  it('brings the files to the new space, with no plan', async () => {
    const { server, tablet, file } = await pairWithPhoto();
    await lapse(tablet);

    await cutOffOtherDevices(tablet, PASSWORD);

    expect(await opensAs(await rescuedFrom(server, tablet), file, photo)).toBe(true);
  });

  it('names a file that it cannot take along, and stops when the user says no', async () => {
    const { server, tablet, file } = await pairWithPhoto();
    damageOnServer(server, file, 2);
    const mayLeaveBehind = jest.fn(async () => false);

    expect(await cutOffOtherDevices(tablet, PASSWORD, { mayLeaveBehind })).toBe('declined');
    expect(mayLeaveBehind).toHaveBeenCalledWith({ entryIds: [], files: [file] });
  });

  it('finishes without that file when the user says yes', async () => {
    const { server, phone, tablet, file } = await pairWithPhoto();
    damageOnServer(server, file, 2);

    await cutOffOtherDevices(tablet, PASSWORD, { mayLeaveBehind: async () => true });
    await syncFully(tablet, phone);

    expect(phone.sync.getState().wasUnlinked).toBe(true);
  });

  it('asks about a file that it has no room for, and finishes', async () => {
    const { phone, tablet, file } = await pairWithPhoto();
    leaveNoRoomForFiles(tablet);
    const mayLeaveBehind = jest.fn(async () => true);

    await cutOffOtherDevices(tablet, PASSWORD, { mayLeaveBehind });
    await syncFully(tablet, phone);

    expect(mayLeaveBehind).toHaveBeenCalledWith({ entryIds: [], files: [file] });
    expect(phone.sync.getState().wasUnlinked).toBe(true);
  });

  it('takes a lock for a no to its question', async () => {
    const { server, tablet, file } = await pairWithPhoto();
    damageOnServer(server, file, 2);
    const mayLeaveBehind = () => new Promise<boolean>(() => tablet.session.lock('user'));

    expect(await cutOffOtherDevices(tablet, PASSWORD, { mayLeaveBehind })).toBe('declined');
  });

  it('finishes on a server that keeps no files', async () => {
    const { phone, tablet } = await pairWithPhoto();
    phone.line.carry = except(/\/files/, refusing(404));

    await cutOffOtherDevices(phone, PASSWORD);
    await syncFully(phone, tablet);

    expect(tablet.sync.getState().wasUnlinked).toBe(true);
  });

  describe.each([
    ['is lost', NETWORKS.offline],
    ['finds no room', refusing(507)],
  ])('whose last part %s', (_, answer) => {
    async function unfinished() {
      const pair = await pairWithPhoto();
      pair.phone.line.carry = except(/PUT \/files\/.*\/2/, answer);
      await cutOffOtherDevices(pair.phone, PASSWORD);
      await syncFully(pair.phone);
      pair.phone.line.carry = NETWORKS.online;
      return pair;
    }

    it('does not erase the old space', async () => {
      const { tablet } = await unfinished();

      await syncFully(tablet);

      expect(tablet.sync.getState().hasSpace).toBe(true);
    });

    it('erases it after a restart has sent that part', async () => {
      const { phone, tablet } = await unfinished();

      await reopenDevice(phone);
      await syncFully(tablet);

      expect(tablet.sync.getState().hasSpace).toBe(false);
    });

    it('takes that part from the old space if it is damaged here meanwhile', async () => {
      const { server, phone, file } = await unfinished();
      await damagePart(phone.phone, file, 2);

      await syncFully(phone, phone);

      expect(await opensAs(await rescuedFrom(server, phone), file, photo)).toBe(true);
    });

    it('passes on only that part, if the disk refuses the file meanwhile', async () => {
      const { server, phone, file } = await unfinished();
      refuseReads(phone.phone, file);

      const requests = await fileRequestsDuring(server, () => syncFully(phone, phone));

      expect(requests.filter((request) => request.startsWith('PUT'))).toHaveLength(1);
    });

    it('passes the file on from the old space if the disk refuses it meanwhile', async () => {
      const { server, phone, file } = await unfinished();
      refuseReads(phone.phone, file);

      const reopened = await reopenDevice(phone);

      expect(reopened.sync.getState().isCuttingOff).toBe(false);
      expect(await opensAs(await rescuedFrom(server, reopened), file, photo)).toBe(true);
    });

    it('keeps the old space while a file that the disk refuses cannot be passed on', async () => {
      const { phone, file } = await unfinished();
      refuseReads(phone.phone, file);
      phone.line.carry = except(/PUT \/files/, answer);

      expect((await reopenDevice(phone)).sync.getState().isCuttingOff).toBe(true);
    });

    it('mends that part from the old space before the synced copy is erased', async () => {
      const { phone, file } = await unfinished();
      await damagePart(phone.phone, file, 2);

      await eraseSyncedCopy(phone, { password: PASSWORD });

      expect(await opensAs(phone, file, photo)).toBe(true);
    });
  });
});
