import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Camera, CameraViewfinderProps } from '../pictures';
import { redraw } from './redraw';
import { scanner } from './scanner';

function Viewfinder({ ref, onReady, onFailure }: CameraViewfinderProps): ReactElement {
  const view = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async shoot(redrawing) {
      if (!view.current) throw new Error('The camera is closed');
      // Without `pictureRef`, or with `skipProcessing`, the photo is written to the cache.
      const photo = await view.current.takePictureAsync({ pictureRef: true });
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
