import { backUpIfDue } from '../../src/actions/autoBackup';
import { changePassword } from '../../src/actions/changePassword';
import { unlockWithPassword } from '../../src/actions/unlock';
import {
  backedUpPhotos,
  backedUpVault,
  backUpDaily,
  DAY,
  goodBackups,
  jsonPaths,
  pathOf,
  whenIdle,
} from '../autoBackups';
import { attach, makeContent } from '../files';
import { PASSWORD, reopen, restart } from '../stores';

const NEW_PASSWORD = 'a newer master password';

/** Each plans a fault for the nth write or call, and says which of the two it counts. */
const FAULTS = {
  'a failed write': { counts: 'writes', plan: ({ phone }, nth) => phone.faults.failWrite(nth) },
  'a lock': {
    counts: 'calls',
    plan: ({ phone, session }, nth) => phone.faults.duringCall(nth, () => session.lock('app')),
  },
  'a kill': { counts: 'calls', plan: ({ phone }, nth) => phone.faults.duringCall(nth, phone.kill) },
};

/** The next backup writes a photo and a JSON file, and removes two photos and a JSON file. */
async function withBackupDue() {
  const { app, folder, passport } = await backedUpPhotos({ sizes: [10, 10] });
  await app.vault.mark(passport.id, (entry) => ({ ...entry, fields: [] }));
  // The last backup with the photos is kept for seven days.
  await backUpIfDue(app);
  await backUpDaily(app, 6);
  app.phone.clock.advance(DAY);
  await app.vault.mark(passport.id, (entry) => ({ ...entry, title: 'Visa' }));
  await attach(app, passport, makeContent('visa.jpg', 10));
  await app.files.sweep();
  return { app, folder };
}

describe.each(Object.entries(FAULTS))('%s at any point', (_, { counts, plan }) => {
  async function atEachPoint(prepare, work, check) {
    const { app: undisturbed } = await prepare();
    const before = undisturbed.phone.faults[counts].length;
    await work(undisturbed);
    const points = undisturbed.phone.faults[counts].length - before;
    expect(points).toBeGreaterThan(3);

    for (let nth = 1; nth <= points; nth++) {
      const prepared = await prepare();
      plan(prepared.app, nth);
      await work(prepared.app).catch(() => {});
      await check(prepared);
    }
  }

  it('of a backup leaves a good one, and the next unlock finishes the work', () =>
    atEachPoint(withBackupDue, backUpIfDue, async ({ app, folder }) => {
      expect(await goodBackups(folder)).not.toEqual([]);

      await whenIdle(await reopen(app));

      const good = await goodBackups(folder);
      expect(good[0]).toEqual(['Visa']);
      expect(jsonPaths(folder)).toHaveLength(good.length);
      expect(folder.files.size).toBe(good.length + 1);
    }));

  it('of a password change ends with a backup that the master password opens', () =>
    atEachPoint(
      backedUpVault,
      (app) => changePassword(app, PASSWORD, NEW_PASSWORD),
      async ({ app, folder }) => {
        const restarted = await restart(app);
        const password = (await unlockWithPassword(restarted, PASSWORD)) ? PASSWORD : NEW_PASSWORD;

        await whenIdle(await reopen(restarted, password));

        expect(await goodBackups(folder, password)).toEqual([['Safe']]);
      },
    ));
});

describe('a photo that a kill left half written', () => {
  async function killHalfWayAndReopen({ app, folder }) {
    const store = folder.files.set.bind(folder.files);
    folder.cutsOffNextWrite = true;
    jest.spyOn(folder.files, 'set').mockImplementationOnce((path, bytes) => {
      app.phone.kill();
      return store(path, bytes);
    });
    await backUpIfDue(app);
    await whenIdle(await reopen(app));
  }

  it('is written again', async () => {
    const vault = await withBackupDue();
    await killHalfWayAndReopen(vault);
    expect(await goodBackups(vault.folder)).toContainEqual(['Visa']);
  });

  it('is not taken for the sound copy that it was to replace', async () => {
    const photos = await backedUpPhotos();
    photos.folder.files.delete(pathOf(photos.folder, photos.front));
    await killHalfWayAndReopen(photos);
    expect(await goodBackups(photos.folder)).toEqual([['Passport']]);
  });
});
