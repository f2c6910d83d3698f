import fc from 'fast-check';

import { mergeBackup, openBackupToImport, pickBackup, replaceWithBackup } from './importBackup';
import { BACKUP_PASSWORD, backupOf, damage, queueBackup } from '../../test/backups';
import { editInEditor } from '../../test/editing';
import { manyEntries, pinEntry } from '../../test/entries';
import { propertyRuns } from '../../test/propertyRuns';
import { openVault, reopen, titlesOf } from '../../test/stores';
import { BackupError, MAX_IMPORT_BYTES } from '../backup/backupFile';
import { VaultLockedError } from '../security/vaultKey';
import { PlanLimitError } from '../vault/plan';

const bike = pinEntry('Bike lock', '0042');
const safe = pinEntry('Safe', '7310');

const rowsOf = ({ phone }) => phone.database.all('SELECT * FROM entries ORDER BY id');

/** Versions of a few entries, which often clash with each other and with their conflict copies. */
const clashingEntries = fc.uniqueArray(
  fc
    .record({
      id: fc.constantFrom(...manyEntries(4).map(({ id }) => id)),
      title: fc.constantFrom('A', 'B', 'A (conflict)', 'B (conflict)'),
      revision: fc.integer({ min: 1, max: 3 }),
      favorite: fc.constantFrom(true, false, undefined),
    })
    .map((version) => ({ ...bike, ...version })),
  { selector: ({ id }) => id },
);

describe('picking', () => {
  it('opens the picked file with its password', async () => {
    const app = await openVault();
    await queueBackup(app.phone, [bike]);

    const contents = await openBackupToImport(app, await pickBackup(app), BACKUP_PASSWORD);

    expect(contents).toEqual(backupOf([bike]));
  });

  it('gives nothing when the user cancels', async () => {
    const app = await openVault();
    expect(await pickBackup(app)).toBeNull();
  });

  it('refuses a file past the size limit', async () => {
    const app = await openVault();
    app.phone.files.queuePick('film.mov', new Uint8Array(MAX_IMPORT_BYTES + 1));

    await expect(pickBackup(app)).rejects.toThrow(new BackupError('tooLarge'));
  });
});

describe.each(Object.entries({ mergeBackup, replaceWithBackup }))('%s', (_, action) => {
  it('brings a deleted entry back, with a revision above its tombstone’s', async () => {
    const app = await openVault({ entries: [bike] });
    await app.vault.remove(bike.id);

    await action(app, backupOf([bike]));

    expect(app.vault.getState().entries).toEqual([{ ...bike, revision: 3 }]);
  });

  it('heals a damaged entry, even in a vault past the free limit', async () => {
    const before = await openVault({ entries: [bike, ...manyEntries(6)] });
    await damage(before.phone, bike);
    const app = await reopen(before);

    await action(app, backupOf([bike]));

    expect(titlesOf(await reopen(app))).toContain('Bike lock');
  });

  it('writes nothing the second time', async () => {
    await fc.assert(
      fc.asyncProperty(clashingEntries, clashingEntries, async (entries, inBackup) => {
        const app = await openVault({ entries, isPro: true });
        await action(app, backupOf(inBackup));
        const rows = await rowsOf(app);

        await action(app, backupOf(inBackup));

        expect(await rowsOf(app)).toEqual(rows);
      }),
      propertyRuns(60),
    );
  });

  it('stores nothing when a write fails midway', async () => {
    const app = await openVault({ entries: [bike], isPro: true });
    app.phone.faults.failWrite(3);

    await expect(action(app, backupOf(manyEntries(160)))).rejects.toThrow('disk');

    expect(titlesOf(await reopen(app))).toEqual(['Bike lock']);
  });

  it('stores nothing when the vault locks midway', async () => {
    const app = await openVault({ entries: [bike], isPro: true });
    app.phone.faults.duringCall(5, () => app.session.lock('app'));

    const importing = action(app, backupOf(manyEntries(160)));

    await expect(importing).rejects.toThrow(VaultLockedError);
    expect(titlesOf(await reopen(app))).toEqual(['Bike lock']);
  });

  it('reports its progress to the end', async () => {
    const app = await openVault();
    const onProgress = jest.fn();

    await action(app, backupOf(manyEntries(3)), onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(3, 3);
  });
});

describe('a change that is still being written', () => {
  function saveSlowly({ vault }, entry) {
    return vault.change(async (transaction) => {
      await new Promise((resolve) => setTimeout(resolve, 10));
      await transaction.save(entry);
    });
  }

  it('is not overwritten by a merge', async () => {
    const app = await openVault();
    const newer = { ...bike, title: 'Bicycle lock', revision: 2 };

    await Promise.all([saveSlowly(app, newer), mergeBackup(app, backupOf([bike]))]);

    expect(titlesOf(app).sort()).toEqual(['Bicycle lock', 'Bike lock (conflict)']);
  });

  it('is replaced like the rest of the vault', async () => {
    const app = await openVault();

    await Promise.all([saveSlowly(app, safe), replaceWithBackup(app, backupOf([bike]))]);

    expect(titlesOf(app)).toEqual(['Bike lock']);
  });
});

describe('the free plan', () => {
  it('merges up to five entries', async () => {
    const app = await openVault({ entries: [bike] });

    await mergeBackup(app, backupOf([bike, ...manyEntries(4)]));

    expect(titlesOf(app)).toHaveLength(5);
  });

  it('blocks a merge that would make six', async () => {
    const app = await openVault({ entries: [bike] });

    await expect(mergeBackup(app, backupOf(manyEntries(5)))).rejects.toThrow(PlanLimitError);

    expect(titlesOf(app)).toEqual(['Bike lock']);
  });

  it('blocks a merge whose conflict copies would make ten', async () => {
    const entries = manyEntries(5);
    const app = await openVault({ entries });
    for (const { id } of entries) await editInEditor(app, id, { pin: '9999' });

    await expect(mergeBackup(app, backupOf(entries))).rejects.toThrow(PlanLimitError);

    expect(titlesOf(app)).toHaveLength(5);
  });

  it('replaces with any number of entries', async () => {
    const app = await openVault();

    await replaceWithBackup(app, backupOf(manyEntries(8)));

    expect(titlesOf(app)).toHaveLength(8);
  });
});
