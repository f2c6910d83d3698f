import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { pictures } from './pictures';
import { native } from '../../../test/phone/manipulator';
import { UnreadablePictureError } from '../pictures';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => jest.requireActual('../../../test/phone/manipulator'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('./crypto', () => ({
  crypto: jest.requireActual('../../../test/phone/crypto').nodeCrypto,
}));

const jpeg = { bytes: Uint8Array.of(1, 2, 3), type: 'image/jpeg' };
const halving = {
  type: 'image/jpeg',
  stepsFor: ({ width, height }) => [{ resize: { width: width / 2, height: height / 2 } }],
};

const textOf = (bytes) => new TextDecoder().decode(bytes);
const hasLeftFiles = () => new Directory(Paths.cache, 'ImageManipulator').exists;

function emptyFileAt(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

function userPicks(...files) {
  const assets = files.map(({ uri }) => ({ uri, mimeType: 'image/heic' }));
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  native.diskIsFull = false;
});

describe('picking', () => {
  const makeCopy = (name = 'copy.heic') => emptyFileAt(Paths.cache, 'ImagePicker', name);

  it('gives null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pictures.pick(20)).toBeNull();
  });

  it('gives each photo to be redrawn', async () => {
    userPicks(makeCopy('a.heic'), makeCopy('b.heic'));
    const { photos } = await pictures.pick(20);
    const results = await Promise.all(photos.map((photo) => photo.redraw(halving)));
    expect(results.map(textOf)).toEqual(['jpeg 200x150', 'jpeg 200x150']);
  });

  it('discards the copies, and never an original that it was handed', async () => {
    const [copy, original] = [makeCopy(), emptyFileAt('file:///photos/original')];
    userPicks(copy, original);
    await (await pictures.pick(20)).discard();
    expect([copy.exists, original.exists]).toEqual([false, true]);
  });

  it('deletes what the picker had copied before it failed', async () => {
    const copy = makeCopy();
    launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));
    await expect(pictures.pick(20)).rejects.toThrow('Failed to read');
    expect(copy.exists).toBe(false);
  });
});

describe('redrawing', () => {
  it('takes the steps in order, and encodes as the type that was asked for', async () => {
    const crop = { originX: 0, originY: 0, width: 100, height: 50 };
    const redrawing = { type: 'image/png', stepsFor: () => [{ crop }, { rotate: 90 }] };
    expect(textOf(await pictures.redraw(jpeg, redrawing))).toBe('png 50x100');
  });

  it('leaves nothing on disk or in native memory', async () => {
    await pictures.redraw(jpeg, halving);
    expect([hasLeftFiles(), native.held.size]).toEqual([false, 0]);
  });

  it('leaves nothing either when the disk fills up', async () => {
    native.diskIsFull = true;
    await expect(pictures.redraw(jpeg, halving)).rejects.toThrow('No space');
    expect([hasLeftFiles(), native.held.size]).toEqual([false, 0]);
  });

  it('refuses what will not decode, with an error that does not quote it', async () => {
    const redrawing = pictures.redraw({ ...jpeg, type: 'image/tiff' }, halving);
    await expect(redrawing).rejects.toStrictEqual(new UnreadablePictureError());
  });
});

it("empties expo-image's memory when told to forget", async () => {
  await pictures.forgetShown();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});
