import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { chooseInMenu } from './entrySteps';
import { findTile, front, openAppWithFiles, passport, tileLabels, visa } from './fileSteps';
import { stayAway } from '../app';
import { linkedPair } from '../devices';
import { makeEntry } from '../entries';
import { attach, damagePart, makeContent } from '../files';
import { decodePicture } from '../phone/pictures';
import { detach } from '../sync/files';
import { openAppOn } from '../sync/screens';
import { hold, openSetting, tap, type } from '../user';

async function openPassport(contents = [front, visa], prepare = undefined) {
  const phone = await openAppWithFiles(contents, prepare);
  await tap(passport.title);
  return phone;
}

function shownPictures() {
  const uris = screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
  return uris.map((uri) => decodePicture(Buffer.from(uri.split(',')[1], 'base64')));
}

const expectTiles = (labels) => waitFor(() => expect(tileLabels()).toEqual(labels));
const expectPictures = (pictures) => waitFor(() => expect(shownPictures()).toMatchObject(pictures));

describe('the strip', () => {
  it('draws only a thumbnail of a photo', async () => {
    await openPassport();

    await expectPictures([{ shows: 'the front', width: 128 }]);
  });

  it('opens the photo itself at a tap', async () => {
    await openPassport([front]);
    await expectPictures([{ width: 128 }]);

    await tap('Open Front');

    await expectPictures([{ width: 128 }, { width: 4000 }]);
  });

  it('drops its pictures at a lock', async () => {
    const phone = await openPassport();
    await expectPictures([{ shows: 'the front' }]);

    await stayAway(phone, 600);

    expect(shownPictures()).toEqual([]);
  });

  it('empties the image cache at a lock', async () => {
    const phone = await openPassport();
    await expectPictures([{ shows: 'the front' }]);
    const callsBefore = phone.faults.calls.length;

    await stayAway(phone, 600);

    // The second time is after the screens have gone.
    const calls = phone.faults.calls.slice(callsBefore);
    expect(calls.filter((call) => call === 'pictures.forgetShown')).toHaveLength(2);
  });

  it('says that a photo is damaged', async () => {
    await openPassport([front], (app, [{ file }]) => damagePart(app.phone, file));

    expect(await screen.findByText('Missing or damaged')).toBeVisible();
  });

  it('learns from the viewer that a file is damaged', async () => {
    await openPassport([front], async (app, [{ file }]) => {
      await app.thumbnails.open(file, app.session.vault().key);
      await damagePart(app.phone, file);
    });
    await expectPictures([{ shows: 'the front' }]);

    await tap('Open Front');
    await tap('Close');

    expect(await screen.findByText('Missing or damaged')).toBeVisible();
  });

  it('says that a file is not here yet, when sync is on', async () => {
    jest.useRealTimers();
    const { tablet } = await linkedPair([passport]);
    tablet.phone.faults.hold('api.send');
    const { file } = await attach(tablet, passport, visa);
    await tablet.files.stored.erase([file.id]);
    await openAppOn(tablet);

    await tap(passport.title);

    expect(await screen.findByText('Not here yet')).toBeVisible();
  });

  it('folds many files away until they are asked for', async () => {
    await openPassport([...'abcdefg'].map((name) => makeContent(name, 1, 'text/plain')));
    expect(tileLabels()).toEqual([...'abcd']);

    await tap('Show all 7');

    expect(tileLabels()).toEqual([...'abcdefg']);
  });
});

describe("a file's options", () => {
  async function choose(option) {
    const phone = await openPassport();
    await hold('Open Front');
    await tap(option);
    return phone;
  }

  it('are an action for a screen reader', async () => {
    await openPassport();

    const nativeEvent = { actionName: 'longpress' };
    fireEvent(await findTile('visa.pdf'), 'accessibilityAction', { nativeEvent });

    expect(screen.getByRole('button', { name: 'Rename' })).toBeOnTheScreen();
  });

  it('rename it', async () => {
    await choose('Rename');

    await type('Name', 'Photo page');
    await tap('Save');

    await expectTiles(['Photo page', 'visa.pdf']);
  });

  it('refuse an empty name', async () => {
    await choose('Rename');

    await type('Name', ' ');
    await tap('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Give it a name/);
  });

  it('move it', async () => {
    await choose('Move later');

    await expectTiles(['visa.pdf', 'Front']);
  });

  it('rotate it', async () => {
    await choose('Rotate right');

    await expectPictures([{ width: 96, height: 128 }]);
  });

  it('rotate it in the viewer, which stays open', async () => {
    await openPassport([front]);
    await tap('Open Front');
    await tap('File options');

    await tap('Rotate left');

    await expectPictures([{ width: 3000, height: 4000 }]);
  });

  it('remove it once that is confirmed', async () => {
    await choose('Remove');

    await tap('Remove');

    await expectTiles(['visa.pdf']);
  });

  it('keep it when removing is cancelled', async () => {
    await choose('Remove');

    await tap('Cancel');

    expect(tileLabels()).toEqual(['Front', 'visa.pdf']);
  });

  it('say so when the change cannot be saved', async () => {
    const phone = await choose('Remove');
    phone.faults.fillDisk();

    await tap('Remove');

    expect(await screen.findByRole('alert')).toHaveTextContent(/nothing was changed/);
  });
});

describe('elsewhere', () => {
  const deletePassport = (app) => app.vault.remove(passport.id);
  const removeVisa = (app, [, field]) => detach(app, passport, field);

  it('the list marks an entry that has files', async () => {
    await openAppWithFiles([visa]);

    expect(await screen.findByLabelText('Has photos or files')).toBeVisible();
  });

  it('an earlier version shows its files, with no way to add to them', async () => {
    await openPassport([front, visa], removeVisa);
    await chooseInMenu('Earlier versions');

    await tap('Changed: visa.pdf');

    expect(tileLabels()).toEqual(['Front', 'visa.pdf']);
    expect(screen.queryByRole('button', { name: 'Add a photo or file' })).toBeNull();
  });

  it('an earlier version names the file that came after it, with nothing to reveal', async () => {
    await openPassport([front], async (app, [field]) => {
      await detach(app, passport, field);
      await attach(app, passport, visa);
    });
    await chooseInMenu('Earlier versions');

    await tap(/^Changed: visa\.pdf/);

    expect(screen.getByText('visa.pdf')).toBeVisible();
    expect(screen.queryByLabelText('Hidden')).toBeNull();
  });

  it('a deleted entry shows its files', async () => {
    await openAppWithFiles([visa], deletePassport);
    await openSetting('Recently deleted');

    await tap(passport.title);

    expect(tileLabels()).toEqual(['visa.pdf']);
  });

  it('Compare names a file that only one twin has, with nothing to reveal', async () => {
    const copy = { ...passport, id: makeEntry().id, title: `${passport.title} (conflict)` };
    await openPassport([visa], (app) => app.vault.change((transaction) => transaction.save(copy)));

    await tap('Compare');

    expect(screen.getByRole('radio', { name: /visa\.pdf/ })).toBeChecked();
    expect(screen.queryByRole('button', { name: /^Show/ })).toBeNull();
  });

  describe('the storage screen', () => {
    async function openStorage(contents, prepare = undefined) {
      await openAppWithFiles(contents, prepare);
      await openSetting('Photos and files');
    }

    it('adds up what is used', async () => {
      await openStorage([visa, makeContent('deed.pdf', 2_000_000, 'application/pdf')]);

      expect(screen.getByText('2.2 MB')).toBeVisible();
    });

    it('lists the largest file first', async () => {
      await openStorage([front, visa]);

      const names = screen.getAllByText(/^(Front|visa\.pdf)$/).map(({ props }) => props.children);
      expect(names).toEqual(['visa.pdf', 'Front']);
    });

    it("opens a file's entry", async () => {
      await openStorage([visa]);

      await tap('visa.pdf');

      expect(await findTile('visa.pdf')).toBeVisible();
    });

    it('says what Recently deleted still holds', async () => {
      await openStorage([visa], deletePassport);

      expect(await screen.findByText(/hold another 293\skB/)).toBeVisible();
    });
  });
});
