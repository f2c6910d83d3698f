import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { UNKNOWN_TYPE } from '../files';
import type { PickedPhoto, PickedPhotos, Pictures } from '../pictures';
import { crypto } from './crypto';
import { removeLibraryFolder } from './libraryFolders';
import { redraw } from './redraw';

/** By folder, because Android hands over the user's original when it cannot tell its type. */
async function discard(): Promise<void> {
  removeLibraryFolder('ImagePicker');
}

async function pick(limit: number): Promise<PickedPhotos | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: limit,
  }).catch(async (error: unknown) => {
    // It may have copied some of the photos by then.
    await discard();
    throw error;
  });
  if (!assets?.length) return null;

  const photos = assets.map(({ uri, mimeType }): PickedPhoto => ({
    type: mimeType ?? UNKNOWN_TYPE,
    redraw: (redrawing) => redraw(uri, redrawing),
  }));
  return { photos, discard };
}

export const pictures: Pictures = {
  pick,
  redraw: ({ bytes, type }, redrawing) =>
    redraw(`data:${type};base64,${crypto.toBase64(bytes)}`, redrawing),
  async forgetShown() {
    await Image.clearMemoryCache();
  },
};
