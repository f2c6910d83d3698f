import { chooseFiles } from './files';
import { webCrypto } from './webCrypto';
import {
  JPEG_QUALITY,
  UnreadablePictureError,
  type PickedPhoto,
  type Pictures,
  type PictureStep,
  type Redrawing,
  type Size,
} from '../../src/services/pictures';

export function paintCanvas(
  { width, height }: Size,
  paint: (context: CanvasRenderingContext2D) => void,
): HTMLCanvasElement {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas of this size.');
  paint(context);
  return canvas;
}

function withStep(source: HTMLCanvasElement, step: PictureStep): HTMLCanvasElement {
  if ('crop' in step) {
    const { originX, originY } = step.crop;
    return paintCanvas(step.crop, (context) => context.drawImage(source, -originX, -originY));
  }
  if ('resize' in step) {
    const { width, height } = step.resize;
    return paintCanvas(step.resize, (context) => context.drawImage(source, 0, 0, width, height));
  }
  return paintCanvas({ width: source.height, height: source.width }, (context) => {
    context.translate(source.height / 2, source.width / 2);
    context.rotate((step.rotate * Math.PI) / 180);
    context.drawImage(source, -source.width / 2, -source.height / 2);
  });
}

export async function redraw(
  source: ImageBitmapSource,
  { stepsFor, type }: Redrawing,
): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(source, { imageOrientation: 'from-image' }).catch(() => {
    throw new UnreadablePictureError();
  });
  const upright = paintCanvas(bitmap, (context) => context.drawImage(bitmap, 0, 0));
  bitmap.close();
  const result = stepsFor(upright).reduce(withStep, upright);
  // Chromium's `toBlob` waits for idle time, which can take seconds.
  const url = result.toDataURL(type, JPEG_QUALITY);
  return webCrypto.fromBase64(url.slice(url.indexOf(',') + 1));
}

/** The browser's file dialog stands for the photo library. */
export const pictures: Pictures = {
  async pick(limit) {
    const chosen = await chooseFiles({ accept: 'image/*', multiple: true });
    const photos = chosen.slice(0, limit).map((file): PickedPhoto => ({
      type: file.type,
      redraw: (redrawing) => redraw(file, redrawing),
    }));
    return photos.length > 0 ? { photos, async discard() {} } : null;
  },
  redraw: ({ bytes, type }, redrawing) => redraw(new Blob([bytes.slice()], { type }), redrawing),
  async forgetShown() {},
};
