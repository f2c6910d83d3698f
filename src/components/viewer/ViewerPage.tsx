import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { DocumentPane } from './DocumentPane';
import { FileGallery } from './FileGallery';
import { SendCopy } from './SendCopy';
import { useWholeFile } from './useWholeFile';
import { HandedOverFooter, ViewerFooter } from './ViewerFooter';
import { ViewerHeader } from './ViewerHeader';
import { makeStyles } from '../../contexts/ThemeContext';
import { kindOf } from '../../vault/files/kinds';
import type { LabelledFile } from '../../vault/model/fileRef';
import { Column } from '../ui/layout/Column';

interface ViewerPageProps {
  files: LabelledFile[];
  shown: LabelledFile;
  isHandedOver: boolean;
  onShow: (id: string) => void;
  onHandOver: () => void;
  onOptions?: () => void;
  onClose: () => void;
}

/** Pictures fill the screen, under bars that a tap hides. Anything else stands between the bars. */
export function ViewerPage({
  files,
  shown,
  isHandedOver,
  onShow,
  onHandOver,
  onOptions,
  onClose,
}: ViewerPageProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearOfNotch = { paddingHorizontal: Math.max(insets.left, insets.right) };
  const gallery = useRef<GalleryRefType>(null);
  const [wantsBars, setWantsBars] = useState(true);
  const [sendingId, setSendingId] = useState<string>();
  const [undecodableIds, setUndecodableIds] = useState<string[]>([]);

  const index = files.indexOf(shown);
  const content = useWholeFile(shown.file);
  const isUndecodable = undecodableIds.includes(shown.id);
  const isThere = content instanceof Uint8Array;
  const showsPicture =
    kindOf(shown.file) === 'picture' && !isUndecodable && (isThere || content === 'loading');
  const barsLook = showsPicture && !wantsBars ? styles.hiddenBar : styles.bar;

  function step(by: -1 | 1): void {
    const next = files[index + by];
    if (!next) return;
    gallery.current?.setIndex(index + by);
    onShow(next.id);
  }

  return (
    <Column
      role="dialog"
      aria-modal
      aria-label={shown.label}
      style={[StyleSheet.absoluteFill, styles.page]}
    >
      <Column
        aria-hidden={!showsPicture}
        style={[StyleSheet.absoluteFill, !showsPicture && styles.covered]}
      >
        <FileGallery
          key={files.map(({ id }) => id).join()}
          ref={gallery}
          files={files}
          index={index}
          onShow={onShow}
          onTap={() => setWantsBars(!wantsBars)}
          onUndecodable={(id) => setUndecodableIds((ids) => [...ids, id])}
        />
      </Column>

      <Column style={[barsLook, clearOfNotch, { paddingTop: insets.top }]}>
        <ViewerHeader
          shown={shown}
          index={index}
          count={files.length}
          onClose={onClose}
          onOptions={isHandedOver ? undefined : onOptions}
        />
      </Column>
      {!showsPicture && (
        <Column grow style={clearOfNotch}>
          <DocumentPane
            key={shown.file.id}
            file={shown.file}
            content={isUndecodable ? 'undecodable' : content}
            onStep={step}
          />
        </Column>
      )}
      <Column style={[barsLook, clearOfNotch, { paddingBottom: insets.bottom }]}>
        {isHandedOver ? (
          <HandedOverFooter />
        ) : (
          <ViewerFooter
            index={index}
            count={files.length}
            canSend={isThere}
            onStep={step}
            onSend={() => setSendingId(shown.id)}
            onHandOver={onHandOver}
          />
        )}
      </Column>

      {sendingId === shown.id && isThere && !isHandedOver && (
        <SendCopy
          label={shown.label}
          content={{ name: shown.file.name, type: shown.file.type, bytes: content }}
          offersStamp={showsPicture}
          onClose={() => setSendingId(undefined)}
        />
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { justifyContent: 'space-between', backgroundColor: colors.page },
  covered: { opacity: 0, pointerEvents: 'none' },
  // Dark enough for its words to keep their contrast over a white picture.
  bar: { backgroundColor: `${colors.page}CC` },
  hiddenBar: { display: 'none' },
}));
