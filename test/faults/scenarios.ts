import { twinOf } from './twin';
import { acceptBiometricsOffer } from '../../src/actions/biometrics';
import { changePassword, changePasswordAndCutOff } from '../../src/actions/changePassword';
import { createVault } from '../../src/actions/createVault';
import { addFile, replaceFile } from '../../src/actions/editFiles';
import { exportBackup } from '../../src/actions/exportBackup';
import {
  mergeBackup,
  openBackupToImport,
  pickBackup,
  replaceWithBackup,
} from '../../src/actions/importBackup';
import { importFromApp, previewImport } from '../../src/actions/importFromApp';
import { link } from '../../src/actions/link';
import { tagEntries } from '../../src/actions/organise';
import { repairVault } from '../../src/actions/repair';
import { openBackupToRestore, restoreBackup } from '../../src/actions/restoreBackup';
import { eraseSyncedCopy, turnOnSync } from '../../src/actions/sync';
import { unlockWithBiometrics, unlockWithPassword } from '../../src/actions/unlock';
import { BACKUP_PASSWORD, backupOf, damage, queueBackup } from '../backups';
import { deviceWithVault, edit, invite, linkTo, newDevice, whileOffline } from '../devices';
import { manyEntries, pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { attach, makeContent, onEntry } from '../files';
import { deleted, save, withValue } from '../history';
import { bytesOf } from '../importing';
import { openVault, PASSWORD, reopen, restart, type Running } from '../stores';

/** Sets a new phone up, and gives the action that a fault will interrupt. */
export type Scenario = () => Promise<{ app: Running; act: () => Promise<unknown> }>;

export const OTHER_PASSWORD = 'the other master password';
/** Every title and value in these scenarios holds this. */
export const MARK = 'MARKED';

const [bike, safe, shed] = ['bike', 'safe', 'shed'].map((name) =>
  pinEntry(`${MARK} ${name}`, `${MARK} PIN`),
);
const changedBike = { ...withValue(bike, `${MARK} new PIN`), revision: 2 };

const server = createFakeSyncServer();

async function syncedDevice(entries) {
  const device = await deviceWithVault(server, { entries });
  await turnOnSync(device);
  await device.sync.whenIdle();
  return device;
}

/** Runs a slow set-up only once. Each later call puts the server back to how that left it. */
function once(setUp) {
  let first;
  return async () => {
    first ??= { result: await setUp(), snapshot: server.snapshot() };
    server.restore(first.snapshot);
    return first.result;
  };
}

const invitationToShed = once(async () => {
  const host = await syncedDevice([shed]);
  await changePassword(host, PASSWORD, OTHER_PASSWORD);
  return invite(host, host);
});

async function linking(app) {
  const invitation = await invitationToShed();
  return { app, act: () => link(app, invitation, OTHER_PASSWORD, { ownPassword: PASSWORD }) };
}

const phoneLeftBehind = once(async () => {
  const other = await syncedDevice([bike, safe]);
  const app = await linkTo(other, await newDevice(server));
  await whileOffline([app], () => edit(app, bike.id, { title: `${MARK} tandem` }));
  await save(other, shed);
  await save(other, changedBike);
  await other.vault.remove(safe.id);
  await other.sync.whenIdle();
  return app.phone;
});

function inVault(action, entries = [bike, safe]): Scenario {
  return async () => {
    const app = await openVault({ entries });
    return { app, act: () => action(app) };
  };
}

function inLockedVault(action, options): Scenario {
  return async () => {
    const app = await restart(await openVault({ entries: [bike], ...options }));
    return { app, act: () => action(app) };
  };
}

const photo = makeContent(`${MARK} front.jpg`, 140_000);

function withPhoto(action): Scenario {
  return async () => {
    const app = await openVault({ entries: [bike] });
    const field = await attach(app, bike, photo);
    return { app, act: () => action(app, field) };
  };
}

/** Actions that change the vault. */
export const CHANGES: Record<string, Scenario> = {
  async 'creating a vault'() {
    const app = await newDevice(server);
    return { app, act: () => createVault(app, PASSWORD) };
  },

  async 'restoring from Welcome'() {
    const app = await newDevice(server);
    await queueBackup(app.phone, [bike, safe]);
    await openBackupToRestore(app, await pickBackup(app), BACKUP_PASSWORD);
    return { app, act: () => restoreBackup(app, PASSWORD) };
  },

  async 'saving an edit'() {
    const app = await openVault({ entries: [bike] });
    app.editor.startEditing(bike);
    app.editor.setTitle(`${MARK} edit`);
    app.editor.changeField(bike.fields[0].id, { value: '0042' });
    return { app, act: app.editor.save };
  },

  'adding a file': inVault((app) => addFile(app, onEntry(bike), photo)),
  'rotating a photo': withPhoto((app, field) =>
    replaceFile(app, onEntry(bike), field, { ...photo, bytes: photo.bytes.slice(1) }),
  ),

  async 'saving an edit that adds a file'() {
    const app = await openVault({ entries: [bike] });
    app.editor.startEditing(bike);
    await addFile(app, { entryId: bike.id, isDraft: true }, photo);
    return { app, act: app.editor.save };
  },

  async 'erasing a deleted entry that has a file'() {
    const { app, act: remove } = await withPhoto(({ vault }) => vault.remove(bike.id))();
    await remove();
    const { deletion } = await app.history.read(bike.id);
    return { app, act: () => app.history.eraseDeleted([deletion]) };
  },

  'deleting an entry': inVault(({ vault }) => vault.remove(bike.id)),
  'changing the password': inVault((app) => changePassword(app, PASSWORD, OTHER_PASSWORD)),
  'enabling biometrics': inVault((app) => acceptBiometricsOffer(app)),
  'tagging several entries': inVault((app) =>
    tagEntries(app, [bike, safe], { added: [`${MARK} tag`], removed: [] }),
  ),
  'merging a backup': inVault((app) => mergeBackup(app, backupOf([changedBike, shed]))),
  'replacing with a backup': inVault((app) =>
    replaceWithBackup(app, backupOf([changedBike, shed])),
  ),

  'importing from another app': inVault(async (app) => {
    const bytes = bytesOf(`Title,PIN\n${MARK} gym,1185\n${MARK} boat,7310`);
    const preview = await previewImport(app, { name: 'pins.csv', bytes });
    await importFromApp(app, preview, new Set(preview.offered.map(({ id }) => id)));
  }),

  'linking a new device': async () => linking(await newDevice(server)),
  'linking a device that has a vault': async () =>
    linking(await deviceWithVault(server, { entries: [bike, changedBike], withBiometrics: true })),

  async 'syncing a new entry, a deletion and a conflict'() {
    const app = await twinOf(await phoneLeftBehind(), server);
    return { app, act: app.sync.request };
  },

  async 'erasing the synced copy'() {
    const app = await syncedDevice([bike]);
    return { app, act: () => eraseSyncedCopy(app, { password: PASSWORD }) };
  },

  async 'cutting off other devices'() {
    const app = await syncedDevice([bike]);
    return { app, act: () => changePasswordAndCutOff(app, PASSWORD, OTHER_PASSWORD) };
  },

  async 'repairing the vault'() {
    const before = await openVault({ entries: [bike, changedBike, safe] });
    await damage(before.phone, bike);
    const app = await reopen(before);
    return { app, act: () => repairVault(app) };
  },

  async 'deleting the vault'() {
    const app = await openVault({ entries: [bike], withBiometrics: true });
    return { app, act: app.session.erase };
  },
};

/** Actions that only decrypt. */
export const READS: Record<string, Scenario> = {
  'unlocking with the password': inLockedVault((app) => unlockWithPassword(app, PASSWORD)),
  'unlocking with biometrics': inLockedVault((app) => unlockWithBiometrics(app), {
    withBiometrics: true,
  }),
  'loading several pages': inVault(
    async ({ vault }) => vault.reload(),
    [bike, ...manyEntries(120)],
  ),
  exporting: inVault((app) => exportBackup(app, { password: PASSWORD }, BACKUP_PASSWORD)),
  'reading earlier versions': inVault(({ history }) => history.read(bike.id), [bike, changedBike]),
  'opening a file': withPhoto(async ({ files }, { file }) => (await files.open(file)) && MARK),
  'listing deleted entries': inVault((app) => app.recentlyDeleted.refresh(), deleted(bike)),

  async 'opening a backup'() {
    const app = await openVault();
    await queueBackup(app.phone, [bike]);
    return {
      app,
      act: async () => openBackupToImport(app, await pickBackup(app), BACKUP_PASSWORD),
    };
  },
};
