import { File, Paths } from 'expo-file-system';

import { sizeAfter } from './pictures';

/** Stands for expo-image-manipulator in the tests of the device's services. */
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const native = {
  /** The pictures and contexts that have not been released. */
  held: new Set(),
  diskIsFull: false,
};

export function heldNatively(members) {
  const object = { ...members, release: () => native.held.delete(object) };
  native.held.add(object);
  return object;
}

/** The file says what it stands for, such as "jpeg 400x300". */
async function save({ width, height }, format) {
  const file = new File(Paths.cache, 'ImageManipulator', `result.${format}`);
  file.create({ intermediates: true });
  if (native.diskIsFull) throw new Error('No space left on device');
  file.write(`${format} ${width}x${height}`);
  return { uri: file.uri };
}

/** Every URI holds a picture of 400 by 300, unless it speaks of a TIFF. */
function load(source) {
  if (typeof source !== 'string') return { width: source.width, height: source.height };
  if (source.includes('tiff')) throw new Error(`Could not load the image: ${source}`);
  return { width: 400, height: 300 };
}

export const ImageManipulator = {
  manipulate(source) {
    const steps = [];
    return heldNatively({
      crop: (crop) => steps.push({ crop }),
      resize: (resize) => steps.push({ resize }),
      rotate: (rotate) => steps.push({ rotate }),
      async renderAsync() {
        const size = steps.reduce(sizeAfter, load(source));
        return heldNatively({ ...size, saveAsync: ({ format }) => save(size, format) });
      },
    });
  },
};
