import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { createRef } from 'react';

import { camera } from './camera';
import { heldNatively, native } from '../../../test/phone/manipulator';

jest.mock('expo-image-manipulator', () => jest.requireActual('../../../test/phone/manipulator'));

const turning = { type: 'image/jpeg', stepsFor: () => [{ rotate: 90 }] };

/** As on a phone, the photo goes to the cache unless it is asked for in just this way. */
async function takePicture({ pictureRef, skipProcessing } = {}) {
  if (pictureRef && !skipProcessing) return heldNatively({ width: 3024, height: 4032 });
  const file = new File(Paths.cache, 'Camera', 'photo.jpg');
  file.create({ intermediates: true });
  return { uri: file.uri };
}

function openCamera(props = {}) {
  const shutter = createRef();
  render(<camera.Viewfinder ref={shutter} {...props} />);
  return shutter.current;
}

beforeEach(() => {
  native.diskIsFull = false;
  jest.spyOn(CameraView.prototype, 'render').mockReturnValue(null);
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockImplementation(takePicture);
});

it('reports a camera that does not start', () => {
  const onFailure = jest.fn();
  openCamera({ onFailure });
  screen.UNSAFE_getByType(CameraView).props.onMountError({ message: 'In use' });
  expect(onFailure).toHaveBeenCalled();
});

it('gives the photo redrawn', async () => {
  const photo = await openCamera().shoot(turning);
  expect(new TextDecoder().decode(photo)).toBe('jpeg 4032x3024');
});

it('leaves nothing in the cache', async () => {
  await openCamera().shoot(turning);
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

it('releases the photo, also when it cannot be encoded', async () => {
  native.diskIsFull = true;
  await expect(openCamera().shoot(turning)).rejects.toThrow('No space');
  expect(native.held.size).toBe(0);
});
