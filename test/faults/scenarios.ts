import { BACKUP_PASSWORD, backupOf, queueBackup } from '../backups';
import {
  deviceWithVault,
  edit,
  invite,
  link,
  NETWORKS,
  newDevice,
  reopenDevice,
  whileOffline,
} from '../devices';
import { manyEntries, pinEntry } from '../entries';
import { createFakeSyncServer } from '../fakeSyncServer';
import { deleted, save, withValue } from '../history';
import { bytesOf } from '../importing';
import { openVault, PASSWORD, restart, type Running } from '../stores';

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
  await device.sync.turnOn();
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
  await host.masterPassword.change(PASSWORD, OTHER_PASSWORD);
  return invite(host, host);
});

async function joining(app) {
  const invitation = await invitationToShed();
  return { app, act: () => app.linking.join(invitation, OTHER_PASSWORD) };
}

const phoneLeftBehind = once(async () => {
  const other = await syncedDevice([bike, safe]);
  const app = await link(other, await newDevice(server));
  await whileOffline([app], () => edit(app, bike.id, { title: `${MARK} tandem` }));
  await save(other, shed);
  await save(other, changedBike);
  await other.vault.remove(safe.id);
  await other.sync.whenIdle();
  return app.phone;
});

/** An unlocked twin of a linked phone, which has not synced yet. */
async function twinOf({ database, preferences }) {
  const twin = await newDevice(server);
  twin.phone.database.replaceWith(database.bytes());
  await twin.phone.preferences.set('settings', await preferences.get('settings'));
  twin.line.carry = NETWORKS.offline;
  const app = await reopenDevice(twin);
  app.line.carry = NETWORKS.online;
  return app;
}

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

/** Actions that change the vault. */
export const CHANGES: Record<string, Scenario> = {
  async 'creating a vault'() {
    const app = await newDevice(server);
    return { app, act: () => app.masterPassword.createVault(PASSWORD) };
  },

  async 'restoring from Welcome'() {
    const app = await newDevice(server);
    await queueBackup(app.phone, [bike, safe]);
    await app.restore.open(await app.backupImport.pick(), BACKUP_PASSWORD);
    return { app, act: () => app.restore.createVault(PASSWORD) };
  },

  async 'saving an edit'() {
    const app = await openVault({ entries: [bike] });
    app.editor.startEditing(bike);
    app.editor.setTitle(`${MARK} edit`);
    app.editor.changeField(bike.fields[0].id, { value: '0042' });
    return { app, act: app.editor.save };
  },

  'deleting an entry': inVault(({ vault }) => vault.remove(bike.id)),
  'changing the password': inVault((app) => app.masterPassword.change(PASSWORD, OTHER_PASSWORD)),
  'enabling biometrics': inVault(({ biometrics }) => biometrics.enable()),
  'merging a backup': inVault((app) => app.backupImport.merge(backupOf([changedBike, shed]))),
  'replacing with a backup': inVault((app) =>
    app.backupImport.replace(backupOf([changedBike, shed])),
  ),

  'moving in': inVault(async ({ moveIn }) => {
    const bytes = bytesOf(`Title,PIN\n${MARK} gym,1185\n${MARK} boat,7310`);
    const preview = await moveIn.read({ name: 'pins.csv', bytes });
    await moveIn.add(preview, new Set(preview.offered.map(({ id }) => id)));
  }),

  'linking a new device': async () => joining(await newDevice(server)),
  'linking a device that has a vault': async () =>
    joining(await deviceWithVault(server, { entries: [bike, changedBike], withBiometrics: true })),

  async 'syncing a new entry, a deletion and a conflict'() {
    const app = await twinOf(await phoneLeftBehind());
    return { app, act: app.sync.request };
  },

  async 'erasing the synced copy'() {
    const app = await syncedDevice([bike]);
    return { app, act: app.sync.eraseSyncedCopy };
  },

  async 'deleting the vault'() {
    const app = await openVault({ entries: [bike], withBiometrics: true });
    return { app, act: app.session.erase };
  },
};

/** Actions that only decrypt. */
export const READS: Record<string, Scenario> = {
  'unlocking with the password': inLockedVault((app) => app.masterPassword.unlock(PASSWORD)),
  'unlocking with biometrics': inLockedVault(({ biometrics }) => biometrics.unlock(), {
    withBiometrics: true,
  }),
  'loading several pages': inVault(
    async ({ vault }) => vault.reload(),
    [bike, ...manyEntries(120)],
  ),
  exporting: inVault(({ backupExport }) => backupExport.withPassword(PASSWORD, BACKUP_PASSWORD)),
  'reading earlier versions': inVault(({ history }) => history.read(bike.id), [bike, changedBike]),
  'listing deleted entries': inVault((app) => app.recentlyDeleted.refresh(), deleted(bike)),

  async 'opening a backup'() {
    const app = await openVault();
    const { open, pick } = app.backupImport;
    await queueBackup(app.phone, [bike]);
    return { app, act: async () => open(await pick(), BACKUP_PASSWORD) };
  },
};
