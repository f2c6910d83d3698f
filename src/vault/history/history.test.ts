import { makeEntry, makeField, pinEntry } from '../../../test/entries';
import { damageKeptVersion, deleted, save, withValue } from '../../../test/history';
import { openVault } from '../../../test/stores';

const safe = pinEntry('Safe', '1111');

function versions(...pins) {
  return pins.map((pin) => withValue(safe, pin));
}

async function earlierPins({ history }) {
  const { earlier } = await history.read(safe.id);
  return earlier.map(({ entry }) => entry && entry.fields[0].value);
}

it('lists earlier versions newest first', async () => {
  const app = await openVault({ entries: versions('1111', '2222', '3333') });

  expect(await earlierPins(app)).toEqual(['2222', '1111']);
});

it('keeps only the last ten', async () => {
  const app = await openVault({ entries: versions(...'abcdefghijkl') });

  expect(await earlierPins(app)).toEqual([...'kjihgfedcb']);
});

it('keeps no version for a star', async () => {
  const app = await openVault({ entries: [safe] });

  await save(app, { ...safe, favorite: true });

  expect(await earlierPins(app)).toEqual([]);
});

it('compares each version with the one after it', async () => {
  const app = await openVault({ entries: versions('1111', '2222', '3333') });

  expect((await app.history.read(safe.id)).earlier).toMatchObject([
    { changes: [{ field: { value: '3333' } }] },
    { changes: [{ field: { value: '2222' } }] },
  ]);
});

it('sets a deleted entry apart from its earlier versions', async () => {
  const app = await openVault({ entries: [safe, ...deleted({ ...safe, title: 'Old safe' })] });

  expect(await app.history.read(safe.id)).toMatchObject({
    deletion: { entry: { title: 'Old safe' } },
    earlier: [{ entry: { title: 'Safe' }, changes: [{ kind: 'title' }] }],
  });
});

it('masks a field in the versions from before it was hidden', async () => {
  const shown = makeEntry({ fields: [makeField({ hidden: false })] });
  const hidden = { ...shown, fields: [{ ...shown.fields[0], hidden: true }] };
  const app = await openVault({ entries: [withValue(shown, 'first'), shown, hidden] });

  const { earlier } = await app.history.read(shown.id);

  expect(earlier.map(({ entry }) => entry.fields[0].hidden)).toEqual([true, true]);
});

it('lets a damaged version fail alone', async () => {
  const app = await openVault({ entries: versions('1111', '2222', '3333', '4444') });

  await damageKeptVersion(app.phone, 2);

  expect(await earlierPins(app)).toEqual(['3333', null, '1111']);
});

it('compares past a damaged version', async () => {
  const app = await openVault({ entries: versions('1111', '2222', '3333') });

  await damageKeptVersion(app.phone, 2);

  expect((await app.history.read(safe.id)).earlier).toMatchObject([
    { changes: null },
    { changes: [{ field: { value: '3333' } }] },
  ]);
});
