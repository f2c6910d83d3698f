import { duringEachCall, failingEachWrite, stayAway, untilIdle } from './drivers';
import { pickBackup } from '../../src/actions/importBackup';
import { openBackupToRestore, restoreBackup } from '../../src/actions/restoreBackup';
import { unlockWithBiometrics, unlockWithPassword } from '../../src/actions/unlock';
import { vaultWithPhotos, wholePhotosIn } from '../backupZips';
import { NEW_PASSWORD, startAgain } from '../startingAgain';
import { restart, titlesOf } from '../stores';

let photos;
let folder;

async function startingAgain() {
  photos = await vaultWithPhotos({ sizes: [100, 100], withBiometrics: true });
  const { app } = photos;
  folder = app.phone.folders.queuePick();
  return { app, act: () => startAgain(app) };
}

/** Does what the first screen after a restart tells the user to, and says which way that was. */
async function goOn(app) {
  const { passwordChange, startingAgain } = app.settings.getState();
  if (app.session.getState().phase === 'noVault') {
    const { fileName } = startingAgain;
    app.phone.files.queuePick(fileName, folder.files.get(fileName));
    await openBackupToRestore(app, await pickBackup(app), NEW_PASSWORD);
    await restoreBackup(app, NEW_PASSWORD);
    return 'backup';
  }
  if (passwordChange === 'changed') {
    await unlockWithPassword(app, NEW_PASSWORD);
    return 'new vault';
  }
  await unlockWithBiometrics(app);
  return 'old vault';
}

it.each([
  ['whichever write fails', () => failingEachWrite(startingAgain)],
  [
    'wherever the disk fills',
    () => duringEachCall(startingAgain, ({ phone }) => phone.faults.fillDisk()),
  ],
  ['wherever the app is killed', () => duringEachCall(startingAgain, ({ phone }) => phone.kill())],
  ['wherever the vault locks', () => duringEachCall(startingAgain, stayAway)],
])('leaves a way to every entry and photo, %s', async (_, interruptions) => {
  const ways = new Set();
  for await (const interrupted of interruptions()) {
    interrupted.app.phone.faults.freeDisk();
    const app = await restart(interrupted.app);

    ways.add(await goOn(app));

    await untilIdle(app);
    expect(titlesOf(app)).toEqual(['Passport']);
    expect(await wholePhotosIn(app, photos)).toEqual(['front.jpg', 'back.jpg']);
  }
  expect(ways).toEqual(new Set(['old vault', 'backup', 'new vault']));
});
