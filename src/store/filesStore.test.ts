import { damage } from '../../test/backups';
import { reopenAndCheck, zeroRootPage } from '../../test/damage';
import { editInEditor, entryIn } from '../../test/editing';
import { pinEntry } from '../../test/entries';
import { untilQuiet } from '../../test/faults/drivers';
import { attach, makeContent, onEntry, opensAs, storedFileIds } from '../../test/files';
import { save } from '../../test/history';
import { launchStores, openVault, PASSWORD, reopen } from '../../test/stores';
import { changePassword } from '../actions/changePassword';
import { createVault } from '../actions/createVault';
import { addFile, editFiles } from '../actions/editFiles';
import { eraseVault } from '../actions/eraseVault';
import { repairVault } from '../actions/repair';
import { VaultLockedError } from '../security/vaultKey';
import { withoutField } from '../vault/editing/draft';
import { setAside } from '../vault/storage/fileNames';
import { KEPT_VERSIONS } from '../vault/storage/keptVersions';

const safe = pinEntry('Safe', '4821');
const content = makeContent('front.jpg', 500);

async function vaultWithPhoto() {
  const app = await openVault({ entries: [safe] });
  const field = await attach(app, safe, content);
  const remove = () => editFiles(app, onEntry(safe), (draft) => withoutField(draft, field.id));
  return { app, file: field.file, remove };
}

async function editorWithPhoto() {
  const app = await openVault({ entries: [safe] });
  app.editor.startEditing(safe);
  await addFile(app, { entryId: safe.id, isDraft: true }, content);
  return { app, file: app.editor.getState().draft.fields.at(-1).file };
}

/** Asks for no sweep, so the app must have thought of it by itself. */
async function filesOnDisk(app) {
  await untilQuiet(app);
  return app.files.betweenSweeps(() => storedFileIds(app.phone));
}

it('keeps a removed file for the earlier version that names it', async () => {
  const { app, file, remove } = await vaultWithPhoto();

  await remove();

  expect(await filesOnDisk(await reopen(app))).toEqual([file.id]);
});

it('counts the bytes that only earlier versions need', async () => {
  const { app, remove } = await vaultWithPhoto();

  await remove();
  await app.files.sweep();

  expect(app.files.getState().kept).toMatchObject([{ bytes: 500 }]);
});

it('erases a file with the last version that names it', async () => {
  const { app, remove } = await vaultWithPhoto();
  await remove();

  await app.history.eraseVersion((await app.history.read(safe.id)).earlier[0]);

  expect(await filesOnDisk(app)).toEqual([]);
});

it('erases a file once later edits have pushed its version out', async () => {
  const { app, remove } = await vaultWithPhoto();
  await remove();

  for (let edit = 0; edit < KEPT_VERSIONS; edit += 1) {
    await editInEditor(app, safe.id, { pin: `100${edit}` });
  }

  expect(await filesOnDisk(app)).toEqual([]);
});

it('brings a file back with its deleted entry', async () => {
  const { app: before, file } = await vaultWithPhoto();
  await before.vault.remove(safe.id);
  const app = await reopen(before);
  await app.files.sweep();

  await app.history.restore((await app.history.read(safe.id)).deletion);

  expect(await opensAs(app, file, content)).toBe(true);
});

it('erases a file with its deleted entry', async () => {
  const { app } = await vaultWithPhoto();
  await app.vault.remove(safe.id);

  await app.history.eraseDeleted([(await app.history.read(safe.id)).deletion]);

  expect(await filesOnDisk(app)).toEqual([]);
});

it('keeps a file that a duplicate still names', async () => {
  const { app, file } = await vaultWithPhoto();
  app.editor.startDuplicate(entryIn(app, safe.id));
  await app.editor.save();
  await app.editor.close();

  await app.vault.remove(safe.id);
  await app.history.eraseDeleted([(await app.history.read(safe.id)).deletion]);

  expect(await filesOnDisk(app)).toEqual([file.id]);
});

it('keeps the file of an unsaved edit through a restart', async () => {
  const { app, file } = await editorWithPhoto();

  await app.editor.setAside();

  expect(await filesOnDisk(await reopen(app))).toEqual([file.id]);
});

it('erases the file of an edit that was set aside and then discarded', async () => {
  const { app } = await editorWithPhoto();
  await app.editor.setAside();

  await app.editor.close();

  expect(await filesOnDisk(app)).toEqual([]);
});

it('erases nothing while an entry cannot be read', async () => {
  const { app, file } = await vaultWithPhoto();

  await damage(app.phone, safe);

  expect(await filesOnDisk(await reopen(app))).toEqual([file.id]);
});

describe('with a database set aside', () => {
  async function repairedWithoutEntry() {
    const { app: before, file } = await vaultWithPhoto();
    const entry = entryIn(before, safe.id);
    await untilQuiet(before);
    await zeroRootPage(before.phone, 'entries');
    const app = await reopenAndCheck(before);
    await repairVault(app);
    return { app, entry, file };
  }

  it('keeps the file of an entry that the repair could not bring back', async () => {
    const { app, file } = await repairedWithoutEntry();

    expect(await filesOnDisk(await reopen(app))).toEqual([file.id]);
  });

  it('keeps the files of a lost vault when a new one is made', async () => {
    const { app: lost, file } = await vaultWithPhoto();
    lost.phone.kill();
    await setAside(lost.phone.databases);
    const app = await launchStores(lost.phone);

    await createVault(app, PASSWORD);

    expect(await filesOnDisk(app)).toEqual([file.id]);
  });

  it('erases such a file once its entry has come back and is erased', async () => {
    const { app, entry } = await repairedWithoutEntry();
    await save(app, entry);
    await app.vault.remove(safe.id);
    await untilQuiet(app);

    await app.history.eraseDeleted([(await app.history.read(safe.id)).deletion]);

    expect(await filesOnDisk(app)).toEqual([]);
  });

  it('erases such a file along with that database', async () => {
    const { app } = await repairedWithoutEntry();

    await changePassword(app, PASSWORD, 'a new master password');

    expect(await filesOnDisk(app)).toEqual([]);
  });
});

it('erases every file with the vault', async () => {
  const { app } = await vaultWithPhoto();

  await eraseVault(app, PASSWORD);

  expect(await storedFileIds(app.phone)).toEqual([]);
});

it('hands over no file that opens only after a lock', async () => {
  const { app, file } = await vaultWithPhoto();

  const opening = app.files.open(file);
  app.session.lock('app');

  await expect(opening).rejects.toThrow(VaultLockedError);
});
