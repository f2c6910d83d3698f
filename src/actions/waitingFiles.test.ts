import { addFile, editFiles } from './editFiles';
import { repairVault } from './repair';
import { damage } from '../../test/backups';
import { entryIn } from '../../test/editing';
import { pinEntry } from '../../test/entries';
import { makeContent, onEntry, opensAs } from '../../test/files';
import { openVault, PASSWORD, reopen } from '../../test/stores';
import { pause } from '../lib/slices';
import { createVaultKeys } from '../security/vaultMeta';
import { withoutField } from '../vault/editing/draft';
import { fileFields } from '../vault/model/entry';

const safe = pinEntry('Safe', '4821');
const small = (name) => makeContent(name, 10);
const labelsIn = (app) => fileFields(entryIn(app, safe.id)).map(({ label }) => label);

describe('a lock while a file is being written for a stored entry', () => {
  async function lockWhileAdding(contents) {
    const app = await openVault({ entries: [safe] });
    const release = app.phone.faults.hold('sql.run');
    const adding = contents.map((content) => addFile(app, onEntry(safe), content));
    await pause();
    app.session.lock('app');
    release();
    await Promise.allSettled(adding);
    return app;
  }

  async function reopenAndSweep(app) {
    const reopened = await reopen(app);
    await reopened.files.sweep();
    return reopened;
  }

  it('has the file in the entry after the next unlock', async () => {
    const content = small('Front');

    const app = await reopenAndSweep(await lockWhileAdding([content]));

    expect(await opensAs(app, fileFields(entryIn(app, safe.id))[0].file, content)).toBe(true);
  });

  it('keeps a file that was waiting its turn too', async () => {
    const app = await reopenAndSweep(await lockWhileAdding([small('Front'), small('Back')]));

    expect(labelsIn(app)).toEqual(['Front', 'Back']);
  });

  it('does not bring the file back once the user has removed it', async () => {
    const app = await reopenAndSweep(await lockWhileAdding([small('Front')]));
    const [{ id }] = fileFields(entryIn(app, safe.id));

    await editFiles(app, onEntry(safe), (draft) => withoutField(draft, id));

    expect(labelsIn(await reopenAndSweep(app))).toEqual([]);
  });

  it('does not erase the file while a full disk keeps it out of the entry', async () => {
    const locked = await lockWhileAdding([small('Front')]);
    locked.phone.faults.fillDisk();
    await reopenAndSweep(locked);

    locked.phone.faults.freeDisk();

    expect(labelsIn(await reopenAndSweep(locked))).toEqual(['Front']);
  });

  it('stores no label in the clear', async () => {
    const { phone } = await lockWhileAdding([small('MARKED')]);

    const disk = Buffer.from(phone.database.bytes());
    expect(disk.includes('waitingFiles')).toBe(true);
    expect(disk.includes('MARKED') || disk.includes(Buffer.from('MARKED').toString('hex'))).toBe(
      false,
    );
  });

  describe('and then a full disk at the first sweep', () => {
    async function stillWaiting() {
      const locked = await lockWhileAdding([small('Front')]);
      locked.phone.faults.fillDisk();
      const app = await reopenAndSweep(locked);
      locked.phone.faults.freeDisk();
      return app;
    }

    it('keeps the file through a repair', async () => {
      const app = await stillWaiting();

      await repairVault(app);

      expect(labelsIn(await reopenAndSweep(app))).toEqual(['Front']);
    });

    it('keeps the file through a change of the vault key', async () => {
      const app = await stillWaiting();
      const keys = await createVaultKeys(app.services.crypto, PASSWORD, app.services.clock.now());

      await app.vault.change((transaction) => app.session.replaceKeys(transaction, keys));

      expect(labelsIn(await reopenAndSweep(app))).toEqual(['Front']);
    });
  });

  it('adds the file to a damaged entry once that has healed', async () => {
    const locked = await lockWhileAdding([small('Front')]);
    await damage(locked.phone, safe);
    const app = await reopenAndSweep(locked);

    await app.vault.change((transaction) => transaction.save(safe));

    expect(labelsIn(await reopenAndSweep(app))).toEqual(['Front']);
  });
});
