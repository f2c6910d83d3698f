import fc from 'fast-check';

import { fileNamesIn, histories, play, valueOf } from './histories';
import { propertyRuns } from '../propertyRuns';

/** A long search, asked for with PROPERTY_RUNS, outlasts the usual limit. */
jest.setTimeout(60 * 60 * 1000);

const MISHAPS = { changeNetwork: 4, editDuringPush: 2, skewClock: 1, restartMidSync: 2 };
const DISASTERS = {
  dumpServer: 2,
  restoreServer: 1,
  restoreServerSilently: 1,
  loseAndRescue: 1,
  cutOff: 1,
  addDevicesAgain: 1,
};

const CONFLICT_ACROSS_A_CUT_OFF = [
  { name: 'edit', device: 0, number: 0 },
  { name: 'edit', device: 0, number: 0 },
  { name: 'edit', device: 1, number: 13 },
  { name: 'add', device: 0, number: 0 },
  { name: 'cutOff', device: 0, number: 0 },
  { name: 'star', device: 0, number: 40 },
];

it('brings three devices to the same entries and loses no value unseen', async () => {
  const changes = { add: 1, edit: 9, remove: 2, star: 2 };
  const imports = { exportBackup: 1, mergeBackup: 1, replaceWithBackup: 1 };
  const steps = { ...changes, ...imports, ...MISHAPS, ...DISASTERS, sync: 4 };

  const property = fc.asyncProperty(histories(steps), async (history) => {
    const { vaults, waiting, owed } = await play(history);

    expect(vaults).toEqual([vaults[0], vaults[0], vaults[0]]);
    expect(vaults[0].map(valueOf)).toEqual(expect.arrayContaining(owed));
    expect(waiting).toEqual([0, 0, 0]);
  });

  await fc.assert(property, propertyRuns(40));
});

it('brings every file to every device and to the server, and loses none unseen', async () => {
  const changes = { addFile: 7, removeFile: 3, restoreVersion: 3, edit: 4, remove: 1, add: 1 };
  const steps = { ...changes, ...MISHAPS, ...DISASTERS, sync: 3, syncWithFiles: 2 };

  const property = fc.asyncProperty(histories(steps), async (history) => {
    const { vaults, brokenFiles, owed } = await play(history);

    expect(vaults).toEqual([vaults[0], vaults[0], vaults[0]]);
    expect([...vaults[0].map(valueOf), ...fileNamesIn(vaults[0])]).toEqual(
      expect.arrayContaining(owed),
    );
    expect(brokenFiles).toEqual([]);
  });

  await fc.assert(property, propertyRuns(25));
});

it('makes no copy twice', async () => {
  const steps = {
    edit: 9,
    remove: 2,
    star: 3,
    ...MISHAPS,
    ...DISASTERS,
    sync: 4,
  };

  const property = fc.asyncProperty(histories(steps), async (history) => {
    const { vaults } = await play(history);

    const lines = vaults[0].map((entry) => `${entry.title}: ${valueOf(entry)}`);
    expect(lines).toEqual([...new Set(lines)]);
  });

  await fc.assert(property, { ...propertyRuns(15), examples: [[CONFLICT_ACROSS_A_CUT_OFF]] });
});

it('makes no copy while one device edits and the others only star', async () => {
  const steps = { editOnFirstDevice: 5, star: 6, ...MISHAPS, sync: 4 };

  const property = fc.asyncProperty(histories(steps), async (history) => {
    const { vaults, owed } = await play(history);

    expect(vaults[0].map(valueOf).sort()).toEqual(owed.sort());
  });

  await fc.assert(property, propertyRuns(15));
});
