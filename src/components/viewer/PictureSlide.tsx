import { useState, type ReactNode } from 'react';
import { PixelRatio } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { useWholeFile } from './useWholeFile';
import type { Size } from '../../services/pictures';
import type { FileRef } from '../../vault/model/fileRef';
import { Picture } from '../files/Picture';
import { Loading } from '../ui/feedback/Loading';
import { Column } from '../ui/layout/Column';

/** The most that is decoded of a picture's longer side. The app's own photos have less. */
const DECODED_PIXELS = 3000;

interface PictureSlideProps {
  file: FileRef;
  label: string;
  stage: Size;
  onUndecodable: () => void;
}

export function PictureSlide({ file, label, stage, onUndecodable }: PictureSlideProps): ReactNode {
  const content = useWholeFile(file);
  const [shape, setShape] = useState<Size>();
  if (content === 'loading') return <Loading />;
  if (typeof content === 'string') return null;

  // expo-image decodes only as many pixels as its view has, and zooming would blur those. So the
  // view is laid out large, and then scaled to fit.
  const side = DECODED_PIXELS / PixelRatio.get();
  const fitted = shape ? fitContainer(shape.width / shape.height, stage) : stage;
  const scale = Math.max(fitted.width, fitted.height) / side;

  return (
    <Column
      accessible
      role="img"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: fitted.width, height: fitted.height }}
    >
      <Picture
        bytes={content}
        type={file.type}
        contentFit="contain"
        onLoad={({ source }) => setShape(source)}
        onError={onUndecodable}
        style={{ width: side, height: side, opacity: shape ? 1 : 0, transform: [{ scale }] }}
      />
    </Column>
  );
}
