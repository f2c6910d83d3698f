import { useState, type ReactNode, type Ref } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PictureSlide } from './PictureSlide';
import { useTheme } from '../../contexts/ThemeContext';
import type { Size } from '../../services/pictures';
import { kindOf } from '../../vault/files/kinds';
import type { LabelledFile } from '../../vault/model/fileRef';
import { FILE_LOOKS } from '../files/fileLooks';
import { Column } from '../ui/layout/Column';
import { IconDisc } from '../ui/text/IconDisc';

/** The shown file and its two neighbours. No other is decrypted. */
const SLIDES_AT_ONCE = 3;
/** A double tap goes straight to it. */
const MAX_ZOOM = 4;

interface FileGalleryProps {
  ref: Ref<GalleryRefType>;
  /** The gallery keeps its own place, so it needs a new key when these change places. */
  files: LabelledFile[];
  index: number;
  onShow: (id: string) => void;
  onTap: () => void;
  onUndecodable: (id: string) => void;
}

/** Zooms pictures and swipes between them. It takes every touch, so other files are only icons here. */
export function FileGallery({
  ref,
  files,
  index,
  onShow,
  onTap,
  onUndecodable,
}: FileGalleryProps): ReactNode {
  const { isRtl, space } = useTheme();
  const [stage, setStage] = useState<Size>(useWindowDimensions());

  function arriveAt(next: number): void {
    const file = files[next];
    if (file) onShow(file.id);
  }

  return (
    <Column grow onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
      <Gallery
        ref={ref}
        data={files}
        keyExtractor={({ id }) => id}
        initialIndex={index}
        windowSize={SLIDES_AT_ONCE}
        maxScale={MAX_ZOOM}
        gap={space.lg}
        rtl={isRtl}
        tapOnEdgeToItem={false}
        onTap={onTap}
        onIndexChange={arriveAt}
        renderItem={({ id, label, file }, itsIndex) => (
          <Column aria-hidden={itsIndex !== index}>
            {kindOf(file) === 'picture' ? (
              <PictureSlide
                file={file}
                label={label}
                stage={stage}
                onUndecodable={() => onUndecodable(id)}
              />
            ) : (
              <IconDisc icon={FILE_LOOKS[kindOf(file)].icon} tone="muted" size={72} />
            )}
          </Column>
        )}
      />
    </Column>
  );
}
