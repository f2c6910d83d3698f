import type { Gate } from './faults';
import type { Folder, FolderFile } from '../../src/services/folders';
import type { Services } from '../../src/services/services';
import { IN_MEMORY, type Databases } from '../../src/services/storage';
import type { Unsubscribe } from '../../src/services/system';

const WRITING_CALLS = [
  'databases.remove',
  'databases.rename',
  'file.append',
  'files.create',
  'folder.copyIn',
  'folder.createFolder',
  'folder.write',
  'folderFile.remove',
  'keychain.remove',
  'keychain.write',
  'photo.redraw',
  'pictures.redraw',
  'preferences.set',
];
const WRITING_SQL =
  /(^|;)\s*(ALTER|COMMIT|CREATE|DELETE|DROP|INSERT|REPLACE|UPDATE|VACUUM|PRAGMA user_version\s*=)/im;

type AsyncMethod = (...parameters: unknown[]) => Promise<unknown>;

/** One run of the app, from its launch to the death of its process. */
export interface Run {
  services: Services;
  /** Forgets the run's listeners. Its asynchronous calls reject from now on. */
  end(): void;
}

function isWrite(call: string, [statement]: unknown[]): boolean {
  return call.startsWith('sql.')
    ? WRITING_SQL.test(String(statement))
    : WRITING_CALLS.includes(call);
}

export function startRun(device: Services, gate: Gate): Run {
  let hasEnded = false;

  function refuseIfEnded(): void {
    if (hasEnded) throw new Error('This run of the app was killed.');
  }

  /** The named methods of a service, each of which now passes through the gate. */
  function gated<Service, Method extends keyof Service & string>(
    name: string,
    service: Service,
    methods: Method[],
  ): Pick<Service, Method> {
    const gatedMethod =
      (method: Method): AsyncMethod =>
      async (...parameters) => {
        const call = `${name}.${method}`;
        refuseIfEnded();
        await gate.passCall(call);
        refuseIfEnded();
        if (isWrite(call, parameters)) gate.passWrite(call);
        return (service[method] as AsyncMethod)(...parameters);
      };
    const entries = methods.map((method) => [method, gatedMethod(method)]);
    return Object.fromEntries(entries);
  }

  function untilTheEnd<Event = void>(
    subscribe: (listener: (event: Event) => void) => Unsubscribe,
  ): typeof subscribe {
    return (listener) =>
      subscribe((event) => {
        if (!hasEnded) listener(event);
      });
  }

  function gatedDatabases(folder: Databases): Databases {
    const open: Databases['open'] = async (name) =>
      gated(name === IN_MEMORY ? 'memory' : 'sql', await folder.open(name), [
        'exec',
        'run',
        'all',
        'close',
      ]);
    return gated('databases', { ...folder, open }, ['open', 'list', 'read', 'rename', 'remove']);
  }

  const files: Services['files'] = {
    ...device.files,
    async pick() {
      const file = await device.files.pick();
      return file && { ...file, ...gated('file', file, ['read', 'discard']) };
    },
    async create(name, type) {
      const file = await device.files.create(name, type);
      return {
        ...file,
        ...gated('file', file, ['append', 'read', 'share', 'saveToFolder', 'discard']),
      };
    },
  };

  function gatedFile(file: FolderFile): FolderFile {
    return { ...file, ...gated('folderFile', file, ['open', 'remove']) };
  }

  function gatedFolder(folder: Folder): Folder {
    const calls = gated('folder', folder, ['list', 'createFolder', 'write']);
    return {
      name: folder.name,
      async list() {
        const listing = await calls.list();
        return { files: listing.files.map(gatedFile), folders: listing.folders.map(gatedFolder) };
      },
      createFolder: (name) => calls.createFolder(name).then(gatedFolder),
      write: (name, type, bytes) => calls.write(name, type, bytes).then(gatedFile),
    };
  }

  const folders: Services['folders'] = {
    async pick() {
      const folder = await device.folders.pick();
      return (
        folder && { ...folder, ...gatedFolder(folder), ...gated('folder', folder, ['copyIn']) }
      );
    },
    reopen: (bookmark) => device.folders.reopen(bookmark).then(gatedFolder),
  };

  const pictures: Services['pictures'] = {
    ...device.pictures,
    async pick(limit) {
      const picked = await device.pictures.pick(limit);
      if (!picked) return null;
      const photos = picked.photos.map((one) => ({ ...one, ...gated('photo', one, ['redraw']) }));
      return { ...picked, photos };
    },
  };

  const services: Services = {
    api: device.api && gated('api', device.api, ['send']),
    billing: gated('billing', device.billing, ['getPlans', 'buy', 'restore', 'currentEntitlement']),
    biometrics: gated('biometrics', device.biometrics, ['support']),
    camera: { ...device.camera, ...gated('camera', device.camera, ['requestPermission']) },
    clipboard: gated('clipboard', device.clipboard, ['copy', 'paste', 'clear']),
    clock: device.clock,
    config: device.config,
    crypto: { ...device.crypto, ...gated('crypto', device.crypto, ['pbkdf2']) },
    databases: gatedDatabases(device.databases),
    datePicker: device.datePicker,
    fileDatabases: gatedDatabases(device.fileDatabases),
    files: {
      offersSaveToFolder: files.offersSaveToFolder,
      freeBytes: files.freeBytes,
      ...gated('files', files, ['pick', 'create', 'sweep']),
    },
    folders: gated('folders', folders, ['pick', 'reopen']),
    haptics: device.haptics,
    keychain: gated('keychain', device.keychain, ['write', 'read', 'remove']),
    lifecycle: { ...device.lifecycle, onChange: untilTheEnd(device.lifecycle.onChange) },
    links: gated('links', device.links, ['open']),
    locale: device.locale,
    mail: gated('mail', device.mail, ['compose']),
    network: { onReconnect: untilTheEnd<void>(device.network.onReconnect) },
    notifications: gated('notifications', device.notifications, [
      'requestPermission',
      'replaceAll',
    ]),
    pictures: gated('pictures', pictures, ['pick', 'redraw', 'forgetShown']),
    preferences: gated('preferences', device.preferences, ['get', 'set']),
    printer: gated('printer', device.printer, ['print']),
    review: gated('review', device.review, ['request']),
    runtime: {
      ...gated('runtime', device.runtime, ['restart']),
      onUncaughtError: untilTheEnd(device.runtime.onUncaughtError),
    },
    sandbox: { ...device.sandbox, ...gated('sandbox', device.sandbox, ['readPage']) },
    scanner: { ...device.scanner, ...gated('scanner', device.scanner, ['requestPermission']) },
    screenGuard: {
      ...device.screenGuard,
      ...gated('screenGuard', device.screenGuard, ['protect']),
    },
    timers: {
      after: (milliseconds, work) =>
        device.timers.after(milliseconds, () => {
          if (!hasEnded) work();
        }),
    },
  };

  return {
    services,
    end() {
      hasEnded = true;
    },
  };
}
