// The whole app on the phone's own services. Only the libraries under those are stood in for.
import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';

import { saveUnderNewPassword } from './backupSteps';
import { passport, tileLabels, visa } from './fileSteps';
import { billing } from '../../src/services/device/billing';
import { camera } from '../../src/services/device/camera';
import { files } from '../../src/services/device/files';
import { folders } from '../../src/services/device/folders';
import { pictures } from '../../src/services/device/pictures';
import { printer } from '../../src/services/device/printer';
import { review } from '../../src/services/device/review';
import { mountApp, stayAway, unlock } from '../app';
import { attach } from '../files';
import { codedError, noAnswer } from '../phone/answers';
import { quickCrypto } from '../phone/crypto';
import { FOLDER_PICKER_CANCELLED, spyOnListing, userPicksAFolder } from '../phone/pickedFolders';
import { openVault } from '../stores';
import { openSetting, settle, tap, wait } from '../user';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-document-picker');
jest.mock('expo-image-manipulator', () => jest.requireActual('../phone/manipulator'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-print');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../modules/picked-folders', () => jest.requireActual('../phone/pickedFolders'));
jest.mock('../../src/services/device/crypto', () => ({}));

const isAndroid = Platform.OS === 'android';
let phone;

afterEach(() => jest.restoreAllMocks());

/** The app on its Unlock screen. Its vault has a passport with a visa, and locks at once. */
async function launch(options = {}) {
  jest.useRealTimers();
  const settings = { autoLockSeconds: 0 };
  const app = await openVault({ crypto: quickCrypto, entries: [passport], settings, ...options });
  await attach(app, passport, visa);
  phone = app.phone;
  phone.kill();
  phone.biometrics.outcome = 'cancel';
  Object.assign(phone.services, { billing, camera, files, folders, pictures, printer, review });
  await mountApp(phone);
}

async function openApp(options?) {
  await launch(options);
  await unlock();
}

/** A native call whose picker or sheet covers the app, and then ends with this answer. */
const afterSheet = (answer) => () => phone.lifecycle.showSheet().then(answer);

const cancelled = afterSheet(() => ({ canceled: true, assets: null }));

/** A picker that runs out of room, with part of its copy in the cache. */
const failsCopyingTo = (folder) =>
  afterSheet(() => {
    new File(Paths.cache, folder, 'copy').create({ intermediates: true });
    throw codedError('ERR_UNEXPECTED');
  });

const filesIn = (folder) =>
  folder.list().flatMap((item) => (item instanceof File ? [item.name] : filesIn(item)));
const cachedFiles = () => filesIn(new Directory(Paths.cache));
const isLocked = () => screen.queryByRole('button', { name: 'Unlock' }) !== null;

/** The button works again, the cache is empty, and leaving locks the vault at once again. */
async function expectAllAsBefore(button) {
  expect(screen.getByRole('button', { name: button })).toBeEnabled();
  expect(cachedFiles()).toEqual([]);
  await stayAway(phone);
  expect(isLocked()).toBe(true);
}

/** The user leaves from a picker or sheet that never answers, and is back after two minutes. */
async function expectLockWithoutAnswer() {
  await stayAway(phone, 120);
  expect(isLocked()).toBe(true);
}

const expectNoAlert = () => expect(screen.queryByRole('alert')).toBeNull();
const expectAlert = (text) => expect(screen.getByRole('alert')).toHaveTextContent(text);

async function addFrom(source) {
  await openApp();
  await tap(passport.title);
  await tap('Add a photo or file');
  await tap(source);
}

describe('the file picker', () => {
  async function pick(answer) {
    getDocumentAsync.mockImplementation(answer);
    await openApp();
    await openSetting('Import backup');
    await tap('Choose file');
  }

  it('leaves all as before when it is cancelled', async () => {
    await pick(cancelled);

    expectNoAlert();
    await expectAllAsBefore('Choose file');
  });

  it('says that the file was not read when it fails', async () => {
    await pick(failsCopyingTo('DocumentPicker'));

    expectAlert(/file couldn’t be read/);
    await expectAllAsBefore('Choose file');
  });

  it('does not keep the vault open when it never answers', async () => {
    await pick(noAnswer);

    await expectLockWithoutAnswer();
  });
});

describe('the photo picker', () => {
  it('leaves all as before when it is cancelled', async () => {
    launchImageLibraryAsync.mockImplementation(cancelled);

    await addFrom('Choose photos');

    expectNoAlert();
    await expectAllAsBefore('Choose photos');
  });

  it('says that nothing was changed when it fails', async () => {
    launchImageLibraryAsync.mockImplementation(failsCopyingTo('ImagePicker'));

    await addFrom('Choose photos');

    expectAlert(/nothing was changed/);
    await expectAllAsBefore('Choose photos');
  });
});

describe('the share sheet', () => {
  async function share(answer) {
    shareAsync.mockImplementation(answer);
    await openApp();
    await tap(passport.title);
    await tap(/^Open visa/);
    await tap('Send a copy');
    await tap('Share or save');
  }

  it('leaves no readable copy once its receivers have had their time', async () => {
    await share(afterSheet(() => {}));

    if (isAndroid) await wait(10 * 60);

    expectNoAlert();
    await expectAllAsBefore('Share or save');
  });

  it('says so, and leaves no readable copy, when it does not open', async () => {
    await share(() => Promise.reject(codedError('ERR_SHARING_FAILED')));

    expectAlert(/copy couldn’t be made/);
    await expectAllAsBefore('Share or save');
  });

  it('deletes the copy when it answers only after the vault has locked', async () => {
    let close;
    await share(() => new Promise((resolve) => (close = resolve)));
    await expectLockWithoutAnswer();

    await act(async () => close());
    await wait(10 * 60);

    expect(cachedFiles()).toEqual([]);
  });
});

describe('a folder', () => {
  async function importFromFolder() {
    await openApp();
    await openSetting('Import backup');
    await tap('Choose folder');
  }

  it('leaves all as before when its picker is cancelled', async () => {
    const cancel = afterSheet(() => Promise.reject(codedError(FOLDER_PICKER_CANCELLED)));
    jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(cancel);

    await importFromFolder();

    expectNoAlert();
    await expectAllAsBefore('Choose folder');
  });

  it('is said not to open when it refuses', async () => {
    userPicksAFolder();
    spyOnListing().mockRejectedValue(new Error('Permission denied'));

    await importFromFolder();

    expectAlert(/folder couldn’t be opened/);
    await expectAllAsBefore('Choose folder');
  });

  it('is said not to open after a minute without an answer', async () => {
    userPicksAFolder();
    spyOnListing().mockImplementation(noAnswer);
    await importFromFolder();

    await wait(60);

    expectAlert(/folder couldn’t be opened/);
    await expectAllAsBefore('Choose folder');
  });

  it('ends Start again, with nothing erased, after a minute without an answer', async () => {
    userPicksAFolder();
    const listing = spyOnListing().mockImplementation(noAnswer);
    await launch({ withBiometrics: true });
    phone.biometrics.outcome = 'success';
    await saveUnderNewPassword();
    await waitFor(() => expect(listing).toHaveBeenCalled());

    await wait(60);

    expectAlert(/nothing was erased/);
    expect(cachedFiles()).toEqual([]);
  });
});

describe('the printer', () => {
  async function print(answer) {
    printAsync.mockImplementation(answer);
    await openApp();
    await openSetting('Emergency sheet');
    await tap('Print');
  }

  it('leaves all as before when its dialog is cancelled', async () => {
    // Android answers as its dialog opens. iOS rejects as its dialog closes.
    await print(async () => {
      if (!isAndroid) throw codedError('ERR_PRINT_INCOMPLETE');
    });
    await act(() => phone.lifecycle.showSheet());
    await settle();

    expect(screen.queryByText(/Printing couldn’t/)).toBeNull();
    await expectAllAsBefore('Print');
  });

  it('says so when it fails', async () => {
    await print(() => Promise.reject(codedError('ERR_PRINTING_JOB_FAILED')));

    expect(screen.getByText(/Printing couldn’t be started/)).toBeVisible();
    await expectAllAsBefore('Print');
  });

  if (isAndroid) {
    it('says so after half a minute without an answer', async () => {
      await print(noAnswer);

      await wait(30);

      expect(screen.getByText(/Printing couldn’t be started/)).toBeVisible();
      await expectAllAsBefore('Print');
    });
  }
});

describe('the camera', () => {
  function userAnswers(granted) {
    const answer = () => phone.lifecycle.showPrompt().then(() => ({ granted }));
    jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockImplementation(answer);
  }

  function Preview({ onCameraReady }) {
    useEffect(onCameraReady, [onCameraReady]);
    return null;
  }

  async function shoot(answer) {
    userAnswers(true);
    jest.spyOn(CameraView.prototype, 'render').mockImplementation(function () {
      return <Preview onCameraReady={this.props.onCameraReady} />;
    });
    jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(answer);
    await addFrom('Take a photo');
    await tap('Take the photo');
  }

  it('offers the other ways when it is refused', async () => {
    userAnswers(false);

    await addFrom('Take a photo');

    expect(screen.getByText(/may not use the camera/)).toBeVisible();
    await expectAllAsBefore('Choose photos');
  });

  it('adds nothing when it is cancelled', async () => {
    await shoot(noAnswer);

    await tap('Cancel');

    expect(tileLabels()).toHaveLength(1);
    await expectAllAsBefore('Add a photo or file');
  });

  it('says that nothing was changed when a shot fails', async () => {
    await shoot(() => Promise.reject(codedError('ERR_IMAGE_CAPTURE_FAILED')));

    expectAlert(/nothing was changed/);
    await expectAllAsBefore('Take the photo');
  });

  it('says the same after half a minute without an answer', async () => {
    await shoot(noAnswer);

    await wait(30);

    expectAlert(/nothing was changed/);
    await expectAllAsBefore('Take the photo');
  });
});

describe('the store', () => {
  it('says so when a release has none to restore a purchase from', async () => {
    await openApp();

    await openSetting('Restore purchases');

    expect(screen.getByText(/store isn’t available/)).toBeVisible();
    await expectAllAsBefore('Restore purchases');
  });

  it('says so when no app takes its page', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('Unable to open URL'));
    await openApp({ config: { storePage: 'https://store.example/app' } });

    await openSetting('Rate the app');

    expect(screen.getByText(/Couldn’t open that/)).toBeVisible();
    await expectAllAsBefore('Rate the app');
  });
});
