import fc from 'fast-check';

import { detach, except, headlineOn, syncFully } from './files';
import { cutOffOtherDevices } from '../../src/actions/cutOff';
import { mergeBackup, replaceWithBackup } from '../../src/actions/importBackup';
import { PART_BYTES } from '../../src/vault/files/parts';
import { restoreVersion } from '../../src/vault/history/restore';
import { fileFields } from '../../src/vault/model/entry';
import { filesNamedBy } from '../../src/vault/model/fileRef';
import { selectSealed } from '../../src/vault/storage/entryRows';
import { openEntry } from '../../src/vault/storage/sealedEntry';
import {
  duringNext,
  linkTo,
  NETWORKS,
  newDevice,
  reopenDevice,
  rescue,
  rescueCodeOn,
  slowNetwork,
  syncedPhone,
} from '../devices';
import { editInEditor } from '../editing';
import { pinEntry } from '../entries';
import { attach, makeContent, opensAs } from '../files';
import { PASSWORD, reopen } from '../stores';

const DAY = 24 * 60 * 60 * 1000;
const MAX_ROUNDS_TO_CONVERGE = 3;
const UNTIL_FILES_ARE_LISTED = 10 * 60 * 1000;

export const valueOf = (entry) => entry.fields[0].value;
export const entriesOf = (device) => device.vault.getState().entries;
export const fileNamesIn = (entries) => filesNamedBy(entries).map(({ name }) => name);

/** Three linked devices, and a ledger of the values and the names of files that must not be lost. */
async function createWorld() {
  const entries = [pinEntry('First', 'value 1'), pinEntry('Second', 'value 2')];
  const { server, phone } = await syncedPhone({ entries });
  const devices = [phone];
  while (devices.length < 3) devices.push(await linkTo(phone, await newDevice(server)));

  const owed = new Set(entries.map(valueOf));
  let valueCount = entries.length;
  return {
    server,
    devices,
    owed,
    /** By name, each file that must open wherever an entry names it. */
    contents: new Map(),
    dump: server.snapshot(),
    backup: { entries, exportedAt: entries[0].createdAt },
    newValue() {
      valueCount += 1;
      owed.add(`value ${valueCount}`);
      return `value ${valueCount}`;
    },
  };
}

function giveUp(world, entry) {
  for (const value of [valueOf(entry), ...fileNamesIn([entry])]) world.owed.delete(value);
}

/** Writes over an entry. Only what this device shows at that moment is given up. */
function overwrite(world, device, id, write) {
  return device.vault.change(async (transaction) => {
    const seen = (await transaction.read(id))?.entry;
    if (seen && !seen.deleted) giveUp(world, seen);
    await write(transaction);
  });
}

function pickEntry(entries, number) {
  const byValue = [...entries].sort((a, b) => valueOf(a).localeCompare(valueOf(b)));
  return byValue[number % byValue.length];
}

/** A change does not wait for the sync that it starts, so the devices' runs overlap. */
const STEPS = {
  add: (world, device) =>
    device.vault.change((transaction) => transaction.save(pinEntry('Added', world.newValue()))),

  async edit(world, device, number) {
    const entry = pickEntry(entriesOf(device), number);
    if (!entry) return;
    world.owed.delete(valueOf(entry));
    await editInEditor(device, entry.id, { pin: world.newValue() });
  },

  editOnFirstDevice: (world, _device, number) => STEPS.edit(world, world.devices[0], number),

  async editDuringPush(world, device, number) {
    const { carry } = device.line;
    duringNext('PUT', device, () => STEPS.edit(world, world.devices[0], number));
    await STEPS.star(world, device, number);
    await device.sync.whenIdle();
    device.line.carry = carry;
  },

  async remove(world, device, number) {
    const entry = pickEntry(entriesOf(device), number);
    if (entry)
      await overwrite(world, device, entry.id, (transaction) => transaction.remove(entry.id));
  },

  async star(_world, device, number) {
    const entry = pickEntry(entriesOf(device), number);
    if (entry)
      await device.vault.mark(entry.id, (stored) => ({ ...stored, favorite: !stored.favorite }));
  },

  /** A sync may take the entry away first. */
  async addFile(world, device, number) {
    const entry = pickEntry(entriesOf(device), number);
    if (!entry) return;
    const content = makeContent(world.newValue(), number % 2 === 0 ? number : PART_BYTES + number);
    world.contents.set(content.name, content);
    await attach(device, entry, content).catch(() => world.owed.delete(content.name));
  },

  async removeFile(world, device, number) {
    const entry = pickEntry(
      entriesOf(device).filter((each) => fileFields(each).length > 0),
      number,
    );
    if (!entry) return;
    const [field] = fileFields(entry);
    world.owed.delete(field.file.name);
    await Promise.allSettled([detach(device, entry, field)]);
  },

  /** An earlier version, or a deleted entry. */
  async restoreVersion(world, device, number) {
    const { database } = device.session.vault();
    const kept = await database.read((sql) => sql.all('SELECT id, number FROM keptVersions'));
    const version = kept[number % kept.length];
    if (!version) return;
    await overwrite(world, device, version.id, (transaction) =>
      restoreVersion(transaction, version, () => {}),
    );
  },

  exportBackup(world, device) {
    world.backup.entries = entriesOf(device);
  },

  mergeBackup: (world, device) => mergeBackup(device, world.backup),

  // Progress is told inside the transaction, while the list still shows what is being replaced.
  replaceWithBackup: (world, device) =>
    replaceWithBackup(device, world.backup, () => {
      for (const seen of entriesOf(device)) giveUp(world, seen);
    }),

  sync: (_world, device) => device.sync.request(),

  syncWithFiles: (_world, device) => syncFully(device),

  changeNetwork(_world, device, number) {
    const networks = [...Object.values(NETWORKS), slowNetwork(), except(/\/files\/.*\/1/)];
    device.line.carry = networks[number % networks.length];
  },

  skewClock: (_world, device, number) => device.phone.clock.shiftDate(((number % 5) - 2) * DAY),

  async restartMidSync(world, device, number) {
    const killed = new Promise((resolve) => device.phone.faults.duringCall(number + 1, resolve));
    await Promise.race([killed, syncFully(device)]);
    world.devices[world.devices.indexOf(device)] = { ...(await reopen(device)), line: device.line };
  },

  dumpServer(world) {
    world.dump = world.server.snapshot();
  },

  restoreServer: (world) => world.server.restore(world.dump, { newEpoch: true }),

  restoreServerSilently: (world) => world.server.restore(world.dump),

  /** The phone is lost just after it said "Up to date", and a new one is rescued in its place. */
  async loseAndRescue(world, device) {
    for (const { sync } of world.devices) await sync.whenIdle();
    device.line.carry = NETWORKS.online;
    const lost = await reopenDevice(device);
    world.devices[world.devices.indexOf(device)] = lost;
    if (!lost.sync.getState().isRescuable || headlineOn(lost) !== 'upToDate') return;

    const code = await rescueCodeOn(lost);
    await forgetFilesKeptOnlyBy(world, lost);
    lost.phone.kill();
    world.devices[world.devices.indexOf(lost)] = await rescue(await newDevice(world.server), code);
  },

  /** On a bad network it stops before or after its commit. The others go on as they are. */
  async cutOff(_world, device) {
    await Promise.allSettled([cutOffOtherDevices(device, PASSWORD)]);
  },

  addDevicesAgain: (world) => linkAllToOne(world),
};

/** Sync carries no earlier versions, so a file that only they name can go with its last device. */
async function forgetFilesKeptOnlyBy({ contents, devices }, lost) {
  const { database, key } = lost.session.vault();
  const rows = await database.read((sql) => selectSealed(sql, 'SELECT * FROM keptVersions'));
  const kept = await Promise.all(rows.map(async (row) => (await openEntry(key, row)).entry));
  const others = devices.filter((device) => device !== lost);
  for (const file of filesNamedBy(kept)) {
    const lacking = await Promise.all(others.map(({ files }) => files.stored.lackingParts(file)));
    const isLive = fileNamesIn(entriesOf(lost)).includes(file.name);
    if (!isLive && lacking.every((parts) => parts.length > 0)) contents.delete(file.name);
  }
}

/** The names of the files that should open on this device, and do not. */
async function brokenFilesOn(device, contents) {
  const broken = [];
  for (const file of filesNamedBy(entriesOf(device))) {
    const content = contents.get(file.name);
    if (content && !(await opensAs(device, file, content))) broken.push(file.name);
  }
  return broken;
}

/** Brings every device into one space, where a cut-off has parted them. */
async function linkAllToOne({ devices }) {
  for (const { line } of devices) line.carry = NETWORKS.online;
  await syncFully(...devices, ...devices);
  const host = devices.find(({ sync }) => sync.getState().hasSpace);
  const keyOf = ({ session }) => session.meta().verifierTag;
  for (const device of devices) {
    if (keyOf(device) !== keyOf(host) || !device.sync.getState().hasSpace)
      await linkTo(host, device);
  }
}

/** `weights` says how often each of the steps is drawn. */
export function histories(weights) {
  const names = Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name));
  const step = fc.record({
    name: fc.constantFrom(...names),
    device: fc.nat(2),
    number: fc.nat(59),
  });
  return fc.array(fc.noBias(step), { maxLength: 40, size: 'max' });
}

/** Plays a history, then lets the network come back. Gives what each device ends up with. */
export async function play(history) {
  const world = await createWorld();
  for (const { name, device, number } of history)
    await STEPS[name](world, world.devices[device], number);

  await linkAllToOne(world);
  for (const { phone } of world.devices) phone.clock.advance(UNTIL_FILES_ARE_LISTED);
  for (let round = 0; round < MAX_ROUNDS_TO_CONVERGE; round += 1) await syncFully(...world.devices);

  const vaults = world.devices.map(entriesOf);
  const waiting = world.devices.map(({ sync }) => sync.getState().waiting);
  // A new device shows what the server holds.
  if (world.contents.size > 0)
    world.devices.push(await linkTo(world.devices[0], await newDevice(world.server)));
  const brokenFiles = await Promise.all(
    world.devices.map((device) => brokenFilesOn(device, world.contents)),
  );
  for (const { phone } of world.devices) phone.kill();
  await world.server.app.close();
  return { vaults, waiting, brokenFiles: brokenFiles.flat(), owed: [...world.owed] };
}
