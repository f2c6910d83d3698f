import { editFiles } from '../../src/actions/editFiles';
import { headlineOf } from '../../src/sync/status';
import { withoutField } from '../../src/vault/editing/draft';
import { linkedPair, NETWORKS } from '../devices';
import { pinEntry } from '../entries';
import { attach, makeContent, onEntry } from '../files';

export const passport = pinEntry('Passport', '4821');
/** It has three parts. */
export const photo = makeContent();

/** The phone has sent the passport's photo. The tablet has not synced since. */
export async function pairWithPhoto() {
  const pair = await linkedPair([passport]);
  const field = await attach(pair.phone, passport, photo);
  await pair.phone.sync.whenIdle();
  return { ...pair, field, file: field.file };
}

/** A phone that has tried to send the photo over this network. */
export async function afterAttachingOver(carry) {
  const { server, phone, tablet } = await linkedPair([passport]);
  phone.line.carry = carry;
  const field = await attach(phone, passport, photo);
  await phone.sync.whenIdle();
  return { server, phone, tablet, field, file: field.file };
}

/** Like `syncInTurn`, but it waits for the files too. */
export async function syncFully(...devices) {
  for (const { sync } of devices) await sync.request().then(sync.whenIdle);
}

export const syncNowFully = ({ sync }) => sync.syncNow().then(sync.whenIdle);
export const checkFilesFully = ({ sync }) => sync.checkFiles().then(sync.whenIdle);

export const detach = (device, entry, field) =>
  editFiles(device, onEntry(entry), (draft) => withoutField(draft, field.id));

export const fileStatusOf = ({ sync }) => sync.getState().files;
export const headlineOn = ({ sync }) => headlineOf(sync.getState(), { isOn: true, isPro: true });

/** A network on which the requests whose method and path match get this answer, or by default none. */
export const except =
  (pattern, answer = NETWORKS.offline) =>
  (request, deliver) =>
    pattern.test(`${request.method} ${request.path}`) ? answer(request, deliver) : deliver();

export const refusing =
  (status, headers = {}) =>
  async () => ({ status, headers, body: { error: 'Refused.' } });

/** Syncs the entries, and loses every request for files. */
export async function syncWithoutFiles(device) {
  device.line.carry = except(/\/files/);
  await syncFully(device);
  device.line.carry = NETWORKS.online;
}

/** Keeps the matching requests on their way until `release`, or until they are cancelled. */
export function holdRequests({ line }, pattern) {
  let noteReached;
  let release;
  const reached = new Promise((resolve) => (noteReached = resolve));
  const released = new Promise((resolve) => (release = resolve));
  line.carry = except(pattern, async ({ signal }, deliver) => {
    noteReached();
    const cancelled = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await Promise.race([released, cancelled]);
    return deliver();
  });
  return { reached, release };
}

/** The requests for files that reach the server during the action, such as "PUT /files/ID/2". */
export async function fileRequestsDuring(server, action) {
  const before = server.requests.length;
  await action();
  return server.requests
    .slice(before)
    .filter(({ path }) => path.startsWith('/files'))
    .map(({ method, path }) => `${method} ${path.replace(/[\w-]{21}/, 'ID')}`);
}

export function damageOnServer(server, file, index) {
  const parts = server.files().get(file.id);
  parts.set(index, Buffer.alloc(parts.get(index).length));
}

/** Entries still fit. */
export function leaveNoRoomForFiles({ files }) {
  files.stored.storeParts = () => Promise.reject(new Error('database or disk is full'));
}
