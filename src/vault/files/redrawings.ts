import type { PictureStep, QuarterTurn, Redrawing, Size } from '../../services/pictures';

/** The longer side of a photo as it is kept. An A4 page then has 200 dots an inch. */
const PHOTO_PIXELS = 2400;
/** The longer side that a thumbnail is reduced to. Only patches of colour are left of a document. */
const BLURRED_PIXELS = 16;

export const FRAMES = ['card', 'page'] as const;
export type Frame = (typeof FRAMES)[number];

/** A viewfinder of the sensor's shape shows just what the photo holds, on iOS and Android alike. */
const SENSOR_RATIO = 4 / 3;
const CARD_RATIO = 85.6 / 54;
const PAGE_RATIO = Math.SQRT2;
/** How much of the viewfinder the frame spans. */
const FRAME_SHARE = 0.86;

export function usualFrame(category?: string): Frame {
  return category === 'note' || category === 'recoveryCodes' ? 'page' : 'card';
}

/** A photo from the library. */
export function keptPhoto(sourceType: string): Redrawing {
  return { type: redrawnType(sourceType), stepsFor: (size) => shrinking(size, PHOTO_PIXELS) };
}

/** A photo from the camera. Around a card, it keeps enough for a passport's taller page. */
export function framedPhoto(frame: Frame, window: Size): Redrawing {
  function stepsFor(photo: Size): PictureStep[] {
    if (frame === 'page' || isLandscape(window)) return shrinking(photo, PHOTO_PIXELS);
    // A phone held flat can take its photo a quarter turn from what its screen shows.
    const kept = largestIn(photo, isLandscape(photo) ? 1 / SENSOR_RATIO : SENSOR_RATIO);
    const originX = Math.floor((photo.width - kept.width) / 2);
    const originY = Math.floor((photo.height - kept.height) / 2);
    return [{ crop: { ...kept, originX, originY } }, ...shrinking(kept, PHOTO_PIXELS)];
  }
  return { type: 'image/jpeg', stepsFor };
}

export function rotatedPicture(sourceType: string, turn: QuarterTurn): Redrawing {
  return { type: redrawnType(sourceType), stepsFor: () => [{ rotate: turn }] };
}

export function blurredThumbnail(sourceType: string): Redrawing {
  function stepsFor(size: Size): PictureStep[] {
    // Doubling again and again smooths the few pixels into a blur.
    const growing = [2, 4, 8].map((times) => ({ resize: scaled(size, BLURRED_PIXELS * times) }));
    return [...shrinking(size, BLURRED_PIXELS), ...growing];
  }
  return { type: redrawnType(sourceType), stepsFor };
}

/** The largest viewfinder that fits the room, lying as the window does. */
export function viewfinderIn(room: Size, window: Size): Size {
  return largestIn(room, isLandscape(window) ? SENSOR_RATIO : 1 / SENSOR_RATIO);
}

/** The outline to hold the document in. It stands in the middle of the viewfinder. */
export function outlineOf(frame: Frame, viewfinder: Size): Size {
  const pageRatio = isLandscape(viewfinder) ? PAGE_RATIO : 1 / PAGE_RATIO;
  const room = { width: viewfinder.width * FRAME_SHARE, height: viewfinder.height * FRAME_SHARE };
  return largestIn(room, frame === 'card' ? CARD_RATIO : pageRatio);
}

/** In a JPEG, Android turns what was transparent black, and a signature with it. */
export function redrawnType(sourceType: string): Redrawing['type'] {
  return /^image\/(png|gif|webp)$/.test(sourceType) ? 'image/png' : 'image/jpeg';
}

/** By half at most in each step. In a larger one Android skips pixels, which breaks up small print. */
function shrinking(size: Size, longerSide: number): PictureStep[] {
  const steps: PictureStep[] = [];
  for (let side = longerSide; side < Math.max(size.width, size.height); side *= 2) {
    steps.unshift({ resize: scaled(size, side) });
  }
  return steps;
}

function scaled({ width, height }: Size, longerSide: number): Size {
  const scale = longerSide / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function largestIn({ width, height }: Size, ratio: number): Size {
  return {
    width: Math.round(Math.min(width, height * ratio)),
    height: Math.round(Math.min(height, width / ratio)),
  };
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}
