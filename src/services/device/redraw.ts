import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { removeLibraryFolder } from './libraryFolders';
import { createQueue } from '../../lib/queue';
import {
  JPEG_QUALITY,
  UnreadablePictureError,
  type PictureStep,
  type Redrawing,
} from '../pictures';

/** A URI, or a picture in native memory. */
type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** A decoded photo takes some 50 MB, and each result's folder is deleted whole. */
const inTurn = createQueue();

export function redraw(source: Source, { stepsFor, type }: Redrawing): Promise<Uint8Array> {
  return inTurn(async () => {
    const upright = await render(source, []).catch(() => {
      // Android's own error quotes the URI, which can be the whole picture.
      throw new UnreadablePictureError();
    });
    const result = await render(upright, stepsFor(upright)).finally(() => upright.release());
    return encode(result, type).finally(() => result.release());
  });
}

async function render(source: Source, steps: PictureStep[]): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    for (const step of steps) {
      if ('crop' in step) context.crop(step.crop);
      else if ('resize' in step) context.resize(step.resize);
      else context.rotate(step.rotate);
    }
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** The manipulator can encode only to a file. */
async function encode(image: ImageRef, type: Redrawing['type']): Promise<Uint8Array> {
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
    return await new File(uri).bytes();
  } finally {
    // A write that fails leaves half a file, and does not name it.
    removeLibraryFolder('ImageManipulator');
  }
}
