import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { withDeadline } from '../../lib/deadline';
import type { Camera, CameraViewfinderProps } from '../pictures';
import { redraw } from './redraw';
import { scanner } from './scanner';

const SHOT_DEADLINE_MS = 30_000;

function Viewfinder({ ref, onReady, onFailure }: CameraViewfinderProps): ReactElement {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async shoot(redrawing) {
      if (!view.current) throw new Error('The camera is closed');
      // Without `pictureRef`, or with `skipProcessing`, the photo is written to the cache.
      const taking = view.current.takePictureAsync({ pictureRef: true });
      const photo = await withDeadline(taking, SHOT_DEADLINE_MS);
      return redraw(photo, redrawing).finally(() => photo.release());
    },
  }));

  return (
    <CameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onFailure}
    />
  );
}

export const camera: Camera = { requestPermission: scanner.requestPermission, Viewfinder };
