import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PictureSlide, type Size } from './PictureSlide';
import { useTheme } from '../../contexts/ThemeContext';
import type { LabelledFile } from '../../vault/model/fileRef';
import { Column } from '../ui/layout/Column';

/** The shown file and its two neighbours. No other is decrypted. */
const SLIDES_AT_ONCE = 3;

interface FileGalleryProps {
  files: LabelledFile[];
  index: number;
  onGoTo: (index: number) => void;
}

export function FileGallery({ files, index, onGoTo }: FileGalleryProps): ReactNode {
  const { isRtl, space } = useTheme();
  const gallery = useRef<GalleryRefType>(null);
  const [stage, setStage] = useState<Size>(useWindowDimensions());

  useEffect(() => gallery.current?.setIndex(index), [index]);

  return (
    <Column grow onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <Gallery
        ref={gallery}
        data={files}
        keyExtractor={({ id }) => id}
        initialIndex={index}
        windowSize={SLIDES_AT_ONCE}
        gap={space.lg}
        rtl={isRtl}
        tapOnEdgeToItem={false}
        onIndexChange={onGoTo}
        renderItem={(file, itsIndex) => (
          <Column aria-hidden={itsIndex !== index}>
            <PictureSlide {...file} stage={stage} />
          </Column>
        )}
      />
    </Column>
  );
}
