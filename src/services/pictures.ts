import type { ComponentType, Ref } from 'react';

export interface Size {
  width: number;
  height: number;
}

/** In degrees, clockwise. */
export type QuarterTurn = 90 | -90;

export type PictureStep =
  | { crop: Size & { originX: number; originY: number } }
  | { resize: Size }
  | { rotate: QuarterTurn };

/** How to draw a picture anew. It is turned upright first, and comes out without any metadata. */
export interface Redrawing {
  stepsFor(upright: Size): PictureStep[];
  type: 'image/jpeg' | 'image/png';
}

export const JPEG_QUALITY = 0.85;

export class UnreadablePictureError extends Error {
  override name = 'UnreadablePictureError';
}

export interface PickedPhoto {
  /** A media type. */
  type: string;
  redraw(redrawing: Redrawing): Promise<Uint8Array>;
}

/** The picker's copies, in the app's cache. */
export interface PickedPhotos {
  photos: PickedPhoto[];
  /** Deletes the copies. Do so as soon as they have been read. */
  discard(): Promise<void>;
}

/** Redrawing throws `UnreadablePictureError` for what the device cannot decode. */
export interface Pictures {
  /** Opens the photo library, which takes no permission. Null when the user cancels. */
  pick(limit: number): Promise<PickedPhotos | null>;
  redraw(picture: { bytes: Uint8Array; type: string }, redrawing: Redrawing): Promise<Uint8Array>;
  /** Drops what is left in memory of the pictures that were shown. */
  forgetShown(): Promise<void>;
}

export interface Shutter {
  /** Takes a photo, which never reaches the camera roll. */
  shoot(redrawing: Redrawing): Promise<Uint8Array>;
}

export interface CameraViewfinderProps {
  ref: Ref<Shutter>;
  /** The shutter works from now on. */
  onReady(): void;
  onFailure(): void;
}

export interface Camera {
  /** Prompts if the system still allows that. True when the camera may be used. */
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  Viewfinder: ComponentType<CameraViewfinderProps>;
}
