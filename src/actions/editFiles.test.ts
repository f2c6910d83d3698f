import { addFile, editFiles, replaceFile } from './editFiles';
import { entryIn } from '../../test/editing';
import { makeEntry, makeField, pinEntry } from '../../test/entries';
import { attach, makeContent, onEntry, opensAs, storedFileIds } from '../../test/files';
import { openVault, reopen } from '../../test/stores';
import { pause } from '../lib/slices';
import { withFieldChanged } from '../vault/editing/draft';
import { withFileMoved } from '../vault/editing/draftFiles';
import { fileFields, shownFields } from '../vault/model/entry';
import { MAX_FILE_BYTES } from '../vault/model/limits';

const safe = pinEntry('Safe', '4821');
const small = (name) => makeContent(name, 10);
const labelsIn = (app) => fileFields(entryIn(app, safe.id)).map(({ label }) => label);

/** An entry that names this many files of the largest size. */
function entryWithFiles(count) {
  const fields = Array.from({ length: count }, () => makeField()).map((field) => ({
    ...field,
    file: { id: field.id, key: `${'A'.repeat(43)}=`, name: '', type: '', bytes: MAX_FILE_BYTES },
  }));
  return makeEntry({ fields });
}

it('keeps a file byte for byte across a restart', async () => {
  const app = await openVault({ entries: [safe] });
  const content = makeContent();

  const { file } = await attach(app, safe, content);

  expect(await opensAs(await reopen(app), file, content)).toBe(true);
});

it('stores a file as a hidden text field that repeats its ID', async () => {
  const field = await attach(await openVault({ entries: [safe] }), safe, small('front.jpg'));

  expect(field).toMatchObject({
    label: 'front.jpg',
    kind: 'text',
    role: 'file',
    hidden: true,
    file: { id: field.value, name: 'front.jpg', type: 'image/jpeg', bytes: 10 },
  });
});

it('does not show a file among the text fields', async () => {
  const app = await openVault({ entries: [safe] });

  await attach(app, safe);

  expect(shownFields(entryIn(app, safe.id))).toEqual(safe.fields);
});

it('shows both the file and the text that an older release typed over its ID', async () => {
  const field = await attach(await openVault({ entries: [safe] }), safe);

  const entry = makeEntry({ fields: [{ ...field, value: 'typed by mistake' }] });

  expect([fileFields(entry).length, shownFields(entry).length]).toEqual([1, 1]);
});

it('takes a file with a path for an ID as an ordinary field', async () => {
  const field = await attach(await openVault({ entries: [safe] }), safe);

  const entry = makeEntry({ fields: [{ ...field, file: { ...field.file, id: '../vault' } }] });

  expect(fileFields(entry)).toEqual([]);
});

it('moves a file past its neighbour', async () => {
  const app = await openVault({ entries: [safe] });
  await attach(app, safe, small('Front'));
  const back = await attach(app, safe, small('Back'));

  await editFiles(app, onEntry(safe), (draft) => withFileMoved(draft, back.id, -1));

  expect(labelsIn(app)).toEqual(['Back', 'Front']);
});

it('puts new content in the place of the old, under its label', async () => {
  const app = await openVault({ entries: [safe] });
  const front = await attach(app, safe, small('Front'));
  await attach(app, safe, small('Back'));
  const rotated = small('rotated.jpg');

  await replaceFile(app, onEntry(safe), front, rotated);

  expect(labelsIn(app)).toEqual(['Front', 'Back']);
  expect(await opensAs(app, fileFields(entryIn(app, safe.id))[0].file, rotated)).toBe(true);
});

it('keeps its files when the editor changes the tags, the template and the order', async () => {
  const app = await openVault({ entries: [safe] });
  await attach(app, safe, small('Front'));

  app.editor.startEditing(entryIn(app, safe.id));
  app.editor.setTags(['House']);
  app.editor.setTemplate('doorCode');
  app.editor.moveField(safe.fields[0].id, 1);
  await app.editor.save();

  expect(labelsIn(app)).toEqual(['Front']);
});

it('keeps a file that reaches the unsaved edit after the user has left the app', async () => {
  const app = await openVault({ entries: [safe], settings: { autoLockSeconds: 60 } });
  app.editor.startEditing(entryIn(app, safe.id));
  app.phone.lifecycle.leave();

  await addFile(app, { entryId: safe.id, isDraft: true }, small('Front'));

  const [draft] = await (await reopen(app)).editor.unsavedDrafts();
  expect(draft.fields.at(-1).label).toBe('Front');
});

it('keeps a file in the unsaved edit when the vault locks while it is being written', async () => {
  const app = await openVault({ entries: [safe] });
  const content = small('Front');
  app.editor.startEditing(safe);
  const release = app.phone.faults.hold('sql.run');
  const adding = addFile(app, { entryId: safe.id, isDraft: true }, content);
  await pause();

  app.session.lock('app');
  release();
  await adding;

  const reopened = await reopen(app);
  const [draft] = await reopened.editor.unsavedDrafts();
  expect(await opensAs(reopened, draft.fields.at(-1).file, content)).toBe(true);
});

it('takes a file out of the unsaved edit again when the disk has no room for it', async () => {
  const app = await openVault({ entries: [safe] });
  app.editor.startEditing(safe);
  const before = app.editor.getState().draft;
  app.phone.faults.fillDisk();

  const adding = addFile(app, { entryId: safe.id, isDraft: true }, small('Front'));

  await expect(adding).rejects.toThrow('disk');
  expect(await app.editor.unsavedDrafts()).toEqual([before]);
});

it('uses up no earlier version to add, move or rename a file', async () => {
  const app = await openVault({ entries: [safe] });

  await attach(app, safe, small('Front'));
  const { id } = await attach(app, safe, small('Back'));
  await editFiles(app, onEntry(safe), (draft) => withFileMoved(draft, id, -1));
  await editFiles(app, onEntry(safe), (draft) => withFieldChanged(draft, id, { label: 'Rear' }));

  expect((await app.history.read(safe.id)).earlier).toEqual([]);
});

it('keeps an earlier version when a file is replaced', async () => {
  const app = await openVault({ entries: [safe] });
  const front = await attach(app, safe, small('Front'));

  await replaceFile(app, onEntry(safe), front, small('rotated.jpg'));

  expect((await app.history.read(safe.id)).earlier).toHaveLength(1);
});

it('starts another entry like it without the files', async () => {
  const app = await openVault({ entries: [safe] });
  await attach(app, safe, small('Front'));

  app.editor.startAnotherLike(entryIn(app, safe.id));

  expect(app.editor.getState().draft.fields.map(({ role }) => role)).toEqual(['pin']);
});

describe('past a limit', () => {
  it.each([
    ['fileTooLarge', [safe], MAX_FILE_BYTES + 1],
    ['tooManyFiles', [entryWithFiles(20)], 1],
    ['vaultFull', [safe, entryWithFiles(20)], 1],
    ['tooManyFields', [makeEntry({ fields: Array.from({ length: 100 }, () => makeField()) })], 1],
  ])('refuses with %s and stores nothing', async (limit, entries, size) => {
    const app = await openVault({ entries });

    const adding = addFile(app, onEntry(entries[0]), makeContent('scan.pdf', size));

    await expect(adding).rejects.toMatchObject({ limit });
    expect(await storedFileIds(app.phone)).toEqual([]);
  });
});
