import { linkedPair, linkTo, NETWORKS, newDevice, syncInTurn, whileOffline } from '../devices';
import { editInEditor, linesOf, star } from '../editing';
import { manyEntries, pinEntry } from '../entries';

const safe = pinEntry('Safe', '4821');

/** Each device edits every entry offline. A later device's edits are later, and so win. */
async function threeDevicesThatEdited(entries) {
  const { server, phone, tablet } = await linkedPair(entries);
  const devices = [phone, tablet, await linkTo(phone, await newDevice(server))];
  await whileOffline(devices, async () => {
    for (const [index, device] of devices.entries()) {
      device.phone.clock.advance(index * 1000);
      for (const { id } of entries) await editInEditor(device, id, { pin: `000${index}` });
    }
  });
  return devices;
}

/** The device pulls and merges, but what it made of that does not reach the server. */
async function pullOnly({ line, sync }) {
  line.carry = (request, deliver) => (request.method === 'PUT' ? NETWORKS.offline() : deliver());
  await sync.request();
  line.carry = NETWORKS.online;
}

it.each([
  [0, 1, 2],
  [1, 2, 0],
  [2, 1, 0],
])(
  'ends with 90 entries when devices %i, %i and %i edit 30 and reconnect together',
  async (...order) => {
    const devices = await threeDevicesThatEdited(manyEntries(30));

    for (let round = 0; round < 4; round += 1) {
      await Promise.all(order.map((index) => devices[index].sync.request()));
    }

    expect(devices.map((device) => linesOf(device).length)).toEqual([90, 90, 90]);
  },
);

it('makes one copy of an edit that was starred between two merges of it', async () => {
  const [first, second, third] = await threeDevicesThatEdited([safe]);
  await syncInTurn(first);
  await pullOnly(second);
  await star(first, safe.id);

  await syncInTurn(first, third, second, first);

  expect(linesOf(first)).toEqual(['Safe (conflict): 0000', 'Safe (conflict): 0001', 'Safe: 0002']);
});

it('does not bring back a deleted copy that another device has made too', async () => {
  const [first, second, third] = await threeDevicesThatEdited([safe]);
  await syncInTurn(first);
  await pullOnly(second);
  await syncInTurn(third);
  await third.vault.remove(third.sync.getState().copyIds[0]);

  await syncInTurn(third, second, first);

  expect(linesOf(first)).toEqual(['Safe (conflict): 0001', 'Safe: 0002']);
});
