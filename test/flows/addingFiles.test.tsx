import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { chooseInMenu } from './entrySteps';
import { findTile, openAppWithFiles, passport, tileLabels, visa } from './fileSteps';
import { MAX_FILE_BYTES, MAX_FILES_PER_ENTRY } from '../../src/vault/model/limits';
import { LOCKS_AT_ONCE, openApp, openEditor, openEntry, stayAway, unlock } from '../app';
import { makeEntry, pinEntry, roleField } from '../entries';
import { makeContent, storedFileIds } from '../files';
import { encodePicture } from '../phone/pictures';
import { tap, type } from '../user';

const note = makeEntry({ title: 'Will', category: 'note', fields: [roleField('note', 'Loft')] });

async function addFrom(source) {
  await tap('Add a photo or file');
  await tap(source);
}

async function addVisa(phone) {
  phone.files.queuePick(visa.name, visa.bytes, visa.type);
  await addFrom('Choose a file');
  await tap('Done');
}

async function shootAndKeep() {
  await tap('Take the photo');
  await tap('Use this photo');
  await waitFor(() => expect(screen.queryByText('Use this photo')).toBeNull());
}

describe('the camera', () => {
  it("takes a card's front and then its back", async () => {
    await openEntry(passport);
    await addFrom('Take a photo');

    await shootAndKeep();
    await shootAndKeep();

    expect(tileLabels()).toEqual(['Front', 'Back']);
  });

  it('lets the back be left out', async () => {
    await openEntry(passport);
    await addFrom('Take a photo');
    await shootAndKeep();

    await tap('Done');

    expect(tileLabels()).toEqual(['Front']);
  });

  it('numbers pages', async () => {
    await openEntry(passport);
    await addFrom('Take a photo');
    await tap('Page');

    await shootAndKeep();
    await shootAndKeep();
    await tap('Done');

    expect(tileLabels()).toEqual(['Page 1', 'Page 2']);
  });

  it('stores nothing of a photo that is retaken', async () => {
    const phone = await openEntry(passport);
    await addFrom('Take a photo');
    await tap('Take the photo');

    await tap('Retake');

    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
    expect(await storedFileIds(phone)).toEqual([]);
  });

  it('holds on to a photo that could not be saved, for another try', async () => {
    const phone = await openEntry(passport);
    await addFrom('Take a photo');
    await tap('Take the photo');
    phone.faults.fillDisk();
    await tap('Use this photo');
    await screen.findByText(/has free space/);

    phone.faults.freeDisk();
    await tap('Use this photo');
    await tap('Done');

    expect(tileLabels()).toEqual(['Front']);
  });

  it("leads to the device's settings when it is refused", async () => {
    const phone = await openEntry(passport);
    phone.camera.permission.allowed = false;
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await addFrom('Take a photo');

    await tap(/^Open settings$/i);

    expect(openSettings).toHaveBeenCalled();
  });

  it('asks for permission without tripping the auto-lock', async () => {
    await openEntry(passport, LOCKS_AT_ONCE);

    await addFrom('Take a photo');

    expect(screen.getByRole('button', { name: 'Take the photo' })).toBeEnabled();
  });

  it('says so when it does not start', async () => {
    const phone = await openEntry(passport);
    phone.camera.failsToStart = true;

    await addFrom('Take a photo');

    expect(screen.getByRole('alert')).toHaveTextContent(/camera didn’t start/);
  });
});

describe('picking', () => {
  it('adds several photos at once', async () => {
    const phone = await openEntry(passport);
    phone.pictures.queuePick(encodePicture(), encodePicture());

    await addFrom('Choose photos');
    await tap('Done');

    expect(tileLabels()).toEqual(['Photo 1', 'Photo 2']);
  });

  it('says that the original is still there', async () => {
    const phone = await openEntry(passport);
    phone.pictures.queuePick(encodePicture());

    await addFrom('Choose photos');

    expect(await screen.findByText(/still in your photo library/)).toBeOnTheScreen();
  });

  it('offers the choice again when the user cancels', async () => {
    await openEntry(passport);

    await addFrom('Choose photos');

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('cannot be left while photos are on their way', async () => {
    const phone = await openEntry(passport);
    phone.pictures.queuePick(encodePicture());
    phone.faults.hold('photo.redraw');

    await addFrom('Choose photos');
    await tap('Close');

    expect(screen.getByRole('progressbar', { name: 'Adding…' })).toBeOnTheScreen();
  });

  it('names the limit that a file is over', async () => {
    const phone = await openEntry(passport);
    phone.files.queuePick('film.mp4', new Uint8Array(MAX_FILE_BYTES + 1));

    await addFrom('Choose a file');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 25\sMB/);
  });

  it('says that an entry is full before any picker opens', async () => {
    const small = makeContent('a.txt', 1, 'text/plain');
    const phone = await openAppWithFiles(Array(MAX_FILES_PER_ENTRY).fill(small));
    await tap(passport.title);

    await addFrom('Choose photos');

    expect(screen.getByRole('alert')).toHaveTextContent(/at most 20 files/);
    expect(phone.faults.calls).not.toContain('pictures.pick');
  });

  it.each([pinEntry('Safe', '4821'), note])('adds to a $category from its menu', async (entry) => {
    const phone = await openEntry(entry);
    phone.files.queuePick(visa.name, visa.bytes, visa.type);

    await chooseInMenu('Add a photo or file');
    await tap('Choose a file');
    await tap('Done');

    expect(tileLabels()).toEqual(['visa.pdf']);
  });
});

describe('in the editor', () => {
  it('saves a file with a new note', async () => {
    const phone = await openApp({ entries: [passport] });
    await tap('Add entry');
    await tap('Note');
    await type('Title', 'Trip');
    await tap('Details');
    await addVisa(phone);

    await tap('Save');

    await screen.findByRole('button', { name: 'Edit' });
    expect(tileLabels()).toEqual(['visa.pdf']);
  });

  it('erases the file when the edit is discarded', async () => {
    const phone = await openEditor(passport, LOCKS_AT_ONCE);
    await addVisa(phone);

    await tap('Back');
    await tap('Discard');

    await waitFor(async () => expect(await storedFileIds(phone)).toEqual([]));
  });

  it('keeps an unsaved file through a lock', async () => {
    const phone = await openEditor(passport, LOCKS_AT_ONCE);
    await addVisa(phone);

    await stayAway(phone);
    await unlock();

    expect(await findTile('visa.pdf')).toBeVisible();
    expect(await storedFileIds(phone)).toHaveLength(1);
  });

  it('keeps the front, and drops a photo not yet accepted, at a lock with the camera open', async () => {
    const phone = await openEditor(passport, LOCKS_AT_ONCE);
    await addFrom('Take a photo');
    await shootAndKeep();
    await tap('Take the photo');

    await stayAway(phone);
    await unlock();

    await findTile('Front');
    expect(tileLabels()).toEqual(['Front']);
    expect(await storedFileIds(phone)).toHaveLength(1);
  });
});
