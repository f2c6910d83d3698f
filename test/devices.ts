import { createFakeSyncServer, type FakeSyncServer } from './fakeSyncServer';
import { createPhone } from './phone';
import { quickCrypto } from './phone/crypto';
import {
  launchStores,
  openVault,
  PASSWORD,
  reopen,
  type Running,
  type VaultOptions,
} from './stores';
import { claimCode, link } from '../src/actions/link';
import { offerLink } from '../src/actions/offerLink';
import { showRescueCode } from '../src/actions/showRescueCode';
import { turnOnSync } from '../src/actions/sync';
import type { Report } from '../src/diagnostics/report';
import { pause } from '../src/lib/slices';
import type { Api, ApiRequest, ApiResponse } from '../src/services/api';
import { claimInvitation } from '../src/sync/invitation';
import type { Entry } from '../src/vault/model/entry';

type Carrier = (request: ApiRequest, deliver: () => Promise<ApiResponse>) => Promise<ApiResponse>;

/** The ways in which a device's network can carry a request to the server. */
export const NETWORKS = {
  online: (_request, deliver) => deliver(),
  offline: () => Promise.reject(new Error('There is no network.')),
  async losesPushReplies({ method }, deliver) {
    const response = await deliver();
    if (method === 'PUT') throw new Error('The reply was lost.');
    return response;
  },
} satisfies Record<string, Carrier>;

/** A network that carries one blob a page, and loses every third answer. */
export function slowNetwork(): Carrier {
  let requests = 0;
  return async (request, deliver) => {
    if (request.query?.maxBytes) request.query.maxBytes = '1';
    const response = await deliver();
    requests += 1;
    if (requests % 3 === 0) throw new Error('The line broke off.');
    return response;
  };
}

/** One device's line to the server. A test changes `carry` to change its network. */
export interface Line extends Api {
  carry: Carrier;
}

export interface Device extends Running {
  line: Line;
}

export function lineTo(server: FakeSyncServer): Line {
  const line: Line = {
    carry: NETWORKS.online,
    send: (request) => line.carry(request, () => server.api.send(request)),
  };
  return line;
}

/** A device on the paid plan, with a vault of its own and sync off. */
export async function deviceWithVault(
  server: FakeSyncServer,
  options: VaultOptions = {},
): Promise<Device> {
  const line = lineTo(server);
  return { ...(await openVault({ api: line, isPro: true, ...options })), line };
}

export async function newDevice(
  server: FakeSyncServer,
  { hasPurchase = true } = {},
): Promise<Device> {
  const line = lineTo(server);
  const app = await launchStores(createPhone({ api: line, crypto: quickCrypto }));
  if (hasPurchase) app.phone.billing.subscribe();
  return { ...app, line };
}

/** A phone that has pushed its vault to a new server. */
export async function syncedPhone(options: VaultOptions = {}) {
  const server = createFakeSyncServer();
  const phone = await deviceWithVault(server, options);
  await turnOnSync(phone);
  await phone.sync.whenIdle();
  return { server, phone };
}

export async function invite(host: Running, guest: Running) {
  const invitation = await claimInvitation(guest.connection, (await offerLink(host)).code);
  if (typeof invitation === 'string') throw new Error(`The code was refused as ${invitation}.`);
  return invitation;
}

export async function linkTo(host: Running, guest: Device, password = PASSWORD) {
  await link(guest, await invite(host, guest), password, { ownPassword: PASSWORD });
  await guest.vault.whenLoaded();
  await guest.sync.whenIdle();
  return guest;
}

export async function rescueCodeOn(device: Running, password = PASSWORD) {
  await showRescueCode(device, password);
  return device.sync.getState().rescueCode;
}

/** Brings the vault to the device with a rescue code, and no other device's help. */
export async function rescue(device: Device, code: string, password = PASSWORD) {
  await link(device, await claimCode(device, code), password, { ownPassword: PASSWORD });
  await device.sync.whenIdle();
  return device;
}

/** A phone and a tablet that hold the same entries. */
export async function linkedPair(entries: Entry[] = []) {
  const { server, phone } = await syncedPhone({ entries });
  return { server, phone, tablet: await linkTo(phone, await newDevice(server)) };
}

export async function syncInTurn(...devices: Running[]) {
  for (const device of devices) await device.sync.request();
}

/** Cuts the devices off while they make changes, so that neither knows of the other's. */
export async function whileOffline(devices: Device[], makeChanges: () => Promise<unknown>) {
  for (const { line } of devices) line.carry = NETWORKS.offline;
  await makeChanges();
  for (const { line, sync } of devices) {
    await sync.whenIdle();
    line.carry = NETWORKS.online;
  }
}

/** Changes an entry, and waits for the sync that this starts. */
export async function edit(device: Running, id: string, changes: Partial<Entry>) {
  await device.vault.mark(id, (entry) => ({ ...entry, ...changes }));
  await device.sync.whenIdle();
}

export async function reopenDevice(device: Device, password = PASSWORD): Promise<Device> {
  const reopened = await reopen(device, password);
  await reopened.sync.whenIdle();
  return { ...reopened, line: device.line };
}

export function sortedTitles({ vault }: Running) {
  return vault
    .getState()
    .entries.map(({ title }) => title)
    .sort();
}

/** The methods of the requests that reach the server during the action, diagnostics aside. */
export async function requestsDuring(server: FakeSyncServer, action: () => Promise<unknown>) {
  const before = server.requests.length;
  await action();
  const requests = server.requests.slice(before).filter(({ path }) => path !== '/diagnostics');
  return requests.map(({ method }) => method);
}

export function blobOf(server: FakeSyncServer, id: string) {
  return server.blobs().find((blob) => blob.id === id);
}

/** The diagnostics events of this name that were sent. */
export function eventsSent(server: FakeSyncServer, name: string) {
  const reports = server.requests.filter(({ path }) => path === '/diagnostics');
  return reports.map(({ body }) => (body as Report).event).filter((event) => event.name === name);
}

/** Holds the device's next request of this method on its way, until the action is done. */
export function duringNext(method: ApiRequest['method'], { line }: Device, action: () => unknown) {
  const { carry } = line;
  line.carry = async (request, deliver) => {
    if (request.method === method) {
      line.carry = carry;
      await action();
    }
    return carry(request, deliver);
  };
}

/** Starts the action while the device is storing the next page that it pulls. */
export function whileStoringNextPage(device: Device, action: () => void) {
  duringNext('GET', device, () => {
    const release = device.phone.faults.hold('sql.run');
    void pause(50)
      .then(action)
      .then(() => pause(10))
      .then(release);
  });
}
