import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useWindowDimensions } from 'react-native';

import { redraw } from './pictures';
import { drawSpecimenCard } from './specimenCard';
import type { CameraViewfinderProps } from '../../src/services/pictures';

const UPRIGHT = { width: 3024, height: 4032 };
const SIDEWAYS = { width: 4032, height: 3024 };

/** Stands for the camera: it sees a made-up card, which a click turns over. */
export function SpecimenViewfinder({ ref, onReady }: CameraViewfinderProps): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [side, setSide] = useState<'front' | 'back'>('front');
  const { width, height } = useWindowDimensions();
  const sensor = width > height ? SIDEWAYS : UPRIGHT;
  const shown = useMemo(() => ({ width: sensor.width / 4, height: sensor.height / 4 }), [sensor]);

  useImperativeHandle(ref, () => ({
    shoot: (redrawing) => redraw(drawSpecimenCard(sensor, side), redrawing),
  }));
  useEffect(() => {
    canvas.current?.getContext('2d')?.drawImage(drawSpecimenCard(shown, side), 0, 0);
  }, [shown, side]);
  useEffect(() => onReady(), [onReady]);

  return (
    <canvas
      ref={canvas}
      {...shown}
      title="Click to turn the card over"
      onClick={() => setSide(side === 'front' ? 'back' : 'front')}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
