import fc from 'fast-check';

import { cutOffOtherDevices } from '../../src/actions/cutOff';
import { mergeBackup, replaceWithBackup } from '../../src/actions/importBackup';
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
  syncInTurn,
} from '../devices';
import { editInEditor } from '../editing';
import { pinEntry } from '../entries';
import { PASSWORD, reopen } from '../stores';

const DAY = 24 * 60 * 60 * 1000;
const MAX_ROUNDS_TO_CONVERGE = 3;

export const valueOf = (entry) => entry.fields[0].value;
export const entriesOf = (device) => device.vault.getState().entries;

/** Three linked devices, and a ledger of the values that must not be lost. */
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
    dump: server.snapshot(),
    backup: { entries, exportedAt: entries[0].createdAt },
    newValue() {
      valueCount += 1;
      owed.add(`value ${valueCount}`);
      return `value ${valueCount}`;
    },
  };
}

/** Writes over an entry. Only the value that this device shows at that moment is given up. */
function overwrite(world, device, id, write) {
  return device.vault.change(async (transaction) => {
    const seen = (await transaction.read(id))?.entry;
    if (seen && !seen.deleted) world.owed.delete(valueOf(seen));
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

  exportBackup(world, device) {
    world.backup.entries = entriesOf(device);
  },

  mergeBackup: (world, device) => mergeBackup(device, world.backup),

  // Progress is told inside the transaction, while the list still shows what is being replaced.
  replaceWithBackup: (world, device) =>
    replaceWithBackup(device, world.backup, () => {
      for (const seen of entriesOf(device)) world.owed.delete(valueOf(seen));
    }),

  sync: (_world, device) => device.sync.request(),

  changeNetwork(_world, device, number) {
    const networks = [...Object.values(NETWORKS), slowNetwork()];
    device.line.carry = networks[number % networks.length];
  },

  skewClock: (_world, device, number) => device.phone.clock.shiftDate(((number % 5) - 2) * DAY),

  async restartMidSync(world, device, number) {
    const killed = new Promise((resolve) => device.phone.faults.duringCall(number + 1, resolve));
    await Promise.race([killed, device.sync.request()]);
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
    const { isRescuable, lastResult, waiting } = lost.sync.getState();
    if (!isRescuable || lastResult !== 'succeeded' || waiting > 0) return;

    const code = await rescueCodeOn(lost);
    lost.phone.kill();
    world.devices[world.devices.indexOf(lost)] = await rescue(await newDevice(world.server), code);
  },

  /** On a bad network it stops before or after its commit. The others go on as they are. */
  async cutOff(_world, device) {
    await Promise.allSettled([cutOffOtherDevices(device, PASSWORD)]);
  },

  addDevicesAgain: (world) => linkAllToOne(world),
};

/** Brings every device into one space, where a cut-off has parted them. */
async function linkAllToOne({ devices }) {
  for (const { line } of devices) line.carry = NETWORKS.online;
  await syncInTurn(...devices, ...devices);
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
  for (let round = 0; round < MAX_ROUNDS_TO_CONVERGE; round += 1)
    await syncInTurn(...world.devices);

  const vaults = world.devices.map(entriesOf);
  const waiting = world.devices.map(({ sync }) => sync.getState().waiting);
  for (const { phone } of world.devices) phone.kill();
  await world.server.app.close();
  return { vaults, waiting, owed: [...world.owed] };
}
