import { useEffect, useImperativeHandle } from 'react';

import type { TestFile, TestFiles } from './files';
import type { StandInLifecycle } from '../../dev/standIns/lifecycle';
import type { Permission } from '../../dev/standIns/permission';
import {
  UnreadablePictureError,
  type Camera,
  type CameraViewfinderProps,
  type Pictures,
  type PictureStep,
  type Redrawing,
  type Size,
} from '../../src/services/pictures';

/** On the test phone, a picture's bytes are this description of it, in JSON. */
export interface TestPicture extends Size {
  shows: string;
  /** Metadata, which redrawing drops. */
  location?: string;
}

export function encodePicture(picture: Partial<TestPicture> = {}) {
  const described = { shows: 'a passport', width: 4000, height: 3000, ...picture };
  return new Uint8Array(Buffer.from(JSON.stringify(described)));
}

export function pictureContent(name = 'front.jpg', picture: Partial<TestPicture> = {}) {
  return { name, type: 'image/jpeg', bytes: encodePicture(picture) };
}

export function decodePicture(bytes: Uint8Array): TestPicture {
  try {
    return JSON.parse(Buffer.from(bytes).toString());
  } catch {
    throw new UnreadablePictureError();
  }
}

export function sizeAfter(size: Size, step: PictureStep): Size {
  if ('rotate' in step) return { width: size.height, height: size.width };
  const { width, height } = 'crop' in step ? step.crop : step.resize;
  return { width, height };
}

function redraw(bytes: Uint8Array, { stepsFor }: Redrawing) {
  const { shows, width, height } = decodePicture(bytes);
  const size = { width, height };
  return encodePicture({ shows, ...stepsFor(size).reduce(sizeAfter, size) });
}

export interface TestPictures extends Pictures {
  /** The photos that the user picks next. With none queued, the user cancels. */
  queuePick(...photos: Uint8Array[]): void;
}

/** The picker's copies go to the cache of `files`. */
export function createPictures(lifecycle: StandInLifecycle, { cache }: TestFiles): TestPictures {
  const picks: Uint8Array[][] = [];

  function read(copy: TestFile) {
    if (!cache.has(copy)) throw new UnreadablePictureError();
    return copy.bytes;
  }

  return {
    queuePick: (...photos) => void picks.push(photos),

    async pick(limit) {
      await lifecycle.showSheet();
      const copies = picks
        .shift()
        ?.slice(0, limit)
        .map((bytes) => ({ name: 'copy.jpg', type: 'image/jpeg', bytes: Buffer.from(bytes) }));
      if (!copies) return null;
      copies.forEach((copy) => cache.add(copy));
      return {
        photos: copies.map((copy) => ({
          type: copy.type,
          redraw: async (redrawing) => redraw(read(copy), redrawing),
        })),
        discard: async () => copies.forEach((copy) => cache.delete(copy)),
      };
    },

    redraw: async ({ bytes }, redrawing) => redraw(bytes, redrawing),
    async forgetShown() {},
  };
}

export interface StandInCamera extends Camera {
  permission: Permission;
  /** What the next photo shows. */
  sees: string;
  /** As when another app is using it. */
  failsToStart: boolean;
}

export function createCamera(permission: Permission): StandInCamera {
  function Viewfinder({ ref, onReady, onFailure }: CameraViewfinderProps): null {
    useImperativeHandle(ref, () => ({
      shoot: async (redrawing) =>
        redraw(encodePicture({ shows: camera.sees, width: 3024, height: 4032 }), redrawing),
    }));
    useEffect(() => (camera.failsToStart ? onFailure() : onReady()), [onFailure, onReady]);
    return null;
  }

  const camera: StandInCamera = {
    permission,
    sees: 'a card',
    failsToStart: false,
    requestPermission: permission.request,
    Viewfinder,
  };
  return camera;
}
