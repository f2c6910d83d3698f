import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { editFiles, replaceFile } from '../../src/actions/editFiles';
import { newVaultId } from '../../src/sync/space';
import { enterSpace } from '../../src/sync/syncState';
import { withoutField } from '../../src/vault/editing/draft';
import { withFileMoved } from '../../src/vault/editing/draftFiles';
import { damagePart, makeContent } from '../files';
import { nodeCrypto } from '../phone/crypto';
import { settle, tap } from '../user';
import { drawnPictures, openViewer, pdf, photo, swipe } from '../viewing';

const heading = (name) => screen.queryByRole('heading', { name });
const button = (name) => screen.queryByRole('button', { name });
const uriOf = ({ bytes }) => `data:image/jpeg;base64,${Buffer.from(bytes).toString('base64')}`;
const text = (words, type = 'text/plain') => ({
  name: 'a',
  type,
  bytes: new Uint8Array(Buffer.from(words)),
});

async function meanwhile(change) {
  await act(() => Promise.all([change(), jest.advanceTimersByTimeAsync(100)]));
  await settle();
}

describe('pictures', () => {
  it('opens on the one that was asked for', async () => {
    await openViewer({ Front: photo(), Back: photo() }, { start: 'Back' });

    expect(screen.getByRole('img')).toHaveAccessibleName('Back');
    expect(screen.getByText('2 of 2 · 2 kB')).toBeVisible();
  });

  it.each([
    ['Next file', 'C'],
    ['Previous file', 'A'],
  ])('goes on with "%s"', async (name, label) => {
    await openViewer({ A: photo(), B: photo(), C: photo() }, { start: 'B' });

    await tap(name);

    expect(await screen.findByRole('img', { name: label })).toBeOnTheScreen();
  });

  it('decrypts only the shown one and its neighbours', async () => {
    const photos = { A: photo(), B: photo(), C: photo(), D: photo(), E: photo() };

    await openViewer(photos, { start: 'C' });

    const uris = drawnPictures().map(({ props }) => props.source.uri);
    expect(uris).toEqual([photos.B, photos.C, photos.D].map(uriOf));
  });

  it('asks for the options of the shown one', async () => {
    const { onOptions } = await openViewer({ Front: photo(), Back: photo() });
    await tap('Next file');

    await tap('File options');

    expect(onOptions).toHaveBeenCalledWith(expect.objectContaining({ label: 'Back' }));
  });
});

describe('when the files change', () => {
  it('stays on the place of one that was replaced', async () => {
    const { app, owner, files } = await openViewer({ A: photo(), B: photo() }, { start: 'B' });
    const rotated = photo();

    await meanwhile(() => replaceFile(app, owner, files[1], rotated));

    expect(heading('B')).toBeVisible();
    expect(drawnPictures()[1].props.source.uri).toBe(uriOf(rotated));
  });

  it('follows one that was moved', async () => {
    const { app, owner, files } = await openViewer({ A: photo(), B: photo() });

    await meanwhile(() => editFiles(app, owner, (draft) => withFileMoved(draft, files[0].id, 1)));

    expect(heading('A')).toBeVisible();
    expect(screen.getByText(/^2 of 2/)).toBeVisible();
  });

  it('steps back when the last one is removed', async () => {
    const { app, owner, files } = await openViewer({ A: photo(), B: photo() }, { start: 'B' });

    await meanwhile(() => editFiles(app, owner, (draft) => withoutField(draft, files[1].id)));

    expect(heading('A')).toBeVisible();
  });

  it('closes when none is left', async () => {
    const { app, owner, files, onClose } = await openViewer({ A: photo() });

    await meanwhile(() => editFiles(app, owner, (draft) => withoutField(draft, files[0].id)));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('a file that is not shown', () => {
  it('is called damaged, and cannot be sent', async () => {
    await openViewer(
      { A: photo() },
      { prepare: ({ phone }, [{ file }]) => damagePart(phone, file) },
    );

    expect(heading('This file is missing or damaged')).toBeVisible();
    expect(button('Send a copy')).toBeDisabled();
  });

  it('is awaited while sync is on, and shows when it arrives', async () => {
    let part;
    async function prepare({ files, settings, sync, vault }, [{ file }]) {
      part = await files.stored.readPart(file, 0);
      await files.stored.erase([file.id]);
      await vault.change((transaction) => enterSpace(transaction, newVaultId(nodeCrypto)));
      await settings.update({ syncEnabled: true });
      await sync.refresh();
    }
    const { app, files } = await openViewer({ A: photo() }, { prepare });
    expect(heading('This file isn’t here yet')).toBeVisible();

    await meanwhile(() => app.files.stored.storeParts(files[0].file, [0], async () => part));

    expect(screen.getByRole('img', { name: 'A' })).toBeVisible();
  });

  it('can still be sent when the phone cannot decode it', async () => {
    await openViewer({ A: photo() });

    act(() => drawnPictures()[0].props.onError({ error: 'Failed to decode' }));

    expect(heading('This file can’t be shown')).toBeVisible();
    expect(button('Send a copy')).toBeEnabled();
  });

  it('points to another app when it is of another kind', async () => {
    await openViewer({ A: makeContent('keys.zip', 90, 'application/zip') });

    expect(heading('This file needs another app')).toBeVisible();
  });

  it('is called empty when it is', async () => {
    await openViewer({ A: text('') });

    expect(heading('This file is empty')).toBeVisible();
  });
});

describe('text', () => {
  it('shows HTML as its source', async () => {
    await openViewer({ A: text('<b>Grüße</b>', 'text/html') });

    expect(screen.getByText('<b>Grüße</b>')).toBeOnTheScreen();
  });

  it('draws only the start of a long file', async () => {
    await openViewer({ A: text(`first\n${'a line\n'.repeat(50_000)}last`) });

    expect(await screen.findByText(/^first/)).toBeOnTheScreen();
    expect(screen.queryByText(/last$/)).toBeNull();
  });

  it.each([
    ['en', 'ltr', -200],
    ['ar', 'rtl', 200],
  ])('gives way to the next file at a swipe in %s', async (language, direction, distance) => {
    await openViewer({ A: text('a'), B: photo() }, { languages: [language], direction });

    await swipe(distance);

    expect(heading('B')).toBeVisible();
  });
});

describe('after "Lock on close"', () => {
  async function handOver(first = photo()) {
    const viewer = await openViewer({ A: first, B: photo() });
    await tap('Lock on close');
    return { ...viewer, phase: () => viewer.app.session.getState().phase };
  }

  it('has no button but Close', async () => {
    await handOver();

    expect(screen.getByRole('button')).toHaveAccessibleName('Close');
  });

  it('keeps no neighbour to drag into view', async () => {
    await handOver();

    expect(drawnPictures()).toHaveLength(1);
  });

  it('does not swipe away from a PDF', async () => {
    await handOver(pdf());

    await swipe(-200);

    expect(heading('A')).toBeVisible();
  });

  it('locks on Close', async () => {
    const { phase } = await handOver();

    await tap('Close');

    expect(phase()).toBe('locked');
  });

  if (Platform.OS === 'android') {
    it("locks on the system's Back", async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      const { phase } = await handOver();

      await meanwhile(addListener.mock.lastCall[1]);

      expect(phase()).toBe('locked');
    });
  }

  it('locks when the file is replaced', async () => {
    const { app, owner, files, phase } = await handOver();

    await meanwhile(() => replaceFile(app, owner, files[0], photo()));

    expect(phase()).toBe('locked');
  });

  it('locks when the entry is deleted', async () => {
    const { app, owner, phase } = await handOver();

    await meanwhile(() => app.vault.change((transaction) => transaction.remove(owner.entryId)));

    expect(phase()).toBe('locked');
  });
});

it('otherwise closes without locking', async () => {
  const { app } = await openViewer({ A: photo() });

  await tap('Close');

  expect(heading('A')).toBeNull();
  expect(app.session.getState().phase).toBe('unlocked');
});
